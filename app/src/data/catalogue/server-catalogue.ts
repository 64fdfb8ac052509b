import type { ApiClient } from '../api/api-client';
import type { Catalogue } from './catalogue';

/** The server's table, which also holds the books that members have added. */
export function createServerCatalogue({ catalogue }: ApiClient): Catalogue {
  return {
    searchBooks: (query) => catalogue.searchBooks.query({ query }),
    findBookByIsbn: (isbn13) => catalogue.findBookByIsbn.query({ isbn13 }),
    async listPopularBooks(limit) {
      return (await catalogue.listMostReadBooks.query()).slice(0, limit);
    },
  };
}
