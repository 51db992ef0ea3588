import { readFileSync } from 'node:fs';

import { parseFixesCsv } from '../dev/scenarios/fixesCsv';
import { enlargeText } from './support/enlargeText';
import { expect, test } from './support/fixtures';
import {
  closeSheet,
  goLive,
  pressButton,
  setRiderStatus,
  startRecording,
} from './support/trackActions';

// Set FIXES_CSV to a kite track to ride it in place of the generated one.
const FIXES_CSV = process.env.FIXES_CSV;

test('a second user sees a live rider move, then disappear on Stop', async ({
  createUser,
  launchApp,
}) => {
  const mara = await createUser('Mara Lindqvist');
  const rider = await launchApp({ account: mara });
  if (FIXES_CSV) await rider.loadTrack(parseFixesCsv(readFileSync(FIXES_CSV, 'utf8')));
  await startRecording(rider.page);
  await goLive(rider.page);
  await rider.advanceTime(600);
  await expect.poll(async () => (await mara.http.get('/live')).data.totalCount).toBe(1);

  const { page } = await launchApp({
    account: await createUser('Jonas Weber'),
    path: '/live-map',
    settings: { gpsSource: 'none' },
  });
  const marker = page.getByRole('button', { name: /^Mara Lindqvist/ });
  await expect(marker).toBeVisible();
  const firstBounds = await marker.boundingBox();

  await rider.advanceTime(30);
  await expect.poll(async () => (await marker.boundingBox()).y).not.toBe(firstBounds.y);

  await pressButton(rider.page, 'Stop');
  await pressButton(rider.page, 'Save');
  await expect(rider.page).toHaveURL(/\/session\//);
  await expect(page.getByText('No one is live right now.')).toBeVisible();
  await expect(marker).toBeHidden();
});

test('a friend gets the landing position of a pilot who stops without signal', async ({
  createUser,
  launchApp,
}) => {
  const [pilot, friend] = [await createUser('Mara Lindqvist'), await createUser('Jonas Weber')];
  await pilot.befriendUser(friend);
  const listVisibleRiders = async () => (await friend.http.get('/live')).data.riders;
  const settings = { gpsSource: 'flight' } as const;
  const app = await launchApp({ account: pilot, sport: 'paragliding', settings });
  await startRecording(app.page);
  await goLive(app.page);

  await app.updateSettings({ network: 'offline' });
  await app.advanceTime(1200);
  await setRiderStatus(app.page, 'Need a pickup');
  await closeSheet(app.page);
  await pressButton(app.page, 'Stop');
  await pressButton(app.page, 'Stop anyway');
  await pressButton(app.page, 'Save');
  await expect(app.page).toHaveURL(/\/session\//);

  await app.relaunch();
  await app.updateSettings({ network: 'online' });
  await expect(app.page.getByText('visible to friends')).toBeVisible();
  const [position] = await listVisibleRiders();
  expect(position.riderStatus).toBe('needs_pickup');
  expect(position.sequenceNumber).toBeGreaterThanOrEqual(239);

  await pressButton(app.page, 'Change');
  await app.page.getByRole('radio', { name: "I'm OK" }).click();
  await expect.poll(listVisibleRiders).toEqual([]);
});

test('the recording bar returns to the running session after a relaunch', async ({ launchApp }) => {
  const app = await launchApp({ account: 'guest' });
  await startRecording(app.page);
  await app.advanceTime(600);

  await app.relaunch('/settings/privacy');
  await pressButton(app.page, 'Recording. Back to Track');

  await expect(app.page.getByLabel(/^Time: 1\d:/)).toBeVisible();
  await expect(app.page.getByRole('button', { name: 'Stop' })).toHaveCount(1);
});

test('the status panel opens and closes by a swipe', async ({ launchApp }) => {
  const { page } = await launchApp({ account: 'guest' });
  const handle = page.getByRole('button', { name: 'Status panel' });
  async function swipePanel(distanceY: number) {
    await handle.hover();
    const { x, y, width, height } = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2 + distanceY, { steps: 30 });
    await page.mouse.up();
  }

  await swipePanel(-150);
  await expect(handle).toHaveAttribute('aria-expanded', 'true');
  await swipePanel(150);
  await expect(handle).toHaveAttribute('aria-expanded', 'false');
});

test('the GPS badge stays whole at 320 pt with 200 % text', async ({ launchApp }) => {
  const { page } = await launchApp({ account: 'guest' });
  const badge = page.getByText(/^GPS ready/);
  await expect(badge).toBeVisible();

  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(enlargeText);

  const measureOverflow = (text: HTMLElement) =>
    Math.max(text.scrollWidth - text.clientWidth, text.scrollHeight - text.clientHeight);
  await expect.poll(() => badge.evaluate(measureOverflow)).toBe(0);
});
