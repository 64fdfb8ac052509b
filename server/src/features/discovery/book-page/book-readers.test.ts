import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { NO_READERS } from '../../../../../test/support/people-helpers';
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
