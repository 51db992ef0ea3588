import type { LocationAccess, PermissionStatus } from '@/device/deviceServices';
import type { Coordinate } from '@/utils/geodesy';

import { HOME_SPOT, type ScenarioName } from '../scenarios/scenarios';

/** The state of the simulated phone. The control panel and browser tests change it. */
export interface PreviewSettings {
  /** Read at launch. */
  apiUrl: string;
  /** `track` replays the fixes given to `loadTrack`; `none` gives no fix. */
  gpsSource: ScenarioName | 'track' | 'none';
  /** Simulated seconds per real second; 0 stops the clock. */
  speedFactor: number;
  /** `stalled` reports a connection, but every request times out. */
  network: 'online' | 'offline' | 'stalled';
  batteryPct: number;
  locationPermission: LocationAccess['permission'];
  areLocationServicesEnabled: boolean;
  cameraPermission: PermissionStatus;
  photoLibraryPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's answer to a permission prompt. */
  isPromptAccepted: boolean;
  /** Puts the app in the background. */
  isLocked: boolean;
  hasCompass: boolean;
  headingDeg: number;
  needsCompassCalibration: boolean;
  hasDialler: boolean;
  hasMailAccount: boolean;
  /** The map draws its coast about 1 km north of this point. */
  coastOrigin: Coordinate;
}

export const SETTINGS_STORAGE_KEY = 'preview.settings';

/** A phone on which the app has just been installed. */
export const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000',
  gpsSource: 'kite',
  speedFactor: 1,
  network: 'online',
  batteryPct: 92,
  locationPermission: 'undetermined',
  areLocationServicesEnabled: true,
  cameraPermission: 'undetermined',
  photoLibraryPermission: 'undetermined',
  notificationPermission: 'undetermined',
  isPromptAccepted: true,
  isLocked: false,
  hasCompass: true,
  headingDeg: 20,
  needsCompassCalibration: false,
  hasDialler: true,
  hasMailAccount: true,
  coastOrigin: HOME_SPOT,
};
