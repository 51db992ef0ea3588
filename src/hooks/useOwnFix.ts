import { useEffect } from 'react';

import type { Fix } from '@/utils/trackPoint';

import { useAppSelector } from './useAppStore';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/**
 * The phone's latest fix, however old or inaccurate, or null without one or without permission.
 * The receiver runs only while the calling screen is active. It can update every second.
 */
export function useOwnFix(): Fix | null {
  const { locationMonitor } = useServices();
  const isActive = useIsScreenActive();
  useEffect(
    () => (isActive ? locationMonitor.watchFixes() : undefined),
    [isActive, locationMonitor],
  );
  return useAppSelector((state) => state.services.ownFix);
}
