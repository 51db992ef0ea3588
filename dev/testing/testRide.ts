import { waitFor } from '@testing-library/react-native';

import { startRecording } from '@/lib/recording/recordingActions';
import { offsetCoordinate } from '@/utils/geodesy';

import { createTestDevice } from './testDevice';
import { launchProcess } from './testProcess';
import { signInAs, startTestServer } from './testServer';

const RIDE_SPEED_MS = 10;
const FIX_INTERVAL_MS = 5000;
const ORIGIN = { lat: 46, lon: 7 };

/** Where a rider who heads north at `RIDE_SPEED_MS` is at the device's time. */
export function createFix({ clock }, overrides = {}) {
  const timestampMs = clock.getTimeMs();
  const secondOfDay = (timestampMs / 1000) % 86_400;
  return {
    ...offsetCoordinate(ORIGIN, 0, secondOfDay * RIDE_SPEED_MS),
    timestampMs,
    altM: 400,
    accuracyM: 3,
    speedMs: RIDE_SPEED_MS,
    courseDeg: 0,
    ...overrides,
  };
}

/** Delivers `fixCount` fixes 5 s apart, each once the task has handled the one before. */
export async function emitFixes(device, fixCount, overrides = {}) {
  for (let index = 0; index < fixCount; index++) {
    device.clock.advanceBy(FIX_INTERVAL_MS);
    await device.location.emitFixes([createFix(device, overrides)]);
  }
}

/** Makes SQLite refuse to grow, as on a full disk. Returns the function that frees space. */
export async function fillStorage(device) {
  const connection = await device.openDatabase();
  await connection.execAsync('PRAGMA max_page_count = 1');
  return () => connection.execAsync('PRAGMA max_page_count = 1000000');
}

/** Makes every write fail, however small. Returns the function that allows writes again. */
export async function blockWrites(device) {
  const connection = await device.openDatabase();
  await connection.execAsync('PRAGMA query_only = ON');
  return () => connection.execAsync('PRAGMA query_only = OFF');
}

export const waitUntil = (assertion) => waitFor(assertion, { timeout: 15_000, interval: 10 });

/** A signed-in user who records with Live on, with no React tree. No point exists yet. */
export async function startLiveRide() {
  const server = await startTestServer();
  const auth = server.seed.addUser();
  const device = createTestDevice(server);
  const appProcess = await launchProcess(device);
  const { services } = appProcess;
  await services.ensureRestored();
  await signInAs(services, auth);
  await startRecording(services);
  await services.livePublisher.enableLive(auth.user.id);
  // Lets the attempt that follows switching on finish, so that no request is in flight.
  await services.requestQueue.flushAll();

  return {
    ...appProcess,
    server,
    device,
    auth,
    /** What the server holds for the user: `{ position, track }` or undefined. */
    getStoredLive: () => server.tables.livePositions.get(auth.user.id),
    listPublished: () =>
      server.listHandledRequests('publishLivePosition').map((request) => request.body),
  };
}
