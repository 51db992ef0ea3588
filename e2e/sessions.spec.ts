import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { interceptPhotoChunks } from './support/photoUploads';
import { pressButton } from './support/trackActions';

const CHUNK_BYTE_COUNT = 256 * 1024;
const SESSION_TABLES = ['sessions', 'session_tracks', 'scores', 'photos', 'photo_chunks'];

async function openDrawerScreen(page, name) {
  await pressButton(page, 'Menu');
  await page.getByRole('link', { name }).click();
}

/** Opens the first photo in the viewer and hashes the file that it shows. */
async function hashFirstPhoto(page) {
  await pressButton(page, /^Photo 1/);
  const uri = await page.getByAltText('Session photo').getAttribute('src');
  const bytes = await page.evaluate(
    async (source) => [...new Uint8Array(await (await fetch(source)).arrayBuffer())],
    uri,
  );
  await pressButton(page, 'Back');
  return {
    byteCount: bytes.length,
    sha256: createHash('sha256').update(Buffer.from(bytes)).digest('hex'),
  };
}

async function countStoredData(backend) {
  const entries = await readdir(backend.mediaDirectory, { recursive: true, withFileTypes: true });
  const counts = { objects: entries.filter((entry) => entry.isFile()).length };
  for (const table of SESSION_TABLES) {
    counts[table] = (await backend.queryDatabase(`SELECT 1 FROM ${table}`)).length;
  }
  return counts;
}

test('a session with a photo goes from recording to a second phone to deletion', async ({
  launchApp,
  createUser,
  backend,
}) => {
  const account = await createUser('Mara Lind');
  const firstPhone = await launchApp({ account });
  const { page } = firstPhone;

  const photo = await test.step('record and take a photo', async () => {
    await pressButton(page, 'Start');
    await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
    await firstPhone.advanceTime(120);
    await pressButton(page, 'Camera');
    await expect(page.getByText('Position tagged')).toBeVisible();
    await pressButton(page, 'Take photo');
    await expect(page.getByLabel('1 photo in this session')).toBeVisible();
    await pressButton(page, 'Back');
    await firstPhone.advanceTime(120);
    await pressButton(page, 'Stop');
    await pressButton(page, 'Save');
    return hashFirstPhoto(page);
  });

  await test.step('upload with the network cut halfway through the photo', async () => {
    const chunkCount = Math.ceil(photo.byteCount / CHUNK_BYTE_COUNT);
    const offsets = Array.from({ length: chunkCount }, (_, index) => index * CHUNK_BYTE_COUNT);
    const cutOffset = offsets[Math.floor(chunkCount / 2)];
    expect(cutOffset).toBeGreaterThan(0);
    const deliveredOffsets = [];
    let isCut = false;
    await interceptPhotoChunks(page, async (route, offset) => {
      if (offset === cutOffset && !isCut) {
        isCut = true;
        await firstPhone.updateSettings({ network: 'offline' });
        return route.abort();
      }
      deliveredOffsets.push(offset);
      return route.continue();
    });

    await pressButton(page, 'Upload');
    await expect(page.getByText(/^Waiting \d+\s%$/)).toBeVisible();
    expect(await backend.queryDatabase('SELECT received_byte_count FROM photos')).toEqual([
      { received_byte_count: cutOffset },
    ]);
    await firstPhone.updateSettings({ network: 'online' });

    await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
    expect(deliveredOffsets).toEqual(offsets);
    expect(await countStoredData(backend)).toMatchObject({ sessions: 1, photos: 1, objects: 1 });
  });

  await test.step('find the score', async () => {
    await pressButton(page, 'Back');
    await openDrawerScreen(page, 'High Scores');
    await expect(page.getByRole('button', { name: /^Rank 1, You/ })).toBeVisible();
  });

  const secondPhone = await launchApp({ account, path: '/sessions' });

  await test.step('see the same photo on a second phone', async () => {
    await pressButton(secondPhone.page, /, Uploaded$/);
    expect(await hashFirstPhoto(secondPhone.page)).toEqual(photo);
  });

  await test.step('delete it everywhere', async () => {
    await pressButton(secondPhone.page, 'Delete');
    await pressButton(secondPhone.page, 'Delete session');

    await expect
      .poll(() => countStoredData(backend))
      .toEqual(Object.fromEntries(['objects', ...SESSION_TABLES].map((name) => [name, 0])));
    await firstPhone.relaunch('/sessions');
    await expect(page.getByText('No sessions yet – tap Start.')).toBeVisible();
  });
});

test('My Sessions loads older sessions as it is scrolled', async ({ launchApp }) => {
  const app = await launchApp({ account: 'guest', path: '/settings' });
  const { page } = app;
  for (let ageDays = 1; ageDays <= 45; ageDays++) {
    const startTimeMs = Date.now() - ageDays * 86_400_000;
    await app.saveSession({ title: `Day ${ageDays}`, durationS: 60, startTimeMs });
  }
  await openDrawerScreen(page, 'My Sessions');
  await page.getByText('Day 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Day 45')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await expect(page.getByText('Day 1', { exact: true })).toHaveCount(0);
});
