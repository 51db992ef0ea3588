import { ApiError } from '@/api/apiError';

import { createTestDevice } from '../../../dev/testing/testDevice';
import { Database } from '../storage/database';
import { RequestQueue } from './requestQueue';

const NO_CONNECTION = new ApiError({ status: null, code: 'no_connection' });

function createQueue({ device = createTestDevice(), userId = 'mara', isUrgent = false } = {}) {
  const database = new Database(device.openDatabase);
  const queue = new RequestQueue(device, database, { getUserId: () => userId });
  const send = jest.fn(async (_payload, _ownerId) => {});
  const request = queue.defineRequest({ kind: 'note', isUrgent, send });
  const getSentPayloads = () => send.mock.calls.map(([payload]) => payload);
  return { device, database, queue, send, request, getSentPayloads };
}

/** A queue that holds the request "first" after a failed attempt. */
async function createQueueAfterFailure(options = {}) {
  const context = createQueue(options);
  context.send.mockRejectedValue(NO_CONNECTION);
  await context.request.enqueue('mara', 'a', 'first');
  await context.queue.flushAll();
  context.send.mockReset();
  return context;
}

test('sends the requests of one resource in order', async () => {
  const { queue, request, getSentPayloads } = await createQueueAfterFailure();

  await request.enqueue('mara', 'a', 'second');
  await queue.flushAll();

  expect(getSentPayloads()).toEqual(['first', 'second']);
});

test('does not hold one resource behind another', async () => {
  const { send, request } = createQueue();
  const secondSent = new Promise((resolve) => {
    send.mockImplementation((payload) =>
      payload === 'hanging' ? new Promise(() => {}) : resolve(payload),
    );
  });

  await request.enqueue('mara', 'a', 'hanging');
  await request.enqueue('mara', 'b', 'second');

  await expect(secondSent).resolves.toBe('second');
});

test('sends a stored request after a relaunch', async () => {
  const { device } = await createQueueAfterFailure();
  const relaunched = createQueue({ device });

  await relaunched.queue.flushAll();

  expect(relaunched.getSentPayloads()).toEqual(['first']);
});

test('leaves the requests of another account alone', async () => {
  const { device } = await createQueueAfterFailure();
  const otherAccount = createQueue({ device, userId: 'jonas' });

  await otherAccount.queue.flushAll();

  expect(otherAccount.send).not.toHaveBeenCalled();
});

test('retries by itself after a delay', async () => {
  const { device, send } = await createQueueAfterFailure();
  const sent = new Promise((resolve) => send.mockImplementation(resolve));

  device.clock.advanceBy(5000);

  await expect(sent).resolves.toBe('first');
});

test.each([
  [422, 'validation_failed', []],
  [401, 'invalid_token', ['first']],
  [429, 'rate_limited', ['first']],
  [500, 'internal_error', ['first']],
  [403, 'unexpected_reply', ['first']],
])('after status %d with code %s keeps %j', async (status, code, expectedPayloads) => {
  const { queue, send, request } = createQueue();
  send.mockRejectedValue(new ApiError({ status, code }));

  await request.enqueue('mara', 'a', 'first');
  await queue.flushAll();

  expect(await request.listPayloads('mara')).toEqual(expectedPayloads);
});

test.each([
  [true, ['first']],
  [false, []],
])('flushUrgent with isUrgent=%p sends %j', async (isUrgent, expectedPayloads) => {
  const { queue, getSentPayloads } = await createQueueAfterFailure({ isUrgent });

  await queue.flushUrgent();

  expect(getSentPayloads()).toEqual(expectedPayloads);
});

test('sends nothing that a failed transaction enqueued', async () => {
  const { database, queue, send, request } = createQueue();

  await database
    .runTransaction(async (transaction) => {
      await request.enqueue('mara', 'a', 'first', transaction);
      throw new Error('operation failed');
    })
    .catch(() => {});
  await queue.flushAll();

  expect(send).not.toHaveBeenCalled();
});
