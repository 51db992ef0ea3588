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

test('starts editing from a name that was changed on another phone', async () => {
  const { services, getServerRow } = await openSettings({ displayName: 'Mara' });
  getServerRow().user.displayName = 'Mara L';
  await services.settings.refresh();

  await pressControl('Profile name: Mara L');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Mara L');
});

test('keeps a typed name when its sheet is closed', async () => {
  await openSettings();
  await pressControl(/^Profile name/);
  await fillField('Display name', 'Åsa');
  await pressControl('Close');

  await pressControl(/^Profile name/);

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Åsa');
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

test('shows a sign-out that could not be stored', async () => {
  const { device } = await openSettings();
  jest.spyOn(device.secureStorage, 'setItem').mockRejectedValue(new Error('Keychain failure'));

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});
