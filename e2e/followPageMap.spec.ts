import { expect, test } from './support/fixtures';

/** Runs in the page in place of Google's script, and records the options of each overlay. */
function installFakeMapsApi() {
  window.overlays = [];
  class FakeOverlay {
    constructor() {
      window.overlays.push(this);
    }
    setOptions(options) {
      Object.assign(this, options);
    }
    setMap() {}
  }
  class FakeMap {
    setOptions() {}
    fitBounds() {}
    getBounds() {
      return { contains: ({ lat }) => Math.abs(lat - window.centreLat) < 0.01 };
    }
    panTo({ lat }) {
      window.centreLat = lat;
    }
  }
  window.google = {
    maps: { Map: FakeMap, Marker: FakeOverlay, Polyline: FakeOverlay, SymbolPath: { CIRCLE: 0 } },
  };
  window.onMapsApiLoaded();
}

const serveFakeMapsApi = (route) =>
  route.fulfill({ contentType: 'text/javascript', body: `(${installFakeMapsApi})()` });

async function openPageWithMapsKey(openPage, user, handleScriptRequest) {
  const { followUrl } = await user.updateSettings({ publicFollow: true });
  // The test server has no key, so its policy allows no script from Google.
  const page = await openPage({ bypassCSP: true });
  await page.route('**/public/web-config', (route) =>
    route.fulfill({ json: { googleMapsApiKey: 'test-key' } }),
  );
  await page.route('https://maps.googleapis.com/**', handleScriptRequest);
  const scriptRequest = page.waitForRequest(/key=test-key/);
  await page.goto(followUrl);
  await (await scriptRequest).response();
  return page;
}

const getPlainMap = (page) => page.getByRole('img', { name: /^The track/ });

test('draws the rider and the track on Google Maps', async ({ createLiveRider, openPage }) => {
  const rider = await createLiveRider('Mara', { trackDurationS: 30 });
  const page = await openPageWithMapsKey(openPage, rider.user, serveFakeMapsApi);

  const { lat, lon } = await rider.publishNextFix();

  const position = { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lon, 5) };
  await expect
    .poll(() => page.evaluate(() => window.overlays))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ position }),
        expect.objectContaining({ path: expect.arrayContaining([position]) }),
      ]),
    );
});

test.describe('a rider who moves from 46° N to 46.1° N', () => {
  /** Returns the latitude of the map's centre afterwards. */
  async function moveRider({ createLiveRider, openPage }, centreLat) {
    const overrides = { lat: 46 };
    const rider = await createLiveRider('Mara', { overrides });
    const page = await openPageWithMapsKey(openPage, rider.user, serveFakeMapsApi);
    await page.waitForFunction(() => window.overlays?.[0]?.position);
    await page.evaluate((lat) => (window.centreLat = lat), centreLat);

    overrides.lat = 46.1;
    await rider.publishNextFix();

    await page.waitForFunction(() => window.overlays[0].position.lat === 46.1);
    return page.evaluate(() => window.centreLat);
  }

  test('is followed out of the view', async ({ createLiveRider, openPage }) => {
    expect(await moveRider({ createLiveRider, openPage }, 46)).toBe(46.1);
  });

  test('is not followed while the visitor looks elsewhere', async ({
    createLiveRider,
    openPage,
  }) => {
    expect(await moveRider({ createLiveRider, openPage }, 47)).toBe(47);
  });
});

test('returns to the plain map when Google refuses the key', async ({
  createLiveRider,
  openPage,
}) => {
  const { user } = await createLiveRider('Mara');
  const page = await openPageWithMapsKey(openPage, user, serveFakeMapsApi);
  await expect(getPlainMap(page)).toBeHidden();

  await page.evaluate(() => window.gm_authFailure());

  await expect(getPlainMap(page)).toBeVisible();
});

test('keeps the plain map when Google Maps does not load', async ({
  createLiveRider,
  openPage,
}) => {
  const { user } = await createLiveRider('Mara');
  const page = await openPageWithMapsKey(openPage, user, (route) => route.abort());

  await expect(getPlainMap(page)).toBeVisible();
});
