import type { Book } from '@book-lovers/core/books/book';
import { toBook } from '@book-lovers/core/books/book-wording';
import { listSearchTokens } from '@book-lovers/core/search/search-document';
import { searchItems } from '@book-lovers/core/search/search-items';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { lookUpIsbn, mergeBookLists, type Catalogue } from './catalogue';
import { listPopularBooks } from './popular-books';
import { findSimilarBooks } from './search-results';

const ISBN = '9780306406157';

function createBook(title: string, fields: Partial<Book> = {}): Book {
  return toBook({ title, authors: ['Ann Lee'], ...fields });
}

function createCatalogue(...books: Book[]): Catalogue {
  const documents = books.map((book) => ({
    book,
    tokens: listSearchTokens(book),
  }));
  return {
    findBookByIsbn: async () =>
      books[0] ? { ...books[0], isIsbnVerified: true } : null,
    searchBooks: async (text) => [
      ...searchItems(documents, text, (document) => document),
    ],
    listPopularBooks: async () => books,
  };
}

const rejectRequest = () => Promise.reject(new Error('Offline'));
const OFFLINE_SERVER: Catalogue = {
  findBookByIsbn: rejectRequest,
  searchBooks: rejectRequest,
  listPopularBooks: rejectRequest,
};

function createOfflineCatalogues(...books: Book[]) {
  return { bundled: createCatalogue(...books), server: OFFLINE_SERVER };
}

function listTitles(books: Book[]) {
  return books.map((book) => book.title);
}

describe('mergeBookLists', () => {
  test('keeps the first edition of each work, in order', () => {
    const books = mergeBookLists(
      [createBook('Salt')],
      [createBook('Smoke'), createBook('Salt: A Novel')],
    );

    expect(listTitles(books)).toEqual(['Salt', 'Smoke']);
  });

  test("gives a bundled book the cover of the server's copy", () => {
    const books = mergeBookLists(
      [createBook('Salt', { workKey: 'salt' })],
      [createBook('Salt', { workKey: 'salt', coverUrl: '/covers/7' })],
    );

    expect(books).toMatchObject([{ coverUrl: '/covers/7' }]);
  });
});

describe('lookUpIsbn', () => {
  const salt = createCatalogue(createBook('Salt'));

  test.each([
    ['the bundled file lacks it', { bundled: createCatalogue(), server: salt }],
    ['the bundled file fails', { bundled: OFFLINE_SERVER, server: salt }],
    ['the server fails', { bundled: salt, server: OFFLINE_SERVER }],
  ])('finds the book when %s', async (_, catalogues) => {
    expect(await lookUpIsbn(catalogues, ISBN)).toMatchObject({ title: 'Salt' });
  });

  test('uses the bundled book when the server hangs', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const server = {
      ...salt,
      findBookByIsbn: () => new Promise<never>(() => {}),
    };

    const lookup = lookUpIsbn({ bundled: salt, server }, ISBN);
    await vi.runAllTimersAsync();

    expect(await lookup).toMatchObject({ title: 'Salt' });
  });

  test('ignores a bundled ISBN that the server has detached', async () => {
    expect(
      await lookUpIsbn({ bundled: salt, server: createCatalogue() }, ISBN),
    ).toBeNull();
  });

  test('rejects if only the server could know, and it fails', async () => {
    await expect(lookUpIsbn(createOfflineCatalogues(), ISBN)).rejects.toThrow(
      'Offline',
    );
  });
});

test.each([
  ['a slip in the title', 'Salt Raod', 'Ann Lee', ['Salt Road']],
  ['a slip in the surname', 'Salt Road', 'Ann Lea', ['Salt Road']],
  ['the same book', 'salt road', 'A. Lee', []],
  ["another author's book", 'Salt Road', 'Bo Park', []],
])('findSimilarBooks for %s', async (_, title, author, expectedTitles) => {
  const books = await findSimilarBooks(
    createOfflineCatalogues(createBook('Salt Road')),
    createBook(title, { authors: [author] }),
  );

  expect(listTitles(books)).toEqual(expectedTitles);
});

describe('listPopularBooks', () => {
  test('keeps only the first volume of a series', async () => {
    const catalogues = createOfflineCatalogues(
      createBook('Ebb (Tides, #2)'),
      createBook('Foam (Tides, #0.5)'),
      createBook('Flood (Tides, #1)'),
    );

    expect(listTitles(await listPopularBooks(catalogues))).toEqual(['Flood']);
  });

  test('alternates between genres', async () => {
    const catalogues = createOfflineCatalogues(
      createBook('Ash', { genre: 'classics' }),
      createBook('Elm', { genre: 'classics' }),
      createBook('Oak', { genre: 'horror' }),
    );

    expect(listTitles(await listPopularBooks(catalogues))).toEqual([
      'Ash',
      'Oak',
      'Elm',
    ]);
  });
});
