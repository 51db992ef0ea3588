import { useEffect } from 'react';

import { useServices } from './useServices';

export const LIVE_POLL_INTERVAL_MS = 5000;

/** Calls `refetch` now and every `intervalMs`. RTK Query ignores it while a request is in flight. */
export function usePolling(refetch: () => unknown, intervalMs: number, isEnabled: boolean): void {
  const { clock } = useServices().device;
  useEffect(() => {
    if (!isEnabled) return;
    let cancelPoll: () => void;
    const poll = () => {
      refetch();
      cancelPoll = clock.schedule(poll, intervalMs);
    };
    poll();
    return () => cancelPoll();
  }, [clock, refetch, intervalMs, isEnabled]);
}
