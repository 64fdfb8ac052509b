import { expect, test } from 'vitest';
import { readBookRow } from '../../../../test/support/books-helpers';
import {
  fetchBodies,
  sendMessage,
  toRoomChannel,
} from '../../../../test/support/chat-helpers';
import {
  createAdmin,
  fetchMatchNames,
} from '../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../test/support/test-server';
import { addBook, fetchWheel } from '../../../../test/support/wheel-helpers';

const SOURCE = {
  title: 'Salzwiesen',
  authors: ['Mara Lind'],
  isbn13: '9781234567897',
};
const TARGET = { title: 'The Salt Meadows', authors: ['Mara Lind'] };

async function createDuplicates() {
  const server = await startIsolatedServer();
  const admin = await createAdmin(server);
  const { bookId: sourceBookId } = await addBook(
    await server.createMember(),
    SOURCE,
    'pile',
  );
  const { bookId: targetBookId } = await addBook(admin, TARGET, 'pile');
  return {
    server,
    admin,
    ada: await server.createMember('Ada'),
    ben: await server.createMember('Ben'),
    sourceBookId,
    targetBookId,
    mergeBooks: () =>
      admin.api.moderation.mergeBooks.mutate({ sourceBookId, targetBookId }),
  };
}

test('the readers of two merged books find each other', async () => {
  const { ada, ben, mergeBooks } = await createDuplicates();
  await addBook(ada, SOURCE);
  await addBook(ben, TARGET);
  expect(await fetchMatchNames(ada)).toEqual([]);

  await mergeBooks();

  expect(await fetchMatchNames(ada)).toEqual(['Ben']);
});

test('a member who has both books keeps both notes', async () => {
  const { ada, mergeBooks } = await createDuplicates();
  await addBook(ada, SOURCE, 'pile', { note: 'Try the original.' });
  await addBook(ada, TARGET, 'shelf', { note: 'A fine translation.' });

  await mergeBooks();

  const { pile, shelf } = await fetchWheel(ada);
  expect(pile).toEqual([]);
  expect(shelf[0]?.note).toContain('Try the original.');
  expect(shelf[0]?.note).toContain('A fine translation.');
});

test('the target takes the slot of the source in a five', async () => {
  const { ada, targetBookId, mergeBooks } = await createDuplicates();
  await addBook(ada, SOURCE, 'shelf', { isInFive: true });

  await mergeBooks();

  const { five } = await fetchWheel(ada);
  expect(five[0].book).toMatchObject({ id: targetBookId, title: 'Salzwiesen' });
});

test('the target keeps its wording, although more members held the source', async () => {
  const { server, ada, targetBookId, mergeBooks } = await createDuplicates();
  await addBook(ada, SOURCE);

  await mergeBooks();

  expect((await readBookRow(server, targetBookId)).title).toBe(
    'The Salt Meadows',
  );
});

test("a device that still has the source's id adds the target", async () => {
  const { ada, sourceBookId, targetBookId, mergeBooks } =
    await createDuplicates();
  await mergeBooks();

  const { bookId } = await addBook(ada, {
    id: sourceBookId,
    title: 'Another Title',
    authors: [],
  });

  expect(bookId).toBe(targetBookId);
});

test("the target's room has the messages of both rooms", async () => {
  const { ada, targetBookId, mergeBooks } = await createDuplicates();
  for (const book of [SOURCE, TARGET]) {
    const { bookId } = await addBook(ada, book);
    await sendMessage(ada, toRoomChannel(bookId), `On ${book.title}`);
  }

  await mergeBooks();

  expect(await fetchBodies(ada, toRoomChannel(targetBookId))).toEqual([
    'On Salzwiesen',
    'On The Salt Meadows',
  ]);
});

test('adding the source after a merge adds the target', async () => {
  const { ada, targetBookId, mergeBooks } = await createDuplicates();

  await mergeBooks();

  expect((await addBook(ada, SOURCE)).bookId).toBe(targetBookId);
});

test('of two opposite concurrent merges, one succeeds and one is refused', async () => {
  const { admin, sourceBookId, targetBookId, mergeBooks } =
    await createDuplicates();

  const results = await Promise.allSettled([
    mergeBooks(),
    admin.api.moderation.mergeBooks.mutate({
      sourceBookId: targetBookId,
      targetBookId: sourceBookId,
    }),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'One of these books no longer exists.' } },
  ]);
});

test('a book cannot be merged into itself', async () => {
  const { admin, sourceBookId } = await createDuplicates();

  await expect(
    admin.api.moderation.mergeBooks.mutate({
      sourceBookId,
      targetBookId: sourceBookId.toUpperCase(),
    }),
  ).rejects.toThrow('Choose two different books.');
});

test('a merge that would overflow a note is refused', async () => {
  const { ada, admin, mergeBooks, targetBookId } = await createDuplicates();
  await addBook(ada, SOURCE, 'shelf', { note: 'a'.repeat(1000) });
  await addBook(ada, TARGET, 'shelf', { note: 'b'.repeat(1000) });
  const { bookId: sourceBookId } = await addBook(ada, 'Prés salés', 'shelf', {
    note: 'c',
  });
  await mergeBooks();

  await expect(
    admin.api.moderation.mergeBooks.mutate({ sourceBookId, targetBookId }),
  ).rejects.toThrow('too long to join, so nothing was merged');
});
