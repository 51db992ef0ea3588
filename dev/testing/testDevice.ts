import { randomUUID } from 'node:crypto';

import { FakeClock } from '../device/fakeClock';
import { FakeLocationService } from '../device/fakeLocationService';
import { FakeNotificationService, FakePhotoLibraryService } from '../device/fakePermissionServices';
import {
  FakeBatteryService,
  FakeCompassService,
  FakeLifecycleService,
  FakeNetworkService,
} from '../device/fakeSensors';
import { createSqlConnection } from '../device/sqlConnection';
import { FakeFileService, FakeKeyValueStorage } from './fakeStorage';
import { FakeCameraService, FakeMapView } from './fakeViews';

const createAsyncMock = (result?: unknown) => jest.fn(async () => result);

/** A phone whose storage outlives the app: create services on it again to relaunch. */
export function createTestDevice({ apiUrl = '', clock = new FakeClock() } = {}) {
  const files = new FakeFileService();
  let connection;
  return {
    apiUrl,
    clock,
    files,
    location: new FakeLocationService(),
    compass: new FakeCompassService(),
    battery: new FakeBatteryService(),
    network: new FakeNetworkService(),
    lifecycle: new FakeLifecycleService(),
    camera: new FakeCameraService(files),
    photoLibrary: new FakePhotoLibraryService(),
    notifications: new FakeNotificationService(),
    secureStorage: new FakeKeyValueStorage(),
    preferenceStorage: new FakeKeyValueStorage(),
    openDatabase: () => (connection ??= createSqlConnection()),
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      canComposeMail: createAsyncMock(true),
      composeMail: createAsyncMock(),
      copyText: createAsyncMock(),
      captureView: createAsyncMock('file:///cache/capture.png'),
    },
    system: {
      openDialler: createAsyncMock(),
      openAppSettings: createAsyncMock(),
      openLocationSettings: createAsyncMock(),
      setKeepAwake: createAsyncMock(),
      playHaptic: jest.fn(),
      createUuid: randomUUID,
    },
    crashReporter: { reportError: jest.fn() },
    MapView: FakeMapView,
  };
}
