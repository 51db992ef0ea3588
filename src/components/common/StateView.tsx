import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, spacing, type ColorRole } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StateViewProps {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills a screen that has no content to show, and says what to do next. */
export function StateView({
  icon,
  iconColor = 'accent',
  title,
  message,
  children,
}: StateViewProps) {
  const styles = useStyles();
  // On a small phone the ring would push the buttons out of view.
  const isNarrow = useIsNarrowWindow();
  const glyph = <Icon name={icon} size={36} color={iconColor} />;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {isNarrow ? (
        glyph
      ) : (
        <View style={styles.ring}>
          <View style={styles.disc}>{glyph}</View>
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" maxFontSizeMultiplier={1.5} style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: 56,
  },
  ring: {
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 260, gap: spacing.sm, marginTop: spacing.lg },
}));
