import { sql } from 'kysely';
import type { WheelScope } from './wheel-write';

interface StoredCursor {
  version: number;
  booksCheckedAt: Date;
}

/**
 * Returns null for a cursor that was pruned, or that was issued after the
 * backup from which the database has been restored.
 */
export async function findCursor(
  { transaction, memberId }: WheelScope,
  cursor: string | null,
): Promise<StoredCursor | null> {
  if (cursor === null) {
    return null;
  }
  const row = await transaction
    .selectFrom('wheel_cursor')
    .select(['version', 'books_checked_at as booksCheckedAt'])
    .where('id', '=', cursor)
    .where('member_id', '=', memberId)
    // Stops the pruning of this cursor's tombstones until they have been read.
    .forKeyShare()
    .executeTakeFirst();
  return row ?? null;
}

/** Returns the cursor of the wheel's current version. */
export async function issueCursor({
  transaction,
  memberId,
  now,
}: WheelScope): Promise<string> {
  const version = transaction
    .selectFrom('member')
    .select('wheel_version')
    .where('id', '=', memberId);
  const row = await transaction
    .insertInto('wheel_cursor')
    .values({ member_id: memberId, version, issued_at: now })
    .onConflict((conflict) =>
      conflict
        .columns(['member_id', 'version'])
        .doUpdateSet({ issued_at: now, books_checked_at: sql`now()` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return row.id;
}
