import { AxiosError } from 'axios';

import { ApiClient } from './apiClient';

const client = new ApiClient('http://127.0.0.1');

// Node's fetch adds its own Accept header, so these tests replace the transport.

test('passes no Accept header to the transport', async () => {
  const adapter = async ({ headers }) => ({ data: headers.toJSON() });

  const reply = await client.sendRequest({ method: 'PUT', url: '/live', data: {}, adapter }, 'abc');

  expect(reply.data).toEqual({ Authorization: 'Bearer abc', 'Content-Type': 'application/json' });
});

test('does not treat the error page of a proxy as a refusal', async () => {
  const adapter = async (config) => {
    const response = { status: 403, data: '<h1>Forbidden</h1>' };
    throw new AxiosError('Forbidden', AxiosError.ERR_BAD_REQUEST, config, null, response);
  };

  const error = await client.sendRequest({ url: '/me', adapter }).catch((failure) => failure);

  expect(error).toMatchObject({ code: 'unexpected_reply', isRefusal: false });
});
