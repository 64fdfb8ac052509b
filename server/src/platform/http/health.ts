import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../context';

const HEALTH_TIMEOUT_MS = 3000;

async function pingDatabase({
  database,
  logger,
}: ServerContext): Promise<boolean> {
  try {
    await sql`select 1`.execute(database);
    return true;
  } catch (err) {
    logger.warn({ err }, 'Health check failed');
    return false;
  }
}

/** `/health` answers 200 once `isReady` holds, and while the database answers. */
export function registerHealthRoute(
  app: FastifyInstance,
  context: ServerContext,
  isReady: () => boolean,
): void {
  // The route has no rate limit, so concurrent requests share one query.
  let activePing: Promise<boolean> | null = null;

  app.get('/health', { config: { rateLimit: false } }, async (_, reply) => {
    reply.header('cache-control', 'no-store');
    if (!isReady()) {
      return reply.code(503).send({ status: 'starting' });
    }
    activePing ??= pingDatabase(context).finally(() => {
      activePing = null;
    });
    const isAvailable = await Promise.race([
      activePing,
      sleep(HEALTH_TIMEOUT_MS, false, { ref: false }),
    ]);
    return isAvailable
      ? { status: 'ok' }
      : reply.code(503).send({ status: 'database unavailable' });
  });
}
