import {
  computeDistanceM,
  type Coordinate,
  createRegionAround,
  fitRegion,
  type MapRegion,
} from '@/utils/geodesy';

const NEARBY_RADIUS_M = 5000;
const NEIGHBOURHOOD_SPAN_M = 2000;
const MIN_ZOOM_FACTOR = 1.5;
// A marker extends sideways from its position, so a fitted region needs room for it.
const MARKER_MARGIN_FACTOR = 1.7;

function frameRiders(riders: readonly Coordinate[]): MapRegion {
  const region = fitRegion(riders);
  return { ...region, lonSpanDeg: Math.min(360, region.lonSpanDeg * MARKER_MARGIN_FACTOR) };
}

/** The first view: the viewer with the riders nearby, or else with the nearest one. */
export function frameOverview(
  ownPosition: Coordinate | null,
  riders: readonly Coordinate[],
): MapRegion {
  if (!ownPosition) return frameRiders(riders);
  const nearestRider = findNearestRider(ownPosition, riders);
  if (!nearestRider) return frameNeighbourhood(ownPosition);
  const nearbyRiders = riders.filter(
    (rider) => computeDistanceM(ownPosition, rider) <= NEARBY_RADIUS_M,
  );
  return frameRiders([ownPosition, nearestRider, ...nearbyRiders]);
}

export function frameNeighbourhood(centre: Coordinate): MapRegion {
  return createRegionAround(centre, NEIGHBOURHOOD_SPAN_M);
}

export function findNearestRider(
  origin: Coordinate,
  riders: readonly Coordinate[],
): Coordinate | undefined {
  return [...riders].sort((a, b) => computeDistanceM(origin, a) - computeDistanceM(origin, b))[0];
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
