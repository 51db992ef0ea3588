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

function joinTimeRanges(first: TimeRange, second: TimeRange): TimeRange {
  return {
    startMs: Math.min(first.startMs, second.startMs),
    endMs: Math.max(first.endMs, second.endMs),
  };
}

/** The fastest window whose leading edge is a point. Its trailing edge may cut a leg. */
function slideWindow(legs: readonly Leg[], { axis, size }: AverageWindow): BestAverage | null {
  const isTimed = axis === 'durationS';
  let best: BestAverage | null = null;
  let tailIndex = 0;
  let durationS = 0;
  let lengthM = 0;
  for (const head of legs) {
    durationS += head.durationS;
    lengthM += head.lengthM;
    for (let tail = legs[tailIndex]; tail; tail = legs[++tailIndex]) {
      const excess = (isTimed ? durationS : lengthM) - size;
      const tailSize = isTimed ? tail.durationS : tail.lengthM;
      if (excess < 0) break;
      if (excess < tailSize) {
        const cutFraction = excess / tailSize;
        const speedMs =
          (lengthM - cutFraction * tail.lengthM) / (durationS - cutFraction * tail.durationS);
        if (!best || speedMs > best.speedMs)
          best = { speedMs, timeRange: joinTimeRanges(tail, head) };
        break;
      }
      durationS -= tail.durationS;
      lengthM -= tail.lengthM;
    }
  }
  return best;
}

function findBestAverage(runs: readonly Leg[][], window: AverageWindow): BestAverage | null {
  // Speed is constant within a leg, so some fastest window starts or ends at a point.
  return runs
    .flatMap((legs) => [slideWindow(legs, window), slideWindow([...legs].reverse(), window)])
    .reduce((best, candidate) => {
      const isFaster = candidate && (!best || candidate.speedMs > best.speedMs);
      return isFaster ? candidate : best;
    });
}

/** An average is null when the track has no stretch as long as its window. Takes linear time. */
export function findBestAverages(
  profile: TrackProfile,
): Record<AverageWindowId, BestAverage | null> {
  const continuousRuns = splitIntoRuns(profile, false);
  const wholeTrack = splitIntoRuns(profile, true);
  const findInWindow = (window: AverageWindow) =>
    findBestAverage(window.canSpanGaps ? wholeTrack : continuousRuns, window);
  return {
    tenSeconds: findInWindow(AVERAGE_WINDOWS.tenSeconds),
    fiveHundredMetres: findInWindow(AVERAGE_WINDOWS.fiveHundredMetres),
    nauticalMile: findInWindow(AVERAGE_WINDOWS.nauticalMile),
    hour: findInWindow(AVERAGE_WINDOWS.hour),
  };
}
