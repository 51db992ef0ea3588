import { createTestDevice } from '../../../dev/testing/testDevice';
import { launchProcess } from '../../../dev/testing/testProcess';
import {
  blockWrites,
  createFix,
  emitFixes,
  fillStorage,
  waitUntil,
} from '../../../dev/testing/testRide';
import { getSession } from '../sessions/sessionRepository';
import { listRecordedPoints } from '../sessions/trackPointRepository';
import { discardRecording, saveRecording, startRecording } from './recordingActions';

const MINUTE_MS = 60_000;

async function startRide(sport = 'kite') {
  const device = createTestDevice();
  const { services } = await launchProcess(device);
  await services.preferences.update({ sport });
  await startRecording(services);
  const sessionId = services.recorder.state.get().session.id;
  return {
    device,
    services,
    sessionId,
    getRecording: () => services.recorder.state.get(),
    listStoredPoints: () => listRecordedPoints(services.database, sessionId),
    saveSession: async () => getSession(services.database, await saveRecording(services)),
  };
}

/** Records one fix per entry, 5 s apart, and returns the saved session. */
async function recordSession(sport, fixValues) {
  const { device, saveSession } = await startRide(sport);
  for (const values of fixValues) await emitFixes(device, 1, values);
  return saveSession();
}

describe('recording', () => {
  it('stores each point before the task returns', async () => {
    const { device, listStoredPoints } = await startRide();
    await emitFixes(device, 3);
    expect(await listStoredPoints()).toHaveLength(3);
  });

  it('stores a fix once when overlapping batches repeat it out of order', async () => {
    const { device, services, listStoredPoints } = await startRide();
    const fixes = [1, 2, 3].map(() => (device.clock.advanceBy(5000), createFix(device)));

    await Promise.all([
      services.handleFixes([fixes[1], fixes[0]]),
      services.handleFixes([fixes[2], fixes[1]]),
    ]);

    expect(await listStoredPoints()).toHaveLength(3);
    expect(services.recorder.state.get().statistics.distanceM).toBeCloseTo(100);
  });

  it('never reads the track while it records', async () => {
    const { device } = await startRide();
    const getAll = jest.spyOn(await device.openDatabase(), 'getAllAsync');
    await emitFixes(device, 3);
    expect(getAll.mock.calls.filter(([sql]) => sql.includes('track_points'))).toEqual([]);
  });

  it('starts one session when Start is pressed twice', async () => {
    const { services } = await launchProcess(createTestDevice());
    await Promise.all([startRecording(services), startRecording(services)]);
    expect(await services.database.getAll('SELECT id FROM sessions')).toHaveLength(1);
  });

  it('leaves no session when the location task cannot start', async () => {
    const device = createTestDevice();
    device.location.access = { permission: 'denied', areServicesEnabled: true };
    const { services } = await launchProcess(device);

    await expect(startRecording(services)).rejects.toThrow('permission');

    expect(await services.database.getAll('SELECT id FROM sessions')).toEqual([]);
  });

  it('recomputes the statistics when the sport changes', async () => {
    const { device, services, getRecording } = await startRide('hike');
    await emitFixes(device, 1, { lat: 46, speedMs: 20 });
    await emitFixes(device, 1, { lat: 46.0009, speedMs: 20 });
    expect(getRecording().statistics.distanceM).toBe(0);

    await services.preferences.update({ sport: 'bike' });

    await waitUntil(() => expect(getRecording().statistics.distanceM).toBeCloseTo(100, 0));
  });
});

describe('stopping', () => {
  it('saves the session with its title, end and statistics', async () => {
    const { device, saveSession } = await startRide();
    await emitFixes(device, 13);
    device.clock.advanceBy(2000);

    expect(await saveSession()).toMatchObject({
      status: 'saved',
      title: 'Afternoon kite',
      endedAtMs: device.clock.getTimeMs(),
      pointCount: 13,
      distanceM: expect.closeTo(600),
      maxSpeedMs: 10,
    });
  });

  it('saves under the sport that was chosen last', async () => {
    const { services, saveSession } = await startRide();
    void services.preferences.update({ sport: 'bike' });
    expect(await saveSession()).toMatchObject({ sport: 'bike', title: 'Afternoon ride' });
  });

  it("ends at the last point when the GPS clock leads the phone's", async () => {
    const { device, saveSession } = await startRide();
    const timestampMs = device.clock.getTimeMs() + MINUTE_MS;
    await emitFixes(device, 1, { timestampMs });
    expect((await saveSession()).endedAtMs).toBe(timestampMs);
  });

  it('stops the location task', async () => {
    const { device, saveSession } = await startRide();
    await saveSession();
    expect(device.location.isTaskRunning).toBe(false);
  });

  it('removes a discarded session with its points', async () => {
    const { device, services, sessionId, listStoredPoints } = await startRide();
    await emitFixes(device, 3);

    await discardRecording(services);

    expect(await getSession(services.database, sessionId)).toBeNull();
    expect(await listStoredPoints()).toEqual([]);
  });
});

describe('full storage', () => {
  // More points than the pages that SQLite has already allocated can hold.
  const OVERFLOW_POINT_COUNT = 200;

  async function startRideOnFullStorage() {
    const ride = await startRide();
    await emitFixes(ride.device, 20);
    const freeStorage = await fillStorage(ride.device);
    await emitFixes(ride.device, OVERFLOW_POINT_COUNT);
    return { ...ride, freeStorage };
  }

  it('notifies the user once', async () => {
    const { device } = await startRideOnFullStorage();
    expect(device.notifications.shownNotifications).toMatchObject([{ title: 'Storage is full' }]);
  });

  it('keeps the earlier points across a relaunch', async () => {
    const { device } = await startRideOnFullStorage();
    const { services } = await launchProcess(device);
    await services.ensureRestored();
    expect(services.recorder.state.get().statistics.pointCount).toBeGreaterThanOrEqual(20);
  });

  it('stores the missed points once there is space again', async () => {
    const { device, freeStorage, getRecording, listStoredPoints } = await startRideOnFullStorage();
    await freeStorage();

    await emitFixes(device, 1);

    expect(await listStoredPoints()).toHaveLength(20 + OVERFLOW_POINT_COUNT + 1);
    expect(getRecording().hasUnsavedPoints).toBe(false);
  });

  it('keeps recording when Save fails, and saves every point later', async () => {
    const { freeStorage, saveSession, listStoredPoints } = await startRideOnFullStorage();
    await expect(saveSession()).rejects.toThrow('full');
    await freeStorage();

    expect((await saveSession()).pointCount).toBe(20 + OVERFLOW_POINT_COUNT);
    expect(await listStoredPoints()).toHaveLength(20 + OVERFLOW_POINT_COUNT);
  });

  it('reports a write failure that has another cause', async () => {
    const { device } = await startRide();
    await blockWrites(device);
    await emitFixes(device, 3);
    expect(device.crashReporter.reportError).toHaveBeenCalledTimes(1);
  });
});

describe('field cases', () => {
  it('field case 1: measures 166.8 m around a fix at (0, 0)', async () => {
    const fixes = [46, 46.0005, 0, 46.0015].map((lat) => ({ lat, lon: lat && 7, speedMs: null }));
    expect((await recordSession('kite', fixes)).distanceM).toBeCloseTo(166.8, 1);
  });

  it('field case 2: drops a cached fix from before Start', async () => {
    const { device, listStoredPoints } = await startRide();
    const { lat, timestampMs } = createFix(device);
    const cached = createFix(device, {
      lat: lat + 0.018,
      timestampMs: timestampMs - 10 * MINUTE_MS,
    });

    await device.location.emitFixes([cached]);
    await emitFixes(device, 3);

    expect(await listStoredPoints()).toHaveLength(3);
  });

  it('field case 3: keeps the speeds of a hike at 1.4 m/s despite a displaced fix', async () => {
    const fixes = Array.from({ length: 9 }, (_, index) => ({
      lat: 46 + (index * 7) / 111_195,
      lon: index === 4 ? 7.0026 : 7,
      speedMs: null,
    }));
    expect(await recordSession('hike', fixes)).toMatchObject({
      maxSpeedMs: expect.closeTo(1.4),
      avgSpeedMs: expect.closeTo(1.4),
    });
  });

  it('field case 4: does not read an unknown altitude as 0', async () => {
    const fixes = [1000, null, 1004].map((altM) => ({ altM }));
    expect(await recordSession('hike', fixes)).toMatchObject({ ascentM: 4, descentM: 0 });
  });

  it('field case 6: shows speed 0 at one position with a device speed of -1', async () => {
    const { device, getRecording } = await startRide();
    await emitFixes(device, 2, { lat: 46, speedMs: -1 });
    expect(getRecording().currentValues.speedMs).toBe(0);
  });
});
