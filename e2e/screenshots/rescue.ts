import { defineScene, expect } from '../support/scene';

const SILVAPLANA = { lat: 46.44912, lon: 9.79271, altM: 1791 };
const LAKE_DISTRICT = { lat: 54.45431, lon: -3.21162, altM: 912 };

async function openRescue(
  launchApp,
  { position = null, query = '', sport = 'kite', settings = {} },
) {
  const app = await launchApp({
    account: 'guest',
    sport,
    settings: { ...(position && { gpsSource: 'none' }), ...settings },
  });
  if (position) {
    const fix = { ...position, accuracyM: 4, speedMs: 0, courseDeg: null };
    await app.loadTrack([0, 1000].map((timestampMs) => ({ ...fix, timestampMs })));
    await app.advanceTime(2);
  }
  await app.navigateTo(`/rescue${query}`);
  await expect(app.page.getByRole('button', { name: 'Call rescue' })).toBeVisible();
  return app.page;
}

defineScene('rescue-no-dialler', async ({ launchApp, captureState }) => {
  const page = await openRescue(launchApp, {
    position: SILVAPLANA,
    sport: 'paragliding',
    settings: { hasDialler: false },
  });
  await expect(page.getByText('Rega air rescue')).toBeVisible();
  await captureState(page, 'rescue-mountains');

  await page.getByRole('button', { name: 'Switzerland' }).click();
  await captureState(page, 'rescue-country');

  await page.getByRole('radio', { name: 'From my position' }).click();
  await page.getByRole('button', { name: 'Call rescue' }).click();
  return page;
});

defineScene('rescue-sea', async ({ launchApp }) => {
  const page = await openRescue(launchApp, {});
  await expect(page.getByText('Your position')).toBeVisible();
  return page;
});

defineScene('rescue-rider', ({ launchApp }) => {
  const query = new URLSearchParams({
    riderName: 'Maximiliane Wolkenbrecht',
    riderLat: '54.46087',
    riderLon: '-3.19874',
    riderAltM: '640',
    riderFixTimeMs: String(Date.now() - 14 * 60_000),
  });
  return openRescue(launchApp, {
    position: LAKE_DISTRICT,
    sport: 'paragliding',
    query: `?${query}`,
  });
});

defineScene('rescue-no-fix', ({ launchApp }) =>
  openRescue(launchApp, { settings: { gpsSource: 'none' } }),
);

defineScene('rescue-permission-undetermined', ({ launchApp }) =>
  openRescue(launchApp, { settings: { locationPermission: 'undetermined' } }),
);

defineScene('rescue-permission-denied', ({ launchApp }) =>
  openRescue(launchApp, { settings: { locationPermission: 'denied', network: 'offline' } }),
);
