import { computeAltitudeDifferenceM, formatBearing, selectOrientation } from './navigation';

describe('formatBearing', () => {
  it.each([
    [0, '0° N'],
    [22, '22° N'],
    [23, '23° NE'],
    [180, '180° S'],
    [337, '337° NW'],
    [359.6, '0° N'],
  ])('formats %d as %s', (bearingDeg, expected) => {
    expect(formatBearing(bearingDeg)).toBe(expected);
  });
});

describe('selectOrientation', () => {
  const movingFix = { timestampMs: 0, courseDeg: 200, speedMs: 8 };
  const northUp = { source: 'north', headingDeg: 0 };

  it('prefers the compass', () => {
    const reading = { headingDeg: 30, needsCalibration: false };

    expect(selectOrientation(reading, movingFix, 0)).toEqual({ source: 'compass', headingDeg: 30 });
  });

  it('uses the GPS course without a compass', () => {
    expect(selectOrientation(null, movingFix, 0)).toEqual({ source: 'course', headingDeg: 200 });
  });

  it('ignores the course of a phone that stands still', () => {
    expect(selectOrientation(null, { ...movingFix, speedMs: 0.2 }, 0)).toEqual(northUp);
  });

  it('ignores the course of an old fix', () => {
    expect(selectOrientation(null, movingFix, 60_000)).toEqual(northUp);
  });

  it('is north-up without a fix', () => {
    expect(selectOrientation(null, null, 0)).toEqual(northUp);
  });
});

describe('computeAltitudeDifferenceM', () => {
  it('is negative when the target is lower', () => {
    expect(computeAltitudeDifferenceM(1500, 1200)).toBe(-300);
  });

  it('is 0 within GPS noise', () => {
    expect(computeAltitudeDifferenceM(2, 8)).toBe(0);
  });

  it('is null when an altitude is unknown', () => {
    expect(computeAltitudeDifferenceM(null, 1200)).toBeNull();
  });
});
