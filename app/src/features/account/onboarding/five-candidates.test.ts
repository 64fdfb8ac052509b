import { expect, test } from 'vitest';
import {
  createTestBook,
  createTestEntry,
} from '../../../../../test/support/wheel-contents';
import { listFiveCandidates } from './five-candidates';

function createEntry(title: string, { author = title, ...fields }) {
  return createTestEntry({
    book: createTestBook({ title, authors: [author] }),
    state: 'shelf',
    ...fields,
  });
}

function listTitles(entries) {
  return listFiveCandidates(entries).map(({ book }) => book.title);
}

test('the best-rated books come first', () => {
  const entries = [
    createEntry('Dune', { rating: 3 }),
    createEntry('Emma', { rating: null }),
    createEntry('Circe', { rating: 5 }),
  ];

  expect(listTitles(entries)).toEqual(['Circe', 'Emma', 'Dune']);
});

test("an author's second book follows other authors' books of the same rating", () => {
  const entries = [
    createEntry('Emma', { rating: 5, author: 'Austen' }),
    createEntry('Persuasion', { rating: 5, author: 'Austen' }),
    createEntry('Circe', { rating: 5 }),
    createEntry('Dune', { rating: 4 }),
  ];

  expect(listTitles(entries)).toEqual(['Emma', 'Circe', 'Persuasion', 'Dune']);
});

test.each([{ rating: 2 }, { isPrivate: true }, { fiveSlot: 1 }])(
  'a book with %j is not offered',
  (fields) => {
    expect(listTitles([createEntry('Emma', fields)])).toEqual([]);
  },
);
