import type { StoredBook } from '@book-lovers/core/books/book';
import type { Completions } from '@book-lovers/core/search/near-query';
import type { BookDocument } from '@book-lovers/core/search/search-document';
import {
  MAX_EXACT_MATCH_COUNT,
  searchIndex,
} from '@book-lovers/core/search/search-index';
import {
  listKeyTokens,
  WORD_END,
  type Clause,
  type SearchQuery,
} from '@book-lovers/core/search/search-query';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import { bookJson, isBookPublic } from '../../books/book-columns';

const SCANNED_BOOK_COUNT = 2000;
/** A clause with more prefixes than this is selective. */
const MAX_COMMON_PREFIX_COUNT = 2;

/** Searches the public books. See `searchIndex` for the order and the paging. */
export async function searchBooks(
  database: Database,
  text: string,
  pageCount: number,
): Promise<StoredBook[]> {
  const matches = await searchIndex(
    {
      findMatches: (query, limit) => findMatches(database, query, limit),
      completePrefixes: (prefixes) => completePrefixes(database, prefixes),
    },
    text,
    pageCount,
  );
  return matches.map(({ book }) => book);
}

/** Returns the public books among `bookIds`, in that order. */
export async function listBooksById(
  database: Database,
  bookIds: string[],
): Promise<StoredBook[]> {
  const rows = await database
    .selectFrom('book')
    .select(bookJson.as('book'))
    .where(isBookPublic)
    .where('id', '=', matchAny(bookIds))
    .orderBy(sql`array_position(${bookIds}::uuid[], id)`)
    .execute();
  return rows.map((row) => row.book);
}

async function findMatches(
  database: Database,
  query: SearchQuery,
  limit: number,
): Promise<BookDocument<StoredBook>[]> {
  const keyQuery = listKeyTokens(query).map(quoteToken).join(' | ');
  const idLists = [
    selectIndexedIds(keyQuery, MAX_EXACT_MATCH_COUNT),
    ...query.clauses.map((clause) => selectClauseIds(clause, limit)),
  ];
  const { rows } = await sql<BookDocument<StoredBook>>`
    select ${bookJson} as book, tsvector_to_array(search_vector) as tokens
    from book
    where id = any(${sql.join(idLists, sql` || `)})
    order by popularity_rank, id
  `.execute(database);
  return rows;
}

/** Tokens hold no quote or backslash, so they cannot inject tsquery syntax. */
function quoteToken(token: string): string {
  return `'${token}'`;
}

function formatPrefix(prefix: string): string {
  return prefix.endsWith(WORD_END)
    ? quoteToken(prefix.trimEnd())
    : `${quoteToken(prefix)}:*`;
}

/** The index would sort all books of a common prefix, so the best-known are tried first. */
function selectClauseIds(clause: Clause, limit: number): RawBuilder<string[]> {
  const tsquery = clause
    .map((term) => `(${term.map(formatPrefix).join(' | ')})`)
    .join(' & ');
  const indexedIds = selectIndexedIds(tsquery, limit);
  if (clause.flat().length > MAX_COMMON_PREFIX_COUNT) {
    return indexedIds;
  }
  return sql`coalesce((
    select array_agg(id) from (
      select id from (
        select id, source, search_vector from book
        order by popularity_rank, id limit ${SCANNED_BOOK_COUNT}
      ) as book
      where search_vector @@ ${tsquery}::tsquery and ${isBookPublic}
      limit ${limit}
    ) as best_known
    having count(*) = ${limit}
  ), ${indexedIds})`;
}

/**
 * The planner overestimates prefixes, and would scan the table in rank order. A
 * materialized query, with `tsquery` hidden in a subquery, stays on the index.
 */
function selectIndexedIds(
  tsquery: string,
  limit: number,
): RawBuilder<string[]> {
  return sql`array(
    with matched_book as materialized (
      select id, source, popularity_rank from book
      where search_vector @@ (select ${tsquery}::tsquery)
    )
    select id
    from (select id, source from matched_book order by popularity_rank, id offset 0) as book
    where ${isBookPublic}
    limit ${limit}
  )`;
}

async function completePrefixes(
  database: Database,
  prefixes: string[],
): Promise<Completions> {
  const { rows } = await sql<{ prefix: string; word: string }>`
    select prefix, word
    from unnest(${prefixes}::text[]) as prefix
    cross join lateral (
      select word from search_word where word >= prefix order by word limit 1
    ) as next_word
    where starts_with(word, prefix)
  `.execute(database);
  return new Map(rows.map(({ prefix, word }) => [prefix, word]));
}
