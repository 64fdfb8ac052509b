import type { ApiClient } from '../api/api-client';
import type { Catalogue } from './catalogue';

/** The server's table, which also holds the books that members have added. */
export function createServerCatalogue({ books }: ApiClient): Catalogue {
  return {
    searchBooks: (query) => books.searchBooks.query({ query }),
    findBookByIsbn: (isbn13) => books.findBookByIsbn.query({ isbn13 }),
    async listPopularBooks(limit) {
      return (await books.listMostReadBooks.query()).slice(0, limit);
    },
  };
}
