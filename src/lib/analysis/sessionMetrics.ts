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

const UNKNOWN_HORIZONTAL = {
  maxSpeedMs: null,
  avgSpeedMs: null,
  distanceM: null,
  movingTimeS: null,
};
const UNKNOWN_VERTICAL = { maxClimbMs: null, ascentM: null, descentM: null };

/** In SI units. A value that the track cannot give is null, although 0 is stored. */
export function getSessionValues(session: LocalSession): SessionValues {
  const hasAltitude = session.maxAltM !== null || session.ascentM > 0 || session.descentM > 0;
  return {
    ...session,
    durationS: getDurationS(session),
    ...(session.pointCount < 2 && UNKNOWN_HORIZONTAL),
    ...(!hasAltitude && UNKNOWN_VERTICAL),
  };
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
