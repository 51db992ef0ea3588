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

export function simplifyPath(path: readonly Coordinate[], toleranceM: number): Coordinate[] {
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

/** The colour of the block's mean value, or null when gaps make up most of its length. */
function computeBlockColor(block: readonly TrackSample[], scale: ColorScale): string | null {
  let gapLengthM = 0;
  let recordedLengthM = 0;
  let valueSumMs = 0;
  let valueCount = 0;
  for (const [index, { point, segment, climbMs }] of block.entries()) {
    const previous = block[index - 1];
    if (!previous) continue;
    if (isContinuous(segment)) {
      recordedLengthM += segment.lengthM;
      valueSumMs += Math.min(
        scale.maxMs,
        scale.metric === 'speedMs' ? segment.speedMs : (climbMs ?? 0),
      );
      valueCount += 1;
    } else {
      gapLengthM += computeDistanceM(previous.point, point);
    }
  }
  if (valueCount === 0 || gapLengthM > recordedLengthM) return null;
  return getTrackColor((valueSumMs / valueCount - scale.minMs) / (scale.maxMs - scale.minMs));
}

function findColorRuns(
  samples: readonly TrackSample[],
  scale: ColorScale,
  segmentsPerBlock: number,
): ColorRun[] {
  const runs: ColorRun[] = [];
  for (let startIndex = 0; startIndex < samples.length - 1; startIndex += segmentsPerBlock) {
    const endIndex = Math.min(samples.length - 1, startIndex + segmentsPerBlock);
    const color = computeBlockColor(samples.slice(startIndex, endIndex + 1), scale);
    const lastRun = runs.at(-1);
    if (lastRun?.color === color) lastRun.endIndex = endIndex;
    else runs.push({ startIndex, endIndex, color });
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
  let segmentsPerBlock = 1;
  let runs = findColorRuns(samples, scale, segmentsPerBlock);
  while (runs.length > maxLineCount) {
    segmentsPerBlock = Math.ceil(segmentsPerBlock * BLOCK_GROWTH_FACTOR);
    runs = findColorRuns(samples, scale, segmentsPerBlock);
  }
  return runs.map(({ startIndex, endIndex, color }) => {
    const path = samples.slice(startIndex, endIndex + 1).map(({ point }) => point);
    return { coordinates: simplifyPath(path, SIMPLIFY_TOLERANCE_M), color };
  });
}

/** For a thumbnail or artwork, which has no speeds: the longer a leg, the warmer its colour. */
export function buildThumbnailLines(coordinates: readonly Coordinate[]): TrackLine[] {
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
