import {
  createSteadyTrack,
  drainRequests,
  readPhotos,
  readSession,
  startPhone,
  storePhoto,
  storeSession,
  uploadSession,
} from '../../../dev/testing/sessionFixtures';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';
import { listVisibleSessions, updateSession } from './sessionRepository';
import { listRecordedPoints } from './trackPointRepository';

let server, auth, firstPhone, secondPhone, sessionId, photoBytes;

beforeEach(async () => {
  server = await startTestServer();
  auth = server.seed.addUser();
  firstPhone = await startPhone(server, auth);
  secondPhone = await startPhone(server, auth);
  sessionId = await storeSession(firstPhone);
  photoBytes = await storePhoto(firstPhone, sessionId, { fix: createSteadyTrack()[3] });
  await uploadSession(firstPhone, sessionId);
  await refreshSessions(secondPhone);
});

const refreshSessions = (phone) => phone.sessionDownloader.refreshSessions(0);
const setOnline = ({ device }, isOnline) => setNetworkOnline({ device, server }, isOnline);

/** Refreshes with a reply that the server produced before `change` ran. */
async function refreshWithStaleReply(phone, change) {
  const { account } = phone;
  const sendRequest = account.sendRequest.bind(account);
  jest.spyOn(account, 'sendRequest').mockImplementationOnce(async (...parameters) => {
    const reply = await sendRequest(...parameters);
    await change();
    await drainRequests(phone);
    return reply;
  });
  await refreshSessions(phone);
}

test('a second phone lists the session as the first does', async () => {
  const expected = { ...(await readSession(firstPhone, sessionId)), needsDownload: true };

  expect(await readSession(secondPhone, sessionId)).toEqual(expected);
});

test('a second phone keeps the track and photo that it has opened', async () => {
  await secondPhone.sessionDownloader.downloadDetail(sessionId);
  const [photo] = await readPhotos(secondPhone, sessionId);
  await secondPhone.photoStore.getPhotoUri(photo.id);

  setOnline(secondPhone, false);
  const uri = await secondPhone.photoStore.getPhotoUri(photo.id);

  expect(Buffer.from(secondPhone.device.files.getBytes(uri))).toEqual(photoBytes);
  expect(await listRecordedPoints(secondPhone.database, sessionId)).toEqual(createSteadyTrack());
});

test('every page of the list is fetched', async () => {
  for (let index = 0; index < 250; index++) {
    server.seed.addSession(auth.user.id, { startedAtMs: index * 3_600_000 + 1e12 });
  }

  await refreshSessions(secondPhone);

  expect(await listVisibleSessions(secondPhone.database, auth.user.id)).toHaveLength(251);
});

test('a recent list is not fetched again', async () => {
  await secondPhone.sessionDownloader.refreshSessions();

  expect(server.listHandledRequests('listSessions')).toHaveLength(1);
});

test('an edit made offline reaches the other phone', async () => {
  setOnline(firstPhone, false);
  await firstPhone.sessionLibrary.editSession(sessionId, { title: 'Renamed', sport: 'kite' });

  setOnline(firstPhone, true);
  await drainRequests(firstPhone);
  await refreshSessions(secondPhone);

  expect(await readSession(secondPhone, sessionId)).toMatchObject({ title: 'Renamed' });
});

test("two phones' edits of different fields both survive", async () => {
  await firstPhone.sessionLibrary.editSession(sessionId, { title: 'Renamed', sport: 'kite' });
  await secondPhone.sessionLibrary.editSession(sessionId, { title: 'Evening race', sport: 'wind' });
  await Promise.all([drainRequests(firstPhone), drainRequests(secondPhone)]);

  await refreshSessions(firstPhone);

  expect(await readSession(firstPhone, sessionId)).toMatchObject({
    title: 'Renamed',
    sport: 'wind',
  });
});

test('a pending edit survives a refresh', async () => {
  server.faults.addFault('serverError', { operation: 'updateSession' });
  await secondPhone.sessionLibrary.editSession(sessionId, { title: 'Renamed', sport: 'kite' });

  await refreshSessions(secondPhone);

  expect(await readSession(secondPhone, sessionId)).toMatchObject({ title: 'Renamed' });
});

test('an edit survives a list that predates it', async () => {
  await refreshWithStaleReply(secondPhone, () =>
    secondPhone.sessionLibrary.editSession(sessionId, { title: 'Renamed', sport: 'kite' }),
  );

  expect(await readSession(secondPhone, sessionId)).toMatchObject({ title: 'Renamed' });
});

test('an upload survives a list that predates it', async () => {
  const newId = await storeSession(firstPhone);

  await refreshWithStaleReply(firstPhone, () => firstPhone.sessionUploader.startUpload(newId));

  expect(await readSession(firstPhone, newId)).toMatchObject({ status: 'uploaded' });
});

test('a deleted session is not restored by a list that predates the deletion', async () => {
  await refreshWithStaleReply(secondPhone, () =>
    secondPhone.sessionLibrary.deleteSession(sessionId),
  );

  expect(await readSession(secondPhone, sessionId)).toBeNull();
});

test('a deletion made offline removes the session and its files from the other phone', async () => {
  setOnline(secondPhone, false);
  await secondPhone.sessionLibrary.deleteSession(sessionId);

  setOnline(secondPhone, true);
  await drainRequests(secondPhone);
  await refreshSessions(firstPhone);

  expect(await readSession(firstPhone, sessionId)).toBeNull();
  expect(firstPhone.device.files.contents.size).toBe(0);
});

test('a session that the server has lost can be uploaded again with its photo', async () => {
  Object.assign(server.tables, { sessions: [], photos: [] });

  await refreshSessions(firstPhone);
  await uploadSession(firstPhone, sessionId);

  expect(server.tables.sessions[0].points).toHaveLength(createSteadyTrack().length);
  expect(server.tables.photos[0].bytes).toEqual(photoBytes);
});

test('a download keeps the points that the recording phone has trimmed off', async () => {
  const points = createSteadyTrack();
  const id = await storeSession(firstPhone, { points });
  await firstPhone.sessionLibrary.trimSession(id, -Infinity, points[12].timestampMs);
  await uploadSession(firstPhone, id);
  await updateSession(firstPhone.database, id, { needsDownload: true });

  await firstPhone.sessionDownloader.downloadDetail(id);

  expect(await listRecordedPoints(firstPhone.database, id)).toEqual(points);
});

test('a lost session leaves the list of a phone that never held its track', async () => {
  Object.assign(server.tables, { sessions: [], photos: [] });

  await refreshSessions(secondPhone);

  expect(await readSession(secondPhone, sessionId)).toBeNull();
});

test('a failed refresh deletes nothing', async () => {
  server.faults.addFault('serverError');

  await expect(refreshSessions(firstPhone)).rejects.toMatchObject({ status: 500 });

  expect(await readSession(firstPhone, sessionId)).not.toBeNull();
});

test('a photo that one phone removes disappears from the other', async () => {
  await secondPhone.sessionDownloader.downloadDetail(sessionId);
  await firstPhone.photoStore.deletePhoto((await readPhotos(firstPhone, sessionId))[0]);
  await drainRequests(firstPhone);

  await refreshSessions(secondPhone);
  await secondPhone.sessionDownloader.downloadDetail(sessionId);

  expect(await readPhotos(secondPhone, sessionId)).toEqual([]);
});

test("a phone without the points takes the server's statistics after a change of sport", async () => {
  const { id } = server.seed.addSession(auth.user.id, { speedMs: 15 });
  await refreshSessions(secondPhone);

  await secondPhone.sessionLibrary.editSession(id, { title: 'Too fast to run', sport: 'run' });
  await drainRequests(secondPhone);

  expect(await readSession(secondPhone, id)).toMatchObject({ distanceM: 0, pointCount: 25 });
});
