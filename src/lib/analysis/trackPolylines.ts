import type { Sport } from '@/api/generated';
import type { Theme } from '@/constants/theme';
import type { MapPolyline } from '@/device/mapView';
import type { Coordinate } from '@/utils/geodesy';
import type { TrackPoint } from '@/utils/trackPoint';

import { createColorScale, type ColorScale } from './colorScale';
import { buildTrackLines, type TrackLine } from './trackLines';
import { buildTrackProfile } from './trackProfile';

export interface TrackPolylineOptions {
  /** Keeps IDs unique when one map shows several tracks or chunks. */
  idPrefix?: string;
  /** Default: fitted to these points. Chunks of one track must share a scale. */
  colorScale?: ColorScale;
  /** One colour for the whole track, in place of the scale. */
  color?: string;
  /** Bounds the coloured and dashed lines. The daylight outline adds at most half as many. */
  maxLineCount?: number;
}

export const TRACK_WIDTH_PT = 2.5;
export const TRACK_Z_INDEX = 2;
const OUTLINE_WIDTH_PT = 4.5;
const GAP_WIDTH_PT = 2;
const GAP_Z_INDEX = 0;

/** Joins consecutive coloured lines, so that only gaps split the track. */
function joinRecordedLines(lines: readonly TrackLine[], color: string): TrackLine[] {
  const joined: TrackLine[] = [];
  for (const line of lines) {
    const lastLine = joined.at(-1);
    if (line.color && lastLine?.color) lastLine.coordinates.push(...line.coordinates.slice(1));
    else joined.push({ coordinates: [...line.coordinates], color: line.color && color });
  }
  return joined;
}

/** Gaps are dashed, and the daylight map gets a dark outline below the colours. */
export function toMapPolylines(
  lines: readonly TrackLine[],
  { name, colors }: Theme,
  idPrefix = 'track',
): MapPolyline[] {
  const outlinePaths: Coordinate[][] =
    name === 'daylight'
      ? joinRecordedLines(lines, colors.trackOutline)
          .filter((line) => line.color)
          .map((line) => line.coordinates)
      : [];
  const outlines = outlinePaths.map((coordinates, index) => ({
    id: `${idPrefix}-outline-${index}`,
    coordinates,
    color: colors.trackOutline,
    widthPt: OUTLINE_WIDTH_PT,
    zIndex: TRACK_Z_INDEX - 1,
  }));
  const strokes = lines.map(({ coordinates, color }, index) => ({
    id: `${idPrefix}-${color ? 'line' : 'gap'}-${index}`,
    coordinates,
    color: color ?? colors.secondaryText,
    widthPt: color ? TRACK_WIDTH_PT : GAP_WIDTH_PT,
    isDashed: color === null,
    zIndex: color ? TRACK_Z_INDEX : GAP_Z_INDEX,
  }));
  return [...outlines, ...strokes];
}

export function buildTrackPolylines(
  points: readonly TrackPoint[],
  sport: Sport,
  theme: Theme,
  { idPrefix, colorScale, color, maxLineCount }: TrackPolylineOptions = {},
): MapPolyline[] {
  const { samples, statistics } = buildTrackProfile(points, sport);
  const scale = colorScale ?? createColorScale(sport, statistics);
  const lines = buildTrackLines(samples, scale, maxLineCount);
  return toMapPolylines(color ? joinRecordedLines(lines, color) : lines, theme, idPrefix);
}

/** Ten minutes of points. */
export const LIVE_CHUNK_POINT_COUNT = 120;
const LIVE_HISTORY_LINE_COUNT = 240;

/**
 * Returns `buildTrackPolylines` for a track that only grows. A new point rebuilds the newest chunk
 * alone. The earlier polylines keep their identity until that chunk fills or the style changes.
 */
export function createLiveTrackBuilder() {
  let history: { key: string; polylines: MapPolyline[] } | null = null;

  return (
    points: readonly TrackPoint[],
    sport: Sport,
    theme: Theme,
    options: TrackPolylineOptions & { colorScale: ColorScale },
  ): MapPolyline[] => {
    const chunkStartIndex = Math.max(
      0,
      Math.floor((points.length - 2) / LIVE_CHUNK_POINT_COUNT) * LIVE_CHUNK_POINT_COUNT,
    );
    const key = JSON.stringify([points[0], chunkStartIndex, sport, theme.name, options]);
    if (history?.key !== key) {
      const polylines = buildTrackPolylines(points.slice(0, chunkStartIndex + 1), sport, theme, {
        ...options,
        idPrefix: `${options.idPrefix ?? 'track'}-history`,
        maxLineCount: LIVE_HISTORY_LINE_COUNT,
      });
      history = { key, polylines };
    }
    const newest = buildTrackPolylines(points.slice(chunkStartIndex), sport, theme, options);
    return [...history.polylines, ...newest];
  };
}
