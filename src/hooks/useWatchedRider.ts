import { useGetWatchedRiderQuery } from '@/store/ridersApi';

import { useIsScreenActive } from './useIsScreenActive';
import { LIVE_POLL_INTERVAL_MS, usePolling } from './usePolling';

/** Polls one rider's position and new track points while the screen is active. */
export function useWatchedRider(userId: string) {
  // The subscription stays while the screen is inactive, to keep the last known position cached.
  const { currentData, error, refetch } = useGetWatchedRiderQuery(userId, {
    refetchOnReconnect: false,
  });
  usePolling(refetch, LIVE_POLL_INTERVAL_MS, useIsScreenActive());
  return { watched: currentData, error, refetch };
}
