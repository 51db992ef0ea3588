import { openDatabaseAsync } from 'expo-sqlite';
import { captureRef } from 'react-native-view-shot';

import type {
  CompassService,
  DeviceServices,
  KeyValueStorage,
  PermissionService,
  SharingService,
  SystemService,
} from '@/device/deviceServices';

import { FakeSvgMapView } from '../map/FakeSvgMapView';
import { getSettings, logEvent, updateSettings, watchSetting } from '../phoneState';
import { FakeBrowserFileService } from './fakeBrowserFileService';
import { FakeCanvasCameraView } from './FakeCanvasCameraView';
import { FakeGpsReceiver } from './fakeGpsReceiver';
import { createFakeNetwork } from './fakeNetwork';
import { FakeScaledClock } from './fakeScaledClock';

const COMPASS_INTERVAL_MS = 250;

function createFakePermission(
  key: 'cameraPermission' | 'photoLibraryPermission' | 'notificationPermission',
): PermissionService {
  return {
    getPermission: async () => getSettings()[key],
    async requestPermission() {
      if (getSettings()[key] === 'undetermined') {
        updateSettings({ [key]: getSettings().isPromptAccepted ? 'granted' : 'denied' });
      }
      return getSettings()[key];
    },
  };
}

const createFakeStorage = (keyPrefix: string): KeyValueStorage => ({
  getItem: async (key) => localStorage.getItem(keyPrefix + key),
  setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
  removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
});

const fakeCompass: CompassService = {
  isAvailable: async () => getSettings().hasCompass,
  watchHeading(listener) {
    const interval = setInterval(() => {
      const { hasCompass, headingDeg, needsCompassCalibration } = getSettings();
      if (hasCompass) listener({ headingDeg, needsCalibration: needsCompassCalibration });
    }, COMPASS_INTERVAL_MS);
    return () => clearInterval(interval);
  },
};

const fakeSharing: SharingService = {
  shareText: async (text) => logEvent('share', text),
  shareFile: async (uri, mimeType) => logEvent('share', mimeType, [uri]),
  canComposeMail: async () => getSettings().hasMailAccount,
  composeMail: async (mail) =>
    logEvent('mail', `${mail.subject}\n${mail.body}`, mail.attachmentUris),
  copyText: async (text) => logEvent('clipboard', text),
  async captureView(view) {
    const image = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
    return URL.createObjectURL(await image.blob());
  },
};

const fakeSystem: SystemService = {
  async openDialler(phoneNumber) {
    if (!getSettings().hasDialler) throw new Error('The phone has no dialler');
    logEvent('dialler', phoneNumber);
  },
  openAppSettings: async () => logEvent('settings', 'Opened the app’s system settings'),
  openLocationSettings: async () => logEvent('settings', 'Opened the phone’s location settings'),
  setKeepAwake: async () => undefined,
  playHaptic: () => undefined,
  createUuid: () => crypto.randomUUID(),
};

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;

/** The stand-ins of the browser preview, driven by the settings in `phoneState`. */
export function createPreviewDevice() {
  const clock = new FakeScaledClock();
  return {
    apiUrl: getSettings().apiUrl,
    clock,
    location: new FakeGpsReceiver(clock),
    compass: fakeCompass,
    battery: { getLevelPct: async () => getSettings().batteryPct },
    network: createFakeNetwork(),
    lifecycle: {
      isForeground: () => !getSettings().isLocked,
      watchForeground: (listener) => watchSetting('isLocked', (isLocked) => listener(!isLocked)),
    },
    camera: { ...createFakePermission('cameraPermission'), CameraView: FakeCanvasCameraView },
    photoLibrary: {
      ...createFakePermission('photoLibraryPermission'),
      savePhoto: async (uri) => logEvent('photo', 'Saved to the photo library', [uri]),
    },
    files: new FakeBrowserFileService(),
    openDatabase: () => openDatabaseAsync('gustline.db'),
    secureStorage: createFakeStorage('secure.'),
    preferenceStorage: createFakeStorage('preference.'),
    notifications: {
      ...createFakePermission('notificationPermission'),
      showNotification: async ({ title, body }) => logEvent('notification', `${title}\n${body}`),
    },
    sharing: fakeSharing,
    system: fakeSystem,
    crashReporter: {
      reportError(error) {
        console.error(error);
        logEvent('crash', String(error));
      },
    },
    MapView: FakeSvgMapView,
  } satisfies DeviceServices;
}
