import type { Sport } from '@/api/generated';
import { SPORTS, type Terrain } from '@/constants/sports';

/** The status panel's nine values, in the order of its grid. */
const TRACK_METRICS = [
  'speedMs',
  'maxSpeedMs',
  'avgSpeedMs',
  'distanceM',
  'durationS',
  'altM',
  'climbMs',
  'ascentM',
  'descentM',
] as const;

export type TrackMetric = (typeof TRACK_METRICS)[number];

interface MetricLayout {
  /** Shown largest. */
  primary: TrackMetric[];
  /** With `primary`, the three values of the closed panel and the touch lock. */
  secondary: TrackMetric[];
}

const SPEED_LAYOUT: MetricLayout = { primary: ['speedMs'], secondary: ['distanceM', 'durationS'] };

const LAYOUTS: Partial<Record<Terrain, MetricLayout>> = {
  air: { primary: ['altM', 'climbMs'], secondary: ['speedMs'] },
  foot: { primary: ['distanceM'], secondary: ['speedMs', 'durationS'] },
};

export function getMetricLayout(sport: Sport): MetricLayout & { remaining: TrackMetric[] } {
  const layout = LAYOUTS[SPORTS[sport].terrain] ?? SPEED_LAYOUT;
  return {
    ...layout,
    remaining: TRACK_METRICS.filter((metric) => !layout.primary.includes(metric)),
  };
}
