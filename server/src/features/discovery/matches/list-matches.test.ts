import { expect, test } from 'vitest';
import {
  blockMember,
  createReader,
  createReaders,
  fetchAllMatches,
  fetchMatchNames,
} from '../../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../../test/support/test-server';
import {
  addBook,
  removeEntry,
} from '../../../../../test/support/wheel-helpers';

async function createSmallAndLargeLibraries() {
  const server = await startIsolatedServer();
  const otherTitles = Array.from(
    { length: 20 },
    (_, index) => `Almanac ${index + 1}`,
  );
  await createReader(server, 'Small library', ['Emma', 'Dune']);
  await createReader(server, 'Large library', [
    'Emma',
    'Dune',
    'Kim',
    ...otherTitles,
  ]);
  return createReader(server, 'Viewer', ['Emma', 'Dune', 'Kim']);
}

test('"mostShared" ranks by the number of shared books', async () => {
  const viewer = await createSmallAndLargeLibraries();

  expect(await fetchAllMatches(viewer, 'mostShared')).toMatchObject([
    { member: { displayName: 'Large library' }, sharedCount: 3 },
    { member: { displayName: 'Small library' }, sharedCount: 2 },
  ]);
});

test('"closestTaste" ranks a similar small library above a large one', async () => {
  const viewer = await createSmallAndLargeLibraries();

  expect(await fetchMatchNames(viewer, 'closestTaste')).toEqual([
    'Small library',
    'Large library',
  ]);
});

test('a match has the three shared books with the fewest readers', async () => {
  const server = await startIsolatedServer();
  const viewer = await createReader(server, 'Viewer', [
    'Emma',
    'Dune',
    'Kim',
    'Sula',
  ]);
  await createReader(server, 'Ada', ['Emma', 'Dune', 'Kim', 'Sula']);
  await createReader(server, 'Ben', ['Emma', 'Dune', 'Kim']);
  await createReader(server, 'Cleo', ['Emma', 'Dune']);
  await createReader(server, 'Dev', ['Emma']);

  const [match] = await fetchAllMatches(viewer);

  expect(match).toMatchObject({
    books: [{ title: 'Sula' }, { title: 'Kim' }, { title: 'Dune' }],
    reason: { kind: 'bothRead', readerCount: 2 },
  });
});

test.each([
  { state: 'reading', isPrivate: false, isShared: true },
  { state: 'shelf', isPrivate: false, isShared: true },
  { state: 'pile', isPrivate: false, isShared: false },
  { state: 'shelf', isPrivate: true, isShared: false },
] as const)(
  'a book in $state with isPrivate $isPrivate counts as shared: $isShared',
  async ({ state, isPrivate, isShared }) => {
    const server = await startIsolatedServer();
    const ada = await createReader(server, 'Ada', ['Emma']);
    const ben = await server.createMember('Ben');
    await addBook(ben, 'Emma', state, { isPrivate });

    expect(await fetchMatchNames(ada)).toEqual(isShared ? ['Ben'] : []);
    expect(await fetchMatchNames(ben)).toEqual(isShared ? ['Ada'] : []);
  },
);

test('a member without books has no matches', async () => {
  const server = await startIsolatedServer();
  await createReader(server, 'Ada', ['Emma']);

  expect(await fetchAllMatches(await server.createMember())).toEqual([]);
});

test('a removed book stops counting in the next request', async () => {
  const server = await startIsolatedServer();
  const ada = await createReader(server, 'Ada', ['Emma']);
  const ben = await server.createMember('Ben');
  const { entryId } = await addBook(ben, 'Emma');
  expect(await fetchMatchNames(ada)).toEqual(['Ben']);

  await removeEntry(ben, entryId);

  expect(await fetchMatchNames(ada)).toEqual([]);
});

test.each(['mostShared', 'closestTaste'] as const)(
  'the pages of %s list each of 65 tied members once',
  async (order) => {
    const server = await startIsolatedServer();
    const viewer = await createReader(server, 'Viewer', ['Emma', 'Dune']);
    const readers = await createReaders(server, 65, ['Emma']);

    const matches = await fetchAllMatches(viewer, order);

    expect(matches.map((match) => match.member.id)).toEqual(
      readers.map((reader) => reader.id).sort(),
    );
  },
);

test('the first page reaches past more than a page of hidden members', async () => {
  const server = await startIsolatedServer();
  const viewer = await createReader(server, 'Viewer', ['Emma', 'Dune']);
  const blockers = await createReaders(server, 35, ['Emma', 'Dune']);
  await Promise.all(blockers.map((blocker) => blockMember(blocker, viewer)));
  await createReader(server, 'Ada', ['Emma']);

  const page = await viewer.api.people.listMatches.query({
    order: 'mostShared',
  });

  expect(page).toMatchObject({
    items: [{ member: { displayName: 'Ada' } }],
    nextCursor: null,
  });
});
