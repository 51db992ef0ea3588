import fc from 'fast-check';

import { SPORT_IDS, SPORTS } from '@/constants/sports';
import { offsetCoordinate } from '@/utils/geodesy';

import testVectors from '../../../test-vectors/statistics.json';
import { selectPoints } from './pointFilter';
import { computeStatistics, StatisticsAccumulator } from './statisticsAccumulator';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 200 };
const ORIGIN = { lat: 46, lon: 7 };

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });

/** Plausible movement mixed with position spikes, gaps, altitude jumps and unknown values. */
const steps = fc.array(
  fc.record({
    intervalMs: fc.oneof(fc.constant(5000), fc.integer({ min: 4500, max: 120_000 })),
    eastM: fc.oneof(createNumber(-60, 60), createNumber(-3000, 3000)),
    northM: createNumber(-60, 60),
    altM: fc.option(fc.oneof(createNumber(990, 1010), createNumber(-2000, 20_000))),
    speedMs: fc.option(createNumber(-1, 80)),
  }),
  { maxLength: 60, size: 'max' },
);

const tracks = steps.map((trackSteps) => {
  let previous = { ...ORIGIN, timestampMs: 0 };
  return trackSteps.map(({ intervalMs, eastM, northM, altM, speedMs }) => {
    previous = {
      ...offsetCoordinate(previous, eastM, northM),
      timestampMs: previous.timestampMs + intervalMs,
    };
    return { ...previous, altM, speedMs, accuracyM: 5 };
  });
});

function assertProperty(predicate) {
  fc.assert(fc.property(tracks, fc.constantFrom(...SPORT_IDS), predicate), PROPERTY_OPTIONS);
}

describe('test vectors', () => {
  it.each(testVectors)('$name', ({ sport, startedAt, fixes, expected }) => {
    const timedFixes = fixes.map(({ t, ...fix }) => ({ ...fix, timestampMs: Date.parse(t) }));
    const points = selectPoints(timedFixes, null, Date.parse(startedAt));

    const statistics = computeStatistics(points, sport);

    for (const [key, value] of Object.entries(expected)) {
      expect({ [key]: statistics[key] }).toEqual({
        [key]: value === null ? null : expect.closeTo(value, 2),
      });
    }
  });
});

describe('properties', () => {
  it('keeps every total finite and non-negative', () => {
    assertProperty((points, sport) => {
      const totals = Object.values({ ...computeStatistics(points, sport), maxAltM: 0 });
      expect(totals.filter((total) => !(total >= 0 && total < Infinity))).toEqual([]);
    });
  });

  it('keeps speeds and climb within the limits of the sport', () => {
    assertProperty((points, sport) => {
      const { avgSpeedMs, maxSpeedMs, maxClimbMs } = computeStatistics(points, sport);
      expect(Math.max(avgSpeedMs, maxSpeedMs)).toBeLessThan(SPORTS[sport].speedLimitMs + 1e-9);
      expect(maxClimbMs).toBeLessThan(SPORTS[sport].verticalLimitMs + 1e-9);
    });
  });

  it('never lowers a sum or a maximum when a point is added', () => {
    assertProperty((points, sport) => {
      const before = computeStatistics(points.slice(0, -1), sport);
      const after = computeStatistics(points, sport);
      const keys = ['distanceM', 'movingTimeS', 'maxSpeedMs', 'maxClimbMs', 'ascentM', 'descentM'];
      expect(keys.filter((key) => after[key] < before[key])).toEqual([]);
    });
  });

  it('measures the same distance in both directions', () => {
    assertProperty((points, sport) => {
      const reversed = points.map((point) => ({ ...point, timestampMs: -point.timestampMs }));
      expect(computeStatistics(reversed.reverse(), sport).distanceM).toBeCloseTo(
        computeStatistics(points, sport).distanceM,
        4,
      );
    });
  });

  it('selects the same points from shuffled and repeated fixes', () => {
    assertProperty((points) => {
      const disordered = [...points].reverse().concat(points);
      expect(selectPoints(disordered, null, 0)).toEqual(points);
    });
  });
});

describe('current values', () => {
  function getCurrentValues(samples) {
    const accumulator = new StatisticsAccumulator('paragliding');
    samples.forEach(([northM, altM], index) =>
      accumulator.addPoint({
        ...offsetCoordinate(ORIGIN, 0, northM),
        timestampMs: index * 5000,
        altM,
        accuracyM: 5,
        speedMs: null,
      }),
    );
    return accumulator.getCurrentValues();
  }

  it('measures climb over the last three points', () => {
    const samples = [900, 1000, 1004, 1020].map((altM, index) => [index * 50, altM]);
    expect(getCurrentValues(samples).climbMs).toBeCloseTo(2);
  });

  it('keeps the speed across an ignored segment', () => {
    const samples = [0, 50, 5000].map((northM) => [northM, null]);
    expect(getCurrentValues(samples).speedMs).toBeCloseTo(10);
  });

  it('has no altitude or climb while the altitude is unknown', () => {
    const samples = [1000, 1004, 1008, null].map((altM, index) => [index * 50, altM]);
    expect(getCurrentValues(samples)).toMatchObject({ altM: null, climbMs: null });
  });
});
