import type { PublishLivePositionRequest } from '@/api/generated';

import type { Recording } from '../recording/recording';

/** A point with the session's values at that time. Its age is computed when it is sent. */
export interface PositionSnapshot extends Omit<
  PublishLivePositionRequest,
  'fixAgeS' | 'batteryPct'
> {
  timestampMs: number;
}

const MAX_FIX_AGE_S = 86_400;
// Further digits would only cost mobile data.
const COORDINATE_DECIMAL_COUNT = 6;
const SPEED_DECIMAL_COUNT = 2;
const DEFAULT_DECIMAL_COUNT = 1;

export function getSequenceNumber({ statistics }: Recording): number {
  return Math.max(0, statistics.pointCount - 1);
}

export function createPositionSnapshot(recording: Recording): PositionSnapshot | null {
  const { session, lastPoint, currentValues, statistics } = recording;
  if (!lastPoint) return null;
  const { avgSpeedMs, distanceM, ascentM, descentM, maxSpeedMs, maxAltM, maxClimbMs } = statistics;
  const { timestampMs, lat, lon, accuracyM } = lastPoint;
  return {
    sessionId: session.id,
    sequenceNumber: getSequenceNumber(recording),
    sport: session.sport,
    startedAt: new Date(session.startedAtMs).toISOString(),
    timestampMs,
    lat,
    lon,
    accuracyM,
    ...currentValues,
    avgSpeedMs,
    distanceM,
    ascentM,
    descentM,
    maxSpeedMs,
    maxAltM,
    maxClimbMs,
  };
}

export function createPublishRequest(
  { timestampMs, ...position }: PositionSnapshot,
  timeMs: number,
  batteryPct: number | null,
): PublishLivePositionRequest {
  const fixAgeS = Math.min(MAX_FIX_AGE_S, Math.max(0, (timeMs - timestampMs) / 1000));
  const entries = Object.entries({ ...position, fixAgeS, batteryPct }).map(([key, value]) => [
    key,
    typeof value === 'number' ? Number(value.toFixed(getDecimalCount(key))) : value,
  ]);
  return Object.fromEntries(entries) as PublishLivePositionRequest;
}

function getDecimalCount(key: string): number {
  if (key === 'lat' || key === 'lon') return COORDINATE_DECIMAL_COUNT;
  return key.endsWith('Ms') ? SPEED_DECIMAL_COUNT : DEFAULT_DECIMAL_COUNT;
}
