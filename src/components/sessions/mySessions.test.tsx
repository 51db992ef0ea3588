import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SEEDED_PASSWORD } from '../../../dev/fake-server/requestBodies';
import {
  fillField,
  openDrawerScreen,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { readSession, storeSession } from '../../../dev/testing/sessionFixtures';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';

const EMPTY_TEXT = 'No sessions yet – tap Start.';
const path = '/sessions';

const findRow = (name) => screen.findByRole('button', { name });

function storeSessionAt(services, time, fields = {}) {
  const startedAtMs = Date.parse(time);
  return storeSession(services, { startedAtMs, endedAtMs: startedAtMs + 3_600_000, ...fields });
}

async function startServerWithSession() {
  const server = await startTestServer();
  const auth = server.seed.addUser();
  server.seed.addSession(auth.user.id, { title: 'Harbour runs' });
  return { server, auth };
}

async function deleteRow(title) {
  await pressControl(`Delete ${title}`);
  await pressControl('Delete session');
}

test('acceptance check 1: a guest on a fresh install sees the empty state', async () => {
  await renderApp();

  await openDrawerScreen('My Sessions');

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('lists local and uploaded sessions with sport, date, distance and status', async () => {
  await renderApp({ ...(await startServerWithSession()), path, prepare: storeSession });

  expect(await findRow('Evening race, Kite, Yesterday, 17:21, 1.20 km, Saved')).toBeOnTheScreen();
  expect(await findRow(/^Harbour runs, Kite, Today, 13:00, .+, Uploaded$/)).toBeOnTheScreen();
});

test('field case 16: a session at 2024-12-31T23:00Z is under January 2025 in Paris', async () => {
  await renderApp({ path, prepare: (services) => storeSessionAt(services, '2024-12-31T23:00Z') });

  expect(await screen.findByRole('heading', { name: 'January 2025' })).toBeOnTheScreen();
});

test("shows each month's totals", async () => {
  await renderApp({
    path,
    prepare: async (services) => {
      for (const day of ['06-01', '05-31', '05-01']) {
        await storeSessionAt(services, `2026-${day}T10:00Z`);
      }
    },
  });

  expect(await screen.findByLabelText('Distance this month: 1.2 km')).toBeOnTheScreen();
  expect(screen.getByText('2 sessions · 2.4 km · 2:00 h')).toBeOnTheScreen();
});

test('acceptance check 11: a deleted session leaves My Sessions and High Scores', async () => {
  const { server, auth } = await startServerWithSession();
  server.seed.addSession(server.seed.addUser({ displayName: 'Jonas' }).user.id, { speedMs: 5 });
  await renderApp({ server, auth, path: '/high-scores' });
  await findRow(/^Rank 1, You/);
  await openDrawerScreen('My Sessions');

  await deleteRow('Harbour runs');

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  await openDrawerScreen('High Scores');
  expect(await findRow(/^Rank 1, Jonas/)).toBeOnTheScreen();
  expect(screen.queryByText('You')).toBeNull();
});

test('keeps a session when its deletion is cancelled', async () => {
  await renderApp({ path, prepare: storeSession });
  fireEvent(await findRow(/^Evening race/), 'longPress');

  await pressControl('Cancel');

  expect(await findRow(/^Evening race/)).toBeOnTheScreen();
});

test('counts a deletion that waits for a connection', async () => {
  const app = await renderApp({ ...(await startServerWithSession()), path, prepare: storeSession });
  await findRow(/^Harbour runs/);
  setNetworkOnline(app, false);

  await deleteRow('Harbour runs');

  expect(await screen.findByText(/1 change waiting to be sent/)).toBeOnTheScreen();
});

test('does not call the list empty when the uploaded sessions cannot be loaded', async () => {
  const { server, auth } = await startServerWithSession();
  server.faults.addFault('serverError', { operation: 'listSessions' });
  await renderApp({ server, auth, path });
  await screen.findByText('Couldn’t load your uploaded sessions');

  server.faults.clearFaults();
  await pressControl('Try again');

  expect(await findRow(/^Harbour runs/)).toBeOnTheScreen();
});

test("hides another account's sessions", async () => {
  await renderApp({ path, prepare: (services) => storeSession(services, { ownerId: 'other' }) });

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

describe('after a guest with a session signs in', () => {
  let app, auth, sessionId;

  beforeEach(async () => {
    const server = await startTestServer();
    auth = server.seed.addUser();
    app = await renderApp({ server, path: '/sign-in' });
    sessionId = await storeSession(app.services);
    await fillField('E-mail', auth.user.email);
    await fillField('Password', SEEDED_PASSWORD);
    await pressControl('Sign in');
    await screen.findByText('Add to your account?');
  });

  async function answerOffer(label) {
    await pressControl(label);
    await waitFor(() => expect(screen.queryByText('Add to your account?')).toBeNull());
    return readSession(app.services, sessionId);
  }

  test('Add gives it to the account without uploading it', async () => {
    expect(await answerOffer('Add 1 session')).toMatchObject({
      ownerId: auth.user.id,
      status: 'saved',
    });
  });

  test('Not now leaves it without an owner', async () => {
    expect(await answerOffer('Not now')).toMatchObject({ ownerId: null });
  });
});
