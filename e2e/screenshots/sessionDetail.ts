import { generateFixes } from '../../dev/scenarios/scenarios';
import { dragAcross } from '../support/drag';
import { defineScene, expect } from '../support/scene';

const START_TIME_MS = Date.parse('2026-06-12T15:21:00Z');

async function openSession(launchApp, options) {
  const app = await launchApp({ account: 'guest', path: '/sessions' });
  await app.navigateTo(`/session/${await app.saveSession(options)}`);
  await expect(app.page.getByRole('button', { name: 'Share' })).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  return app.page;
}

defineScene('session-detail-trimmed', async ({ launchApp, captureState }) => {
  const page = await openSession(launchApp, {
    title: 'Evening race',
    durationS: 4500,
    photoCount: 3,
  });
  await captureState(page, 'session-detail');
  await dragAcross(page.getByLabel('Speed chart'), 0.2, 0.6);
  await captureState(page, 'session-detail-cursor');
  await page.getByRole('button', { name: 'Best nautical mile' }).click();
  await captureState(page, 'session-detail-best-average');
  await page.getByRole('button', { name: 'Trim session' }).scrollIntoViewIfNeeded();
  await captureState(page, 'session-detail-statistics');
  await page.getByRole('button', { name: 'Personal best' }).click();
  await captureState(page, 'session-detail-personal-bests');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 5, y: 5 } });
  await page.getByRole('button', { name: 'Share' }).click();
  await captureState(page, 'session-detail-share');
  await page.getByRole('radio', { name: 'Photo 2 as background' }).click();
  await captureState(page, 'session-detail-share-photo');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 5, y: 5 } });
  await page.getByRole('button', { name: 'Best nautical mile' }).click();
  await page.getByRole('button', { name: 'Full-screen map' }).click();
  await captureState(page, 'session-detail-full-map');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Trim session' }).click();
  await dragAcross(page.getByTestId('trim-plot'), 1, 0.7);
  await captureState(page, 'session-detail-trim');
  await page.getByRole('button', { name: 'Save trim' }).click();
  await page.getByRole('button', { name: 'Undo trim' }).scrollIntoViewIfNeeded();
  return page;
});

defineScene('session-detail-flight', ({ launchApp }) =>
  openSession(launchApp, {
    scenario: 'flight',
    title: 'Ridge and thermals above Tarifa',
    durationS: 5400,
  }),
);

defineScene('session-detail-three-points', ({ launchApp }) =>
  openSession(launchApp, { durationS: 10 }),
);

defineScene('session-detail-no-altitude', ({ launchApp }) => {
  const fixes = generateFixes('hike', { startTimeMs: START_TIME_MS, durationS: 3000 });
  return openSession(launchApp, {
    sport: 'hike',
    fixes: fixes.map((fix) => ({ ...fix, altM: null })),
  });
});

defineScene('session-detail-no-points', ({ launchApp }) =>
  openSession(launchApp, { scenario: 'poorGps' }),
);

defineScene('session-detail-missing', async ({ launchApp }) => {
  const { page } = await launchApp({ account: 'guest', path: '/session/unknown' });
  await expect(page.getByText('Session not found')).toBeVisible();
  return page;
});

defineScene('session-detail-offline', async ({ createUser, launchApp, captureState }) => {
  const account = await createUser('Mara Keller');
  const { id } = await account.uploadSession({ title: 'From my other phone' });
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const { page } = await launchApp({
    account,
    path: '/sessions',
    preparePage: (newPage) =>
      newPage.route(`**/sessions/${id}`, (route) => failure.then(() => route.abort())),
  });
  await page.getByRole('button', { name: /^From my other phone/ }).click();
  await expect(page.getByLabel('Loading the track')).toBeVisible();
  await captureState(page, 'session-detail-loading');
  failRequests();
  await expect(page.getByText('This track isn’t on this phone yet.')).toBeVisible();
  return page;
});
