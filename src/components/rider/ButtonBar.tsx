import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

/** The buttons at the foot of a screen. They wrap when the text is large. */
export function ButtonBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>{children}</View>
  );
}

/** On a narrow screen it has no icon, so that more buttons share a line. */
export function BarButton({ icon, ...props }: ComponentProps<typeof Button>) {
  const isNarrow = useIsNarrowWindow();
  return <Button {...props} icon={isNarrow ? undefined : icon} style={styles.button} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
