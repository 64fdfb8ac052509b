import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createRater,
  createSoloBook,
  NO_READERS,
} from '../../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../../test/support/test-server';
import { addBook } from '../../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const viewer = await server.createMember('Viewer');

function fetchReaders(bookId: string) {
  return viewer.api.people.listReaders.query({ bookId });
}

test('other holders are grouped by state', async () => {
  const { bookId } = await addBook(viewer, 'Emma', 'reading');
  const ada = await server.createMember('Ada');
  await addBook(ada, 'Emma', 'reading');
  await addBook(await server.createMember(), 'Emma', 'shelf');
  await addBook(await server.createMember(), 'Emma', 'pile');

  expect(await fetchReaders(bookId)).toMatchObject({
    reading: { count: 1, members: [{ id: ada.id, displayName: 'Ada' }] },
    shelf: { count: 1 },
    pile: { count: 1 },
  });
});

test('ten readers give a count of ten and eight members', async () => {
  const { bookId } = await addBook(viewer, 'Dune');
  for (let index = 0; index < 10; index += 1) {
    await addBook(await server.createMember(), 'Dune', 'reading');
  }

  const { reading } = await fetchReaders(bookId);

  expect(reading.count).toBe(10);
  expect(reading.members).toHaveLength(8);
});

test('a book that is held only privately looks like a missing book', async () => {
  const { bookId } = await addBook(
    await server.createMember(),
    'Kim',
    'reading',
    { isPrivate: true },
  );

  expect(await fetchReaders(bookId)).toEqual(NO_READERS);
  expect(await fetchReaders(randomUUID())).toEqual(NO_READERS);
});

test('followed readers come first, then the closest taste, then the rest', async () => {
  const ada = await createRater(server, 'Ada Ash', { Ash: 5, Birch: 5 });
  await createRater(server, 'Stranger', { Willow: 0 });
  await createRater(server, 'Distant', { Ash: 1, Willow: 0 });
  await createRater(server, 'Close', { Ash: 5, Birch: 5, Willow: 0 });
  const friend = await createRater(server, 'Friend', { Willow: 0 });
  await ada.api.activity.followMember.mutate({ memberId: friend.id });
  const { bookId } = await addBook(ada, createSoloBook('Willow'), 'pile');

  const { shelf } = await ada.api.people.listReaders.query({ bookId });

  expect(shelf.members).toMatchObject([
    { displayName: 'Friend', isFollowed: true },
    { displayName: 'Close', isFollowed: false },
    { displayName: 'Distant' },
    { displayName: 'Stranger' },
  ]);
});

test('an opinion has only the texts that its author shows', async () => {
  const texts = { note: 'A note.', review: 'A review.' };
  await addBook(await server.createMember(), 'Sula', 'shelf', texts);
  const { bookId } = await addBook(
    await server.createMember(),
    'Sula',
    'shelf',
    { ...texts, rating: 4, isReviewShared: true, isReviewSpoiler: true },
  );

  expect(await viewer.api.people.listOpinions.query({ bookId })).toMatchObject({
    items: [
      { rating: 4, note: null, review: 'A review.', isReviewSpoiler: true },
    ],
    nextCursor: null,
  });
});

test('the pages of opinions list each of twelve once', async () => {
  const { bookId } = await addBook(viewer, 'Gilead', 'pile');
  for (let index = 0; index < 12; index += 1) {
    await addBook(await server.createMember(), 'Gilead', 'shelf', {
      note: `Note ${index}`,
      isNoteShared: true,
    });
  }

  const first = await viewer.api.people.listOpinions.query({ bookId });
  const second = await viewer.api.people.listOpinions.query({
    bookId,
    cursor: first.nextCursor,
  });

  const notes = [...first.items, ...second.items].map(({ note }) => note);
  expect(notes).toHaveLength(12);
  expect(new Set(notes).size).toBe(12);
  expect(second.nextCursor).toBeNull();
});

test('close readers who want a book are listed only if they can be messaged', async () => {
  const ratings = { Cedar: 5, Elm: 5 };
  const bo = await createRater(server, 'Bo', ratings);
  const closed = await createRater(server, 'Closed', ratings);
  await closed.api.members.updatePrivacy.mutate({
    allowsNewConversations: false,
  });
  const { bookId } = await addBook(bo, 'Rowan', 'pile');
  await addBook(closed, 'Rowan', 'pile');
  await addBook(await createRater(server, 'Open', ratings), 'Rowan', 'pile');
  await addBook(await createRater(server, 'Done', ratings), 'Rowan', 'shelf');
  await addBook(
    await createRater(server, 'One book', { Elm: 5 }),
    'Rowan',
    'pile',
  );

  expect(await bo.api.people.listCloseWanters.query({ bookId })).toMatchObject([
    { displayName: 'Open' },
  ]);
});
