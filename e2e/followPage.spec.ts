import { formatDecimalCoordinate } from '@/utils/coordinateFormat';

import { SimulatedRider } from '../dev/seed/simulatedRider';
import { expect, test } from './support/fixtures';
import { openFollowPage } from './support/followPage';

const getMetric = (page, label) => page.locator(`dt:text-is("${label}") + dd`);

test('a visitor sees the rider move until the link is switched off', async ({
  createLiveRider,
  openPage,
}) => {
  const rider = await createLiveRider('Mara Lindqvist');
  const page = await openFollowPage(openPage, rider.user);
  await expect(page.getByText(/^Live · /)).toBeVisible();

  const position = page.getByText(formatDecimalCoordinate(await rider.publishNextFix()));
  await expect(position).toBeVisible();

  await rider.user.updateSettings({ publicFollow: false });
  await expect(page.getByText('This link is not valid')).toBeVisible();
  await expect(position).toBeHidden();
});

test('one open page follows a day from before the start to the pickup', async ({
  createUser,
  openPage,
}) => {
  const user = await createUser('Mara');
  const page = await openFollowPage(openPage, user);
  await expect(page.getByText('Mara is not live')).toBeVisible();

  const rider = await SimulatedRider.goLive(user, { ageS: 90 });
  await expect(page.getByText(/^No signal since \d/)).toBeVisible();

  await rider.publishNextFix();
  await expect(page.getByText(/^Live · /)).toBeVisible();

  await rider.setStatus('needs_pickup');
  await rider.endLive();
  await expect(page.getByText('Mara needs a pickup')).toBeVisible();
  await expect(page.getByText('Live tracking has stopped')).toBeVisible();
  await expect(getMetric(page, 'Speed')).toHaveText('– km/h');

  await rider.setStatus('ok');
  await expect(page.getByText('Mara has finished')).toBeVisible();
  await expect(page.getByText('Mara needs a pickup')).toBeHidden();
});

test('shows markup in a display name as text', async ({ createLiveRider, openPage }) => {
  const rider = await createLiveRider('<b>Rider</b>');
  const page = await openFollowPage(openPage, rider.user);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('<b>Rider</b>');
  await expect(page.locator('b')).toHaveCount(0);
});

test('uses the chosen units, also after a reload', async ({ createLiveRider, openPage }) => {
  const overrides = { speedMs: 10, distanceM: 1609.34, altM: 100 };
  const page = await openFollowPage(openPage, (await createLiveRider('Mara', { overrides })).user);
  await expect(getMetric(page, 'Speed')).toHaveText('36.0 km/h');

  await page.getByRole('button', { name: 'Imperial' }).click();
  await page.reload();

  await expect(getMetric(page, 'Speed')).toHaveText('22.4 mph');
  await expect(getMetric(page, 'Distance')).toHaveText('1.00 mi');
  await expect(getMetric(page, 'Altitude')).toHaveText('328 ft');
  await expect(page.getByRole('img', { name: /One square is \d+ ft/ })).toBeVisible();

  await page.getByRole('button', { name: 'Knots' }).click();
  await expect(getMetric(page, 'Speed')).toHaveText('19.4 kn');
});

test('copies the position', async ({ createLiveRider, openPage }) => {
  const rider = await createLiveRider('Mara', { overrides: { lat: 46.44912, lon: 9.79271 } });
  const page = await openFollowPage(openPage, rider.user, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await page.getByRole('button', { name: 'Copy position' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('46.44912, 9.79271');
});

test('keeps the position while the viewer’s connection is lost', async ({
  createLiveRider,
  openPage,
}) => {
  const page = await openFollowPage(openPage, (await createLiveRider('Mara')).user);
  await expect(page.getByText(/^Live · /)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Your connection is lost')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Last known position' })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText(/^Live · /)).toBeVisible();
});

test('shows no current speed for a rider without signal', async ({ createLiveRider, openPage }) => {
  const page = await openFollowPage(openPage, (await createLiveRider('Mara', { ageS: 90 })).user);

  await expect(page.getByText(/^No signal since \d/)).toBeVisible();
  await expect(getMetric(page, 'Speed')).toHaveText('– km/h');
});

test('refuses a link that was cut short', async ({ backend, openPage }) => {
  const page = await openPage();
  await page.goto(`${backend.apiUrl}/follow/3f2a`);

  await expect(page.getByText('This link is not valid')).toBeVisible();
});
