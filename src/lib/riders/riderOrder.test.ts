import { offsetCoordinate } from '@/utils/geodesy';

import { buildRider, FIX_TIME_MS, LAKE } from '../../../dev/testing/riderFixtures';

import { orderRiders } from './riderOrder';

const far = buildRider({ userId: 'far', ...offsetCoordinate(LAKE, 400, 0) });
const near = buildRider({ userId: 'near', ...offsetCoordinate(LAKE, 0, 100) });
const silent = buildRider({ userId: 'silent', fixTimeMs: FIX_TIME_MS - 90_000 });

describe('orderRiders', () => {
  it('keeps the order of the server', () => {
    expect(orderRiders([far, near], 'speed', LAKE, FIX_TIME_MS)).toEqual([far, near]);
  });

  it('sorts by exact distance for proximity', () => {
    expect(orderRiders([far, near], 'proximity', LAKE, FIX_TIME_MS)).toEqual([near, far]);
  });

  it('moves silent riders to the end', () => {
    expect(orderRiders([silent, far], 'speed', LAKE, FIX_TIME_MS)).toEqual([far, silent]);
  });
});
