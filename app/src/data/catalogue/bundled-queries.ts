// The schema is in catalogue/src/build-database.ts. These queries run on both
// expo-sqlite and sql.js, so they cannot use FTS5, which sql.js lacks.
import type { Book } from '@book-lovers/core/books/book';
import { toCoverUrl } from '@book-lovers/core/books/cover-path';
import type { Completions } from '@book-lovers/core/search/near-query';
import type { BookDocument } from '@book-lovers/core/search/search-document';
import type { Clause, Term } from '@book-lovers/core/search/search-query';
import type { CatalogueDatabase } from '../../devices/devices';

export interface BundledWork extends BookDocument<Book> {
  popularityRank: number;
}

interface WorkRow {
  popularity_rank: number;
  search_text: string;
  work_key: string;
  title: string;
  /** JSON array. */
  authors: string;
  series: string | null;
  series_number: number | null;
  genre: string | null;
  year: number | null;
  isbn13: string | null;
  cover_file: string | null;
  cover_id: number | null;
}

const SELECT_WORKS = `
  SELECT popularity_rank, search_text, work_key, title, authors, series,
    series_number, genre, year, isbn13, cover_file, cover_id
  FROM work`;

/** For a prefix that ends in `WORD_END`, the range holds only that word. */
const HAS_PREFIX = 'token BETWEEN rtrim(value) AND value || char(0x10FFFF)';

/** `clauses` is the SQL that follows `FROM work`. */
export async function selectWorks(
  database: CatalogueDatabase,
  clauses: string,
  parameters: (string | number)[],
): Promise<BundledWork[]> {
  const rows = await database.selectRows<WorkRow>(
    `${SELECT_WORKS} ${clauses}`,
    parameters,
  );
  return rows.map(toWork);
}

export function selectWorksByTokens(
  database: CatalogueDatabase,
  tokens: string[],
  limit: number,
): Promise<BundledWork[]> {
  return selectWorks(
    database,
    `JOIN search_token USING (popularity_rank)
     WHERE token IN (${tokens.map(() => '?').join()}) LIMIT ?`,
    [...tokens, limit],
  );
}

/** Returns the first page of a common prefix's works, and one more. */
export function selectFirstWorksByPrefix(
  database: CatalogueDatabase,
  prefix: string,
): Promise<BundledWork[]> {
  return selectWorks(
    database,
    `JOIN json_each((SELECT first_ranks FROM common_prefix WHERE prefix = ?))
     ON popularity_rank = value`,
    [prefix],
  );
}

/** Reads only the works that have `indexTerm`, or scans in rank order if it is null. */
export function selectWorksByClause(
  database: CatalogueDatabase,
  { clause, indexTerm }: { clause: Clause; indexTerm: Term | null },
  limit: number,
): Promise<BundledWork[]> {
  const conditions = clause.map(
    (term) => `(${term.map(() => 'instr(search_text, ?)').join(' OR ')})`,
  );
  const parameters = clause.flat().map((prefix) => ` ${prefix}`);
  if (indexTerm) {
    conditions.push(`popularity_rank IN (
      SELECT popularity_rank FROM json_each(?) CROSS JOIN search_token ON ${HAS_PREFIX}
    )`);
    parameters.push(JSON.stringify(indexTerm));
  }
  return selectWorks(
    database,
    `WHERE ${conditions.join(' AND ')} ORDER BY popularity_rank LIMIT ?`,
    [...parameters, limit],
  );
}

/** Returns the number of works of each common prefix. */
export async function selectCommonPrefixes(
  database: CatalogueDatabase,
): Promise<Map<string, number>> {
  const rows = await database.selectRows<{
    prefix: string;
    work_count: number;
  }>('SELECT prefix, work_count FROM common_prefix', []);
  return new Map(rows.map((row) => [row.prefix, row.work_count]));
}

export async function selectCompletions(
  database: CatalogueDatabase,
  prefixes: string[],
): Promise<Completions> {
  const rows = await database.selectRows<{ prefix: string; word: string }>(
    `SELECT value AS prefix, (
       SELECT token FROM search_token WHERE ${HAS_PREFIX} ORDER BY token LIMIT 1
     ) AS word
     FROM json_each(?) WHERE word IS NOT NULL`,
    [JSON.stringify(prefixes)],
  );
  return new Map(rows.map(({ prefix, word }) => [prefix, word]));
}

function toWork(row: WorkRow): BundledWork {
  return {
    popularityRank: row.popularity_rank,
    tokens: row.search_text.trim().split(' '),
    book: {
      id: null,
      workKey: row.work_key,
      isbn13: row.isbn13,
      title: row.title,
      authors: JSON.parse(row.authors) as string[],
      series: row.series,
      seriesNumber: row.series_number,
      genre: row.genre,
      year: row.year,
      pageCount: null,
      coverUrl: toCoverUrl(row.cover_file, row.cover_id),
    },
  };
}
