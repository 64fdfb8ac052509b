// The schema is in catalogue/src/build-database.ts. These queries run on both
// expo-sqlite and sql.js, so they cannot use FTS5, which sql.js lacks.
import type { CatalogueDatabase } from '../../devices/devices';

export interface WorkRow {
  work_key: string;
  title: string;
  /** JSON array. */
  authors: string;
  year: number | null;
  isbn13: string | null;
  cover_file: string | null;
}

const SELECT_WORKS =
  'SELECT work_key, title, authors, year, isbn13, cover_file FROM work';

const SELECT_RANKS_BY_TOKEN_RANGE =
  'SELECT popularity_rank FROM search_token WHERE token BETWEEN ? AND ?';

/** From this many index rows on, a scan in rank order is faster than sorting them. */
const COMMON_PREFIX_ROW_COUNT = 2000;

const MAX_CODE_POINT = '\u{10FFFF}';

export function selectPopularWorks(
  database: CatalogueDatabase,
  limit: number,
): Promise<WorkRow[]> {
  return database.selectRows(
    `${SELECT_WORKS} ORDER BY popularity_rank LIMIT ?`,
    [limit],
  );
}

export function selectWorksByIsbn(
  database: CatalogueDatabase,
  isbn13: string,
): Promise<WorkRow[]> {
  return database.selectRows(
    `${SELECT_WORKS} WHERE popularity_rank =
       (SELECT popularity_rank FROM edition WHERE isbn13 = ?)`,
    [isbn13],
  );
}

export function selectWorksByTitle(
  database: CatalogueDatabase,
  foldedTitle: string,
  limit: number,
): Promise<WorkRow[]> {
  return database.selectRows(
    `${SELECT_WORKS} WHERE folded_title = ? ORDER BY popularity_rank LIMIT ?`,
    [foldedTitle, limit],
  );
}

/**
 * The token index narrows the search to the works with the rarest prefix.
 * When every prefix is common, a table scan reaches `limit` after a few rows.
 */
export async function selectWorksByPrefixes(
  database: CatalogueDatabase,
  prefixes: string[],
  limit: number,
): Promise<WorkRow[]> {
  const conditions = prefixes.map(() => 'instr(search_text, ?) > 0');
  const parameters = prefixes.map((prefix) => ` ${prefix}`);

  const rarestPrefix = await findRarestPrefix(database, prefixes);
  if (rarestPrefix !== null) {
    conditions.push(`popularity_rank IN (${SELECT_RANKS_BY_TOKEN_RANGE})`);
    parameters.push(...toTokenRange(rarestPrefix));
  }
  return database.selectRows(
    `${SELECT_WORKS} WHERE ${conditions.join(' AND ')}
     ORDER BY popularity_rank LIMIT ?`,
    [...parameters, limit],
  );
}

/** Returns null when every prefix is common. */
async function findRarestPrefix(
  database: CatalogueDatabase,
  prefixes: string[],
): Promise<string | null> {
  let rarestPrefix: string | null = null;
  let minRowCount = COMMON_PREFIX_ROW_COUNT;
  for (const prefix of prefixes) {
    const [result] = await database.selectRows<{ rowCount: number }>(
      `SELECT count(*) AS rowCount FROM (${SELECT_RANKS_BY_TOKEN_RANGE} LIMIT ?)`,
      [...toTokenRange(prefix), minRowCount],
    );
    if (result && result.rowCount < minRowCount) {
      rarestPrefix = prefix;
      minRowCount = result.rowCount;
    }
  }
  return rarestPrefix;
}

function toTokenRange(prefix: string): [string, string] {
  return [prefix, prefix + MAX_CODE_POINT];
}
