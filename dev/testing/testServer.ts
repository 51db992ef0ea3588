import { FakeClock } from '../device/fakeClock';
import { FakeServer } from '../fake-server/fakeServer';

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

/**
 * A fake server that stops after the test. `createTestDevice(server)` and `renderApp({ server })`
 * use its address and its clock.
 */
export async function startTestServer({ clock = new FakeClock() } = {}) {
  const server = await FakeServer.start(clock);
  runningServers.push(server);
  return server;
}

/** Signs in with the result of `server.seed.addUser`, without a request. */
export async function signInAs(services, auth) {
  await services.settings.applyUser(auth.user);
  await services.account.startSignedInState(auth);
}

/** Cuts or restores the network: what the phone reports, and whether requests arrive. */
export function setNetworkOnline({ device, server }, isOnline) {
  server.faults.isUnreachable = !isOnline;
  device.network.isOnline.set(isOnline);
}
