import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../platform/context';

export async function registerUnsubscribeRoutes(
  _app: FastifyInstance,
  _context: ServerContext,
): Promise<void> {}
