import { expect, test } from './support/fixtures';
import { startRecording } from './support/trackActions';

// Without this, the test browser's own colour scheme would override the frame's.
const DESKTOP = { viewport: { width: 1300, height: 920 }, colorScheme: null };

async function openPreviewAsGuest(openPage) {
  const page = await openPage(DESKTOP);
  await page.goto(process.env.PREVIEW_URL);
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Continue as guest' }).click();
  return { page, phone };
}

test('a recording continues after the panel kills and launches the app', async ({ openPage }) => {
  const { page, phone } = await openPreviewAsGuest(openPage);
  await page.getByRole('combobox', { name: 'Location' }).selectOption('Always');
  await page.getByRole('combobox', { name: 'Notifications' }).selectOption('Granted');
  await startRecording(phone);

  await page.getByRole('button', { name: 'Kill the app' }).click();
  await page.getByRole('button', { name: 'Launch the app' }).click();

  await expect(phone.getByRole('button', { name: 'Stop' })).toBeVisible();
});

test('the panel sets the phone’s appearance', async ({ openPage }) => {
  const { page, phone } = await openPreviewAsGuest(openPage);
  const isDark = () =>
    phone.locator('body').evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await expect.poll(isDark).toBe(true);

  await page.getByRole('combobox', { name: 'Appearance' }).selectOption('Light');

  await expect.poll(isDark).toBe(false);
});

test('a mouse drag is a swipe and not also a press', async ({ launchApp }) => {
  const { page } = await launchApp({ account: 'guest' });
  const handle = page.getByRole('button', { name: 'Status panel' });
  await expect(handle).toHaveAttribute('aria-expanded', 'false');
  await handle.hover();
  const { x, y, width } = await handle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y - 70, { steps: 40 });
  await page.mouse.up();

  await expect(handle).toHaveAttribute('aria-expanded', 'true');
});
