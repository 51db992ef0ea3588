import { SPORT_IDS } from '@/constants/sports';

import { buildRider } from '../../../dev/testing/riderFixtures';

import { compareRiders, listRiderMetrics } from './riderMetrics';

describe('listRiderMetrics', () => {
  it.each([
    ['kite', 'speedMs'],
    ['paragliding', 'altM'],
    ['hike', 'distanceM'],
  ])('starts %s with %s', (sport, expected) => {
    expect(listRiderMetrics(sport)[0]).toBe(expected);
  });

  it.each(SPORT_IDS)('lists all ten values for %s', (sport) => {
    expect(new Set(listRiderMetrics(sport)).size).toBe(10);
  });
});

describe('compareRiders', () => {
  const findLeader = (sport, metric, own, other) =>
    compareRiders(sport, buildRider({ [metric]: own }), buildRider({ [metric]: other }), {
      units: 'metric',
      speedInKnots: false,
    }).find((row) => row.metric === metric).leader;
  const findSpeedLeader = (own, other) => findLeader('kite', 'speedMs', own, other);

  it.each([
    [14, 12, 'own'],
    [12, 14, 'other'],
  ])('gives %d against %d to %s', (ownSpeedMs, otherSpeedMs, expected) => {
    expect(findSpeedLeader(ownSpeedMs, otherSpeedMs)).toBe(expected);
  });

  it('names no leader when both values read the same', () => {
    expect(findSpeedLeader(12.001, 12.002)).toBeNull();
  });

  it.each([
    ['paragliding', 'own'],
    ['kite', null],
  ])('gives a higher altitude in %s to %s', (sport, expected) => {
    expect(findLeader(sport, 'altM', 4, 1)).toBe(expected);
  });

  it('names no leader when a value is unknown', () => {
    expect(findSpeedLeader(12, null)).toBeNull();
  });
});
