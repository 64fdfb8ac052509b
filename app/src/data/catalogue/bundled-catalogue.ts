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

export const MAX_RESULT_COUNT = 20;
export const MAX_EXACT_TITLE_COUNT = 3;
const MAX_PREFIX_COUNT = 12;

export interface BundledCatalogue {
  /**
   * Each word of `query` must be a prefix of a word in a title or an author.
   * Exact titles come first, then the best-known works.
   */
  searchBooks: (query: string) => Promise<Book[]>;
  findBookByIsbn: (isbn13: string) => Promise<Book | null>;
  listPopularBooks: (limit: number) => Promise<Book[]>;
}

export function createBundledCatalogue(
  openDatabase: () => Promise<CatalogueDatabase>,
): BundledCatalogue {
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
      const tokens = toSearchTokens(query);
      if (tokens.length === 0) {
        return [];
      }
      const database = await getDatabase();
      const prefixes = [...new Set(tokens)].slice(0, MAX_PREFIX_COUNT);
      const results = await Promise.all([
        selectWorksByTitle(database, tokens.join(' '), MAX_EXACT_TITLE_COUNT),
        selectWorksByPrefixes(database, prefixes, MAX_RESULT_COUNT),
      ]);
      const rowByKey = new Map(
        results.flat().map((row) => [row.work_key, row]),
      );
      return [...rowByKey.values()].slice(0, MAX_RESULT_COUNT).map(toBook);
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
