import { startPhone } from '../../dev/testing/sessionFixtures';
import { waitUntil } from '../../dev/testing/testRide';
import { startTestServer } from '../../dev/testing/testServer';
import { ridersApi } from './ridersApi';
import { createAppStore } from './store';

test('defers the refetch after a reconnect in the background until the foreground', async () => {
  const server = await startTestServer();
  const phone = await startPhone(server, server.seed.addUser());
  const { network, lifecycle } = phone.device;
  const store = createAppStore(phone);
  await store.dispatch(ridersApi.endpoints.listFollows.initiate());
  const countRequests = () => server.listHandledRequests('listFollows').length;

  lifecycle.foreground.set(false);
  network.isOnline.set(false);
  network.isOnline.set(true);
  await Promise.all(store.dispatch(ridersApi.util.getRunningQueriesThunk()));
  await phone.settings.refresh();
  expect(countRequests()).toBe(1);

  lifecycle.foreground.set(true);
  await waitUntil(() => expect(countRequests()).toBe(2));
});
