import { offsetCoordinate } from '@/utils/geodesy';

import { HOME_SPOT } from '../../dev/scenarios/scenarios';
import type { Fixtures } from '../support/fixtures';
import { defineScene, expect } from '../support/scene';
import { pressButton, startRecording } from '../support/trackActions';
import { waitForText } from '../support/waitForText';

const VIEWER_NAME = 'Mara Lindqvist';
const LONG_NAME = 'Maximiliane Wolkenstein!';

/** A spot with friends, strangers, an offline rider and a crowd. */
async function createSpot({ createUser, createLiveRider }: Fixtures) {
  const viewer = await createUser(VIEWER_NAME);
  const addRider = (name: string, eastM: number, southM: number, options = {}) =>
    createLiveRider(name, { overrides: offsetCoordinate(HOME_SPOT, eastM, -southM), ...options });

  const friend = await addRider('Jonas Weber', -450, 500);
  const offlineFriend = await addRider('Léa Fontaine', 300, 1500, { ageS: 250 });
  await addRider('Inês Carvalho', 480, 750, { sport: 'wind' });
  await addRider(LONG_NAME, -250, 1100);
  for (const [index, name] of ['Kai Nakamura', 'Tom Okafor', 'Sofia Marín'].entries()) {
    await addRider(name, 450 + index * 9, 150);
  }
  await addRider('Piet de Vries', -9000, -12_000, { scenario: 'flight' });
  await viewer.befriendUser(friend.user);
  await viewer.befriendUser(offlineFriend.user);
  return { viewer, friend, offlineFriend };
}

defineScene('live-map-offline', async (fixtures) => {
  const { launchApp, captureState } = fixtures;
  const { viewer, friend, offlineFriend } = await createSpot(fixtures);
  const app = await launchApp({ account: viewer, path: '/live-map' });
  const { page } = app;
  await waitForText(page, /\d live here/);
  await captureState(page, 'live-map-full');

  await pressButton(page, 'Group of 3 riders');
  await waitForText(page, '3 live here');
  await pressButton(page, 'Group of 3 riders');
  await waitForText(page, 'Riders at this spot');
  await captureState(page, 'live-map-group');

  await friend.setStatus('needs_pickup');
  await offlineFriend.setStatus('needs_help');
  await app.relaunch('/live-map');
  await waitForText(page, 'Léa Fontaine needs help');
  await captureState(page, 'live-map-help');

  await friend.setStatus('ok');
  await offlineFriend.setStatus('ok');
  await expect(page.getByText('Léa Fontaine needs help')).toBeHidden();
  await app.updateSettings({ network: 'offline' });
  await waitForText(page, 'No connection');
  return page;
});

defineScene('live-map-empty', async ({ launchApp, createUser, createLiveRider, captureState }) => {
  const app = await launchApp({ account: await createUser(VIEWER_NAME), path: '/live-map' });
  const { page } = app;
  await waitForText(page, 'No one is live right now.');

  const rider = await createLiveRider('Piet de Vries', { scenario: 'flight' });
  await waitForText(page, 'No one is live in this area.');
  await captureState(page, 'live-map-empty-area');

  await rider.endLive();
  await waitForText(page, 'No one is live right now.');
  return page;
});

defineScene('live-list-offline', async (fixtures) => {
  const { launchApp, captureState } = fixtures;
  const { viewer, offlineFriend } = await createSpot(fixtures);
  const app = await launchApp({ account: viewer, path: '/live-list' });
  const { page } = app;
  await waitForText(page, /\d live/);
  await captureState(page, 'live-list-full');

  await pressButton(page, 'Sort: Speed');
  await captureState(page, 'live-list-sort');

  await offlineFriend.setStatus('needs_help');
  await page.getByRole('radio', { name: 'Distance from me' }).click();
  await waitForText(page, 'Léa Fontaine needs help');
  await captureState(page, 'live-list-help');

  await app.updateSettings({ network: 'offline' });
  await waitForText(page, 'No connection');
  return page;
});

defineScene('live-list-no-location', async (fixtures) => {
  const { viewer } = await createSpot(fixtures);
  const settings = { locationPermission: 'undetermined' } as const;
  const { page } = await fixtures.launchApp({ account: viewer, path: '/live-list', settings });
  await pressButton(page, 'Sort: Speed');
  await page.getByRole('radio', { name: 'Distance from me' }).click();
  await waitForText(page, 'Allow location');
  return page;
});

defineScene('rider-not-live', async ({ launchApp, createUser, createLiveRider, captureState }) => {
  const viewer = await createUser(VIEWER_NAME);
  const pilot = await createLiveRider('Piet de Vries', {
    scenario: 'flight',
    durationS: 1200,
    trackDurationS: 1200,
  });
  await pilot.user.uploadSession({ scenario: 'flight', durationS: 2400 });
  await pilot.user.uploadSession({ scenario: 'kite', durationS: 1800 });
  await pilot.user.followUser(viewer);
  const app = await launchApp({ account: viewer, path: `/rider/${pilot.user.id}` });
  const { page } = app;
  await waitForText(page, 'to see their personal bests');
  await captureState(page, 'rider-live');

  await app.updateSettings({ network: 'offline' });
  await waitForText(page, 'No connection');
  await captureState(page, 'rider-offline');
  await app.updateSettings({ network: 'online' });
  await expect(page.getByText('No connection')).toBeHidden();

  await pressButton(page, 'Follow');
  await captureState(page, 'rider-follow');
  await pressButton(page, 'Become friends');
  await waitForText(page, 'Recent sessions');
  await expect(page.getByText('are friends')).toBeHidden();

  await pressButton(page, 'Block or report');
  await captureState(page, 'rider-actions');
  await pressButton(page, 'Report rider');
  await page.getByRole('radio', { name: 'Offensive name' }).click();
  await captureState(page, 'rider-report');
  await pressButton(page, 'Cancel');

  await pilot.endLive();
  await waitForText(page, 'Not live');
  await page.getByText('Not live').scrollIntoViewIfNeeded();
  return page;
});

defineScene(
  'navigate-no-location',
  async ({ launchApp, createUser, createLiveRider, captureState }) => {
    const viewer = await createUser(VIEWER_NAME);
    const origin = offsetCoordinate(HOME_SPOT, 1200, -400);
    const rider = await createLiveRider(LONG_NAME, { origin, trackDurationS: 400, ageS: 250 });
    await viewer.befriendUser(rider.user);
    await rider.setStatus('needs_help');
    const app = await launchApp({ account: viewer, path: `/rider/${rider.user.id}` });
    const { page } = app;
    await waitForText(page, 'needs help');
    await captureState(page, 'rider-help');

    await pressButton(page, 'Navigate');
    await waitForText(page, 'Bearing');
    await captureState(page, 'navigate-help');

    await rider.setStatus('ok');
    await expect(page.getByText('needs help').filter({ visible: true })).toBeHidden();
    await captureState(page, 'navigate-rider-offline');

    await rider.publishNextFix();
    await waitForText(page, /Last seen \d+ s ago/);
    await captureState(page, 'navigate-live');

    await app.updateSettings({ hasCompass: false, gpsSource: 'stationary' });
    await app.relaunch(`/rider/${rider.user.id}/navigate`);
    await waitForText(page, 'No compass');
    await app.updateSettings({ network: 'offline' });
    await waitForText(page, 'No connection');
    await captureState(page, 'navigate-offline-no-compass');

    await app.updateSettings({ network: 'online', locationPermission: 'denied' });
    await app.relaunch(`/rider/${rider.user.id}/navigate`);
    await waitForText(page, 'Allow location in Settings');
    return page;
  },
);

defineScene(
  'compare-not-live',
  async ({ launchApp, createUser, createLiveRider, captureState }) => {
    const origin = offsetCoordinate(HOME_SPOT, 200, -250);
    const rider = await createLiveRider(LONG_NAME, {
      origin,
      durationS: 600,
      trackDurationS: 600,
    });
    const path = `/rider/${rider.user.id}/compare`;
    const app = await launchApp({ account: await createUser(VIEWER_NAME), path });
    const { page } = app;
    await waitForText(page, 'Start a session to compare');
    await captureState(page, 'compare-not-recording');

    await pressButton(page, 'Go to Track');
    await startRecording(page);
    await app.advanceTime(600);
    await rider.publishNextFix();
    await app.navigateTo(path);
    await waitForText(page, LONG_NAME);
    await captureState(page, 'compare-full');

    await app.updateSettings({ network: 'offline' });
    await waitForText(page, 'No connection');
    await captureState(page, 'compare-offline');

    await rider.endLive();
    await app.updateSettings({ network: 'online' });
    await waitForText(page, 'This rider isn’t live');
    return page;
  },
);

defineScene('friends-blocked', async (fixtures) => {
  const { launchApp, createUser, captureState } = fixtures;
  const { viewer, friend } = await createSpot(fixtures);
  await viewer.followUser(await createUser('Noor Haddad'));
  await (await createUser('Bartholomäus Featherston')).followUser(viewer);
  const app = await launchApp({ account: viewer, path: '/friends' });
  const { page } = app;
  await waitForText(page, 'Live now');
  await captureState(page, 'friends-following');

  await pressButton(page, /^Followers/);
  await captureState(page, 'friends-followers');

  await page.getByLabel('Find riders').fill('in');
  await waitForText(page, 'Inês Carvalho');
  await captureState(page, 'friends-search');

  await page.getByLabel('Find riders').fill('Zed');
  await waitForText(page, 'No rider’s name contains');
  await captureState(page, 'friends-search-empty');

  await friend.setStatus('needs_pickup');
  await page.getByLabel('Find riders').fill('');
  await waitForText(page, 'Asking for you');
  await app.updateSettings({ network: 'offline' });
  await waitForText(page, 'No connection');
  await captureState(page, 'friends-offline');

  await app.updateSettings({ network: 'online' });
  await pressButton(page, /^Followers/);
  await pressButton(page, 'More for Bartholomäus Featherston');
  await pressButton(page, 'Block rider');
  await captureState(page, 'friends-block');

  await pressButton(page, 'Block');
  await waitForText(page, 'is blocked');
  await app.relaunch('/settings/blocked');
  await waitForText(page, 'Unblock');
  return page;
});
