import { defineScene, expect } from '../support/scene';
import { closeSheet, pressButton } from '../support/trackActions';

const RIVAL_NAMES = [
  'Jonas Weber',
  'Maximiliane Wolkenstein!',
  'Inês Carvalho',
  'Kai Nakamura',
  'Léa Fontaine',
  'Tom Okafor',
  'Sofia Marín',
  'Piet de Vries',
];

defineScene('scores-offline', async ({ launchApp, createUser, captureState }) => {
  const users = await Promise.all(
    ['Mara Lindqvist', ...RIVAL_NAMES].map((name) => createUser(name)),
  );
  for (const [seed, user] of users.entries()) {
    await user.uploadSession({ scenario: 'kite', durationS: 600 + seed * 200, seed });
  }
  const app = await launchApp({ account: users[0], path: '/high-scores' });
  const { page } = app;
  await expect(page.getByRole('button', { name: /^Your best/ })).toBeVisible();
  await captureState(page, 'scores-full');

  await pressButton(page, /Jonas Weber/);
  await captureState(page, 'scores-actions');
  await closeSheet(page);

  await pressButton(page, 'All time');
  await captureState(page, 'scores-period');
  await closeSheet(page);

  await pressButton(page, 'Wind');
  await expect(page.getByText('No scores yet')).toBeVisible();
  await captureState(page, 'scores-empty');

  await page.route('**/scores*', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Kite');
  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await captureState(page, 'scores-refresh-failed');

  await page.getByRole('tab', { name: 'Climb' }).click();
  await expect(page.getByText('Couldn’t load high scores')).toBeVisible();
  await captureState(page, 'scores-error');

  await app.updateSettings({ network: 'stalled' });
  await page.getByRole('tab', { name: 'Altitude' }).click();
  await captureState(page, 'scores-loading');

  await app.updateSettings({ network: 'offline' });
  await page.getByRole('tab', { name: 'Distance' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  return page;
});

defineScene('scores-guest', async ({ launchApp }) => {
  const { page } = await launchApp({ account: 'guest', path: '/high-scores' });
  await expect(page.getByText('Sign in to compete')).toBeVisible();
  return page;
});
