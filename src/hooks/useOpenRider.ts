import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { Rider } from '@/lib/riders/rider';
import { ridersApi, selectWatchedRider } from '@/store/ridersApi';

import { useAppDispatch } from './useAppStore';

/** Opens Rider Detail with the position at hand, so that it and Navigate need no network. */
export function useOpenRider(): (rider: Rider) => void {
  const router = useRouter();
  const dispatch = useAppDispatch();
  return useCallback(
    (rider) => {
      dispatch((_dispatch, getState) => {
        const cached = selectWatchedRider(getState(), rider.userId);
        if (cached?.rider && cached.rider.fixTimeMs > rider.fixTimeMs) return;
        const track = cached?.track?.sessionId === rider.sessionId ? cached.track : undefined;
        const value = { rider, track, isAvailable: true };
        dispatch(
          ridersApi.util.upsertQueryEntries([
            { endpointName: 'getWatchedRider', arg: rider.userId, value },
          ]),
        );
      });
      router.push(`/rider/${rider.userId}`);
    },
    [dispatch, router],
  );
}
