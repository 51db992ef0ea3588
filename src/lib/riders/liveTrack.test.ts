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

describe('getTrackCursor', () => {
  it('names the session and its last point', () => {
    expect(getTrackCursor(track)).toEqual({ sessionId: 'first', afterSequenceNumber: 1 });
  });

  it('requests the whole track when there is none yet', () => {
    expect(getTrackCursor(undefined)).toEqual({});
  });
});
