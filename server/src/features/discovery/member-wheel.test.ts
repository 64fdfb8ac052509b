import { expect, test } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';
import {
  addBook,
  addBooks,
  listTitles,
} from '../../../../test/support/wheel-helpers';

const server = await startSharedServer();

async function createPair() {
  const viewer = await server.createMember();
  const owner = await server.createMember();
  const fetchOwnerWheel = () =>
    viewer.api.people.getMemberWheel.query({ memberId: owner.id });
  return { viewer, owner, fetchOwnerWheel };
}

test('the member has only an id, a name and a bio', async () => {
  const { owner, fetchOwnerWheel } = await createPair();
  await owner.api.members.updateProfile.mutate({
    displayName: 'Ada',
    bio: 'Mostly poetry.',
  });

  const { member } = await fetchOwnerWheel();

  expect(member).toEqual({
    id: owner.id,
    displayName: 'Ada',
    bio: 'Mostly poetry.',
  });
});

test('an entry has only its public fields', async () => {
  const { owner, fetchOwnerWheel } = await createPair();
  const { entryId } = await addBook(owner, 'Emma', 'shelf', {
    startedOn: '2020-02-01',
    finishedOn: '2020-03',
    note: 'Better every time.',
    isNoteShared: true,
    isInFive: true,
  });

  const { entries } = await fetchOwnerWheel();

  expect(entries).toEqual([
    {
      id: entryId,
      book: expect.objectContaining({ title: 'Emma' }),
      state: 'shelf',
      pilePosition: null,
      finishedOn: '2020-03',
      fiveSlot: 1,
      note: 'Better every time.',
      rating: null,
      review: null,
      isReviewSpoiler: false,
    },
  ]);
});

test('a note that is not shared is omitted', async () => {
  const { owner, fetchOwnerWheel } = await createPair();
  await addBook(owner, 'Emma', 'shelf', { note: 'For me only.' });

  expect((await fetchOwnerWheel()).entries).toMatchObject([{ note: null }]);
});

test('a private book is omitted', async () => {
  const { owner, fetchOwnerWheel } = await createPair();
  await addBook(owner, 'Emma', 'pile');
  await addBook(owner, 'Dune', 'pile', { isPrivate: true });

  expect(listTitles((await fetchOwnerWheel()).entries)).toEqual(['Emma']);
});

test("sharedBookIds omits a book that is only on the viewer's pile", async () => {
  const { viewer, owner, fetchOwnerWheel } = await createPair();
  await addBooks(owner, ['Emma', 'Dune']);
  const emma = await addBook(viewer, 'Emma', 'reading');
  await addBook(viewer, 'Dune', 'pile');

  expect((await fetchOwnerWheel()).sharedBookIds).toEqual([emma.bookId]);
});
