import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only to the name of a procedure that exists, never to client text. */
    procedureName?: string;
  }
}

/** Logs the route pattern and never the URL, which can hold a code or a token. */
export function registerRequestLog(app: FastifyInstance, logger: Logger): void {
  app.decorateRequest('procedureName');
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    logger.info(
      {
        requestId: request.id,
        method: request.method,
        route: request.routeOptions.url,
        procedure: request.procedureName,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
}
