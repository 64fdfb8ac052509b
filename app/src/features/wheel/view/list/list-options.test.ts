import { describe, expect, it } from 'vitest';
import { createDisplayedEntry } from '../../../../../../test/support/wheel-contents';
import { applyListOptions, listFilterValues } from './list-options';

function createEntry(title, bookFields, fields = {}) {
  const entry = createDisplayedEntry(title, 'shelf', fields);
  return { ...entry, book: { ...entry.book, ...bookFields } };
}

const ENTRIES = [
  createEntry(
    'Cedar',
    {
      authors: ['Ann Young'],
      series: 'Trees',
      seriesNumber: 10,
      pageCount: 90,
    },
    {
      rating: 4.5,
      tags: ['club', 'gift'],
      finishedOn: '2024-05',
      reads: [
        { endedOn: '2011-01', outcome: 'finished' },
        { endedOn: '2015-01', outcome: 'stopped' },
      ],
    },
  ),
  createEntry('Dock', {}, { tags: ['gift'] }),
  createEntry(
    'The Birch',
    {
      authors: ['Martin King Jr.'],
      series: 'Trees',
      seriesNumber: 2,
      pageCount: 400,
    },
    { rating: 4 },
  ),
  createEntry(
    'Élm',
    { authors: ['Zoe Kay'], pageCount: 1000 },
    { rating: 5, finishedOn: '2024-01-02' },
  ),
];

function listIds(options) {
  return applyListOptions(ENTRIES, {
    sortOrder: 'wheel',
    filters: {},
    ...options,
  }).map(({ id }) => id);
}

describe('applyListOptions', () => {
  it.each([
    ['title', ['The Birch', 'Cedar', 'Dock', 'Élm']],
    ['author', ['Élm', 'The Birch', 'Cedar', 'Dock']],
    ['rating', ['Élm', 'Cedar', 'The Birch', 'Dock']],
    ['length', ['Cedar', 'The Birch', 'Élm', 'Dock']],
  ])('sorts by %s', (sortOrder, expectedIds) => {
    expect(listIds({ sortOrder })).toEqual(expectedIds);
  });

  it.each([
    [
      'whole stars, with their fractions',
      { rating: '4 stars' },
      ['Cedar', 'The Birch'],
    ],
    ['a missing rating', { rating: 'Not rated' }, ['Dock']],
    ['a tag', { tag: 'gift' }, ['Cedar', 'Dock']],
    ['the year of an earlier read', { year: '2011' }, ['Cedar']],
    ['a series, in its own order', { series: 'Trees' }, ['The Birch', 'Cedar']],
    ['two filters at once', { year: '2024', tag: 'gift' }, ['Cedar']],
  ])('filters by %s', (_, filters, expectedIds) => {
    expect(listIds({ filters })).toEqual(expectedIds);
  });
});

describe('listFilterValues', () => {
  it.each([
    ['rating', ['5 stars', '4 stars', 'Not rated']],
    ['tag', ['gift', 'club']],
    ['year', ['2024', '2011']],
    ['series', ['Trees']],
  ])('lists each %s that a book has', (name, expectedValues) => {
    expect(listFilterValues(ENTRIES, name)).toEqual(expectedValues);
  });
});
