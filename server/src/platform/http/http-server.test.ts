import { once } from 'node:events';
import { createRequestHeaders } from '@book-lovers/core/protocol-version';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../test/support/test-server';
import { createHttpServer } from './http-server';

const server = await startSharedServer();

async function getApiStatus(serverUrl, forwardedFor) {
  const response = await fetch(`${serverUrl}/trpc/auth.getPublicConfig`, {
    method: 'POST',
    headers: {
      ...createRequestHeaders(null),
      'content-type': 'application/json',
      'x-forwarded-for': forwardedFor,
    },
    body: '{}',
  });
  return response.status;
}

test('/health answers ok while the database is reachable', async () => {
  const fetchBody = async () => (await fetch(`${server.url}/health`)).json();

  await expect.poll(fetchBody).toEqual({ status: 'ok' });
});

test('/health answers 503 without the database', async () => {
  const { url, context } = await startIsolatedServer();
  await context.database.destroy();

  expect((await fetch(`${url}/health`)).status).toBe(503);
});

test('/health answers 503 until the server is ready', async () => {
  let isReady = false;
  const app = await createHttpServer(server.context, {
    isReady: () => isReady,
  });
  expect((await app.inject('/health')).statusCode).toBe(503);

  isReady = true;

  expect((await app.inject('/health')).statusCode).toBe(200);
});

test('/health has no rate limit', async () => {
  const config = { ...server.context.config, maxRequestsPerMinute: 1 };
  const app = await createHttpServer({ ...server.context, config });
  await app.inject('/health');

  expect((await app.inject('/health')).statusCode).toBe(200);
});

test('responses restrict content to their own origin', async () => {
  const response = await fetch(`${server.url}/health`);

  expect(response.headers.get('content-security-policy')).toContain(
    "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
  );
});

test('clients behind a trusted proxy have separate rate limits', async () => {
  const { url } = await startIsolatedServer({
    config: { maxRequestsPerMinute: 1, trustedProxies: ['127.0.0.1'] },
  });
  await getApiStatus(url, '192.0.2.1');

  expect(await getApiStatus(url, '192.0.2.1')).toBe(429);
  expect(await getApiStatus(url, '192.0.2.2')).toBe(200);
});

test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
  const { url } = await startIsolatedServer({
    config: { maxRequestsPerMinute: 1 },
  });
  await getApiStatus(url, '192.0.2.1');

  expect(await getApiStatus(url, '192.0.2.2')).toBe(429);
});

test('a client that disconnects before a streamed response is not logged as an error', async () => {
  const logger = server.context.logger.child({});
  const logError = vi.spyOn(logger, 'error');
  const app = await createHttpServer({ ...server.context, logger });
  onTestFinished(() => app.close());
  const controller = new AbortController();
  const onError = vi.fn(async () => {});
  app.post('/slow', { onError }, async (request) => {
    controller.abort();
    await once(request.socket, 'close');
    return 'text '.repeat(20_000);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  await expect(
    fetch(`${url}/slow`, {
      method: 'POST',
      body: 'query',
      signal: controller.signal,
    }),
  ).rejects.toThrow('aborted');

  await expect.poll(() => onError).toHaveBeenCalled();
  expect(logError).not.toHaveBeenCalled();
});
