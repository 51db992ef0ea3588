import { openFollowPage } from '../support/followPage';
import { defineScene, expect } from '../support/scene';

const WITH_TRACK = { durationS: 900, trackDurationS: 900 };

defineScene('follow-live', async ({ createLiveRider, openPage, captureState }) => {
  const rider = await createLiveRider('Mara Lindqvist', WITH_TRACK);
  const page = await openFollowPage(openPage, rider.user);
  const captureWhenShown = async (text, name) => {
    await expect(page.getByText(text)).toBeVisible();
    await captureState(page, name);
  };

  await expect(page.getByRole('img', { name: /^The track/ })).toBeVisible();
  await page.context().setOffline(true);
  await captureWhenShown('Your connection is lost', 'follow-connection-lost');
  await page.context().setOffline(false);
  await rider.setStatus('needs_help');
  await captureWhenShown('needs help', 'follow-needs-help');
  await rider.setStatus('ok');
  await rider.publishNextFix();
  await expect(page.getByText('needs help')).toBeHidden();
  return page;
});

defineScene('follow-no-signal', async ({ createLiveRider, openPage }) => {
  const options = { ...WITH_TRACK, scenario: 'flight', ageS: 1500 };
  const rider = await createLiveRider('Maximiliane Oberstdorfer', options);
  await rider.setStatus('needs_pickup');
  const page = await openFollowPage(openPage, rider.user);
  await expect(page.getByText('No signal since')).toBeVisible();
  return page;
});

defineScene('follow-desktop-pickup', async ({ createLiveRider, openPage, captureState }) => {
  const rider = await createLiveRider('Jonas Brandt', { ...WITH_TRACK, scenario: 'flight' });
  const page = await openFollowPage(openPage, rider.user, {
    viewport: { width: 1280, height: 800 },
  });
  await expect(page.getByRole('img', { name: /^The track/ })).toBeVisible();
  await captureState(page, 'follow-desktop');

  await rider.setStatus('needs_pickup');
  await rider.endLive();
  await expect(page.getByText('Live tracking has stopped')).toBeVisible();
  return page;
});

defineScene('follow-not-live', async ({ createUser, openPage }) => {
  const page = await openFollowPage(openPage, await createUser('Mara Lindqvist'));
  await expect(page.getByText('is not live')).toBeVisible();
  return page;
});

defineScene('follow-error', async ({ createUser, openPage, captureState }) => {
  const { followUrl } = await (await createUser('Mara')).updateSettings({ publicFollow: true });
  const page = await openPage();
  await page.route('**/public/live/**', () => undefined);
  await page.goto(followUrl);
  await captureState(page, 'follow-loading');

  await expect(page.getByText('Your connection is lost')).toBeVisible();
  return page;
});

defineScene('follow-finished', async ({ createLiveRider, openPage, captureState }) => {
  const rider = await createLiveRider('Mara Lindqvist', WITH_TRACK);
  await rider.setStatus('needs_pickup');
  await rider.endLive();
  const page = await openFollowPage(openPage, rider.user);
  await expect(page.getByText('Live tracking has stopped')).toBeVisible();
  await captureState(page, 'follow-stopped');

  await rider.setStatus('ok');
  await expect(page.getByText('has finished')).toBeVisible();
  return page;
});

defineScene('follow-invalid-link', async ({ backend, createUser, openPage }) => {
  const page = await openPage();
  await page.goto(`${backend.apiUrl}/follow/${(await createUser('Mara Lindqvist')).id}`);
  await expect(page.getByText('This link is not valid')).toBeVisible();
  return page;
});
