import { expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import {
  exportBooks,
  importCsv,
} from '../../../../test/support/imports-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../test/support/test-server';
import {
  addBook,
  addBooks,
  fetchWheel,
  listTitles,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const owner = await server.createMember();

const pileEntries = await addBooks(
  owner,
  ['=SUM(A1)', "'Tis Pity", "'=both", '1985', '"Quoted", title'],
  'pile',
);
await sendChanges(owner, [
  { type: 'reorderPile', entryId: pileEntries[3].entryId, direction: 'front' },
]);
await addBook(
  owner,
  { title: '채식주의자의 밤', authors: ['@han', 'King, Jr.'] },
  'reading',
  { startedOn: '2024-05-01' },
);
await addBook(owner, { title: 'Emma', authors: ['Jane Austen'] }, 'shelf', {
  finishedOn: '2024-03',
  note: '=cmd\nsecond line',
});
await addBook(owner, { title: 'Anonymous Verses', authors: [] }, 'shelf', {
  finishedOn: '2023-01-02',
});
await addBook(
  owner,
  { title: 'Secret Diary', authors: ['Ann Other'], isbn13: '9791000000015' },
  'shelf',
  { isPrivate: true },
);

const [csv] = await exportBooks(owner);

async function listPortableFields(member) {
  const { pile, reading, shelf } = await fetchWheel(member);
  return [...pile, ...reading, ...shelf].map(
    ({ book, state, startedOn, finishedOn, isPrivate }) => ({
      book: { ...book, id: null },
      state,
      startedOn,
      finishedOn,
      isPrivate,
    }),
  );
}

test("the header has Goodreads' column names, then this app's", () => {
  expect(csv.split('\r\n')[0]).toBe(
    '\uFEFFTitle,Author,Additional Authors,ISBN13,My Rating,Number of Pages,Original Publication Year,Date Read,Date Added,Bookshelves,Bookshelves with positions,Exclusive Shelf,My Review,Spoiler,Private Notes,Read Count,Date Started,All Authors,Series,Series Number,Reads,Percent Read,Current Page,Review Shown,Note Shown,Privacy,Five,Book Chosen By Me,Book Lovers Id',
  );
});

test.each([
  ['a formula in a title', "\r\n'=SUM(A1),"],
  ['a formula in an author', ",'@han,"],
  ['a formula in a note with a line break', `,"'=cmd\nsecond line",`],
  ['a numeric title', "\r\n'1985,"],
  ['an ISBN', ',979-1000000015,'],
])('%s is written as text', (_description, expectedCell) => {
  expect(csv).toContain(expectedCell);
});

test('importing the export into a new account restores the titles in pile order', async () => {
  const member = await server.createMember();

  await importCsv(member, [csv]);

  expect(listTitles((await fetchWheel(member)).pile)).toEqual([
    '1985',
    '=SUM(A1)',
    "'Tis Pity",
    "'=both",
    '"Quoted", title',
  ]);
});

test.each([
  ['the same server', () => server],
  ['another server', startIsolatedServer],
])(
  'importing the export on %s gives the same wheel',
  async (_description, getServer) => {
    const member = await (await getServer()).createMember();

    const result = await importCsv(member, [csv]);

    expect(result).toMatchObject({ formatId: 'book-lovers', addedCount: 9 });
    expect(await listPortableFields(member)).toEqual(
      await listPortableFields(owner),
    );
  },
);

test('importing the export into its own account adds nothing', async () => {
  expect(await importCsv(owner, [csv])).toMatchObject({
    addedCount: 0,
    skippedCount: 9,
  });
});

test("the first release's export imports with its note, its five and its reread", async () => {
  const member = await server.createMember();

  await importCsv(member, [
    '\uFEFFTitle,Author,Additional Authors,ISBN13,Original Publication Year,Date Read,Date Added,Bookshelves with positions,Exclusive Shelf,Private Notes,Date Started,All Authors,Privacy,Five,Book Lovers Id',
    "'1985,Ann Other,,979-1000000015,1978,2020/01,2026/01/05,,currently-reading,'=lent <b>,2026/02/01,Ann Other,public,2,7b0c1f0e-5d5c-4f6e-9a55-0d1f6f1f3a11",
  ]);

  expect((await fetchWheel(member)).reading).toMatchObject([
    {
      book: { title: '1985', isbn13: '9791000000015', year: 1978 },
      note: '=lent <b>',
      isNoteShared: false,
      fiveSlot: 2,
      reads: [
        { endedOn: '2020-01' },
        { startedOn: '2026-02-01', outcome: null },
      ],
    },
  ]);
});
