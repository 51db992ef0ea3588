import { randomUUID } from 'node:crypto';

import { FakeClock } from '../../../dev/device/fakeClock';
import { drainRequests } from '../../../dev/testing/sessionFixtures';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { launchProcess } from '../../../dev/testing/testProcess';
import {
  blockWrites,
  createFix,
  emitFixes,
  startLiveRide,
  waitUntil,
} from '../../../dev/testing/testRide';
import { setNetworkOnline, signInAs, startTestServer } from '../../../dev/testing/testServer';
import { discardRecording, saveRecording, startRecording } from '../recording/recordingActions';
import { getRecordingSession } from '../sessions/sessionRepository';
import { createLiveSession, writeLiveSession } from './liveSession';

const YEAR_MS = 365 * 24 * 3600 * 1000;

const getPointCount = ({ recorder }) => recorder.state.get().statistics.pointCount;
const listSequenceNumbers = (ride) => ride.listPublished().map((body) => body.sequenceNumber);
const getAgeS = ({ server, getStoredLive }) =>
  (server.clock.getTimeMs() - Date.parse(getStoredLive().position.updatedAt)) / 1000;

async function relaunchRide(ride) {
  void ride.killAfterSteps(0);
  const appProcess = await launchProcess(ride.device);
  await appProcess.services.ensureRestored();
  return { ...ride, ...appProcess };
}

describe('publishing', () => {
  it('sends each point with the values of the session', async () => {
    const { device, listPublished } = await startLiveRide();
    await emitFixes(device, 3);

    expect(listPublished()).toHaveLength(3);
    expect(listPublished()[2]).toMatchObject({
      sequenceNumber: 2,
      sport: 'kite',
      lat: expect.closeTo(createFix(device).lat, 5),
      speedMs: 10,
      distanceM: 100,
      fixAgeS: 0,
      batteryPct: 90,
    });
  });

  it('sends nothing for a fix that the recorder drops', async () => {
    const { device, listPublished } = await startLiveRide();
    await emitFixes(device, 1);
    await emitFixes(device, 2, { accuracyM: 50 });
    expect(listPublished()).toHaveLength(1);
  });

  it('starts the next session with Live off', async () => {
    const { device, services, listPublished } = await startLiveRide();
    await saveRecording(services);
    await startRecording(services);
    await emitFixes(device, 2);
    expect(listPublished()).toEqual([]);
  });

  it('assigns a session that began as a guest to the account', async () => {
    const server = await startTestServer();
    const auth = server.seed.addUser();
    const { services } = await launchProcess(createTestDevice(server));
    await startRecording(services);
    await signInAs(services, auth);

    await services.livePublisher.enableLive(auth.user.id);

    const session = await getRecordingSession(services.database);
    expect(session).toMatchObject({ ownerId: auth.user.id, wasLive: true });
  });

  it('publishes nothing under another account that signs in meanwhile', async () => {
    const { device, server, services, listPublished } = await startLiveRide();
    const otherAuth = server.seed.addUser();
    await signInAs(services, otherAuth);

    await expect(services.livePublisher.enableLive(otherAuth.user.id)).rejects.toThrow();
    await emitFixes(device, 2);

    expect(listPublished()).toEqual([]);
  });

  it('keeps recording when the token is rejected', async () => {
    const { auth, device, server, services } = await startLiveRide();
    server.seed.revokeTokens(auth.user.id);

    await emitFixes(device, 3);

    expect(getPointCount(services)).toBe(3);
    expect(services.livePublisher.connection.get()).toBe('paused');
  });

  it('stops publishing and keeps recording once another phone is live', async () => {
    const { auth, device, server, services, listPublished } = await startLiveRide();
    await emitFixes(device, 1);
    server.seed.addLivePosition(auth.user.id, { sessionId: randomUUID() });

    await emitFixes(device, 3);

    expect(services.livePublisher.state.get()).toMatchObject({
      isEnabled: false,
      isReplaced: true,
    });
    expect(listPublished()).toHaveLength(2);
    expect(getPointCount(services)).toBe(4);
  });

  it('stays live with the state of an app version that wrote no marker file', async () => {
    const ride = await startLiveRide();
    const { ownerId, sessionId } = ride.services.livePublisher.state.get();
    await writeLiveSession(ride.services.database, createLiveSession(ownerId, sessionId));
    ride.device.files.contents.clear();
    void ride.killAfterSteps(0);

    await launchProcess(ride.device);
    await emitFixes(ride.device, 1);

    expect(listSequenceNumbers(ride)).toEqual([0]);
  });

  it('keeps publishing when storage is full', async () => {
    const ride = await startLiveRide();
    await blockWrites(ride.device);
    await emitFixes(ride.device, 2);
    expect(listSequenceNumbers(ride)).toEqual([0, 1]);
  });
});

describe('a narrower visibility', () => {
  it('takes effect before the next position when friends-only is chosen offline', async () => {
    const ride = await startLiveRide();
    setNetworkOnline(ride, false);
    await ride.services.settings.update({ liveVisibility: 'friends' });
    await emitFixes(ride.device, 2);

    setNetworkOnline(ride, true);
    await emitFixes(ride.device, 1);

    await waitUntil(() => expect(ride.getStoredLive()).toBeDefined());
    const operations = ride.server.requestLog
      .filter(({ status }) => status !== null)
      .map(({ operation }) => operation)
      .filter((operation) => ['updateMe', 'publishLivePosition'].includes(operation));
    expect(operations.slice(0, 2)).toEqual(['updateMe', 'publishLivePosition']);
  });

  it.each([{ liveVisibility: 'friends' }, { publicFollow: false }])(
    'holds back every position, also that of a rider status, while %j fails',
    async (changes) => {
      const { device, server, services, listPublished } = await startLiveRide();
      server.faults.addFault('serverError', { operation: 'updateMe' });
      await services.settings.update(changes);

      await services.livePublisher.setRiderStatus('needs_pickup');
      await emitFixes(device, 3);

      expect(listPublished()).toEqual([]);
    },
  );

  it('does not hold positions back for another setting', async () => {
    const { device, server, services, listPublished } = await startLiveRide();
    server.faults.addFault('serverError', { operation: 'updateMe' });
    await services.settings.update({ units: 'imperial' });
    await emitFixes(device, 2);
    expect(listPublished()).toHaveLength(2);
  });
});

describe('the end of live', () => {
  it('removes the position on Stop', async () => {
    const { device, services, getStoredLive } = await startLiveRide();
    await emitFixes(device, 2);
    await saveRecording(services);
    await waitUntil(() => expect(getStoredLive()).toBeUndefined());
  });

  it('arrives after a relaunch when Stop was offline', async () => {
    const ride = await startLiveRide();
    await emitFixes(ride.device, 2);
    setNetworkOnline(ride, false);
    await saveRecording(ride.services);
    void ride.killAfterSteps(0);

    await launchProcess(ride.device);
    setNetworkOnline(ride, true);

    await waitUntil(() => expect(ride.getStoredLive()).toBeUndefined());
  });

  it('is retried by the location task, and no later point is sent', async () => {
    const ride = await startLiveRide();
    await emitFixes(ride.device, 1);
    ride.server.faults.addFault('serverError', { operation: 'endLiveSession', count: 1 });
    await ride.services.livePublisher.disableLive();
    await ride.services.requestQueue.flushAll();
    ride.device.clock.clearTimers();

    await emitFixes(ride.device, 2);

    expect(ride.getStoredLive()).toBeUndefined();
    expect(listSequenceNumbers(ride)).toEqual([0]);
  });

  it('arrives when storage is full', async () => {
    const { device, services, getStoredLive } = await startLiveRide();
    await emitFixes(device, 1);
    await blockWrites(device);
    await services.livePublisher.disableLive();
    expect(getStoredLive()).toBeUndefined();
  });

  it('arrives later when storage was full and the phone offline', async () => {
    const ride = await startLiveRide();
    await emitFixes(ride.device, 1);
    const allowWrites = await blockWrites(ride.device);
    setNetworkOnline(ride, false);
    await expect(ride.services.livePublisher.disableLive()).rejects.toThrow();

    await allowWrites();
    setNetworkOnline(ride, true);

    await waitUntil(() => expect(ride.getStoredLive()).toBeUndefined());
  });

  it('outlasts a relaunch when storage was full and has been freed', async () => {
    const ride = await startLiveRide();
    await emitFixes(ride.device, 1);
    const allowWrites = await blockWrites(ride.device);
    await ride.services.livePublisher.disableLive();
    await allowWrites();
    await emitFixes(ride.device, 1);
    void ride.killAfterSteps(0);

    await launchProcess(ride.device);
    await emitFixes(ride.device, 1);

    expect(listSequenceNumbers(ride)).toEqual([0]);
  });

  describe('when the process dies while storage is full and the phone offline', () => {
    async function relaunchAfterDisable() {
      const ride = await startLiveRide();
      await emitFixes(ride.device, 1);
      const allowWrites = await blockWrites(ride.device);
      setNetworkOnline(ride, false);
      await expect(ride.services.livePublisher.disableLive()).rejects.toThrow();
      void ride.killAfterSteps(0);

      await allowWrites();
      setNetworkOnline(ride, true);
      await launchProcess(ride.device);
      await emitFixes(ride.device, 2);
      return ride;
    }

    it('publishes nothing more', async () => {
      expect(listSequenceNumbers(await relaunchAfterDisable())).toEqual([0]);
    });

    it('removes the position', async () => {
      const { getStoredLive } = await relaunchAfterDisable();
      await waitUntil(() => expect(getStoredLive()).toBeUndefined());
    });
  });

  it('is retried while storage stays full', async () => {
    const ride = await startLiveRide();
    await emitFixes(ride.device, 1);
    await blockWrites(ride.device);
    setNetworkOnline(ride, false);
    await expect(ride.services.livePublisher.disableLive()).rejects.toThrow();

    setNetworkOnline(ride, true);

    await waitUntil(() => expect(ride.getStoredLive()).toBeUndefined());
  });

  it('outlasts a relaunch on a full disk for a session of an app version without the marker file', async () => {
    const ride = await startLiveRide();
    const { ownerId, sessionId } = ride.services.livePublisher.state.get();
    await writeLiveSession(ride.services.database, createLiveSession(ownerId, sessionId));
    ride.device.files.contents.clear();
    const upgraded = await relaunchRide(ride);
    const allowWrites = await blockWrites(ride.device);
    await upgraded.services.livePublisher.disableLive();
    await allowWrites();

    const { services } = await relaunchRide(upgraded);

    expect(services.livePublisher.state.get().isEnabled).toBe(false);
  });

  describe('after points were published but not stored', () => {
    /** The server holds sequence number 5, and SQLite only point 0. Writes stay blocked. */
    async function publishUnstoredPoints() {
      const ride = await startLiveRide();
      await emitFixes(ride.device, 1);
      const allowWrites = await blockWrites(ride.device);
      await emitFixes(ride.device, 5);
      return { ...ride, allowWrites };
    }

    it.each([
      ['Save', saveRecording],
      ['Discard', discardRecording],
      ['Live off', ({ livePublisher }) => livePublisher.disableLive()],
    ])('takes effect on %s after a relaunch', async (_name, endLive) => {
      const ride = await publishUnstoredPoints();
      await ride.allowWrites();
      const { services } = await relaunchRide(ride);

      await endLive(services);

      await waitUntil(() => expect(ride.getStoredLive()).toBeUndefined());
    });

    it.each([
      ['freed', true],
      ['still full', false],
    ])(
      'takes effect at the relaunch after an offline Live off, with storage %s',
      async (_name, isFreed) => {
        const ride = await publishUnstoredPoints();
        setNetworkOnline(ride, false);
        await expect(ride.services.livePublisher.disableLive()).rejects.toThrow();
        if (isFreed) await ride.allowWrites();
        await relaunchRide(ride);

        setNetworkOnline(ride, true);

        await waitUntil(() => expect(ride.getStoredLive()).toBeUndefined());
      },
    );
  });

  it('leaves a relaunched session live if it arrives after Live is on again', async () => {
    const { auth, device, server, services, getStoredLive } = await relaunchRide(
      await startLiveRide(),
    );
    await emitFixes(device, 1);
    server.faults.addFault('serverError', { operation: 'endLiveSession' });
    await services.livePublisher.disableLive();
    await services.livePublisher.enableLive(auth.user.id);
    await services.requestQueue.flushAll();
    await emitFixes(device, 2);

    server.faults.clearFaults();
    await drainRequests(services);

    expect(getStoredLive().position).toMatchObject({ sequenceNumber: 2, isEnded: false });
  });

  it('allows Live to be switched on again in the same session', async () => {
    const { auth, device, services, getStoredLive } = await startLiveRide();
    await emitFixes(device, 1);
    await services.livePublisher.disableLive();
    await emitFixes(device, 1);

    await services.livePublisher.enableLive(auth.user.id);

    await waitUntil(() => expect(getStoredLive()?.track).toMatchObject([{ sequenceNumber: 1 }]));
  });
});

describe('field cases', () => {
  it('field case 8: publishes with the right age whether the clock is a year ahead or not', async () => {
    const server = await startTestServer();
    const auth = server.seed.addUser();

    for (const clockErrorMs of [YEAR_MS, 0]) {
      const clock = new FakeClock(server.clock.getTimeMs() + clockErrorMs);
      const device = createTestDevice({ apiUrl: server.apiUrl, clock });
      const { services } = await launchProcess(device);
      await signInAs(services, auth);
      await startRecording(services);
      await services.livePublisher.enableLive(auth.user.id);
      await emitFixes(device, 3);

      const getStoredLive = () => server.tables.livePositions.get(auth.user.id);
      expect(getStoredLive().position.lat).toBeCloseTo(createFix(device).lat, 5);
      expect(getAgeS({ server, getStoredLive })).toBe(0);
      await saveRecording(services);
      await services.requestQueue.flushAll();
    }
  });

  it('field case 9: sends one request with the newest fix after 30 s offline', async () => {
    const ride = await startLiveRide();
    await emitFixes(ride.device, 1);
    setNetworkOnline(ride, false);
    await emitFixes(ride.device, 6);

    setNetworkOnline(ride, true);

    await waitUntil(() => expect(ride.services.livePublisher.connection.get()).toBe('connected'));
    await ride.services.livePublisher.publishNewestPosition();
    expect(listSequenceNumbers(ride)).toEqual([0, 6]);
  });

  it('field case 10: publishes a 90 s old fix with that age', async () => {
    const ride = await startLiveRide();
    const lateFix = createFix(ride.device);
    ride.device.clock.advanceBy(90_000);
    await ride.device.location.emitFixes([lateFix]);
    expect(getAgeS(ride)).toBe(90);
  });

  it('field case 11: records every point while a request hangs, then pauses and recovers', async () => {
    const { device, server, services, getStoredLive } = await startLiveRide();
    server.faults.addFault('hang', { operation: 'publishLivePosition' });
    const hangingTask = emitFixes(device, 1);
    await waitUntil(() => expect(server.requestLog).toHaveLength(1));

    await emitFixes(device, 11);
    expect(getPointCount(services)).toBe(12);
    expect(server.requestLog).toHaveLength(1);

    await hangingTask;
    expect(services.livePublisher.connection.get()).toBe('paused');

    server.faults.clearFaults();
    await emitFixes(device, 1);
    expect(services.livePublisher.connection.get()).toBe('connected');
    expect(getStoredLive().position.sequenceNumber).toBe(12);
  });

  it('field case 12: saves the point and stays signed in when the token cannot be read', async () => {
    const { auth, device, killAfterSteps, listPublished } = await startLiveRide();
    void killAfterSteps(0);
    device.secureStorage.isLocked = true;
    const { services } = await launchProcess(device);

    await emitFixes(device, 1);
    expect(getPointCount(services)).toBe(1);
    expect(services.account.state.get()).toMatchObject({
      user: { id: auth.user.id },
      isTokenRejected: false,
    });

    device.secureStorage.isLocked = false;
    await emitFixes(device, 1);
    expect(listPublished()).toHaveLength(1);
  });

  it('field case 13: keeps a stationary rider online', async () => {
    const ride = await startLiveRide();
    await emitFixes(ride.device, 24, { lat: 46, speedMs: 0 });
    expect(getAgeS(ride)).toBe(0);
  });
});
