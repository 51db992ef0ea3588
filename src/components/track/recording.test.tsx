import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { startRecording } from '@/lib/recording/recordingActions';
import { getSession } from '@/lib/sessions/sessionRepository';

import {
  openDrawerScreen,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { launchProcess } from '../../../dev/testing/testProcess';
import { blockWrites, emitFixes, waitUntil } from '../../../dev/testing/testRide';
import { pressStart } from '../../../dev/testing/trackScreen';
import * as appTextModule from '../common/AppText';

async function renderRecording(fixCount = 3, options = {}) {
  const app = await renderApp(options);
  await pressStart();
  await emitFixes(app.device, fixCount);
  await screen.findByText('Recording · ±3 m');
  const sessionId = app.services.recorder.state.get().session.id;
  return { ...app, getStoredSession: () => getSession(app.services.database, sessionId) };
}

afterEach(() => jest.restoreAllMocks());

describe('GPS quality before Start', () => {
  it.each([
    [3, 'GPS ready · ±3 m'],
    [60, 'Weak GPS · ±60 m'],
  ])('shows an accuracy of %i m as "%s"', async (accuracyM, expected) => {
    const { device } = await renderApp();
    await screen.findByText('Finding GPS…');
    await waitUntil(async () => {
      await emitFixes(device, 1, { accuracyM });
      expect(screen.getByText(expected)).toBeVisible();
    });
  });
});

describe('status panel', () => {
  it('shows all nine values while recording', async () => {
    await renderRecording(4);
    for (const label of [
      'Speed: 36.0 km/h',
      'Max speed: 36.0 km/h',
      'Avg speed: 36.0 km/h',
      'Distance: 0.15 km',
      'Time: 0:20',
      'Altitude: 400 m',
      'Climb: 0.0 m/s',
      'Ascent: 0 m',
      'Descent: 0 m',
    ]) {
      expect(await screen.findByLabelText(label)).toBeVisible();
    }
  });

  it('opens and closes by tap', async () => {
    await renderApp();
    await pressControl('Status panel');
    await screen.findByText('Ascent');
    await pressControl('Status panel');
    await waitUntilTextIsGone('Ascent');
  });

  it('opens and closes by swipe', async () => {
    const swipePanel = (translationY) =>
      fireGestureHandler(getByGestureTestId('status-panel-drag'), [
        { state: State.ACTIVE, translationY },
        { state: State.END, translationY },
      ]);
    await renderApp();

    swipePanel(-100);
    await screen.findByRole('button', { name: 'Status panel', expanded: true });
    swipePanel(100);
    await screen.findByRole('button', { name: 'Status panel', expanded: false });
  });

  it.each([
    ['kite', 'Speed'],
    ['paragliding', 'Altitude'],
    ['hike', 'Distance'],
  ])('leads %s with %s', async (sport, expected) => {
    await renderRecording(1, { prepare: ({ preferences }) => preferences.update({ sport }) });
    const [firstTile] = screen.getAllByLabelText(/^(Speed|Altitude|Distance):/);
    expect(firstTile).toHaveAccessibleName(new RegExp(`^${expected}`));
  });

  it('shows speed and climb as unknown after 15 s without a point', async () => {
    const { device } = await renderRecording();
    device.clock.advanceBy(15_000);
    expect(await screen.findByLabelText('Speed: –')).toBeVisible();
    expect(screen.getByLabelText('Climb: –')).toBeVisible();
    expect(await screen.findByText('No GPS for 15 s')).toBeVisible();
  });

  it("re-renders only the clock on the clock's tick", async () => {
    const renderText = jest.spyOn(appTextModule, 'AppText');
    const device = createTestDevice();
    device.MapView = jest.fn(device.MapView);
    await renderRecording(3, { device });
    await screen.findByLabelText('Time: 0:15');
    await screen.findByLabelText('Distance: 0.10 km');
    jest.clearAllMocks();

    device.clock.advanceBy(1000);
    await screen.findByLabelText('Time: 0:16');

    const renderedTexts = renderText.mock.calls.map(([{ children }]) => [children].flat()[0]);
    expect(renderedTexts).toEqual(['0:16', 'Time']);
    expect(device.MapView).not.toHaveBeenCalled();
  });
});

describe('map', () => {
  const getRegion = () => screen.getByTestId('map').props.region;

  it('stops following the rider after a pan, until "Centre on me"', async () => {
    const { device } = await renderRecording();
    const regionAtPan = getRegion();
    screen.getByTestId('map').props.onRegionChange(regionAtPan, true);
    await screen.findByRole('button', { name: 'Centre on me' });

    await emitFixes(device, 1);
    await screen.findByLabelText('Distance: 0.15 km');
    expect(getRegion()).toBe(regionAtPan);

    await pressControl('Centre on me');
    await waitUntil(() => expect(getRegion().lat).toBeGreaterThan(regionAtPan.lat));
  });
});

describe('Stop', () => {
  it('saves and opens Session Detail', async () => {
    const { getStoredSession } = await renderRecording();
    await pressControl('Stop');
    await screen.findByText('Save session?');
    await pressControl('Save');

    expect(await screen.findByText('Afternoon kite')).toBeVisible();
    expect(await getStoredSession()).toMatchObject({ status: 'saved', pointCount: 3 });
  });

  it('loses no point when the user keeps recording', async () => {
    const { device } = await renderRecording();
    await pressControl('Stop');
    await emitFixes(device, 1);
    await pressControl('Keep recording');
    await waitUntilTextIsGone('Save session?');
    expect(screen.getByLabelText('Distance: 0.15 km')).toBeVisible();
  });

  it('discards only after a second confirmation', async () => {
    const { getStoredSession } = await renderRecording();
    await pressControl('Stop');
    await pressControl('Discard');
    await screen.findByText('Discard session?');
    expect(await getStoredSession()).not.toBeNull();

    await pressControl('Discard for good');

    await screen.findByRole('button', { name: 'Start' });
    expect(await getStoredSession()).toBeNull();
  });

  it('keeps the session and says so when saving fails', async () => {
    const { device } = await renderRecording();
    await blockWrites(device);
    await pressControl('Stop');
    await pressControl('Save');
    expect(await screen.findByText(/^Could not save/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  });
});

describe('field case 7: a relaunch after 3 h', () => {
  async function renderInterruptedRecording() {
    const device = createTestDevice();
    const { services, killAfterSteps } = await launchProcess(device);
    await startRecording(services);
    await emitFixes(device, 20);
    void killAfterSteps(0);
    device.clock.advanceBy(3 * 3600 * 1000);
    const app = await renderApp({ device });
    await screen.findByText('Continue or save?');
    return app;
  }

  it('offers to save the session as it was at its last point', async () => {
    const { services } = await renderInterruptedRecording();
    expect(screen.getByText(/^“Afternoon kite” stopped recording 3 h ago/)).toBeVisible();
    expect(screen.getAllByLabelText('Time: 1:40')).not.toHaveLength(0);

    await pressControl('Save');

    await waitUntil(() => expect(services.recorder.state.get()).toBeNull());
  });

  it('offers no touch lock', async () => {
    await renderInterruptedRecording();
    await pressControl('Close');
    await screen.findByText('Ascent');
    expect(screen.queryByRole('button', { name: 'Lock' })).toBeNull();
  });

  it('records again after Continue', async () => {
    const { device, services } = await renderInterruptedRecording();
    await pressControl('Continue');
    await waitUntilTextIsGone('Continue or save?');
    await emitFixes(device, 1);
    expect(services.recorder.state.get().statistics.pointCount).toBe(21);
  });
});

it('says that storage is full', async () => {
  const { device } = await renderRecording();
  await blockWrites(device);
  await emitFixes(device, 1);
  expect(await screen.findByText(/^Storage is full/)).toBeVisible();
});

describe('touch lock', () => {
  async function renderLockedTrack() {
    const app = await renderRecording();
    await pressControl('Lock');
    async function holdButton(name, durationMs) {
      const button = await screen.findByRole('button', { name });
      fireEvent(button, 'pressIn');
      app.device.clock.advanceBy(durationMs);
      fireEvent(button, 'pressOut');
    }
    return { ...app, holdButton };
  }

  it('offers only the two hold buttons', async () => {
    await renderLockedTrack();
    await screen.findByRole('button', { name: 'Hold to unlock' });
    expect(screen.getAllByRole('button')).toHaveLength(2);
  });

  it('ignores touches shorter than 2 s', async () => {
    const { device, holdButton } = await renderLockedTrack();
    await holdButton('Hold to unlock', 1900);
    await holdButton('Hold to unlock', 1900);
    device.clock.advanceBy(1200);
    await screen.findByLabelText('Time: 0:20');
    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  });

  it('unlocks after a hold of 2 s', async () => {
    const { holdButton } = await renderLockedTrack();
    await holdButton('Hold to unlock', 2000);
    expect(await screen.findByRole('button', { name: 'Stop' })).toBeVisible();
  });

  it("unlocks on VoiceOver's double tap", async () => {
    await renderLockedTrack();
    fireEvent(await screen.findByRole('button', { name: 'Hold to unlock' }), 'accessibilityTap');
    expect(await screen.findByRole('button', { name: 'Stop' })).toBeVisible();
  });

  it('opens Rescue after a hold', async () => {
    const { holdButton } = await renderLockedTrack();
    await holdButton('Hold for Rescue', 2000);
    expect(await screen.findByRole('button', { name: 'Copy position' })).toBeVisible();
  });
});

describe('other screens', () => {
  it('show a bar with time and speed that returns to Track', async () => {
    await renderRecording();
    await openDrawerScreen('Settings');
    const bar = await screen.findByRole('button', { name: 'Recording. Back to Track' });
    expect(bar).toHaveTextContent(/0:15.*36\.0 km\/h/);

    fireEvent.press(bar);

    expect(await screen.findByRole('button', { name: 'Stop' })).toBeVisible();
  });

  it('let the screen sleep, which Track keeps on when the user chose so', async () => {
    const prepare = ({ settings }) => settings.update({ keepScreenOn: true });
    const { device } = await renderRecording(1, { prepare });
    expect(device.system.setKeepAwake).toHaveBeenLastCalledWith(true);

    await openDrawerScreen('Settings');

    await waitUntil(() => expect(device.system.setKeepAwake).toHaveBeenLastCalledWith(false));
  });
});
