import { expect, test } from 'vitest';
import { sendChanges } from '../../../../../dev/wheel-client';
import { createNumberedTitles } from '../../../../../test/support/imports-helpers';
import {
  createAdmin,
  createRater,
  createReader,
  createSoloBook,
} from '../../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../../test/support/test-server';
import {
  addBook,
  addBooks,
  listTitles,
} from '../../../../../test/support/wheel-helpers';

function fetchSuggestions(viewer) {
  return viewer.api.people.listSuggestions.query();
}

/** Leaves out the catalogue's books, which fill the list on a small server. */
async function fetchReadersPicks(viewer) {
  const { newAuthors } = await fetchSuggestions(viewer);
  return newAuthors.filter(({ reason }) => reason.kind === 'readers');
}

/** Ben shares the viewer's favourite, and loves Birch. */
async function createPair() {
  const server = await startIsolatedServer();
  const viewer = await createRater(server, 'Viewer', { Ash: 5 });
  const ben = await createRater(server, 'Ben', { Ash: 5, Birch: 5 });
  return { server, viewer, ben };
}

test('a suggestion names the readers who loved it, and a shared book', async () => {
  const { server, viewer } = await createPair();
  await createRater(server, 'Lukewarm', { Ash: 5, Birch: 3 });

  expect(await fetchReadersPicks(viewer)).toMatchObject([
    {
      book: { title: 'Birch' },
      reason: {
        endorsement: 'loved',
        members: [{ displayName: 'Ben' }],
        memberCount: 1,
        sharedTitle: 'Ash',
      },
    },
  ]);
});

test('a book that similar readers disliked is not suggested', async () => {
  const { viewer, ben } = await createPair();
  await addBook(ben, createSoloBook('Cedar'), 'shelf', { rating: 2.5 });

  expect(listTitles(await fetchReadersPicks(viewer))).toEqual(['Birch']);
});

test('a reader of opposite taste suggests nothing', async () => {
  const { server, viewer } = await createPair();
  await createRater(server, 'Opposite', { Ash: 1, Cedar: 5 });

  expect(listTitles(await fetchReadersPicks(viewer))).toEqual(['Birch']);
});

test('members who rate nothing still get and give suggestions', async () => {
  const server = await startIsolatedServer();
  const viewer = await createRater(server, 'Viewer', { Ash: 0 });
  await createRater(server, 'Ben', { Ash: 0, Birch: 0 });

  expect(await fetchReadersPicks(viewer)).toMatchObject([
    { book: { title: 'Birch' }, reason: { endorsement: 'read' } },
  ]);
});

test("each author is suggested once, and none from the viewer's wheel", async () => {
  const { viewer, ben } = await createPair();
  const sequels = [
    { ...createSoloBook('Ash'), title: 'Embers' },
    { ...createSoloBook('Birch'), title: 'Bark' },
  ];
  await addBooks(ben, sequels, 'shelf', { rating: 4 });

  expect(listTitles(await fetchReadersPicks(viewer))).toEqual(['Birch']);
});

test("an author with sixty loved books does not hide another's one", async () => {
  const { viewer, ben } = await createPair();
  const books = createNumberedTitles('Tale', 60).map((title) => ({
    title,
    authors: ['Pat Prolific'],
  }));
  await addBooks(ben, books, 'shelf', { rating: 5 });
  await addBook(ben, createSoloBook('Cedar'), 'shelf', { rating: 2.75 });
  await addBooks(
    ben,
    createNumberedTitles('Cone', 24).map((title) => ({
      ...createSoloBook('Cedar'),
      title,
    })),
    'shelf',
    { rating: 1 },
  );

  expect(listTitles(await fetchReadersPicks(viewer))).toEqual([
    'Birch',
    expect.stringContaining('Tale'),
    'Cedar',
  ]);
});

test('a book with a co-author whom the viewer has read is not suggested', async () => {
  const { viewer, ben } = await createPair();
  const authors = ['Nia Newcomer', ...createSoloBook('Ash').authors];
  await addBook(ben, { title: 'Duet', authors }, 'shelf', { rating: 5 });

  expect(listTitles(await fetchReadersPicks(viewer))).toEqual(['Birch']);
});

test.each(['shelf', 'pile'])(
  "the co-author of a book on the viewer's %s is not new",
  async (state) => {
    const { viewer } = await createPair();
    const authors = ['Nia Newcomer', ...createSoloBook('Birch').authors];
    await addBook(viewer, { title: 'Duet', authors }, state);

    expect(await fetchReadersPicks(viewer)).toEqual([]);
  },
);

test('a book on the pile is a best bet, and not a new suggestion', async () => {
  const { viewer } = await createPair();
  await addBooks(viewer, ['Unread', 'Birch'].map(createSoloBook), 'pile');

  const { newAuthors, pileBets } = await fetchSuggestions(viewer);

  expect(listTitles(pileBets)).toEqual(['Birch']);
  expect(listTitles(newAuthors)).not.toContain('Birch');
});

test("a private book counts for its owner's own suggestions", async () => {
  const { server } = await createPair();
  const owner = await server.createMember();
  await addBook(owner, createSoloBook('Ash'), 'shelf', { isPrivate: true });

  expect(await fetchReadersPicks(owner)).toMatchObject([
    { book: { title: 'Birch' }, reason: { sharedTitle: null } },
  ]);
});

test('a stopped book counts against its fans', async () => {
  const { server, viewer } = await createPair();
  await createRater(server, 'Fan', { Ash: 2.5, Dull: 5, Cedar: 5 });
  expect(listTitles(await fetchReadersPicks(viewer))).toContain('Cedar');
  const { entryId } = await addBook(viewer, createSoloBook('Dull'), 'reading');

  await sendChanges(viewer, [{ type: 'stopReading', entryId }]);

  expect(listTitles(await fetchReadersPicks(viewer))).toEqual(['Birch']);
});

test('a dismissed book returns only when it is restored', async () => {
  const { viewer } = await createPair();
  const [{ book }] = await fetchReadersPicks(viewer);
  const input = { bookId: book.id };

  // A lost reply makes the member send it twice.
  await viewer.api.people.dismissSuggestion.mutate(input);
  await viewer.api.people.dismissSuggestion.mutate(input);
  expect(await fetchReadersPicks(viewer)).toEqual([]);

  await viewer.api.people.restoreSuggestion.mutate(input);
  expect(listTitles(await fetchReadersPicks(viewer))).toEqual(['Birch']);
});

test('a dismissal follows its book through a merge', async () => {
  const { server, viewer } = await createPair();
  const admin = await createAdmin(server);
  const target = await addBook(admin, createSoloBook('Silver'));
  const [{ book }] = await fetchReadersPicks(viewer);
  await viewer.api.people.dismissSuggestion.mutate({ bookId: book.id });

  await admin.api.moderation.mergeBooks.mutate({
    sourceBookId: book.id,
    targetBookId: target.bookId,
  });

  expect(await fetchReadersPicks(viewer)).toEqual([]);
});

test('the first member gets ten authors by genre, and more by their own', async () => {
  const viewer = await (await startIsolatedServer()).createMember();
  await addBook(viewer, { title: 'Emma', authors: ['Jane Austen'] });

  const { newAuthors, byKnownAuthors } = await fetchSuggestions(viewer);

  const authors = new Set(newAuthors.map(({ book }) => book.authors[0]));
  expect(authors.size).toBe(10);
  expect(authors).not.toContain('Jane Austen');
  expect(newAuthors[0].reason).toEqual({ kind: 'genre', ownTitle: 'Emma' });
  expect(byKnownAuthors).toMatchObject([
    { book: { authors: ['Jane Austen'] }, reason: { kind: 'author' } },
  ]);
});

test("another member's copy of the viewer's private book is not suggested", async () => {
  const server = await startIsolatedServer();
  const viewer = await server.createMember();
  await addBook(viewer, 'Ash', 'shelf', { isPrivate: true });
  await createReader(server, 'Ben', ['Ash']);

  expect((await fetchSuggestions(viewer)).byKnownAuthors).toEqual([]);
});
