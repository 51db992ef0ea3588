import type { LiveSort } from '@/api/generated';
import { type Coordinate, computeDistanceM } from '@/utils/geodesy';

import { isSilent, type Rider } from './rider';

/**
 * Refines the server's order: silent riders go last, and `proximity` uses the exact position, which
 * the server does not get.
 */
export function orderRiders(
  riders: readonly Rider[],
  sort: LiveSort,
  ownPosition: Coordinate | null,
  nowMs: number,
): Rider[] {
  const sortedRiders =
    sort === 'proximity' && ownPosition
      ? [...riders].sort(
          (a, b) => computeDistanceM(ownPosition, a) - computeDistanceM(ownPosition, b),
        )
      : riders;
  return [
    ...sortedRiders.filter((rider) => !isSilent(rider, nowMs)),
    ...sortedRiders.filter((rider) => isSilent(rider, nowMs)),
  ];
}
