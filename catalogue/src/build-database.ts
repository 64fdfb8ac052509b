import { toSearchTokens } from '@book-lovers/core/books/search-tokens';
import initSqlJs, { type Database } from 'sql.js';
import type { CatalogueWork } from './catalogue-work';

const INITIALS_SEPARATOR = /\.\s*(?=\p{Lu}\.)/gu;

// popularity_rank is the rowid, so a table scan returns the best-known works first.
const SCHEMA = `
  CREATE TABLE work (
    popularity_rank INTEGER PRIMARY KEY,
    work_key TEXT NOT NULL,
    title TEXT NOT NULL,
    alternative_titles TEXT NOT NULL, -- JSON array
    authors TEXT NOT NULL, -- JSON array
    alternative_authors TEXT NOT NULL, -- JSON array
    series TEXT,
    series_number REAL,
    genre TEXT,
    cover_id INTEGER,
    year INTEGER,
    isbn13 TEXT,
    cover_file TEXT,
    folded_title TEXT NOT NULL,
    search_text TEXT NOT NULL -- the work's search tokens, each after a space
  );
  CREATE INDEX work_folded_title ON work (folded_title);

  CREATE TABLE search_token (
    token TEXT,
    popularity_rank INTEGER REFERENCES work,
    PRIMARY KEY (token, popularity_rank)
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
    insertWorks(database, works);
    database.run('COMMIT; VACUUM');
    return database.export();
  } finally {
    database.close();
  }
}

function insertWorks(database: Database, works: CatalogueWork[]): void {
  const insertWork = database.prepare(
    'INSERT INTO work VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
  );
  const insertToken = database.prepare(
    'INSERT INTO search_token VALUES (?, ?)',
  );
  const insertEdition = database.prepare('INSERT INTO edition VALUES (?, ?)');
  const insertedIsbns = new Set<string>();

  for (const [index, work] of works.entries()) {
    const popularityRank = index + 1;
    const tokens = listSearchTokens(work);
    // Open Library lists some ISBNs under several works. The best-known work keeps them.
    const isbns = work.isbns.filter((isbn) => !insertedIsbns.has(isbn));
    insertWork.run([
      popularityRank,
      work.workKey,
      work.title,
      JSON.stringify(work.alternativeTitles),
      JSON.stringify(work.authors),
      JSON.stringify(work.alternativeAuthors),
      work.series,
      work.seriesNumber,
      work.genre,
      work.coverId,
      work.year,
      isbns[0] ?? null,
      work.coverFile,
      toSearchTokens(work.title).join(' '),
      tokens.map((token) => ` ${token}`).join(''),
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

function listSearchTokens(work: CatalogueWork): string[] {
  // "J. R. R. Tolkien" is also typed as "JRR Tolkien".
  const compactNames = work.authors.map((name) =>
    name.replace(INITIALS_SEPARATOR, ''),
  );
  const texts = [
    work.title,
    ...work.alternativeTitles,
    ...work.authors,
    ...compactNames,
  ];
  return [...new Set(texts.flatMap((text) => toSearchTokens(text)))];
}
