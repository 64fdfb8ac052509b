import type { Book } from '@book-lovers/core/books/book';
import { expect, test } from 'vitest';
import { findFirstByIsbn, mergeBookLists, type Catalogue } from './catalogue';

function createBook(title: string): Book {
  return {
    id: null,
    workKey: null,
    isbn13: null,
    title,
    authors: ['Ann Lee'],
    year: null,
    coverUrl: null,
  };
}

function createCatalogue(
  findBookByIsbn: Catalogue['findBookByIsbn'],
): Catalogue {
  return {
    findBookByIsbn,
    searchBooks: async () => [],
    listPopularBooks: async () => [],
  };
}

test('mergeBookLists keeps the first edition of each work, in order', () => {
  const books = mergeBookLists(
    [createBook('Salt')],
    [createBook('Smoke'), createBook('Salt: A Novel')],
  );

  expect(books.map((book) => book.title)).toEqual(['Salt', 'Smoke']);
});

test.each([
  ['lacks the ISBN', async () => null],
  ['fails', () => Promise.reject(new Error('Unavailable'))],
])(
  'findFirstByIsbn asks the second catalogue when the first %s',
  async (_, findInFirst) => {
    const catalogues = [
      createCatalogue(findInFirst),
      createCatalogue(async () => createBook('Salt')),
    ];

    const book = await findFirstByIsbn(catalogues, '9780306406157');

    expect(book?.title).toBe('Salt');
  },
);
