import { act, screen, waitFor } from '@testing-library/react-native';

import { offsetCoordinate } from '@/utils/geodesy';

import { renderApp } from './renderApp';
import { LAKE } from './riderFixtures';
import { createTestDevice } from './testDevice';
import { startTestServer } from './testServer';

/** A fake server and a signed-in viewer who stands at `LAKE`. Add riders, then `launch`. */
export async function createRiderScenario() {
  const server = await startTestServer();
  const device = createTestDevice(server);
  const auth = server.seed.addUser({ displayName: 'Viewer' });
  const viewerId = auth.user.id;

  const createOwnFix = (values = {}) => ({
    ...LAKE,
    timestampMs: device.clock.getTimeMs(),
    altM: 1791,
    accuracyM: 4,
    speedMs: 0,
    courseDeg: null,
    ...values,
  });
  device.location.lastKnownFix = createOwnFix();

  const addUser = (displayName) => server.seed.addUser({ displayName }).user.id;

  function publishPosition(userId, { eastM = 0, northM = 0, ...values } = {}) {
    server.seed.addLivePosition(userId, { ...offsetCoordinate(LAKE, eastM, northM), ...values });
  }

  function addRider(displayName, { isFriend = false, ...values } = {}) {
    const userId = addUser(displayName);
    if (isFriend) server.seed.addFriendship(viewerId, userId);
    publishPosition(userId, values);
    return userId;
  }

  let store;

  const waitForReplies = () =>
    waitFor(() => {
      const statuses = Object.values(store.getState().api.queries).map(({ status }) => status);
      expect(statuses).not.toContain('pending');
    });

  async function launch(path, options = {}) {
    const app = await renderApp({ server, device, auth, path, ...options });
    store = app.store;
    return app;
  }

  /** Lets the requests in flight finish first, because a poll is skipped during one. */
  async function advanceTime(durationS) {
    await waitForReplies();
    await act(async () => device.clock.advanceBy(durationS * 1000));
    await waitForReplies();
  }

  return {
    server,
    device,
    viewerId,
    createOwnFix,
    addUser,
    addRider,
    publishPosition,
    launch,
    advanceTime,
  };
}

export const findButton = (name) => screen.findByRole('button', { name });

export const getMapProps = () => screen.getByTestId('map').props;
