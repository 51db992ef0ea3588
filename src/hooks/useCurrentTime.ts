import { useEffect, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/**
 * The phone's time in Unix milliseconds, updated every `intervalMs` while the screen is active.
 * Each update re-renders the caller, so call it from the smallest component that needs it.
 */
export function useCurrentTime(intervalMs = 1000): number {
  const { clock } = useServices().device;
  const isActive = useIsScreenActive();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    if (!isActive) return;
    let cancelTick: () => void;
    const updateTime = () => {
      setTimeMs(clock.getTimeMs());
      cancelTick = clock.schedule(updateTime, intervalMs);
    };
    updateTime();
    return () => cancelTick();
  }, [clock, intervalMs, isActive]);

  return timeMs;
}
