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

function findExtremes(first: ChartSample, samples: readonly ChartSample[]) {
  let minimum = first;
  let maximum = first;
  for (const sample of samples) {
    if (sample.value < minimum.value) minimum = sample;
    if (sample.value > maximum.value) maximum = sample;
  }
  return { minimum, maximum };
}

function splitSamples(
  samples: readonly ChartSample[],
  shouldSplit: (previousMs: number, timestampMs: number) => boolean,
): [ChartSample, ...ChartSample[]][] {
  const groups: [ChartSample, ...ChartSample[]][] = [];
  let previousMs = 0;
  for (const sample of samples) {
    const { timestampMs } = sample.point;
    const lastGroup = groups.at(-1);
    if (!lastGroup || shouldSplit(previousMs, timestampMs)) groups.push([sample]);
    else lastGroup.push(sample);
    previousMs = timestampMs;
  }
  return groups;
}

/** Keeps both ends, and the lowest and highest sample of every `bucketDurationMs`. */
function downsampleKeepingPeaks(
  samples: readonly ChartSample[],
  bucketDurationMs: number,
): ChartSample[] {
  const getBucketIndex = (timestampMs: number) => Math.floor(timestampMs / bucketDurationMs);
  const buckets = splitSamples(
    samples,
    (previousMs, timestampMs) => getBucketIndex(previousMs) !== getBucketIndex(timestampMs),
  );
  const kept = new Set([samples[0], samples.at(-1)]);
  for (const bucket of buckets) {
    const { minimum, maximum } = findExtremes(bucket[0], bucket);
    kept.add(minimum).add(maximum);
  }
  return samples.filter((sample) => kept.has(sample));
}

/** Speeds are capped at the session's maximum, so that a rejected spike does not reappear. */
function listSpeedSamples({ samples, statistics }: TrackProfile): ChartSample[] {
  const speedSamples: ChartSample[] = [];
  for (const [index, sample] of samples.entries()) {
    // The first point takes the first segment's speed, so that the line starts at the left edge.
    const segment = index === 0 ? samples[1]?.segment : sample.segment;
    if (!segment) continue;
    speedSamples.push({
      point: sample.point,
      value: Math.min(segment.speedMs, statistics.maxSpeedMs),
    });
  }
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

  const bucketDurationMs = (endMs - startMs) / CHART_BUCKET_COUNT;
  const visibleGapMs = Math.max(bucketDurationMs, MAX_CONTINUOUS_INTERVAL_S * 1000);
  const stretches = splitSamples(
    samples,
    (previousMs, timestampMs) => timestampMs - previousMs > visibleGapMs,
  ).map((stretch) => downsampleKeepingPeaks(stretch, bucketDurationMs));
  const { minimum, maximum } = findExtremes(firstSample, samples);
  const peak = metric === 'speedMs' ? findSpeedPeak(profile) : undefined;
  return {
    metric,
    timeRange: { startMs, endMs },
    samples,
    stretches,
    minimum,
    maximum: peak ?? maximum,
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
