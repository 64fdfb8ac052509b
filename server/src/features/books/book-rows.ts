import type { StoredBook } from '@book-lovers/core/books/book';
import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../platform/database/database';
import type { BookSource } from '../../platform/database/tables/books';

// Each statement takes its rows as one JSON parameter, since a large import
// would exceed PostgreSQL's limit of 65,535 parameters.

export interface BookRow extends StoredBook {
  source: BookSource;
  alternativeTitles: string[];
  alternativeAuthors?: string[];
  description?: string | null;
  popularityRank: number | null;
}

export interface TitleRow {
  bookId: string;
  /** With its series note, as `joinTitle` writes it. */
  title: string;
  authors: readonly string[];
  titleKeys: string[];
  /** True if a member's entry supplies the title. */
  isDerived?: boolean;
}

export interface IsbnRow {
  isbn13: string;
  bookId: string;
}

export interface WorkKeyRow {
  workKey: string;
  bookId: string;
}

/** Serializes the writers of catalogue works. Members' writes never wait for it. */
export async function lockBookTables(
  transaction: DatabaseTransaction,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('book_tables'))`.execute(
    transaction,
  );
}

/**
 * Inserts catalogue works. Any catalogue overwrites a member-made row, and the
 * bundled catalogue also overwrites any row that it has not ranked yet.
 */
export async function upsertBooks(
  transaction: DatabaseTransaction,
  books: BookRow[],
): Promise<void> {
  const rows = books.map((book) => ({
    ...book,
    tokens: listSearchTokens(book),
  }));
  await sql`
    with saved as (
      insert into book (
        id, work_key, isbn13, title, authors, year, series, series_number,
        page_count, genre, description, cover_url, source, popularity_rank,
        search_vector
      )
      select
        id, "workKey", isbn13, title, authors, year, series, "seriesNumber",
        "pageCount", genre, description, "coverUrl", source, "popularityRank",
        array_to_tsvector(tokens)
      from json_to_recordset(${JSON.stringify(rows)}) as input (
        id uuid, "workKey" text, isbn13 text, title text, authors text[],
        year integer, series text, "seriesNumber" real, "pageCount" integer,
        genre text, description text, "coverUrl" text, source text,
        "popularityRank" integer, tokens text[]
      )
      on conflict (id) do update set
        work_key = excluded.work_key,
        isbn13 = (
          select excluded.isbn13
          except select isbn13 from detached_isbn where book_id = book.id
        ),
        title = excluded.title,
        authors = excluded.authors,
        year = coalesce(excluded.year, book.year),
        series = coalesce(excluded.series, book.series),
        series_number = case when excluded.series is null
          then book.series_number else excluded.series_number end,
        page_count = coalesce(excluded.page_count, book.page_count),
        genre = coalesce(excluded.genre, book.genre),
        description = coalesce(excluded.description, book.description),
        cover_url = coalesce(excluded.cover_url, book.cover_url),
        source = excluded.source,
        popularity_rank = excluded.popularity_rank,
        search_vector = excluded.search_vector
      where book.source = 'manual'
        or (excluded.source = 'bundled' and book.popularity_rank is null)
      returning id
    )
    delete from book_title
    where is_derived and book_id = any(array(select id from saved))
  `.execute(transaction);
}

/** Inserts the titles that their books do not have yet, in order. */
export async function insertTitles(
  transaction: DatabaseTransaction,
  rows: TitleRow[],
): Promise<void> {
  await sql`
    insert into book_title (title_key, book_id, title, authors, is_derived)
    select input_key, "bookId", title, authors, "isDerived" is true
    from json_to_recordset(${JSON.stringify(rows)}) as input (
      "titleKeys" text[], "bookId" uuid, title text, authors text[],
      "isDerived" boolean
    )
    cross join unnest("titleKeys") as input_key
    -- With NOT EXISTS, the planner hashes every stored title for one input row.
    where (
      select true from book_title as stored
      where stored.book_id = input."bookId"
        and (stored.title_key, stored.title, stored.authors)
          = (input_key, input.title, input.authors)
      limit 1
    ) is null
  `.execute(transaction);
}

/** An ISBN stays with its first book, and never returns to one that it was detached from. */
export async function upsertIsbns(
  transaction: DatabaseTransaction,
  rows: IsbnRow[],
): Promise<void> {
  await sql`
    insert into book_isbn (isbn13, book_id)
    select isbn13, "bookId" from json_to_recordset(${JSON.stringify(rows)}) as input (
      isbn13 text, "bookId" uuid
    )
    where not exists (
      select from detached_isbn as detached
      where (detached.isbn13, detached.book_id) = (input.isbn13, input."bookId")
    )
    on conflict do nothing
  `.execute(transaction);
}

export async function insertWorkKeys(
  transaction: DatabaseTransaction,
  rows: WorkKeyRow[],
): Promise<void> {
  await sql`
    insert into book_work_key (work_key, book_id)
    select "workKey", "bookId" from json_to_recordset(${JSON.stringify(rows)}) as input (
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
