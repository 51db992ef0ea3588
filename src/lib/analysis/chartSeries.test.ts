import { generateFixes } from '../../../dev/scenarios/scenarios';
import { createTrackFromLegs, repeatLeg, TRACK_START_MS } from '../../../dev/testing/trackFixtures';
import { buildChartSeries, CHART_BUCKET_COUNT, findNearestIndex } from './chartSeries';
import { buildTrackProfile } from './trackProfile';

const buildSeriesFromLegs = (legs, metric) =>
  buildChartSeries(buildTrackProfile(createTrackFromLegs(legs), 'kite'), metric);
const listDrawnValues = (series) => series.stretches.flat().map(({ value }) => value);
const STEADY_LEGS = repeatLeg(2000, { speedMs: 8 });

test('keeps a single peak and a single trough when downsampling', () => {
  const series = buildSeriesFromLegs(
    [...STEADY_LEGS, { speedMs: 13 }, ...STEADY_LEGS, { speedMs: 3 }, ...STEADY_LEGS],
    'speedMs',
  );

  expect(listDrawnValues(series)).toEqual(
    expect.arrayContaining([expect.closeTo(13), expect.closeTo(3)]),
  );
});

test('draws about two samples per bucket of a 10-hour session', () => {
  const points = generateFixes('kite', { startTimeMs: TRACK_START_MS, durationS: 36_000 });
  const series = buildChartSeries(buildTrackProfile(points, 'kite'), 'speedMs');

  expect(listDrawnValues(series).length).toBeLessThanOrEqual(2 * CHART_BUCKET_COUNT + 4);
});

test("caps a speed spike at the session's maximum", () => {
  const series = buildSeriesFromLegs(
    [5, 5, 30, 5].map((speedMs) => ({ speedMs })),
    'speedMs',
  );

  expect(Math.max(...listDrawnValues(series))).toBeCloseTo(5);
});

test('places the peak at the true maximum, not at an earlier capped spike', () => {
  const legs = [5, 5, 30, 5, 5, 9].map((speedMs) => ({ speedMs }));

  expect(buildSeriesFromLegs(legs, 'speedMs').maximum.point.timestampMs).toBe(
    TRACK_START_MS + 30_000,
  );
});

test('leaves out an altitude spike', () => {
  const legs = [2, 3, 4, 900, 4, 3, 2].map((altM) => ({ speedMs: 5, altM }));

  expect(buildSeriesFromLegs(legs, 'altM').maximum.value).toBe(4);
});

test('breaks the line at a long gap', () => {
  const run = repeatLeg(20, { speedMs: 8 });

  expect(
    buildSeriesFromLegs([...run, { speedMs: 1, durationS: 600 }, ...run], 'speedMs').stretches,
  ).toHaveLength(2);
});

test('has no altitude chart for a track without altitudes', () => {
  expect(buildSeriesFromLegs(STEADY_LEGS, 'altM')).toBeNull();
});

test.each([
  [-60, 0],
  [7, 1],
  [8, 2],
  [60, 3],
])('finds the sample nearest to %d s after the start', (offsetS, expectedIndex) => {
  const samples = createTrackFromLegs(repeatLeg(3, { speedMs: 5 })).map((point) => ({ point }));

  expect(findNearestIndex(samples, TRACK_START_MS + offsetS * 1000)).toBe(expectedIndex);
});
