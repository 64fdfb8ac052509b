import { expect, test } from 'vitest';
import {
  createRater,
  createReader,
  createReaders,
  createSoloBook,
  fetchAllMatches,
  fetchMatchNames,
  hideRatings,
} from '../../../../../test/support/people-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../../test/support/test-server';
import { addBook, addBooks } from '../../../../../test/support/wheel-helpers';

const sharedServer = await startSharedServer();

async function createAgreerAndDisagreer() {
  const server = await startIsolatedServer();
  await createRater(server, 'Disagrees', {
    Ash: 1,
    Birch: 2,
    Cedar: 5,
    Elm: 1,
  });
  await createRater(server, 'Agrees', { Ash: 5, Birch: 5, Cedar: 2, Fir: 4 });
  return createRater(server, 'Viewer', { Ash: 5, Birch: 5, Cedar: 2, Elm: 4 });
}

test('agreeing on three books beats disagreeing on four', async () => {
  const viewer = await createAgreerAndDisagreer();

  expect(await fetchMatchNames(viewer, 'closestTaste')).toEqual([
    'Agrees',
    'Disagrees',
  ]);
});

test("hidden ratings still order their owner's own list", async () => {
  const viewer = await createAgreerAndDisagreer();

  await hideRatings(viewer);

  expect(await fetchAllMatches(viewer, 'closestTaste')).toMatchObject([
    { member: { displayName: 'Agrees' }, reason: { kind: 'bothLoved' } },
    { member: { displayName: 'Disagrees' }, reason: null },
  ]);
});

test('three separate books beat five of one series', async () => {
  const server = await startIsolatedServer();
  const series = ['Ash', 'Birch', 'Cedar', 'Elm', 'Fir'].map(
    (title, index) => `${title} (Forest, #${index + 1})`,
  );
  const separateTitles = ['Brook', 'Lake', 'River'];
  await createReader(server, 'Series fan', series);
  await createReader(server, 'Wide reader', separateTitles);
  const viewer = await createReader(server, 'Viewer', [
    ...series,
    ...separateTitles,
  ]);

  expect(await fetchMatchNames(viewer, 'closestTaste')).toEqual([
    'Wide reader',
    'Series fan',
  ]);
});

test('a rare book counts for more than a common one', async () => {
  const server = await startIsolatedServer();
  await createReaders(server, 8, ['Ash']);
  await createReader(server, 'Rare', ['Birch']);
  const viewer = await createReader(server, 'Viewer', ['Ash', 'Birch']);

  const [firstName] = await fetchMatchNames(viewer, 'closestTaste');

  expect(firstName).toBe('Rare');
});

test("a book in the viewer's five counts for more than a rarer one", async () => {
  const server = await startIsolatedServer();
  await createReaders(server, 2, ['Ash']);
  await createReader(server, 'Rare', ['Birch']);
  const viewer = await createReader(server, 'Viewer', ['Birch']);
  await addBook(viewer, 'Ash', 'shelf', { isInFive: true });

  const names = await fetchMatchNames(viewer, 'closestTaste');

  expect(names.at(-1)).toBe('Rare');
});

test.each([
  ['bothFives', { isInFive: true }, { isInFive: true }],
  ['bothLoved', { rating: 4.5 }, { isInFive: true }],
  ['bothRead', { rating: 5 }, { rating: 3 }],
  ['bothReading', { state: 'reading' }, { state: 'reading' }],
  ['viewerReading', { state: 'reading' }, {}],
  ['memberReading', {}, { state: 'reading' }],
  [undefined, { rating: 5 }, { rating: 2 }],
  [undefined, { rating: 2.5, isInFive: true }, { isInFive: true }],
])('the reason is %s for entries %j and %j', async (kind, own, theirs) => {
  const viewer = await sharedServer.createMember();
  const other = await sharedServer.createMember();
  const title = `Diary of ${viewer.displayName}`;
  await addBook(viewer, title, own.state, own);
  await addBook(other, title, theirs.state, theirs);

  const matches = await fetchAllMatches(viewer);

  expect(matches.map(({ reason }) => reason?.kind)).toEqual([kind]);
});

test('covers go from both fives to both loved to both reading', async () => {
  const members = [
    await sharedServer.createMember(),
    await sharedServer.createMember(),
  ];
  for (const member of members) {
    await addBooks(member, ['Moss', 'Reed'].map(createSoloBook));
    await addBook(member, createSoloBook('Current'), 'reading');
    await addBook(member, createSoloBook('Loved'), 'shelf', { rating: 5 });
    await addBook(member, createSoloBook('Chosen'), 'shelf', {
      isInFive: true,
    });
  }

  const [match] = await fetchAllMatches(members[0]);

  expect(match.books.map(({ title }) => title)).toEqual([
    'Chosen',
    'Loved',
    'Current',
  ]);
});

test('other readers are discoverable members who have read a book and share none', async () => {
  const server = await startIsolatedServer();
  const viewer = await createReader(server, 'Viewer', ['Ash']);
  await createReader(server, 'Match', ['Ash']);
  await createReader(server, 'Stranger', ['Birch']);
  await server.createMember('No books');
  const shy = await createReader(server, 'Undiscoverable', ['Birch']);
  await shy.api.members.updatePrivacy.mutate({ isDiscoverable: false });

  expect(await viewer.api.people.listOtherReaders.query()).toMatchObject([
    { member: { displayName: 'Stranger' }, books: [{ title: 'Birch' }] },
  ]);
});
