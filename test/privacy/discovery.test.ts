import { expect, test } from 'vitest';
import { sendChanges } from '../../dev/wheel-client';
import {
  blockMember,
  createAdmin,
  createRater,
  createSoloBook,
  hideRatings,
} from '../support/people-helpers';
import { startIsolatedServer } from '../support/test-server';
import { addBook, addBooks } from '../support/wheel-helpers';

const SHOWN_TEXTS = {
  note: 'A note.',
  isNoteShared: true,
  review: 'A review.',
  isReviewShared: true,
};

/** `fetchSurfaces` returns everything that discovery tells the viewer. */
async function createCommunity() {
  const server = await startIsolatedServer();
  const viewer = await createRater(server, 'Viewer', { Birch: 4 });
  const shelfEntry = await addBook(viewer, createSoloBook('Ash'), 'shelf', {
    rating: 5,
  });
  const pileEntry = await addBook(viewer, createSoloBook('Willow'), 'pile');
  await createRater(server, 'Ben', { Ash: 4, Birch: 4, Cedar: 4, Elm: 3 });
  const owner = await server.createMember('Owner');
  const { people } = viewer.api;

  async function fetchSurfaces() {
    return {
      mostShared: await people.listMatches.query({ order: 'mostShared' }),
      closestTaste: await people.listMatches.query({ order: 'closestTaste' }),
      otherReaders: await people.listOtherReaders.query(),
      suggestions: await people.listSuggestions.query(),
      page: await people.getBookPage.query({ bookKey: shelfEntry.bookId }),
      readers: await people.listReaders.query({ bookId: shelfEntry.bookId }),
      opinions: await people.listOpinions.query({ bookId: shelfEntry.bookId }),
      wanters: await people.listCloseWanters.query({
        bookId: pileEntry.bookId,
      }),
    };
  }

  async function fetchOwnerSurfaces() {
    const input = { memberId: owner.id };
    return {
      ...(await fetchSurfaces()),
      wheel: await people.getMemberWheel.query(input),
      preview: await people.getMemberWheelPreview.query(input),
      common: await people.getCommonBooks.query(input),
    };
  }

  async function fillOwnerWheel(options = {}, state = 'shelf') {
    const books = ['Ash', 'Birch', 'Elm', 'Fir'].map(createSoloBook);
    return addBooks(owner, books, state, {
      ...SHOWN_TEXTS,
      rating: 5,
      ...options,
    });
  }

  return {
    server,
    viewer,
    owner,
    fetchSurfaces,
    fetchOwnerSurfaces,
    fillOwnerWheel,
  };
}

test("a visible member's wheel changes every surface about a match", async () => {
  const { owner, fetchOwnerSurfaces, fillOwnerWheel } = await createCommunity();
  const before = await fetchOwnerSurfaces();

  await fillOwnerWheel();
  await addBook(owner, createSoloBook('Willow'), 'pile');

  const after = await fetchOwnerSurfaces();
  const unchangedNames = Object.keys(before).filter(
    (name) => JSON.stringify(before[name]) === JSON.stringify(after[name]),
  );
  expect(unchangedNames).toEqual(['otherReaders']);
});

test('private books change nothing', async () => {
  const { owner, fetchOwnerSurfaces, fillOwnerWheel } = await createCommunity();
  const before = await fetchOwnerSurfaces();

  await fillOwnerWheel({ isPrivate: true });
  await addBook(owner, createSoloBook('Willow'), 'pile', { isPrivate: true });
  await addBook(owner, { ...createSoloBook('Ash'), title: 'Embers' }, 'shelf', {
    isPrivate: true,
  });

  expect(await fetchOwnerSurfaces()).toEqual(before);
});

test('stopped books change nothing', async () => {
  const { owner, fetchOwnerSurfaces, fillOwnerWheel } = await createCommunity();
  const before = await fetchOwnerSurfaces();

  const entries = await fillOwnerWheel({}, 'reading');
  await sendChanges(
    owner,
    entries.map(({ entryId }) => ({ type: 'stopReading', entryId })),
  );

  expect(await fetchOwnerSurfaces()).toEqual(before);
});

test('ratings change nothing once they are hidden', async () => {
  const { owner, fetchOwnerSurfaces, fillOwnerWheel } = await createCommunity();
  const entries = await fillOwnerWheel({ rating: undefined });
  const before = await fetchOwnerSurfaces();
  await sendChanges(
    owner,
    entries.map(({ entryId }) => ({ type: 'setRating', entryId, rating: 1 })),
  );
  expect(await fetchOwnerSurfaces()).not.toEqual(before);

  await hideRatings(owner);

  expect(await fetchOwnerSurfaces()).toEqual(before);
});

test.each([
  ['is blocked', ({ viewer, owner }) => blockMember(viewer, owner)],
  ['blocks the viewer', ({ viewer, owner }) => blockMember(owner, viewer)],
  [
    'is suspended',
    async ({ server, owner }) => {
      const admin = await createAdmin(server);
      await admin.api.moderation.suspendMember.mutate({ memberId: owner.id });
    },
  ],
  [
    'deletes their account',
    ({ owner }) =>
      owner.api.members.deleteAccount.mutate({
        shouldEraseRoomMessages: false,
      }),
  ],
])('a member who %s changes nothing', async (_, hideOwner) => {
  const community = await createCommunity();
  const before = await community.fetchSurfaces();
  await community.fillOwnerWheel();
  await addBook(community.owner, createSoloBook('Willow'), 'pile');
  expect(await community.fetchSurfaces()).not.toEqual(before);

  await hideOwner(community);

  expect(await community.fetchSurfaces()).toEqual(before);
});

test('a blocked member who shares no book is not among the other readers', async () => {
  const { viewer, owner } = await createCommunity();
  await addBook(owner, 'Diary');
  expect(await viewer.api.people.listOtherReaders.query()).toHaveLength(1);

  await blockMember(owner, viewer);

  expect(await viewer.api.people.listOtherReaders.query()).toEqual([]);
});
