import type { LocationAccess } from '@/device/deviceServices';
import { findLocationProblem, type LocationProblem } from '@/lib/recording/locationMonitor';

import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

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
  return {
    access,
    problem: access && findLocationProblem(access),
    requestPermission: () => locationMonitor.requestForegroundPermission(),
    openSettings: () => runDetached(device.system.openAppSettings()),
  };
}
