import type { LiveTrackPoint } from '@/api/generated';
import type { TrackPoint } from '@/utils/trackPoint';

import { MIN_POINT_INTERVAL_MS } from '../statistics/pointFilter';

type NumberedPoint = TrackPoint & { sequenceNumber: number };

export interface LiveTrack {
  sessionId: string;
  points: readonly NumberedPoint[];
}

export const NO_TRACK_POINTS: LiveTrack['points'] = [];

export interface TrackCursor {
  sessionId?: string;
  afterSequenceNumber?: number;
}

/** The query parameters that request only the points that `track` lacks. */
export function getTrackCursor(track: LiveTrack | undefined): TrackCursor {
  const lastPoint = track?.points.at(-1);
  return track && lastPoint
    ? { sessionId: track.sessionId, afterSequenceNumber: lastPoint.sequenceNumber }
    : {};
}

/**
 * `t` includes the request's network delay, so a point after a delayed one can seem to follow it
 * at an impossible speed. The recorder's minimum interval bounds how early it can have been.
 */
function toNumberedPoint(
  { sequenceNumber, t, lat, lon, altM, speedMs }: LiveTrackPoint,
  previous: NumberedPoint | undefined,
): NumberedPoint {
  const earliestTimeMs = previous
    ? previous.timestampMs + (sequenceNumber - previous.sequenceNumber) * MIN_POINT_INTERVAL_MS
    : -Infinity;
  const timestampMs = Math.max(Date.parse(t), earliestTimeMs);
  return { sequenceNumber, timestampMs, lat, lon, altM, accuracyM: null, speedMs };
}

/** Appends the unseen points; another session starts over. Returns `track` itself if unchanged. */
export function mergeLiveTrack(
  track: LiveTrack | undefined,
  sessionId: string,
  receivedPoints: readonly LiveTrackPoint[],
): LiveTrack {
  const base = track?.sessionId === sessionId ? track : { sessionId, points: [] };
  const lastSequenceNumber = base.points.at(-1)?.sequenceNumber ?? -1;
  const newPoints = receivedPoints.filter((point) => point.sequenceNumber > lastSequenceNumber);
  if (newPoints.length === 0) return base;

  const points = [...base.points];
  for (const point of newPoints) points.push(toNumberedPoint(point, points.at(-1)));
  // The store would otherwise visit and freeze each point.
  return { sessionId, points: Object.freeze(points) };
}
