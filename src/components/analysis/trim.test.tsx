import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/renderApp';
import {
  dragHorizontally,
  openStoredSession,
  setLayoutWidth,
} from '../../../dev/testing/sessionDetail';
import { startTestServer } from '../../../dev/testing/testServer';
import { createTrackFromLegs, repeatLeg } from '../../../dev/testing/trackFixtures';

/** Two minutes of kiting at 18 km/h, then two of driving at 72 km/h. One point per 5 pt of chart. */
const WITH_DRIVE_HOME = createTrackFromLegs([
  ...repeatLeg(24, { speedMs: 5 }),
  ...repeatLeg(24, { speedMs: 20 }),
]);
const CHART_WIDTH_PT = 240;

async function openTrim(options) {
  const app = await openStoredSession({ points: WITH_DRIVE_HOME }, options);
  await pressControl('Trim session');
  await setLayoutWidth(await screen.findByTestId('trim-plot'), CHART_WIDTH_PT);
  return app;
}

const dragHandle = (fromX, toX) => act(() => dragHorizontally('trim-drag', fromX, toX));

async function cutOffDrive(options) {
  const app = await openTrim(options);
  dragHandle(240, 120);
  await pressControl('Save trim');
  await screen.findByRole('button', { name: 'Undo trim' });
  return app;
}

test('updates the statistics when the end handle is dragged', async () => {
  await openTrim();

  dragHandle(240, 120);

  expect(screen.getByLabelText('Max speed: 18.0 km/h')).toBeOnTheScreen();
});

test('drags the start handle from a touch on the left', async () => {
  await openTrim();

  dragHandle(30, 90);

  expect(screen.getByLabelText('Time: 3:00')).toBeOnTheScreen();
});

test('steps a handle with its button', async () => {
  await openTrim();

  await pressControl('End earlier');

  expect(screen.getByLabelText('Time: 3:55')).toBeOnTheScreen();
});

test('stops a handle short of the other and warns that the rest cannot be uploaded', async () => {
  await openTrim();

  dragHandle(240, -50);

  expect(screen.getByLabelText('Time: 0:10')).toBeOnTheScreen();
  expect(screen.getByText(/too short to upload/)).toBeOnTheScreen();
});

test('shows the saved trim on Session Detail', async () => {
  await cutOffDrive();

  expect(screen.getByLabelText('Distance: 0.60 km')).toBeOnTheScreen();
});

test('reopens the editor with the saved trim, which can be widened', async () => {
  await cutOffDrive();
  await pressControl('Change trim');

  await pressControl('End later');

  expect(screen.getByLabelText('Time: 2:05')).toBeOnTheScreen();
});

test('restores the whole recording on undo', async () => {
  await cutOffDrive();

  await pressControl('Undo trim');

  expect(await screen.findByLabelText('Distance: 3.00 km')).toBeOnTheScreen();
});

describe('after Upload', () => {
  async function uploadTrimmed() {
    const server = await startTestServer();
    await cutOffDrive({ server, auth: server.seed.addUser() });
    await pressControl('Upload');
    await waitFor(() => expect(server.listHandledRequests('createSession')).toHaveLength(1));
    return server.listHandledRequests('createSession')[0].body;
  }

  test('has sent only the trimmed part', async () => {
    expect((await uploadTrimmed()).points).toHaveLength(25);
  });

  test('no longer offers undo', async () => {
    await uploadTrimmed();

    await waitFor(() => expect(screen.queryByText('Undo trim')).toBeNull());
  });
});
