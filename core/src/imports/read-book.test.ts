import { expect, test } from 'vitest';
import { readGoodreadsRow } from '../../../test/support/imports-csv';

test.each([
  ['a Goodreads formula', '="9780141439587"', ''],
  ['an ISBN-10 alone', '=""', '="0141439580"'],
  ['a dropped leading zero', '9.78E+12', '141439580'],
  ['a decimal point', '9780141439587.0', ''],
  ['thousands separators', '9,780,141,439,587', ''],
  ['an exponent with every digit', '9.780141439587E+12', ''],
  ['hyphens', '978-0-14-143958-7', ''],
])('the ISBN is read from %s', (_description, ISBN13, ISBN) => {
  expect(readGoodreadsRow({ ISBN13, ISBN }).book.isbn13).toBe('9780141439587');
});

test.each([
  '',
  '9.78E+12',
  '9,78014E+12',
  '9780910000000',
  '9780141439588',
  '141439581',
  '0000000000',
  '9789999999991',
])('a row with the ISBN "%s" keeps its title and author', (ISBN13) => {
  expect(readGoodreadsRow({ ISBN13 }).book).toMatchObject({
    title: 'Emma',
    authors: ['Jane Austen'],
    isbn13: null,
  });
});

test.each([
  '1984',
  '11/22/63',
  '채식주의자',
  'ألف ليلة وليلة',
  "'48",
  '<b>Bold</b>',
])('the title %s stays text', (Title) => {
  expect(readGoodreadsRow({ Title }).book.title).toBe(Title);
});

test('line breaks and control characters in a title become spaces', () => {
  const row = readGoodreadsRow({ Title: 'War\nand\u00A0\tPeace\0' });
  expect(row.book.title).toBe('War and Peace');
});

test('an overlong title is truncated at a code point', () => {
  const row = readGoodreadsRow({ Title: '📚'.repeat(501) });
  expect(row.book.title).toBe('📚'.repeat(500));
});

test.each([
  ['1815', 1815],
  ['1815.0', 1815],
  ['1,815', 1815],
  ['n/a', null],
  ['18150', null],
])('the year "%s" is read as %s', (cell, expectedYear) => {
  const row = readGoodreadsRow({ 'Original Publication Year': cell });
  expect(row.book.year).toBe(expectedYear);
});
