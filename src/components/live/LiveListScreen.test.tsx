import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/renderApp';
import { createRiderScenario, findButton } from '../../../dev/testing/riderScenario';

const PATH = '/live-list';

let scenario;

beforeEach(async () => {
  scenario = await createRiderScenario();
});

const listNames = () => screen.queryAllByText(/^(Mia|Jonas)$/).map(({ props }) => props.children);

async function selectSort(label) {
  await pressControl(/^Sort: /);
  await pressControl(label, 'radio');
}

it('acceptance check 3: sorted by speed, the 20 m/s rider is above the 12 m/s rider', async () => {
  scenario.addRider('Mia', { speedMs: 12 });
  scenario.addRider('Jonas', { speedMs: 20 });

  await scenario.launch(PATH);

  await findButton('Sort: Speed');
  await waitFor(() => expect(listNames()).toEqual(['Jonas', 'Mia']));
});

describe('sorting', () => {
  beforeEach(() => {
    scenario.addRider('Jonas', {
      northM: 900,
      speedMs: 20,
      maxSpeedMs: 21,
      altM: 10,
      climbMs: -1,
      distanceM: 100,
    });
    scenario.addRider('Mia', {
      northM: 200,
      speedMs: 12,
      maxSpeedMs: 25,
      altM: 90,
      climbMs: 2,
      distanceM: 900,
    });
  });

  it.each([
    ['Distance from me', 'proximity'],
    ['Altitude', 'altitude'],
    ['Climb rate', 'climb'],
    ['Max speed', 'max_speed'],
    ['Session distance', 'session_distance'],
  ])('by %s asks the server for sort=%s', async (label, sort) => {
    await scenario.launch(PATH);

    await selectSort(label);

    await waitFor(() => expect(listNames()).toEqual(['Mia', 'Jonas']));
    await scenario.advanceTime(0);
    expect(scenario.server.listHandledRequests('listLiveRiders').at(-1).parameters).toMatchObject({
      sort,
      limit: '100',
    });
  });

  it('sends the position only for distance, and only to about a kilometre', async () => {
    scenario.device.location.lastKnownFix = scenario.createOwnFix({ lat: 46.44912, lon: 9.79271 });
    await scenario.launch(PATH);

    await selectSort('Distance from me');

    await findButton('Sort: Distance from me');
    await scenario.advanceTime(0);
    const requests = scenario.server.listHandledRequests('listLiveRiders');
    expect(requests.map(({ parameters }) => parameters).filter(({ origin }) => origin)).toEqual([
      { sort: 'proximity', origin: '46.45,9.79', limit: '100' },
    ]);
  });

  it('by distance offers the settings when location is denied', async () => {
    scenario.device.location.access = { permission: 'denied', areServicesEnabled: true };
    await scenario.launch(PATH);

    await selectSort('Distance from me');

    expect(await screen.findByText(/^Allow location in Settings/)).toBeOnTheScreen();
  });
});

it('marks the row of the viewer', async () => {
  scenario.publishPosition(scenario.viewerId);

  await scenario.launch(PATH);

  expect(await findButton(/^You, /)).toBeOnTheScreen();
});

it('shows the age of an offline rider and no speed', async () => {
  scenario.addRider('Mia', { northM: 420, fixAgeS: 250 });

  await scenario.launch(PATH);

  expect(await findButton('Mia, Kite, Last seen 4 min ago, 420 m away')).toBeOnTheScreen();
});

it('shows the status and the battery of a friend', async () => {
  scenario.addRider('Mia', { isFriend: true, riderStatus: 'needs_pickup', batteryPct: 14 });

  await scenario.launch(PATH);

  expect(await findButton(/^Mia, Needs a pickup, .*battery 14 %$/)).toBeOnTheScreen();
});

it('uses the chosen units', async () => {
  scenario.addRider('Mia', { northM: 1609.34, speedMs: 10 });

  await scenario.launch(PATH, {
    prepare: ({ settings }) => settings.update({ units: 'imperial' }),
  });

  expect(await findButton(/^Mia, 22.4 mph, Kite, 1.0 mi away/)).toBeOnTheScreen();
});

it('opens Rider Detail from a row', async () => {
  scenario.addRider('Mia');
  await scenario.launch(PATH);

  await pressControl(/^Mia, /);

  expect(await findButton('Navigate')).toBeOnTheScreen();
});

it('says so when no one is live', async () => {
  await scenario.launch(PATH);

  expect(await screen.findByText('No one is live right now.')).toBeOnTheScreen();
});

it('keeps the rows when a refresh fails', async () => {
  scenario.addRider('Mia');
  await scenario.launch(PATH);
  await findButton(/^Mia, /);
  scenario.server.faults.addFault('serverError');

  await scenario.advanceTime(5);

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(listNames()).toEqual(['Mia']);
});

it('loads on Try again after an error', async () => {
  scenario.addRider('Mia');
  scenario.server.faults.addFault('serverError');
  await scenario.launch(PATH);
  await screen.findByText('Couldn’t load live riders');
  scenario.server.faults.clearFaults();

  await pressControl('Try again');

  expect(await findButton(/^Mia, /)).toBeOnTheScreen();
});
