import { expect, test } from 'vitest';
import { sendChanges, sendSyncRequest } from '../../../../dev/wheel-client';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';
import { mergeWheelEntries } from './merge-wheel-entries';

const server = await startSharedServer();
const { database } = server.context;

function mergeBooks(source, target, mergeDatabase = database) {
  return mergeDatabase.transaction().execute((transaction) =>
    mergeWheelEntries(transaction, {
      sourceBookId: source.bookId,
      targetBookId: target.bookId,
      now: new Date(),
    }),
  );
}

test('a holder of the source book receives the target book in the next delta', async () => {
  const member = await server.createMember();
  const source = await addBook(member, 'Ash');
  const target = await addBook(await server.createMember(), 'Fern');
  const { cursor } = await sendSyncRequest(member);

  await mergeBooks(source, target);

  const { entries } = await sendSyncRequest(member, { cursor });
  expect(entries).toMatchObject([
    { book: { id: target.bookId, title: 'Ash' } },
  ]);
});

test('a holder of both books keeps the further state, the five slot and both notes', async () => {
  const member = await server.createMember();
  const source = await addBook(member, 'Ash', 'shelf', {
    note: 'Loved it',
    isInFive: true,
  });
  const target = await addBook(member, 'Fern', 'pile', { note: 'From Mum' });

  await mergeBooks(source, target);

  expect((await sendSyncRequest(member)).entries).toMatchObject([
    {
      book: { id: target.bookId },
      state: 'shelf',
      fiveSlot: 1,
      note: 'Loved it\n\nFrom Mum',
    },
  ]);
});

test('a merged entry is private if either entry was', async () => {
  const member = await server.createMember();
  const source = await addBook(member, 'Ash', 'pile', { isPrivate: true });
  const target = await addBook(member, 'Fern', 'shelf', { isInFive: true });

  await mergeBooks(source, target);

  const { entries } = await sendSyncRequest(member);
  expect(entries).toMatchObject([{ isPrivate: true, fiveSlot: null }]);
});

test('a shared note joined with a private one is not shared', async () => {
  const member = await server.createMember();
  const source = await addBook(member, 'Ash', 'pile', { note: 'Secret' });
  const target = await addBook(member, 'Fern', 'shelf', {
    note: 'Open',
    isNoteShared: true,
  });

  await mergeBooks(source, target);

  const { entries } = await sendSyncRequest(member);
  expect(entries).toMatchObject([{ isNoteShared: false }]);
});

test('a queued edit of the dropped entry applies to the merged entry', async () => {
  const member = await server.createMember();
  const source = await addBook(member, 'Ash', 'pile');
  const target = await addBook(member, 'Fern', 'shelf');
  await mergeBooks(source, target);

  await sendChanges(member, [
    { type: 'setPrivacy', entryId: source.entryId, isPrivate: true },
  ]);

  const { entries } = await sendSyncRequest(member);
  expect(entries).toMatchObject([{ id: target.entryId, isPrivate: true }]);
});

test('a member who shelved both books is left with one shelf event', async () => {
  const member = await server.createMember();
  const source = await addBook(member, 'Ash');
  const target = await addBook(member, 'Fern');

  await mergeBooks(source, target);

  const events = await database
    .selectFrom('shelf_event')
    .select('book_id')
    .where('member_id', '=', member.id)
    .execute();
  expect(events).toEqual([{ book_id: target.bookId }]);
});

test.each([
  [{}, 'combined'],
  [{ isInFive: true }, 'fiveSlotEmptied'],
  [{ isPrivate: true }, 'madePrivateAndLeftFive'],
])(
  'merging %o into a book of the five leaves the notice %s',
  async (options, mergeNotice) => {
    const member = await server.createMember();
    const source = await addBook(member, 'Ash', 'shelf', options);
    const target = await addBook(member, 'Fern', 'shelf', { isInFive: true });

    await mergeBooks(source, target);

    expect((await sendSyncRequest(member)).entries).toMatchObject([
      { mergeNotice },
    ]);
  },
);

test('a joined note that exceeds the limit can still be hidden', async () => {
  const member = await server.createMember();
  const source = await addBook(member, 'Ash', 'shelf', {
    note: 'a'.repeat(900),
    isNoteShared: true,
  });
  const target = await addBook(member, 'Fern', 'shelf', {
    note: 'b'.repeat(900),
    isNoteShared: true,
  });
  await mergeBooks(source, target);
  const [{ id: entryId, note }] = (await sendSyncRequest(member)).entries;

  await sendChanges(member, [
    {
      type: 'setNote',
      entryId,
      note,
      expectedNote: note,
      isNoteShared: false,
      wasShared: true,
    },
  ]);

  expect((await sendSyncRequest(member)).entries).toMatchObject([
    { note, isNoteShared: false },
  ]);
});

test('a book whose only entry becomes private is no longer searchable', async () => {
  const member = await server.createMember();
  const source = await addBook(member, 'Hazel', 'pile', { isPrivate: true });
  const target = await addBook(member, 'Juniper', 'shelf');

  await mergeBooks(source, target);

  const book = await database
    .selectFrom('book')
    .select('search_vector')
    .where('id', '=', target.bookId)
    .executeTakeFirst();
  expect(book).toEqual({ search_vector: '' });
});

test('a merge scans the visible entries once, however many members hold both books', async () => {
  const [first, second] = [
    await server.createMember(),
    await server.createMember(),
  ];
  const source = await addBook(first, 'Larch');
  const target = await addBook(first, 'Maple');
  await addBook(second, 'Larch');
  await addBook(second, 'Maple');
  const queries = [];
  const recordingDatabase = database.withPlugin({
    transformQuery({ node }) {
      queries.push(JSON.stringify(node));
      return node;
    },
    transformResult: async ({ result }) => result,
  });

  await mergeBooks(source, target, recordingDatabase);

  const scans = queries.filter((query) => query.includes('visible_entry'));
  expect(scans).toHaveLength(1);
});
