import { describe, expect, test } from 'vitest';
import {
  createSearchResponse,
  HARBOUR,
  HARBOUR_ISBN,
  startLookupServer,
} from '../support/catalogue-lookups';
import {
  addBook,
  fetchWheel,
  removeEntry,
  tryChanges,
} from '../support/wheel-helpers';

const BOOK = { ...HARBOUR, isbn13: HARBOUR_ISBN };

const HIDING_ACTIONS = {
  'is made private': ({ member, entryId }) =>
    tryChanges(member, [{ type: 'setPrivacy', entryId, isPrivate: true }]),
  'is removed': ({ member, entryId }) => removeEntry(member, entryId),
  "is a suspended member's": ({ server, member }) =>
    server.context.database
      .updateTable('member')
      .set({ suspended_at: new Date() })
      .where('id', '=', member.id)
      .execute(),
  "is a deleted member's": ({ member }) =>
    member.api.members.deleteAccount.mutate({ shouldEraseRoomMessages: false }),
};

describe.each(Object.entries(HIDING_ACTIONS))(
  'a book whose only entry %s',
  (_, hideEntry) => {
    async function createHiddenBook() {
      const lookups = await startLookupServer(() => createSearchResponse());
      const { bookId, entryId } = await addBook(lookups.member, BOOK);
      await hideEntry({ ...lookups, entryId });
      return { ...lookups, bookId, other: await lookups.server.createMember() };
    }

    test('is not found by its title, a slip or its ISBN', async () => {
      const { catalogue } = (await createHiddenBook()).other.api;

      expect([
        await catalogue.searchBooks.query({ query: 'Quill Harbour' }),
        await catalogue.searchBooks.query({ query: 'Quill Harbuor' }),
        await catalogue.findBookByIsbn.query({ isbn13: HARBOUR_ISBN }),
      ]).toEqual([[], [], null]);
    });

    test('is not sent to Open Library', async () => {
      const { other, bookId, viewBooks, listQueries } =
        await createHiddenBook();

      await viewBooks(other, [bookId], true);

      expect(listQueries()).toEqual([]);
    });
  },
);

test.each([
  ['member-made', BOOK],
  ['catalogue', { title: 'Villette', authors: ['Charlotte Brontë'] }],
])(
  "viewing one's private %s book sends nothing to Open Library",
  async (_, book) => {
    const { member, viewBooks, listQueries } = await startLookupServer();
    const { bookId } = await addBook(member, book, 'shelf', {
      isPrivate: true,
    });

    await viewBooks(member, [bookId], true);

    expect(listQueries()).toEqual([]);
  },
);

test("showing a private book's cover downloads nothing", async () => {
  const { server, member, listQueries } = await startLookupServer();
  await member.api.catalogue.searchExternalBooks.query({ query: 'harbours' });
  await addBook(member, BOOK, 'shelf', { isPrivate: true });

  await fetch(server.url + (await fetchWheel(member)).shelf[0].book.coverUrl);

  expect(listQueries()).toEqual(['harbours']);
});

test("a private entry's wording for a public book is neither searchable nor sent", async () => {
  const { server, member, viewBooks, listQueries } = await startLookupServer();
  const other = await server.createMember();
  const title = 'Quill Harbour (from the zyxwv lawyer)';
  const { bookId } = await addBook(other, HARBOUR);
  await addBook(member, { ...BOOK, title }, 'shelf', { isPrivate: true });

  await viewBooks(member, [bookId]);

  expect(
    await other.api.catalogue.searchBooks.query({ query: 'zyxwv' }),
  ).toEqual([]);
  expect(listQueries()).toEqual(['(title:"quill harbour" AND author:"lee")']);
});
