import { METRES_PER_NAUTICAL_MILE } from '@/utils/units';

import type { TimeRange } from './chartSeries';
import { isContinuous, type TrackProfile } from './trackProfile';

// The rules are in docs/statistics.md.

interface AverageWindow {
  axis: 'durationS' | 'lengthM';
  size: number;
  /** Counts a gap or an ignored segment as a stop: time without distance. */
  canSpanGaps: boolean;
}

export const AVERAGE_WINDOWS = {
  tenSeconds: { axis: 'durationS', size: 10, canSpanGaps: false },
  fiveHundredMetres: { axis: 'lengthM', size: 500, canSpanGaps: false },
  nauticalMile: { axis: 'lengthM', size: METRES_PER_NAUTICAL_MILE, canSpanGaps: false },
  hour: { axis: 'durationS', size: 3600, canSpanGaps: true },
} as const satisfies Record<string, AverageWindow>;

export type AverageWindowId = keyof typeof AVERAGE_WINDOWS;
export const AVERAGE_WINDOW_IDS = Object.keys(AVERAGE_WINDOWS) as AverageWindowId[];

export interface BestAverage {
  /** In m/s. */
  speedMs: number;
  /** From the last point before the window to the first point after it. */
  timeRange: TimeRange;
}

interface Leg extends TimeRange {
  durationS: number;
  lengthM: number;
}

/** The sequences of legs that one window may cover. */
function splitIntoRuns({ samples, statistics }: TrackProfile, canSpanGaps: boolean): Leg[][] {
  let run: Leg[] = [];
  const runs = [run];
  samples.forEach(({ point: { timestampMs: endMs }, segment }, index) => {
    const startMs = samples[index - 1]?.point.timestampMs;
    if (startMs === undefined) return;
    const durationS = (endMs - startMs) / 1000;
    if (isContinuous(segment)) {
      const lengthM = Math.min(segment.lengthM, statistics.maxSpeedMs * durationS);
      run.push({ startMs, endMs, durationS, lengthM });
    } else if (canSpanGaps) {
      run.push({ startMs, endMs, durationS, lengthM: 0 });
    } else if (run.length > 0) {
      run = [];
      runs.push(run);
    }
  });
  return runs;
}

/** The fastest window whose leading edge is a point. Its trailing edge may cut a leg. */
function slideWindow(legs: readonly Leg[], { axis, size }: AverageWindow): BestAverage | null {
  const total = { durationS: 0, lengthM: 0 };
  let best: BestAverage | null = null;
  let tailIndex = 0;
  for (const head of legs) {
    total.durationS += head.durationS;
    total.lengthM += head.lengthM;
    let tail = legs[tailIndex];
    while (tail && total[axis] - tail[axis] >= size) {
      total.durationS -= tail.durationS;
      total.lengthM -= tail.lengthM;
      tailIndex += 1;
      tail = legs[tailIndex];
    }
    if (!tail || total[axis] < size) continue;

    const excessFraction = (total[axis] - size) / tail[axis];
    const lengthM = total.lengthM - excessFraction * tail.lengthM;
    const speedMs = lengthM / (total.durationS - excessFraction * tail.durationS);
    if (!best || speedMs > best.speedMs) {
      const startMs = Math.min(tail.startMs, head.startMs);
      best = { speedMs, timeRange: { startMs, endMs: Math.max(tail.endMs, head.endMs) } };
    }
  }
  return best;
}

/** Null when the track has no stretch as long as the window. Takes linear time. */
export function findBestAverage(profile: TrackProfile, id: AverageWindowId): BestAverage | null {
  const window = AVERAGE_WINDOWS[id];
  // Speed is constant within a leg, so some fastest window starts or ends at a point.
  return splitIntoRuns(profile, window.canSpanGaps)
    .flatMap((legs) => [slideWindow(legs, window), slideWindow([...legs].reverse(), window)])
    .reduce((best, candidate) => {
      const isFaster = candidate && (!best || candidate.speedMs > best.speedMs);
      return isFaster ? candidate : best;
    });
}
