import type { StoredBook } from '@book-lovers/core/books/book';
import type { TitleAndAuthors } from '@book-lovers/core/books/matching/work-signature';
import { toSearchTokens } from '@book-lovers/core/books/search-tokens';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';
import type { BookSource } from '../../platform/database/tables/books';
import { isBookPublic } from './book-columns';

// Each statement takes its rows as one JSON parameter, since a large import
// would exceed PostgreSQL's limit of 65,535 parameters.

export interface BookRow extends StoredBook {
  source: BookSource;
  alternativeTitles: string[];
  popularityRank: number | null;
}

export interface TitleRow extends TitleAndAuthors {
  bookId: string;
  titleKeys: string[];
}

export interface IsbnRow {
  isbn13: string;
  bookId: string;
  isVerified: boolean;
}

export interface WorkKeyRow {
  workKey: string;
  bookId: string;
}

/**
 * Serializes writers of the book tables until the transaction ends; readers
 * never wait. No unique index can express "the same work", and a single
 * re-entrant lock cannot deadlock. Lock any member row before this.
 */
export async function lockBookTables(
  transaction: DatabaseTransaction,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('book_tables'))`.execute(
    transaction,
  );
}

/**
 * Inserts books. Any catalogue overwrites a member-made row, and the bundled
 * catalogue also overwrites any row that it has not ranked yet.
 */
export async function upsertBooks(
  transaction: DatabaseTransaction,
  books: BookRow[],
): Promise<void> {
  const rows = books.map(({ alternativeTitles, ...book }) => ({
    ...book,
    tokens: toSearchTokens(
      [book.title, ...alternativeTitles, ...book.authors].join(' '),
    ),
  }));
  await sql`
    insert into book (
      id, work_key, isbn13, title, authors, year, cover_url, source,
      popularity_rank, search_vector
    )
    select
      id, "workKey", isbn13, title, authors, year, "coverUrl", source,
      "popularityRank", array_to_tsvector(tokens)
    from json_to_recordset(${JSON.stringify(rows)}) as input (
      id uuid, "workKey" text, isbn13 text, title text, authors text[],
      year integer, "coverUrl" text, source text, "popularityRank" integer,
      tokens text[]
    )
    on conflict (id) do update set
      work_key = excluded.work_key,
      isbn13 = coalesce(excluded.isbn13, book.isbn13),
      title = excluded.title,
      authors = excluded.authors,
      year = coalesce(excluded.year, book.year),
      cover_url = coalesce(excluded.cover_url, book.cover_url),
      source = excluded.source,
      popularity_rank = excluded.popularity_rank,
      search_vector = excluded.search_vector
    where book.source = 'manual'
      or (excluded.source = 'bundled' and book.popularity_rank is null)
  `.execute(transaction);
}

/** Inserts the titles that their books do not have yet, in order. */
export async function insertTitles(
  transaction: DatabaseTransaction,
  rows: TitleRow[],
): Promise<void> {
  await sql`
    insert into book_title (title_key, book_id, title, authors)
    select input_key, "bookId", title, authors
    from json_to_recordset(${JSON.stringify(rows)}) as input (
      "titleKeys" text[], "bookId" uuid, title text, authors text[]
    )
    cross join unnest("titleKeys") as input_key
    where not exists (
      select from book_title as stored
      where stored.book_id = input."bookId"
        and (stored.title_key, stored.title, stored.authors)
          = (input_key, input.title, input.authors)
    )
  `.execute(transaction);
}

/**
 * An ISBN stays with its first book, with two exceptions for an unverified one:
 * a catalogue corrects it, and a book that is not public cannot reserve it.
 * `rows` must not repeat an ISBN.
 */
export async function upsertIsbns(
  transaction: DatabaseTransaction,
  rows: IsbnRow[],
): Promise<void> {
  await sql`
    insert into book_isbn (isbn13, book_id, is_verified)
    select * from json_to_recordset(${JSON.stringify(rows)}) as input (
      isbn13 text, "bookId" uuid, "isVerified" boolean
    )
    on conflict (isbn13) do update
    set book_id = excluded.book_id, is_verified = excluded.is_verified
    where not book_isbn.is_verified and (
      excluded.is_verified
      or not (select ${isBookPublic} from book where id = book_isbn.book_id)
    )
  `.execute(transaction);
}

export async function insertWorkKeys(
  transaction: DatabaseTransaction,
  rows: WorkKeyRow[],
): Promise<void> {
  await sql`
    insert into book_work_key (work_key, book_id)
    select * from json_to_recordset(${JSON.stringify(rows)}) as input (
      "workKey" text, "bookId" uuid
    )
    on conflict do nothing
  `.execute(transaction);
}

/** Gives each stored book that lacks a cover the one in `books`. */
export async function fillMissingCovers(
  transaction: DatabaseTransaction,
  books: BookRow[],
): Promise<void> {
  const rows = books.filter((book) => book.coverUrl !== null);
  await sql`
    update book set cover_url = input."coverUrl"
    from json_to_recordset(${JSON.stringify(rows)}) as input (
      id uuid, "coverUrl" text
    )
    where book.id = input.id and book.cover_url is null
  `.execute(transaction);
}
