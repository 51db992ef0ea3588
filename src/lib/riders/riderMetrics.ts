import type { Sport } from '@/api/generated';
import { METRICS } from '@/constants/metrics';
import { SPORTS } from '@/constants/sports';
import { formatMeasurement, type UnitPreferences } from '@/utils/units';

// prettier-ignore
const SPEED_FIRST = [
  'speedMs', 'maxSpeedMs', 'distanceM',
  'avgSpeedMs', 'altM', 'maxAltM',
  'climbMs', 'maxClimbMs', 'ascentM', 'descentM',
] as const;

export type RiderMetric = (typeof SPEED_FIRST)[number];
export type RiderValues = Record<RiderMetric, number | null>;

// prettier-ignore
const ALTITUDE_FIRST = [
  'altM', 'climbMs', 'speedMs',
  'maxAltM', 'maxClimbMs', 'maxSpeedMs',
  'distanceM', 'ascentM', 'descentM', 'avgSpeedMs',
] as const;

// prettier-ignore
const DISTANCE_FIRST = [
  'distanceM', 'speedMs', 'altM',
  'avgSpeedMs', 'maxSpeedMs', 'maxAltM',
  'ascentM', 'descentM', 'climbMs', 'maxClimbMs',
] as const;

/** Every current and maximum value, the most telling for `sport` first. */
export function listRiderMetrics(sport: Sport): readonly RiderMetric[] {
  const { terrain } = SPORTS[sport];
  if (terrain === 'air') return ALTITUDE_FIRST;
  return terrain === 'foot' ? DISTANCE_FIRST : SPEED_FIRST;
}

export interface ComparisonRow {
  metric: RiderMetric;
  own: number | null;
  other: number | null;
  /** Null when a value is unknown or only noise, or when both read the same on screen. */
  leader: 'own' | 'other' | null;
}

/** On water, differences in altitude and climb come from the two GPS receivers alone. */
function isNoise(sport: Sport, metric: RiderMetric): boolean {
  const { quantity } = METRICS[metric];
  return SPORTS[sport].terrain === 'water' && quantity !== 'speed' && quantity !== 'distance';
}

export function compareRiders(
  sport: Sport,
  ownValues: RiderValues,
  otherValues: RiderValues,
  preferences: UnitPreferences,
): ComparisonRow[] {
  return listRiderMetrics(sport).map((metric) => {
    const own = ownValues[metric];
    const other = otherValues[metric];
    const formatValue = (value: number) =>
      formatMeasurement(METRICS[metric].quantity, value, preferences).value;
    if (
      own === null ||
      other === null ||
      isNoise(sport, metric) ||
      formatValue(own) === formatValue(other)
    ) {
      return { metric, own, other, leader: null };
    }
    return { metric, own, other, leader: own > other ? 'own' : 'other' };
  });
}
