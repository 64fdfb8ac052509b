import { expect, test, vi } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';
import { createApiClient } from './api-client';
import {
  classifyApiError,
  getErrorMessage,
  isTransientError,
  StorageError,
} from './api-error';
import {
  createConnectivity,
  getConnectionStatus,
  subscribeToRecovery,
} from './connectivity';
import { probeServer } from './probe-server';

const server = await startSharedServer();

function createClient() {
  const connection = {
    serverUrl: server.url,
    connectivity: createConnectivity(),
    fetch: vi.fn(fetch),
  };
  const api = createApiClient({ ...connection, token: null });
  return {
    ...connection,
    api,
    getStatus: () => getConnectionStatus(connection.connectivity.getState()),
    /** Makes one call with `replacement` as its fetch, and returns its error. */
    failCall(replacement) {
      connection.fetch.mockImplementationOnce(replacement);
      return api.auth.getPublicConfig.query().catch((error) => error);
    },
  };
}

function createResponder(status, contentType, body) {
  return async () =>
    new Response(body, { status, headers: { 'content-type': contentType } });
}

const respondBadGateway = createResponder(502, 'text/html', '<h1>502</h1>');

test.each([
  [
    'a body that was cut off',
    createResponder(200, 'application/json', '{"result":{"da'),
    'offline',
  ],
  ['an empty body', createResponder(200, 'application/json', ''), 'offline'],
  [
    'a refusal that was cut off',
    createResponder(400, 'application/json', '{"err'),
    'offline',
  ],
  [
    "a captive portal's page",
    createResponder(200, 'text/html', '<h1>Wi-Fi</h1>'),
    'offline',
  ],
  ["a proxy's 502", respondBadGateway, 'unavailable'],
  [
    'a refused protocol version',
    (url, init) =>
      fetch(url, {
        ...init,
        headers: { ...init.headers, 'x-protocol-version': '1' },
      }),
    'updateRequired',
  ],
])(
  '%s gives the right error and connection status',
  async (_cause, replacement, expected) => {
    const client = createClient();

    expect(classifyApiError(await client.failCall(replacement))).toBe(expected);
    expect(client.getStatus()).toBe(expected);
  },
);

test("another procedure's success does not hide a failing one", async () => {
  const client = createClient();
  await client.failCall(respondBadGateway);

  await client.api.auth.checkInvite.query({ inviteCode: 'ABCD2345' });

  expect(client.getStatus()).toBe('unavailable');
});

test.each([
  ['the failed call', (client) => client.api.auth.getPublicConfig.query()],
  ['the health check', probeServer],
])('a success of %s is announced as one recovery', async (_call, recover) => {
  const client = createClient();
  const onRecovery = vi.fn();
  subscribeToRecovery(client.connectivity, onRecovery);
  await client.failCall(respondBadGateway);

  await recover(client);

  expect(onRecovery.mock.calls).toEqual([['unavailable']]);
});

test('a bug is neither retried nor blamed on storage', () => {
  const error = new TypeError('entry is undefined');

  expect(isTransientError(error)).toBe(false);
  expect(getErrorMessage(error)).toContain('Something went wrong in the app.');
});

test('a storage failure is named as one', () => {
  expect(getErrorMessage(new StorageError('Write failed'))).toContain(
    'Is its storage full?',
  );
});
