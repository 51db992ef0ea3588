import { dragAcross } from './support/drag';
import { expect, test } from './support/fixtures';

const readFile = (page, uri) => page.evaluate(async (url) => (await fetch(url)).text(), uri);

test('a guest explores a session, trims it and mails the trimmed part', async ({ launchApp }) => {
  const app = await launchApp({
    account: 'guest',
    path: '/sessions',
    settings: { hasMailAccount: true },
  });
  const { page } = app;
  const clickButton = (name) => page.getByRole('button', { name }).click();
  await app.saveSession({ title: 'Wind & <waves>', durationS: 1800 });
  await clickButton(/^Wind & <waves>/);

  await dragAcross(page.getByLabel('Speed chart'), 0.2, 0.6);
  await expect(page.getByLabel('Selected moment')).toBeVisible();

  await clickButton('Trim session');
  await dragAcross(page.getByTestId('trim-plot'), 1, 0.5);
  await clickButton('Save trim');
  await expect(page.getByRole('button', { name: 'Undo trim' })).toBeVisible();

  await clickButton('Share');
  await clickButton('E-mail');
  const findMail = async () => (await app.getEvents()).find(({ kind }) => kind === 'mail');
  await expect.poll(findMail).toBeDefined();
  const { text, fileUris } = await findMail();
  const [cardUri, gpxUri] = fileUris;

  expect(text).toMatch(/^Time: 1[45]:\d\d$/m);
  expect(await readFile(page, cardUri)).toMatch(/^.PNG/);
  const gpx = await readFile(page, gpxUri);
  expect(gpx).toContain('<name>Wind &amp; &lt;waves&gt;</name>');
  // Half of the 361 points, give or take the drag's threshold.
  expect(Math.abs(gpx.match(/<trkpt/g).length - 181)).toBeLessThan(12);
});
