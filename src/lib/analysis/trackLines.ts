import simplify from 'simplify-js';

import { computeDistanceM, computeOffsetM, type Coordinate } from '@/utils/geodesy';

import { getTrackColor, type ColorScale } from './colorScale';
import { isContinuous, removePositionSpikes, type TrackSample } from './trackProfile';

/** A stretch of one colour. Consecutive lines share an end point. */
export interface TrackLine {
  coordinates: Coordinate[];
  /** Null for a gap, where the path is unknown. */
  color: string | null;
}

interface ColorRun {
  startIndex: number;
  endIndex: number;
  color: string | null;
}

export const DEFAULT_MAX_LINE_COUNT = 400;
const SIMPLIFY_TOLERANCE_M = 2;
const BLOCK_GROWTH_FACTOR = 1.5;

function simplifyPath(path: readonly Coordinate[], toleranceM: number): Coordinate[] {
  const [origin] = path;
  if (!origin) return [];
  const projected = path.map((coordinate) => {
    const { eastM, northM } = computeOffsetM(origin, coordinate);
    return { x: eastM, y: northM, coordinate };
  });
  // simplify-js returns a subset of the objects that it is given.
  const kept = simplify(projected, toleranceM) as typeof projected;
  return kept.map(({ coordinate }) => coordinate);
}

/** Sums over the track from its start, so that a block's sums are one subtraction. */
interface RunningTotal {
  recordedLengthM: number;
  gapLengthM: number;
  recordedSegmentCount: number;
  /** Each recorded segment's position on the colour scale. */
  fractionSum: number;
}

const ZERO_TOTAL: RunningTotal = {
  recordedLengthM: 0,
  gapLengthM: 0,
  recordedSegmentCount: 0,
  fractionSum: 0,
};

function computeRunningTotals(
  samples: readonly TrackSample[],
  { metric, minMs, maxMs }: ColorScale,
): RunningTotal[] {
  const total = { ...ZERO_TOTAL };
  return samples.map(({ point, segment, climbMs }, index) => {
    const previous = samples[index - 1];
    if (isContinuous(segment)) {
      const valueMs = metric === 'speedMs' ? segment.speedMs : (climbMs ?? 0);
      total.fractionSum += (Math.min(valueMs, maxMs) - minMs) / (maxMs - minMs);
      total.recordedSegmentCount += 1;
      total.recordedLengthM += segment.lengthM;
    } else if (previous) {
      total.gapLengthM += computeDistanceM(previous.point, point);
    }
    return { ...total };
  });
}

/** The colour of the block's mean value, or null when gaps make up most of its length. */
function computeBlockColor(start = ZERO_TOTAL, end = ZERO_TOTAL): string | null {
  const segmentCount = end.recordedSegmentCount - start.recordedSegmentCount;
  const isGap = end.gapLengthM - start.gapLengthM > end.recordedLengthM - start.recordedLengthM;
  if (segmentCount === 0 || isGap) return null;
  return getTrackColor((end.fractionSum - start.fractionSum) / segmentCount);
}

/** Null as soon as there are more than `maxRunCount`. */
function findColorRuns(
  totals: readonly RunningTotal[],
  segmentsPerBlock: number,
  maxRunCount: number,
): ColorRun[] | null {
  const runs: ColorRun[] = [];
  for (let startIndex = 0; startIndex < totals.length - 1; startIndex += segmentsPerBlock) {
    const endIndex = Math.min(totals.length - 1, startIndex + segmentsPerBlock);
    const color = computeBlockColor(totals[startIndex], totals[endIndex]);
    const lastRun = runs.at(-1);
    if (lastRun?.color === color) lastRun.endIndex = endIndex;
    else runs.push({ startIndex, endIndex, color });
    if (runs.length > maxRunCount) return null;
  }
  return runs;
}

/** At most `maxLineCount` simplified lines. Longer tracks are coloured in longer blocks. */
export function buildTrackLines(
  allSamples: readonly TrackSample[],
  scale: ColorScale,
  maxLineCount = DEFAULT_MAX_LINE_COUNT,
): TrackLine[] {
  const samples = removePositionSpikes(allSamples);
  const totals = computeRunningTotals(samples, scale);
  let segmentsPerBlock = 1;
  let runs = findColorRuns(totals, segmentsPerBlock, maxLineCount);
  while (!runs) {
    segmentsPerBlock = Math.ceil(segmentsPerBlock * BLOCK_GROWTH_FACTOR);
    runs = findColorRuns(totals, segmentsPerBlock, maxLineCount);
  }
  return runs.map(({ startIndex, endIndex, color }) => {
    const path = samples.slice(startIndex, endIndex + 1).map(({ point }) => point);
    return { coordinates: simplifyPath(path, SIMPLIFY_TOLERANCE_M), color };
  });
}

/** For artwork, which has no speeds: the longer a leg, the warmer its colour. */
export function buildArtworkLines(coordinates: readonly Coordinate[]): TrackLine[] {
  const legs = coordinates.flatMap((end, index) => {
    const start = coordinates[index - 1];
    return start ? [{ coordinates: [start, end], lengthM: computeDistanceM(start, end) }] : [];
  });
  const meanLengthM = legs.reduce((sumM, leg) => sumM + leg.lengthM, 0) / legs.length;
  return legs.map((leg) => ({
    coordinates: leg.coordinates,
    color: getTrackColor(meanLengthM > 0 ? leg.lengthM / (2 * meanLengthM) : 0),
  }));
}
