import { offsetCoordinate } from '@/utils/geodesy';

import { buildRider, FIX_TIME_MS, LAKE } from '../../../dev/testing/riderFixtures';

import { groupRidersByUrgency, orderRiders } from './riderOrder';

const far = buildRider({ userId: 'far', ...offsetCoordinate(LAKE, 400, 0) });
const near = buildRider({ userId: 'near', ...offsetCoordinate(LAKE, 0, 100) });
const offline = buildRider({ userId: 'offline', fixTimeMs: FIX_TIME_MS - 90_000 });

describe('orderRiders', () => {
  it('puts the highest value first and an unknown one last', () => {
    const riders = [null, -2, 3].map((climbMs) => buildRider({ climbMs }));

    const orderedRiders = orderRiders(riders, 'climb', null, FIX_TIME_MS);

    expect(orderedRiders.map((rider) => rider.climbMs)).toEqual([3, -2, null]);
  });

  it('sorts by exact distance for proximity', () => {
    expect(orderRiders([far, near], 'proximity', LAKE, FIX_TIME_MS)).toEqual([near, far]);
  });

  it('moves offline riders to the end', () => {
    expect(orderRiders([offline, far], 'speed', LAKE, FIX_TIME_MS)).toEqual([far, offline]);
  });
});

describe('groupRidersByUrgency', () => {
  it('puts requests first, then the live riders by distance, then the offline ones', () => {
    const needingHelp = buildRider({ userId: 'help', riderStatus: 'needs_help' });

    expect(groupRidersByUrgency([offline, far, near, needingHelp], LAKE, FIX_TIME_MS)).toEqual([
      { title: 'Asking for you', riders: [needingHelp] },
      { title: 'Live now', riders: [near, far] },
      { title: 'Last known position', riders: [offline] },
    ]);
  });
});
