import { expect, test } from 'vitest';
import { startIsolatedServer } from '../../../../../test/support/test-server';
import { addBook, addBooks } from '../../../../../test/support/wheel-helpers';

async function listMostReadTitles(
  server: Awaited<ReturnType<typeof startIsolatedServer>>,
) {
  const newcomer = await server.createMember();
  const books = await newcomer.api.catalogue.listMostReadBooks.query();
  return books.map((book) => book.title);
}

test('books with at least two readers are listed, most-read first', async () => {
  const server = await startIsolatedServer();
  await addBooks(await server.createMember(), ['Rare', 'Known', 'Famous']);
  await addBooks(await server.createMember(), ['Known', 'Famous']);
  await addBooks(await server.createMember(), ['Famous']);

  expect(await listMostReadTitles(server)).toEqual(['Famous', 'Known']);
});

test('private and pile entries do not count', async () => {
  const server = await startIsolatedServer();
  await addBook(await server.createMember(), 'Salt');
  await addBook(await server.createMember(), 'Salt', 'pile');
  await addBook(await server.createMember(), 'Salt', 'shelf', {
    isPrivate: true,
  });

  expect(await listMostReadTitles(server)).toEqual([]);
});
