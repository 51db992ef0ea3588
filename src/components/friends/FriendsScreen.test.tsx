import { act, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../../dev/testing/renderApp';
import { createRiderScenario, findButton } from '../../../dev/testing/riderScenario';

const PATH = '/friends';

let scenario;

beforeEach(async () => {
  scenario = await createRiderScenario();
});

async function searchFor(text) {
  await fillField('Find riders', text);
  await scenario.advanceTime(1);
}

it('explains friendship when the lists are empty', async () => {
  await scenario.launch(PATH);

  expect(await screen.findByText('Ride with friends')).toBeOnTheScreen();
});

it('finds a rider by name and follows them', async () => {
  scenario.addUser('Mia Keller');
  await scenario.launch(PATH);

  await searchFor(' kell ');
  await pressControl('Follow');
  await pressControl('Start following');

  expect(await findButton('Mia Keller, You follow them')).toBeOnTheScreen();
});

it('says so when no name matches', async () => {
  await scenario.launch(PATH);

  await searchFor('zzz');

  expect(await screen.findByText('No rider’s name contains “zzz”.')).toBeOnTheScreen();
});

describe('a follower', () => {
  beforeEach(async () => {
    scenario.server.seed.addFollow(scenario.addUser('Mia'), scenario.viewerId);
    await scenario.launch(PATH);
  });

  it('becomes a friend when followed back', async () => {
    await pressControl('Follow back');
    await pressControl('Become friends');

    expect(await findButton('Mia, Friends')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await pressControl('More for Mia');
    await pressControl('Remove follower');
    await pressControl('Remove');

    expect(await screen.findByText('Ride with friends')).toBeOnTheScreen();
  });
});

it.each([
  ['Asking for you', { riderStatus: 'needs_help' }],
  ['Live now', {}],
  ['Last known position', { fixAgeS: 3 * 3600 }],
])('lists a friend under “%s”', async (heading, values) => {
  scenario.addRider('Mia', { isFriend: true, ...values });

  await scenario.launch(PATH);

  await findButton(/^Mia, .*Kite/);
  expect(screen.getByText(/^(Asking for you|Live now|Last known position)$/)).toHaveTextContent(
    heading,
  );
});

it('polls nothing in the background', async () => {
  scenario.addRider('Mia', { isFriend: true });
  await scenario.launch(PATH);
  await screen.findByText('Live now');
  await act(async () => scenario.device.lifecycle.foreground.set(false));
  await scenario.advanceTime(0);
  const requestCount = scenario.server.requestLog.length;

  await scenario.advanceTime(60);

  expect(scenario.server.requestLog).toHaveLength(requestCount);
});

it('lists the followed users when only their positions fail to load', async () => {
  scenario.addRider('Mia', { isFriend: true });
  scenario.server.faults.addFault('serverError', { operation: 'listLiveRiders' });

  await scenario.launch(PATH);

  expect(await findButton('Mia, Friends')).toBeOnTheScreen();
});

it('shows an error, and not empty lists, when loading fails', async () => {
  scenario.server.faults.addFault('serverError');

  await scenario.launch(PATH);

  expect(await screen.findByText('Couldn’t load your friends')).toBeOnTheScreen();
});

it('unblocks a rider from the blocked riders screen', async () => {
  scenario.server.tables.blocks.add(scenario.viewerId, scenario.addUser('Mia'));
  await scenario.launch('/settings/blocked');

  await pressControl('Unblock');
  await pressControl('Unblock rider');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
