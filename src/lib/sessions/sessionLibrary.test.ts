import { SEEDED_PASSWORD } from '../../../dev/fake-server/requestBodies';
import {
  createSteadyTrack,
  readPhotos,
  readSession,
  startPhone,
  storePhoto,
  storeSession,
  uploadSession,
} from '../../../dev/testing/sessionFixtures';
import { waitUntil } from '../../../dev/testing/testRide';
import { signInAs, startTestServer } from '../../../dev/testing/testServer';
import { deleteAccount, signOut } from '../account/accountActions';
import { readSessionPage } from './sessionMonths';
import { decodeThumbnailPolyline } from './thumbnailPolyline';
import { listTrackPoints } from './trackPointRepository';

const points = createSteadyTrack({ durationS: 120, speedMs: 15 });
let server, auth, phone, library, sessionId;

beforeEach(async () => {
  server = await startTestServer();
  auth = server.seed.addUser();
  phone = await startPhone(server, auth);
  library = phone.sessionLibrary;
  sessionId = await storeSession(phone, { points });
});

describe('trimming', () => {
  const trimToPoints = (first, last) =>
    library.trimSession(sessionId, points[first].timestampMs, points[last].timestampMs);

  test('limits the times, statistics, thumbnail and points to the kept part', async () => {
    await trimToPoints(4, 20);

    const session = await readSession(phone, sessionId);
    expect(session).toMatchObject({
      startedAtMs: points[4].timestampMs,
      endedAtMs: points[20].timestampMs,
      distanceM: expect.closeTo(1200),
    });
    expect(decodeThumbnailPolyline(session.thumbnailPolyline)).toHaveLength(17);
    expect(await listTrackPoints(phone.database, session)).toEqual(points.slice(4, 21));
  });

  test('can be undone after several trims', async () => {
    const original = await readSession(phone, sessionId);
    await storePhoto(phone, sessionId, { fix: points[0] });
    await trimToPoints(4, 20);
    await trimToPoints(8, 22);

    await library.undoTrim(sessionId);

    expect(await readSession(phone, sessionId)).toEqual(original);
    expect(await readPhotos(phone, sessionId)).toHaveLength(1);
  });

  test('cannot be undone once Upload has been pressed', async () => {
    await trimToPoints(4, 20);
    await uploadSession(phone, sessionId);

    await expect(library.undoTrim(sessionId)).rejects.toThrow('status=uploaded');
  });

  test('rejects an end before the start', async () => {
    await expect(trimToPoints(20, 4)).rejects.toThrow(RangeError);
  });
});

test('a change of sport recomputes the statistics', async () => {
  await library.editSession(sessionId, { title: 'Too fast to run', sport: 'run' });

  expect(await readSession(phone, sessionId)).toMatchObject({ distanceM: 0, maxSpeedMs: 0 });
});

test("another account can neither see nor delete the first one's session", async () => {
  await signOut(phone);
  await signInAs(phone, server.seed.addUser());

  await library.deleteSession(sessionId);

  expect(await library.getSession(sessionId)).toBeNull();
  expect(await readSession(phone, sessionId)).not.toBeNull();
});

test("deleting the account removes its sessions and files, and keeps a guest's", async () => {
  await storePhoto(phone, sessionId);
  const guestId = await storeSession(phone, { ownerId: null });
  await storePhoto(phone, guestId);

  await deleteAccount(phone, SEEDED_PASSWORD);

  expect(await phone.database.getAll('SELECT id FROM sessions')).toEqual([{ id: guestId }]);
  expect(phone.device.files.contents.size).toBe(1);
});

test('a late reply to an account deletion leaves the next user and their sessions', async () => {
  server.faults.addFault('hang', { operation: 'deleteMe' });
  const deletion = deleteAccount(phone, SEEDED_PASSWORD);
  await waitUntil(() => expect(server.requestLog.at(-1)?.operation).toBe('deleteMe'));
  await phone.account.signOut();
  const nextAuth = server.seed.addUser();
  await signInAs(phone, nextAuth);
  const nextSessionId = await storeSession(phone);

  server.faults.releaseHungRequests();
  await deletion;

  expect(await phone.database.getAll('SELECT id FROM sessions')).toEqual([{ id: nextSessionId }]);
  expect(phone.account.getUserId()).toBe(nextAuth.user.id);
});

test('a photo file that could not be deleted is deleted later', async () => {
  await storePhoto(phone, sessionId);
  jest.spyOn(phone.device.files, 'deleteFile').mockRejectedValueOnce(new Error('I/O error'));
  await library.deleteSession(sessionId);

  await library.deleteOrphanedPhotoFiles();

  expect(phone.device.files.contents.size).toBe(0);
});

test("a deletion is announced only once the session's files are deleted", async () => {
  await storePhoto(phone, sessionId);
  const fileCounts = [];
  library.lastChange.subscribe(() => fileCounts.push(phone.device.files.contents.size));

  await library.deleteSession(sessionId);

  expect(fileCounts).toEqual([0]);
});

describe('a page of sessions', () => {
  test("has the whole month's totals when it ends inside the month", async () => {
    await storeSession(phone, { points });

    const page = await readSessionPage(phone.database, auth.user.id, 1);

    expect(page).toMatchObject({
      hasMore: true,
      months: [
        {
          sessions: [expect.anything()],
          totals: { sessionCount: 2, distanceM: expect.closeTo(3600), durationS: 240 },
        },
      ],
    });
  });

  test('reads no track points', async () => {
    await phone.database.run('DROP TABLE track_points');
    await phone.database.run('DROP TABLE packed_tracks');

    const page = await readSessionPage(phone.database, auth.user.id, 20);

    expect(page.months[0].sessions).toHaveLength(1);
  });
});
