import { arrangeWheel } from '@book-lovers/core/wheel/arrange-wheel';
import { expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import {
  blockMember,
  createAdmin,
} from '../../../../test/support/people-helpers';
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

test('a stopped book is omitted', async () => {
  const { owner, fetchOwnerWheel } = await createPair();
  const { entryId } = await addBook(owner, 'Emma', 'reading');

  await sendChanges(owner, [{ type: 'stopReading', entryId }]);

  expect((await fetchOwnerWheel()).entries).toEqual([]);
});

test("a book has the shared wording, without its owner's remark", async () => {
  const { owner, fetchOwnerWheel } = await createPair();
  await addBook(owner, 'After the Split (from the divorce lawyer)');

  expect(listTitles((await fetchOwnerWheel()).entries)).toEqual([
    'After the Split',
  ]);
});

test('a re-read does not show when the earlier read ended', async () => {
  const { owner, fetchOwnerWheel } = await createPair();
  const { entryId } = await addBook(owner, 'Emma', 'shelf', {
    finishedOn: '2020-03',
  });

  await sendChanges(owner, [{ type: 'readAgain', entryId }]);

  expect((await fetchOwnerWheel()).entries).toMatchObject([
    { state: 'reading', finishedOn: null },
  ]);
});

async function createLargeWheel() {
  const { viewer, owner, fetchOwnerWheel } = await createPair();
  const listVolumes = (name: string, count: number) =>
    Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);
  await addBook(owner, 'Emma', 'shelf', { isInFive: true });
  await addBooks(owner, listVolumes('Almanac', 15), 'shelf', {
    finishedOn: '2020-03-01',
  });
  await addBooks(owner, listVolumes('Annual', 20), 'shelf', {
    finishedOn: '2020-03',
  });
  await addBooks(owner, listVolumes('Ledger', 10), 'shelf');
  await addBooks(owner, listVolumes('Gazette', 32), 'pile');
  await addBook(owner, 'Dune', 'reading');
  const preview = await viewer.api.people.getMemberWheelPreview.query({
    memberId: owner.id,
  });
  return { preview, wheel: await fetchOwnerWheel() };
}

test('a preview starts as the whole wheel does', async () => {
  const { preview, wheel } = await createLargeWheel();
  const getStart = ({ entries }) => {
    const { pile, shelf, reading, five } = arrangeWheel(entries);
    return [...pile.slice(0, 30), ...shelf.slice(0, 30), ...reading, ...five];
  };

  expect(getStart(preview)).toEqual(getStart(wheel));
});

test('a preview counts the books beyond its start', async () => {
  const { preview } = await createLargeWheel();

  expect(preview.entries).toHaveLength(62);
  expect(preview.unloadedCounts).toEqual({ pile: 2, shelf: 16 });
});

test("a block does not hide a reported member's wheel from an admin", async () => {
  const { viewer, owner } = await createPair();
  const admin = await createAdmin(server);
  const input = { memberId: owner.id };
  await blockMember(owner, admin);
  await expect(admin.api.people.getMemberWheel.query(input)).rejects.toThrow(
    "This member isn't available.",
  );

  await viewer.api.moderation.createReport.mutate({
    target: { kind: 'member', ...input },
    reason: 'spam',
    details: '',
  });

  expect(await admin.api.people.getMemberWheel.query(input)).toMatchObject({
    member: { id: owner.id },
  });
});
