import { screen, waitFor } from '@testing-library/react-native';

import { SEEDED_PASSWORD } from '../../../dev/fake-server/requestBodies';
import {
  fillField,
  openDrawerScreen,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';

const EMAIL = 'mara@example.com';

async function launchSignedOut() {
  const server = await startTestServer();
  const auth = server.seed.addUser({ email: EMAIL, displayName: 'Mara', units: 'imperial' });
  return { ...(await renderApp({ server, isGuest: false })), auth };
}

async function submitSignIn(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function submitSignUp({ displayName = 'Jonas', email = 'jonas@example.com' } = {}) {
  await pressControl('Create account');
  await fillField('Display name', displayName);
  await fillField('E-mail', email);
  await fillField('Password', 'wind and waves');
  await pressControl('Sign up');
}

const findTrackScreen = () => screen.findByRole('heading', { name: 'Track' });

test('opens Track after a sign-in with stray spaces and capitals', async () => {
  await launchSignedOut();

  await submitSignIn(' Mara@Example.com ', SEEDED_PASSWORD);

  expect(await findTrackScreen()).toBeOnTheScreen();
});

test('takes over the settings of the account at sign-in', async () => {
  await launchSignedOut();
  await submitSignIn(EMAIL, SEEDED_PASSWORD);

  await openDrawerScreen('Settings');

  expect(await screen.findByRole('button', { name: 'Units: Imperial' })).toBeOnTheScreen();
});

test('shows a wrong password on the form', async () => {
  await launchSignedOut();

  await submitSignIn(EMAIL, 'not my password');

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});

test('says "No connection" and still lets a guest in', async () => {
  setNetworkOnline(await launchSignedOut(), false);
  await submitSignIn(EMAIL, SEEDED_PASSWORD);
  await screen.findByText('No connection');

  await pressControl('Continue as guest');

  expect(await findTrackScreen()).toBeOnTheScreen();
});

test('opens Track after a sign-up', async () => {
  await launchSignedOut();

  await submitSignUp();

  expect(await findTrackScreen()).toBeOnTheScreen();
});

test('shows a duplicate e-mail on the sign-up form', async () => {
  await launchSignedOut();

  await submitSignUp({ email: EMAIL });

  expect(await screen.findByText('An account with this e-mail already exists.')).toBeOnTheScreen();
});

test('refuses a two-character name without a request', async () => {
  const { server } = await launchSignedOut();

  await submitSignUp({ displayName: 'Jo' });

  expect(await screen.findByText('Use 3 to 24 characters.')).toBeOnTheScreen();
  expect(server.requestLog).toEqual([]);
});

test('opens offline with a stored sign-in', async () => {
  const server = await startTestServer();
  const app = await renderApp({ server, auth: server.seed.addUser({ displayName: 'Mara' }) });
  screen.unmount();
  setNetworkOnline(app, false);

  await renderApp({ device: app.device, isGuest: false, path: '/settings' });

  expect(screen.getByRole('button', { name: 'Profile name: Mara' })).toBeOnTheScreen();
});

test('shows a wrong reset code beside its field', async () => {
  await launchSignedOut();
  await fillField('E-mail', EMAIL);
  await pressControl('Forgot password?');
  await pressControl('Send code');

  await fillField('Code', '00000000');
  await fillField('New password', 'a fresh breeze');
  await pressControl('Set new password');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('asks for the password again after the token is revoked', async () => {
  const server = await startTestServer();
  const auth = server.seed.addUser();
  server.seed.revokeTokens(auth.user.id);
  await renderApp({ server, auth });
  await pressControl('Sign in');

  await fillField('Password', SEEDED_PASSWORD);
  await pressControl('Sign in');

  await findTrackScreen();
  await waitFor(() => expect(screen.queryByText('Signed out')).toBeNull());
});

test('reports a sign-in that fails on the phone', async () => {
  const { device } = await launchSignedOut();
  const failure = new Error('Keychain failure');
  jest.spyOn(device.secureStorage, 'setItem').mockRejectedValue(failure);

  await submitSignIn(EMAIL, SEEDED_PASSWORD);

  await waitFor(() => expect(device.crashReporter.reportError).toHaveBeenCalledWith(failure));
});

test('gives a screen reader the error of a field', async () => {
  await launchSignedOut();

  await submitSignIn(EMAIL, '');

  expect(await screen.findByHintText('Enter your password.')).toBe(
    screen.getByLabelText('Password'),
  );
});
