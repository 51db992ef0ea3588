import { SEEDED_PASSWORD } from '../../../dev/fake-server/requestBodies';
import { startPhone } from '../../../dev/testing/sessionFixtures';
import { signInAs, startTestServer } from '../../../dev/testing/testServer';
import { signIn, signUp } from './accountActions';

const DAY_MS = 24 * 3600 * 1000;

async function launchSignedIn() {
  const server = await startTestServer();
  const auth = server.seed.addUser();
  const services = await startPhone(server, auth);
  return { server, device: services.device, auth, services, account: services.account };
}

test('sends no request of one account with the token of another', async () => {
  const { server, auth, services, account } = await launchSignedIn();
  await signInAs(services, server.seed.addUser());

  const request = account.sendRequest(auth.user.id, { url: '/me' });

  await expect(request).rejects.toMatchObject({ code: 'token_unavailable' });
  expect(server.requestLog).toEqual([]);
});

test('stays signed in when the keychain cannot be read', async () => {
  const { server, device, auth } = await launchSignedIn();
  device.secureStorage.isLocked = true;
  const { account } = await startPhone(server, null, device);

  await expect(account.sendRequestAsCurrentUser({ url: '/me' })).rejects.toThrow();

  expect(account.state.get()).toMatchObject({ user: { id: auth.user.id }, isTokenRejected: false });
});

test('asks for sign-in when a restored backup has no token', async () => {
  const { server, device } = await launchSignedIn();
  device.secureStorage.items.clear();
  const { account } = await startPhone(server, null, device);

  await expect(account.sendRequestAsCurrentUser({ url: '/me' })).rejects.toThrow();

  expect(account.state.get().isTokenRejected).toBe(true);
});

test('revokes the token of an offline sign-out later', async () => {
  const { server, account } = await launchSignedIn();
  server.faults.isUnreachable = true;
  await account.signOut();
  await expect(account.synchronizeTokens()).rejects.toThrow();
  server.faults.isUnreachable = false;

  await account.synchronizeTokens();

  expect(server.tables.tokens.size).toBe(0);
});

test('revokes a token that outlived a reinstallation', async () => {
  const { server, device } = await launchSignedIn();
  device.preferenceStorage.items.clear();
  const { account } = await startPhone(server, null, device);

  await account.synchronizeTokens();

  expect(server.tables.tokens.size).toBe(0);
});

test.each([
  [29, 0],
  [31, 1],
])('renews a token that is %d days old %d times', async (dayCount, expectedCount) => {
  const { server, device, account } = await launchSignedIn();
  device.clock.advanceBy(dayCount * DAY_MS);

  await account.synchronizeTokens();
  await account.synchronizeTokens();

  expect(server.listHandledRequests('refreshToken')).toHaveLength(expectedCount);
});

test('gives a new account the units chosen as a guest', async () => {
  const server = await startTestServer();
  const services = await startPhone(server);
  await services.settings.update({ units: 'imperial' });

  await signUp(services, {
    email: 'a@example.com',
    password: 'wind and waves',
    displayName: 'Ana',
  });
  await services.requestQueue.flushAll();

  expect([...server.tables.users.values()][0].user.units).toBe('imperial');
});

test('keeps an unsent restriction across a new sign-in', async () => {
  const { server, auth, services, account } = await launchSignedIn();
  server.faults.addFault('dropRequest', { operation: 'updateMe' });
  await services.settings.update({ liveVisibility: 'friends' });
  await account.signOut();

  await signIn(services, { email: auth.user.email, password: SEEDED_PASSWORD });

  expect(services.settings.state.get().liveVisibility).toBe('friends');
});
