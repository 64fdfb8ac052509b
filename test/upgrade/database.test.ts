import { afterAll, expect, test } from 'vitest';
import { createHttpClient } from '../../dev/member-client';
import { sendSyncRequest } from '../../dev/wheel-client';
import { fetchBodies, toRoomChannel } from '../support/chat-helpers';
import { addBook, fetchWheel, listTitles } from '../support/wheel-helpers';
import {
  openReleasedDevice,
  startUpgradedServer,
} from './support/first-release';

const server = await startUpgradedServer(afterAll);
const { token, member } = await openReleasedDevice();
const ada = { id: member.id, api: createHttpClient(server.url, token) };
const { entries } = await sendSyncRequest(ada);
const findEntry = (title) =>
  entries.find(({ book }) => book.title.startsWith(title));

test('a wheel keeps its books, their order and the five', async () => {
  const { pile, reading, shelf, five } = await fetchWheel(ada);

  expect([pile, reading, shelf, five].map(listTitles)).toEqual([
    ['Middlemarch', 'Kindred', 'Emma'],
    ['Stoner', 'Piranesi'],
    [
      'Jane Eyre',
      'The Salt Meadows',
      'Low Water',
      'After the Split (from the divorce lawyer)',
    ],
    ['Jane Eyre', null, null, null, null],
  ]);
});

test('dates become reads, and quarters become percentages', async () => {
  expect(
    ['Jane Eyre', 'Stoner', 'Emma', 'Piranesi', 'Kindred'].map(findEntry),
  ).toMatchObject([
    {
      note: 'A different book every time.',
      isNoteShared: true,
      progress: 100,
      reads: [
        { startedOn: '2026-02-20', endedOn: '2026-03-12', outcome: 'finished' },
      ],
    },
    {
      reads: [
        { startedOn: null, endedOn: '2019-05', outcome: 'finished' },
        { startedOn: '2027-01-03', endedOn: null, outcome: null },
      ],
    },
    {
      state: 'pile',
      reads: [{ startedOn: '2021-01-02', endedOn: '2021-02-03' }],
    },
    { progress: 50, reads: [{ startedOn: '2026-12-28', outcome: null }] },
    { note: 'From Kwame.', reads: [] },
  ]);
});

test("a sole holder keeps all of a member-made book's facts", async () => {
  expect(findEntry('Low Water').book).toMatchObject({
    title: 'Low Water',
    series: 'Tides',
    seriesNumber: 2,
    year: 2019,
    isbn13: '9780306406157',
  });
});

test('a book with several holders loses its remark', async () => {
  const book = await server.context.database
    .selectFrom('book')
    .select(['title', 'search_vector'])
    .where('id', '=', findEntry('The Salt Meadows').book.id)
    .executeTakeFirstOrThrow();

  expect(book.title).toBe('The Salt Meadows');
  expect(book.search_vector).not.toContain('gift');
});

test('a book that only a private entry holds matches nobody else', async () => {
  const ben = await server.createMember('Ben');

  const { bookId } = await addBook(ben, {
    title: 'After the Split',
    authors: ['Nora Vale'],
  });

  expect(bookId).not.toBe(findEntry('After the Split').book.id);
  expect(listTitles((await fetchWheel(ben)).shelf)).toEqual([
    'After the Split',
  ]);
});

test.each([
  ['catalogue', 'Jane Eyre', 'Charlotte Bronte'],
  ['member-made', 'Low Water', 'A. Lee'],
])('a public %s book still matches', async (_, title, author) => {
  const { bookId } = await addBook(await server.createMember(), {
    title,
    authors: [author],
  });

  expect(bookId).toBe(findEntry(title).book.id);
});

test('a room keeps its messages', async () => {
  const room = toRoomChannel(findEntry('Piranesi').book.id);

  expect(await fetchBodies(ada, room)).toEqual([
    'The statues!',
    'Wait until the Other explains.',
  ]);
});

test('a stored refusal becomes a code', async () => {
  const receipts = await server.context.database
    .selectFrom('wheel_receipt')
    .select('refusal')
    .where('refusal', 'is not', null)
    .execute();

  expect(receipts).toEqual([{ refusal: 'noteChanged' }]);
});
