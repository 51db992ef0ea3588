import { computeOffsetM, fitRegion } from '@/utils/geodesy';

import { TRACK_COLORS } from './colorScale';
import type { TrackLine } from './trackLines';

export interface ShapeFrame {
  width: number;
  height: number;
  padding: number;
}

/** One SVG path per colour, north up and centred in `frame`. Gaps come first, the fastest last. */
export function buildTrackShapePaths(
  lines: readonly TrackLine[],
  { width, height, padding }: ShapeFrame,
): { color: string | null; path: string }[] {
  const coordinates = lines.flatMap((line) => line.coordinates);
  const centre = fitRegion(coordinates);
  // One metre at least, for a track that never moves.
  let halfWidthM = 1;
  let halfHeightM = 1;
  for (const coordinate of coordinates) {
    const { eastM, northM } = computeOffsetM(centre, coordinate);
    halfWidthM = Math.max(halfWidthM, Math.abs(eastM));
    halfHeightM = Math.max(halfHeightM, Math.abs(northM));
  }
  const scale = Math.min((width / 2 - padding) / halfWidthM, (height / 2 - padding) / halfHeightM);

  const pathsByColor = new Map([null, ...TRACK_COLORS].map((color) => [color, '']));
  for (const line of lines) {
    const vertices = line.coordinates.map((coordinate) => {
      const { eastM, northM } = computeOffsetM(centre, coordinate);
      return `${(width / 2 + eastM * scale).toFixed(1)},${(height / 2 - northM * scale).toFixed(1)}`;
    });
    pathsByColor.set(line.color, `${pathsByColor.get(line.color) ?? ''}M${vertices.join('L')}`);
  }
  return [...pathsByColor].filter(([, path]) => path).map(([color, path]) => ({ color, path }));
}
