import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from './renderApp';
import { emitFixes } from './testRide';
import { startTestServer } from './testServer';

export async function pressStart() {
  await pressControl('Start');
  await screen.findByRole('button', { name: 'Stop' });
}

/** Track for a signed-in user who has not been live before. */
export async function renderSignedInTrack(settings = {}) {
  const server = await startTestServer();
  const auth = server.seed.addUser(settings);
  const app = await renderApp({ server, auth });
  return { ...app, auth, getStoredLive: () => server.tables.livePositions.get(auth.user.id) };
}

export async function goLive() {
  await pressControl('Live', 'switch');
  await pressControl('Go live');
  await screen.findByRole('switch', { name: 'Live', checked: true });
}

/** Track while recording with Live on, after one published point. */
export async function renderLiveTrack(settings = {}) {
  const app = await renderSignedInTrack(settings);
  await pressStart();
  await goLive();
  await emitFixes(app.device, 1);
  return app;
}
