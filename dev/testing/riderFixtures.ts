import type { Rider } from '@/lib/riders/rider';

export const FIX_TIME_MS = Date.parse('2026-06-13T14:00:00Z');
export const LAKE = { lat: 46.45, lon: 9.79 };

export function buildRider(overrides: Partial<Rider> = {}): Rider {
  return {
    userId: 'mia',
    displayName: 'Mia',
    sport: 'kite',
    sessionId: 'session-1',
    startedAt: '2026-06-13T13:00:00Z',
    sequenceNumber: 720,
    ...LAKE,
    altM: 1791,
    accuracyM: 4,
    speedMs: 12,
    avgSpeedMs: 8,
    climbMs: 0,
    distanceM: 21_000,
    ascentM: 12,
    descentM: 11,
    maxSpeedMs: 16,
    maxAltM: 1795,
    maxClimbMs: 0.4,
    batteryPct: null,
    riderStatus: null,
    isEnded: false,
    updatedAt: new Date(FIX_TIME_MS).toISOString(),
    fixTimeMs: FIX_TIME_MS,
    ...overrides,
  };
}
