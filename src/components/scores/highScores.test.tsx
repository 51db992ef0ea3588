import { screen } from '@testing-library/react-native';

import { openDrawerScreen, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { setNetworkOnline, startTestServer } from '../../../dev/testing/testServer';

const DAY_MS = 24 * 3600 * 1000;

/** Jonas is fastest, a week ago; Léa, whom the user follows, windsurfs; the user kites at 10 m/s. */
async function openHighScores() {
  const server = await startTestServer();
  const [auth, jonas, lea] = ['Mara', 'Jonas', 'Léa'].map((displayName) =>
    server.seed.addUser({ displayName }),
  );
  const startedAtMs = server.clock.getTimeMs() - 7 * DAY_MS;
  server.seed.addSession(jonas.user.id, { speedMs: 20, startedAtMs });
  server.seed.addSession(lea.user.id, { speedMs: 15, sport: 'wind' });
  server.seed.addSession(auth.user.id, { speedMs: 10 });
  server.seed.addFollow(auth.user.id, lea.user.id);
  const app = await renderApp({ server, auth, path: '/high-scores' });
  await findRow(/^Rank 1, Jonas/);
  return { ...app, auth };
}

const findRow = (name) => screen.findByRole('button', { name });

test('pins the best entry of the user', async () => {
  await openHighScores();

  expect(await findRow(/^Your best, rank 2, You, 36.0 km\/h, Kite/)).toBeOnTheScreen();
});

test('ranks every sport under All', async () => {
  await openHighScores();

  await pressControl('All');

  expect(await findRow(/^Rank 2, Léa, 54.0 km\/h, Wind/)).toBeOnTheScreen();
});

test('follows a change of sport in the header', async () => {
  await openHighScores();

  await pressControl('Sport: Kite');
  await pressControl('Wind', 'radio');

  expect(await findRow(/^Rank 1, Léa/)).toBeOnTheScreen();
});

test('shows the value of the selected discipline', async () => {
  await openHighScores();

  await pressControl('Distance', 'tab');

  expect(await findRow(/^Rank 1, Jonas, 2.40 km,/)).toBeOnTheScreen();
});

test('leaves older entries out of a period', async () => {
  await openHighScores();

  await pressControl('All time');
  await pressControl('Past 24 hours', 'radio');

  expect(await findRow(/^Rank 1, You/)).toBeOnTheScreen();
});

test('ranks only followed riders under Following', async () => {
  await openHighScores();

  await pressControl('All');
  await pressControl('Following');

  expect(await findRow(/^Rank 1, Léa/)).toBeOnTheScreen();
});

test('shows a new score on the next visit', async () => {
  const { server, auth } = await openHighScores();
  await openDrawerScreen('Settings');
  server.seed.addSession(auth.user.id, { speedMs: 25 });

  await openDrawerScreen('High Scores');

  expect(await findRow(/^Rank 1, You, 90.0 km\/h/)).toBeOnTheScreen();
});

test('removes a blocked rider from the list', async () => {
  await openHighScores();

  await pressControl(/^Rank 1, Jonas/);
  await pressControl(/^Block/);
  await pressControl(/^Block/);

  expect(await findRow(/^Rank 1, You/)).toBeOnTheScreen();
});

test('tells a failed load from an empty list', async () => {
  setNetworkOnline(await openHighScores(), false);

  await pressControl('Climb', 'tab');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No scores yet')).toBeNull();
});

test('shows that a retry is loading', async () => {
  const { server } = await openHighScores();
  server.faults.addFault('serverError', { operation: 'listScores' });
  await pressControl('Climb', 'tab');
  await screen.findByText('Couldn’t load high scores');
  server.faults.clearFaults();
  server.faults.addFault('hang', { operation: 'listScores' });

  await pressControl('Try again');

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('asks a guest to sign in', async () => {
  await renderApp({ path: '/high-scores' });

  expect(screen.getByText('Sign in to compete')).toBeOnTheScreen();
});
