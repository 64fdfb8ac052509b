import { describe, expect, test } from 'vitest';
import { startSharedServer } from '../../../../../test/support/test-server';
import {
  addBook,
  removeEntry,
} from '../../../../../test/support/wheel-helpers';

const authors = ['Ann Lee'];
const server = await startSharedServer();
const owner = await server.createMember();
const searcher = await server.createMember();

async function searchTitles(query: string) {
  const books = await searcher.api.catalogue.searchBooks.query({ query });
  return books.map((book) => book.title);
}

async function findTitleByIsbn(isbn13: string) {
  const book = await searcher.api.catalogue.findBookByIsbn.query({ isbn13 });
  return book?.title ?? null;
}

describe('searchBooks', () => {
  test('matches prefixes of title and author, ignoring case and accents', async () => {
    await addBook(owner, {
      title: 'Crème de Quillfort',
      authors: ['Zoë Ångström'],
    });

    expect(await searchTitles('ANGS crem')).toEqual(['Crème de Quillfort']);
  });

  test('lists an exact title before better-known books', async () => {
    await addBook(owner, 'Harry');

    expect((await searchTitles('harry'))[0]).toBe('Harry');
  });

  test('forgives a slip in the title of a member-made book', async () => {
    await addBook(owner, 'The Brinewater Ledger');

    expect(await searchTitles('brinewatre ledger')).toEqual([
      'The Brinewater Ledger',
    ]);
  });

  test('a second page continues the first', async () => {
    const books = await searcher.api.catalogue.searchBooks.query({
      query: 'john',
      pageCount: 2,
    });

    expect(books).toHaveLength(41);
    expect(books.slice(0, 20).map(({ title }) => title)).toEqual(
      (await searchTitles('john')).slice(0, 20),
    );
  });

  test('omits a book that is only held privately', async () => {
    await addBook(owner, 'Zyxwv Diary', 'shelf', { isPrivate: true });

    expect(await searchTitles('Zyxwv Diary')).toEqual([]);
  });

  test('omits a member-made book after its last entry is removed', async () => {
    const { entryId } = await addBook(owner, 'Qwrtz Notes');

    await removeEntry(owner, entryId);

    expect(await searchTitles('Qwrtz')).toEqual([]);
  });

  test.each(['', "') | !(:* \\", '%_'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await searchTitles(query)).toEqual([]);
    },
  );
});

describe('findBookByIsbn', () => {
  test('accepts a hyphenated ISBN-10', async () => {
    expect(await findTitleByIsbn('0-679-78326-1')).toBe('Pride and Prejudice');
  });

  test('names a wrong check digit', async () => {
    await expect(findTitleByIsbn('9780679783269')).rejects.toThrow(
      'check digit',
    );
  });

  test('returns the book that another member added with that ISBN', async () => {
    await addBook(owner, { title: 'Salt', authors, isbn13: '9780306406157' });

    expect(await findTitleByIsbn('9780306406157')).toBe('Salt');
  });

  test('omits a book that is only held privately', async () => {
    const isbn13 = '9780804429573';
    await addBook(owner, { title: 'Secret', authors, isbn13 }, 'pile', {
      isPrivate: true,
    });

    expect(await findTitleByIsbn(isbn13)).toBeNull();
  });

  test('returns a public book whose ISBN a private book had first', async () => {
    const isbn13 = '9791090636071';
    await addBook(owner, { title: 'Code Name', authors, isbn13 }, 'pile', {
      isPrivate: true,
    });

    await addBook(searcher, { title: 'Real Name', authors, isbn13 });

    expect(await findTitleByIsbn(isbn13)).toBe('Real Name');
  });
});
