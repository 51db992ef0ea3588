import {
  computeBearingDeg,
  computeDistanceM,
  computeOffsetM,
  fitRegion,
  METRES_PER_DEGREE,
  offsetCoordinate,
  WORLD_REGION,
  wrapLongitude,
} from './geodesy';

describe('field case 14: two points on either side of the 180° meridian', () => {
  const west = { lat: -16.8, lon: 179.9995 };
  const east = { lat: -16.8, lon: -179.9995 };

  it('are 106.4 m apart', () => {
    expect(computeDistanceM(west, east)).toBeCloseTo(106.4, 1);
  });

  it('have a bearing of 90°', () => {
    expect(computeBearingDeg(west, east)).toBeCloseTo(90, 2);
  });

  it('fit into a narrow region on the meridian', () => {
    const region = fitRegion([west, east]);

    expect(region.lonSpanDeg).toBeLessThan(0.01);
    expect(Math.abs(region.lon)).toBeCloseTo(180, 6);
  });
});

describe('computeDistanceM', () => {
  it('is 111,195 m for one degree of latitude', () => {
    expect(computeDistanceM({ lat: 46, lon: 7 }, { lat: 47, lon: 7 })).toBeCloseTo(111_195, 0);
  });

  it('is half the circumference between antipodes', () => {
    const distanceM = computeDistanceM({ lat: 46, lon: 7 }, { lat: -46, lon: -173 });

    expect(distanceM).toBeCloseTo(20_015_114, -1);
  });
});

describe('computeBearingDeg', () => {
  it.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270],
  ])('from (0, 0) to %j is %d°', (target, expected) => {
    expect(computeBearingDeg({ lat: 0, lon: 0 }, target)).toBeCloseTo(expected);
  });
});

describe('wrapLongitude', () => {
  it.each([
    [190, -170],
    [-190, 170],
    [180, -180],
    [725, 5],
  ])('maps %d to %d', (degrees, expected) => {
    expect(wrapLongitude(degrees)).toBe(expected);
  });
});

describe('computeOffsetM', () => {
  it('inverts offsetCoordinate across the 180° meridian', () => {
    const origin = { lat: -16.8, lon: 179.999 };

    const offset = computeOffsetM(origin, offsetCoordinate(origin, 500, -200));

    expect(offset).toEqual({ eastM: expect.closeTo(500), northM: expect.closeTo(-200) });
  });
});

describe('fitRegion', () => {
  it('shows the world without coordinates', () => {
    expect(fitRegion([])).toBe(WORLD_REGION);
  });

  it('spans 300 m around a single coordinate', () => {
    expect(fitRegion([{ lat: 46, lon: 7 }]).latSpanDeg * METRES_PER_DEGREE).toBeCloseTo(300);
  });

  it('centres the coordinates and adds a margin', () => {
    const region = fitRegion([
      { lat: 46, lon: 9 },
      { lat: 48, lon: 5 },
    ]);

    expect(region).toEqual({ lat: 47, lon: 7, latSpanDeg: 2.5, lonSpanDeg: 5 });
  });
});
