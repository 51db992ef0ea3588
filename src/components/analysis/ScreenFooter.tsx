import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** Keeps a screen's main actions in reach, above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
}));
