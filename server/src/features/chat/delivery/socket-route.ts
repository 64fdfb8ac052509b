import {
  CLOSE_CODES,
  SOCKET_PATH,
} from '@book-lovers/core/chat/socket-protocol';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../platform/context';
import { acceptSocket } from './accept-socket';
import { Hub } from './hub';

const SOCKET_OPTIONS = {
  // Messages are sent over HTTP, so the largest client frame is a token.
  maxPayload: 2048,
  // Milliseconds to wait for the peer's close frame, which bounds a shutdown.
  closeTimeout: 1000,
};

export async function registerSocketRoute(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const hub = new Hub(context);
  const listener = await hub.startListener();

  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    async preClose() {
      await listener.close();
      await hub.drainDeliveries();
      for (const socket of app.websocketServer.clients) {
        socket.close(CLOSE_CODES.goingAway);
      }
      await new Promise((resolve) => app.websocketServer.close(resolve));
    },
  });
  app.get(SOCKET_PATH, { websocket: true }, (socket) => {
    acceptSocket(context, hub, socket);
  });
}
