import { useEffect, useState } from 'react';

import type { CompassReading, Unsubscribe } from '@/device/deviceServices';

import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/** Null without a compass. It runs while the screen is active, and updates many times a second. */
export function useCompassReading(): CompassReading | null {
  const { device, runDetached } = useServices();
  const isActive = useIsScreenActive();
  const [reading, setReading] = useState<CompassReading | null>(null);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    let stopWatching: Unsubscribe | undefined;
    runDetached(
      device.compass.isAvailable().then((isAvailable) => {
        if (isAvailable && !isCancelled) stopWatching = device.compass.watchHeading(setReading);
      }),
    );
    return () => {
      isCancelled = true;
      stopWatching?.();
    };
  }, [device, runDetached, isActive]);

  return reading;
}
