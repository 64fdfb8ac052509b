import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { readBookRow } from '../../../../../test/support/books-helpers';
import {
  createSearchResponse,
  HARBOUR,
  HARBOUR_ISBN,
  startLookupServer,
} from '../../../../../test/support/catalogue-lookups';
import { addBook, fetchWheel } from '../../../../../test/support/wheel-helpers';
import { parseDescription } from './lookup-requests';

test("a viewed book gains a cover, a page count and a work key, and keeps the member's title", async () => {
  const { member, viewBooks } = await startLookupServer();
  const { bookId } = await addBook(member, HARBOUR, 'pile');

  await viewBooks(member, [bookId]);

  expect((await fetchWheel(member)).pile[0]?.book).toMatchObject({
    title: 'Quill Harbour',
    coverUrl: '/covers/42',
    pageCount: 320,
    workKey: 'OL7W',
  });
});

test('books are asked for in batches, by ISBN and then by title, once each', async () => {
  const { member, viewBooks, listQueries } = await startLookupServer();
  const bookIds = [];
  for (const book of [
    { ...HARBOUR, isbn13: HARBOUR_ISBN },
    { title: 'Brine: A Novel', authors: ['Bo Ek'], isbn13: '9791000000015' },
    { title: 'Kelp" OR -foam', authors: ['J.N. Park'] },
  ]) {
    bookIds.push((await addBook(member, book)).bookId);
  }

  await viewBooks(member, bookIds);
  await viewBooks(member, bookIds);

  expect(listQueries()).toEqual([
    'isbn:(9780306406157 OR 9791000000015)',
    '(title:"brine" AND author:"ek") OR (title:"kelp or foam" AND author:"park")',
  ]);
});

test.each([
  ['title', { title: 'Another Book' }],
  ['author', { author_name: ['Bo Park'] }],
])('a result with the ISBN but another %s is ignored', async (_, fields) => {
  const { server, member, viewBooks } = await startLookupServer(() =>
    createSearchResponse(fields),
  );
  const { bookId } = await addBook(member, {
    ...HARBOUR,
    isbn13: HARBOUR_ISBN,
  });

  await viewBooks(member, [bookId]);

  expect(await readBookRow(server, bookId)).toMatchObject({
    cover_url: null,
    work_key: null,
  });
});

test('two held books of one work stay apart, and are listed for an admin', async () => {
  const { server, member, viewBooks } = await startLookupServer(() =>
    createSearchResponse({ editions: { docs: [{ title: 'Der Federhafen' }] } }),
  );
  const original = await addBook(member, HARBOUR, 'pile');
  const translation = await addBook(
    member,
    { ...HARBOUR, title: 'Der Federhafen' },
    'pile',
  );
  const bookIds = [original.bookId, translation.bookId];

  await viewBooks(member, bookIds);

  const pairs = await server.context.database
    .selectFrom('duplicate_book_pair')
    .select(['book_id', 'other_book_id'])
    .execute();
  expect(pairs.map(Object.values)).toEqual([bookIds.toSorted()]);
  expect((await fetchWheel(member)).pile.map(({ book }) => book.id)).toEqual(
    bookIds,
  );
});

test.each([
  ['refuses', { status: 403 }],
  ['redirects', { status: 302, headers: { location: '/elsewhere' } }],
  ['hangs', null],
  ['sends a web page', { body: Buffer.from('<html>') }],
])(
  'when Open Library %s, the book is asked for again only later',
  async (_, failure) => {
    let response = failure;
    const { server, member, viewBooks, listQueries } = await startLookupServer(
      () => response,
    );
    const { bookId } = await addBook(member, HARBOUR);
    await viewBooks(member, [bookId]);
    await viewBooks(member, [bookId]);
    expect(listQueries()).toHaveLength(1);

    response = createSearchResponse({});
    server.clock.advanceTime(millisecondsInHour);
    await viewBooks(member, [bookId]);

    expect((await readBookRow(server, bookId)).cover_url).toBe('/covers/42');
  },
);

test('a look-up waits while a search holds the next request slot', async () => {
  const { server, member, listQueries } = await startLookupServer();
  const { bookId } = await addBook(member, HARBOUR);
  await server.context.database
    .insertInto('external_rate_limit')
    .values({
      source: 'openlibrary',
      last_slot_at: new Date(server.clock.now().getTime() + millisecondsInHour),
    })
    .execute();

  const result = await member.api.catalogue.lookUpBookDetails.mutate({
    bookIds: [bookId],
  });

  expect(result).toEqual({ updatedCount: 0, hasMore: true });
  expect(listQueries()).toEqual([]);
});

describe('a description', () => {
  test("is fetched for a book's page", async () => {
    const { server, member, viewBooks } = await startLookupServer((url) =>
      url.pathname === '/works/OL7W.json'
        ? { body: { description: 'A port in winter.' } }
        : createSearchResponse({}),
    );
    const { bookId } = await addBook(member, HARBOUR);

    await viewBooks(member, [bookId], true);

    expect((await readBookRow(server, bookId)).description).toBe(
      'A port in winter.',
    );
  });

  test.each([
    [{ type: '/type/text', value: 'One.\r\n\r\nTwo.' }, 'One.\n\nTwo.'],
    ['*Salt* is a [novel](https://books.example).', 'Salt is a novel.'],
    ['A port. ([source][1])\r\n\r\n[1]: https://books.example', 'A port.'],
    ['A port.\r\n----------\r\nAlso contained in:', 'A port.'],
    ['Bad\0 byte', 'Bad\uFFFD byte'],
    [undefined, null],
  ])('%j becomes %j', (description, expectedText) => {
    expect(parseDescription({ description })).toBe(expectedText);
  });
});
