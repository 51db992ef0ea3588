import type { Sport } from '@/api/generated';
import type { TrackPoint } from '@/utils/trackPoint';

import { EMPTY_STATISTICS, type SessionStatistics } from '../statistics/statisticsAccumulator';
import type { UploadErrorCode } from '../upload/uploadAttempts';

export type SessionStatus = 'recording' | 'saved' | 'uploading' | 'uploaded' | 'failed';

/** A session as the phone stores it. End, statistics and thumbnail are set when it is saved. */
export interface LocalSession extends SessionStatistics {
  id: string;
  /** Null for a session that was recorded as a guest. */
  ownerId: string | null;
  sport: Sport;
  title: string;
  status: SessionStatus;
  wasLive: boolean;
  startedAtMs: number;
  endedAtMs: number;
  /** The bounds before trimming. Both are null unless the session is trimmed. */
  recordedStartedAtMs: number | null;
  recordedEndedAtMs: number | null;
  /** Google's encoded polyline format, at most 100 points. */
  thumbnailPolyline: string;
  /** Whether the server has acknowledged the session. Its photos may still be uploading. */
  isOnServer: boolean;
  /** The server has points or photos that this phone has not fetched. */
  needsDownload: boolean;
  /** Why the latest upload failed; null unless `status` is `failed`. */
  uploadErrorCode: UploadErrorCode | null;
}

type RequiredField = 'id' | 'ownerId' | 'sport' | 'title' | 'startedAtMs';

/** The defaults describe a recording that has just started. */
export function createLocalSession(
  fields: Pick<LocalSession, RequiredField> & Partial<LocalSession>,
): LocalSession {
  return {
    ...EMPTY_STATISTICS,
    status: 'recording',
    wasLive: false,
    endedAtMs: fields.startedAtMs,
    recordedStartedAtMs: null,
    recordedEndedAtMs: null,
    thumbnailPolyline: '',
    isOnServer: false,
    needsDownload: false,
    uploadErrorCode: null,
    ...fields,
  };
}

export function getDurationS(session: Pick<LocalSession, 'startedAtMs' | 'endedAtMs'>): number {
  return (session.endedAtMs - session.startedAtMs) / 1000;
}

type TrimBounds = Pick<LocalSession, 'startedAtMs' | 'endedAtMs' | 'recordedStartedAtMs'>;

export function isTrimmed(session: TrimBounds): boolean {
  return session.recordedStartedAtMs !== null;
}

/** The points that the session's trim keeps. */
export function selectTrimmedPoints(
  points: readonly TrackPoint[],
  session: TrimBounds,
): readonly TrackPoint[] {
  if (!isTrimmed(session)) return points;
  return points.filter(
    ({ timestampMs }) => timestampMs >= session.startedAtMs && timestampMs <= session.endedAtMs,
  );
}

/** Once an upload has started, the server may hold the points, so they can no longer change. */
export function canTrim(session: LocalSession): boolean {
  return session.status === 'saved';
}
