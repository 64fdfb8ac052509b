import type {
  BookSummary,
  DuplicatePair,
} from '@book-lovers/core/books/book-summary';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { bookJson, isBookPublic } from './book-columns';

const MAX_LISTED_PAIR_COUNT = 20;

/** Lists two books for an admin to merge or dismiss. A dismissed pair stays so. */
export async function recordDuplicatePair(
  database: Database,
  bookId: string,
  otherBookId: string,
): Promise<void> {
  await sql`
    insert into duplicate_book_pair (book_id, other_book_id)
    select least(first_id, second_id), greatest(first_id, second_id)
    from (values (${bookId}::uuid, ${otherBookId}::uuid))
      as pair (first_id, second_id)
    where first_id <> second_id
    on conflict do nothing
  `.execute(database);
}

export async function dismissDuplicatePair(
  database: Database,
  bookIds: [string, string],
): Promise<void> {
  await database
    .updateTable('duplicate_book_pair')
    .set({ is_dismissed: true })
    .where('book_id', 'in', bookIds)
    .where('other_book_id', 'in', bookIds)
    .execute();
}

/** Omits a book that is not public, as it is hidden from admins too. */
export function listBookSummaries(
  database: Database,
  bookIds: string[],
): Promise<BookSummary[]> {
  return database
    .selectFrom('book')
    .select([
      bookJson.as('book'),
      sql<boolean>`source = 'manual'`.as('isMemberMade'),
      sql<number>`(
        select count(*) from visible_entry where book_id = book.id
      )`.as('holderCount'),
    ])
    .where('id', '=', matchAny(bookIds))
    .where(isBookPublic)
    .orderBy('isMemberMade')
    .orderBy('holderCount', 'desc')
    .orderBy('created_at')
    .execute();
}

/** Lists the oldest pairs that wait for an admin. */
export async function listDuplicatePairs(
  database: Database,
): Promise<DuplicatePair[]> {
  const rows = await database
    .selectFrom('duplicate_book_pair as pair')
    .select(sql<string[]>`array[book_id, other_book_id]`.as('bookIds'))
    .where('is_dismissed', '=', false)
    .where(
      sql<boolean>`(
        select bool_and(${isBookPublic}) from book
        where id in (pair.book_id, pair.other_book_id)
      )`,
    )
    .orderBy('created_at')
    .limit(MAX_LISTED_PAIR_COUNT)
    .execute();
  const summaries = await listBookSummaries(
    database,
    rows.flatMap(({ bookIds }) => bookIds),
  );
  return rows.flatMap(({ bookIds }) => {
    const [target, source] = summaries.filter(({ book }) =>
      bookIds.includes(book.id),
    );
    return target && source ? { target, source } : [];
  });
}
