import { defineScene, expect } from '../support/scene';
import {
  closeSheet,
  goLive,
  pressButton,
  setRiderStatus,
  startRecording,
} from '../support/trackActions';

defineScene('track-idle-offline', async ({ launchApp, createUser, captureState }) => {
  const app = await launchApp({ account: await createUser('Mara'), settings: { batteryPct: 64 } });
  const { page } = app;
  await expect(page.getByText(/^GPS ready/)).toBeVisible();
  await captureState(page, 'track-idle');

  await page.getByRole('switch', { name: 'Live' }).click();
  await captureState(page, 'track-live-notice');
  await pressButton(page, 'Go live');
  await captureState(page, 'track-live-armed');

  await page.getByRole('switch', { name: 'Live' }).click();
  await app.updateSettings({ network: 'offline', gpsSource: 'poorGps' });
  await expect(page.getByText(/^Weak GPS/)).toBeVisible();
  return page;
});

defineScene('track-save-no-fix', async ({ launchApp, captureState }) => {
  const { page } = await launchApp({ account: 'guest', settings: { gpsSource: 'none' } });
  await expect(page.getByText('Finding GPS…')).toBeVisible();
  await captureState(page, 'track-searching');
  await startRecording(page);
  await pressButton(page, 'Stop');
  return page;
});

defineScene('track-permission-background', async ({ launchApp, captureState }) => {
  const { page } = await launchApp({
    account: 'guest',
    settings: { locationPermission: 'undetermined', notificationPermission: 'undetermined' },
  });
  await captureState(page, 'track-guest-first-launch');
  await pressButton(page, 'Start');
  await captureState(page, 'track-permission-location');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Get battery warnings?')).toBeVisible();
  await captureState(page, 'track-permission-notifications');
  await pressButton(page, 'Continue');
  await captureState(page, 'track-permission-foreground-only');
  await pressButton(page, 'Fix');
  return page;
});

defineScene('track-permission-services-off', async ({ launchApp, captureState }) => {
  const app = await launchApp({ account: 'guest', settings: { locationPermission: 'denied' } });
  const { page } = app;
  await captureState(page, 'track-permission-denied-banner');
  await pressButton(page, 'Start');
  await captureState(page, 'track-permission-denied');
  await pressButton(page, 'Not now');

  await app.updateSettings({ locationPermission: 'approximate' });
  await pressButton(page, 'Start');
  await captureState(page, 'track-permission-approximate');
  await pressButton(page, 'Not now');

  await app.updateSettings({ locationPermission: 'always', areLocationServicesEnabled: false });
  await pressButton(page, 'Start');
  return page;
});

defineScene('track-recording-bar', async ({ launchApp, createUser, captureState }) => {
  const account = await createUser('Mara');
  await account.updateSettings({ publicFollow: true });
  const app = await launchApp({ account });
  const { page } = app;
  await startRecording(page);
  await goLive(page);
  await app.advanceTime(48 * 60);
  await captureState(page, 'track-recording');

  await app.updateSettings({ network: 'offline' });
  await captureState(page, 'track-live-paused');
  await app.updateSettings({ network: 'online' });

  await pressButton(page, 'Status panel');
  await app.updateSettings({ batteryPct: 19 });
  await expect(page.getByText(/^Battery low/)).toBeVisible({ timeout: 10_000 });
  await captureState(page, 'track-battery-warning');
  await app.advanceTime(10);

  await pressButton(page, 'Stop');
  await captureState(page, 'track-save');
  await pressButton(page, 'Discard');
  await captureState(page, 'track-discard');
  await pressButton(page, 'Keep it');

  await app.navigateTo('/settings');
  return page;
});

defineScene('track-locked', async ({ launchApp }) => {
  const app = await launchApp({ account: 'guest' });
  await startRecording(app.page);
  await app.advanceTime(65 * 60);
  await pressButton(app.page, 'Lock');
  return app.page;
});

defineScene('track-flight-locked', async ({ launchApp, captureState }) => {
  const settings = { gpsSource: 'flight' } as const;
  const app = await launchApp({ account: 'guest', sport: 'paragliding', settings });
  await startRecording(app.page);
  await app.advanceTime(75 * 60);
  await captureState(app.page, 'track-flight');
  await app.page.evaluate(() => window.preview.services.settings.update({ units: 'imperial' }));
  await captureState(app.page, 'track-flight-imperial');
  await pressButton(app.page, 'Lock');
  return app.page;
});

defineScene('track-status-after-stop', async ({ launchApp, createUser, captureState }) => {
  const settings = { gpsSource: 'hike' } as const;
  const app = await launchApp({ account: await createUser('Mara'), sport: 'hike', settings });
  const { page } = app;
  await startRecording(page);
  await goLive(page);
  await app.advanceTime(40 * 60);
  await setRiderStatus(page, 'Need a pickup');
  await expect(page.getByText('visible to your friends')).toBeVisible();
  await captureState(page, 'track-status-sent');

  await app.updateSettings({ network: 'offline' });
  await page.getByRole('radio', { name: 'Need help' }).click();
  await captureState(page, 'track-status-pending');
  await closeSheet(page);
  await captureState(page, 'track-status-banner');
  await app.navigateTo('/settings/privacy');
  await captureState(page, 'track-status-unsent-elsewhere');
  await pressButton(page, 'View');

  await pressButton(page, 'Stop');
  await captureState(page, 'track-status-unsent-before-stop');
  await app.updateSettings({ network: 'online' });
  await expect(page.getByText('Still need help?')).toBeVisible();
  await captureState(page, 'track-status-before-stop');
  await pressButton(page, 'Keep my position visible');
  await pressButton(page, 'Save');
  await expect(page).toHaveURL(/session/);

  await app.relaunch('/settings');
  await pressButton(page, 'Last known position: Erase');
  await captureState(page, 'track-erase-position');
  await app.relaunch();
  return page;
});

defineScene('track-interrupted-banner', async ({ launchApp, captureState }) => {
  const app = await launchApp({ account: 'guest' });
  const { page } = app;
  await startRecording(page);
  await app.advanceTime(15 * 60);
  await app.updateSettings({ gpsSource: 'none' });
  await app.advanceTime(45);
  await expect(page.getByText(/No GPS for/)).toBeVisible();
  await captureState(page, 'track-no-gps');

  await app.advanceTime(3 * 3600);
  await app.relaunch();
  await expect(page.getByText('Continue or save?')).toBeVisible();
  await captureState(page, 'track-interrupted');
  await closeSheet(page);
  return page;
});

defineScene('track-live-replaced', async ({ launchApp, createUser, captureState }) => {
  const account = await createUser('Mara');
  const [first, second] = [await launchApp({ account }), await launchApp({ account })];
  for (const app of [first, second]) {
    await startRecording(app.page);
    await goLive(app.page);
    await app.advanceTime(300);
  }
  await first.advanceTime(5);
  await expect(first.page.getByText('Live moved to your other phone')).toBeVisible();

  await second.page.evaluate(() => {
    window.preview.services.database.run = () =>
      Promise.reject(new Error('database or disk is full'));
  });
  await second.advanceTime(5);
  await expect(second.page.getByText(/^Storage is full/)).toBeVisible();
  await captureState(second.page, 'track-storage-full');
  return first.page;
});
