/** WGS 84 degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

/** A centre and the extent around it. It may cross the 180° meridian. */
export interface MapRegion extends Coordinate {
  latSpanDeg: number;
  lonSpanDeg: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Maps an angle into [0, 360). */
export const normalizeBearing = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Maps a longitude, or a difference of two angles, into [-180, 180). */
export const wrapLongitude = (degrees: number): number => normalizeBearing(degrees + 180) - 180;

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from true north. */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDifference = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeBearing((Math.atan2(east, north) * 180) / Math.PI);
}

/** Local flat-earth offset, accurate over a few kilometres. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: wrapLongitude(origin.lon + eastM / (METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)))),
  };
}

/** The inverse of `offsetCoordinate`. */
export function computeOffsetM(
  origin: Coordinate,
  { lat, lon }: Coordinate,
): { eastM: number; northM: number } {
  return {
    eastM: wrapLongitude(lon - origin.lon) * METRES_PER_DEGREE * Math.cos(toRadians(origin.lat)),
    northM: (lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** A square region of `spanM` on each side. */
export function createRegionAround({ lat, lon }: Coordinate, spanM: number): MapRegion {
  const latSpanDeg = spanM / METRES_PER_DEGREE;
  return {
    lat,
    lon,
    latSpanDeg,
    lonSpanDeg: Math.min(360, latSpanDeg / Math.cos(toRadians(lat))),
  };
}

export const WORLD_REGION: MapRegion = { lat: 30, lon: 10, latSpanDeg: 100, lonSpanDeg: 100 };

const REGION_MARGIN_FACTOR = 1.25;
const MIN_REGION_SPAN_M = 300;

/** The region that shows all `coordinates` with a margin, the short way around the globe. */
export function fitRegion(coordinates: readonly Coordinate[]): MapRegion {
  const first = coordinates[0];
  if (!first) return WORLD_REGION;

  let south = first.lat;
  let north = first.lat;
  let westOffsetDeg = 0;
  let eastOffsetDeg = 0;
  for (const { lat, lon } of coordinates) {
    const lonOffsetDeg = wrapLongitude(lon - first.lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    westOffsetDeg = Math.min(westOffsetDeg, lonOffsetDeg);
    eastOffsetDeg = Math.max(eastOffsetDeg, lonOffsetDeg);
  }

  const centre = {
    lat: (south + north) / 2,
    lon: wrapLongitude(first.lon + (westOffsetDeg + eastOffsetDeg) / 2),
  };
  const minimum = createRegionAround(centre, MIN_REGION_SPAN_M);
  const latSpanDeg = (north - south) * REGION_MARGIN_FACTOR;
  const lonSpanDeg = (eastOffsetDeg - westOffsetDeg) * REGION_MARGIN_FACTOR;
  return {
    ...centre,
    latSpanDeg: Math.min(170, Math.max(minimum.latSpanDeg, latSpanDeg)),
    lonSpanDeg: Math.min(360, Math.max(minimum.lonSpanDeg, lonSpanDeg)),
  };
}
