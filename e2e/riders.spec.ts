import { offsetCoordinate } from '@/utils/geodesy';

import { SCENARIOS } from '../dev/scenarios/scenarios';
import { expect, test } from './support/fixtures';

test('two users become friends, and one navigates to the other', async ({
  createUser,
  createLiveRider,
  launchApp,
}) => {
  const position = offsetCoordinate(SCENARIOS.stationary.origin, 1500, 0);
  const jonas = await createLiveRider('Jonas Weber', { overrides: position });
  await jonas.user.updateSettings({ liveVisibility: 'friends' });
  const { page } = await launchApp({
    account: await createUser('Mara Lindqvist'),
    path: '/friends',
    settings: { gpsSource: 'stationary' },
  });

  await page.getByLabel('Find riders').fill('jonas');
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page.getByRole('button', { name: 'Start following' }).click();
  await expect(page.getByRole('button', { name: 'Unfollow' })).toBeVisible();
  await page.getByLabel('Find riders').fill('');
  await expect(page.getByRole('button', { name: 'Following · 1' })).toBeVisible();
  await expect(page.getByText('Live now')).toBeHidden();

  const { page: jonasPage } = await launchApp({ account: jonas.user, path: '/friends' });
  await jonasPage.getByRole('button', { name: 'Follow back' }).click();
  await jonasPage.getByRole('button', { name: 'Become friends' }).click();
  await expect(jonasPage.getByRole('button', { name: 'Mara Lindqvist, Friends' })).toBeVisible();
  await jonas.publishNextFix();
  await jonas.setStatus('needs_pickup');

  await page.getByRole('button', { name: /^Jonas Weber, Needs a pickup/ }).click();
  await page.getByRole('button', { name: 'Navigate' }).click();
  await expect(page.getByText(/^Bearing 90° E/)).toBeVisible();
  await expect(page.getByText(/^1\.(49|50|51) km$/)).toBeVisible();
});
