import type { ServerFrame } from '@book-lovers/core/chat/socket-protocol';
import type { WebSocket } from '@fastify/websocket';
import type { Session } from '../../auth/sessions';

/** Holds one full catch-up of messages at the length limit. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** An authenticated socket. */
export interface Connection extends Pick<Session, 'sessionId' | 'memberId'> {
  socket: WebSocket;
  /** The keys of the streams to which it is subscribed. */
  streamKeys: Set<string>;
}

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** Disconnects a client that has stopped reading. It catches up on its return. */
export function sendEncodedFrame({ socket }: Connection, frame: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(frame, { binary: false });
  }
}

export function sendFrame(connection: Connection, frame: ServerFrame): void {
  sendEncodedFrame(connection, encodeFrame(frame));
}
