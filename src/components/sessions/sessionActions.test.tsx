import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  openDrawerScreen,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  createJpegBytes,
  createSteadyTrack,
  drainRequests,
  listChunkOffsets,
  readPhotos,
  storePhoto,
  storeSession,
} from '../../../dev/testing/sessionFixtures';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';

const KIB = 1024;
const SESSION_ID = '5f0f8f0e-7d0b-4c55-9a39-0c1f6f1d2a10';

async function openSession({ isSignedIn = true, photos = [], ...fields } = {}) {
  const server = await startTestServer();
  return renderApp({
    server,
    auth: isSignedIn ? server.seed.addUser() : undefined,
    path: `/session/${SESSION_ID}`,
    prepare: async (services) => {
      await storeSession(services, { id: SESSION_ID, ...fields });
      for (const photo of photos) await storePhoto(services, SESSION_ID, photo);
    },
  });
}

describe('Upload', () => {
  test('acceptance check 6: resumes a photo from the sent bytes after a cut at 50 %', async () => {
    const app = await openSession({ photos: [{ byteCount: 1024 * KIB }] });
    const { server, services } = app;
    server.faults.addFault('hang', { operation: 'appendPhotoChunk', skipCount: 2, count: 1 });
    await pressControl('Upload');
    await screen.findByRole('progressbar', { name: 'Uploading photo 1', value: { now: 50 } });
    await waitFor(() => expect(server.requestLog.at(-1).fault).toBe('hang'));

    setNetworkOnline(app, false);
    server.closeConnections();
    await screen.findByText('Waiting 50 %');
    await services.requestQueue.flushAll();
    setNetworkOnline(app, true);

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
    expect(listChunkOffsets(server)).toEqual([0, 256 * KIB, 512 * KIB, 768 * KIB]);
    expect(await readPhotos(services, SESSION_ID)).toMatchObject([{ uploadState: 'done' }]);
  });

  test('acceptance check 7: refuses a 40 s session with a message', async () => {
    const { server } = await openSession({ points: createSteadyTrack({ durationS: 40 }) });

    await pressControl('Upload');

    expect(await screen.findByText(/too short to upload/)).toBeOnTheScreen();
    expect(server.listHandledRequests('createSession')).toEqual([]);
  });

  test('acceptance check 8: puts a 15 m/s kite session on High Scores for Kite and All', async () => {
    await openSession({ points: createSteadyTrack({ speedMs: 15 }) });
    await pressControl('Upload');
    await screen.findByText('Uploaded');

    await pressControl('Back');
    await openDrawerScreen('High Scores');

    const name = /^Rank 1, You, 54.0 km\/h, Kite/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    await pressControl('All');
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows why the server refused the session', async () => {
    await openSession({ title: 'x'.repeat(61) });

    await pressControl('Upload');

    expect(await screen.findByText(/The server refused it as not valid/)).toBeOnTheScreen();
  });

  test('offers Retry for a photo that has used its attempts', async () => {
    const { server, services } = await openSession({ photos: [{}] });
    server.faults.addFault('serverError', { operation: 'appendPhotoChunk', count: 5 });
    await pressControl('Upload');
    await screen.findByText('Uploading…');
    await drainRequests(services);

    await pressControl('Retry photo 1');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  test('asks a guest to sign in', async () => {
    await openSession({ isSignedIn: false });

    await pressControl('Upload');

    expect(await screen.findByText('Sign in to upload')).toBeOnTheScreen();
  });
});

describe('Edit', () => {
  beforeEach(async () => {
    await openSession();
    await pressControl('Edit');
  });

  test('saves a new title and sport', async () => {
    await fillField('Title', '  Harbour runs ');
    await pressControl('Wind', 'radio');

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Harbour runs' });
    await pressControl('Back');
    await openDrawerScreen('My Sessions');
    expect(await screen.findByRole('button', { name: /^Harbour runs, Wind/ })).toBeOnTheScreen();
  });

  test('refuses a title of 61 characters', async () => {
    await fillField('Title', 'x'.repeat(61));

    await pressControl('Save');

    expect(await screen.findByText('Use at most 60 characters.')).toBeOnTheScreen();
  });

  test('keeps typed text when the sheet is closed by accident', async () => {
    await fillField('Title', 'Harbour runs');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Harbour runs')).toBeOnTheScreen();
  });
});

test('Delete removes the session and leaves its screen', async () => {
  const { services } = await openSession();

  await pressControl('Delete');
  await pressControl('Delete session');

  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  expect(await services.sessionLibrary.getSession(SESSION_ID)).toBeNull();
});

test('Delete warns that the phone has the only copy of a session whose upload failed', async () => {
  await openSession({ status: 'failed', uploadErrorCode: 'no_connection' });

  await pressControl('Delete');

  expect(await screen.findByText(/which has the only copy/)).toBeOnTheScreen();
});

describe('photos', () => {
  const photos = [{ fix: createSteadyTrack()[3] }, { fix: createSteadyTrack()[9] }];

  test('a pin opens its photo in the viewer', async () => {
    await openSession({ photos });

    await pressControl('Where photo 2 was taken');

    expect(await screen.findByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
  });

  test('the viewer moves to the next photo', async () => {
    await openSession({ photos });
    await pressControl('Photo 1');

    await pressControl('Next photo');

    expect(await screen.findByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
  });

  test('the viewer removes a photo after confirmation', async () => {
    await openSession({ photos });
    await pressControl('Photo 2');

    await pressControl('Remove photo');
    await pressControl('Remove from session');

    expect(await screen.findByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
  });

  test('the viewer leads back to the session after its last photo is removed', async () => {
    await openSession({ photos: [{}] });
    await pressControl('Photo 1');
    await pressControl('Remove photo');
    await pressControl('Remove from session');

    await pressControl('Back to the session');

    expect(await screen.findByRole('button', { name: 'Upload' })).toBeOnTheScreen();
  });

  test('the viewer says so when the photos cannot be read', async () => {
    await renderApp({
      path: `/session/${SESSION_ID}/photos`,
      prepare: async (services) => {
        await storeSession(services, { id: SESSION_ID });
        await services.database.run('DROP TABLE photos');
      },
    });

    expect(await screen.findByText('Couldn’t load the photos')).toBeOnTheScreen();
  });

  test("another phone's photo loads after a failed download is retried", async () => {
    const server = await startTestServer();
    const auth = server.seed.addUser();
    const { id } = server.seed.addSession(auth.user.id, { title: 'Harbour runs' });
    server.seed.addPhoto(auth.user.id, id, createJpegBytes());
    server.faults.addFault('dropRequest', { operation: 'getPhoto' });
    await renderApp({ server, auth, path: '/sessions' });
    await pressControl(/^Harbour runs/);
    await pressControl('Photo 1, uploaded');
    await screen.findByText('Couldn’t load this photo');

    server.faults.clearFaults();
    await pressControl('Try again');

    expect(await screen.findByLabelText('Session photo')).toBeOnTheScreen();
  });
});
