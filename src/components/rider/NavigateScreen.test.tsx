import { act, screen, waitFor } from '@testing-library/react-native';

import { offsetCoordinate } from '@/utils/geodesy';

import { FakeClock } from '../../../dev/device/fakeClock';
import { pressControl } from '../../../dev/testing/renderApp';
import { LAKE } from '../../../dev/testing/riderFixtures';
import { createRiderScenario } from '../../../dev/testing/riderScenario';
import { setNetworkOnline } from '../../../dev/testing/testServer';

const OFFLINE_BANNER = 'Rider offline – last known position.';

let scenario;

beforeEach(async () => {
  scenario = await createRiderScenario();
});

/** Mia is 1,240 m east of the viewer. */
async function navigateToMia(values = {}) {
  const userId = scenario.addRider('Mia', { eastM: 1240, ...values });
  await scenario.launch(`/rider/${userId}/navigate`);
  await screen.findByText(/^Last seen/);
  return userId;
}

const emitOwnFix = (values) =>
  act(() => scenario.device.location.emitFixes([scenario.createOwnFix(values)]));

it('shows the distance, the bearing and the altitude difference', async () => {
  await navigateToMia({ altM: 2091 });

  expect(await screen.findByText('1.24 km')).toBeOnTheScreen();
  expect(screen.getByText('Bearing 90° E · 300 m above you')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

it('updates the distance as the viewer moves', async () => {
  await navigateToMia();

  await emitOwnFix({
    ...offsetCoordinate(LAKE, 1000, 0),
    timestampMs: scenario.device.clock.getTimeMs() + 1,
  });

  expect(await screen.findByText('240 m')).toBeOnTheScreen();
});

it('acceptance check 4: a rider 90 s old has the offline banner and the last known distance', async () => {
  await navigateToMia({ fixAgeS: 90 });

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(await screen.findByText('1.24 km')).toBeOnTheScreen();
});

it('field case 10: a 90 s old fix that arrives now shows its age and the offline banner', async () => {
  const userId = await navigateToMia({ fixAgeS: 200 });
  scenario.publishPosition(userId, { eastM: 1240, fixAgeS: 85 });

  await scenario.advanceTime(5);

  expect(await screen.findByText('Last seen 90 s ago')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

it('field case 14: points the short way across the 180° meridian', async () => {
  scenario.device.location.lastKnownFix = scenario.createOwnFix({ lat: -16.8, lon: 179.9995 });

  await navigateToMia({ lat: -16.8, lon: -179.9995 });

  expect(await screen.findByText('106 m')).toBeOnTheScreen();
  expect(screen.getByText(/^Bearing 90° E/)).toBeOnTheScreen();
});

it('shows the right age when the clock of the viewer is a year ahead', async () => {
  scenario.device.clock = new FakeClock(scenario.server.clock.getTimeMs() + 365 * 86_400_000);

  await navigateToMia({ fixAgeS: 12 });

  expect(screen.getByText('Last seen 12 s ago')).toBeOnTheScreen();
});

describe('the last known position', () => {
  it('stays, and keeps aging, when the network goes away', async () => {
    await navigateToMia();
    await act(async () => setNetworkOnline(scenario, false));

    await scenario.advanceTime(180);

    expect(await screen.findByText('Last seen 3 min ago')).toBeOnTheScreen();
    expect(screen.getByText('1.24 km')).toBeOnTheScreen();
  });

  it('stays when the rider goes away', async () => {
    scenario.server.seed.endLiveSession(await navigateToMia());

    await scenario.advanceTime(5);

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('1.24 km')).toBeOnTheScreen();
  });

  it('of a friend is there after 20 h', async () => {
    await navigateToMia({ isFriend: true, fixAgeS: 20 * 3600 });

    expect(screen.getByText(/^Last seen 20 h ago/)).toBeOnTheScreen();
  });
});

describe('the arrow', () => {
  it('turns with the compass', async () => {
    await navigateToMia();

    await act(async () =>
      scenario.device.compass.reading.set({ headingDeg: 180, needsCalibration: false }),
    );

    expect(await screen.findByLabelText('Arrow at 9 o’clock')).toBeOnTheScreen();
  });

  it('follows the GPS course without a compass', async () => {
    scenario.device.compass.hasMagnetometer = false;
    scenario.device.location.lastKnownFix = scenario.createOwnFix({ speedMs: 8, courseDeg: 90 });

    await navigateToMia();

    expect(await screen.findByLabelText('Arrow at 12 o’clock')).toBeOnTheScreen();
  });

  it('is north-up without a compass or a course', async () => {
    scenario.device.compass.hasMagnetometer = false;

    await navigateToMia();

    expect(await screen.findByLabelText('Arrow at 3 o’clock')).toBeOnTheScreen();
    expect(screen.getByText(/up is north/)).toBeOnTheScreen();
  });

  it('gives no direction within GPS noise of the rider', async () => {
    await navigateToMia({ eastM: 4 });

    expect(await screen.findByLabelText('You have arrived')).toBeOnTheScreen();
  });
});

it('warns when the position of the viewer is old', async () => {
  await navigateToMia();

  await scenario.advanceTime(180);

  expect(await screen.findByText('Your own position is 3 min old.')).toBeOnTheScreen();
});

it('shows the coordinates when location is denied', async () => {
  scenario.device.location.access = { permission: 'denied', areServicesEnabled: true };

  await navigateToMia({ lat: 46.5, lon: 9.8 });

  expect(screen.getByText('46.50000, 9.80000')).toBeOnTheScreen();
});

it('copies the position of the rider', async () => {
  await navigateToMia({ lat: 46.5, lon: 9.8 });

  await pressControl('Copy position');

  await waitFor(() =>
    expect(scenario.device.sharing.copyText).toHaveBeenCalledWith('46.50000, 9.80000'),
  );
});

it('opens Rescue with the position of the rider', async () => {
  await navigateToMia({ lat: 46.5, lon: 9.8 });

  await pressControl('Rescue');

  expect(await screen.findByText('46.50000, 9.80000')).toBeOnTheScreen();
});
