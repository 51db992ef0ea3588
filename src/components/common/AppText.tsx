import { Text, type TextProps } from 'react-native';

import {
  MAX_NUMERAL_FONT_SCALE,
  textStyles,
  type ColorRole,
  type TextVariant,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

// Titles are large already, and labels share their narrow column.
function getMaxFontScale(variant: TextVariant): number {
  if (variant.startsWith('numeral')) return MAX_NUMERAL_FONT_SCALE;
  if (variant === 'title') return 1.6;
  return variant === 'label' ? 1.3 : 2;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
