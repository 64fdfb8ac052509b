import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { HEARTBEAT_INTERVAL_MS } from '@book-lovers/core/chat/socket-protocol';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  createRoom,
  sendMessage,
  toRoomChannel,
} from '../../../../../test/support/chat-helpers';
import {
  openRawSocket,
  openSocket,
} from '../../../../../test/support/chat-socket';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../../test/support/test-server';
import { createSession } from '../../auth/sessions';

const server = await startSharedServer();

describe('authentication', () => {
  test('an invalid token closes the socket as unauthorized', async () => {
    const socket = await openRawSocket(server.url);

    socket.sendFrame({ type: 'authenticate', token: 'not-a-token' });

    expect(await socket.closeCode).toBe(4401);
  });

  test('the first frame must carry the token', async () => {
    const socket = await openRawSocket(server.url);

    socket.sendFrame({
      type: 'subscribe',
      channel: toRoomChannel(randomUUID()),
      afterSequence: 0,
    });

    expect(await socket.closeCode).toBe(1008);
  });

  test("signing out closes that session's socket and no other", async () => {
    const member = await server.createMember();
    const otherToken = await createSession(server.context, member.id);
    const socket = await openSocket(server.url, member);
    const otherDevice = await openSocket(server.url, { token: otherToken });

    await member.api.auth.endSession.mutate();

    expect(await socket.closeCode).toBe(4401);
    expect(otherDevice.socket.readyState).toBe(otherDevice.socket.OPEN);
  });
});

describe('limits', () => {
  test.each([
    ['malformed JSON', '{', 1008],
    ['an unknown frame type', '{"type":"shout"}', 1008],
    ['a second token', '{"type":"authenticate","token":""}', 1008],
    ['binary data', Buffer.from([0, 255]), 1008],
    ['a frame over 2,048 bytes', 'a'.repeat(2049), 1009],
  ])('%s closes the socket', async (_name, data, expectedCode) => {
    const { socket, closeCode } = await openSocket(
      server.url,
      await server.createMember(),
    );

    socket.send(data);

    expect(await closeCode).toBe(expectedCode);
  });

  test('a 21st subscription closes the socket', async () => {
    const socket = await openSocket(server.url, await server.createMember());

    for (let index = 0; index < 21; index += 1) {
      socket.sendFrame({
        type: 'subscribe',
        channel: toRoomChannel(randomUUID()),
        afterSequence: 0,
      });
    }

    expect(await socket.closeCode).toBe(1008);
  });

  test('more than 200 frames between heartbeats close the socket', async () => {
    const socket = await openSocket(server.url, await server.createMember());

    for (let index = 0; index < 200; index += 1) {
      socket.sendFrame({
        type: 'unsubscribe',
        channel: toRoomChannel(randomUUID()),
      });
    }

    expect(await socket.closeCode).toBe(1008);
  });

  test('a client that stops reading is disconnected', async () => {
    const ownServer = await startIsolatedServer();
    const { ada, ben, room } = await createRoom(ownServer);
    for (let index = 0; index < 30; index += 1) {
      await sendMessage(ada, room, '📚'.repeat(2000));
      await sendMessage(ben, room, '📚'.repeat(2000));
    }
    const { socket, sendFrame } = await openSocket(ownServer.url, ben);
    const { clients } = ownServer.app.websocketServer;
    let maxBufferedBytes = 0;

    socket.pause();

    // Each subscription makes the server send the 480 kB of history again.
    await expect
      .poll(() => {
        sendFrame({ type: 'subscribe', channel: room, afterSequence: 0 });
        for (const client of clients) {
          maxBufferedBytes = Math.max(maxBufferedBytes, client.bufferedAmount);
        }
        return clients.size;
      })
      .toBe(0);
    expect(maxBufferedBytes).toBeLessThan(5_000_000);
  });
});

describe('the heartbeat', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  test('reaches the client as a frame', async () => {
    const socket = await openSocket(server.url, await server.createMember());

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    await socket.waitForFrame({ type: 'heartbeat' });
  });

  test('terminates a socket that does not answer a ping', async () => {
    const member = await server.createMember();
    const { socket, closeCode } = await openSocket(server.url, member, {
      autoPong: false,
    });

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(socket, 'ping');
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await closeCode).toBe(1006);
  });

  test('terminates a socket that has not authenticated', async () => {
    const socket = await openRawSocket(server.url);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await socket.closeCode).toBe(1006);
  });
});

test('a server that shuts down closes its sockets with "going away"', async () => {
  const ownServer = await startIsolatedServer();
  const socket = await openSocket(
    ownServer.url,
    await ownServer.createMember(),
  );

  await ownServer.app.close();

  expect(await socket.closeCode).toBe(1001);
});

test("a member's eleventh socket replaces their oldest", async () => {
  const member = await server.createMember();
  const sockets = [];
  for (let index = 0; index < 11; index += 1) {
    sockets.push(await openSocket(server.url, member));
  }

  expect(await sockets[0].closeCode).toBe(4429);
  expect(
    sockets.filter(({ socket }) => socket.readyState === socket.OPEN),
  ).toHaveLength(10);
});

test('an app that sends no protocol version is told to update', async () => {
  const { token } = await server.createMember();
  const socket = await openRawSocket(server.url);

  socket.sendFrame({ type: 'authenticate', token });

  expect(await socket.closeCode).toBe(4426);
});
