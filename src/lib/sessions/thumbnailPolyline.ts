import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

import { wrapLongitude, type Coordinate } from '@/utils/geodesy';

const MAX_THUMBNAIL_POINT_COUNT = 100;
/** About 1 m, the resolution of the encoding. */
const MIN_TOLERANCE_DEG = 1e-5;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** Simplifies a track to at most 100 points, in Google's encoded polyline format. */
export function createThumbnailPolyline(points: readonly Coordinate[]): string {
  // Longitudes are relative to the start, so that crossing the 180° meridian is no jump.
  const startLon = points[0]?.lon ?? 0;
  let vertices = points.map(({ lat, lon }) => ({ x: wrapLongitude(lon - startLon), y: lat }));
  let toleranceDeg = MIN_TOLERANCE_DEG;
  while (vertices.length > MAX_THUMBNAIL_POINT_COUNT) {
    vertices = simplify(vertices, toleranceDeg);
    toleranceDeg *= TOLERANCE_GROWTH_FACTOR;
  }
  return polyline.encode(vertices.map(({ x, y }) => [y, wrapLongitude(startLon + x)]));
}

export function decodeThumbnailPolyline(thumbnailPolyline: string): Coordinate[] {
  return polyline.decode(thumbnailPolyline).map(([lat, lon]) => ({ lat, lon }));
}
