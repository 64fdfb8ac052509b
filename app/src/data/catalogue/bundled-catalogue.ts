import { searchIndex } from '@book-lovers/core/search/search-index';
import type { CatalogueDatabase } from '../../devices/devices';
import { BundledIndex } from './bundled-index';
import { selectWorks } from './bundled-queries';
import type { Catalogue } from './catalogue';

export interface BundledCatalogue extends Catalogue {
  /** Returns the search tokens of these works, which cover their other titles and names. */
  getSearchTokens: (
    workKeys: string[],
  ) => Promise<Map<string, readonly string[]>>;
}

export function createBundledCatalogue(
  openDatabase: () => Promise<CatalogueDatabase>,
): BundledCatalogue {
  let indexPromise: Promise<BundledIndex> | null = null;

  // A failed open is not cached: on the web it is a download, which can be retried.
  function getIndex(): Promise<BundledIndex> {
    indexPromise ??= openDatabase()
      .then((database) => BundledIndex.open(database))
      .catch((error: unknown) => {
        indexPromise = null;
        throw error;
      });
    return indexPromise;
  }

  return {
    async searchBooks(text, pageCount = 1) {
      return searchIndex(await getIndex(), text, pageCount);
    },

    async findBookByIsbn(isbn13) {
      const { database } = await getIndex();
      const [work] = await selectWorks(
        database,
        'WHERE popularity_rank = (SELECT popularity_rank FROM edition WHERE isbn13 = ?)',
        [isbn13],
      );
      return work ? { ...work.book, isbn13, isIsbnVerified: true } : null;
    },

    async listPopularBooks(limit) {
      const { database } = await getIndex();
      const works = await selectWorks(
        database,
        'ORDER BY popularity_rank LIMIT ?',
        [limit],
      );
      return works.map(({ book }) => book);
    },

    async getSearchTokens(workKeys) {
      const { database } = await getIndex();
      const works = await selectWorks(
        database,
        'WHERE work_key IN (SELECT value FROM json_each(?))',
        [JSON.stringify(workKeys)],
      );
      return new Map(
        works.map(({ book, tokens }) => [book.workKey ?? '', tokens]),
      );
    },
  };
}
