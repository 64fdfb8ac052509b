import type { Book } from '@book-lovers/core/books/book';
import { BookIndex } from '@book-lovers/core/books/book-index';
import type { IsbnMatch } from '@book-lovers/core/books/book-query';
import {
  listSearchTokens,
  type BookDocument,
} from '@book-lovers/core/search/search-document';
import type { ApiClient } from '../api/api-client';

/** How long an answer from the device waits for the server's. */
const SERVER_WAIT_MS = 2000;

/** A source of books: the bundled SQLite file, or the server. */
export interface Catalogue {
  /** Returns `pageCount` pages, best first, and one more book if there is another page. */
  searchBooks: (
    text: string,
    pageCount?: number,
  ) => Promise<BookDocument<Book>[]>;
  findBookByIsbn: (isbn13: string) => Promise<IsbnMatch | null>;
  listPopularBooks: (limit: number) => Promise<Book[]>;
}

export interface Catalogues {
  bundled: Catalogue;
  server: Catalogue;
}

/** The server's table, which also holds the books that members have added. */
export function createServerCatalogue({
  catalogue,
}: Pick<ApiClient, 'catalogue'>): Catalogue {
  return {
    async searchBooks(query, pageCount) {
      const books = await catalogue.searchBooks.query({ query, pageCount });
      return books.map((book) => ({ book, tokens: listSearchTokens(book) }));
    },
    findBookByIsbn: (isbn13) => catalogue.findBookByIsbn.query({ isbn13 }),
    async listPopularBooks(limit) {
      return (await catalogue.listMostReadBooks.query()).slice(0, limit);
    },
  };
}

/** Resolves to `fallback` if `request` fails or is slow. */
export function awaitServerOr<Value>(
  request: Promise<Value>,
  fallback: Value,
): Promise<Value> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), SERVER_WAIT_MS);
    void request
      .then(resolve, () => resolve(fallback))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Concatenates the results of several catalogues, keeping the first of each work.
 * A bundled book takes its id and looked-up details from the server's copy.
 */
export function mergeBookLists(...lists: (Book[] | undefined)[]): Book[] {
  const listedBooks = new BookIndex<Book>();
  const books: Book[] = [];
  for (const book of lists.flatMap((list) => list ?? [])) {
    const listedBook = listedBooks.find(book);
    if (!listedBook) {
      const copy = { ...book };
      listedBooks.add(book, copy);
      books.push(copy);
    } else if (book.workKey !== null && book.workKey === listedBook.workKey) {
      listedBook.id ??= book.id;
      listedBook.coverUrl ??= book.coverUrl;
      listedBook.pageCount ??= book.pageCount;
    }
  }
  return books;
}

/** A list key. A bundled book has a work key, and a server's book has an id. */
export function getBookKey(book: Book): string {
  return book.workKey ?? book.id ?? book.title;
}

/**
 * Returns null only if the server says that the ISBN is unknown, and rejects if no
 * source can say. The server goes first, because an admin can detach an ISBN there.
 */
export async function lookUpIsbn(
  { bundled, server }: Catalogues,
  isbn13: string,
): Promise<IsbnMatch | null> {
  const bundledBook = await bundled.findBookByIsbn(isbn13).catch(() => null);
  const request = server.findBookByIsbn(isbn13);
  return bundledBook ? awaitServerOr(request, bundledBook) : request;
}
