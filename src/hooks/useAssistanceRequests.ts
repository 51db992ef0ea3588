import { useMemo } from 'react';

import { type Rider, selectRidersNeedingAssistance } from '@/lib/riders/rider';

import { FOLLOWED_RIDERS_REQUEST, useRiderList } from './useRiderList';
import { useUserId } from './useUserId';

const POLL_INTERVAL_MS = 15_000;

/**
 * The friends who ask for help or a pickup. They can be outside the area or the limit of
 * `shownRiders`, so the followed riders are polled as well, at a slower pace.
 */
export function useAssistanceRequests(shownRiders: readonly Rider[] | undefined): Rider[] {
  const userId = useUserId();
  const { list } = useRiderList(FOLLOWED_RIDERS_REQUEST, { intervalMs: POLL_INTERVAL_MS });
  return useMemo(
    () =>
      selectRidersNeedingAssistance([...(shownRiders ?? []), ...(list?.riders ?? [])]).filter(
        (rider) => rider.userId !== userId,
      ),
    [shownRiders, list, userId],
  );
}
