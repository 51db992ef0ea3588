import type { LatLng, Region } from 'react-native-maps';

import { normalizeBearing, wrapLongitude, type Coordinate, type MapRegion } from '@/utils/geodesy';

/** The limit of the Mercator projection. */
const MAX_LATITUDE_DEG = 85;
/** Both SDKs join two corners the short way around the globe. */
const MAX_LONGITUDE_SPAN_DEG = 179;

export const toLatLng = ({ lat, lon }: Coordinate): LatLng => ({ latitude: lat, longitude: lon });

/** The south-west and north-east corners, with longitudes that stay valid across 180°. */
export function toCorners({ lat, lon, latSpanDeg, lonSpanDeg }: MapRegion): LatLng[] {
  const halfLonSpanDeg = Math.min(lonSpanDeg, MAX_LONGITUDE_SPAN_DEG) / 2;
  return [-1, 1].map((sign) => ({
    latitude: Math.max(
      -MAX_LATITUDE_DEG,
      Math.min(MAX_LATITUDE_DEG, lat + (sign * latSpanDeg) / 2),
    ),
    longitude: wrapLongitude(lon + sign * halfLonSpanDeg),
  }));
}

export function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latSpanDeg,
    longitudeDelta: Math.min(region.lonSpanDeg, MAX_LONGITUDE_SPAN_DEG),
  };
}

/** Across 180°, Android reports a negative span and iOS a centre above 180. */
export function fromNativeRegion(region: Region): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    lat: latitude,
    lon: wrapLongitude(longitude),
    latSpanDeg: latitudeDelta,
    lonSpanDeg: longitudeDelta < 0 ? normalizeBearing(longitudeDelta) : longitudeDelta,
  };
}
