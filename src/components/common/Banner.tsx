import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, touchTargets, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { background: 'raised', content: 'secondaryText', icon: 'information-circle-outline' },
  success: { background: 'raised', content: 'accent', icon: 'checkmark-circle-outline' },
  warning: { background: 'warningSurface', content: 'warning', icon: 'warning-outline' },
  danger: { background: 'dangerSurface', content: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, { background: ColorRole; content: ColorRole; icon: IconName }>;

/** A banner does not scroll, so it must leave room for the screen below it. */
const MAX_FONT_SCALE = 1.4;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Bold, before the message: "Live paused · still recording". */
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone = 'warning', icon, title, message, action, style }: BannerProps) {
  const { colors } = useTheme();
  const { background, content, icon: toneIcon } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={content} />
      <AppText
        variant="caption"
        color={content}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {title !== undefined && (
          <AppText variant="captionStrong" color={content} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
        )}
        {title !== undefined && message !== undefined && ' · '}
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="captionStrong"
            color={content}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: touchTargets.regular,
    minWidth: touchTargets.regular,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
