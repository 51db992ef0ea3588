import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/theme';

/** The buttons at the foot of a screen. They wrap when the text is large. */
export function ButtonBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>{children}</View>
  );
}

export function BarButton(props: ComponentProps<typeof Button>) {
  return <Button {...props} style={styles.button} />;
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
