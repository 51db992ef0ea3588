import { skipToken } from '@reduxjs/toolkit/query';

import { type RiderListRequest, useGetRiderListQuery } from '@/store/ridersApi';

import { useIsScreenActive } from './useIsScreenActive';
import { LIVE_POLL_INTERVAL_MS, usePolling } from './usePolling';

/** Polls the live riders while the screen is active. `list` outlasts a failed or changed request. */
export function useRiderList(
  request: RiderListRequest,
  { isEnabled = true, intervalMs = LIVE_POLL_INTERVAL_MS } = {},
) {
  const isPolling = useIsScreenActive() && isEnabled;
  const { data, currentData, error, refetch } = useGetRiderListQuery(
    isPolling ? request : skipToken,
  );
  usePolling(refetch, intervalMs, isPolling);

  return {
    list: data?.scope === request.scope ? data : undefined,
    /** Whether `list` answers this `request` and not an earlier one. */
    isCurrent: currentData !== undefined,
    error,
    refetch,
  };
}

export const FOLLOWED_RIDERS_REQUEST = { scope: 'following', limit: 200 } as const;
