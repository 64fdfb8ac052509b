import { describe, expect, test } from 'vitest';
import { sendChanges, sendSyncRequest } from '../../../../dev/wheel-client';
import {
  readBookRow,
  shelveReferences,
} from '../../../../test/support/books-helpers';
import { createAdmin } from '../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  createChange,
  getEntry,
  removeEntry,
  toBookReference,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const ada = await server.createMember();
const ben = await server.createMember();
const cleo = await createAdmin(server);

async function getSharedTitle(bookId) {
  return (await readBookRow(server, bookId)).title;
}

/** Returns the entry's book after `edit`. */
async function editEntry(member, { entryId }, edit) {
  await sendChanges(member, [{ entryId, ...edit }]);
  return (await getEntry(member, entryId)).book;
}

function editTitle(member, ids, title) {
  return editEntry(member, ids, {
    type: 'editBook',
    book: toBookReference(title),
  });
}

describe('the shared wording', () => {
  test("never comes from another member's private entry", async () => {
    await addBook(ada, 'After the Split (from the divorce lawyer)', 'shelf', {
      isPrivate: true,
    });

    const { entryId, bookId } = await addBook(ben, 'after the split');

    expect((await getEntry(ben, entryId)).book.title).toBe('after the split');
    expect(await getSharedTitle(bookId)).toBe('after the split');
  });

  test('has no remark, which only its writer sees', async () => {
    const { entryId, bookId } = await addBook(
      ada,
      'Glint (a gift from Sam) (Plated Prisoner, #2)',
    );

    expect((await getEntry(ada, entryId)).book.title).toBe(
      'Glint (a gift from Sam)',
    );
    expect(await readBookRow(server, bookId)).toMatchObject({
      title: 'Glint',
      series: 'Plated Prisoner',
      series_number: 2,
    });
  });

  test('is the commonest, not the first', async () => {
    const { bookId } = await addBook(ada, 'the razors ledge');
    await addBook(ben, "The Razor's Ledge");

    await shelveReferences(server, [toBookReference("The Razor's Ledge")]);

    expect(await getSharedTitle(bookId)).toBe("The Razor's Ledge");
  });

  test.each([
    [
      'Hidden',
      (member, entryId) =>
        sendChanges(member, [{ type: 'setPrivacy', entryId, isPrivate: true }]),
    ],
    [
      'Stopped',
      (member, entryId) =>
        sendChanges(member, [{ type: 'stopReading', entryId }]),
    ],
    ['Removed', removeEntry],
    [
      'Suspended',
      (member) =>
        cleo.api.moderation.suspendMember.mutate({ memberId: member.id }),
    ],
    [
      'Deleted',
      (member) =>
        member.api.members.deleteAccount.mutate({
          shouldEraseRoomMessages: false,
        }),
    ],
  ])(
    'stops coming from an entry that is no longer visible: %s',
    async (title, hideEntry) => {
      const member = await server.createMember();
      const { entryId, bookId } = await addBook(
        member,
        title.toUpperCase(),
        'reading',
      );
      await addBook(ben, title);

      await hideEntry(member, entryId);

      expect(await getSharedTitle(bookId)).toBe(title);
    },
  );
});

describe("an entry's book", () => {
  test('is not united with others by a vague record', async () => {
    const toPoems = (author) => ({
      title: 'Selected Poems',
      authors: [author],
    });
    await addBook(ada, toPoems('Thomas'));

    const bookIds = await shelveReferences(
      server,
      ['Dylan Thomas', 'Edward Thomas', 'R. S. Thomas'].map(toPoems),
    );

    expect(new Set(bookIds).size).toBe(3);
  });

  test('is not shared by two writers who both fit a surname', async () => {
    await addBook(ada, { title: 'Quay Lights', authors: ['Lee'] });
    const first = await addBook(ben, {
      title: 'Quay Lights',
      authors: ['Ann Lee'],
    });

    const second = await addBook(cleo, {
      title: 'Quay Lights',
      authors: ['Bo Lee'],
    });

    expect(second.bookId).not.toBe(first.bookId);
  });

  test('can be a public one, although the entry is private', async () => {
    const { bookId } = await addBook(ada, 'Open Water');

    expect(
      (await addBook(ben, 'open water', 'shelf', { isPrivate: true })).bookId,
    ).toBe(bookId);
  });

  test('is derived again when the entry is made public', async () => {
    const ids = await addBook(ada, 'Night Ferry', 'shelf', { isPrivate: true });
    const { bookId } = await addBook(ben, 'The Night Ferry');

    const book = await editEntry(ada, ids, {
      type: 'setPrivacy',
      isPrivate: false,
    });

    expect(book).toMatchObject({ id: bookId, title: 'Night Ferry' });
  });

  test('stays, with its room, when a sole holder makes it public', async () => {
    const ids = await addBook(ada, 'Day Ferry', 'shelf', { isPrivate: true });

    const book = await editEntry(ada, ids, {
      type: 'setPrivacy',
      isPrivate: false,
    });

    expect(book.id).toBe(ids.bookId);
  });

  test('is derived again when a slip in the title is corrected', async () => {
    const { bookId } = await addBook(ben, 'The Orchard Wall');
    const ids = await addBook(ada, 'The Orhcard Wall');

    expect(await editTitle(ada, ids, 'Orchard Wall')).toMatchObject({
      id: bookId,
      title: 'Orchard Wall',
    });
  });

  test('is unchanged if the correction is already on the wheel', async () => {
    const original = await addBook(ada, 'Winter Quarters');
    const { entryId } = await addBook(ada, 'Wintre Quarters');
    const changes = [
      createChange({
        type: 'editBook',
        entryId,
        book: toBookReference('Winter Quarters'),
      }),
    ];

    const { receipts } = await sendSyncRequest(ada, { changes });

    expect(receipts).toMatchObject([
      { refusal: 'duplicateBook', duplicateEntryId: original.entryId },
    ]);
    expect((await getEntry(ada, entryId)).book.title).toBe('Wintre Quarters');
  });

  test('stays separate through later edits, once the member has said so', async () => {
    await addBook(ben, 'Home Ground');
    const ids = await addBook(ada, 'Home Ground');
    const separateBook = await editEntry(ada, ids, { type: 'separateBook' });

    const book = await editTitle(ada, ids, 'The Home Ground');

    expect(separateBook.id).not.toBe(ids.bookId);
    expect(book.id).toBe(separateBook.id);
  });

  test('stays the chosen one through later edits', async () => {
    const { bookId } = await addBook(ben, 'The Long Field');
    const ids = await addBook(ada, 'Das lange Feld');
    await editEntry(ada, ids, {
      type: 'chooseBook',
      book: { ...toBookReference('The Long Field'), id: bookId },
    });

    const book = await editTitle(ada, ids, 'Das lange Feld');

    expect(book.id).toBe(bookId);
    expect(await getSharedTitle(bookId)).toBe('The Long Field');
  });

  test('reaches an open wheel again when it gains a cover', async () => {
    const { bookId } = await addBook(ada, 'Plain Boards');
    const { cursor } = await sendSyncRequest(ada);
    await server.context.database
      .updateTable('book')
      .set({ cover_url: '/covers/1' })
      .where('id', '=', bookId)
      .execute();

    const reply = await sendSyncRequest(ada, { cursor });

    expect(reply.entries).toMatchObject([{ book: { coverUrl: '/covers/1' } }]);
    expect(
      (await sendSyncRequest(ada, { cursor: reply.cursor })).entries,
    ).toEqual([]);
  });
});
