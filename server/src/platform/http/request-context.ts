import { PROTOCOL_VERSION_HEADER } from '@book-lovers/core/protocol-version';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { getBearerToken } from './bearer-token';
import type { RequestContext } from './trpc';

export function createRequestContext(
  context: ServerContext,
  request: FastifyRequest,
): RequestContext {
  const version = request.headers[PROTOCOL_VERSION_HEADER];
  return {
    ...context,
    logger: context.logger.child({ requestId: request.id }),
    token: getBearerToken(request),
    clientIp: normalizeIP(request.ip),
    protocolVersion: version === undefined ? undefined : Number(version),
  };
}
