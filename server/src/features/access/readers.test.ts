import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';

const NO_READERS = { readingCount: 0, readers: [], roomMemberCount: 0 };

const server = await startSharedServer();
const viewer = await server.createMember('Viewer');

function fetchReaders(bookId: string) {
  return viewer.api.people.listReaders.query({ bookId });
}

test('current readers are listed, and the room also counts past ones', async () => {
  const { bookId } = await addBook(viewer, 'Emma', 'reading');
  const ada = await server.createMember('Ada');
  await addBook(ada, 'Emma', 'reading');
  await addBook(await server.createMember(), 'Emma', 'shelf');
  await addBook(await server.createMember(), 'Emma', 'pile');

  expect(await fetchReaders(bookId)).toEqual({
    readingCount: 1,
    readers: [{ id: ada.id, displayName: 'Ada' }],
    roomMemberCount: 2,
  });
});

test('seven readers give a count of seven and five avatars', async () => {
  const { bookId } = await addBook(viewer, 'Dune');
  for (let index = 0; index < 7; index += 1) {
    await addBook(await server.createMember(), 'Dune', 'reading');
  }

  const { readingCount, readers } = await fetchReaders(bookId);

  expect(readingCount).toBe(7);
  expect(readers).toHaveLength(5);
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
