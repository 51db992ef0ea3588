import { computeDistanceM } from '@/utils/geodesy';

import { getTrackColor } from '../analysis/colorScale';
import type { TrackLine } from '../analysis/trackLines';
import { decodeThumbnailPolyline } from './thumbnailPolyline';

/** Warm colours are drawn on top, so they get a smaller share of the track. */
const COLOR_EXPONENT = 1.25;

/** A thumbnail has no speeds, so its colours run from cool at the start to warm at the end. */
export function buildThumbnailLines(thumbnailPolyline: string): TrackLine[] {
  const coordinates = decodeThumbnailPolyline(thumbnailPolyline);
  let totalM = 0;
  const legs = coordinates.flatMap((end, index) => {
    const start = coordinates[index - 1];
    if (!start) return [];
    const lengthM = computeDistanceM(start, end);
    totalM += lengthM;
    return [{ coordinates: [start, end], midpointM: totalM - lengthM / 2 }];
  });
  if (totalM === 0) return [];
  return legs.map((leg) => ({
    coordinates: leg.coordinates,
    color: getTrackColor((leg.midpointM / totalM) ** COLOR_EXPONENT),
  }));
}
