import { TEST_PASSWORD } from '../../dev/seed/apiUser';
import { interceptPhotoChunks, refuseRequest } from '../support/photoUploads';
import { defineScene, expect } from '../support/scene';
import { pressButton } from '../support/trackActions';

const DAY_MS = 86_400_000;
const SESSION_LIST_URL = /\/sessions\?/;

defineScene('sessions-empty', async ({ launchApp }) => {
  const { page } = await launchApp({ account: 'guest', path: '/sessions' });
  await expect(page.getByText('No sessions yet – tap Start.')).toBeVisible();
  return page;
});

defineScene('sessions-error', async ({ launchApp, createUser, captureState }) => {
  const heldRoutes = [];
  const app = await launchApp({
    account: await createUser('Mara Lind'),
    path: '/sessions',
    preparePage: (page) => page.route(SESSION_LIST_URL, (route) => void heldRoutes.push(route)),
  });
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(app.page, 'sessions-loading');

  await app.page.route(SESSION_LIST_URL, (route) => refuseRequest(route, 500, 'internal_error'));
  for (const route of heldRoutes) await refuseRequest(route, 500, 'internal_error');
  await expect(app.page.getByText('Couldn’t load your uploaded sessions')).toBeVisible();
  return app.page;
});

defineScene('sessions-delete', async ({ launchApp, createUser, captureState }) => {
  const account = await createUser('Mara Lind');
  const uploadedSessions = [
    { title: 'Harbour runs', sport: 'wind', seed: 5, ageDays: 1 },
    { title: 'Ridge and thermals', scenario: 'flight', seed: 2, ageDays: 4 },
    { title: 'Downwinder from the lighthouse to the lagoon', seed: 9, ageDays: 35 },
    { title: 'Sunset foil', seed: 3, ageDays: 37 },
  ];
  for (const { ageDays, ...options } of uploadedSessions) {
    const startTimeMs = Date.now() - ageDays * DAY_MS;
    await account.uploadSession({ ...options, startTimeMs, durationS: 4200 });
  }
  const app = await launchApp({ account, path: '/sessions' });
  const { page } = app;
  const startTimeMs = Date.now() - 6 * DAY_MS;
  await app.saveSession({ title: 'Morning ride', scenario: 'ride', durationS: 5400, startTimeMs });
  const sessionId = await app.saveSession({ title: 'Evening race', durationS: 4500 });
  await page.route(/\/sessions$/, () => undefined);
  await page.evaluate((id) => window.preview.services.sessionUploader.startUpload(id), sessionId);
  await expect(page.getByText('Harbour runs')).toBeVisible();
  await expect(page.getByText('Uploading')).toBeVisible();
  await captureState(page, 'sessions-list');

  await app.updateSettings({ network: 'offline' });
  await app.advanceTime(120);
  await expect(page.getByText('1 change waiting to be sent')).toBeVisible();
  await captureState(page, 'sessions-list-offline');

  const rowLocator = page.getByRole('button', { name: /^Harbour runs/ });
  await rowLocator.scrollIntoViewIfNeeded();
  const row = await rowLocator.boundingBox();
  await page.mouse.move(row.x + row.width - 20, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + row.width - 160, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await captureState(page, 'sessions-list-swiped');

  await pressButton(page, 'Delete Harbour runs');
  await expect(page.getByText('Delete session?')).toBeVisible();
  return page;
});

defineScene('sessions-adopt', async ({ launchApp, createUser }) => {
  const { auth } = await createUser('Mara Lind');
  const app = await launchApp({ account: 'guest' });
  await app.saveSession();
  await app.saveSession({ seed: 2 });
  await app.navigateTo('/sign-in');
  await app.page.getByLabel('E-mail').fill(auth.user.email);
  await app.page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(app.page, 'Sign in');
  await expect(app.page.getByText('Add to your account?')).toBeVisible();
  return app.page;
});

defineScene('upload-guest', async ({ launchApp, captureState }) => {
  const app = await launchApp({ account: 'guest' });
  const { page } = app;
  await app.navigateTo(`/session/${await app.saveSession({ durationS: 40 })}`);
  await pressButton(page, 'Upload');
  await expect(page.getByText(/too short to upload/)).toBeVisible();
  await captureState(page, 'upload-too-short');

  await pressButton(page, 'Back');
  await app.navigateTo(`/session/${await app.saveSession({ title: 'Evening race' })}`);
  await pressButton(page, 'Edit');
  await captureState(page, 'upload-edit-sheet');

  await pressButton(page, 'Save');
  await pressButton(page, 'Upload');
  await expect(page.getByText('Sign in to upload')).toBeVisible();
  return page;
});

defineScene('upload-done', async ({ launchApp, createUser, captureState }) => {
  const app = await launchApp({ account: await createUser('Mara Lind') });
  const { page } = app;
  await app.navigateTo(
    `/session/${await app.saveSession({ title: 'Evening race', photoCount: 4 })}`,
  );
  const scrollToGallery = () =>
    page.getByRole('button', { name: /^Photo 1/ }).scrollIntoViewIfNeeded();

  let startedPhotoCount = 0;
  let heldRoute;
  await interceptPhotoChunks(page, (route, offset) => {
    if (offset === 0) startedPhotoCount += 1;
    if (heldRoute || startedPhotoCount !== 2 || offset === 0) return route.continue();
    heldRoute = route;
  });
  await pressButton(page, 'Upload');
  await expect.poll(() => heldRoute).toBeDefined();
  await scrollToGallery();
  await captureState(page, 'upload-progress');

  await app.updateSettings({ network: 'offline' });
  await captureState(page, 'upload-offline');

  await app.updateSettings({ network: 'online' });
  await refuseRequest(heldRoute, 422, 'invalid_photo');
  await expect(page.getByRole('button', { name: 'Retry', exact: true })).toBeVisible();
  await scrollToGallery();
  await captureState(page, 'upload-photo-failed');

  await pressButton(page, 'Retry photo 2');
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await pressButton(page, /^Photo 2/);
  await captureState(page, 'upload-photo-viewer');
  await pressButton(page, 'Back');
  return page;
});

defineScene('upload-refused', async ({ launchApp, createUser }) => {
  const app = await launchApp({ account: await createUser('Mara Lind') });
  const { page } = app;
  await app.navigateTo(`/session/${await app.saveSession({ title: 'Evening race' })}`);
  await page.route(/\/sessions$/, (route) => refuseRequest(route, 422, 'validation_failed'));
  await pressButton(page, 'Upload');
  await expect(page.getByText('Not uploaded')).toBeVisible();
  return page;
});

defineScene('upload-photo-offline', async ({ launchApp, createUser }) => {
  const account = await createUser('Mara Lind');
  const firstPhone = await launchApp({ account });
  await firstPhone.navigateTo(`/session/${await firstPhone.saveSession({ photoCount: 1 })}`);
  await pressButton(firstPhone.page, 'Upload');
  await expect(firstPhone.page.getByText('Uploaded', { exact: true })).toBeVisible();

  const { page } = await launchApp({
    account,
    path: '/sessions',
    preparePage: (newPage) => newPage.route('**/sessions/*/photos/*', (route) => route.abort()),
  });
  await pressButton(page, /, Uploaded$/);
  await pressButton(page, /^Photo 1/);
  await expect(page.getByText('Couldn’t load this photo')).toBeVisible();
  return page;
});

defineScene('camera-no-gps', async ({ launchApp, captureState }) => {
  const settings = { cameraPermission: 'undetermined' } as const;
  const app = await launchApp({ account: 'guest', settings });
  const { page } = app;
  await pressButton(page, 'Start');
  await app.advanceTime(120);
  await pressButton(page, 'Camera');
  await expect(page.getByText('Pin photos to your track')).toBeVisible();
  await captureState(page, 'camera-explanation');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Take photo');
  await expect(page.getByLabel('1 photo in this session')).toBeVisible();
  await captureState(page, 'camera-ready');

  await app.updateSettings({ gpsSource: 'none' });
  await app.advanceTime(60);
  await expect(page.getByText('No GPS · not tagged')).toBeVisible();
  return page;
});

defineScene('camera-denied', async ({ launchApp, captureState }) => {
  const settings = { photoLibraryPermission: 'denied' } as const;
  const app = await launchApp({ account: 'guest', path: '/camera', settings });
  const { page } = app;
  await captureState(page, 'camera-no-session');
  await pressButton(page, 'Go to Track');
  await pressButton(page, 'Start');
  await page.getByRole('button', { name: 'Camera' }).click({ force: true });
  await expect(page.getByText('Photo library access is off')).toBeVisible();
  return page;
});
