import { readdir } from 'node:fs/promises';

import { TEST_PASSWORD } from '../dev/seed/apiUser';
import { expect, test } from './support/fixtures';
import { fillField } from './support/formActions';
import { pressButton } from './support/trackActions';

test('signs up and stays signed in after an offline relaunch', async ({ launchApp }) => {
  const app = await launchApp();
  await pressButton(app.page, 'Create account');
  await fillField(app.page, 'Display name', ' Åsa Öberg ');
  await fillField(app.page, 'E-mail', ' Asa@Example.com ');
  await fillField(app.page, 'Password', 'wind and waves');
  await pressButton(app.page, 'Sign up');
  await expect(app.page.getByRole('heading', { name: 'Track' })).toBeVisible();

  await app.updateSettings({ network: 'offline' });
  await app.relaunch('/settings');

  await expect(app.page.getByRole('button', { name: 'Profile name: Åsa Öberg' })).toBeVisible();
});

test('resets a password with the delivered code', async ({ launchApp, createUser, backend }) => {
  const user = await createUser('Mara Lindqvist');
  const { email } = user.auth.user;
  const { page } = await launchApp();
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => backend.deliveredMails).toHaveLength(1);
  const [, mailBody] = backend.deliveredMails[0].source.split(/\r\n\r\n(.*)/s);

  await fillField(page, 'Code', mailBody.match(/\d{8}/)[0]);
  await fillField(page, 'New password', 'a fresh breeze');
  await pressButton(page, 'Set new password');

  await expect(page.getByRole('heading', { name: 'Track' })).toBeVisible();
  const login = await user.http.post('/auth/login', { email, password: 'a fresh breeze' });
  expect(login.status).toBe(200);
});

test('deletes the account with its photos', async ({ launchApp, createUser, backend }) => {
  const app = await launchApp({ account: await createUser('Mara Lindqvist') });
  const sessionId = await app.saveSession({ scenario: 'kite', durationS: 300, photoCount: 1 });
  const listStoredFiles = async () => {
    const entries = await readdir(backend.mediaDirectory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile());
  };
  await app.navigateTo(`/session/${sessionId}`);
  await pressButton(app.page, 'Upload');
  await expect.poll(listStoredFiles).toHaveLength(1);

  await app.navigateTo('/settings/delete-account');
  await fillField(app.page, 'Password', TEST_PASSWORD);
  await pressButton(app.page, 'Delete my account');

  await expect(app.page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  expect(await backend.queryDatabase('SELECT id FROM users')).toEqual([]);
  await expect.poll(listStoredFiles).toEqual([]);
});
