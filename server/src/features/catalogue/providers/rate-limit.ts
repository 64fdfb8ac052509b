import { sql } from 'kysely';
import type { ServerContext } from '../../../platform/context';
import type { ExternalCatalogue } from './external-catalogue';

const MAX_DELAY_MS = 1500;
const BACKOFF_MS = 60_000;

/**
 * Reserves the catalogue's next request slot, which all server processes share.
 * Returns the delay in milliseconds until it, or null if that would exceed `maxDelayMs`.
 */
export async function reserveRequestSlot(
  { database, clock }: ServerContext,
  { source, minRequestIntervalMs }: ExternalCatalogue,
  maxDelayMs: number = MAX_DELAY_MS,
): Promise<number | null> {
  const now = clock.now();
  const nextSlotAt = sql<Date>`greatest(
    excluded.last_slot_at,
    external_rate_limit.last_slot_at + ${minRequestIntervalMs} * interval '1 ms'
  )`;
  const slot = await database
    .insertInto('external_rate_limit')
    .values({ source, last_slot_at: now })
    .onConflict((conflict) =>
      conflict
        .column('source')
        .doUpdateSet({ last_slot_at: nextSlotAt })
        .where(nextSlotAt, '<=', new Date(now.getTime() + maxDelayMs)),
    )
    .returning('last_slot_at')
    .executeTakeFirst();
  return slot ? slot.last_slot_at.getTime() - now.getTime() : null;
}

/** Stops requests for a while after a 429 response, which has no Retry-After header. */
export async function startBackoff(
  { database, clock }: ServerContext,
  { source }: ExternalCatalogue,
): Promise<void> {
  await database
    .updateTable('external_rate_limit')
    .set({ last_slot_at: new Date(clock.now().getTime() + BACKOFF_MS) })
    .where('source', '=', source)
    .execute();
}
