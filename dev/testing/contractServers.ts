import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';

import { systemClock } from '@/device/systemClock';

import { FakeServer } from '../fake-server/fakeServer';
import { SEEDED_PASSWORD } from '../fake-server/requestBodies';
import { buildServer } from '../scripts/builds';
import { startTestBackend } from '../scripts/testBackend';

/** Allows for a first build of the real server. */
const START_TIMEOUT_MS = 15 * 60_000;
const MAIL_POLL_INTERVAL_MS = 50;
const MAX_MAIL_POLL_COUNT = 400;

const SERVERS = {
  async fake() {
    const server = await FakeServer.start(systemClock);
    const findResetCode = (email) =>
      [...server.tables.users.values()].find(({ user }) => user.email === email)?.resetCode;
    return { apiUrl: server.apiUrl, stop: () => server.stop(), findResetCode };
  },

  async real() {
    const backend = await startTestBackend(buildServer());
    const findResetCode = (email) =>
      backend.deliveredMails
        .find(({ recipients }) => recipients.includes(email))
        ?.source.match(/^\d{8}$/m)[0];
    return { ...backend, findResetCode };
  },
};

/** A refusal resolves like any other reply. */
function createClient(apiUrl, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return axios.create({ baseURL: apiUrl, headers, proxy: false, validateStatus: null });
}

export function expectRefusal({ status, data }, expectedStatus, code, field = undefined) {
  expect({ status, code: data.code, field: data.field }).toEqual({
    status: expectedStatus,
    code,
    field,
  });
}

/** Runs the same cases against the fake server and the real one. The cases of a file share a server. */
export function describeContract(defineCases) {
  describe.each(Object.keys(SERVERS))('%s server', (name) => {
    let server;
    beforeAll(async () => {
      server = await SERVERS[name]();
    }, START_TIMEOUT_MS);
    afterAll(() => server?.stop());

    defineCases({
      createClient: (token) => createClient(server.apiUrl, token),

      /** Returns a client with the new user's token, and the user's fields on it. */
      async signUp(displayName = 'Test Rider') {
        const details = {
          email: `${randomUUID()}@example.com`,
          password: SEEDED_PASSWORD,
          displayName,
        };
        const { data } = await createClient(server.apiUrl).post('/auth/signup', details);
        return Object.assign(createClient(server.apiUrl, data.token), data.user);
      },

      // The real server replies before it sends the mail.
      async waitForResetCode(email) {
        for (let attempt = 0; attempt < MAX_MAIL_POLL_COUNT; attempt++) {
          const code = server.findResetCode(email);
          if (code) return code;
          await sleep(MAIL_POLL_INTERVAL_MS);
        }
        throw new Error(`No reset code arrived for email=${email}`);
      },
    });
  });
}

export async function befriendUsers(user, other) {
  await user.put(`/follows/${other.id}`);
  await other.put(`/follows/${user.id}`);
}
