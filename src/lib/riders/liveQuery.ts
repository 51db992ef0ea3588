import { type Coordinate, type MapRegion, wrapLongitude } from '@/utils/geodesy';

// Requests carry the viewer's whereabouts on a grid of about 1 km, never the exact position.
const GRID_STEP_DEG = 0.01;
const GRID_DECIMAL_COUNT = 2;
const GRID_CELLS_PER_SPAN = 8;

const formatDegrees = (values: number[]): string =>
  values.map((value) => Number(value.toFixed(GRID_DECIMAL_COUNT))).join(',');

/** The `origin` parameter. It selects the nearest riders; `orderRiders` then sorts them exactly. */
export function formatOrigin({ lat, lon }: Coordinate): string {
  return formatDegrees([lat, lon]);
}

/** Widens a range to a grid that grows with it, so that a small pan keeps the same request. */
function snapOutward(centreDeg: number, spanDeg: number): [number, number] {
  const exponent = Math.floor(Math.log2(spanDeg / GRID_CELLS_PER_SPAN / GRID_STEP_DEG));
  const stepDeg = GRID_STEP_DEG * 2 ** Math.max(0, exponent);
  return [
    Math.floor((centreDeg - spanDeg / 2) / stepDeg) * stepDeg,
    Math.ceil((centreDeg + spanDeg / 2) / stepDeg) * stepDeg,
  ];
}

/** The `bbox` parameter, "west,south,east,north". West exceeds east across the 180° meridian. */
export function formatBoundingBox(region: MapRegion): string {
  const [south, north] = snapOutward(region.lat, region.latSpanDeg);
  const [west, east] = snapOutward(region.lon, region.lonSpanDeg);
  const coversAllLongitudes = east - west >= 360;
  return formatDegrees([
    coversAllLongitudes ? -180 : wrapLongitude(west),
    Math.max(-90, south),
    coversAllLongitudes ? 180 : wrapLongitude(east),
    Math.min(90, north),
  ]);
}
