import { waitFor } from '@testing-library/react-native';

import {
  createSteadyTrack,
  drainRequests,
  listChunkOffsets,
  readPhotos,
  readSession,
  startPhone,
  storePhoto,
  storeSession,
  uploadSession,
} from '../../../dev/testing/sessionFixtures';
import { setNetworkOnline, signInAs, startTestServer } from '../../../dev/testing/testServer';
import { signOut } from '../account/accountActions';

const KIB = 1024;
const CHUNK = 'appendPhotoChunk';

let server, auth, phone, sessionId;

beforeEach(async () => {
  server = await startTestServer();
  auth = server.seed.addUser();
  phone = await startPhone(server, auth);
  sessionId = await storeSession(phone);
});

const countAttempts = (name) =>
  server.requestLog.filter((entry) => entry.operation === name).length;
const setOnline = (isOnline) => setNetworkOnline({ device: phone.device, server }, isOnline);
const waitForAttempts = (name, count) =>
  waitFor(() => expect(countAttempts(name)).toBe(count), { timeout: 15_000, interval: 5 });

describe('a session', () => {
  test('is not sent before Upload is pressed', async () => {
    await storePhoto(phone, sessionId);

    await phone.sessionLibrary.editSession(sessionId, { title: 'Renamed', sport: 'wind' });
    await drainRequests(phone);

    expect(server.requestLog).toEqual([]);
  });

  test('is sent before its photos', async () => {
    await storePhoto(phone, sessionId);

    await uploadSession(phone, sessionId);

    expect(server.requestLog.map(({ operation }) => operation)).toEqual([
      'createSession',
      'createPhotoUpload',
      'getPhotoUploadOffset',
      CHUNK,
    ]);
  });

  test('is sent once when Upload is pressed twice', async () => {
    await Promise.all([uploadSession(phone, sessionId), uploadSession(phone, sessionId)]);

    expect(countAttempts('createSession')).toBe(1);
  });

  test('confirms its completed upload with one haptic', async () => {
    await storePhoto(phone, sessionId);
    await storePhoto(phone, sessionId);

    await uploadSession(phone, sessionId);

    expect(phone.device.system.playHaptic.mock.calls).toEqual([['success']]);
  });

  test.each([
    ['59 s', { endedAtMs: createSteadyTrack()[0].timestampMs + 59_000 }],
    ['2 points', { pointCount: 2 }],
  ])('of %s is too short to upload', async (_name, fields) => {
    const shortId = await storeSession(phone, fields);

    expect(await phone.sessionUploader.startUpload(shortId)).toBe('too_short');
  });

  test('of over 50,000 points is refused before the upload makes its trim final', async () => {
    const longId = await storeSession(phone, { pointCount: 50_001 });

    expect(await phone.sessionUploader.startUpload(longId)).toBe('too_long');
    expect(await readSession(phone, longId)).toMatchObject({ status: 'saved' });
  });

  test('of exactly 60 s is uploaded', async () => {
    const id = await storeSession(phone, { points: createSteadyTrack({ durationS: 60 }) });

    await uploadSession(phone, id);

    expect(await readSession(phone, id)).toMatchObject({ status: 'uploaded' });
  });

  test('with no owner joins the account that uploads it', async () => {
    const guestId = await storeSession(phone, { ownerId: null });

    await uploadSession(phone, guestId);

    expect(await readSession(phone, guestId)).toMatchObject({ ownerId: auth.user.id });
  });

  test('fails after five attempts', async () => {
    server.faults.addFault('serverError');

    await uploadSession(phone, sessionId);

    expect(countAttempts('createSession')).toBe(5);
    expect(await readSession(phone, sessionId)).toMatchObject({ status: 'failed' });
  });

  test('field case 15: that is refused fails with its reason and does not block another', async () => {
    const refusedId = await storeSession(phone, { title: 'x'.repeat(61) });

    await phone.sessionUploader.startUpload(refusedId);
    await uploadSession(phone, sessionId);

    expect(await readSession(phone, refusedId)).toMatchObject({
      status: 'failed',
      uploadErrorCode: 'validation_failed',
    });
    expect(await readSession(phone, sessionId)).toMatchObject({ status: 'uploaded' });
  });

  test('is sent without the points and photos outside its trim', async () => {
    const points = createSteadyTrack();
    const keptBytes = await storePhoto(phone, sessionId, { fix: points[12] });
    await storePhoto(phone, sessionId, { fix: points[13] });
    await phone.sessionLibrary.trimSession(sessionId, -Infinity, points[12].timestampMs);

    await uploadSession(phone, sessionId);

    expect(server.tables.sessions[0].points).toEqual(points.slice(0, 13));
    expect(server.tables.photos.map(({ bytes }) => bytes)).toEqual([keptBytes]);
  });

  test('waits for its owner while another account is signed in', async () => {
    setOnline(false);
    await phone.sessionUploader.startUpload(sessionId);
    await signOut(phone);
    await signInAs(phone, server.seed.addUser());

    setOnline(true);
    await drainRequests(phone);

    expect(countAttempts('createSession')).toBe(0);
    expect(await readSession(phone, sessionId)).toMatchObject({ status: 'uploading' });
  });

  test('uses no attempts while the token is revoked', async () => {
    server.seed.revokeTokens(auth.user.id);

    await phone.sessionUploader.startUpload(sessionId);
    for (let index = 0; index < 10; index++) await phone.requestQueue.flushAll();

    expect(await readSession(phone, sessionId)).toMatchObject({ status: 'uploading' });
  });
});

describe('a photo', () => {
  let bytes;

  beforeEach(async () => {
    bytes = await storePhoto(phone, sessionId, { byteCount: 600 * KIB });
  });

  const expectStoredOnce = () =>
    expect(server.tables.photos.map((row) => row.bytes.equals(bytes))).toEqual([true]);

  test('is sent in chunks of 256 KiB', async () => {
    await uploadSession(phone, sessionId);

    expect(listChunkOffsets(server)).toEqual([0, 256 * KIB, 512 * KIB]);
    expectStoredOnce();
  });

  test("resumes from the server's offset after a lost reply", async () => {
    server.faults.addFault('dropReply', { operation: CHUNK, skipCount: 1, count: 1 });

    await uploadSession(phone, sessionId);

    expect(listChunkOffsets(server)).toEqual([0, 256 * KIB, 512 * KIB]);
  });

  test('starts a new upload after the server has discarded the old one', async () => {
    server.faults.addFault('dropRequest', { operation: CHUNK, skipCount: 1, count: 1 });
    await phone.sessionUploader.startUpload(sessionId);
    await waitForAttempts(CHUNK, 2);

    server.tables.photos = [];
    await drainRequests(phone);

    expectStoredOnce();
  });

  test('is marked as an error after five attempts', async () => {
    server.faults.addFault('serverError', { operation: CHUNK });

    await uploadSession(phone, sessionId);

    expect(countAttempts(CHUNK)).toBe(5);
    expect(await readPhotos(phone, sessionId)).toMatchObject([{ uploadState: 'error' }]);
  });

  test('waits twice as long before each further attempt', async () => {
    server.faults.addFault('serverError', { operation: CHUNK });
    const schedule = jest.spyOn(server.clock, 'schedule');

    await phone.sessionUploader.startUpload(sessionId);
    for (let retryCount = 1; retryCount <= 4; retryCount++) {
      await waitFor(() => expect(schedule).toHaveBeenCalledTimes(retryCount), { timeout: 15_000 });
      server.clock.advanceBy(schedule.mock.lastCall[1]);
    }
    await waitForAttempts(CHUNK, 5);

    expect(schedule.mock.calls.map(([, delayMs]) => delayMs)).toEqual([
      5000, 10_000, 20_000, 40_000,
    ]);
  });

  test('gets five new attempts whenever a chunk arrives', async () => {
    server.faults.addFault('serverError', { operation: CHUNK, count: 4 });
    server.faults.addFault('serverError', { operation: CHUNK, skipCount: 5, count: 4 });

    await uploadSession(phone, sessionId);

    expectStoredOnce();
  });

  test('uses no attempts while the phone is offline', async () => {
    server.faults.addFault('hang', { operation: CHUNK, skipCount: 1, count: 1 });
    await phone.sessionUploader.startUpload(sessionId);
    await waitForAttempts(CHUNK, 2);

    setOnline(false);
    server.closeConnections();
    for (let index = 0; index < 10; index++) await phone.requestQueue.flushAll();
    server.faults.addFault('serverError', { operation: CHUNK, count: 4 });
    setOnline(true);
    await drainRequests(phone);

    expectStoredOnce();
  });

  test('continues from the sent bytes on Retry', async () => {
    server.faults.addFault('serverError', { operation: CHUNK, skipCount: 1, count: 5 });
    await uploadSession(phone, sessionId);

    await uploadSession(phone, sessionId);

    expect(listChunkOffsets(server)).toEqual([0, 256 * KIB, 512 * KIB]);
    expect(await readSession(phone, sessionId)).toMatchObject({ status: 'uploaded' });
  });

  test('whose file is missing fails without blocking the next', async () => {
    phone.device.files.contents.clear();
    await storePhoto(phone, sessionId);

    await uploadSession(phone, sessionId);

    expect(await readPhotos(phone, sessionId)).toMatchObject([
      { uploadState: 'error', uploadErrorCode: 'storage_failure' },
      { uploadState: 'done' },
    ]);
  });

  test('that has failed no longer fails its session once it is removed', async () => {
    server.faults.addFault('serverError', { operation: CHUNK });
    await uploadSession(phone, sessionId);

    await phone.photoStore.deletePhoto((await readPhotos(phone, sessionId))[0]);

    expect(await readSession(phone, sessionId)).toMatchObject({ status: 'uploaded' });
  });
});

describe('a session that is deleted', () => {
  test.each(['createSession', 'createPhotoUpload', CHUNK])(
    'while %s is in flight leaves nothing on the phone or the server',
    async (operation) => {
      await storePhoto(phone, sessionId, { byteCount: 600 * KIB });
      server.faults.addFault('hang', { operation, count: 1 });
      await phone.sessionUploader.startUpload(sessionId);
      await waitForAttempts(operation, 1);

      await phone.sessionLibrary.deleteSession(sessionId);
      server.faults.releaseHungRequests();
      await drainRequests(phone);
      await phone.sessionDownloader.refreshSessions(0);

      expect(server.tables).toMatchObject({ sessions: [], photos: [] });
      expect(await readSession(phone, sessionId)).toBeNull();
      expect(phone.device.files.contents.size).toBe(0);
    },
  );

  test('on another phone is not restored by Retry', async () => {
    server.faults.addFault('dropReply', { operation: 'createSession', count: 5 });
    await uploadSession(phone, sessionId);
    await phone.account.sendRequestAsCurrentUser({
      method: 'DELETE',
      url: `/sessions/${sessionId}`,
    });

    await uploadSession(phone, sessionId);

    expect(server.tables.sessions).toEqual([]);
    expect(await readSession(phone, sessionId)).toBeNull();
  });
});
