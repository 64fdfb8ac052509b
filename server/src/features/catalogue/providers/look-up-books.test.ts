import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { startStubServer } from '../../../../../test/support/books-helpers';
import {
  createOpenLibraryConfig,
  type StubResponse,
} from '../../../../../test/support/stub-server';
import { startIsolatedServer } from '../../../../../test/support/test-server';
import { addBook, fetchWheel } from '../../../../../test/support/wheel-helpers';

const ISBN = '9780306406157';
const OPEN_LIBRARY_WORK = {
  key: '/works/OL7W',
  title: 'The Quill Harbour',
  author_name: ['Ann Lee'],
  first_publish_year: 1990,
  cover_i: 42,
};
const ISBNDB_EDITION = {
  title: 'Quill Meadow',
  isbn13: ISBN,
  authors: ['Bo Park'],
};
const NO_DOCUMENTS = { body: { docs: [] } };

async function startServers({
  openLibraryResponse = {
    body: { docs: [OPEN_LIBRARY_WORK] },
  } as StubResponse | null,
  isbndbResponse = { body: { books: [ISBNDB_EDITION] } } as StubResponse,
} = {}) {
  const openLibrary = await startStubServer(() => openLibraryResponse);
  const isbndb = await startStubServer(() => isbndbResponse);
  const server = await startIsolatedServer({
    config: {
      openLibrary: createOpenLibraryConfig(openLibrary.url),
      isbndb: { apiKey: 'test-key', baseUrl: isbndb.url },
    },
  });
  const member = await server.createMember();
  const api = member.api.catalogue;
  const searchBooks = (query = 'quill') =>
    api.searchExternalBooks.query({ query });
  const searchTitles = async (query?: string) =>
    (await searchBooks(query)).books.map((book) => book.title);
  return {
    server,
    member,
    api,
    openLibrary,
    isbndb,
    searchBooks,
    searchTitles,
  };
}

test('external catalogues are off without their config', async () => {
  const member = await (await startIsolatedServer()).createMember();

  expect(await member.api.catalogue.listExternalSources.query()).toEqual([]);
});

test('an ordinary search makes no external request', async () => {
  const { api, openLibrary, isbndb } = await startServers();

  await api.searchBooks.query({ query: 'quill' });

  expect([...openLibrary.requests, ...isbndb.requests]).toEqual([]);
});

describe('Open Library', () => {
  test('a result becomes a stored book with a cover on this server', async () => {
    const { api, searchBooks } = await startServers();

    await searchBooks();

    const books = await api.searchBooks.query({ query: 'quill harb' });
    expect(books).toMatchObject([
      {
        workKey: 'OL7W',
        title: 'The Quill Harbour',
        year: 1990,
        coverUrl: '/covers/42',
      },
    ]);
  });

  test('a result adopts the member-made book of that work', async () => {
    const { member, searchBooks } = await startServers();
    const { bookId } = await addBook(member, {
      title: 'quill harbour',
      authors: ['A. Lee'],
    });

    expect((await searchBooks()).books).toMatchObject([
      { id: bookId, year: 1990 },
    ]);
  });

  test('a request identifies the operator and holds no query syntax', async () => {
    const { openLibrary, searchBooks } = await startServers();

    await searchBooks('title:"Quill" OR -harbour*');

    const [request] = openLibrary.requests;
    expect(request?.url.searchParams.get('q')).toBe('title quill or harbour');
    expect(request?.headers['user-agent']).toBe(
      'BookLoversSocial/1.0 (ops@books.example)',
    );
  });

  test('an invalid document is skipped, and missing fields are tolerated', async () => {
    const docs = [
      { key: '/works/OL1W', title: 'Bad\0' },
      null,
      { key: '/works/OL2M', title: 'Bare' },
    ];
    const { searchTitles } = await startServers({
      openLibraryResponse: { body: { docs } },
    });

    expect(await searchTitles()).toEqual(['Bare']);
  });

  test('an unknown ISBN is requested once', async () => {
    const { api, openLibrary } = await startServers();

    await api.findBookByIsbn.query({ isbn13: ISBN });
    const book = await api.findBookByIsbn.query({ isbn13: ISBN });

    expect(book?.title).toBe('The Quill Harbour');
    expect(
      openLibrary.requests.map(({ url }) => url.searchParams.get('isbn')),
    ).toEqual([ISBN]);
  });

  test("each scan of a translation offers the edition's title, for the work's book", async () => {
    const work = {
      key: '/works/OL8W',
      title: 'Pride and Prejudice',
      author_name: ['Jane Austen'],
      editions: {
        numFound: 1,
        docs: [{ key: '/books/OL9M', title: 'Stolz und Urteil' }],
      },
    };
    const { api } = await startServers({
      openLibraryResponse: { body: { docs: [work] } },
    });
    const expected = {
      title: 'Stolz und Urteil',
      workKey: 'austen-pride-and-prejudice',
    };

    expect(await api.findBookByIsbn.query({ isbn13: ISBN })).toMatchObject(
      expected,
    );
    expect(await api.findBookByIsbn.query({ isbn13: ISBN })).toMatchObject(
      expected,
    );
  });

  test('a result that matches two held books lists them for an admin', async () => {
    const work = {
      ...OPEN_LIBRARY_WORK,
      editions: { docs: [{ title: 'Der Federhafen' }] },
    };
    const { server, member, searchBooks } = await startServers({
      openLibraryResponse: { body: { docs: [work] } },
    });
    for (const title of ['The Quill Harbour', 'Der Federhafen']) {
      await addBook(member, { title, authors: ['Ann Lee'] }, 'pile');
    }

    await searchBooks();

    expect((await fetchWheel(member)).pile).toHaveLength(2);
    expect(
      await server.context.database
        .selectFrom('duplicate_book_pair')
        .selectAll()
        .execute(),
    ).toHaveLength(1);
  });

  test("its book for an ISBN replaces a member's vote", async () => {
    const { member, api } = await startServers();
    await addBook(member, {
      title: 'Wrong Book',
      authors: ['Bo Ek'],
      isbn13: ISBN,
    });

    expect(await api.findBookByIsbn.query({ isbn13: ISBN })).toMatchObject({
      title: 'The Quill Harbour',
      isIsbnVerified: true,
    });
  });

  test('a failed ISBN look-up is an error, not an unknown ISBN', async () => {
    const { api } = await startServers({
      openLibraryResponse: { status: 500 },
      isbndbResponse: { status: 404 },
    });

    await expect(api.findBookByIsbn.query({ isbn13: ISBN })).rejects.toThrow(
      "didn't answer",
    );
  });

  test('a repeated search is cached until the entry expires', async () => {
    const { server, openLibrary, searchBooks } = await startServers();

    await searchBooks('quill');
    await searchBooks('QUILL');
    expect(openLibrary.requests).toHaveLength(1);

    server.clock.advanceTime(8 * millisecondsInDay);
    await searchBooks('quill');
    expect(openLibrary.requests).toHaveLength(2);
  });

  test('no request follows a 429 response', async () => {
    const { openLibrary, searchBooks } = await startServers({
      openLibraryResponse: { status: 429 },
    });

    await searchBooks('first');
    await searchBooks('second');

    expect(openLibrary.requests).toHaveLength(1);
  });
});

describe('ISBNdb', () => {
  test('is not asked when Open Library has a result', async () => {
    const { isbndb, searchBooks } = await startServers();

    await searchBooks();

    expect(isbndb.requests).toEqual([]);
  });

  test.each([
    ['has no result', NO_DOCUMENTS],
    ['fails', { status: 500 }],
    ['sends invalid JSON', { body: Buffer.from('<html>') }],
    ['times out', null],
    ['redirects', { status: 302, headers: { location: '/elsewhere' } }],
  ])('is asked when Open Library %s', async (_, openLibraryResponse) => {
    const { searchTitles } = await startServers({ openLibraryResponse });

    expect(await searchTitles()).toEqual(['Quill Meadow']);
  });

  test('looks up an ISBN with the API key', async () => {
    const { api, isbndb } = await startServers({
      openLibraryResponse: NO_DOCUMENTS,
      isbndbResponse: { body: { book: ISBNDB_EDITION } },
    });

    const book = await api.findBookByIsbn.query({ isbn13: ISBN });

    expect(book?.title).toBe('Quill Meadow');
    expect(isbndb.requests[0]?.url.pathname).toBe(`/book/${ISBN}`);
    expect(isbndb.requests[0]?.headers.authorization).toBe('test-key');
  });

  test.each([
    [404, false],
    [401, true],
  ])('status %i gives no books and hasFailed %s', async (status, hasFailed) => {
    const { searchBooks } = await startServers({
      openLibraryResponse: NO_DOCUMENTS,
      isbndbResponse: { status },
    });

    expect(await searchBooks()).toEqual({ books: [], hasFailed });
  });
});
