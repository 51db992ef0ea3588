import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

import {
  MAX_NUMERAL_FONT_SCALE,
  textStyles,
  type ColorRole,
  type TextVariant,
} from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { formatMeasurement, UNKNOWN_VALUE, type Quantity } from '@/utils/units';

import { AppText } from './AppText';

export type NumeralVariant = Extract<TextVariant, `numeral${string}`>;

const LARGE_VARIANTS: NumeralVariant[] = ['numeralDisplay', 'numeralHero', 'numeralGiant'];

interface MeasurementTextProps {
  quantity: Quantity;
  /** In SI units. */
  value: number | null;
  variant?: NumeralVariant;
  color?: ColorRole;
  isCompact?: boolean;
  style?: StyleProp<TextStyle>;
}

/** A numeral with its small unit, in the user's units. */
export function MeasurementText({
  quantity,
  value,
  variant = 'numeralMedium',
  color,
  isCompact,
  style,
}: MeasurementTextProps) {
  const measurement = formatMeasurement(quantity, value, useUnitPreferences(), { isCompact });
  const hasUnit = measurement.unit !== '' && measurement.value !== UNKNOWN_VALUE;
  const { fontScale } = useWindowDimensions();
  // A narrow window has no room to enlarge three values in a row.
  const maxFontScale = useIsNarrowWindow() ? 1 : MAX_NUMERAL_FONT_SCALE;
  // The nested unit must not make the line taller than that of a value without one.
  const minHeight = textStyles[variant].lineHeight + 1;
  const maxHeight = Math.ceil(textStyles[variant].lineHeight * Math.max(1, fontScale)) + 1;
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScale}
      style={[{ minHeight, maxHeight }, style]}
    >
      {measurement.value}
      {hasUnit && (
        <AppText
          variant={LARGE_VARIANTS.includes(variant) ? 'unitLarge' : 'unit'}
          color="secondaryText"
          maxFontSizeMultiplier={maxFontScale}
        >
          {` ${measurement.unit}`}
        </AppText>
      )}
    </AppText>
  );
}
