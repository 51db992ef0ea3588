import fc from 'fast-check';

import { createTrackFromLegs, repeatLeg, TRACK_START_MS } from '../../../dev/testing/trackFixtures';
import { AVERAGE_WINDOW_IDS, AVERAGE_WINDOWS, findBestAverages } from './bestAverages';
import { buildTrackProfile } from './trackProfile';

const buildProfileFromLegs = (legs) => buildTrackProfile(createTrackFromLegs(legs), 'kite');
const GAP = { speedMs: 10, durationS: 31 };

/** Tries every pair of first and last segment, with either of the two cut to fit the window. */
function searchByBruteForce({ samples, statistics }, { axis, size, canSpanGaps }) {
  const legs = samples.slice(1).map(({ point, segment }, index) => {
    const durationS = (point.timestampMs - samples[index].point.timestampMs) / 1000;
    const isBreak = segment === null || durationS > 30;
    const lengthM = isBreak ? 0 : Math.min(segment.lengthM, statistics.maxSpeedMs * durationS);
    return { durationS, lengthM, isBreak };
  });
  let bestSpeedMs = null;
  for (let firstIndex = 0; firstIndex < legs.length; firstIndex++) {
    const total = { durationS: 0, lengthM: 0 };
    for (const last of legs.slice(firstIndex)) {
      if (last.isBreak && !canSpanGaps) break;
      total.durationS += last.durationS;
      total.lengthM += last.lengthM;
      for (const cutLeg of [legs[firstIndex], last]) {
        const cutFraction = (total[axis] - size) / cutLeg[axis];
        if (!(cutFraction >= 0 && cutFraction <= 1)) continue;
        const lengthM = total.lengthM - cutFraction * cutLeg.lengthM;
        const durationS = total.durationS - cutFraction * cutLeg.durationS;
        bestSpeedMs = Math.max(bestSpeedMs ?? 0, lengthM / durationS);
      }
    }
  }
  return bestSpeedMs;
}

const createLegArbitrary = (speedRangeMs, durationRangeS) =>
  fc.record({
    speedMs: fc
      .integer({ min: speedRangeMs[0] * 97, max: speedRangeMs[1] * 97 })
      .map((step) => step / 97),
    durationS: fc
      .integer({ min: durationRangeS[0] * 4, max: durationRangeS[1] * 4 })
      .map((step) => step / 4),
  });

const legsArbitrary = fc.array(
  fc.oneof(
    { weight: 30, arbitrary: createLegArbitrary([0, 25], [4.5, 30]) },
    { weight: 3, arbitrary: createLegArbitrary([0, 0], [4.5, 30]) },
    { weight: 1, arbitrary: createLegArbitrary([0, 25], [31, 1500]) },
    { weight: 1, arbitrary: createLegArbitrary([36, 200], [4.5, 10]) },
  ),
  { maxLength: 250, size: 'max' },
);

test.each(AVERAGE_WINDOW_IDS)('matches a brute-force search for the window %s', (id) => {
  fc.assert(
    fc.property(legsArbitrary, (legs) => {
      const profile = buildProfileFromLegs(legs);
      const expectedMs = searchByBruteForce(profile, AVERAGE_WINDOWS[id]);

      const actualMs = findBestAverages(profile)[id]?.speedMs ?? null;

      expect(actualMs).toEqual(expectedMs === null ? null : expect.closeTo(expectedMs, 6));
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('locates the fastest 10 s', () => {
  const legs = [5, 5, 9, 9, 5].map((speedMs) => ({ speedMs }));

  expect(findBestAverages(buildProfileFromLegs(legs)).tenSeconds).toEqual({
    speedMs: expect.closeTo(9),
    timeRange: { startMs: TRACK_START_MS + 10_000, endMs: TRACK_START_MS + 20_000 },
  });
});

test('cuts the slower end segment to measure exactly 500 m', () => {
  const legs = [...repeatLeg(9, { speedMs: 10 }), { speedMs: 5, durationS: 30 }];

  expect(findBestAverages(buildProfileFromLegs(legs)).fiveHundredMetres.speedMs).toBeCloseTo(
    500 / 55,
  );
});

test.each([
  ['a gap over 30 s', GAP],
  ['an ignored segment', { speedMs: 50 }],
])('does not measure 500 m across %s', (_name, breakLeg) => {
  const run = repeatLeg(6, { speedMs: 10 });

  expect(
    findBestAverages(buildProfileFromLegs([...run, breakLeg, ...run])).fiveHundredMetres,
  ).toBeNull();
});

test('counts a gap within the hour as a stop', () => {
  const run = repeatLeg(180, { speedMs: 10 });
  const profile = buildProfileFromLegs([...run, { ...GAP, durationS: 1800 }, ...run]);

  expect(findBestAverages(profile).hour.speedMs).toBeCloseTo(5);
});

test('caps a spike that the maximum speed rejected', () => {
  const legs = [5, 5, 30, 5, 5].map((speedMs) => ({ speedMs }));

  expect(findBestAverages(buildProfileFromLegs(legs)).tenSeconds.speedMs).toBeCloseTo(5);
});

test('finds nothing in an empty track', () => {
  expect(findBestAverages(buildTrackProfile([], 'kite')).hour).toBeNull();
});
