import type { StoredBook } from '@book-lovers/core/books/book';
import type { BookSample } from '@book-lovers/core/people/book-sample';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { bookJson } from '../books/book-columns';
import { getVisibleMember } from '../access/visibility';

const MAX_LISTED_BOOK_COUNT = 20;

interface CommonBooks {
  shared: BookSample;
  onBothPiles: BookSample;
}

const SAMPLE_COLUMNS = [
  bookJson.as('book'),
  sql<number>`count(*) over ()`.as('totalCount'),
] as const;

function toBookSample(
  rows: { book: StoredBook; totalCount: number }[],
): BookSample {
  return {
    totalCount: rows[0]?.totalCount ?? 0,
    books: rows.map((row) => row.book),
  };
}

/** The SQL function `shared_books` as a table to select from. */
export function callSharedBooks(
  viewerId: string,
  memberId: string,
): AliasedRawBuilder<{ book_id: string }, 'shared'> {
  const call = sql<{ book_id: string }>`shared_books(${viewerId}, ${memberId})`;
  return call.as('shared');
}

/** The least popular first: they say the most about two readers. */
async function sampleSharedBooks(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<BookSample> {
  const sharedBookIds = database
    .selectFrom(callSharedBooks(viewerId, memberId))
    .select('book_id');
  const rows = await database
    .selectFrom('book')
    .select(SAMPLE_COLUMNS)
    // As a join, the planner reads every book in popularity order to avoid a sort.
    .where('id', '=', sql<string>`any(array${sharedBookIds})`)
    .orderBy('book.popularity_rank', 'desc')
    .orderBy('book.title')
    .limit(MAX_LISTED_BOOK_COUNT)
    .execute();
  return toBookSample(rows);
}

/** In the order of the viewer's pile. */
async function sampleBooksOnBothPiles(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<BookSample> {
  const openPileEntries = database
    .selectFrom('wheel_entry')
    .select(['member_id', 'book_id', 'pile_position'])
    .where('state', '=', 'pile')
    .where('is_private', '=', false);
  const rows = await database
    .selectFrom(openPileEntries.as('own'))
    .innerJoin(openPileEntries.as('theirs'), 'theirs.book_id', 'own.book_id')
    .innerJoin('book', 'book.id', 'own.book_id')
    .select(SAMPLE_COLUMNS)
    .where('own.member_id', '=', viewerId)
    .where('theirs.member_id', '=', memberId)
    .orderBy('own.pile_position')
    .limit(MAX_LISTED_BOOK_COUNT)
    .execute();
  return toBookSample(rows);
}

export async function getCommonBooks(
  database: Database,
  viewerId: string,
  memberId: string,
): Promise<CommonBooks> {
  await getVisibleMember(database, viewerId, memberId);
  const [shared, onBothPiles] = await Promise.all([
    sampleSharedBooks(database, viewerId, memberId),
    sampleBooksOnBothPiles(database, viewerId, memberId),
  ]);
  return { shared, onBothPiles };
}
