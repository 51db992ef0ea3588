import { buildRider, FIX_TIME_MS } from '../../../dev/testing/riderFixtures';

import {
  computeAgeS,
  createRider,
  isOffline,
  omitStaleValues,
  selectRidersNeedingAssistance,
} from './rider';

const YEAR_MS = 365 * 86_400_000;

describe('age', () => {
  const position = buildRider({ updatedAt: '2026-06-13T14:00:00Z' });

  it('is the difference of the server times when the device clock is a year ahead', () => {
    const nowMs = FIX_TIME_MS + YEAR_MS;
    const rider = createRider(position, '2026-06-13T14:01:30Z', nowMs);

    expect(computeAgeS(rider, nowMs)).toBe(90);
  });

  it('grows with the time since receipt', () => {
    const rider = createRider(position, '2026-06-13T14:00:03Z', 1000);

    expect(computeAgeS(rider, 21_000)).toBe(23);
  });

  it('is never negative', () => {
    expect(computeAgeS(buildRider(), FIX_TIME_MS - 500)).toBe(0);
  });
});

describe('isOffline', () => {
  it('is false at exactly 60 s', () => {
    expect(isOffline(buildRider(), FIX_TIME_MS + 60_000)).toBe(false);
  });

  it('is true after 60 s', () => {
    expect(isOffline(buildRider(), FIX_TIME_MS + 60_001)).toBe(true);
  });

  it('is true as soon as the rider has ended live', () => {
    expect(isOffline(buildRider({ isEnded: true }), FIX_TIME_MS)).toBe(true);
  });
});

describe('omitStaleValues', () => {
  it('makes the speed and climb of an offline rider unknown', () => {
    const rider = omitStaleValues(buildRider(), FIX_TIME_MS + 90_000);

    expect(rider).toMatchObject({ speedMs: null, climbMs: null, maxSpeedMs: 16, altM: 1791 });
  });

  it('keeps the values of an online rider', () => {
    expect(omitStaleValues(buildRider(), FIX_TIME_MS + 5000).speedMs).toBe(12);
  });
});

describe('selectRidersNeedingAssistance', () => {
  it('lists help before pickup and omits the rest', () => {
    const riders = selectRidersNeedingAssistance([
      buildRider({ userId: 'pickup', riderStatus: 'needs_pickup' }),
      buildRider({ userId: 'ok', riderStatus: 'ok' }),
      buildRider({ userId: 'stranger', riderStatus: null }),
      buildRider({ userId: 'help', riderStatus: 'needs_help' }),
    ]);

    expect(riders.map((rider) => rider.userId)).toEqual(['help', 'pickup']);
  });

  it('uses the first entry of a rider who is listed twice', () => {
    const riders = [buildRider({ riderStatus: 'ok' }), buildRider({ riderStatus: 'needs_help' })];

    expect(selectRidersNeedingAssistance(riders)).toEqual([]);
  });
});
