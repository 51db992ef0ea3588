import { SPEED_COLORS, themes } from '@/constants/theme';

import { generateFixes } from '../../../dev/scenarios/scenarios';
import { createTrackFromLegs, repeatLeg, TRACK_START_MS } from '../../../dev/testing/trackFixtures';
import { DEFAULT_MAX_LINE_COUNT } from './trackLines';
import {
  buildTrackPolylines,
  createLiveTrackBuilder,
  LIVE_CHUNK_POINT_COUNT,
} from './trackPolylines';

const SLOWEST_COLOR = SPEED_COLORS[0];
const FASTEST_COLOR = SPEED_COLORS[4];
const RUN = repeatLeg(4, { speedMs: 5 });
const GAP = { speedMs: 5, durationS: 31 };
const longTrack = generateFixes('kite', { startTimeMs: TRACK_START_MS, durationS: 36_000 });

const drawLegs = (legs, { sport = 'kite', theme = themes.dark, ...options } = {}) =>
  buildTrackPolylines(createTrackFromLegs(legs), sport, theme, options);
const listColors = (polylines) => polylines.map(({ color }) => color);

test('colours a track from slow to fast', () => {
  expect(listColors(drawLegs([...repeatLeg(4, { speedMs: 0.2 }), ...RUN]))).toEqual([
    SLOWEST_COLOR,
    FASTEST_COLOR,
  ]);
});

test('colours a flight by climb rate', () => {
  const legs = [1000, 1015, 1030, 1045, 1030, 1015, 1000].map((altM) => ({ speedMs: 10, altM }));

  const colors = listColors(drawLegs(legs, { sport: 'paragliding' }));

  expect(colors.slice(-3)).toEqual([FASTEST_COLOR, SPEED_COLORS[2], SLOWEST_COLOR]);
});

test('colours a flight without altitudes by speed', () => {
  expect(listColors(drawLegs(RUN, { sport: 'paragliding' }))).toEqual([FASTEST_COLOR]);
});

test('dashes a gap', () => {
  expect(drawLegs([...RUN, GAP, ...RUN]).map(({ isDashed }) => isDashed)).toEqual([
    false,
    true,
    false,
  ]);
});

test('reduces a straight stretch to its ends', () => {
  expect(drawLegs(RUN)[0].coordinates).toHaveLength(2);
});

test('does not draw a position spike', () => {
  const points = createTrackFromLegs([...RUN, ...RUN]);
  points[4].lon += 1;

  const drawn = buildTrackPolylines(points, 'kite', themes.dark).flatMap(
    (line) => line.coordinates,
  );

  expect(drawn).not.toContain(points[4]);
});

test('outlines the track on the daylight map', () => {
  const [outline, line] = drawLegs(RUN, { theme: themes.daylight });

  expect(outline.color).toBe(themes.daylight.colors.trackOutline);
  expect(outline.widthPt).toBeGreaterThan(line.widthPt);
});

test('draws one line when given one colour', () => {
  expect(listColors(buildTrackPolylines(longTrack, 'kite', themes.dark, { color: 'red' }))).toEqual(
    ['red'],
  );
});

test('bounds the line count of a 10-hour session', () => {
  expect(buildTrackPolylines(longTrack, 'kite', themes.dark).length).toBeLessThanOrEqual(
    DEFAULT_MAX_LINE_COUNT,
  );
});

test('bounds the line count of a track with thousands of gaps', () => {
  const legs = repeatLeg(2000, [{ speedMs: 5 }, GAP]).flat();

  expect(drawLegs(legs).length).toBeLessThanOrEqual(DEFAULT_MAX_LINE_COUNT);
});

test.each([0, 1])('draws nothing for %d points', (pointCount) => {
  expect(buildTrackPolylines(longTrack.slice(0, pointCount), 'kite', themes.daylight)).toEqual([]);
});

describe('a growing track', () => {
  const options = { colorScale: { metric: 'speedMs', minMs: 0, maxMs: 15 } };

  test('keeps the polylines of full chunks when a point arrives', () => {
    const buildPolylines = createLiveTrackBuilder();
    const drawFirst = (pointCount) =>
      buildPolylines(longTrack.slice(0, pointCount), 'kite', themes.dark, options)[0];

    expect(drawFirst(LIVE_CHUNK_POINT_COUNT + 11)).toBe(drawFirst(LIVE_CHUNK_POINT_COUNT + 10));
  });

  test.each([0, 1, 2, 3])('is unbroken with %d points past a full chunk', (extraPointCount) => {
    const points = longTrack.slice(0, LIVE_CHUNK_POINT_COUNT + extraPointCount);

    const polylines = createLiveTrackBuilder()(points, 'kite', themes.dark, options);

    const starts = polylines.map(({ coordinates }) => coordinates[0]);
    const ends = polylines.map(({ coordinates }) => coordinates.at(-1));
    expect([...starts, points.at(-1)]).toEqual([points[0], ...ends]);
  });
});
