import { createPathData, type ScreenPoint } from './viewport';

/** The map's rectangle in metres from the coast origin. Every shape is a function of those. */
export interface TerrainExtent {
  westM: number;
  northM: number;
  metresPerPoint: number;
  width: number;
  height: number;
}

type Wave = [amplitudeM: number, lengthM: number];

const COAST_NORTH_M = 720;
const COAST_WAVES: Wave[] = [[7, 37], [38, -140], [110, 470], [420, -2900], [4000, 31_000], [300_000, -2_000_000]]; // prettier-ignore
const ROAD_WAVES: Wave[] = [[22, 110], [130, 430], [380, 1700]]; // prettier-ignore
const HILL_LENGTHS_M = [170, 430, 1100, 2900, 7700, 21_000, 60_000, 170_000, 500_000, 1_500_000];
const ROAD_SPACING_M = 3900;
const MAX_ROAD_METRES_PER_POINT = 45;
const CURVE_STEP_PT = 5;

const sumWaves = (waves: Wave[], positionM: number) =>
  waves.reduce((sum, [amplitudeM, lengthM]) => sum + amplitudeM * Math.sin(positionM / lengthM), 0);

const roundUpToPowerOfTwo = (value: number) => 2 ** Math.ceil(Math.log2(value));

/** The multiples of `step` from just before `start` to just after `end`. */
function listMultiples(start: number, end: number, step: number): number[] {
  const firstIndex = Math.floor(start / step);
  const length = Math.ceil(end / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

function toScreen(extent: TerrainExtent, eastM: number, northM: number): ScreenPoint {
  const { westM, metresPerPoint } = extent;
  return { x: (eastM - westM) / metresPerPoint, y: (extent.northM - northM) / metresPerPoint };
}

// Samples lie on a grid that is fixed to the ground, so that shapes do not shimmer while panning.
function listGridLines(extent: TerrainExtent, stepM: number, marginM = 0) {
  const { westM, northM, metresPerPoint, width, height } = extent;
  return {
    eastingsM: listMultiples(westM - marginM, westM + width * metresPerPoint + marginM, stepM),
    northingsM: listMultiples(northM - height * metresPerPoint - marginM, northM + marginM, stepM),
  };
}

const listSamples = (extent: TerrainExtent) =>
  listGridLines(extent, roundUpToPowerOfTwo(CURVE_STEP_PT * extent.metresPerPoint));

function traceCoast(
  extent: TerrainExtent,
  inlandM: number,
  skippedWaveCount: number,
): ScreenPoint[] {
  const waves = COAST_WAVES.slice(skippedWaveCount);
  return listSamples(extent).eastingsM.map((eastM) =>
    toScreen(extent, eastM, COAST_NORTH_M + inlandM + sumWaves(waves, eastM)),
  );
}

export function createWaterPath(extent: TerrainExtent): string {
  const coast = traceCoast(extent, 0, 0).map(({ x, y }) => ({ x, y: Math.max(-20, y) }));
  const bottomY = Math.max(extent.height + 20, ...coast.map(({ y }) => y));
  return `${createPathData(coast)}V${bottomY}H-20Z`;
}

export function createRoadPath(extent: TerrainExtent): string {
  if (extent.metresPerPoint > MAX_ROAD_METRES_PER_POINT) return '';
  const samples = listSamples(extent);
  const roads = listGridLines(extent, ROAD_SPACING_M, ROAD_SPACING_M);
  const northboundRoads = roads.eastingsM.map((roadM) =>
    samples.northingsM.map((northM) =>
      toScreen(extent, roadM + 500 + sumWaves(ROAD_WAVES, northM + roadM * 7), northM),
    ),
  );
  const eastboundRoads = roads.northingsM
    .filter((roadM) => roadM % (2 * ROAD_SPACING_M) !== 0)
    .map((roadM) =>
      samples.eastingsM.map((eastM) =>
        toScreen(extent, eastM, roadM + 900 + sumWaves(ROAD_WAVES, eastM + roadM * 5)),
      ),
    );
  return [traceCoast(extent, 230, 2), ...northboundRoads, ...eastboundRoads]
    .map(createPathData)
    .join('');
}

type HeightSample = ScreenPoint & { level: number };

function computeHeightM(hillLengthsM: number[], eastM: number, northM: number): number {
  return hillLengthsM.reduce((sum, lengthM) => {
    const [x, y] = [eastM / lengthM, northM / lengthM];
    return (
      sum + lengthM * Math.sin(x + Math.sin(y * 0.7 + lengthM)) * Math.cos(y + Math.sin(x * 0.6))
    );
  }, 0);
}

/** The pieces of the contours at whole levels that cross one triangle. */
function traceTriangle(corners: HeightSample[]): string {
  const [low, middle, high] = corners.sort((first, second) => first.level - second.level);
  if (!low || !middle || !high) return '';
  let pathData = '';
  for (let level = Math.floor(low.level) + 1; level < high.level; level++) {
    const findCrossing = (start: HeightSample, end: HeightSample) => {
      const fraction = (level - start.level) / (end.level - start.level);
      return {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
    };
    const crossing = level < middle.level ? findCrossing(low, middle) : findCrossing(middle, high);
    pathData += createPathData([findCrossing(low, high), crossing]);
  }
  return pathData;
}

export function createContourPath(extent: TerrainExtent): string {
  const { eastingsM, northingsM } = listSamples(extent);
  const intervalM = roundUpToPowerOfTwo(26 * extent.metresPerPoint);
  // Like a real map, a wider view leaves out the smaller hills.
  const hillLengthsM = HILL_LENGTHS_M.filter((lengthM) => lengthM > intervalM / 2).slice(0, 3);
  const rows = northingsM.map((northM) =>
    eastingsM.map((eastM) => ({
      ...toScreen(extent, eastM, northM),
      level: computeHeightM(hillLengthsM, eastM, northM) / intervalM,
    })),
  );
  const cellPaths = rows.slice(1).flatMap((row, rowIndex) =>
    row.slice(1).map((corner, columnIndex) => {
      const [opposite, below] = rows[rowIndex]?.slice(columnIndex, columnIndex + 2) ?? [];
      const beside = row[columnIndex];
      if (!opposite || !below || !beside) return '';
      return traceTriangle([corner, opposite, below]) + traceTriangle([corner, opposite, beside]);
    }),
  );
  return cellPaths.join('');
}
