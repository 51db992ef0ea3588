import type {
  CreatePhotoUploadRequest,
  CreateSessionRequest,
  Photo,
  Session,
  TrackPoint as ApiTrackPoint,
} from '@/api/generated';
import type { TrackPoint } from '@/utils/trackPoint';

import { createLocalPhoto, type LocalPhoto } from '../photos/localPhoto';
import type { SessionStatistics } from '../statistics/statisticsAccumulator';
import { createLocalSession, type LocalSession } from './localSession';

const formatTime = (timeMs: number): string => new Date(timeMs).toISOString();

/** The body has no statistics, because the server computes its own. */
export function toSessionBody(
  session: LocalSession,
  points: readonly TrackPoint[],
): CreateSessionRequest {
  return {
    id: session.id,
    sport: session.sport,
    title: session.title,
    startedAt: formatTime(session.startedAtMs),
    endedAt: formatTime(session.endedAtMs),
    live: session.wasLive,
    points: points.map(({ timestampMs, ...values }): ApiTrackPoint => ({
      t: formatTime(timestampMs),
      ...values,
    })),
  };
}

export function toPhotoBody({
  id,
  sessionId,
  lat,
  lon,
  takenAtMs,
  byteCount,
}: LocalPhoto): CreatePhotoUploadRequest {
  return { id, sessionId, lat, lon, takenAt: formatTime(takenAtMs), byteCount };
}

export function pickStatistics(session: Session): SessionStatistics {
  return {
    pointCount: session.pointCount,
    distanceM: session.distanceM,
    movingTimeS: session.movingTimeS,
    avgSpeedMs: session.avgSpeedMs,
    maxSpeedMs: session.maxSpeedMs,
    maxAltM: session.maxAltM,
    maxClimbMs: session.maxClimbMs,
    ascentM: session.ascentM,
    descentM: session.descentM,
  };
}

export function toLocalSession(session: Session, ownerId: string): LocalSession {
  return createLocalSession({
    ...pickStatistics(session),
    id: session.id,
    ownerId,
    sport: session.sport,
    title: session.title,
    status: 'uploaded',
    wasLive: session.live,
    startedAtMs: Date.parse(session.startedAt),
    endedAtMs: Date.parse(session.endedAt),
    thumbnailPolyline: session.thumbnailPolyline,
    isOnServer: true,
    needsDownload: true,
  });
}

export function toLocalPoint(point: ApiTrackPoint): TrackPoint {
  const { t, lat, lon, altM, accuracyM, speedMs } = point;
  return { timestampMs: Date.parse(t), lat, lon, altM, accuracyM, speedMs };
}

export function toLocalPhoto({ id, sessionId, lat, lon, takenAt, byteCount }: Photo): LocalPhoto {
  return {
    ...createLocalPhoto({ id, sessionId, lat, lon, takenAtMs: Date.parse(takenAt), byteCount }),
    hasFile: false,
    uploadState: 'done',
    bytesSent: byteCount,
  };
}
