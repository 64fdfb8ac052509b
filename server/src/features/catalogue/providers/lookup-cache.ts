import type { BookQuery } from '@book-lovers/core/books/book-query';
import { foldText } from '@book-lovers/core/books/search-tokens';
import { millisecondsInDay } from 'date-fns/constants';
import type { ServerContext } from '../../../platform/context';
import type { ExternalSource } from '../../../platform/database/tables/books';
import { computeHmac } from '../../../platform/hmac';

const CACHE_TTL_MS = 7 * millisecondsInDay;

/** A keyed hash, so that the database holds no search text. */
export function hashQuery(
  { config }: ServerContext,
  source: ExternalSource,
  { kind, value }: BookQuery,
): string {
  return computeHmac(
    config.secret,
    `${source}-${kind}-lookup`,
    foldText(value),
  );
}

export async function readCachedLookup(
  { database, clock }: ServerContext,
  queryHash: string,
): Promise<string[] | null> {
  const row = await database
    .selectFrom('external_lookup')
    .select('book_ids')
    .where('query_hash', '=', queryHash)
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
  return row?.book_ids ?? null;
}

/** Stores a result, and prunes the expired ones. */
export async function writeCachedLookup(
  { database, clock }: ServerContext,
  queryHash: string,
  bookIds: string[],
): Promise<void> {
  const now = clock.now();
  await database
    .deleteFrom('external_lookup')
    .where('expires_at', '<=', now)
    .execute();
  await database
    .insertInto('external_lookup')
    .values({
      query_hash: queryHash,
      book_ids: bookIds,
      expires_at: new Date(now.getTime() + CACHE_TTL_MS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
