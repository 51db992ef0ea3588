import { type Coordinate, type MapRegion, toRadians, wrapLongitude } from '@/utils/geodesy';

/** In points from the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The part of the map that no other view covers. */
export interface ContentArea {
  centre: ScreenPoint;
  width: number;
  height: number;
}

/** A Web Mercator view with `centre` at the middle of the content area. */
export interface Viewport {
  centre: Coordinate;
  pointsPerDegree: number;
}

const MAX_LATITUDE_DEG = 85;
const MIN_POINTS_PER_DEGREE = 1.2;
const MAX_POINTS_PER_DEGREE = 600_000;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));
const clampScale = (scale: number) => clamp(scale, MIN_POINTS_PER_DEGREE, MAX_POINTS_PER_DEGREE);

/** In degrees of longitude. */
function toMercatorY(lat: number): number {
  const clampedLat = clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG);
  return Math.asinh(Math.tan(toRadians(clampedLat))) / toRadians(1);
}

const toLatitude = (mercatorY: number) => Math.atan(Math.sinh(toRadians(mercatorY))) / toRadians(1);

export function projectCoordinate(
  { centre, pointsPerDegree }: Viewport,
  area: ContentArea,
  { lat, lon }: Coordinate,
): ScreenPoint {
  return {
    x: area.centre.x + wrapLongitude(lon - centre.lon) * pointsPerDegree,
    y: area.centre.y - (toMercatorY(lat) - toMercatorY(centre.lat)) * pointsPerDegree,
  };
}

/** Drags the map by (`deltaX`, `deltaY`) points. */
export function panViewport(viewport: Viewport, deltaX: number, deltaY: number): Viewport {
  const { centre, pointsPerDegree } = viewport;
  return {
    pointsPerDegree,
    centre: {
      lat: toLatitude(toMercatorY(centre.lat) + deltaY / pointsPerDegree),
      lon: wrapLongitude(centre.lon - deltaX / pointsPerDegree),
    },
  };
}

/** Scales by `factor`, keeping the map at `focus` in place. */
export function zoomViewport(
  viewport: Viewport,
  area: ContentArea,
  focus: ScreenPoint,
  factor: number,
): Viewport {
  const deltaX = focus.x - area.centre.x;
  const deltaY = focus.y - area.centre.y;
  const { centre } = panViewport(viewport, -deltaX, -deltaY);
  const pointsPerDegree = clampScale(viewport.pointsPerDegree * factor);
  return panViewport({ centre, pointsPerDegree }, deltaX, deltaY);
}

export function fitViewport(region: MapRegion, area: ContentArea): Viewport {
  const { lat, lon, latSpanDeg, lonSpanDeg } = region;
  const heightDeg = toMercatorY(lat + latSpanDeg / 2) - toMercatorY(lat - latSpanDeg / 2);
  const pointsPerDegree = Math.min(area.width / lonSpanDeg, area.height / heightDeg);
  return { centre: { lat, lon }, pointsPerDegree: clampScale(pointsPerDegree) };
}

export function getVisibleRegion(viewport: Viewport, area: ContentArea): MapRegion {
  const north = panViewport(viewport, 0, area.height / 2).centre.lat;
  const south = panViewport(viewport, 0, -area.height / 2).centre.lat;
  return {
    lat: (north + south) / 2,
    lon: viewport.centre.lon,
    latSpanDeg: north - south,
    lonSpanDeg: Math.min(360, area.width / viewport.pointsPerDegree),
  };
}

export function createPathData(points: readonly ScreenPoint[]): string {
  return points
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
