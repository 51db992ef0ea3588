import { act, screen, waitFor } from '@testing-library/react-native';

import { startRecording } from '@/lib/recording/recordingActions';
import { offsetCoordinate } from '@/utils/geodesy';

import { LAKE } from '../../../dev/testing/riderFixtures';
import { createRiderScenario, getMapProps } from '../../../dev/testing/riderScenario';

let scenario;
let miaId;

beforeEach(async () => {
  scenario = await createRiderScenario();
  miaId = scenario.addRider('Mia', { eastM: 500 });
});

it('asks to start a session first', async () => {
  await scenario.launch(`/rider/${miaId}/compare`);

  expect(await screen.findByText('Start a session to compare')).toBeOnTheScreen();
});

describe('while recording at 15 m/s beside a rider at 12 m/s', () => {
  beforeEach(async () => {
    await scenario.launch(`/rider/${miaId}/compare`, { prepare: startRecording });
    for (const northM of [75, 150, 225]) {
      await scenario.advanceTime(5);
      scenario.publishPosition(miaId, { eastM: 500, northM: northM * 0.8 });
      const fix = scenario.createOwnFix({ ...offsetCoordinate(LAKE, 0, northM), speedMs: 15 });
      await act(() => scenario.device.location.emitFixes([fix]));
    }
  });

  it('says who leads each value', async () => {
    expect(
      await screen.findByLabelText('Speed: you 54.0 km/h, Mia 43.2 km/h, you lead'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Distance: you 0.15 km, Mia 21.00 km, Mia leads'),
    ).toBeOnTheScreen();
  });

  it('draws both tracks on one map', async () => {
    await waitFor(() => {
      const owners = getMapProps().polylines.map(({ id }) => id.split('-')[0]);
      expect(new Set(owners)).toEqual(new Set(['own', 'other']));
    });
  });

  it('compares no stale speeds', async () => {
    await scenario.advanceTime(65);

    expect(await screen.findByLabelText('Speed: you –, Mia –')).toBeOnTheScreen();
  });

  it('says so when the rider stops', async () => {
    scenario.server.seed.endLiveSession(miaId);

    await scenario.advanceTime(5);

    expect(await screen.findByText('This rider isn’t live')).toBeOnTheScreen();
  });
});
