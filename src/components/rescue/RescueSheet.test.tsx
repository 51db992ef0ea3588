import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';

const SILVAPLANA = {
  lat: 46.44912,
  lon: 9.79271,
  altM: 1791,
  accuracyM: 4,
  speedMs: 0,
  courseDeg: null,
};
const TARIFA = { lat: 36.06, lon: -5.69 };

/** An offline guest who is not recording. `fix` is the phone's cached fix, `ageS` old. */
async function openRescue({
  fix = {},
  ageS = 2,
  permission = 'always',
  sport = 'kite',
  path = '/rescue',
  units = 'metric',
} = {}) {
  const device = createTestDevice();
  device.network.isOnline.set(false);
  device.location.access = { permission, areServicesEnabled: true };
  device.location.lastKnownFix = fix && {
    ...SILVAPLANA,
    timestampMs: device.clock.getTimeMs() - ageS * 1000,
    ...fix,
  };
  await renderApp({
    device,
    path,
    async prepare(services) {
      await services.preferences.update({ sport });
      await services.settings.update({ units });
    },
  });
  return device;
}

function createRiderPath(ageS) {
  const riderFixTimeMs = createTestDevice().clock.getTimeMs() - ageS * 1000;
  return `/rescue?riderName=Mara&riderLat=46.5&riderLon=9.8&riderAltM=2400&riderFixTimeMs=${riderFixTimeMs}`;
}

test('acceptance check 10: Rescue shows the coordinates, and Call rescue opens the dialler', async () => {
  const device = await openRescue({ path: '/' });

  await pressControl('Rescue');

  expect(await screen.findByText('46.44912, 9.79271')).toBeOnTheScreen();
  expect(screen.getByText('46°26.947′ N 9°47.563′ E')).toBeOnTheScreen();
  expect(device.system.openDialler).not.toHaveBeenCalled();

  await pressControl('Call rescue');

  expect(device.system.openDialler.mock.calls).toEqual([['1414']]);
});

test('field case 17: minutes that round to 60 carry into the degrees', async () => {
  await openRescue({ fix: { lat: 46.999999, lon: -0.5 } });
  expect(await screen.findByText('47°00.000′ N 0°30.000′ W')).toBeOnTheScreen();
});

test('shows a fix that is too inaccurate to record, with its accuracy and altitude', async () => {
  await openRescue({ fix: { accuracyM: 350 } });
  expect(await screen.findByText('1,791 m above sea level · ±350 m')).toBeOnTheScreen();
});

test('uses the chosen units', async () => {
  await openRescue({ units: 'imperial' });
  expect(await screen.findByText('5,876 ft above sea level · ±13 ft')).toBeOnTheScreen();
});

test('marks a fix as the last known position once it is over a minute old', async () => {
  const device = await openRescue();
  await screen.findByText('2 s ago');

  device.clock.advanceBy(240_000);

  expect(await screen.findByText('Your last known position')).toBeOnTheScreen();
  expect(screen.getByText('4 min ago')).toBeOnTheScreen();
});

test('shows the first fix when it arrives', async () => {
  const device = await openRescue({ fix: null });
  await screen.findByText('Looking for your position…');

  await device.location.emitFixes([{ ...SILVAPLANA, timestampMs: device.clock.getTimeMs() }]);

  expect(await screen.findByText('46.44912, 9.79271')).toBeOnTheScreen();
});

test('calls 112 without location permission', async () => {
  const device = await openRescue({ permission: 'denied' });
  await screen.findByRole('button', { name: 'Open settings' });

  await pressControl('Call rescue');

  expect(device.system.openDialler).toHaveBeenCalledWith('112');
});

test('calls 112 when the only fix is days old', async () => {
  const device = await openRescue({ ageS: 3 * 86_400 });
  await screen.findByText('3 days ago');

  await pressControl('Call rescue');

  expect(device.system.openDialler).toHaveBeenCalledWith('112');
});

test('offers no copying or sending without a position', async () => {
  await openRescue({ fix: null });
  expect(screen.getByRole('button', { name: 'Copy position' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send position' })).toBeDisabled();
});

test('shows the position once location is allowed from the sheet', async () => {
  await openRescue({ permission: 'undetermined' });
  await pressControl('Allow location');
  expect(await screen.findByText('46.44912, 9.79271')).toBeOnTheScreen();
});

test("offers a kiter the country's sea number on its own button", async () => {
  const device = await openRescue({ fix: TARIFA });
  await pressControl('At sea · 900 202 202');
  expect(device.system.openDialler).toHaveBeenCalledWith('900 202 202');
});

test('a chosen country replaces the country of the position', async () => {
  const device = await openRescue({ sport: 'paragliding' });

  await pressControl('Switzerland');
  await pressControl('Austria', 'radio');
  await pressControl('Call rescue');

  expect(device.system.openDialler).toHaveBeenCalledWith('140');
});

test('shows the number when the dialler does not open', async () => {
  const device = await openRescue();
  device.system.openDialler.mockRejectedValue(new Error('No dialler'));
  await screen.findByText('Rega air rescue · 1414');

  await pressControl('Call rescue');

  expect(await screen.findByText('1414')).toBeOnTheScreen();
});

test('Copy position copies the coordinates and says so', async () => {
  const device = await openRescue();

  await pressControl('Copy position');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(device.sharing.copyText).toHaveBeenCalledWith(
    expect.stringContaining('46.44912, 9.79271'),
  );
});

test("labels both positions when it is opened from a rider's screen", async () => {
  await openRescue({ path: createRiderPath(600) });

  expect(await screen.findByText('Your position')).toBeOnTheScreen();
  expect(screen.getByText('Mara’s last known position')).toBeOnTheScreen();
  expect(screen.getByText('46.50000, 9.80000')).toBeOnTheScreen();
});

test("Send position shares both positions, the rider's first", async () => {
  const device = await openRescue({ path: createRiderPath(5) });
  await screen.findByText('46.44912, 9.79271');

  await pressControl('Send position');

  expect(device.sharing.shareText.mock.lastCall[0]).toMatch(
    /^Position of Mara.+46\.50000, 9\.80000.+My position.+46\.44912, 9\.79271/s,
  );
});

test("uses the rider's country when the user's own position is unknown", async () => {
  await openRescue({ fix: null, path: createRiderPath(5) });
  expect(await screen.findByText('Rega air rescue · 1414')).toBeOnTheScreen();
});

test('closing the sheet returns to the screen beneath it', async () => {
  await openRescue({ path: '/' });
  await pressControl('Rescue');

  await pressControl('Close');

  await waitFor(() => expect(screen.queryByText('Call rescue')).toBeNull());
});

test("closes on VoiceOver's escape gesture", async () => {
  await openRescue({ path: '/' });
  await pressControl('Rescue');

  fireEvent(await screen.findByRole('button', { name: 'Call rescue' }), 'accessibilityEscape');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Call rescue' })).toBeNull());
});
