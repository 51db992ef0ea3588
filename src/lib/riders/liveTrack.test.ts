import { themes } from '@/constants/theme';
import { offsetCoordinate } from '@/utils/geodesy';

import { LAKE } from '../../../dev/testing/riderFixtures';

import { buildTrackPolylines } from '../analysis/trackPolylines';
import { getTrackCursor, mergeLiveTrack } from './liveTrack';

const buildPoints = (...sequenceNumbers) =>
  sequenceNumbers.map((sequenceNumber) => ({
    sequenceNumber,
    t: new Date(sequenceNumber * 5000).toISOString(),
    lat: 46,
    lon: 9,
    altM: null,
    speedMs: 10,
  }));

const listSequenceNumbers = (track) => track.points.map((point) => point.sequenceNumber);

const track = mergeLiveTrack(undefined, 'first', buildPoints(0, 1));

describe('mergeLiveTrack', () => {
  it('converts times to Unix milliseconds', () => {
    expect(track.points.map((point) => point.timestampMs)).toEqual([0, 5000]);
  });

  it('appends only the points that it lacks', () => {
    const merged = mergeLiveTrack(track, 'first', buildPoints(1, 2, 9));

    expect(listSequenceNumbers(merged)).toEqual([0, 1, 2, 9]);
  });

  it('starts over for another session', () => {
    expect(listSequenceNumbers(mergeLiveTrack(track, 'second', buildPoints(0)))).toEqual([0]);
  });

  it('returns the same object when no point is new', () => {
    expect(mergeLiveTrack(track, 'first', [])).toBe(track);
  });
});

describe('a kiter at 25 m/s whose requests are delayed unevenly', () => {
  const buildDelayedPoints = (delaysMs) =>
    buildPoints(...delaysMs.keys()).map((point, index) => ({
      ...point,
      ...offsetCoordinate(LAKE, index * 125, 0),
      t: new Date(index * 5000 + delaysMs[index]).toISOString(),
    }));
  const drawLines = ({ points }) => buildTrackPolylines(points, 'kite', themes.dark);

  it('has no dashed line', () => {
    const points = buildDelayedPoints([100, 100, 4500, 100, 100, 4000, 100, 100]);

    const lines = drawLines(mergeLiveTrack(undefined, 'first', points));

    expect(lines.map(({ isDashed }) => isDashed)).toEqual([false]);
  });

  it('has the same times whether the points arrive together or one by one', () => {
    const points = buildDelayedPoints([100, 4500, 100, 100]);

    const merged = points.reduce(
      (current, point) => mergeLiveTrack(current, 'first', [point]),
      undefined,
    );

    expect(merged).toEqual(mergeLiveTrack(undefined, 'first', points));
  });

  it('returns to the server’s times after a delay', () => {
    const points = buildDelayedPoints([0, 1500, 0, 0, 0, 0]);

    expect(mergeLiveTrack(undefined, 'first', points).points.at(-1).timestampMs).toBe(25_000);
  });
});

describe('getTrackCursor', () => {
  it('names the session and its last point', () => {
    expect(getTrackCursor(track)).toEqual({ sessionId: 'first', afterSequenceNumber: 1 });
  });

  it('requests the whole track when there is none yet', () => {
    expect(getTrackCursor(undefined)).toEqual({});
  });
});
