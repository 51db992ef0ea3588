import {
  computeDistanceM,
  type Coordinate,
  createRegionAround,
  fitRegion,
  type MapRegion,
} from '@/utils/geodesy';

const NEARBY_RADIUS_M = 5000;
const NEIGHBOURHOOD_SPAN_M = 3000;
const MIN_ZOOM_FACTOR = 1.5;
// A marker extends sideways from its position, so a fitted region needs room for it.
const MARKER_MARGIN_FACTOR = 1.4;

export function frameRiders(riders: readonly Coordinate[]): MapRegion {
  const region = fitRegion(riders);
  return { ...region, lonSpanDeg: Math.min(360, region.lonSpanDeg * MARKER_MARGIN_FACTOR) };
}

/** The region around `centre`, fitted to the riders near it when there are any. */
export function frameNeighbourhood(centre: Coordinate, riders: readonly Coordinate[]): MapRegion {
  const nearbyRiders = riders.filter((rider) => {
    const distanceM = computeDistanceM(centre, rider);
    return distanceM > 0 && distanceM <= NEARBY_RADIUS_M;
  });
  return nearbyRiders.length > 0
    ? frameRiders([centre, ...nearbyRiders])
    : createRegionAround(centre, NEIGHBOURHOOD_SPAN_M);
}

/** The region that spreads a cluster out, or null when the map is already about that close. */
export function frameCluster(
  riders: readonly Coordinate[],
  visibleRegion: MapRegion,
): MapRegion | null {
  const region = frameRiders(riders);
  const zoomFactor = Math.min(
    visibleRegion.latSpanDeg / region.latSpanDeg,
    visibleRegion.lonSpanDeg / region.lonSpanDeg,
  );
  return zoomFactor >= MIN_ZOOM_FACTOR ? region : null;
}
