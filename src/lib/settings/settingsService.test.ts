import { drainRequests, startPhone } from '../../../dev/testing/sessionFixtures';
import { blockWrites, waitUntil } from '../../../dev/testing/testRide';
import { startTestServer } from '../../../dev/testing/testServer';

async function startSignedInPhone() {
  const server = await startTestServer();
  return { server, phone: await startPhone(server, server.seed.addUser()) };
}

/** Holds back the reply to the next request. Returns the function that delivers it. */
function holdNextReply({ apiClient }) {
  const sendRequest = apiClient.sendRequest.bind(apiClient);
  let releaseReply;
  const release = new Promise((resolve) => (releaseReply = resolve));
  jest.spyOn(apiClient, 'sendRequest').mockImplementationOnce(async (...parameters) => {
    const reply = await sendRequest(...parameters);
    await release;
    return reply;
  });
  return releaseReply;
}

test('ignores a refresh that the server answered before it received a pending change', async () => {
  const { server, phone } = await startSignedInPhone();
  server.faults.addFault('serverError', { operation: 'updateMe' });
  await phone.settings.update({ publicFollow: true });
  await phone.requestQueue.flushAll();
  server.faults.clearFaults();

  const releaseReply = holdNextReply(phone);
  const refresh = phone.settings.refresh();
  await waitUntil(() => expect(server.listHandledRequests('getMe')).toHaveLength(1));
  await drainRequests(phone);
  releaseReply();
  await refresh;

  expect(phone.settings.state.get().publicFollow).toBe(true);
});

test('does not show friends-only when the change cannot be queued', async () => {
  const { phone } = await startSignedInPhone();
  await blockWrites(phone.device);

  await expect(phone.settings.update({ liveVisibility: 'friends' })).rejects.toThrow();

  expect(phone.settings.state.get().liveVisibility).toBe('everyone');
});
