import type { Book } from '@book-lovers/core/books/book';
import { BookIndex } from '@book-lovers/core/books/book-index';
import type { BookQuery } from '@book-lovers/core/books/book-query';

/** A source of books: the bundled SQLite file, or the server. */
export interface Catalogue {
  searchBooks: (query: string) => Promise<Book[]>;
  findBookByIsbn: (isbn13: string) => Promise<Book | null>;
  listPopularBooks: (limit: number) => Promise<Book[]>;
}

export async function runBookQuery(
  catalogue: Catalogue,
  query: BookQuery,
): Promise<Book[]> {
  if (query.kind === 'text') {
    return catalogue.searchBooks(query.value);
  }
  const book = await catalogue.findBookByIsbn(query.value);
  return book ? [book] : [];
}

/** Asks each catalogue in turn. One that fails is skipped, as when offline. */
export async function findFirstByIsbn(
  catalogues: Catalogue[],
  isbn13: string,
): Promise<Book | null> {
  for (const catalogue of catalogues) {
    const book = await catalogue.findBookByIsbn(isbn13).catch(() => null);
    if (book) {
      return book;
    }
  }
  return null;
}

/** Concatenates the results of several catalogues, keeping the first of each work. */
export function mergeBookLists(...lists: (Book[] | undefined)[]): Book[] {
  const listedBooks = new BookIndex<true>();
  const books: Book[] = [];
  for (const book of lists.flatMap((list) => list ?? [])) {
    if (!listedBooks.find(book)) {
      listedBooks.add(book, true);
      books.push(book);
    }
  }
  return books;
}

/** A list key. A bundled book has a work key, and a server's book has an id. */
export function getBookKey(book: Book): string {
  return book.workKey ?? book.id ?? book.title;
}
