import type { LiveTrackPoint } from '@/api/generated';
import type { TrackPoint } from '@/utils/trackPoint';

export interface LiveTrack {
  sessionId: string;
  points: readonly (TrackPoint & { sequenceNumber: number })[];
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

/** Appends the unseen points; another session starts over. Returns `track` itself if unchanged. */
export function mergeLiveTrack(
  track: LiveTrack | undefined,
  sessionId: string,
  receivedPoints: readonly LiveTrackPoint[],
): LiveTrack {
  const base = track?.sessionId === sessionId ? track : { sessionId, points: [] };
  const lastSequenceNumber = base.points.at(-1)?.sequenceNumber ?? -1;
  const newPoints = receivedPoints
    .filter((point) => point.sequenceNumber > lastSequenceNumber)
    .map(({ t, ...point }) => ({ ...point, timestampMs: Date.parse(t), accuracyM: null }));
  return newPoints.length === 0 ? base : { sessionId, points: [...base.points, ...newPoints] };
}
