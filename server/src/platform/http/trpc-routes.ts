import {
  isSupportedProtocolVersion,
  PROTOCOL_VERSION_HEADER,
  UPDATE_REQUIRED_MESSAGE,
} from '@book-lovers/core/protocol-version';
import { normalizeIP } from '@fastify/rate-limit';
import type { AnyTRPCRouter } from '@trpc/server';
import { fetchRequestHandler } from '@trpc/server/adapters/fetch';
import { TRPC_ERROR_CODES_BY_KEY } from '@trpc/server/rpc';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { getBearerToken } from './bearer-token';
import type { RequestContext } from './trpc';

type ProcedureRoute = { Body: string | undefined };

/** tRPC refuses a removed procedure before any middleware can check the version. */
const UPDATE_REQUIRED_ERROR = {
  message: UPDATE_REQUIRED_MESSAGE,
  code: TRPC_ERROR_CODES_BY_KEY.PRECONDITION_FAILED,
  data: {
    code: 'PRECONDITION_FAILED',
    httpStatus: 412,
    isUpdateRequired: true,
  },
};

export interface TrpcRouteOptions {
  router: AnyTRPCRouter;
  /** Byte limits of the procedures that need more than the server's default. */
  bodyLimits: Record<string, number>;
}

function createRequestContext(
  context: ServerContext,
  request: FastifyRequest<ProcedureRoute>,
): RequestContext {
  const version = request.headers[PROTOCOL_VERSION_HEADER];
  return {
    ...context,
    logger: context.logger.child({ requestId: request.id }),
    token: getBearerToken(request),
    clientIp: normalizeIP(request.ip),
    protocolVersion: version === undefined ? undefined : Number(version),
    bodyByteCount: Buffer.byteLength(request.body ?? ''),
  };
}

/** Queries are POSTs too, so that no search text appears in a URL or a proxy's log. */
export async function registerTrpcRoutes(
  app: FastifyInstance,
  context: ServerContext,
  { router, bodyLimits }: TrpcRouteOptions,
): Promise<void> {
  // tRPC's Fastify plugin has a single body limit and streams its responses,
  // which makes the compression plugin ignore its size threshold.
  async function callProcedure(
    request: FastifyRequest<ProcedureRoute>,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const requestContext = createRequestContext(context, request);
    const response = await fetchRequestHandler({
      router,
      endpoint: '/trpc',
      req: new Request(new URL(request.url, context.config.publicUrl), {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: request.body,
      }),
      allowBatching: false,
      allowMethodOverride: true,
      createContext({ info }) {
        const [call] = info.calls;
        request.procedureName = call?.procedure ? call.path : undefined;
        return requestContext;
      },
      onError({ error, path }) {
        if (error.code === 'INTERNAL_SERVER_ERROR') {
          const err = error.cause ?? error;
          requestContext.logger.error(
            { err, procedure: path },
            'Procedure failed',
          );
        }
      },
    });
    if (
      response.status === 404 &&
      !isSupportedProtocolVersion(requestContext.protocolVersion)
    ) {
      return reply
        .code(UPDATE_REQUIRED_ERROR.data.httpStatus)
        .send({ error: UPDATE_REQUIRED_ERROR });
    }
    return reply
      .code(response.status)
      .header('cache-control', 'no-store')
      .type('application/json; charset=utf-8')
      .send(Buffer.from(await response.arrayBuffer()));
  }

  await app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      scope.defaultTextParser,
    );
    scope.post<ProcedureRoute>('/trpc/:procedure', callProcedure);
    for (const [name, bodyLimit] of Object.entries(bodyLimits)) {
      scope.post<ProcedureRoute>(`/trpc/${name}`, { bodyLimit }, callProcedure);
    }
    done();
  });
}
