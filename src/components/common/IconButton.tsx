import { View } from 'react-native';

import { radii, spacing, touchTargets, type ColorRole } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Spoken, and shown below the button with `hasCaption`. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'raised' | 'outlined';
  color?: ColorRole;
  size?: number;
  hasCaption?: boolean;
  isDisabled?: boolean;
  /** Looks and is announced as disabled, but still calls `onPress`, which shows the reason. */
  disabledReason?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'text',
  size = touchTargets.regular,
  hasCaption = false,
  isDisabled = false,
  disabledReason,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-disabled={isDisabled || disabledReason !== undefined}
      accessibilityHint={disabledReason}
      disabled={isDisabled || undefined}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon name={icon} size={size >= touchTargets.large ? 28 : 24} color={color} />
      </View>
      {hasCaption && (
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: spacing.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  plain: {},
  raised: { backgroundColor: colors.raised },
  outlined: { backgroundColor: colors.raised, borderWidth: 1.5, borderColor: colors.danger },
}));
