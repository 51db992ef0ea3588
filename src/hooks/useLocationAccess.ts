import { useCallback } from 'react';

import type { LocationAccess } from '@/device/deviceServices';
import { findLocationProblem, type LocationProblem } from '@/lib/recording/locationMonitor';

import { useAppSelector } from './useAppStore';
import { useIsScreenActive } from './useIsScreenActive';
import { usePolling } from './usePolling';
import { useServices } from './useServices';

const SERVICES_POLL_INTERVAL_MS = 2000;

interface LocationAccessControls {
  /** Null until it has been read. It is read again whenever the app returns to the foreground. */
  access: LocationAccess | null;
  /** What prevents an accurate position, or null. */
  problem: LocationProblem | null;
  /** Shows the system's prompt. Explain why first. */
  requestPermission(): Promise<LocationAccess>;
  openSettings(): void;
}

export function useLocationAccess(): LocationAccessControls {
  const { locationMonitor, device, runDetached } = useServices();
  const access = useAppSelector((state) => state.services.locationAccess);
  const problem = access && findLocationProblem(access);
  const areServicesOff = problem === 'servicesOff';

  // Android's quick settings switch location on while the app stays in the foreground.
  const refreshAccess = useCallback(
    () => runDetached(locationMonitor.refreshAccess()),
    [locationMonitor, runDetached],
  );
  usePolling(refreshAccess, SERVICES_POLL_INTERVAL_MS, useIsScreenActive() && areServicesOff);

  return {
    access,
    problem,
    requestPermission: () => locationMonitor.requestForegroundPermission(),
    openSettings: () =>
      runDetached(
        areServicesOff ? device.system.openLocationSettings() : device.system.openAppSettings(),
      ),
  };
}
