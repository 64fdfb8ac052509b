import { expect, test } from 'vitest';
import { sendChanges } from '../../dev/wheel-client';
import { suspendMember } from '../../server/src/features/moderation/suspensions';
import {
  createInvitee,
  fetchSentences,
  finishBook,
  followMember,
} from '../support/activity-helpers';
import { createImportRequest } from '../support/imports-helpers';
import { blockMember } from '../support/people-helpers';
import { startIsolatedServer } from '../support/test-server';
import { addBook, fetchWheel } from '../support/wheel-helpers';

/** Olga appears in every list that Vera has, and in every kind of line about books. */
async function createCommunity() {
  const server = await startIsolatedServer();
  const vera = await server.createMember('Vera');
  const olga = await createInvitee(server, 'Olga', vera);
  // The API refuses mutual invites. Here they put Olga on both of Vera's lists.
  await server.context.database
    .updateTable('member')
    .set({ invited_by: olga.id })
    .where('id', '=', vera.id)
    .execute();
  await vera.api.activity.followMember.mutate({ memberId: olga.id });
  await followMember(vera, olga);
  for (const member of [vera, olga]) {
    await addBook(member, 'Emma', 'reading');
    await addBook(member, 'Rebecca', 'shelf', { rating: 5 });
    await addBook(member, 'Circe', 'shelf', {
      rating: 5,
      review: 'A delight.',
      isReviewShared: true,
    });
  }
  await addBook(olga, 'Beloved', 'reading');
  await finishBook(olga, 'Kindred');
  await olga.api.imports.importBooks.mutate(createImportRequest(['Ulysses']));
  return { server, vera, olga };
}

async function fetchAllResponses({ api: { activity } }) {
  return JSON.stringify([
    await activity.listActivity.query({}),
    await activity.getInviter.query(),
    await activity.listInvitees.query(),
    await activity.listFollowedMembers.query(),
    await activity.searchMembers.query({ query: 'Olga' }),
  ]);
}

test('a visible member appears in every kind of line', async () => {
  const { vera } = await createCommunity();

  expect(await fetchSentences(vera)).toEqual([
    'Olga imported books to their wheel.',
    'Olga finished Kindred.',
    'Olga started Beloved.',
    'Olga reviewed Circe, which you love.',
    'Olga loved Rebecca too.',
    "Olga started Emma, which you're reading.",
    'Olga joined by your invite.',
  ]);
});

test.each([
  ['is blocked', ({ vera, olga }) => blockMember(vera, olga)],
  ['blocks the viewer', ({ vera, olga }) => blockMember(olga, vera)],
  [
    'is suspended',
    ({ server, olga }) => suspendMember(server.context, olga.id),
  ],
  [
    'deletes their account',
    ({ olga }) =>
      olga.api.members.deleteAccount.mutate({ shouldEraseRoomMessages: false }),
  ],
])('a member who %s is in no response', async (_, hideMember) => {
  const community = await createCommunity();
  const { vera, olga } = community;

  await hideMember(community);

  expect(await fetchAllResponses(vera)).not.toMatch(
    new RegExp(`Olga|${olga.id}`),
  );
  expect(await vera.api.activity.hasUnseenActivity.query()).toBe(false);
});

test('books that are made private later are in no response', async () => {
  const { vera, olga } = await createCommunity();
  const { pile, reading, shelf } = await fetchWheel(olga);

  await sendChanges(
    olga,
    [...pile, ...reading, ...shelf].map(({ id }) => ({
      type: 'setPrivacy',
      entryId: id,
      isPrivate: true,
    })),
  );

  expect(await fetchAllResponses(vera)).not.toContain('"title"');
});

test('a hidden rating gives no line', async () => {
  const { vera, olga } = await createCommunity();

  await olga.api.members.updatePrivacy.mutate({ showsRatings: false });

  expect(await fetchSentences(vera)).not.toContain('Olga loved Rebecca too.');
});

test("hidden ratings do not order the inviter's books", async () => {
  const { vera, olga } = await createCommunity();

  await olga.api.members.updatePrivacy.mutate({ showsRatings: false });

  const { books } = await vera.api.activity.getInviter.query();
  expect(books.map(({ title }) => title)).toEqual([
    'Beloved',
    'Circe',
    'Emma',
    'Kindred',
    'Rebecca',
  ]);
});
