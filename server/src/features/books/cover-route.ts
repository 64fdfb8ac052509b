import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../platform/context';

export function registerCoverRoute(
  _app: FastifyInstance,
  _context: ServerContext,
): void {}
