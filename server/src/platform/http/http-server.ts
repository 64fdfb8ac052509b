import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerConnectionDrain } from './connection-drain';
import { registerHealthRoute } from './health';
import { registerRequestLog } from './request-log';

const DEFAULT_BODY_LIMIT_BYTES = 512 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;
/** Up to this size, compressing takes less time than setting up a zlib stream. */
const SYNC_COMPRESSION_LIMIT_BYTES = 64 * 1024;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // Skia, SQLite and the barcode decoder are WebAssembly in a browser.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // React Native for Web injects its style sheet.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'blob:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  objectSrc: ["'none'"],
};

function registerErrorHandler(
  app: FastifyInstance,
  { logger }: ServerContext,
): void {
  app.setErrorHandler<FastifyError>((err, request, reply) => {
    const statusCode = err.statusCode ?? 500;
    if (statusCode < 500) {
      return reply.code(statusCode).send({ message: err.message });
    }
    const hasClientDisconnected = err.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientDisconnected) {
      logger.error(
        { err, requestId: request.id, route: request.routeOptions.url },
        'Request failed',
      );
    }
    return reply.code(statusCode).send({ message: 'Internal server error' });
  });
}

/** The base of the API and the worker: headers, limits, logging and `/health`. */
export async function createHttpServer(
  context: ServerContext,
  { isReady = () => true }: { isReady?: () => boolean } = {},
): Promise<FastifyInstance> {
  const { config } = context;
  const app = fastify({
    // Fastify's own log lines include URLs and client addresses.
    logger: false,
    genReqId: () => randomUUID(),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
  });

  // First, because a later hook may answer a request without running the rest.
  registerConnectionDrain(app);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: CONTENT_SECURITY_POLICY,
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
  await app.register(cors, {
    origin: config.allowedOrigins,
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(rateLimit, { max: config.maxRequestsPerMinute });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: SYNC_COMPRESSION_LIMIT_BYTES,
    zlibOptions: { level: 1 },
  });

  registerRequestLog(app, context.logger);
  registerErrorHandler(app, context);
  registerHealthRoute(app, context, isReady);
  return app;
}
