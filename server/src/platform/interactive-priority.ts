import type { EventEmitter } from 'node:events';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { KyselyPlugin } from 'kysely';

const POLL_INTERVAL_MS = 2;
/** Bulk work still advances on a server that is never idle. */
const MAX_POLL_COUNT = 15;

let activeConnectionCount = 0;

export function trackInteractivePool(pool: EventEmitter): void {
  pool.on('acquire', () => (activeConnectionCount += 1));
  pool.on('release', () => (activeConnectionCount -= 1));
}

/**
 * Pauses bulk work while an interactive call holds a connection. Such a call
 * makes a dozen round trips, and each would otherwise wait for a step of bulk work.
 */
export async function yieldToInteractiveCalls(): Promise<void> {
  await setImmediate();
  for (
    let pollCount = 0;
    activeConnectionCount > 0 && pollCount < MAX_POLL_COUNT;
    pollCount += 1
  ) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Yields before each query's result is processed. */
export const LOW_PRIORITY_PLUGIN: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    await yieldToInteractiveCalls();
    return result;
  },
};
