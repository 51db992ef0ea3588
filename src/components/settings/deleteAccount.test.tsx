import { screen } from '@testing-library/react-native';

import { SEEDED_PASSWORD } from '../../../dev/fake-server/requestBodies';
import { fillField, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeSession } from '../../../dev/testing/sessionFixtures';
import { startTestServer } from '../../../dev/testing/testServer';

/** Settings of a user with one session that is not uploaded. */
async function openSettings({ isTokenRevoked = false } = {}) {
  const server = await startTestServer();
  const auth = server.seed.addUser();
  if (isTokenRevoked) server.seed.revokeTokens(auth.user.id);
  const app = await renderApp({ server, auth, path: '/settings', prepare: storeSession });
  if (isTokenRevoked) await screen.findByText('Signed out');
  const listSessionRows = () => app.services.database.getAll('SELECT id FROM sessions');
  return { ...app, auth, listSessionRows };
}

async function submitDeletion(password = SEEDED_PASSWORD) {
  await pressControl('Delete account');
  await fillField('Password', password);
  await pressControl('Delete my account');
}

const findSignInScreen = () => screen.findByRole('button', { name: 'Continue as guest' });
const findRemovalOffer = () => screen.findByText('Already deleted?');

test('keeps the account when the password is wrong', async () => {
  const { server, auth } = await openSettings();

  await submitDeletion('not my password');

  expect(await screen.findByText('That password is not correct.')).toBeOnTheScreen();
  expect(server.tables.users.has(auth.user.id)).toBe(true);
});

test('removes the sessions of a deleted account from the phone', async () => {
  const { listSessionRows } = await openSettings();

  await submitDeletion();

  await findSignInScreen();
  expect(await listSessionRows()).toEqual([]);
});

test('keeps the sessions when the request is lost', async () => {
  const { server, listSessionRows } = await openSettings();
  server.faults.addFault('dropRequest', { operation: 'deleteMe' });

  await submitDeletion();

  await screen.findByText('No connection');
  expect(await listSessionRows()).toHaveLength(1);
});

describe('when the reply is lost', () => {
  async function deleteWithoutReply() {
    const app = await openSettings();
    app.server.faults.addFault('dropReply', { operation: 'deleteMe' });
    await submitDeletion();
    await pressControl('Remove sessions');
    return app;
  }

  it('keeps the sessions while it asks for confirmation', async () => {
    const { listSessionRows } = await deleteWithoutReply();

    await screen.findByText('1 session not uploaded yet');

    expect(await listSessionRows()).toHaveLength(1);
  });

  it('removes the sessions after confirmation', async () => {
    const { listSessionRows } = await deleteWithoutReply();

    await pressControl('Yes, remove them');

    await findSignInScreen();
    expect(await listSessionRows()).toEqual([]);
  });
});

describe('with a rejected token', () => {
  it('offers the removal from the sign-in form', async () => {
    await openSettings({ isTokenRevoked: true });

    await pressControl('Sign in');
    await pressControl('I deleted this account');

    expect(await findRemovalOffer()).toBeOnTheScreen();
  });

  it('offers the removal before a sign-out', async () => {
    await openSettings({ isTokenRevoked: true });

    await pressControl('Sign out');
    await pressControl('Remove');

    expect(await findRemovalOffer()).toBeOnTheScreen();
  });

  it('lists the requests that the removal would drop', async () => {
    const { services } = await openSettings({ isTokenRevoked: true });
    await services.settings.update({ liveVisibility: 'friends' });

    await pressControl('Delete account');
    await pressControl('Remove sessions');

    expect(await screen.findByText('Will never be sent')).toBeOnTheScreen();
  });

  it('refuses the removal while recording', async () => {
    const { services, auth } = await openSettings({ isTokenRevoked: true });
    await pressControl('Delete account');

    await services.recorder.startRecording('kite', auth.user.id);

    expect(
      await screen.findByRole('button', { name: 'Remove sessions', disabled: true }),
    ).toBeOnTheScreen();
  });
});
