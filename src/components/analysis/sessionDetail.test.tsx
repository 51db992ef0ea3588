import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import {
  dragHorizontally,
  openStoredSession,
  setLayoutWidth,
} from '../../../dev/testing/sessionDetail';
import {
  createSteadyTrack,
  startPhone,
  storePhoto,
  storeSession,
} from '../../../dev/testing/sessionFixtures';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';
import { createTrackFromLegs, repeatLeg, TRACK_START_MS } from '../../../dev/testing/trackFixtures';

/** Two minutes at 18 km/h, with 10 s at 36 km/h from point 10 to point 12. */
const SPRINT = createTrackFromLegs([
  ...repeatLeg(10, { speedMs: 5 }),
  ...repeatLeg(2, { speedMs: 10 }),
  ...repeatLeg(12, { speedMs: 5 }),
]);
const CLIMB = createTrackFromLegs(
  Array.from({ length: 24 }, (_, index) => ({ speedMs: 10, altM: 1000 + 10 * index })),
);

const getMap = () => screen.getByTestId('map').props;
const getMarkerTime = (id) =>
  getMap().markers.find((marker) => marker.id === id)?.coordinate.timestampMs;
const listHighlightTimes = () =>
  getMap()
    .polylines.find(({ id }) => id === 'highlight')
    ?.coordinates.map((point) => point.timestampMs);
const SPRINT_TIMES = SPRINT.slice(10, 13).map(({ timestampMs }) => timestampMs);

async function openSprint(options) {
  await openStoredSession({ points: SPRINT }, options);
  return screen.findByLabelText('Speed chart');
}

describe('statistics', () => {
  test('shows all nine values', async () => {
    await openStoredSession({ points: CLIMB, sport: 'bike' });

    for (const label of [
      'Max speed: 36.0 km/h',
      'Avg speed: 36.0 km/h',
      'Distance: 1.20 km',
      'Time: 2:00',
      'Moving time: 2:00',
      'Max altitude: 1,230 m',
      'Max climb: 2.0 m/s',
      'Ascent: 230 m',
      'Descent: 0 m',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('shows unknown vertical values and no altitude chart without altitudes', async () => {
    await openSprint();

    expect(screen.getByLabelText('Ascent: –')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Altitude chart')).toBeNull();
  });

  test('uses the chosen units in the legend, the chart and the best averages', async () => {
    const chart = await openSprint({
      prepare: ({ settings }) => settings.update({ units: 'imperial' }),
    });

    expect(screen.getByLabelText('Track colours: Speed from 0 to 22 mph')).toBeOnTheScreen();
    expect(chart).toHaveAccessibilityValue({ text: /^22.4 mph/ });
    expect(screen.getByLabelText('Best 10 seconds: 22.4 mph')).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('marks the start and the end', async () => {
    await openSprint();

    expect(getMarkerTime('track-start')).toBe(SPRINT[0].timestampMs);
    expect(getMarkerTime('track-end')).toBe(SPRINT.at(-1).timestampMs);
  });

  test('pins a photo', async () => {
    await openSprint({ prepare: (services, id) => storePhoto(services, id, { fix: SPRINT[5] }) });

    expect(await screen.findByLabelText('Where photo 1 was taken')).toBeOnTheScreen();
  });

  test('explains the colours of a flight by climb rate', async () => {
    await openStoredSession({ points: CLIMB, sport: 'paragliding' });

    expect(
      await screen.findByLabelText('Track colours: Climb from −2.0 to +2.0 m/s'),
    ).toBeOnTheScreen();
  });

  test('moves a marker to where the chart is dragged', async () => {
    await setLayoutWidth(await openSprint(), 240);

    act(() => dragHorizontally('speedMs-chart-drag', 10, 180));

    expect(getMarkerTime('cursor')).toBe(SPRINT[18].timestampMs);
  });

  test('moves the marker by a step of the screen reader', async () => {
    const chart = await openSprint();
    await setLayoutWidth(chart, 240);
    act(() => dragHorizontally('speedMs-chart-drag', 10, 180));

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(getMarkerTime('cursor')).toBe(SPRINT[17].timestampMs);
  });
});

describe('best averages', () => {
  test('highlights the pressed average', async () => {
    await openSprint();

    await pressControl('Best 10 seconds: 36.0 km/h');

    expect(listHighlightTimes()).toEqual(SPRINT_TIMES);
  });

  test('clears the highlight on a second press', async () => {
    await openSprint();
    await pressControl(/^Best 10 seconds/);

    await pressControl(/^Best 10 seconds/);

    expect(listHighlightTimes()).toBeUndefined();
  });

  test('keeps the highlight on the full-screen map', async () => {
    await openSprint();
    await pressControl(/^Best 10 seconds/);

    await pressControl('Full-screen map');

    await waitFor(() => expect(screen.queryByLabelText('Speed chart')).toBeNull());
    await waitFor(() => expect(listHighlightTimes()).toEqual(SPRINT_TIMES));
  });

  test('disables an average that the track is too short for', async () => {
    await openSprint();

    expect(screen.getByRole('button', { name: 'Best hour: –' })).toBeDisabled();
  });
});

describe('personal bests', () => {
  test('lists which session holds each best', async () => {
    const longRide = {
      title: 'Long ride',
      points: createSteadyTrack({ durationS: 600, speedMs: 6 }),
    };
    await openSprint({ prepare: (services) => storeSession(services, longRide) });

    await pressControl('Personal best');

    expect(screen.getByText('This session')).toBeOnTheScreen();
    expect(screen.getByText('Long ride · 12 Jun 2026')).toBeOnTheScreen();
  });

  test('removes the badge once another session beats every value', async () => {
    const { services } = await openStoredSession({ points: SPRINT });
    await screen.findByText('Personal best');

    await storeSession(services, { points: createSteadyTrack({ speedMs: 15 }) });

    await waitFor(() => expect(screen.queryByText('Personal best')).toBeNull());
  });
});

describe('without a track', () => {
  test('says that a session is missing', async () => {
    await renderApp({ path: '/session/unknown' });

    expect(await screen.findByText('Session not found')).toBeOnTheScreen();
  });

  test('explains a session with no points and shows its speed as unknown', async () => {
    await openStoredSession({
      points: [],
      startedAtMs: TRACK_START_MS,
      endedAtMs: TRACK_START_MS + 90_000,
    });

    expect(await screen.findByText('No track')).toBeOnTheScreen();
    expect(screen.getByLabelText('Max speed: –')).toBeOnTheScreen();
  });

  describe("another phone's session, opened offline", () => {
    async function openOffline() {
      const server = await startTestServer();
      const auth = server.seed.addUser();
      const { id } = server.seed.addSession(auth.user.id, { speedMs: 10 });
      const { device, sessionDownloader } = await startPhone(server, auth);
      await sessionDownloader.refreshSessions();
      setNetworkOnline({ device, server }, false);
      await renderApp({ device, path: `/session/${id}` });
      await screen.findByText('This track isn’t on this phone yet.');
      return { device, server };
    }

    test('still shows the statistics', async () => {
      await openOffline();

      expect(screen.getByLabelText('Max speed: 36.0 km/h')).toBeOnTheScreen();
    });

    test('shows the track when the network returns', async () => {
      const phone = await openOffline();

      setNetworkOnline(phone, true);

      expect(await screen.findByLabelText('Speed chart')).toBeOnTheScreen();
    });
  });
});
