// Valid request bodies, for the seeds and the contract tests.
import { randomUUID } from 'node:crypto';

import type { CreateSessionRequest, PublishLivePositionRequest, Sport } from '@/api/generated';
import { offsetCoordinate } from '@/utils/geodesy';
import type { TrackPoint } from '@/utils/trackPoint';

import { formatTime } from './operation';

export const SEEDED_PASSWORD = 'ride-the-gust';

const LAKE = { lat: 46.45, lon: 9.79 };
const POINT_INTERVAL_S = 5;

export function createLivePositionBody(
  values: Partial<PublishLivePositionRequest> & { sessionId: string },
): PublishLivePositionRequest {
  return {
    ...LAKE,
    sport: 'kite',
    startedAt: '2026-06-13T11:00:00Z',
    sequenceNumber: 0,
    fixAgeS: 0,
    altM: 1791,
    accuracyM: 4,
    speedMs: 12,
    avgSpeedMs: 8,
    climbMs: 0,
    distanceM: 21_000,
    ascentM: 12,
    descentM: 11,
    maxSpeedMs: 25,
    maxAltM: 1795,
    maxClimbMs: 0.5,
    batteryPct: 71,
    ...values,
  };
}

export interface SessionBodyOptions {
  startedAtMs: number;
  sport?: Sport;
  title?: string;
  /** In m/s. */
  speedMs?: number;
  durationS?: number;
  /** Replaces the straight line, and sets the start and the end. */
  points?: TrackPoint[];
}

export function toApiPoint({ timestampMs, lat, lon, altM, accuracyM, speedMs }: TrackPoint) {
  return { t: formatTime(timestampMs), lat, lon, altM, accuracyM, speedMs };
}

export function createSessionBody(options: SessionBodyOptions): CreateSessionRequest {
  const {
    startedAtMs,
    sport = 'kite',
    title = 'Evening ride',
    speedMs = 10,
    durationS = 120,
  } = options;
  const points =
    options.points ??
    Array.from({ length: durationS / POINT_INTERVAL_S + 1 }, (_, index) => ({
      ...offsetCoordinate(LAKE, 0, index * POINT_INTERVAL_S * speedMs),
      timestampMs: startedAtMs + index * POINT_INTERVAL_S * 1000,
      altM: 1791,
      accuracyM: 4,
      speedMs,
    }));
  return {
    id: randomUUID(),
    sport,
    title,
    startedAt: formatTime(points[0]?.timestampMs ?? startedAtMs),
    endedAt: formatTime(points.at(-1)?.timestampMs ?? startedAtMs),
    live: false,
    points: points.map(toApiPoint),
  };
}
