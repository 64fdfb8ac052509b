import type {
  SyncReply,
  SyncRequest,
} from '@book-lovers/core/wheel/sync-protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import { commitChanges } from './commit-changes';
import { findCursor, issueCursor } from './cursors';
import { getDaysPerBook } from './pace';
import { readDelta, readSnapshot } from './read-delta';
import { acknowledgeReceipts } from './receipts';
import { beginWheelWrite, lockWheel, type WheelScope } from './wheel-write';

/**
 * Gives a new version to each entry whose shared book has gained a cover or
 * another detail. Each holder does this for their own wheel, so that changing a
 * book locks no member. The overlap exceeds the longest transaction.
 */
async function stampChangedBooks(
  { transaction, memberId, now }: WheelScope,
  checkedAt: Date,
): Promise<void> {
  const isStale = sql<boolean>`
    book.id = wheel_entry.book_id
    and wheel_entry.member_id = ${memberId}
    and book.details_changed_at > ${checkedAt}::timestamptz - interval '5 minutes'
    and book.details_changed_at is distinct from wheel_entry.book_changed_at
  `;
  const { rows } = await sql`
    select from wheel_entry, book where ${isStale} limit 1
  `.execute(transaction);
  if (rows.length > 0) {
    const { version } = await beginWheelWrite(transaction, memberId, now);
    await sql`
      update wheel_entry
      set version = ${version}, book_changed_at = book.details_changed_at
      from book where ${isStale}
    `.execute(transaction);
  }
}

/** Applies the client's queued changes and returns what the client lacks. */
export function syncWheel(
  { database, clock, logger }: ServerContext,
  memberId: string,
  request: SyncRequest,
): Promise<SyncReply> {
  const { changes, acknowledgedChangeIds, cursor, localDate } = request;
  return database.transaction().execute(async (transaction) => {
    await lockWheel(transaction, memberId);
    const scope = { transaction, memberId, now: clock.now() };

    const since = await findCursor(scope, cursor);
    await stampChangedBooks(scope, since?.booksCheckedAt ?? new Date(0));
    await acknowledgeReceipts(scope, acknowledgedChangeIds);
    const receipts = await commitChanges(scope, changes, logger);
    const contents =
      since === null
        ? await readSnapshot(scope)
        : await readDelta(scope, since.version);
    return {
      ...contents,
      receipts,
      cursor: await issueCursor(scope),
      daysPerBook: await getDaysPerBook(transaction, memberId, localDate, {
        includesPrivate: true,
      }),
    };
  });
}
