import type { EdgePadding, LatLng, Region } from 'react-native-maps';

import { normalizeBearing, wrapLongitude, type Coordinate, type MapRegion } from '@/utils/geodesy';

/** The limit of the Mercator projection. */
const MAX_LATITUDE_DEG = 85;
/** Both SDKs join two corners the short way around the globe. */
const MAX_LONGITUDE_SPAN_DEG = 179;
const MIN_UNPADDED_HEIGHT_PT = 48;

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

/** Leaves an area to fit a region into, also when a panel with large text covers the whole map. */
export function toNativePadding(
  { top, bottom } = { top: 0, bottom: 0 },
  heightPt: number,
): EdgePadding {
  const maxPaddingPt = Math.max(0, heightPt - MIN_UNPADDED_HEIGHT_PT);
  const bottomPt = Math.min(bottom, maxPaddingPt);
  return { top: Math.min(top, maxPaddingPt - bottomPt), bottom: bottomPt, left: 0, right: 0 };
}
