import { expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import {
  sendMessage,
  toRoomChannel,
} from '../../../../test/support/chat-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  fetchWheel,
  toBookReference,
} from '../../../../test/support/wheel-helpers';
import { listDuplicatePairs } from '../books/duplicate-pairs';

const server = await startSharedServer();

async function createRoomWriter(title) {
  const member = await server.createMember();
  const { entryId, bookId } = await addBook(member, title);
  await sendMessage(member, toRoomChannel(bookId), 'What an ending.');
  return { member, entryId, bookId };
}

async function fetchShelfBook(member) {
  return (await fetchWheel(member)).shelf[0].book;
}

test('a title corrected to another work leaves the book of its unchanged ISBN', async () => {
  const member = await server.createMember();
  const book = {
    title: 'Pride and Prejudice',
    authors: ['Jane Austen'],
    isbn13: '9780679783268',
  };
  const { entryId } = await addBook(member, book);

  await sendChanges(member, [
    { type: 'editBook', entryId, book: { ...book, title: 'Persuasion' } },
  ]);

  expect((await fetchShelfBook(member)).workKey).toBe('austen-persuasion');
});

test('correcting a slip keeps the room that the member has written in', async () => {
  const { member, entryId, bookId } = await createRoomWriter('Glas Harbour');

  await sendChanges(member, [
    { type: 'editBook', entryId, book: toBookReference('Glass Harbour') },
  ]);

  expect(await fetchShelfBook(member)).toMatchObject({
    id: bookId,
    title: 'Glass Harbour',
  });
});

test('a book made public again keeps its room, and a copy made meanwhile goes to an admin', async () => {
  const { member, entryId, bookId } = await createRoomWriter('Night Ferry');
  await sendChanges(member, [{ type: 'setPrivacy', entryId, isPrivate: true }]);
  const copy = await addBook(await server.createMember(), 'Night Ferry');

  await sendChanges(member, [
    { type: 'setPrivacy', entryId, isPrivate: false },
  ]);

  expect((await fetchShelfBook(member)).id).toBe(bookId);
  expect(await listDuplicatePairs(server.context.database)).toMatchObject([
    { target: { book: { id: bookId } }, source: { book: { id: copy.bookId } } },
  ]);
});
