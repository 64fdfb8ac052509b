import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * During a shutdown, closes each connection once it has no request in progress.
 * Node's `server.close` would wait without a timeout for one that has sent no
 * complete headers, and browsers and proxies open such connections in advance.
 * A WebSocket counts as a request in progress, so its route closes it.
 */
export function registerConnectionDrain(app: FastifyInstance): void {
  const connectionsBySocket = new Map<Socket, { requestCount: number }>();
  let isShuttingDown = false;

  function closeIfDrained(socket: Socket): void {
    if (isShuttingDown && connectionsBySocket.get(socket)?.requestCount === 0) {
      socket.destroy();
    }
  }

  function closeDrainedConnections(): void {
    for (const socket of connectionsBySocket.keys()) {
      closeIfDrained(socket);
    }
  }

  // `server.close` calls this, and Node's version truncates an unflushed response.
  app.server.closeIdleConnections = closeDrainedConnections;

  app.server.on('connection', (socket) => {
    connectionsBySocket.set(socket, { requestCount: 0 });
    socket.once('close', () => connectionsBySocket.delete(socket));
    // The server listens until the last `preClose` hook has finished.
    closeIfDrained(socket);
  });

  app.addHook('onRequest', ({ socket }, reply, done) => {
    // A request from `app.inject` has no connection.
    const connection = connectionsBySocket.get(socket);
    if (connection) {
      connection.requestCount += 1;
      reply.raw.once('close', () => {
        connection.requestCount -= 1;
        closeIfDrained(socket);
      });
    }
    done();
  });

  app.addHook('preClose', (done) => {
    isShuttingDown = true;
    closeDrainedConnections();
    done();
  });
}
