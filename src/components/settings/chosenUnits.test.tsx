import { screen, waitFor } from '@testing-library/react-native';

import { startRecording } from '@/lib/recording/recordingActions';

import { openDrawerScreen, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { storeSession } from '../../../dev/testing/sessionFixtures';
import { emitFixes } from '../../../dev/testing/testRide';
import { startTestServer } from '../../../dev/testing/testServer';
import { createTrackFromLegs, repeatLeg } from '../../../dev/testing/trackFixtures';

// "500 m" is the name of a speed-sailing course in any units.
const METRIC_VALUE = /\d(?<!500) (km|km\/h|m|m\/s)\b/g;

/** A session of 1,609.34 m. */
const ONE_MILE_TRACK = createTrackFromLegs(repeatLeg(20, { speedMs: 16.0934, altM: 400 }));

/** Everything that the screen shows or speaks. */
function readScreenText(node = screen.toJSON()) {
  if (typeof node === 'string') return node;
  if (Array.isArray(node)) return node.map(readScreenText).join('');
  const spokenText = node.props['aria-label'] ?? node.props.accessibilityLabel ?? '';
  const text = readScreenText(node.children ?? []);
  return node.type === 'Text' ? text : `\n${spokenText}\n${text}\n`;
}

/** A user who is recording, has a saved session, and follows a live rider with a high score. */
async function openScreen(pathTemplate, settings) {
  const server = await startTestServer();
  const auth = server.seed.addUser(settings);
  const riderId = server.seed.addUser().user.id;
  const sessionId = '7b0e1c52-0000-4000-8000-000000000001';
  server.seed.addFriendship(auth.user.id, riderId);
  server.seed.addSession(riderId);
  server.seed.addLivePosition(riderId);
  await renderApp({
    server,
    auth,
    path: pathTemplate.replace(':rider', riderId).replace(':session', sessionId),
    prepare: async (services) => {
      await storeSession(services, { id: sessionId, points: ONE_MILE_TRACK });
      await startRecording(services);
      await emitFixes(services.device, 3);
    },
  });
}

test('acceptance check 2: shows mph and ft on Track after switching to imperial', async () => {
  await openScreen('/settings', { units: 'metric' });

  await pressControl('Units: Metric');
  await pressControl('Imperial', 'radio');
  await openDrawerScreen('Track');

  expect(await screen.findByLabelText('Speed: 22.4 mph')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Altitude: 1,312 ft')).toBeOnTheScreen();
});

test('acceptance check 2: shows a stored 1609.34 m as 1.00 mi', async () => {
  await openScreen('/settings', { units: 'metric' });

  await pressControl('Units: Metric');
  await pressControl('Imperial', 'radio');
  await openDrawerScreen('My Sessions');

  expect(await screen.findByText('1.00 mi')).toBeOnTheScreen();
});

test.each([
  ['/', '1,312 ft'],
  ['/live-map', '27 mph'],
  ['/live-list', '26.8 mph'],
  ['/friends', '26.8 mph'],
  ['/rider/:rider', '5,876 ft'],
  ['/rider/:rider/navigate', '4,564 ft'],
  ['/rider/:rider/compare', '55.9 mph'],
  ['/sessions', '1.00 mi'],
  ['/session/:session', '1,312 ft'],
  ['/session/:session/map', '36 mph'],
  ['/session/:session/trim', '1.00 mi'],
  ['/high-scores', 'Test Rider, 22.4 mph'],
  ['/rescue', '1,312 ft'],
  ['/camera', '22.4 mph'],
])('shows only imperial units on %s', async (path, expectedText) => {
  await openScreen(path, { units: 'imperial' });

  await waitFor(() => expect(readScreenText()).toContain(expectedText));

  expect(readScreenText().match(METRIC_VALUE)).toBeNull();
});

test('shows speeds in knots beside metric distances', async () => {
  await openScreen('/session/:session', { units: 'metric', speedInKnots: true });

  expect(await screen.findByLabelText('Max speed: 31.3 kn')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 1.61 km')).toBeOnTheScreen();
});
