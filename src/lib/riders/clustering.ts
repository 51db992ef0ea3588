import Supercluster from 'supercluster';

import { type Coordinate, type MapRegion, wrapLongitude } from '@/utils/geodesy';

import { getAssistanceStatus, type Rider } from './rider';

export interface RiderCluster extends Coordinate {
  id: string;
  riders: Rider[];
}

// Markers are wider than tall. Longitudes are compressed by this ratio, which turns Supercluster's
// circle into an ellipse of the marker's shape.
const MARKER_WIDTH_PT = 132;
const MARKER_HEIGHT_PT = 54;
const LONGITUDE_SCALE = MARKER_HEIGHT_PT / MARKER_WIDTH_PT;

/** Groups riders whose markers would overlap. A rider who asks for assistance is never grouped. */
export function clusterRiders(
  riders: readonly Rider[],
  region: MapRegion,
  mapWidthPt: number,
): { singleRiders: Rider[]; clusters: RiderCluster[] } {
  const singleRiders = riders.filter((rider) => getAssistanceStatus(rider));
  // Grouping depends on input order, so a fixed order keeps clusters steady between refreshes.
  const groupableRiders = riders
    .filter((rider) => !getAssistanceStatus(rider))
    .sort((a, b) => (a.userId < b.userId ? -1 : 1));

  // One zoom level whose extent is the world's width at the map's current scale.
  const index = new Supercluster<{ rider: Rider }>({
    maxZoom: 0,
    radius: MARKER_HEIGHT_PT,
    extent: (mapWidthPt * 360) / region.lonSpanDeg,
  }).load(
    groupableRiders.map((rider) => ({
      type: 'Feature',
      properties: { rider },
      geometry: {
        type: 'Point',
        coordinates: [wrapLongitude(rider.lon - region.lon) * LONGITUDE_SCALE, rider.lat],
      },
    })),
  );

  const clusters: RiderCluster[] = [];
  for (const { properties, geometry } of index.getClusters([-180, -90, 180, 90], 0)) {
    if (!('cluster' in properties)) {
      singleRiders.push(properties.rider);
      continue;
    }
    const [scaledLon = 0, lat = 0] = geometry.coordinates;
    const members = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.rider);
    clusters.push({
      id: `cluster:${members.map((rider) => rider.userId).sort()[0]}`,
      lat,
      lon: wrapLongitude(region.lon + scaledLon / LONGITUDE_SCALE),
      riders: members,
    });
  }
  return { singleRiders, clusters };
}
