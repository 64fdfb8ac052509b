import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, which can hold a code or a token. */
export function registerRequestLog(app: FastifyInstance, logger: Logger): void {
  app.addHook<{ Params: { procedure?: string } }>(
    'onResponse',
    (request, reply, done) => {
      logger.info(
        {
          method: request.method,
          route: request.routeOptions.url,
          // Only a 200 proves that the parameter is a name and not client text.
          procedure:
            reply.statusCode === 200 ? request.params.procedure : undefined,
          statusCode: reply.statusCode,
          durationMs: Math.round(reply.elapsedTime),
        },
        'Request completed',
      );
      done();
    },
  );
}
