import { readFileSync } from 'node:fs';

import { computeDistanceM } from '@/utils/geodesy';

import { parseFixesCsv } from '../dev/scenarios/fixesCsv';
import { generateFixes } from '../dev/scenarios/scenarios';
import { expect, test } from './support/fixtures';
import { goLive, pressButton, startRecording } from './support/trackActions';

const GPS_CSV_PATH = process.env.GPS_CSV_PATH;
const fixes = GPS_CSV_PATH
  ? parseFixesCsv(readFileSync(GPS_CSV_PATH, 'utf8'))
  : generateFixes('kite', { startTimeMs: 0, durationS: 1800, intervalS: 1 });

const MIN_MARKER_MOVEMENT_PT = 10;

/** The middle of the marker's bottom edge, which does not depend on its label's width. */
async function getMarkerTip(marker) {
  const { x, y, width, height } = await marker.boundingBox();
  return { x: x + width / 2, y: y + height };
}

test('a second user sees a live rider move, then disappear on Stop', async ({
  backend,
  createUser,
  launchApp,
}) => {
  const viewer = await launchApp({
    account: await createUser('Jonas'),
    settings: { gpsSource: 'none' },
  });
  const rider = await launchApp({
    account: await createUser('Mara'),
    settings: { gpsSource: 'none' },
  });
  await rider.loadTrack(fixes);
  await startRecording(rider.page);
  await goLive(rider.page);
  await expect.poll(() => backend.queryDatabase('SELECT lat FROM live_positions')).toHaveLength(1);
  // From here on the rider moves only when the test advances the clock.
  await rider.updateSettings({ speedFactor: 0 });

  await viewer.navigateTo('/live-map');
  const marker = viewer.page.getByRole('button', { name: /^Mara/ });
  const firstTip = await getMarkerTip(marker);

  await rider.advanceTime(20);
  await expect
    .poll(async () => {
      const { x, y } = await getMarkerTip(marker);
      return Math.hypot(x - firstTip.x, y - firstTip.y);
    })
    .toBeGreaterThan(MIN_MARKER_MOVEMENT_PT);
  const [position] = await backend.queryDatabase('SELECT lat, lon FROM live_positions');
  expect(Math.min(...fixes.map((fix) => computeDistanceM(fix, position)))).toBeLessThan(1);

  await pressButton(rider.page, 'Stop');
  await pressButton(rider.page, 'Save');
  await expect(viewer.page.getByText('No one is live right now.')).toBeVisible();
  await expect(marker).toBeHidden();
});
