import {
  EMPTY_DISPLAY_TRACK,
  extendDisplayTrack,
  MAX_EARLIER_POINT_COUNT,
  MAX_RECENT_POINT_COUNT,
} from './displayTrack';

const createPoints = (count) => Array.from({ length: count }, (_, index) => ({ index }));
const addOneByOne = (points) =>
  points.reduce((track, point) => extendDisplayTrack(track, [point]), EMPTY_DISPLAY_TRACK);

it('keeps every point of a short track', () => {
  const points = createPoints(1000);
  const { earlierPoints, recentPoints } = addOneByOne(points);
  expect([...earlierPoints, ...recentPoints]).toEqual(points);
});

it('bounds the points of a ten-hour track', () => {
  const { earlierPoints, recentPoints } = addOneByOne(createPoints(7200));
  expect(recentPoints.length).toBeLessThanOrEqual(MAX_RECENT_POINT_COUNT);
  expect(earlierPoints.length).toBeLessThanOrEqual(MAX_EARLIER_POINT_COUNT);
});

it('samples the earlier points evenly from the start', () => {
  const { earlierPoints } = addOneByOne(createPoints(7200));
  expect(earlierPoints).toEqual(earlierPoints.map((_, position) => ({ index: position * 4 })));
});

it('keeps the identity of the earlier points between batches', () => {
  const track = addOneByOne(createPoints(500));
  expect(extendDisplayTrack(track, [{ index: 500 }]).earlierPoints).toBe(track.earlierPoints);
});

it('restores the same track from one batch as it built point by point', () => {
  const points = createPoints(5003);
  expect(extendDisplayTrack(EMPTY_DISPLAY_TRACK, points)).toEqual(addOneByOne(points));
});
