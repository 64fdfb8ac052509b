import { expect, test } from 'vitest';
import type { MemberClient } from '../../../../../dev/member-client';
import { createReader } from '../../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';
import { addBook, addBooks } from '../../../../../test/support/wheel-helpers';

const server = await startSharedServer();

function fetchCommonBooks(viewer: MemberClient, other: MemberClient) {
  return viewer.api.people.getCommonBooks.query({ memberId: other.id });
}

test('25 shared books give a count of 25 and a sample of 20', async () => {
  const titles = Array.from(
    { length: 25 },
    (_, index) => `Almanac ${index + 1}`,
  );
  const ada = await createReader(server, 'Ada', titles);
  const ben = await createReader(server, 'Ben', [...titles, 'Emma']);

  const { otherShared } = await fetchCommonBooks(ada, ben);

  expect(otherShared.totalCount).toBe(25);
  expect(otherShared.items).toHaveLength(20);
});

test("books on both piles follow the viewer's pile order", async () => {
  const viewer = await server.createMember();
  const other = await server.createMember();
  await addBooks(viewer, ['Kim', 'Sula', 'Emma'], 'pile');
  await addBooks(other, ['Emma', 'Kim', 'Dune'], 'pile');

  const { onBothPiles } = await fetchCommonBooks(viewer, other);

  expect(onBothPiles.items).toMatchObject([
    { book: { title: 'Kim' } },
    { book: { title: 'Emma' } },
  ]);
});

test('a private pile book is not listed as on both piles', async () => {
  const viewer = await server.createMember();
  const other = await server.createMember();
  await addBook(viewer, 'Emma', 'pile');
  await addBook(other, 'Emma', 'pile', { isPrivate: true });

  const { onBothPiles } = await fetchCommonBooks(viewer, other);

  expect(onBothPiles).toEqual({ totalCount: 0, items: [] });
});

test.each([
  ['bothLoved', 'shelf', 5, 4.5],
  ['disagreements', 'shelf', 5, 3],
  ['otherShared', 'shelf', 5, 3.5],
  ['otherShared', 'shelf', 5, null],
  ['bothReading', 'reading', null, null],
])(
  '%s holds a %s book rated %s and %s',
  async (group, state, viewerRating, memberRating) => {
    const viewer = await server.createMember();
    const other = await server.createMember();
    await addBook(viewer, 'Emma', state, { rating: viewerRating });
    await addBook(other, 'Emma', state, { rating: memberRating });

    expect(await fetchCommonBooks(viewer, other)).toMatchObject({
      sharedCount: 1,
      [group]: { totalCount: 1, items: [{ viewerRating, memberRating }] },
    });
  },
);
