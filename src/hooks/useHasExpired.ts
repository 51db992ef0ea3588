import { useCallback, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/device/deviceServices';

import { useServices } from './useServices';

/** Whether the phone's clock has reached `expiresAtMs`. Re-renders once, at that time. */
export function useHasExpired(expiresAtMs: number): boolean {
  const { clock } = useServices().device;
  const subscribe = useCallback(
    (notify: () => void) => {
      let cancelTimer: Unsubscribe | undefined;
      // A timer can fire slightly early, so the time is checked again.
      const checkExpiry = () => {
        const remainingMs = expiresAtMs - clock.getTimeMs();
        if (remainingMs > 0) cancelTimer = clock.schedule(checkExpiry, remainingMs);
        else notify();
      };
      checkExpiry();
      return () => cancelTimer?.();
    },
    [clock, expiresAtMs],
  );
  return useSyncExternalStore(subscribe, () => clock.getTimeMs() >= expiresAtMs);
}
