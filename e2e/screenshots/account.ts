import { TEST_PASSWORD } from '../../dev/seed/apiUser';
import { fillField } from '../support/formActions';
import { defineScene, expect } from '../support/scene';
import { closeSheet, pressButton, startRecording } from '../support/trackActions';

const LONG_NAME = 'Maximiliane Wolkenstein!';

defineScene('auth-reset-code-refused', async ({ launchApp, createUser, captureState }) => {
  const { email } = (await createUser('Mara Lindqvist')).auth.user;
  const app = await launchApp();
  const { page } = app;
  await expect(page.getByRole('heading', { name: 'Gustline' })).toBeVisible();
  await captureState(page, 'auth-sign-in');

  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'not my password');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('don’t match')).toBeVisible();
  await captureState(page, 'auth-sign-in-refused');

  await app.updateSettings({ network: 'offline' });
  await pressButton(page, 'Sign in');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureState(page, 'auth-sign-in-offline');
  await app.updateSettings({ network: 'online' });

  await pressButton(page, 'Forgot password?');
  await captureState(page, 'auth-reset-request');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureState(page, 'auth-reset-code');

  await fillField(page, 'Code', '00000000');
  await fillField(page, 'New password', 'a fresh breeze');
  await pressButton(page, 'Set new password');
  await expect(page.getByText('wrong or has expired')).toBeVisible();
  return page;
});

defineScene('auth-sign-up-loading', async ({ launchApp, createUser, captureState }) => {
  const { email } = (await createUser('Mara Lindqvist')).auth.user;
  const app = await launchApp();
  const { page } = app;
  await pressButton(page, 'Create account');
  await captureState(page, 'auth-sign-up');

  await pressButton(page, 'Sign up');
  await expect(page.getByText('Use 3 to 24 characters.')).toBeVisible();
  await captureState(page, 'auth-sign-up-invalid');

  await fillField(page, 'Display name', LONG_NAME);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'wind and waves');
  await pressButton(page, 'Sign up');
  await expect(page.getByText('already exists')).toBeVisible();
  await captureState(page, 'auth-sign-up-refused');

  await app.updateSettings({ network: 'stalled' });
  await fillField(page, 'E-mail', 'maximiliane@gustline.test');
  await pressButton(page, 'Sign up');
  return page;
});

defineScene('settings-guest', async ({ launchApp, captureState }) => {
  const { page } = await launchApp({ account: 'guest', path: '/settings' });
  await pressButton(page, 'Menu');
  await captureState(page, 'shell-drawer-guest');
  await page.getByRole('link', { name: 'Settings' }).click();

  await pressButton(page, 'Sport: Kite');
  await captureState(page, 'shell-sport-picker');
  await page.getByRole('radio', { name: 'Hang gliding' }).click();
  return page;
});

defineScene('settings-sign-out', async ({ launchApp, createUser, captureState }) => {
  const user = await createUser(LONG_NAME);
  await user.updateSettings({ publicFollow: true });
  const app = await launchApp({ account: user, path: '/settings' });
  const { page } = app;
  await app.saveSession({ scenario: 'kite', durationS: 300 });
  await captureState(page, 'settings-top');

  await pressButton(page, 'Menu');
  await captureState(page, 'shell-drawer');
  await page.getByRole('link', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Blocked riders' }).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-live');

  await pressButton(page, 'Units: Metric');
  await captureState(page, 'settings-units');
  await app.updateSettings({ network: 'offline' });
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('button', { name: 'Send now' }).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-pending');

  await pressButton(page, /^Profile name/);
  await captureState(page, 'settings-name');
  await closeSheet(page);
  await pressButton(page, 'Sign out');
  return page;
});

defineScene('settings-recording', async ({ launchApp, createUser, captureState }) => {
  const app = await launchApp({ account: await createUser('Mara Lindqvist') });
  const { page } = app;
  await startRecording(page);
  await app.navigateTo('/settings');

  await pressButton(page, 'Privacy');
  await captureState(page, 'settings-privacy');
  await pressButton(page, 'Back');

  await pressButton(page, 'Change password');
  await captureState(page, 'settings-password');
  await fillField(page, 'Current password', 'not my password');
  await fillField(page, 'New password', 'a fresh breeze');
  await pressButton(page, 'Change password');
  await expect(page.getByText('That password is not correct.')).toBeVisible();
  await captureState(page, 'settings-password-refused');
  await pressButton(page, 'Back');

  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  return page;
});

defineScene('settings-delete-done', async ({ launchApp, createUser, captureState }) => {
  const user = await createUser('Mara Lindqvist');
  const app = await launchApp({ account: user, path: '/settings' });
  const { page } = app;
  await app.saveSession({ scenario: 'kite', durationS: 300 });
  await pressButton(page, 'Delete account');
  await captureState(page, 'settings-delete-account');
  await pressButton(page, 'Back');

  await user.http.delete('/me', { data: { password: TEST_PASSWORD } });
  await app.relaunch('/settings');
  await expect(page.getByText('Signed out')).toBeVisible();
  await captureState(page, 'settings-signed-out');
  await pressButton(page, /^Who sees me live/);
  await page.getByRole('radio', { name: /^Friends/ }).click();

  await pressButton(page, 'Sign out');
  await captureState(page, 'settings-sign-out-rejected');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Sign in');
  await captureState(page, 'auth-sign-in-again');
  await pressButton(page, 'I deleted this account');
  await captureState(page, 'settings-delete-unconfirmed');

  await pressButton(page, 'Remove sessions');
  await captureState(page, 'settings-delete-confirm');
  await pressButton(page, 'Yes, remove them');
  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  return page;
});

defineScene('shell-crash', async ({ launchApp, createUser }) => {
  const app = await launchApp({ account: await createUser('Mara Lindqvist') });
  const { page } = app;
  // The render error is logged, and a logged error would fail the scene.
  await page.evaluate(() => void (console.error = () => {}));
  await page.route('**/scores*', (route) => route.fulfill({ json: { entries: null } }));
  await app.navigateTo('/high-scores');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  return page;
});
