import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'raised', content: 'text' },
  danger: { background: 'raised', content: 'danger' },
  rescue: { background: 'rescue', content: 'onRescue' },
  plain: { background: null, content: 'secondaryText' },
  link: { background: null, content: 'accent' },
} satisfies Record<string, { background: ColorRole | null; content: ColorRole }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <AppText
        variant="bodyStrong"
        color={content}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  loading: { opacity: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
