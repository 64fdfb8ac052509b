import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';
import { createHttpServer } from './http-server';

const { context } = await startSharedServer();

function formatRequest(path) {
  return `GET ${path} HTTP/1.1\r\nHost: books.example\r\n\r\n`;
}

/** `GET /slow` answers when the test calls `sendSlowResponse`. */
async function startApp({ onPreClose = async () => {} } = {}) {
  const app = await createHttpServer(context);
  let sendSlowResponse;
  const slowResponse = new Promise((resolve) => (sendSlowResponse = resolve));
  const handleSlowRequest = vi.fn(() => slowResponse);
  app.get('/fast', async () => 'fast response');
  app.get('/slow', handleSlowRequest);
  app.addHook('preClose', onPreClose);
  await app.listen({ host: '127.0.0.1', port: 0 });
  return { app, handleSlowRequest, sendSlowResponse };
}

async function openConnection(app) {
  const socket = connect(app.server.address().port, '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  await once(app.server, 'connection');
  return socket;
}

test('a shutdown closes a connection that has sent nothing', async () => {
  const { app } = await startApp();
  const socket = await openConnection(app);

  await app.close();

  expect(await text(socket)).toBe('');
});

test('a shutdown closes a connection that opens while it runs', async () => {
  let socket;
  const { app } = await startApp({
    async onPreClose() {
      socket = await openConnection(app);
    },
  });

  await app.close();

  expect(await text(socket)).toBe('');
});

test('a shutdown closes a keep-alive connection with incomplete headers', async () => {
  const { app } = await startApp();
  const socket = await openConnection(app);
  socket.write(`${formatRequest('/fast')}GET /fast HTTP/1.1\r\n`);
  await once(socket, 'readable');

  await app.close();

  expect(await text(socket)).toMatch(/fast response$/);
});

test.each([
  ['a request', ['/slow']],
  ['a pipelined request', ['/fast', '/slow']],
])('a shutdown answers %s in progress, then closes', async (_name, paths) => {
  const { app, handleSlowRequest, sendSlowResponse } = await startApp();
  const socket = await openConnection(app);
  socket.write(paths.map(formatRequest).join(''));
  await expect.poll(() => handleSlowRequest).toHaveBeenCalled();

  const shutdown = app.close();
  await expect.poll(() => app.server.listening).toBe(false);
  sendSlowResponse('slow response');
  await shutdown;

  expect(await text(socket)).toMatch(/slow response$/);
});

test('a shutdown lets a slow client finish a large download', async () => {
  const { app, sendSlowResponse } = await startApp();
  const socket = await openConnection(app);
  // Larger than the kernel's send and receive buffers together.
  sendSlowResponse('x'.repeat(32_000_000));
  socket.write(formatRequest('/slow'));
  await once(socket, 'readable');

  const shutdown = app.close();
  await expect.poll(() => app.server.listening).toBe(false);
  const [, body] = (await text(socket)).split('\r\n\r\n');
  await shutdown;

  expect(body.length).toBe(32_000_000);
});
