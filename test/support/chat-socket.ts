import { once } from 'node:events';
import type { Channel } from '@book-lovers/core/chat/channel';
import {
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@book-lovers/core/chat/socket-protocol';
import { PROTOCOL_VERSION } from '@book-lovers/core/protocol-version';
import { expect, onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';

/** Opens a socket that records its frames, and closes it after the test. */
export async function openRawSocket(
  serverUrl: string,
  options?: ClientOptions,
) {
  const socket = new WebSocket(`${serverUrl}${SOCKET_PATH}`, options);
  onTestFinished(() => socket.terminate());
  const frames: ServerFrame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  function sendFrame(frame: ClientFrame) {
    socket.send(JSON.stringify(frame));
  }

  function listBodies() {
    return frames
      .flatMap((frame) => (frame.type === 'changes' ? frame.messages : []))
      .map((message) => message.body);
  }

  return {
    socket,
    frames,
    closeCode,
    sendFrame,
    listBodies,
    /** Resolves when the server has registered the subscription. */
    async subscribe(channel: Channel, afterSequence = 0, epoch?: string) {
      sendFrame({ type: 'subscribe', channel, afterSequence, epoch });
      socket.ping();
      await once(socket, 'pong');
    },
    async waitForFrame(expected: object) {
      await expect
        .poll(() => frames)
        .toContainEqual(expect.objectContaining(expected));
    },
    async waitForBody(body: string) {
      await expect.poll(listBodies).toContain(body);
    },
  };
}

/** Opens a socket and authenticates it. */
export async function openSocket(
  serverUrl: string,
  { token }: { token: string },
  options?: ClientOptions,
) {
  const socket = await openRawSocket(serverUrl, options);
  const firstFrame = once(socket.socket, 'message');
  socket.sendFrame({
    type: 'authenticate',
    token,
    protocolVersion: PROTOCOL_VERSION,
  });
  await firstFrame;
  return socket;
}
