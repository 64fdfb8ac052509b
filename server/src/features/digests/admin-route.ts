import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../platform/context';
import { getBearerToken } from '../../platform/http/bearer-token';
import { findSession } from '../auth/sessions';
import { sendDueDigests } from './send-due-digests';

/** Lets an admin send the due digests without waiting for the next run. */
export function registerDigestAdminRoute(
  app: FastifyInstance,
  context: ServerContext,
  shutdownSignal: AbortSignal,
): void {
  app.post('/admin/digests', async (request, reply) => {
    const session = await findSession(context, getBearerToken(request));
    if (!session) {
      return reply.code(401).send({ message: 'A session token is required' });
    }
    if (!session.isAdmin) {
      return reply.code(403).send({ message: 'The admin role is required' });
    }
    return sendDueDigests(context, { signal: shutdownSignal });
  });
}
