import { TRPCError } from '@trpc/server';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'kysely';
import type { ServerContext } from './context';
import { computeHmac } from './hmac';

/** A limit that all processes share. Its window starts at the first hit. */
export interface RateLimit {
  name: string;
  maxHitCount: number;
  windowMs: number;
  /** Shown to the member who exceeds the limit. */
  message: string;
}

function createRateLimitError({ message }: RateLimit): TRPCError {
  return new TRPCError({ code: 'TOO_MANY_REQUESTS', message });
}

/** Counts one hit for `subject`, or throws if it has none left. */
export async function consumeRateLimit(
  { database, clock, config }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const isExpired = sql`rate_limit_counter.expires_at <= ${now}`;
  const counter = await database
    .insertInto('rate_limit_counter')
    .values({
      key_hmac: computeHmac(config.secret, limit.name, subject),
      hit_count: 1,
      expires_at: addMilliseconds(now, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict
        .column('key_hmac')
        .doUpdateSet({
          hit_count: sql`case when ${isExpired}
          then 1 else rate_limit_counter.hit_count + 1 end`,
          expires_at: sql`case when ${isExpired}
          then excluded.expires_at else rate_limit_counter.expires_at end`,
        })
        .where(
          sql<boolean>`${isExpired} or rate_limit_counter.hit_count < ${limit.maxHitCount}`,
        ),
    )
    .returning('hit_count')
    .executeTakeFirst();
  if (!counter) {
    throw createRateLimitError(limit);
  }
}

/** Throws if `subject` has no hits left. Counts nothing. */
export async function assertWithinRateLimit(
  { database, clock, config }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const counter = await database
    .selectFrom('rate_limit_counter')
    .select('hit_count')
    .where('key_hmac', '=', computeHmac(config.secret, limit.name, subject))
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
  if (counter && counter.hit_count >= limit.maxHitCount) {
    throw createRateLimitError(limit);
  }
}

/** Takes back one hit, for an action that did not happen. */
export async function refundRateLimit(
  { database, config }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rate_limit_counter')
    .set((eb) => ({ hit_count: eb('hit_count', '-', 1) }))
    .where('key_hmac', '=', computeHmac(config.secret, limit.name, subject))
    .where('hit_count', '>', 0)
    .execute();
}
