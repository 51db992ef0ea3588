import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DeviceServices } from '../deviceServices';
import { systemClock } from '../systemClock';
import { batteryService } from './battery';
import { readBuildConfig } from './buildConfig';
import { cameraService } from './camera';
import { createCompassService } from './compass';
import { createCrashReporter } from './crashReporter';
import { fileService } from './files';
import { GoogleMapView } from './GoogleMapView';
import { lifecycleService } from './lifecycle';
import { createLocationService } from './location';
import { MapPlaceholder } from './MapPlaceholder';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { photoLibraryService } from './photoLibrary';
import { secureStorage } from './secureStorage';
import { sharingService } from './sharing';
import { systemService } from './system';

export function createPhoneDevice(): DeviceServices {
  const { apiUrl, bugsnagApiKey, hasMapsKey } = readBuildConfig();
  // The network comes first, because Bugsnag subscribes to NetInfo when it starts.
  const network = createNetworkService(apiUrl, lifecycleService);
  const crashReporter = createCrashReporter(bugsnagApiKey);

  return {
    apiUrl,
    clock: systemClock,
    location: createLocationService(crashReporter),
    compass: createCompassService(crashReporter),
    battery: batteryService,
    network,
    lifecycle: lifecycleService,
    camera: cameraService,
    photoLibrary: photoLibraryService,
    files: fileService,
    openDatabase: () => openDatabaseAsync('gustline.db'),
    secureStorage,
    preferenceStorage: AsyncStorage,
    notifications: createNotificationService(AsyncStorage),
    sharing: sharingService,
    system: systemService,
    crashReporter,
    MapView: hasMapsKey ? GoogleMapView : MapPlaceholder,
  };
}
