import type { Discipline } from '@/api/generated';

import type { Metric } from './metrics';

export const DISCIPLINES = {
  max_speed: { label: 'Speed', metric: 'maxSpeedMs' },
  max_altitude: { label: 'Altitude', metric: 'maxAltM' },
  max_climb: { label: 'Climb', metric: 'maxClimbMs' },
  distance: { label: 'Distance', metric: 'distanceM' },
  ascent: { label: 'Ascent', metric: 'ascentM' },
} as const satisfies Record<Discipline, { label: string; metric: Metric }>;

export const DISCIPLINE_IDS = Object.keys(DISCIPLINES) as Discipline[];
