import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { SEARCH_PAGE_SIZE } from '@book-lovers/core/search/search-index';
import initSqlJs, { type Database } from 'sql.js';
import type { CatalogueWork } from './catalogue-work';

/** The app reads all works of a rarer prefix at once. */
const MIN_COMMON_PREFIX_WORK_COUNT = 80;
const WORD_TOKEN = /^[\p{L}\p{N}]/u;

// popularity_rank is the rowid, so a table scan returns the best-known works first.
const SCHEMA = `
  CREATE TABLE work (
    popularity_rank INTEGER PRIMARY KEY,
    search_text TEXT NOT NULL, -- the work's search tokens, each between spaces
    work_key TEXT NOT NULL,
    title TEXT NOT NULL,
    alternative_titles TEXT NOT NULL, -- JSON array
    authors TEXT NOT NULL, -- JSON array
    alternative_authors TEXT NOT NULL, -- JSON array
    series TEXT,
    series_number NUMERIC,
    genre TEXT,
    year INTEGER,
    isbn13 TEXT,
    cover_file TEXT,
    cover_id INTEGER
  );
  CREATE INDEX work_work_key ON work (work_key);

  CREATE TABLE search_token (
    token TEXT,
    popularity_rank INTEGER REFERENCES work,
    PRIMARY KEY (token, popularity_rank)
  ) WITHOUT ROWID;

  CREATE TABLE common_prefix (
    prefix TEXT PRIMARY KEY,
    work_count INTEGER NOT NULL,
    first_ranks TEXT NOT NULL -- JSON array: the first page of its works, and one more
  ) WITHOUT ROWID;

  CREATE TABLE edition (
    isbn13 INTEGER PRIMARY KEY,
    popularity_rank INTEGER NOT NULL REFERENCES work
  );
`;

/** Returns the bytes of a SQLite catalogue. `works` is ordered best-known first. */
export async function buildCatalogueDatabase(
  works: CatalogueWork[],
): Promise<Uint8Array> {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database();
  try {
    database.run(SCHEMA);
    database.run('BEGIN');
    const tokenLists = works.map(listSearchTokens);
    insertWorks(database, works, tokenLists);
    insertCommonPrefixes(database, tokenLists);
    database.run('COMMIT; VACUUM');
    return database.export();
  } finally {
    database.close();
  }
}

function insertWorks(
  database: Database,
  works: CatalogueWork[],
  tokenLists: string[][],
): void {
  const insertWork = database.prepare(
    'INSERT INTO work VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
  );
  const insertToken = database.prepare(
    'INSERT INTO search_token VALUES (?, ?)',
  );
  const insertEdition = database.prepare('INSERT INTO edition VALUES (?, ?)');
  const insertedIsbns = new Set<string>();

  for (const [index, work] of works.entries()) {
    const popularityRank = index + 1;
    const tokens = tokenLists[index] ?? [];
    // Open Library lists some ISBNs under several works. The best-known work keeps them.
    const isbns = work.isbns.filter((isbn) => !insertedIsbns.has(isbn));
    insertWork.run([
      popularityRank,
      ` ${tokens.join(' ')} `,
      work.workKey,
      work.title,
      JSON.stringify(work.alternativeTitles),
      JSON.stringify(work.authors),
      JSON.stringify(work.alternativeAuthors),
      work.series,
      work.seriesNumber,
      work.genre,
      work.year,
      isbns[0] ?? null,
      work.coverFile,
      work.coverId,
    ]);
    for (const token of tokens) {
      insertToken.run([token, popularityRank]);
    }
    for (const isbn of new Set(isbns)) {
      insertedIsbns.add(isbn);
      insertEdition.run([isbn, popularityRank]);
    }
  }
}

function insertCommonPrefixes(
  database: Database,
  tokenLists: string[][],
): void {
  const ranksByPrefix = new Map<string, number[]>();
  for (const [index, tokens] of tokenLists.entries()) {
    const words = tokens.filter((token) => WORD_TOKEN.test(token));
    for (const prefix of new Set(words.flatMap(listWordPrefixes))) {
      const ranks = ranksByPrefix.get(prefix) ?? [];
      ranks.push(index + 1);
      ranksByPrefix.set(prefix, ranks);
    }
  }
  for (const [prefix, ranks] of ranksByPrefix) {
    if (ranks.length >= MIN_COMMON_PREFIX_WORK_COUNT) {
      database.run('INSERT INTO common_prefix VALUES (?, ?, ?)', [
        prefix,
        ranks.length,
        JSON.stringify(ranks.slice(0, SEARCH_PAGE_SIZE + 1)),
      ]);
    }
  }
}

function listWordPrefixes(word: string): string[] {
  let prefix = '';
  return Array.from(word, (letter) => (prefix += letter));
}
