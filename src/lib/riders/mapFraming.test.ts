import { createRegionAround, METRES_PER_DEGREE, offsetCoordinate } from '@/utils/geodesy';

import { LAKE } from '../../../dev/testing/riderFixtures';

import { frameCluster, frameOverview } from './mapFraming';

describe('frameOverview', () => {
  const computeHeightM = (ownPosition, ...northOffsetsM) => {
    const riders = northOffsetsM.map((northM) => offsetCoordinate(LAKE, 0, northM));
    return frameOverview(ownPosition, riders).latSpanDeg * METRES_PER_DEGREE;
  };

  it('fits the nearby riders and ignores distant ones', () => {
    expect(computeHeightM(LAKE, 400, 800, 90_000)).toBeCloseTo(1000);
  });

  it('includes the nearest rider when none is nearby', () => {
    expect(computeHeightM(LAKE, 90_000, 40_000)).toBeCloseTo(50_000);
  });

  it('surrounds the viewer when no one is live', () => {
    expect(computeHeightM(LAKE)).toBeCloseTo(2000);
  });

  it('fits all riders when the position of the viewer is unknown', () => {
    expect(computeHeightM(null, 10_000, 90_000)).toBeCloseTo(100_000);
  });
});

describe('frameCluster', () => {
  const riders = [LAKE, offsetCoordinate(LAKE, 10, 0)];

  it('zooms in from a wide view', () => {
    const visibleRegion = createRegionAround(LAKE, 5000);

    expect(frameCluster(riders, visibleRegion).latSpanDeg).toBeLessThan(visibleRegion.latSpanDeg);
  });

  it('is null when the map already shows that region', () => {
    const region = frameCluster(riders, createRegionAround(LAKE, 5000));

    expect(frameCluster(riders, region)).toBeNull();
  });
});
