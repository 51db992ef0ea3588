import { createRegionAround, METRES_PER_DEGREE, offsetCoordinate } from '@/utils/geodesy';

import { LAKE } from '../../../dev/testing/riderFixtures';

import { frameCluster, frameNeighbourhood } from './mapFraming';

describe('frameNeighbourhood', () => {
  it('fits the nearby riders and ignores distant ones', () => {
    const riders = [offsetCoordinate(LAKE, 0, 800), offsetCoordinate(LAKE, 0, 90_000)];

    expect(frameNeighbourhood(LAKE, riders).latSpanDeg * METRES_PER_DEGREE).toBeCloseTo(1000);
  });

  it('surrounds the centre when no rider is near', () => {
    expect(frameNeighbourhood(LAKE, [])).toEqual(createRegionAround(LAKE, 3000));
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
