import { expect, test } from 'vitest';
import { sendChanges } from '../../../../../dev/wheel-client';
import { createReader } from '../../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../../test/support/test-server';
import { addBook, listTitles } from '../../../../../test/support/wheel-helpers';

async function fetchNextInSeries(viewer) {
  const { nextInSeries } = await viewer.api.people.listSuggestions.query();
  return nextInSeries;
}

async function createSeriesReader(rating: number) {
  const server = await startIsolatedServer();
  await createReader(server, 'Ben', [
    'Birch (Forest, #2)',
    'Cedar (Forest, #3)',
  ]);
  const viewer = await server.createMember();
  await addBook(viewer, 'Ash (Forest, #1)', 'shelf', { rating });
  return { server, viewer };
}

test('the next book of a series is suggested, by the same author', async () => {
  const { server, viewer } = await createSeriesReader(4);
  await addBook(await server.createMember(), {
    title: 'Acorn (Forest, #2)',
    authors: ['Someone Else'],
  });

  expect(await fetchNextInSeries(viewer)).toMatchObject([
    { book: { title: 'Birch' }, reason: { kind: 'series', ownTitle: 'Ash' } },
  ]);
});

test('a disliked series is not continued', async () => {
  const { viewer } = await createSeriesReader(2);

  expect(await fetchNextInSeries(viewer)).toEqual([]);
});

test('a series whose next book is on the pile is not continued further', async () => {
  const { viewer } = await createSeriesReader(4);
  await addBook(viewer, 'Birch (Forest, #2)', 'pile');

  expect(await fetchNextInSeries(viewer)).toEqual([]);
});

test('a series continues from its furthest started book', async () => {
  const { viewer } = await createSeriesReader(4);
  await addBook(viewer, 'Birch (Forest, #2)', 'reading');

  expect(listTitles(await fetchNextInSeries(viewer))).toEqual(['Cedar']);
});

test('a later book on the pile does not hide the next one', async () => {
  const { viewer } = await createSeriesReader(4);
  await addBook(viewer, 'Cedar (Forest, #3)', 'pile');

  expect(listTitles(await fetchNextInSeries(viewer))).toEqual(['Birch']);
});

test('a series whose furthest book was stopped is not continued', async () => {
  const { viewer } = await createSeriesReader(4);
  const { entryId } = await addBook(viewer, 'Birch (Forest, #2)', 'reading');
  await sendChanges(viewer, [{ type: 'stopReading', entryId }]);

  expect(await fetchNextInSeries(viewer)).toEqual([]);
});

test('a dismissed next book is not suggested again', async () => {
  const { viewer } = await createSeriesReader(4);
  const [{ book }] = await fetchNextInSeries(viewer);

  await viewer.api.people.dismissSuggestion.mutate({ bookId: book.id });

  expect(await fetchNextInSeries(viewer)).toEqual([]);
});

test('the series that is being read comes first', async () => {
  const { server, viewer } = await createSeriesReader(4);
  await createReader(server, 'Cleo', ['Reef (Ocean, #2)']);
  await addBook(viewer, 'Tide (Ocean, #1)', 'reading');

  expect(listTitles(await fetchNextInSeries(viewer))).toEqual([
    'Reef',
    'Birch',
  ]);
});
