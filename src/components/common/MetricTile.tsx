import { View, type StyleProp, type ViewStyle } from 'react-native';

import { METRICS, type Metric } from '@/constants/metrics';
import type { ColorRole } from '@/constants/theme';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { formatMeasurement, joinMeasurement } from '@/utils/units';

import { AppText } from './AppText';
import { MeasurementText, type NumeralVariant } from './MeasurementText';

interface MetricTileProps {
  metric: Metric;
  /** In SI units. */
  value: number | null;
  /** Replaces the metric's own label. */
  label?: string;
  variant?: NumeralVariant;
  color?: ColorRole;
  style?: StyleProp<ViewStyle>;
}

/** A value above its label, spoken as "Max speed: 58.1 km/h". */
export function MetricTile({
  metric,
  value,
  label = METRICS[metric].label,
  variant,
  color,
  style,
}: MetricTileProps) {
  const { quantity } = METRICS[metric];
  const spokenValue = joinMeasurement(formatMeasurement(quantity, value, useUnitPreferences()));
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} style={style}>
      <MeasurementText quantity={quantity} value={value} variant={variant} color={color} />
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}
