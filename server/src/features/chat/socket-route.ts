import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../platform/context';

export async function registerSocketRoute(
  _app: FastifyInstance,
  _context: ServerContext,
): Promise<void> {}
