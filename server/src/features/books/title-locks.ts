import { sql } from 'kysely';
import pg from 'pg';
import type { DatabaseTransaction } from '../../platform/database/database';

const LOCK_NOT_AVAILABLE = '55P03';
const DEADLOCK_DETECTED = '40P01';

/** Bounds `title_lock` at about a million rows. */
const BUCKET_MASK = 2 ** 20 - 1;

const BASE_TIMEOUT_MS = 500;
/** Lets a large import wait for another one to commit. */
const TIMEOUT_PER_KEY_MS = 5;
const MAX_TIMEOUT_MS = 20_000;

function isLockFailure(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === LOCK_NOT_AVAILABLE || error.code === DEADLOCK_DETECTED)
  );
}

/**
 * Excludes other creators of books with these title keys until the transaction
 * ends. Returns false, holding none of the locks, if a holder is too slow.
 *
 * These are row locks, because an import's keys would overflow the shared
 * memory that holds advisory locks.
 */
export async function lockTitleKeys(
  transaction: DatabaseTransaction,
  titleKeys: string[],
): Promise<boolean> {
  const timeoutMs = Math.min(
    MAX_TIMEOUT_MS,
    BASE_TIMEOUT_MS + TIMEOUT_PER_KEY_MS * titleKeys.length,
  );
  await sql`
    savepoint title_lock; set local lock_timeout = ${sql.lit(timeoutMs)}
  `.execute(transaction);
  try {
    await sql`
      insert into title_lock (bucket)
      select distinct hashtext(title_key) & ${sql.lit(BUCKET_MASK)} as bucket
      from unnest(${titleKeys}::text[]) as title_key
      order by bucket
      on conflict (bucket) do update set bucket = excluded.bucket where false
    `.execute(transaction);
  } catch (error) {
    if (!isLockFailure(error)) {
      throw error;
    }
    await sql`rollback to title_lock; release title_lock`.execute(transaction);
    return false;
  }
  await sql`set local lock_timeout to default; release title_lock`.execute(
    transaction,
  );
  return true;
}
