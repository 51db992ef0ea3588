import type { LiveSort } from '@/api/generated';
import { type Coordinate, computeDistanceM } from '@/utils/geodesy';
import type { Quantity } from '@/utils/units';

import { getAssistanceStatus, isOffline, type Rider, selectRidersNeedingAssistance } from './rider';
import type { RiderMetric } from './riderMetrics';

export const LIVE_SORTS = {
  proximity: { label: 'Distance from me', quantity: 'range', metric: null },
  altitude: { label: 'Altitude', quantity: 'altitude', metric: 'altM' },
  climb: { label: 'Climb rate', quantity: 'signedClimb', metric: 'climbMs' },
  speed: { label: 'Speed', quantity: 'speed', metric: 'speedMs' },
  max_speed: { label: 'Max speed', quantity: 'speed', metric: 'maxSpeedMs' },
  session_distance: { label: 'Session distance', quantity: 'distance', metric: 'distanceM' },
} satisfies Record<LiveSort, { label: string; quantity: Quantity; metric: RiderMetric | null }>;

export function getSortValue(
  rider: Rider,
  sort: LiveSort,
  ownPosition: Coordinate | null,
): number | null {
  const { metric } = LIVE_SORTS[sort];
  if (metric) return rider[metric];
  return ownPosition && computeDistanceM(ownPosition, rider);
}

/**
 * The server selects the top riders. Sorting them again uses the exact position, which the server
 * does not get, puts offline riders last, and works on the last data when offline.
 */
export function orderRiders(
  riders: readonly Rider[],
  sort: LiveSort,
  ownPosition: Coordinate | null,
  nowMs: number,
): Rider[] {
  const direction = sort === 'proximity' ? 1 : -1;
  return riders
    .map((rider) => {
      const value = getSortValue(rider, sort, ownPosition);
      const rank = value === null ? Number.MAX_SAFE_INTEGER : value * direction;
      return { rider, rank, group: Number(isOffline(rider, nowMs)) };
    })
    .sort((a, b) => a.group - b.group || a.rank - b.rank)
    .map(({ rider }) => rider);
}

/** The non-empty sections of the Friends screen, the most urgent first. */
export function groupRidersByUrgency(
  riders: readonly Rider[],
  ownPosition: Coordinate | null,
  nowMs: number,
): { title: string; riders: Rider[] }[] {
  const otherRiders = orderRiders(riders, 'proximity', ownPosition, nowMs).filter(
    (rider) => !getAssistanceStatus(rider),
  );
  return [
    { title: 'Asking for you', riders: selectRidersNeedingAssistance(riders) },
    { title: 'Live now', riders: otherRiders.filter((rider) => !isOffline(rider, nowMs)) },
    {
      title: 'Last known position',
      riders: otherRiders.filter((rider) => isOffline(rider, nowMs)),
    },
  ].filter((section) => section.riders.length > 0);
}
