import { act, screen, waitFor } from '@testing-library/react-native';

import { computeDistanceM } from '@/utils/geodesy';

import {
  openDrawerScreen,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../dev/testing/renderApp';
import { LAKE } from '../../../dev/testing/riderFixtures';
import { createRiderScenario, findButton, getMapProps } from '../../../dev/testing/riderScenario';
import { setNetworkOnline } from '../../../dev/testing/testServer';

const PATH = '/live-map';

let scenario;

beforeEach(async () => {
  scenario = await createRiderScenario();
});

const listRequests = () =>
  scenario.server.requestLog.filter(({ operation }) => operation === 'listLiveRiders');

async function launchWithMia(values = {}) {
  const userId = scenario.addRider('Mia', { northM: 800, speedMs: 10, ...values });
  await scenario.launch(PATH);
  await findButton(/^Mia, /);
  return userId;
}

describe('markers', () => {
  it('show the name and the speed', async () => {
    await launchWithMia();

    expect(screen.getByRole('button', { name: 'Mia, 36 km/h' })).toBeOnTheScreen();
  });

  it('are refreshed after 5 s', async () => {
    const userId = await launchWithMia();
    scenario.publishPosition(userId, { northM: 850, speedMs: 20 });

    await scenario.advanceTime(5);

    expect(await findButton('Mia, 72 km/h')).toBeOnTheScreen();
  });

  it('show the age of an offline rider in place of the speed', async () => {
    await launchWithMia({ fixAgeS: 250 });

    expect(screen.getByRole('button', { name: 'Mia, 4 min ago' })).toBeOnTheScreen();
  });

  it('show the battery of a friend', async () => {
    await launchWithMia({ isFriend: true, batteryPct: 14 });

    expect(screen.getByText('14 %')).toBeOnTheScreen();
  });

  it('open Rider Detail', async () => {
    await launchWithMia();

    await pressControl(/^Mia, /);

    expect(await findButton('Navigate')).toBeOnTheScreen();
  });

  it('are limited to followed riders under Following', async () => {
    scenario.addRider('Jonas', { northM: 400, isFriend: true });
    await launchWithMia();

    await pressControl('Following');

    expect(await screen.findByText('1 live here')).toBeOnTheScreen();
    expect(screen.queryByText('Mia')).toBeNull();
  });
});

describe('a crowd', () => {
  beforeEach(() => {
    scenario.addRider('Jonas', { eastM: 2000, northM: 3000 });
    scenario.addRider('Kai', { eastM: 2000, northM: 3002 });
  });

  it('is one cluster, which lists its riders once zooming cannot separate them', async () => {
    await scenario.launch(PATH);

    await pressControl('Group of 2 riders');
    await waitFor(() => expect(getMapProps().region.latSpanDeg).toBeLessThan(0.005));
    await scenario.advanceTime(0);
    await pressControl('Group of 2 riders');

    expect(await findButton(/^Kai, /)).toBeOnTheScreen();
  });

  it('does not hide a friend who needs help', async () => {
    scenario.addRider('Mia', {
      eastM: 2000,
      northM: 3001,
      isFriend: true,
      riderStatus: 'needs_help',
    });

    await scenario.launch(PATH);

    expect(await findButton(/^Mia, Needs help/)).toBeOnTheScreen();
  });

  it('says how many riders are not shown', async () => {
    for (let index = 0; index < 510; index++)
      scenario.addRider(`Rider ${index}`, { eastM: 2000, northM: 3000 });

    await scenario.launch(PATH);

    expect(await screen.findByText(/^Showing 500 of 512/)).toBeOnTheScreen();
  });
});

it('announces a friend who needs help outside the visible area', async () => {
  scenario.addRider('Jonas', { northM: 90_000, isFriend: true, riderStatus: 'needs_help' });

  await launchWithMia();

  expect(await findButton('Jonas needs help, 90.0 km away · Live now')).toBeOnTheScreen();
});

describe('requests', () => {
  it('always have a limit', async () => {
    await launchWithMia();

    expect(listRequests().filter(({ parameters }) => !parameters.limit)).toEqual([]);
  });

  it('are not sent in the background', async () => {
    await launchWithMia();
    await act(async () => scenario.device.lifecycle.foreground.set(false));
    await scenario.advanceTime(0);
    const requestCount = listRequests().length;

    await scenario.advanceTime(60);

    expect(listRequests()).toHaveLength(requestCount);
  });

  it('resume at once in the foreground', async () => {
    const userId = await launchWithMia();
    await act(async () => scenario.device.lifecycle.foreground.set(false));
    await scenario.advanceTime(0);
    scenario.publishPosition(userId, { northM: 850, speedMs: 20 });

    await act(async () => scenario.device.lifecycle.foreground.set(true));

    expect(await findButton('Mia, 72 km/h')).toBeOnTheScreen();
  });

  it('are not sent while another screen is shown', async () => {
    await launchWithMia();
    await openDrawerScreen('My Sessions');
    await screen.findByText('No sessions yet – tap Start.');
    await scenario.advanceTime(0);
    const requestCount = listRequests().length;

    await scenario.advanceTime(60);

    expect(listRequests()).toHaveLength(requestCount);
  });
});

describe('without a connection', () => {
  it('keeps the last markers and lets them age', async () => {
    await launchWithMia();
    await act(async () => setNetworkOnline(scenario, false));

    await scenario.advanceTime(120);

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mia, 2 min ago' })).toBeOnTheScreen();
  });

  it('still navigates to a rider on the map', async () => {
    await launchWithMia();
    await scenario.advanceTime(0);
    await act(async () => setNetworkOnline(scenario, false));

    await pressControl(/^Mia, /);
    await pressControl('Navigate');

    expect(await screen.findByText('800 m')).toBeOnTheScreen();
  });

  it('does not look empty before the first reply', async () => {
    setNetworkOnline(scenario, false);

    await scenario.launch(PATH);

    expect(await findButton('Try again')).toBeOnTheScreen();
    expect(screen.queryByText('No one is live right now.')).toBeNull();
  });
});

describe('an empty map', () => {
  it('says that no one is live after the last rider stops', async () => {
    scenario.server.seed.endLiveSession(await launchWithMia());

    await scenario.advanceTime(5);

    expect(await screen.findByText('No one is live right now.')).toBeOnTheScreen();
  });

  it('leads to the nearest rider elsewhere', async () => {
    await scenario.launch(PATH);
    await screen.findByText('No one is live right now.');
    scenario.addRider('Mia', { northM: 90_000 });
    await scenario.advanceTime(5);

    await pressControl('Show nearest rider');

    expect(await findButton(/^Mia, /)).toBeOnTheScreen();
  });
});

describe('Centre on me', () => {
  it('moves the map to the viewer', async () => {
    await launchWithMia();

    await pressControl('Centre on me');

    await waitFor(() => expect(computeDistanceM(getMapProps().region, LAKE)).toBeLessThan(1));
  });

  it('explains why it needs location before the prompt', async () => {
    scenario.device.location.access = { permission: 'undetermined', areServicesEnabled: true };
    await launchWithMia();

    await pressControl('Centre on me');
    await screen.findByText(/^Allow location to see yourself on the map/);
    await pressControl('Allow');

    await waitUntilTextIsGone(/^Allow location/);
    expect(scenario.device.location.access.permission).toBe('foreground');
  });
});

it('asks a guest to sign in and keeps Rescue at hand', async () => {
  await renderApp({ server: scenario.server, path: PATH });

  expect(await screen.findByText('Sign in to see live riders')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rescue' })).toBeOnTheScreen();
});
