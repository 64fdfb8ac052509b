import type { StoredBook } from '@book-lovers/core/books/book';
import type { Completions } from '@book-lovers/core/search/near-query';
import type { BookDocument } from '@book-lovers/core/search/search-document';
import {
  MAX_EXACT_MATCH_COUNT,
  searchIndex,
} from '@book-lovers/core/search/search-index';
import {
  listKeyTokens,
  type Clause,
  type SearchQuery,
} from '@book-lovers/core/search/search-query';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import { bookJson, isBookPublic } from '../../books/book-columns';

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
  // Tokens hold no quote or backslash, so they cannot inject tsquery syntax.
  const keyQuery = listKeyTokens(query).map((token) => `'${token}'`);
  const clauseQuery = query.clauses.map(formatClause);
  const { rows } = await sql<BookDocument<StoredBook>>`
    select ${bookJson} as book, tsvector_to_array(search_vector) as tokens
    from book
    where id = any(
      ${selectMatchIds(keyQuery.join(' | '), MAX_EXACT_MATCH_COUNT)}
      || ${selectMatchIds(clauseQuery.join(' | '), limit)}
    )
    order by popularity_rank, id
  `.execute(database);
  return rows;
}

function formatClause(clause: Clause): string {
  return clause
    .map((term) => `(${term.map((prefix) => `'${prefix}':*`).join(' | ')})`)
    .join(' & ');
}

function selectMatchIds(tsquery: string, limit: number): RawBuilder<string[]> {
  return sql`array(
    select id from book
    where search_vector @@ ${tsquery}::tsquery and ${isBookPublic}
    order by popularity_rank, id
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
