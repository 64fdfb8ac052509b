import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAdmin } from '../../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';
import { addBook } from '../../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const viewer = await server.createMember();

function fetchPage(bookKey: string, member = viewer) {
  return member.api.people.getBookPage.query({ bookKey });
}

test('a catalogue book that nobody holds has a page, by its work key', async () => {
  expect(await fetchPage('austen-emma')).toMatchObject({
    book: { title: 'Emma', authors: ['Jane Austen'] },
    isMemberMade: false,
    rating: null,
  });
});

test('the rating averages the members who gave one', async () => {
  const { bookId } = await addBook(viewer, 'Ash', 'shelf', { rating: 5 });
  await addBook(await server.createMember(), 'Ash', 'shelf', { rating: 3.5 });
  await addBook(await server.createMember(), 'Ash');

  expect((await fetchPage(bookId)).rating).toEqual({ average: 4.25, count: 2 });
});

test('a private book has a page for its holder, in their wording', async () => {
  const owner = await server.createMember();
  const { bookId } = await addBook(owner, 'Birch (a gift)', 'shelf', {
    isPrivate: true,
  });

  expect((await fetchPage(bookId, owner)).book.title).toBe('Birch (a gift)');
});

test('a private book looks like a missing one to anyone else', async () => {
  const { bookId } = await addBook(
    await server.createMember(),
    'Cedar',
    'shelf',
    { isPrivate: true },
  );

  for (const bookKey of [bookId, randomUUID(), 'no-such-work']) {
    await expect(fetchPage(bookKey)).rejects.toThrow(
      "This book isn't available.",
    );
  }
});

test("a merged book's link opens the book that it became", async () => {
  const source = await addBook(viewer, 'Elm');
  const target = await addBook(await server.createMember(), 'Elm Tree');
  const admin = await createAdmin(server);

  await admin.api.moderation.mergeBooks.mutate({
    sourceBookId: source.bookId,
    targetBookId: target.bookId,
  });

  expect((await fetchPage(source.bookId)).book.id).toBe(target.bookId);
});
