import type { Sport } from '@/api/generated';
import { METRICS } from '@/constants/metrics';
import { SPORTS } from '@/constants/sports';
import { formatMeasurement, type Measurement, type UnitPreferences } from '@/utils/units';

import { getDurationS, type LocalSession } from '../sessions/localSession';

// prettier-ignore
export const SESSION_METRICS = [
  'maxSpeedMs', 'avgSpeedMs', 'distanceM', 'durationS', 'movingTimeS',
  'maxAltM', 'maxClimbMs', 'ascentM', 'descentM',
] as const;

export type SessionMetric = (typeof SESSION_METRICS)[number];
export type SessionValues = Record<SessionMetric, number | null>;
type MeasuredSession = Pick<
  LocalSession,
  Exclude<SessionMetric, 'durationS'> | 'startedAtMs' | 'endedAtMs'
>;

/** In SI units. Without altitudes the vertical values are unknown, not 0. */
export function getSessionValues(session: MeasuredSession): SessionValues {
  const values = { ...session, durationS: getDurationS(session) };
  const hasAltitude = session.maxAltM !== null || session.ascentM > 0 || session.descentM > 0;
  return hasAltitude ? values : { ...values, maxClimbMs: null, ascentM: null, descentM: null };
}

/** The three values that sum up a session of `sport`, the most telling first. */
export function listHeadlineMetrics(
  sport: Sport,
  { maxAltM }: Pick<SessionValues, 'maxAltM'>,
): SessionMetric[] {
  const { terrain } = SPORTS[sport];
  const hasAltitude = maxAltM !== null;
  if (terrain === 'air' && hasAltitude) return ['maxAltM', 'maxClimbMs', 'durationS'];
  if (terrain === 'foot') return ['distanceM', hasAltitude ? 'ascentM' : 'avgSpeedMs', 'durationS'];
  return ['maxSpeedMs', 'distanceM', 'durationS'];
}

export function formatSessionMetric(
  metric: SessionMetric,
  values: SessionValues,
  preferences: UnitPreferences,
): Measurement {
  return formatMeasurement(METRICS[metric].quantity, values[metric], preferences);
}
