import { expect, test } from 'vitest';
import {
  createTestBook,
  createTestEntry,
} from '../../../../../test/support/wheel-contents';
import { listFigures } from './reading-labels';
import { listFinishes, listYears, summarizeReading } from './summarize-reading';

function createReadEntry(endDates, { book = {}, ...fields } = {}) {
  const reads = endDates.map((endedOn, index) => ({
    id: String(index),
    startedOn: null,
    endedOn,
    outcome: 'finished',
  }));
  return {
    ...createTestEntry({ state: 'shelf', book: createTestBook(book) }),
    reads,
    ...fields,
  };
}

function summarizeEntries(...entries) {
  return summarizeReading(listFinishes(entries));
}

test('a re-read counts in each of its years, and "long ago" in none', () => {
  const finishes = listFinishes([
    createReadEntry([null, '2019-03', '2026-01-05']),
  ]);

  expect(listYears(finishes)).toEqual([2026, 2019]);
});

test('a stopped read is not a finish', () => {
  const reads = [
    { id: '1', startedOn: null, endedOn: '2026-01', outcome: 'stopped' },
  ];

  expect(
    listFinishes([createReadEntry([], { state: 'stopped', reads })]),
  ).toEqual([]);
});

test('finishes are counted by month at either precision', () => {
  const summary = summarizeEntries(
    createReadEntry(['2026-01-31', '2026-12']),
    createReadEntry(['2026-01']),
  );

  expect(summary.countsByMonth).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test('a page total that lacks a book is marked as a minimum', () => {
  const summary = summarizeEntries(
    createReadEntry(['2026-01'], { book: { pageCount: 1200 } }),
    createReadEntry(['2026-02']),
  );

  expect(listFigures(summary)).toEqual([
    { value: '2', label: 'books' },
    { value: '1,200+', label: 'pages' },
  ]);
});

test('favourites have four stars or more, best first', () => {
  const summary = summarizeEntries(
    ...[4, 3.75, null, 5].map((rating) =>
      createReadEntry(['2026-01'], { rating }),
    ),
  );

  expect(summary.favorites.map(({ rating }) => rating)).toEqual([5, 4]);
});

test('re-reading one book does not make a most-read author', () => {
  const summary = summarizeEntries(
    createReadEntry(['2026-01', '2026-02'], { book: { authors: ['Bo Ek'] } }),
    createReadEntry(['2026-03'], { book: { authors: ['Ines Vale'] } }),
    createReadEntry(['2026-04'], { book: { authors: ['Ines Vale'] } }),
  );

  expect(summary.topAuthors).toEqual([{ author: 'Ines Vale', bookCount: 2 }]);
});
