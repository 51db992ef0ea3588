import { computeDistanceM, createRegionAround, offsetCoordinate } from '@/utils/geodesy';

import { buildRider, LAKE } from '../../../dev/testing/riderFixtures';

import { clusterRiders } from './clustering';

// 10 m per point.
const MAP_WIDTH_PT = 400;
const REGION = createRegionAround(LAKE, 4000);

const buildRiderAt = (userId, eastM, northM, overrides = {}) =>
  buildRider({ userId, ...offsetCoordinate(LAKE, eastM, northM), ...overrides });

const clusterInRegion = (riders, region = REGION) => clusterRiders(riders, region, MAP_WIDTH_PT);

describe('clusterRiders', () => {
  it('groups riders whose markers would overlap side by side', () => {
    const { clusters } = clusterInRegion([buildRiderAt('a', 0, 0), buildRiderAt('b', 1000, 0)]);

    expect(clusters.map(({ riders }) => riders.length)).toEqual([2]);
  });

  it('leaves riders at the same distance single when one is above the other', () => {
    const { singleRiders } = clusterInRegion([buildRiderAt('a', 0, 0), buildRiderAt('b', 0, 1000)]);

    expect(singleRiders).toHaveLength(2);
  });

  it('puts a cluster at the centre of its riders', () => {
    const { clusters } = clusterInRegion([buildRiderAt('a', 200, 0), buildRiderAt('b', 600, 0)]);

    expect(computeDistanceM(clusters[0], offsetCoordinate(LAKE, 400, 0))).toBeLessThan(1);
  });

  it.each(['needs_help', 'needs_pickup'])('never groups a rider with status %s', (riderStatus) => {
    const friend = buildRiderAt('friend', 0, 0, { riderStatus });

    const { singleRiders } = clusterInRegion([
      buildRiderAt('a', 5, 0),
      friend,
      buildRiderAt('b', 9, 0),
    ]);

    expect(singleRiders).toEqual([friend]);
  });

  it('groups riders on both sides of the 180° meridian', () => {
    const west = buildRider({ userId: 'west', lat: -16.8, lon: 179.9995 });
    const east = buildRider({ userId: 'east', lat: -16.8, lon: -179.9995 });

    const { clusters } = clusterInRegion([west, east], createRegionAround(west, 4000));

    expect(computeDistanceM(clusters[0], west)).toBeCloseTo(53.2, 0);
  });

  describe('with 500 riders in view', () => {
    const riders = Array.from({ length: 500 }, (_, index) =>
      buildRiderAt(
        `rider-${index}`,
        (index % 20) * 200 - 2000,
        Math.floor(index / 20) * 280 - 3500,
      ),
    );
    const { singleRiders, clusters } = clusterInRegion(riders);

    it('returns fewer than 80 markers', () => {
      expect(singleRiders.length + clusters.length).toBeLessThan(80);
    });

    it('includes every rider once', () => {
      const includedRiders = [...singleRiders, ...clusters.flatMap(({ riders }) => riders)];

      expect(includedRiders.map(({ userId }) => userId).sort()).toEqual(
        riders.map(({ userId }) => userId).sort(),
      );
    });

    it('returns the same clusters for any input order', () => {
      expect(clusterInRegion([...riders].reverse()).clusters).toEqual(clusters);
    });
  });
});
