import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../dev/testing/renderApp';
import { createRiderScenario, findButton, getMapProps } from '../../../dev/testing/riderScenario';

let scenario;
let miaId;

beforeEach(async () => {
  scenario = await createRiderScenario();
  miaId = scenario.addRider('Mia', { northM: 800 });
});

async function launchDetail() {
  await scenario.launch(`/rider/${miaId}`);
  await findButton('Block or report');
}

describe('live data', () => {
  it('has every current and maximum value', async () => {
    await launchDetail();

    expect(
      screen.getAllByLabelText(/^(?!Sport)[\w ]+: /).map(({ props }) => props['aria-label']),
    ).toEqual([
      'Speed: 43.2 km/h',
      'Max speed: 90.0 km/h',
      'Distance: 21.00 km',
      'Avg speed: 28.8 km/h',
      'Altitude: 1,791 m',
      'Max altitude: 1,795 m',
      'Climb: 0.0 m/s',
      'Max climb: 0.5 m/s',
      'Ascent: 12 m',
      'Descent: 11 m',
    ]);
  });

  it('has no speed once the rider is offline', async () => {
    await launchDetail();

    await scenario.advanceTime(65);

    expect(await screen.findByLabelText('Speed: –')).toBeOnTheScreen();
  });

  it('has the status and the battery of a friend', async () => {
    scenario.server.seed.addFriendship(scenario.viewerId, miaId);
    scenario.publishPosition(miaId, { riderStatus: 'needs_help', batteryPct: 14 });

    await launchDetail();

    expect(screen.getByText('Mia needs help')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery: 14 %')).toBeOnTheScreen();
  });

  it('is a last known position as soon as a friend who needs a pickup stops', async () => {
    scenario.server.seed.addFriendship(scenario.viewerId, miaId);
    scenario.publishPosition(miaId, { riderStatus: 'needs_pickup' });
    await launchDetail();
    scenario.server.seed.endLiveSession(miaId);

    await scenario.advanceTime(5);

    expect(await screen.findByText('Rider offline – last known position.')).toBeOnTheScreen();
    expect(screen.queryByText(/^Live · /)).toBeNull();
  });

  it('disappears when the rider stops', async () => {
    await launchDetail();
    scenario.server.seed.endLiveSession(miaId);

    await scenario.advanceTime(5);

    expect(await screen.findByText('Not live')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('is not polled in the background', async () => {
    await launchDetail();
    await act(async () => scenario.device.lifecycle.foreground.set(false));
    await scenario.advanceTime(0);
    const requestCount = scenario.server.requestLog.length;

    await scenario.advanceTime(60);

    expect(scenario.server.requestLog).toHaveLength(requestCount);
  });
});

describe('the track', () => {
  it('is requested from its last known point', async () => {
    scenario.publishPosition(miaId, { northM: 850 });
    await launchDetail();

    await scenario.advanceTime(5);

    const { parameters } = scenario.server.listHandledRequests('getLiveRider').at(-1);
    expect(parameters.afterSequenceNumber).toBe('1');
  });

  it('is dashed across a gap', async () => {
    await launchDetail();
    await scenario.advanceTime(120);
    scenario.publishPosition(miaId, { northM: 1800 });

    await scenario.advanceTime(5);

    await waitFor(() => expect(getMapProps().polylines).toMatchObject([{ isDashed: true }]));
  });
});

describe('following', () => {
  beforeEach(() => {
    scenario.server.seed.addSession(miaId, { title: 'Evening race' });
  });

  it('is explained before anything is sent', async () => {
    await launchDetail();

    await pressControl('Follow');

    expect(await screen.findByText(/^Friends see each other’s live position/)).toBeOnTheScreen();
    expect(scenario.server.listHandledRequests('followUser')).toEqual([]);
  });

  it('reveals personal bests and recent sessions', async () => {
    await launchDetail();
    await screen.findByText(/^Follow Mia to see/);

    await pressControl('Follow');
    await pressControl('Start following');

    expect(await screen.findByText('Evening race')).toBeOnTheScreen();
    expect(screen.getByText('Personal bests')).toBeOnTheScreen();
  });

  it('shows the sessions of a rider who is not live', async () => {
    scenario.server.seed.addFollow(scenario.viewerId, miaId);
    scenario.server.seed.endLiveSession(miaId);

    await launchDetail();

    expect(screen.getByText('Evening race')).toBeOnTheScreen();
  });

  it('ends with Unfollow', async () => {
    scenario.server.seed.addFollow(scenario.viewerId, miaId);
    await launchDetail();

    await pressControl('Unfollow');
    await pressControl('Stop following');

    expect(await screen.findByText(/^Follow Mia to see/)).toBeOnTheScreen();
  });

  it('shows a failure in the sheet', async () => {
    scenario.server.faults.addFault('dropRequest', { operation: 'followUser' });
    await launchDetail();

    await pressControl('Follow');
    await pressControl('Start following');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

it('shows the name without a line limit below the header', async () => {
  await launchDetail();

  const [, identityName] = screen.getAllByText('Mia');

  expect(identityName).not.toHaveProp('numberOfLines');
});

it('sends a report with its reason', async () => {
  await launchDetail();

  await pressControl('Block or report');
  await pressControl('Report rider');
  await pressControl('Offensive name', 'radio');
  await fillField('Details (optional)', ' See the name ');
  await pressControl('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(scenario.server.listHandledRequests('createReport')).toMatchObject([
    { body: { userId: miaId, reason: 'Offensive name: See the name' } },
  ]);
});

it('returns to a list without the rider after a block', async () => {
  await scenario.launch('/live-list');
  await pressControl(/^Mia, /);

  await pressControl('Block or report');
  await pressControl('Block rider');
  await pressControl('Block');

  expect(await screen.findByText('No one is live right now.')).toBeOnTheScreen();
});

it('says that a rider who blocked the viewer is not available', async () => {
  scenario.server.tables.blocks.add(miaId, scenario.viewerId);

  await scenario.launch(`/rider/${miaId}`);

  expect(await screen.findByText('This rider isn’t available')).toBeOnTheScreen();
});
