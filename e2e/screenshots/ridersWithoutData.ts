// The empty, loading, error and guest states of the rider screens.

import { defineScene, expect } from '../support/scene';
import { waitForText } from '../support/waitForText';

const VIEWER_NAME = 'Mara Lindqvist';

const LIST_SCREENS = [
  { name: 'live-list', path: '/live-list', emptyText: 'No one is live right now.' },
  { name: 'friends', path: '/friends', emptyText: 'Ride with friends' },
  { name: 'friends-blocked', path: '/settings/blocked', emptyText: 'No one is blocked' },
];

for (const { name, path, emptyText } of LIST_SCREENS) {
  defineScene(`${name}-empty`, async ({ launchApp, createUser }) => {
    const { page } = await launchApp({ account: await createUser(VIEWER_NAME), path });
    await waitForText(page, emptyText);
    return page;
  });
}

const RIDER_ID = '00000000-0000-4000-8000-000000000000';

defineScene('rider-unavailable', async ({ launchApp, createUser }) => {
  const account = await createUser(VIEWER_NAME);
  const { page } = await launchApp({ account, path: `/rider/${RIDER_ID}` });
  await waitForText(page, 'This rider isn’t available');
  return page;
});

const ACCOUNT_SCREENS = [
  { name: 'live-map', path: '/live-map' },
  { name: 'live-list', path: '/live-list' },
  { name: 'friends', path: '/friends' },
  { name: 'friends-blocked', path: '/settings/blocked' },
  { name: 'rider', path: `/rider/${RIDER_ID}` },
  { name: 'navigate', path: `/rider/${RIDER_ID}/navigate` },
  { name: 'compare', path: `/rider/${RIDER_ID}/compare` },
];

for (const { name, path } of ACCOUNT_SCREENS) {
  defineScene(`${name}-error`, async ({ launchApp, createUser, captureState, backend }) => {
    let releaseRequests: () => void;
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    const { page } = await launchApp({
      account: await createUser(VIEWER_NAME),
      path,
      preparePage: (newPage) =>
        newPage.route(`${backend.apiUrl}/**`, async (route) => {
          await release;
          await route.fulfill({ status: 500 });
        }),
    });
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureState(page, `${name}-loading`);

    releaseRequests();
    await waitForText(page, 'Couldn’t load');
    return page;
  });

  defineScene(`${name}-guest`, async ({ launchApp }) => {
    const { page } = await launchApp({ account: 'guest', path });
    await waitForText(page, 'Sign in to');
    return page;
  });
}
