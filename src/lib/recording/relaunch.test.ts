import { createTestDevice } from '../../../dev/testing/testDevice';
import { launchProcess } from '../../../dev/testing/testProcess';
import { emitFixes, startLiveRide, waitUntil } from '../../../dev/testing/testRide';
import { getSession } from '../sessions/sessionRepository';
import { listRecordedPoints } from '../sessions/trackPointRepository';
import {
  continueRecording,
  discardRecording,
  saveRecording,
  startRecording,
} from './recordingActions';

const MINUTE_MS = 60_000;
const POINT_COUNT = 20;

async function relaunchAfter(delayMs) {
  const ride = await startLiveRide();
  await emitFixes(ride.device, POINT_COUNT);
  const before = ride.services.recorder.state.get();
  void ride.killAfterSteps(0);
  ride.device.clock.clearTimers();
  ride.device.clock.advanceBy(delayMs);

  const { services } = await launchProcess(ride.device);
  return { ...ride, services, before, getRecording: () => services.recorder.state.get() };
}

describe('field case 7', () => {
  it('continues the same session after 1 min', async () => {
    const { services, before, getRecording } = await relaunchAfter(MINUTE_MS);
    await services.ensureRestored();

    const { session, statistics, track } = before;
    expect(getRecording()).toMatchObject({ session, statistics, track, isInterrupted: false });
  });

  it('records and publishes from a headless launch after 1 min', async () => {
    const { device, getStoredLive } = await relaunchAfter(MINUTE_MS);
    device.lifecycle.foreground.set(false);
    await emitFixes(device, 1);
    expect(getStoredLive().position.sequenceNumber).toBe(POINT_COUNT);
  });

  it('restarts the location task in the foreground', async () => {
    const { device, services } = await relaunchAfter(MINUTE_MS);
    device.location.isTaskRunning = false;
    await services.synchronize();
    await waitUntil(() => expect(device.location.isTaskRunning).toBe(true));
  });

  it('records and publishes nothing after 3 h', async () => {
    const { device, getRecording, listPublished } = await relaunchAfter(180 * MINUTE_MS);

    await emitFixes(device, 3);

    expect(getRecording()).toMatchObject({
      isInterrupted: true,
      statistics: { pointCount: POINT_COUNT },
    });
    expect(listPublished()).toHaveLength(POINT_COUNT);
  });

  it('ends at the last point on Save after 3 h', async () => {
    const { services, before } = await relaunchAfter(180 * MINUTE_MS);
    await services.ensureRestored();

    const session = await getSession(services.database, await saveRecording(services));

    expect(session.endedAtMs).toBe(before.lastPoint.timestampMs);
  });

  it('records and publishes again on Continue after 3 h', async () => {
    const { device, services, getStoredLive } = await relaunchAfter(180 * MINUTE_MS);
    await emitFixes(device, 1);

    await services.recorder.continueRecording();
    await emitFixes(device, 1);

    expect(getStoredLive().position.sequenceNumber).toBe(POINT_COUNT);
  });
});

describe('another sport, chosen while the session is interrupted', () => {
  async function chooseBike() {
    const ride = await relaunchAfter(180 * MINUTE_MS);
    await ride.services.ensureRestored();
    await ride.services.preferences.update({ sport: 'bike' });
    return ride;
  }

  it('applies only to the next session after Save', async () => {
    const { services } = await chooseBike();
    const session = await getSession(services.database, await saveRecording(services));
    expect(session).toMatchObject({ sport: 'kite', title: 'Afternoon kite' });
    expect(services.preferences.get().sport).toBe('bike');
  });

  it("returns to the session's sport on Continue", async () => {
    const { services, getRecording } = await chooseBike();
    await continueRecording(services);
    expect(getRecording()).toMatchObject({ isInterrupted: false, session: { sport: 'kite' } });
    expect(services.preferences.get().sport).toBe('kite');
  });
});

it.each([
  [30 * MINUTE_MS, false],
  [30 * MINUTE_MS + 1, true],
  [-30_000, false],
  [-30_001, true],
])('after %i ms, asks before it continues: %s', async (delayMs, expected) => {
  const { services, getRecording } = await relaunchAfter(delayMs);
  await services.ensureRestored();
  expect(getRecording().isInterrupted).toBe(expected);
});

it('keeps the times of a session while the clock is set back', async () => {
  const { device, services, before, getRecording } = await relaunchAfter(0);
  await services.ensureRestored();
  device.clock.advanceBy(-60 * MINUTE_MS);

  await emitFixes(device, 3);

  expect(getRecording()).toMatchObject({ session: before.session, lastPoint: before.lastPoint });
});

describe('killed at each step', () => {
  /** Repeats `operation`, dying one step later each time, until it completes. */
  async function killAtEachStep(arrange, operation, verify) {
    for (let stepCount = 0, isKilled = true; isKilled; stepCount++) {
      const ride = await arrange();
      isKilled = await Promise.race([
        ride.killAfterSteps(stepCount).then(() => true),
        operation(ride).then(() => false),
      ]);
      expect(stepCount > 0 || isKilled).toBe(true);
      void ride.killAfterSteps(0);

      const { services } = await launchProcess(ride.device);
      await services.ensureRestored();
      await verify({ ...ride, services });
    }
  }

  async function arrangeLiveRide() {
    const ride = await startLiveRide();
    await emitFixes(ride.device, 5);
    return { ...ride, sessionId: ride.services.recorder.state.get().session.id };
  }

  async function expectLiveToMatchServer({ services, getStoredLive }) {
    await services.requestQueue.flushAll();
    const isEnabled = services.livePublisher.state.get().isEnabled;
    expect(getStoredLive() !== undefined).toBe(isEnabled);
    expect(isEnabled && services.recorder.state.get() === null).toBe(false);
  }

  it('of Start, runs the task exactly if a session exists', async () => {
    await killAtEachStep(
      async () => {
        const device = createTestDevice();
        return { device, ...(await launchProcess(device)) };
      },
      ({ services }) => startRecording(services),
      async ({ device, services }) => {
        await emitFixes(device, 1);
        const sessions = await services.database.getAll('SELECT id FROM sessions');
        expect(sessions).toHaveLength(device.location.isTaskRunning ? 1 : 0);
      },
    );
  });

  it('of a fix, keeps the earlier points and publishes the next', async () => {
    await killAtEachStep(
      arrangeLiveRide,
      ({ device }) => emitFixes(device, 1),
      async ({ device, services, sessionId, getStoredLive }) => {
        await emitFixes(device, 1);
        const points = await listRecordedPoints(services.database, sessionId);
        expect(points.length).toBeGreaterThanOrEqual(6);
        expect(getStoredLive().position.sequenceNumber).toBe(points.length - 1);
      },
    );
  });

  it('of Save, has the whole session either recording or saved', async () => {
    await killAtEachStep(
      arrangeLiveRide,
      ({ services }) => saveRecording(services),
      async ({ services, sessionId }) => {
        await saveRecording(services);
        const session = await getSession(services.database, sessionId);
        expect(session).toMatchObject({ status: 'saved', pointCount: 5 });
        expect(await listRecordedPoints(services.database, sessionId)).toHaveLength(5);
      },
    );
  });

  it.each([
    ['Save', saveRecording],
    ['Discard', discardRecording],
  ])('of %s, leaves no position on the server once Live is off', async (_name, stopRecording) => {
    await killAtEachStep(
      arrangeLiveRide,
      ({ services }) => stopRecording(services),
      expectLiveToMatchServer,
    );
  });
});
