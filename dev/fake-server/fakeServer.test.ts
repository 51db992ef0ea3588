import axios from 'axios';

import { startTestServer } from '../testing/testServer';
import { HANDLERS, ROUTES } from './fakeServer';

async function startServerWithUser() {
  const server = await startTestServer();
  const { token, user } = server.seed.addUser({ displayName: 'Before' });
  const http = axios.create({
    baseURL: server.apiUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
  return {
    server,
    user,
    http,
    getStoredName: () => server.tables.users.get(user.id).user.displayName,
    /** Resolves to the status, or to null when no reply arrives. */
    renameUser: () =>
      http.patch('/me', { displayName: 'After' }).then(
        ({ status }) => status,
        (error) => error.response?.status ?? null,
      ),
  };
}

test('has a handler for every operation except those that the app never calls', () => {
  const unhandled = ROUTES.map(({ operation }) => operation).filter((name) => !HANDLERS[name]);
  expect(unhandled.sort()).toEqual(['getHealth', 'getPublicLiveRider', 'getWebConfig']);
});

test.each([
  ['delay', 200, 'After'],
  ['dropRequest', null, 'Before'],
  ['dropReply', null, 'After'],
  ['serverError', 500, 'Before'],
])('the fault %s gives the status %p and leaves the name "%s"', async (kind, status, name) => {
  const { server, renameUser, getStoredName } = await startServerWithUser();
  server.faults.addFault(kind);

  expect(await renameUser()).toBe(status);
  expect(getStoredName()).toBe(name);
});

test('a request that hangs is handled only after its release', async () => {
  const { server, renameUser, getStoredName } = await startServerWithUser();
  server.faults.addFault('hang');

  const pendingStatus = renameUser();
  while (server.requestLog.length === 0) await new Promise(setImmediate);
  expect(getStoredName()).toBe('Before');

  server.faults.releaseHungRequests();
  expect(await pendingStatus).toBe(200);
});

test('a fault affects only the chosen requests of its operation', async () => {
  const { server, http, renameUser } = await startServerWithUser();
  server.faults.addFault('serverError', { operation: 'updateMe', skipCount: 1, count: 1 });

  await http.get('/me');

  expect([await renameUser(), await renameUser(), await renameUser()]).toEqual([200, 500, 200]);
});

test('the same seed gives the same random faults', async () => {
  async function listFaults() {
    const { faults } = await startTestServer();
    faults.addRandomFaults({ seed: 7, probability: 0.5 });
    return Array.from({ length: 60 }, () => faults.selectFault('getMe'));
  }

  const faults = await listFaults();

  expect(await listFaults()).toEqual(faults);
  expect(new Set(faults)).toEqual(
    new Set([null, 'delay', 'dropRequest', 'dropReply', 'serverError']),
  );
});

test('the handled requests leave out those that never arrived', async () => {
  const { server, user, renameUser } = await startServerWithUser();
  server.faults.addFault('dropRequest', { count: 1 });

  await renameUser();
  await renameUser();

  expect(server.listHandledRequests('updateMe')).toMatchObject([
    { userId: user.id, body: { displayName: 'After' }, status: 200 },
  ]);
});

test('a seeded position ages with the clock', async () => {
  const { server, user, http } = await startServerWithUser();
  server.seed.addLivePosition(user.id, { fixAgeS: 30 });

  server.clock.advanceBy(60_000);

  const { serverTime, position } = (await http.get(`/live/${user.id}`)).data;
  expect(Date.parse(serverTime) - Date.parse(position.updatedAt)).toBe(90_000);
});
