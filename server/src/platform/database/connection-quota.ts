import { TRPCError } from '@trpc/server';
import PQueue from 'p-queue';
import type pg from 'pg';
import { createDatabase, type Database, type PoolClient } from './database';
import { CONNECTION_TIMEOUT_MS } from './pool';

const MAX_CONNECTIONS_PER_CALLER = 3;
/** Leaves connections for the rest while every sync waits for one lock. */
const MAX_CONNECTIONS_PER_PROCEDURE = 6;

export const BUSY_MESSAGE =
  "We're busy with that right now. Please try again in a moment.";

/** One semaphore for each key that is in use. */
class KeyedSemaphore {
  private readonly queuesByKey = new Map<string, PQueue>();

  constructor(private readonly permitCount: number) {}

  /** Resolves to the function that releases the permit. */
  acquirePermit(key: string): Promise<() => void> {
    const queue = this.queuesByKey.get(key) ?? this.addQueue(key);
    return new Promise((grantPermit) => {
      void queue.add(
        () => new Promise<void>((release) => grantPermit(release)),
      );
    });
  }

  private addQueue(key: string): PQueue {
    const queue = new PQueue({ concurrency: this.permitCount });
    queue.once('idle', () => this.queuesByKey.delete(key));
    this.queuesByKey.set(key, queue);
    return queue;
  }
}

/** Shares a pool so that no caller, and no procedure, can hold all of it. */
export class ConnectionQuota {
  private readonly callers = new KeyedSemaphore(MAX_CONNECTIONS_PER_CALLER);
  private readonly procedures = new KeyedSemaphore(
    MAX_CONNECTIONS_PER_PROCEDURE,
  );

  constructor(private readonly pool: pg.Pool) {}

  /** Returns a view of the pool whose connections count against both quotas. */
  getDatabase(callerId: string, procedureName: string): Database {
    return createDatabase({
      connect: () => this.acquireClient(callerId, procedureName),
      end: () => Promise.resolve(),
    });
  }

  private async acquireClient(
    callerId: string,
    procedureName: string,
  ): Promise<PoolClient> {
    const requestedAtMs = performance.now();
    const releaseCallerPermit = await this.callers.acquirePermit(callerId);
    const releaseProcedurePermit =
      await this.procedures.acquirePermit(procedureName);
    function releasePermits(): void {
      releaseProcedurePermit();
      releaseCallerPermit();
    }

    try {
      // The pool's timeouts bound each holder, and so the wait for a permit.
      if (performance.now() - requestedAtMs > CONNECTION_TIMEOUT_MS) {
        throw new TRPCError({
          code: 'TOO_MANY_REQUESTS',
          message: BUSY_MESSAGE,
        });
      }
      const client = await this.pool.connect();
      return {
        query: client.query.bind(client),
        release(shouldDestroy?: boolean) {
          client.release(shouldDestroy);
          releasePermits();
        },
      };
    } catch (error) {
      releasePermits();
      throw error;
    }
  }
}
