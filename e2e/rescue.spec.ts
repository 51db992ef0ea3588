import { expect, test } from './support/fixtures';

test('a guest with no network reads their position and opens the dialler', async ({
  launchApp,
}) => {
  const app = await launchApp({ account: 'guest', settings: { network: 'offline' } });
  const { page } = app;

  await page.getByRole('button', { name: 'Rescue', exact: true }).click();

  await expect(page.getByText(/^36\.\d{5}, -5\.\d{5}$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Spain' })).toBeVisible();

  await page.getByRole('button', { name: 'Call rescue' }).click();

  expect(await app.getEvents()).toMatchObject([{ kind: 'dialler', text: '112' }]);
});
