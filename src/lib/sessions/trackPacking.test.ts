import {
  createSteadyTrack,
  readSession,
  startPhone,
  storeSession,
} from '../../../dev/testing/sessionFixtures';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { emitFixes } from '../../../dev/testing/testRide';
import { saveRecording, startRecording } from '../recording/recordingActions';
import { MIGRATIONS } from '../storage/migrations';
import { createLocalSession } from './localSession';
import { insertSession } from './sessionRepository';
import { insertTrackPoints, listRecordedPoints, listTrackPoints } from './trackPointRepository';

const listRows = ({ database }) => database.getAll('SELECT * FROM track_points');

describe('a recording', () => {
  let phone;

  beforeEach(async () => {
    phone = await startPhone(null, null, createTestDevice());
    phone.device.location.defineTask(phone.handleFixes);
    await startRecording(phone);
    await emitFixes(phone.device, 5);
  });

  test('is not packed while it runs', async () => {
    await phone.sessionLibrary.packFinishedTracks();

    expect(await listRows(phone)).toHaveLength(5);
  });

  test('is packed with all its points when it is saved', async () => {
    const { id } = phone.recorder.state.get().session;
    const points = await listRecordedPoints(phone.database, id);

    await saveRecording(phone);

    expect(await listRows(phone)).toEqual([]);
    expect(await listRecordedPoints(phone.database, id)).toEqual(points);
  });
});

describe('a trimmed session in a database of schema version 1', () => {
  const points = createSteadyTrack({ durationS: 3600 });
  const session = createLocalSession({
    id: 'version-1',
    ownerId: null,
    sport: 'kite',
    title: 'Evening race',
    status: 'saved',
    startedAtMs: points[4].timestampMs,
    endedAtMs: points[20].timestampMs,
    recordedStartedAtMs: points[0].timestampMs,
    recordedEndedAtMs: points.at(-1).timestampMs,
  });
  let phone;

  beforeEach(async () => {
    const device = createTestDevice();
    const connection = await device.openDatabase();
    await connection.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
    const executor = { run: connection.runAsync };
    await insertSession(executor, session);
    await insertTrackPoints(executor, session.id, points);
    phone = await startPhone(null, null, device);
  });

  test('opens before it is packed', async () => {
    const stored = await readSession(phone, session.id);

    expect(await listTrackPoints(phone.database, stored)).toEqual(points.slice(4, 21));
  });

  test('is packed with the points outside its trim', async () => {
    await phone.sessionLibrary.packFinishedTracks();

    expect(await listRows(phone)).toEqual([]);
    expect(await listRecordedPoints(phone.database, session.id)).toEqual(points);
  });

  test('is not packed by the Save of another session', async () => {
    await startRecording(phone);

    await saveRecording(phone);

    expect(await listRows(phone)).toHaveLength(points.length);
  });

  test('keeps its points when the packed track cannot be written', async () => {
    await phone.database.run('DROP TABLE packed_tracks');

    await phone.sessionLibrary.packFinishedTracks();

    expect(await listRecordedPoints(phone.database, session.id)).toEqual(points);
  });
});

test('a session without points stores no BLOB', async () => {
  const phone = await startPhone(null, null, createTestDevice());

  await storeSession(phone, { points: [], startedAtMs: 0, endedAtMs: 90_000 });

  expect(await phone.database.getAll('SELECT * FROM packed_tracks')).toEqual([]);
});

test('deleting a session deletes its packed track', async () => {
  const phone = await startPhone(null, null, createTestDevice());

  await phone.sessionLibrary.deleteSession(await storeSession(phone));

  expect(await phone.database.getAll('SELECT * FROM packed_tracks')).toEqual([]);
});
