import { expect, test } from 'vitest';
import { formatShortTurn, formatTurn } from './turns';

test('the first pile book is up next when nothing is being read', () => {
  expect(formatTurn({ pileIndex: 0, readingCount: 0, daysPerBook: 21 })).toBe(
    'up next',
  );
});

test('the books being read count as ahead of the pile', () => {
  expect(formatTurn({ pileIndex: 1, readingCount: 1, daysPerBook: 21 })).toBe(
    'in about 6 weeks',
  );
});

test.each([
  [1, 'in about 1 week', 'in 1 wk'],
  [11, 'in about 2 weeks', 'in 2 wk'],
  [56, 'in about 8 weeks', 'in 8 wk'],
  [63, 'in about 2 months', 'in 2 mo'],
  [730, 'in about 24 months', 'in 24 mo'],
  [760, 'in about 2 years', 'in 2 yr'],
])('a wait of %i days reads "%s"', (daysPerBook, label, shortLabel) => {
  const turn = { pileIndex: 1, readingCount: 0, daysPerBook };

  expect([formatTurn(turn), formatShortTurn(turn)]).toEqual([
    label,
    shortLabel,
  ]);
});
