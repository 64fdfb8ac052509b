import type { StoredBook } from '@book-lovers/core/books/book';
import { createWorkSignature } from '@book-lovers/core/books/matching/work-signature';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import type { Schema } from '../../../platform/database/schema';
import {
  bookJson,
  isBookPublic,
  matchesBookSearch,
} from '../../books/book-columns';

const MAX_EXACT_RESULT_COUNT = 10;
const MAX_PREFIX_RESULT_COUNT = 30;

type BookQuery = SelectQueryBuilder<Schema, 'book', { book: StoredBook }>;

/** Returns exact titles, then books that match every word by prefix; best-known first. */
export async function searchBooks(
  database: Database,
  query: string,
): Promise<StoredBook[]> {
  const { titleKeys } = createWorkSignature({ title: query, authors: [] });
  const exactTitleIds = database
    .selectFrom('book_title')
    .select('book_id')
    .where('title_key', 'in', titleKeys);
  const rankedBooks = selectPublicBooks(database)
    .orderBy('popularity_rank')
    .orderBy('id');

  const exactRows = await rankedBooks
    .where('id', 'in', exactTitleIds)
    .limit(MAX_EXACT_RESULT_COUNT)
    .execute();
  const prefixRows = await rankedBooks
    .where(matchesBookSearch(query))
    .limit(MAX_PREFIX_RESULT_COUNT)
    .execute();
  const booksById = new Map(
    [...exactRows, ...prefixRows].map(({ book }) => [book.id, book]),
  );
  return [...booksById.values()];
}

export async function findBookByIsbn(
  database: Database,
  isbn13: string,
): Promise<StoredBook | null> {
  const row = await selectPublicBooks(database)
    .innerJoin('book_isbn', 'book_isbn.book_id', 'book.id')
    .where('book_isbn.isbn13', '=', isbn13)
    .executeTakeFirst();
  return row?.book ?? null;
}

/** Returns the public books among `bookIds`, in that order. */
export async function listBooksById(
  database: Database,
  bookIds: string[],
): Promise<StoredBook[]> {
  const rows = await selectPublicBooks(database)
    .where('id', '=', matchAny(bookIds))
    .orderBy(sql`array_position(${bookIds}::uuid[], id)`)
    .execute();
  return rows.map((row) => row.book);
}

function selectPublicBooks(database: Database): BookQuery {
  return database
    .selectFrom('book')
    .select(bookJson.as('book'))
    .where(isBookPublic);
}
