import { offsetCoordinate } from '@/utils/geodesy';

import { SCENARIOS } from '../dev/scenarios/scenarios';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/trackActions';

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
  await pressButton(page, 'Follow');
  await pressButton(page, 'Start following');
  await expect(page.getByRole('button', { name: 'Unfollow' })).toBeVisible();
  await page.getByLabel('Find riders').fill('');
  await expect(page.getByRole('button', { name: 'Following · 1' })).toBeVisible();
  await expect(page.getByText('Live now')).toBeHidden();

  const { page: jonasPage } = await launchApp({ account: jonas.user, path: '/friends' });
  await pressButton(jonasPage, 'Follow back');
  await pressButton(jonasPage, 'Become friends');
  await expect(jonasPage.getByRole('button', { name: 'Mara Lindqvist, Friends' })).toBeVisible();
  await jonas.publishNextFix();
  await jonas.setStatus('needs_pickup');

  await pressButton(page, /^Jonas Weber, Needs a pickup/);
  await pressButton(page, 'Navigate');
  await expect(page.getByText(/^Bearing 90° E/)).toBeVisible();
  await expect(page.getByText(/^1\.(49|50|51) km$/)).toBeVisible();
});
