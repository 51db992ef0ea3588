import type { TrackPoint } from '@/utils/trackPoint';

import { MAX_CONTINUOUS_INTERVAL_S } from '../statistics/statisticsAccumulator';
import type { TrackProfile } from './trackProfile';

export type ChartMetric = 'speedMs' | 'altM';

export interface ChartSample {
  point: TrackPoint;
  value: number;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface ChartSeries {
  metric: ChartMetric;
  /** The whole track's, so that the charts of a session line up. */
  timeRange: TimeRange;
  /** Every known value, for the cursor. */
  samples: ChartSample[];
  /** What is drawn: downsampled, and split at the gaps that are wide enough to see. */
  stretches: ChartSample[][];
  minimum: ChartSample;
  maximum: ChartSample;
}

export const CHART_BUCKET_COUNT = 70;

interface Extremes {
  minimum: ChartSample;
  maximum: ChartSample;
}

function extendExtremes(extremes: Extremes, sample: ChartSample): void {
  if (sample.value < extremes.minimum.value) extremes.minimum = sample;
  if (sample.value > extremes.maximum.value) extremes.maximum = sample;
}

/** A run of samples without a visible gap, and the extremes of each of its buckets. */
interface Stretch {
  first: ChartSample;
  last: ChartSample;
  buckets: (Extremes & { index: number })[];
}

/** Keeps both ends of each stretch, and the lowest and highest sample of every bucket. */
function downsampleKeepingPeaks(
  samples: readonly ChartSample[],
  bucketDurationMs: number,
): ChartSample[][] {
  const visibleGapMs = Math.max(bucketDurationMs, MAX_CONTINUOUS_INTERVAL_S * 1000);
  const stretches: Stretch[] = [];
  let stretch: Stretch | undefined;
  for (const sample of samples) {
    const { timestampMs } = sample.point;
    if (!stretch || timestampMs - stretch.last.point.timestampMs > visibleGapMs) {
      stretch = { first: sample, last: sample, buckets: [] };
      stretches.push(stretch);
    }
    stretch.last = sample;

    const index = Math.floor(timestampMs / bucketDurationMs);
    const bucket = stretch.buckets.at(-1);
    if (bucket?.index === index) extendExtremes(bucket, sample);
    else stretch.buckets.push({ index, minimum: sample, maximum: sample });
  }

  return stretches.map(({ first, last, buckets }) => {
    const peaks = buckets.flatMap(({ minimum, maximum }) => [minimum, maximum]);
    return [...new Set([first, ...peaks, last])].sort(
      (a, b) => a.point.timestampMs - b.point.timestampMs,
    );
  });
}

/** Speeds are capped at the session's maximum, so that a rejected spike does not reappear. */
function listSpeedSamples({ samples, statistics }: TrackProfile): ChartSample[] {
  const speedSamples: ChartSample[] = [];
  samples.forEach((sample, index) => {
    // The first point takes the first segment's speed, so that the line starts at the left edge.
    const segment = index === 0 ? samples[1]?.segment : sample.segment;
    if (!segment) return;
    speedSamples.push({
      point: sample.point,
      value: Math.min(segment.speedMs, statistics.maxSpeedMs),
    });
  });
  return speedSamples;
}

/** Only the altitudes that count toward the session's maximum. */
function listAltitudeSamples({ samples, statistics: { maxAltM } }: TrackProfile): ChartSample[] {
  const altitudeSamples: ChartSample[] = [];
  for (const { point, climbMs } of samples) {
    if (climbMs === null || point.altM === null || maxAltM === null) continue;
    if (point.altM <= maxAltM) altitudeSamples.push({ point, value: point.altM });
  }
  return altitudeSamples;
}

/** A capped spike reads as high as the maximum, but is not when the maximum was reached. */
function findSpeedPeak({ samples, statistics }: TrackProfile): ChartSample | undefined {
  const peak = samples.find(({ segment }) => segment?.speedMs === statistics.maxSpeedMs);
  return peak && { point: peak.point, value: statistics.maxSpeedMs };
}

/** Null when the track has fewer than two values. */
export function buildChartSeries(profile: TrackProfile, metric: ChartMetric): ChartSeries | null {
  const samples = metric === 'speedMs' ? listSpeedSamples(profile) : listAltitudeSamples(profile);
  const [firstSample] = samples;
  const startMs = profile.samples[0]?.point.timestampMs;
  const endMs = profile.samples.at(-1)?.point.timestampMs;
  if (!firstSample || samples.length < 2 || startMs === undefined || endMs === undefined) {
    return null;
  }

  const stretches = downsampleKeepingPeaks(samples, (endMs - startMs) / CHART_BUCKET_COUNT);
  const extremes = { minimum: firstSample, maximum: firstSample };
  for (const sample of stretches.flat()) extendExtremes(extremes, sample);
  const peak = metric === 'speedMs' ? findSpeedPeak(profile) : undefined;
  return {
    metric,
    timeRange: { startMs, endMs },
    samples,
    stretches,
    minimum: extremes.minimum,
    maximum: peak ?? extremes.maximum,
  };
}

/** The index of the sample nearest to `timestampMs`, by binary search. */
export function findNearestIndex(
  samples: readonly { point: TrackPoint }[],
  timestampMs: number,
): number {
  const getOffsetMs = (index: number) =>
    (samples[index]?.point.timestampMs ?? Infinity) - timestampMs;
  let lowIndex = 0;
  let highIndex = samples.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getOffsetMs(middleIndex) <= 0) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return Math.abs(getOffsetMs(lowIndex)) <= Math.abs(getOffsetMs(highIndex)) ? lowIndex : highIndex;
}
