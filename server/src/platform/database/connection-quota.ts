import { TRPCError } from '@trpc/server';
import type { PostgresPoolClient } from 'kysely';
import PQueue from 'p-queue';
import type pg from 'pg';
import { createDatabase, type Database } from './database';
import { CONNECTION_TIMEOUT_MS } from './pool';

const MAX_CONNECTIONS_PER_CALLER = 3;

/** Shares a pool so that no caller, such as a member, can hold all of it. */
export class ConnectionQuota {
  private readonly queuesByCaller = new Map<string, PQueue>();

  constructor(private readonly pool: pg.Pool) {}

  /** Returns a view of the pool whose queries count against `callerId`. */
  getDatabase(callerId: string): Database {
    return createDatabase({
      connect: () => this.acquireClient(callerId),
      end: () => Promise.resolve(),
    });
  }

  private async acquireClient(callerId: string): Promise<PostgresPoolClient> {
    const requestedAtMs = performance.now();
    const releasePermit = await this.acquirePermit(callerId);
    try {
      if (performance.now() - requestedAtMs > CONNECTION_TIMEOUT_MS) {
        throw new TRPCError({
          code: 'TOO_MANY_REQUESTS',
          message:
            "We're still working on what you asked for earlier. Please try again in a moment.",
        });
      }
      const client = await this.pool.connect();
      return {
        query: client.query.bind(client),
        release(shouldDestroy?: boolean) {
          client.release(shouldDestroy);
          releasePermit();
        },
      };
    } catch (error) {
      releasePermit();
      throw error;
    }
  }

  /** Resolves to the function that releases the permit. */
  private acquirePermit(callerId: string): Promise<() => void> {
    const queue = this.queuesByCaller.get(callerId) ?? this.addQueue(callerId);
    return new Promise((grantPermit) => {
      void queue.add(
        () => new Promise<void>((release) => grantPermit(release)),
      );
    });
  }

  private addQueue(callerId: string): PQueue {
    const queue = new PQueue({ concurrency: MAX_CONNECTIONS_PER_CALLER });
    queue.once('idle', () => this.queuesByCaller.delete(callerId));
    this.queuesByCaller.set(callerId, queue);
    return queue;
  }
}
