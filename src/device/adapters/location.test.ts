import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createLocationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  ActivityType: jest.requireActual('expo-location/src/Location.types').LocationActivityType,
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const UNKNOWN_VALUE = Platform.select({ ios: -1, android: 0 });
const PRECISE = Platform.select({
  ios: { ios: { accuracy: 'full' } },
  android: { android: { accuracy: 'fine' } },
});
const APPROXIMATE = Platform.select({
  ios: { ios: { accuracy: 'reduced' } },
  android: { android: { accuracy: 'coarse' } },
});

const reportError = jest.fn();
const service = createLocationService({ reportError });

function createLocation(coords = {}, timestamp = 1_000_000) {
  return {
    timestamp,
    coords: {
      latitude: 46.41,
      longitude: 8.1,
      altitude: 1050.9,
      accuracy: 4,
      altitudeAccuracy: 6,
      speed: 12,
      heading: 90,
      ...coords,
    },
  };
}

function runTask(event, handler) {
  service.defineTask(handler);
  return TaskManager.defineTask.mock.lastCall[1](event);
}

async function convertInTask(location) {
  const handler = jest.fn(async () => undefined);
  await runTask({ data: { locations: [location] } }, handler);
  return handler.mock.lastCall[0][0];
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...PRECISE });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('fixes', () => {
  test('field case 5: an ellipsoidal altitude of 1,050.9 m at (46.41, 8.10) becomes 1,000 m', async () => {
    expect((await convertInTask(createLocation())).altM).toBeCloseTo(1000, 0);
  });

  test('a watched fix has the same altitude as a task fix', () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    const listener = jest.fn();
    service.watchFixes(listener);

    const altitude = Platform.select({ ios: 1000, android: 1050.9 });
    Location.watchPositionAsync.mock.lastCall[1](createLocation({ altitude }));

    expect(listener.mock.lastCall[0].altM).toBeCloseTo(1000, 0);
  });

  test('known values pass through', async () => {
    expect(await convertInTask(createLocation())).toMatchObject({
      lat: 46.41,
      lon: 8.1,
      accuracyM: 4,
      speedMs: 12,
      courseDeg: 90,
    });
  });

  test("the platform's marks for unknown values become null", async () => {
    const location = createLocation({
      speed: UNKNOWN_VALUE,
      heading: UNKNOWN_VALUE,
      accuracy: UNKNOWN_VALUE,
      altitudeAccuracy: UNKNOWN_VALUE,
    });
    expect(await convertInTask(location)).toMatchObject({
      altM: null,
      accuracyM: null,
      speedMs: null,
      courseDeg: null,
    });
  });

  test('an altitude without an accuracy is unknown', async () => {
    expect((await convertInTask(createLocation({ altitudeAccuracy: undefined }))).altM).toBeNull();
  });

  test('a speed of 0 is a standstill on iOS and unknown on Android', async () => {
    const { speedMs } = await convertInTask(createLocation({ speed: 0 }));
    expect(speedMs).toBe(Platform.OS === 'ios' ? 0 : null);
  });

  test('a timestamp is a whole millisecond', async () => {
    expect((await convertInTask(createLocation({}, 1000.6))).timestampMs).toBe(1001);
  });

  test('there is no last known fix without permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error('unauthorized'));
    expect(await service.getLastKnownFix()).toBeNull();
  });

  test('a watch that is cancelled while it starts is removed', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    service.watchFixes(jest.fn())();
    await new Promise(setImmediate);

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('task', () => {
  test('the task stays pending until its handler is done', async () => {
    let isHandlerDone = false;
    await runTask({ data: { locations: [createLocation()] } }, async () => {
      await new Promise(setImmediate);
      isHandlerDone = true;
    });
    expect(isHandlerDone).toBe(true);
  });

  test('a failure of the handler is reported', async () => {
    const error = new Error('disk full');
    await runTask({ data: { locations: [createLocation()] } }, () => Promise.reject(error));
    expect(reportError).toHaveBeenCalledWith(error);
  });

  test('a receiver error does not reach the handler', async () => {
    const handler = jest.fn();
    await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } }, handler);
    expect(handler).not.toHaveBeenCalled();
  });

  test('the task keeps delivering fixes for a stationary rider with a locked phone', async () => {
    await service.startTask('kite');
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { killServiceOnDestroy: false },
    });
  });

  test('a flight uses the airborne activity type', async () => {
    await service.startTask('paragliding');
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].activityType).toBe(
      Location.ActivityType.Airborne,
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('stopping with isRegistered=%s makes %i native calls', async (isRegistered, callCount) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);
    await service.stopTask();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });
});

describe('access', () => {
  test.each([
    ['undetermined', { granted: false, canAskAgain: true }, false],
    ['denied', { granted: false, canAskAgain: false }, false],
    ['approximate', { granted: true, ...APPROXIMATE }, true],
    ['foreground', { granted: true, ...PRECISE }, false],
    ['always', { granted: true, ...PRECISE }, true],
  ])('reports the permission %s', async (expected, foreground, isBackgroundGranted) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: isBackgroundGranted });
    expect((await service.getAccess()).permission).toBe(expected);
  });

  test('reports location services that are switched off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await service.requestForegroundPermission()).toEqual({
      permission: 'always',
      areServicesEnabled: false,
    });
  });
});
