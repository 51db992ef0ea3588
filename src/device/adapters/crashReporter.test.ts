import { AxiosError } from 'axios';

import { createCrashReporter } from './crashReporter';

const mockPayloads = [];

// Bugsnag's own client builds and serializes each report; only the phone plugins and delivery are replaced.
jest.mock('@bugsnag/expo', () => {
  const Client = jest.requireActual('@bugsnag/core/client');
  const jsonPayload = jest.requireActual('@bugsnag/core/lib/json-payload');
  let client;
  return {
    start(options) {
      client = new Client(options);
      client._setDelivery(() => ({
        sendEvent: (report) =>
          mockPayloads.push(jsonPayload.event(report, client._config.redactedKeys)),
      }));
    },
    notify: (error) => client.notify(error),
  };
});

const API_KEY = '0123456789abcdef0123456789abcdef';
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl';

async function captureReport(error, apiKey = API_KEY) {
  mockPayloads.length = 0;
  createCrashReporter(apiKey).reportError(error);
  await new Promise(setImmediate);
  return mockPayloads[0];
}

test('reports an error with its message', async () => {
  expect(await captureReport(new Error('database is locked'))).toContain('database is locked');
});

test('reports nothing without an API key', async () => {
  expect(await captureReport(new Error('database is locked'), null)).toBeUndefined();
});

test.each([
  ['a coordinate', 'Invalid region 46.44912, -9.79271', /44912|79271/],
  ['a token', `Bearer ${TOKEN} was refused`, /eyJ|c2lnbmF0dXJl/],
  ['a follow key', 'Cannot open https://example.com/follow/1#secretKey', /secretKey/],
  ['an e-mail address', 'No account for mara@example.com', /mara@/],
])('removes %s from the message', async (_kind, message, secret) => {
  const report = await captureReport(new Error(message));
  expect(report).toContain('[REDACTED]');
  expect(report).not.toMatch(secret);
});

test('removes a coordinate from the cause of an error', async () => {
  const report = await captureReport(new Error('Save failed', { cause: new Error('at 46.44912') }));
  expect(report).not.toContain('44912');
});

test("leaves out an axios error's headers and body", async () => {
  const request = { headers: { Authorization: `Bearer ${TOKEN}` }, data: '{"lat":46.44912}' };
  expect(await captureReport(new AxiosError('Network Error', 'ERR_NETWORK', request))).not.toMatch(
    /eyJ|44912/,
  );
});

test('leaves out the fields of a thrown object', async () => {
  expect(await captureReport({ position: [46.44912, 9.79271] })).not.toContain('44912');
});
