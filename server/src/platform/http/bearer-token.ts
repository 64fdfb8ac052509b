import type { FastifyRequest } from 'fastify';

export function getBearerToken(request: FastifyRequest): string | null {
  return (
    /^Bearer (\S+)$/.exec(request.headers.authorization ?? '')?.[1] ?? null
  );
}
