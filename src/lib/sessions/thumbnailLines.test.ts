import { createSteadyTrack } from '../../../dev/testing/sessionFixtures';
import { TRACK_COLORS } from '../analysis/colorScale';
import { buildThumbnailLines } from './thumbnailLines';
import { createThumbnailPolyline } from './thumbnailPolyline';

const buildLines = (speedMs) =>
  buildThumbnailLines(createThumbnailPolyline(createSteadyTrack({ speedMs })));

test('runs through every track colour from start to end', () => {
  expect([...new Set(buildLines(10).map(({ color }) => color))]).toEqual(TRACK_COLORS);
});

test('has no lines for a session that never moved', () => {
  expect(buildLines(0)).toEqual([]);
});
