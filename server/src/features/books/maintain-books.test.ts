import { describe, expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import { readBookRow } from '../../../../test/support/books-helpers';
import {
  sendMessage,
  toRoomChannel,
} from '../../../../test/support/chat-helpers';
import { createAdmin } from '../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  createAddInput,
  removeEntry,
  toBookReference,
} from '../../../../test/support/wheel-helpers';
import { commitServerChange } from '../wheel/commit-changes';
import { lockBookTables } from './book-rows';
import { maintainSharedBooks } from './maintain-books';

const server = await startSharedServer();
const { database } = server.context;
const admin = await createAdmin(server);

/** Runs `task` while another transaction has added `title` and has yet to commit. */
async function runDuringStalledAdd(title, task) {
  const { id: memberId } = await server.createMember();
  return server.context.bulkDatabase
    .transaction()
    .execute(async (transaction) => {
      await lockBookTables(transaction);
      await commitServerChange(
        { transaction, memberId, now: new Date() },
        createAddInput(title),
      );
      return task();
    });
}

describe('a stalled writer', () => {
  test('lets another member add the same new book, and the pair goes to an admin', async () => {
    await runDuringStalledAdd('Slack Tide', () =>
      addBook(admin, 'The Slack Tide'),
    );

    await maintainSharedBooks(database);

    expect(await admin.api.books.listDuplicatePairs.query()).toMatchObject([
      {
        target: { book: { title: 'Slack Tide' } },
        source: { book: { title: 'The Slack Tide' }, holderCount: 1 },
      },
    ]);
  });

  test("lets another member change a book's wording, which the worker derives", async () => {
    const { entryId, bookId } = await addBook(admin, 'NEAP TIDE');
    await runDuringStalledAdd('Neap Tide', () => removeEntry(admin, entryId));

    await maintainSharedBooks(database);

    expect((await readBookRow(server, bookId)).title).toBe('Neap Tide');
  });
});

test('a dismissed pair is not listed again', async () => {
  await runDuringStalledAdd('Spring Tide', () => addBook(admin, 'Spring Tide'));
  await maintainSharedBooks(database);

  for (const {
    source,
    target,
  } of await admin.api.books.listDuplicatePairs.query()) {
    await admin.api.books.dismissDuplicatePair.mutate({
      bookIds: [source.book.id, target.book.id],
    });
  }

  expect(await admin.api.books.listDuplicatePairs.query()).toEqual([]);
});

describe('pruning', () => {
  async function isKeptByPruning(bookId) {
    await maintainSharedBooks(database);
    const rows = await database
      .selectFrom('book')
      .select('id')
      .where('id', '=', bookId)
      .execute();
    return rows.length === 1;
  }

  function editTitle(entryId, title) {
    return sendChanges(admin, [
      { type: 'editBook', entryId, book: toBookReference(title) },
    ]);
  }

  test('deletes the book that a corrected slip leaves behind', async () => {
    const { entryId, bookId } = await addBook(admin, 'The Hobit House');
    await editTitle(entryId, 'The Rabbit House');

    expect(await isKeptByPruning(bookId)).toBe(false);
  });

  test('keeps a book that has messages', async () => {
    const { entryId, bookId } = await addBook(admin, 'Talked About');
    await sendMessage(admin, toRoomChannel(bookId), 'Hello');
    await editTitle(entryId, 'Something Else');

    expect(await isKeptByPruning(bookId)).toBe(true);
  });

  test('keeps a private book', async () => {
    const { bookId } = await addBook(admin, 'My Diary', 'shelf', {
      isPrivate: true,
    });

    expect(await isKeptByPruning(bookId)).toBe(true);
  });

  test('keeps a book in "Recently removed"', async () => {
    const { entryId, bookId } = await addBook(admin, 'Second Thoughts');
    await removeEntry(admin, entryId);

    expect(await isKeptByPruning(bookId)).toBe(true);
  });
});

test("a deleted member's private book goes once its room has no message", async () => {
  const member = await server.createMember();
  const { bookId } = await addBook(member, 'My Own Memoir', 'shelf', {
    isPrivate: true,
  });
  const { id: messageId } = await sendMessage(
    member,
    toRoomChannel(bookId),
    'Note to self',
  );
  await member.api.chat.deleteMessage.mutate({ messageId });
  await member.api.members.deleteAccount.mutate({
    shouldEraseRoomMessages: false,
  });

  await maintainSharedBooks(database);

  expect(
    await database
      .selectFrom('book')
      .select('id')
      .where('id', '=', bookId)
      .execute(),
  ).toEqual([]);
});
