import { expect, test } from 'vitest';
import { sendChanges } from '../../dev/wheel-client';
import { upsertIsbns } from '../../server/src/features/books/book-rows';
import { suspendMember } from '../../server/src/features/moderation/suspensions';
import {
  createImportRequest,
  exportMemberData,
} from '../support/imports-helpers';
import { blockMember } from '../support/people-helpers';
import { startSharedServer } from '../support/test-server';
import { addBook } from '../support/wheel-helpers';

const server = await startSharedServer();

test.each([
  ['blocks the follower', (member, follower) => blockMember(member, follower)],
  ['is suspended', (member) => suspendMember(server.context, member.id)],
  [
    'deletes their account',
    (member) =>
      member.api.members.deleteAccount.mutate({
        shouldEraseRoomMessages: false,
      }),
  ],
])("a member who %s is not in the follower's export", async (_, hideMember) => {
  const follower = await server.createMember();
  const member = await server.createMember();
  await follower.api.activity.followMember.mutate({ memberId: member.id });

  await hideMember(member, follower);

  expect(JSON.parse(await exportMemberData(follower)).following).toEqual([]);
});

test('a dismissed book that has become private is not in the export', async () => {
  const owner = await server.createMember();
  const viewer = await server.createMember();
  const { bookId, entryId } = await addBook(owner, 'Secret Diary');
  await viewer.api.people.dismissSuggestion.mutate({ bookId });

  await sendChanges(owner, [{ type: 'setPrivacy', entryId, isPrivate: true }]);

  expect(await exportMemberData(viewer)).not.toContain('Secret Diary');
});

test("an ISBN does not name another member's private book", async () => {
  const book = {
    title: 'Secret Letters',
    authors: [],
    isbn13: '9791000000015',
  };
  await addBook(await server.createMember(), book, 'shelf', {
    isPrivate: true,
  });
  const viewer = await server.createMember();

  expect(
    await viewer.api.imports.findBooksByIsbn.query({ isbns: [book.isbn13] }),
  ).toEqual({});
});

test("an import's review, note, tags and hidden rating do not reach another member", async () => {
  const owner = await server.createMember();
  const viewer = await server.createMember();
  await owner.api.members.updatePrivacy.mutate({ showsRatings: false });
  await owner.api.imports.importBooks.mutate(
    createImportRequest(['Tides'], {
      state: 'shelf',
      rating: 4.25,
      review: 'Secret',
      note: 'Secret',
      tags: ['Secret'],
    }),
  );

  const wheelJson = JSON.stringify(
    await viewer.api.people.getMemberWheel.query({ memberId: owner.id }),
  );

  expect(wheelJson).toContain('Tides');
  expect(wheelJson).not.toMatch(/Secret|:4\.25/);
});

function importBook(member, book) {
  return member.api.imports.importBooks.mutate(
    createImportRequest([book.title], { book }),
  );
}

test('an import does not publish a private book whose title was corrected', async () => {
  const member = await server.createMember();
  const book = {
    title: 'Leavng Home',
    authors: ['Ann Other'],
    isbn13: '9791000000022',
  };
  const { entryId } = await addBook(member, book, 'shelf', { isPrivate: true });
  await sendChanges(member, [
    { type: 'editBook', entryId, book: { ...book, title: 'Leaving Home' } },
  ]);

  expect(await importBook(member, book)).toMatchObject({ addedCount: 0 });
});

test("an import does not publish a private book through a catalogue's later ISBN", async () => {
  const member = await server.createMember();
  const book = { title: 'After the Affair', authors: ['Ann Other'] };
  const isbn13 = '9791000000039';
  await addBook(member, book, 'shelf', { isPrivate: true });
  const { bookId } = await addBook(await server.createMember(), book);
  await server.context.database
    .transaction()
    .execute((transaction) => upsertIsbns(transaction, [{ isbn13, bookId }]));

  expect(await importBook(member, { ...book, isbn13 })).toMatchObject({
    addedCount: 0,
  });
});
