import { defineScene, expect } from '../support/scene';

const LONG_NAME = 'Maximiliane Wolkenstein!';

defineScene('auth-reset-code', async ({ launchApp, createUser, captureState }) => {
  const user = await createUser('Mara Lindqvist');
  const app = await launchApp();
  const { page } = app;
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  await expect(getField('E-mail')).toBeVisible();
  await captureState(page, 'auth-sign-in');

  await getField('E-mail').fill(user.auth.user.email);
  await getField('Password').fill('not my password');
  await pressButton('Sign in');
  await expect(page.getByText('don’t match')).toBeVisible();
  await captureState(page, 'auth-sign-in-refused');

  await app.updateSettings({ network: 'offline' });
  await pressButton('Sign in');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureState(page, 'auth-sign-in-offline');
  await app.updateSettings({ network: 'online' });

  await pressButton('Create account');
  await captureState(page, 'auth-sign-up');
  await pressButton('Sign up');
  await expect(page.getByText('Use 3 to 24 characters.')).toBeVisible();
  await captureState(page, 'auth-sign-up-invalid');

  await pressButton('Back');
  await pressButton('Forgot password?');
  await captureState(page, 'auth-reset-request');
  await pressButton('Send code');
  await expect(getField('Code')).toBeVisible();
  return page;
});

defineScene('settings-guest', async ({ launchApp, captureState }) => {
  const { page } = await launchApp({ account: 'guest', path: '/settings' });
  await page.getByRole('button', { name: 'Sport: Kite' }).click();
  await captureState(page, 'shell-sport-picker');
  await page.getByRole('radio', { name: 'Hang gliding' }).click();
  return page;
});

defineScene('settings-signed-out', async ({ launchApp, createUser, captureState, backend }) => {
  const app = await launchApp({ account: await createUser(LONG_NAME), path: '/settings' });
  const { page } = app;
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await app.saveSession({ scenario: 'kite', durationS: 300 });
  await page.getByRole('switch', { name: 'Public follow link' }).click();
  await expect(page.getByRole('button', { name: 'Share follow link' })).toBeEnabled();
  await page.getByRole('heading', { name: 'Display' }).hover();
  await page.mouse.wheel(0, -2000);
  await captureState(page, 'settings-top');

  await pressButton('Units');
  await captureState(page, 'settings-units');
  await app.updateSettings({ network: 'offline' });
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('button', { name: 'Send now' }).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-pending');

  await pressButton('Profile name');
  await captureState(page, 'settings-name');
  await page.keyboard.press('Escape');
  await pressButton('Sign out');
  await captureState(page, 'settings-sign-out');
  await pressButton('Cancel');

  for (const [row, name] of [
    ['Privacy', 'settings-privacy'],
    ['Change password', 'settings-password'],
    ['Delete account', 'settings-delete-account'],
  ]) {
    await pressButton(row);
    await captureState(page, name);
    await pressButton('Back');
  }

  await pressButton('Menu');
  await captureState(page, 'shell-drawer');
  await page.getByRole('link', { name: 'My Sessions' }).click();

  await backend.queryDatabase('DELETE FROM tokens');
  await app.updateSettings({ network: 'online' });
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  return page;
});
