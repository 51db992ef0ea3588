import { screen, waitFor } from '@testing-library/react-native';

import { themes } from '@/constants/theme';

import { SEEDED_PASSWORD } from '../../../dev/fake-server/requestBodies';
import { fillField, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';

async function openSettings(settings = {}) {
  const server = await startTestServer();
  const auth = server.seed.addUser(settings);
  const app = await renderApp({ server, auth, path: '/settings' });
  return { ...app, auth, getServerRow: () => server.tables.users.get(auth.user.id) };
}

test('lets a guest fix the theme', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Theme: System');
  await pressControl('Dark', 'radio');

  await screen.findByRole('button', { name: 'Theme: Dark' });
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: themes.dark.colors.text,
  });
});

test('lists an offline change as waiting', async () => {
  setNetworkOnline(await openSettings(), false);

  await pressControl('Speed in knots', 'switch');

  expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Speed in knots' })).toBeChecked();
});

test('sends an offline change after reconnecting', async () => {
  const app = await openSettings();
  setNetworkOnline(app, false);
  await pressControl('Battery warning: 20 %');
  await pressControl('30 %', 'radio');
  await app.services.requestQueue.flushAll();

  setNetworkOnline(app, true);

  await waitFor(() => expect(app.getServerRow().user.batteryWarnPct).toBe(30));
});

test('picks up a change from another phone on returning to the foreground', async () => {
  const { device, getServerRow } = await openSettings();
  device.lifecycle.foreground.set(false);
  getServerRow().user.units = 'imperial';

  device.lifecycle.foreground.set(true);

  expect(await screen.findByRole('button', { name: 'Units: Imperial' })).toBeOnTheScreen();
});

test('saves a trimmed profile name', async () => {
  const { getServerRow } = await openSettings();

  await pressControl(/^Profile name/);
  await fillField('Display name', '  Åsa Öberg ');
  await pressControl('Save');

  await waitFor(() => expect(getServerRow().user.displayName).toBe('Åsa Öberg'));
});

test('offers no follow link while it is off', async () => {
  await openSettings({ publicFollow: false });

  expect(screen.queryByText('Share follow link')).toBeNull();
});

test('shares the follow link once it is on', async () => {
  const { device, getServerRow } = await openSettings();

  await pressControl('Public follow link', 'switch');
  await pressControl('Share follow link');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(getServerRow().user.followUrl),
  );
});

test('revokes the token at sign-out', async () => {
  const { server } = await openSettings();

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
  await waitFor(() => expect(server.tables.tokens.size).toBe(0));
});

test('refuses sign-out while recording', async () => {
  const { services, auth } = await openSettings();

  await services.recorder.startRecording('kite', auth.user.id);

  expect(await screen.findByRole('button', { name: 'Sign out', disabled: true })).toBeOnTheScreen();
});

test('changes the password', async () => {
  const { getServerRow } = await openSettings();
  await pressControl('Change password');

  await fillField('Current password', SEEDED_PASSWORD);
  await fillField('New password', 'a fresh breeze');
  await pressControl('Change password');

  await screen.findByText('Password changed');
  expect(getServerRow().password).toBe('a fresh breeze');
});

test('keeps the account when the deletion password is wrong', async () => {
  const { getServerRow } = await openSettings();
  await pressControl('Delete account');

  await fillField('Password', 'not my password');
  await pressControl('Delete my account');

  expect(await screen.findByText('That password is not correct.')).toBeOnTheScreen();
  expect(getServerRow()).toBeDefined();
});

test('removes the sessions of a deleted account from the phone', async () => {
  const { server, auth, services } = await openSettings();
  const listSessionRows = () => services.database.getAll('SELECT id FROM sessions');
  server.seed.addSession(auth.user.id);
  await services.synchronize();
  await waitFor(async () => expect(await listSessionRows()).toHaveLength(1));
  await pressControl('Delete account');

  await fillField('Password', SEEDED_PASSWORD);
  await pressControl('Delete my account');

  await screen.findByRole('button', { name: 'Continue as guest' });
  expect(await listSessionRows()).toEqual([]);
});
