import { generateFixes } from '../../dev/scenarios/scenarios';
import { dragAcross } from '../support/drag';
import { refuseRequest } from '../support/photoUploads';
import { defineScene, expect } from '../support/scene';
import { pressButton } from '../support/trackActions';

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
  await pressButton(page, /^Best nautical mile/);
  await captureState(page, 'session-detail-best-average');
  await page.getByRole('button', { name: 'Trim session' }).scrollIntoViewIfNeeded();
  await captureState(page, 'session-detail-statistics');
  await pressButton(page, 'Personal best');
  await captureState(page, 'session-detail-personal-bests');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 5, y: 5 } });
  await pressButton(page, 'Share');
  await captureState(page, 'session-detail-share');
  await page.getByRole('radio', { name: 'Photo 2 as background' }).click();
  await captureState(page, 'session-detail-share-photo');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 5, y: 5 } });
  await pressButton(page, /^Best nautical mile/);
  await pressButton(page, 'Full-screen map');
  await captureState(page, 'session-detail-full-map');
  await pressButton(page, 'Back');
  await pressButton(page, /^Trim session/);
  await dragAcross(page.getByTestId('trim-plot'), 1, 0.7);
  await captureState(page, 'session-detail-trim');
  await pressButton(page, 'Save trim');
  await page.getByRole('button', { name: 'Undo trim' }).scrollIntoViewIfNeeded();
  return page;
});

defineScene('session-detail-flight', ({ launchApp }) =>
  openSession(launchApp, {
    scenario: 'flight',
    title: 'Ridge and thermals above Tarifa, then out to the lighthouse',
    durationS: 5400,
  }),
);

defineScene('session-detail-trim-unavailable', async ({ launchApp, captureState }) => {
  const page = await openSession(launchApp, { durationS: 10 });
  await captureState(page, 'session-detail-three-points');
  await page.evaluate(() => window.preview.navigateTo(`${location.pathname}/trim`));
  await expect(page.getByText('This session can’t be trimmed')).toBeVisible();
  return page;
});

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

defineScene('session-detail-error', async ({ createUser, launchApp, captureState }) => {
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
  await captureState(page, 'session-detail-offline');

  await page.route(`**/sessions/${id}`, (route) => refuseRequest(route, 500, 'internal_error'));
  await pressButton(page, 'Try again');
  await expect(page.getByText('Couldn’t load the track')).toBeVisible();
  return page;
});

defineScene('session-detail-photos-empty', async ({ launchApp, captureState }) => {
  const page = await openSession(launchApp, { photoCount: 1 });
  await pressButton(page, 'Photo 1');
  await pressButton(page, 'Remove photo');
  await captureState(page, 'session-detail-photos-remove');
  await pressButton(page, 'Remove from session');
  await expect(page.getByText('No photos')).toBeVisible();
  return page;
});

defineScene('session-detail-edit-discard', async ({ launchApp, captureState }) => {
  const page = await openSession(launchApp, { title: 'Evening race' });
  await pressButton(page, 'Edit');
  await page
    .getByLabel('Title')
    .fill('Downwinder from the lighthouse to the lagoon, and back by bus');
  await expect(page.getByText('Use at most 60 characters.')).toBeVisible();
  await captureState(page, 'session-detail-edit-invalid');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 5, y: 5 } });
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  return page;
});
