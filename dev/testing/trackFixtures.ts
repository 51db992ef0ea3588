import { offsetCoordinate } from '@/utils/geodesy';

export const TRACK_START_MS = Date.parse('2026-06-12T15:21:00Z');

/** A straight northward track. Each leg is `{ speedMs, durationS = 5, altM = null }`. */
export function createTrackFromLegs(legs) {
  const start = {
    timestampMs: TRACK_START_MS,
    lat: 46,
    lon: 7,
    altM: legs[0]?.altM ?? null,
    accuracyM: 4,
    speedMs: null,
  };
  const points = [start];
  for (const { speedMs, durationS = 5, altM = null } of legs) {
    const previous = points.at(-1);
    const timestampMs = previous.timestampMs + Math.round(durationS * 1000);
    points.push({
      ...start,
      ...offsetCoordinate(previous, 0, speedMs * durationS),
      timestampMs,
      altM,
    });
  }
  return points;
}

export const repeatLeg = (legCount, leg) => Array.from({ length: legCount }, () => leg);
