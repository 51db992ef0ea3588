import type { Quantity } from '@/utils/units';

/** The values that screens show, keyed by their field name in the API and the statistics. */
export const METRICS = {
  speedMs: { label: 'Speed', quantity: 'speed' },
  avgSpeedMs: { label: 'Avg speed', quantity: 'speed' },
  maxSpeedMs: { label: 'Max speed', quantity: 'speed' },
  distanceM: { label: 'Distance', quantity: 'distance' },
  altM: { label: 'Altitude', quantity: 'altitude' },
  maxAltM: { label: 'Max altitude', quantity: 'altitude' },
  climbMs: { label: 'Climb', quantity: 'signedClimb' },
  maxClimbMs: { label: 'Max climb', quantity: 'climb' },
  ascentM: { label: 'Ascent', quantity: 'altitude' },
  descentM: { label: 'Descent', quantity: 'altitude' },
  durationS: { label: 'Time', quantity: 'duration' },
  movingTimeS: { label: 'Moving time', quantity: 'duration' },
  batteryPct: { label: 'Battery', quantity: 'percentage' },
} as const satisfies Record<string, { label: string; quantity: Quantity }>;

export type Metric = keyof typeof METRICS;
