import type { Sport } from '@/api/generated';
import type { TrackPoint } from '@/utils/trackPoint';

import {
  MAX_CONTINUOUS_INTERVAL_S,
  StatisticsAccumulator,
  type Segment,
  type SessionStatistics,
} from '../statistics/statisticsAccumulator';

/** A point, with the values of the segment that ends at it. */
export interface TrackSample {
  point: TrackPoint;
  /** Null for the first point and for an ignored segment. */
  segment: Segment | null;
  /** In m/s; null while unknown. */
  climbMs: number | null;
}

export interface TrackProfile {
  sport: Sport;
  samples: TrackSample[];
  statistics: SessionStatistics;
}

export function buildTrackProfile(points: readonly TrackPoint[], sport: Sport): TrackProfile {
  const accumulator = new StatisticsAccumulator(sport);
  const samples = points.map((point) => ({
    point,
    segment: accumulator.addPoint(point),
    climbMs: accumulator.getCurrentValues().climbMs,
  }));
  return { sport, samples, statistics: accumulator.getStatistics() };
}

/** False for an ignored segment and for a gap in the recording. */
export function isContinuous(segment: Segment | null): segment is Segment {
  return segment !== null && segment.durationS <= MAX_CONTINUOUS_INTERVAL_S;
}

/** Drops each point that has only ignored segments, so that a GPS spike is not drawn. */
export function removePositionSpikes(samples: readonly TrackSample[]): readonly TrackSample[] {
  const connected = samples.filter(({ segment }, index) => segment ?? samples[index + 1]?.segment);
  return connected.length > 0 ? connected : samples;
}
