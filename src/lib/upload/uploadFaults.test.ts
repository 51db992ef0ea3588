import {
  drainRequests,
  readSession,
  startPhone,
  storePhoto,
  storeSession,
  uploadSession,
} from '../../../dev/testing/sessionFixtures';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { startTestServer } from '../../../dev/testing/testServer';

/** Two chunks. */
const PHOTO_BYTE_COUNT = 300 * 1024;

async function storeSessionWithPhotos(phone) {
  const id = await storeSession(phone);
  const photos = [
    await storePhoto(phone, id, { byteCount: PHOTO_BYTE_COUNT }),
    await storePhoto(phone, id, { byteCount: PHOTO_BYTE_COUNT }),
  ];
  return { id, photos };
}

async function expectUploadedExactlyOnce(server, phone, { id, photos }) {
  const storedPhotos = server.tables.photos.filter(({ photo }) => photo.sessionId === id);
  const storedSessions = server.tables.sessions.filter(({ session }) => session.id === id);
  const findPhotoIndex = (bytes) => photos.findIndex((photo) => photo.equals(bytes));
  const acceptedChunks = server
    .listHandledRequests('appendPhotoChunk')
    .filter(({ status }) => status === 204);

  expect(await readSession(phone, id)).toMatchObject({ status: 'uploaded' });
  expect(storedSessions.map(({ points }) => points.length)).toEqual([25]);
  expect(storedPhotos.map(({ bytes }) => findPhotoIndex(bytes)).sort()).toEqual([0, 1]);
  expect(acceptedChunks).toHaveLength(2 * server.tables.photos.length);
}

/**
 * Runs an upload in a process that dies before its SQL statement number `statementIndex`. A
 * statement follows each request, so this also kills it after each reply. Returns whether it died.
 */
async function uploadUntilKilled(server, device, sessionId, statementIndex) {
  const connection = await device.openDatabase();
  let remainingCount = Infinity;
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = resolve));
  const interceptMethod = (name) => async (sql, parameters) => {
    if (remainingCount-- > 0) return connection[name](sql, parameters);
    reportKill(true);
    return new Promise(() => {});
  };
  const methodNames = ['execAsync', 'runAsync', 'getAllAsync'];
  const openDatabase = async () =>
    Object.fromEntries(methodNames.map((name) => [name, interceptMethod(name)]));

  const phone = await startPhone(server, null, { ...device, openDatabase });
  remainingCount = statementIndex;
  const wasKilled = await Promise.race([killed, uploadSession(phone, sessionId).then(() => false)]);

  // SQLite discards the open transaction of a process that dies; without one, this fails.
  await connection.execAsync('ROLLBACK').catch(() => undefined);
  device.clock.clearTimers();
  return wasKilled;
}

test('an upload completes exactly once when the app is killed at any step', async () => {
  const statusesAfterKill = new Set();
  for (let statementIndex = 0, wasKilled = true; wasKilled; statementIndex++) {
    const server = await startTestServer();
    const device = createTestDevice(server);
    const session = await storeSessionWithPhotos(
      await startPhone(server, server.seed.addUser(), device),
    );

    wasKilled = await uploadUntilKilled(server, device, session.id, statementIndex);
    const relaunched = await startPhone(server, null, device);
    const { status } = await readSession(relaunched, session.id);
    statusesAfterKill.add(status);
    // Only a press of Upload that was never stored has to be repeated.
    if (status === 'saved') await relaunched.sessionUploader.startUpload(session.id);
    await drainRequests(relaunched);

    await expectUploadedExactlyOnce(server, relaunched, session);
  }
  expect([...statusesAfterKill]).toEqual(['saved', 'uploading', 'uploaded']);
});

test.each([1, 2, 3, 4, 5])(
  'every upload completes exactly once under random delays, drops and 500s (seed %i)',
  async (seed) => {
    const server = await startTestServer();
    const phone = await startPhone(server, server.seed.addUser());
    const sessions = [];
    for (let index = 0; index < 4; index++) sessions.push(await storeSessionWithPhotos(phone));
    server.faults.addRandomFaults({ seed, probability: 0.5 });

    // As a rider would: Upload, then Retry on whatever has failed.
    for (let round = 0; round < 20; round++) {
      for (const { id } of sessions) await phone.sessionUploader.startUpload(id);
      await drainRequests(phone);
    }

    for (const session of sessions) await expectUploadedExactlyOnce(server, phone, session);
    expect(new Set(server.requestLog.map(({ fault }) => fault))).toEqual(
      new Set([null, 'delay', 'dropRequest', 'dropReply', 'serverError']),
    );
  },
);
