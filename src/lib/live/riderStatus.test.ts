import { randomUUID } from 'node:crypto';

import { SEEDED_PASSWORD } from '../../../dev/fake-server/requestBodies';
import { blockWrites, emitFixes, startLiveRide, waitUntil } from '../../../dev/testing/testRide';
import { setNetworkOnline } from '../../../dev/testing/testServer';
import { deleteAccount } from '../account/accountActions';
import { saveRecording } from '../recording/recordingActions';
import { LAST_POSITION_LIFETIME_MS, readLiveSession } from './liveSession';

async function startRide(pointCount = 1) {
  const ride = await startLiveRide();
  await emitFixes(ride.device, pointCount);
  const { livePublisher, requestQueue } = ride.services;
  return {
    ...ride,
    getDelivery: () => livePublisher.state.get().statusDelivery,
    /** Resolves once the first attempt to send it has ended. */
    async setStatus(riderStatus) {
      await livePublisher.setRiderStatus(riderStatus);
      await requestQueue.flushAll();
    },
    waitUntilSent: () => waitUntil(() => expect(requestQueue.pending.get()).toEqual([])),
  };
}

it('is delivered once the server has it', async () => {
  const { setStatus, getDelivery, getStoredLive } = await startRide();
  await setStatus('needs_help');
  expect(getStoredLive().position.riderStatus).toBe('needs_help');
  expect(getDelivery()).toBe('delivered');
});

it('stays pending while offline', async () => {
  const ride = await startRide();
  setNetworkOnline(ride, false);
  await ride.setStatus('needs_help');
  expect(ride.getDelivery()).toBe('pending');
});

it('waits for the first point, since the server stores it with a position', async () => {
  const { device, setStatus, getDelivery, getStoredLive } = await startRide(0);
  await setStatus('needs_help');
  expect(getDelivery()).toBe('pending');

  await emitFixes(device, 1);

  await waitUntil(() => expect(getStoredLive()?.position.riderStatus).toBe('needs_help'));
});

it('fails when the session ends without ever having a position', async () => {
  const { services, setStatus, getDelivery } = await startRide(0);
  await setStatus('needs_help');
  await saveRecording(services);
  await waitUntil(() => expect(getDelivery()).toBe('failed'));
});

it('sends only the latest of several chosen offline', async () => {
  const ride = await startRide();
  setNetworkOnline(ride, false);
  await ride.setStatus('needs_help');
  await ride.setStatus('needs_pickup');

  setNetworkOnline(ride, true);
  await ride.waitUntilSent();

  expect(ride.server.listHandledRequests('setRiderStatus')).toMatchObject([
    { body: { riderStatus: 'needs_pickup' } },
  ]);
});

it('is sent when storage is full', async () => {
  const { device, setStatus, getStoredLive } = await startRide();
  await blockWrites(device);
  await setStatus('needs_help');
  expect(getStoredLive().position.riderStatus).toBe('needs_help');
});

it('returns with the next position after another phone has erased the silent rider', async () => {
  const { device, server, auth, setStatus, getStoredLive } = await startRide();
  await setStatus('needs_help');
  await emitFixes(device, 1);
  device.clock.advanceBy(60_000);
  server.tables.livePositions.delete(auth.user.id);

  await emitFixes(device, 1);

  expect(getStoredLive().position.riderStatus).toBe('needs_help');
});

it.each([
  ['needs_help', 2],
  ['ok', 0],
])('repeats %s %i times in two minutes', async (riderStatus, expectedCount) => {
  const { device, server, setStatus } = await startRide();
  await setStatus(riderStatus);
  await emitFixes(device, 24);
  expect(server.listHandledRequests('setRiderStatus')).toHaveLength(1 + expectedCount);
});

it('waits a minute after a refused repeat', async () => {
  const { device, server, auth, setStatus } = await startRide();
  await setStatus('needs_help');
  server.tables.livePositions.delete(auth.user.id);
  server.requestLog.length = 0;

  await emitFixes(device, 24, { accuracyM: 50 });

  expect(server.requestLog).toMatchObject(
    Array(2).fill({ operation: 'setRiderStatus', status: 409 }),
  );
});

describe('after Stop', () => {
  it.each([
    ['pending', true],
    ['delivered', false],
  ])('leaves the landing position visible when the status was %s', async (_name, isSetOffline) => {
    const ride = await startRide();
    if (!isSetOffline) await ride.setStatus('needs_pickup');
    setNetworkOnline(ride, false);
    if (isSetOffline) await ride.setStatus('needs_pickup');
    await emitFixes(ride.device, 5);
    await saveRecording(ride.services);

    setNetworkOnline(ride, true);

    await waitUntil(() =>
      expect(ride.getStoredLive()).toMatchObject({
        position: { isEnded: true, sequenceNumber: 5, riderStatus: 'needs_pickup' },
      }),
    );
    expect(ride.listPublished()).toHaveLength(2);
  });

  it("does not replace another phone's live session with a position that has expired", async () => {
    const ride = await startRide(0);
    setNetworkOnline(ride, false);
    await ride.setStatus('needs_pickup');
    await emitFixes(ride.device, 1);
    await saveRecording(ride.services);
    ride.device.clock.advanceBy(LAST_POSITION_LIFETIME_MS);
    const sessionId = randomUUID();
    ride.server.seed.addLivePosition(ride.auth.user.id, { sessionId });

    setNetworkOnline(ride, true);
    await ride.waitUntilSent();

    expect(ride.getStoredLive().position.sessionId).toBe(sessionId);
  });

  it('leaves no position on the phone once the account is deleted', async () => {
    const { services, setStatus } = await startRide();
    await setStatus('needs_pickup');
    await saveRecording(services);

    await deleteAccount(services, SEEDED_PASSWORD);

    expect(await readLiveSession(services.database)).toBeNull();
  });

  it('removes the position when the rider is OK again', async () => {
    const { services, setStatus, getStoredLive } = await startRide();
    await setStatus('needs_pickup');
    await saveRecording(services);

    await setStatus('ok');

    await waitUntil(() => expect(getStoredLive()).toBeUndefined());
  });
});

it('sends no point from after Live was switched off', async () => {
  const ride = await startRide();
  setNetworkOnline(ride, false);
  await ride.setStatus('needs_pickup');
  await emitFixes(ride.device, 2);
  await ride.services.livePublisher.disableLive();
  await emitFixes(ride.device, 4);

  setNetworkOnline(ride, true);
  await ride.waitUntilSent();

  expect(ride.getStoredLive().position.sequenceNumber).toBe(2);
});

it("erases another phone's last known position despite its status", async () => {
  const { auth, server, services, getStoredLive } = await startRide(0);
  await saveRecording(services);
  const end = { sessionId: randomUUID(), sequenceNumber: 7 };
  server.seed.addLivePosition(auth.user.id, { ...end, riderStatus: 'needs_help' });

  await services.livePublisher.erasePosition(auth.user.id, end);

  await waitUntil(() => expect(getStoredLive()).toBeUndefined());
});
