import { WorkMatcher } from '@book-lovers/core/books/matching/work-matcher';
import { createWorkSignature } from '@book-lovers/core/books/matching/work-signature';
import { sql } from 'kysely';
import type {
  Database,
  DatabaseTransaction,
} from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { isBookPublic } from './book-columns';
import { recordDuplicatePair } from './duplicate-pairs';
import { listCandidateTitles } from './load-candidates';
import { refreshSharedBooks } from './shared-wording';

const BATCH_SIZE = 500;

async function recordDuplicatesOf(
  transaction: DatabaseTransaction,
  bookIds: string[],
): Promise<void> {
  const titles = await transaction
    .selectFrom('book_title')
    .innerJoin('book', 'book.id', 'book_id')
    .select(['book_id', 'book_title.title', 'book_title.authors'])
    .distinct()
    .where('book_id', '=', matchAny(bookIds))
    .where(isBookPublic)
    .execute();
  for (const title of titles) {
    const query = { ...title, signature: createWorkSignature(title) };
    const matcher = new WorkMatcher<string>();
    for (const candidate of await listCandidateTitles(transaction, [query])) {
      if (candidate.book_id !== title.book_id) {
        matcher.addTitle(createWorkSignature(candidate), candidate.book_id);
      }
    }
    const otherBookId = matcher.find(query);
    if (otherBookId) {
      await recordDuplicatePair(transaction, title.book_id, otherBookId);
    }
  }
}

/** A book that is busy again joins the end of the queue, and waits for the next run. */
export async function refreshStaleBooks(database: Database): Promise<void> {
  const { maxId } = await database
    .selectFrom('stale_book')
    .select(sql<number>`coalesce(max(id), 0)`.as('maxId'))
    .executeTakeFirstOrThrow();
  let rowCount = BATCH_SIZE;
  while (rowCount === BATCH_SIZE) {
    rowCount = await database.transaction().execute(async (transaction) => {
      const { rows } = await sql<{ book_id: string }>`
        delete from stale_book where id = any(array(
          select id from stale_book where id <= ${maxId}
          order by id limit ${BATCH_SIZE} for update skip locked
        ))
        returning book_id
      `.execute(transaction);
      const bookIds = rows.map((row) => row.book_id);
      await refreshSharedBooks(transaction, bookIds);
      await recordDuplicatesOf(transaction, bookIds);
      return rows.length;
    });
  }
}

/** Deletes the member-made books that nobody holds or has talked about. Returns their count. */
async function pruneUnusedBooks(database: Database): Promise<number> {
  let prunedCount = 0;
  let rowCount = BATCH_SIZE;
  while (rowCount === BATCH_SIZE) {
    const { rows } = await sql`
      with unused as materialized (
        select id from book
        where source = 'manual'
          and not exists (select from wheel_entry where book_id = book.id)
          and not exists (select from removed_entry where book_id = book.id)
          and not exists (
            select from room
            where book_id = book.id and (room.id <> book.id or exists (
              select from room_message
              where room_id = room.id and deleted_sequence is null
            ))
          )
          and not exists (select from room_message where card_book_id = book.id)
          and not exists (select from direct_message where card_book_id = book.id)
        limit ${BATCH_SIZE}
        for update skip locked
      ), deleted_tombstones as (
        delete from room_message where room_id in (table unused)
      ), deleted_events as (
        delete from shelf_event where book_id in (table unused)
      )
      delete from book where id in (table unused) returning id
    `.execute(database);
    rowCount = rows.length;
    prunedCount += rowCount;
  }
  return prunedCount;
}

/** A group's rows count towards the daily limit on invitations, so they stay for a day. */
async function pruneEmptyGroups(database: Database): Promise<void> {
  await sql`
    delete from room using reading_group
    where room.id = reading_group.id and not exists (
      select from group_member
      where group_id = room.id
        and (status = 'joined' or invited_at > now() - interval '1 day')
    )
  `.execute(database);
}

/** The worker's job. See docs/shared-books.md. */
export async function maintainSharedBooks(
  database: Database,
): Promise<{ prunedCount: number }> {
  await refreshStaleBooks(database);
  await pruneEmptyGroups(database);
  return { prunedCount: await pruneUnusedBooks(database) };
}
