import type { Book } from '@book-lovers/core/books/book';
import { toSearchTokens } from '@book-lovers/core/books/search-tokens';
import type { CatalogueDatabase } from '../../devices/devices';
import {
  selectPopularWorks,
  selectWorksByIsbn,
  selectWorksByPrefixes,
  selectWorksByTitle,
  type WorkRow,
} from './bundled-queries';
import type { Catalogue } from './catalogue';

export const MAX_RESULT_COUNT = 20;
export const MAX_EXACT_TITLE_COUNT = 3;
const MAX_PREFIX_COUNT = 12;

/** Members add these to titles that lack them, as in "Dune by Frank Herbert". */
const STOP_WORDS = new Set(['a', 'an', 'and', 'by', 'the']);

export function createBundledCatalogue(
  openDatabase: () => Promise<CatalogueDatabase>,
): Catalogue {
  let databasePromise: Promise<CatalogueDatabase> | null = null;

  // A failed open is not cached: on the web it is a download, which can be retried.
  function getDatabase(): Promise<CatalogueDatabase> {
    databasePromise ??= openDatabase().catch((error: unknown) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  }

  return {
    async searchBooks(query) {
      const database = await getDatabase();
      const tokens = toSearchTokens(query);
      const books = await searchByTokens(database, tokens);
      const contentTokens = tokens.filter((token) => !STOP_WORDS.has(token));
      return books.length === 0 && contentTokens.length < tokens.length
        ? searchByTokens(database, contentTokens)
        : books;
    },

    async findBookByIsbn(isbn13) {
      const [row] = await selectWorksByIsbn(await getDatabase(), isbn13);
      return row ? { ...toBook(row), isbn13 } : null;
    },

    async listPopularBooks(limit) {
      return (await selectPopularWorks(await getDatabase(), limit)).map(toBook);
    },
  };
}

/**
 * Each token must be a prefix of a word in a title or an author's name.
 * Exact titles come first, then the best-known works.
 */
async function searchByTokens(
  database: CatalogueDatabase,
  tokens: string[],
): Promise<Book[]> {
  if (tokens.length === 0) {
    return [];
  }
  const prefixes = tokens.slice(0, MAX_PREFIX_COUNT);
  const results = await Promise.all([
    selectWorksByTitle(database, tokens.join(' '), MAX_EXACT_TITLE_COUNT),
    selectWorksByPrefixes(database, prefixes, MAX_RESULT_COUNT),
  ]);
  const rowByKey = new Map(results.flat().map((row) => [row.work_key, row]));
  return [...rowByKey.values()].slice(0, MAX_RESULT_COUNT).map(toBook);
}

function toBook(row: WorkRow): Book {
  return {
    id: null,
    workKey: row.work_key,
    isbn13: row.isbn13,
    title: row.title,
    authors: JSON.parse(row.authors) as string[],
    year: row.year,
    coverUrl: row.cover_file === null ? null : `bundled:${row.cover_file}`,
  };
}
