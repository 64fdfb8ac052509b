import { expect, test } from 'vitest';
import { createIsbndb } from './isbndb';

const isbn13 = '9780306406157';
const isbndb = createIsbndb({ baseUrl: '', apiKey: '' });

test.each([
  [['Smith', 'Frank'], ['Frank Smith']],
  [['Smith, Frank'], ['Frank Smith']],
  [['Le Guin', 'Ursula K.'], ['Ursula K. Le Guin']],
  [
    ['Smith, Frank', 'Lee, Mary Ann'],
    ['Frank Smith', 'Mary Ann Lee'],
  ],
  [
    ['Frank Smith', 'Ann Lee'],
    ['Frank Smith', 'Ann Lee'],
  ],
  [
    ['Homer', 'Ann Lee'],
    ['Homer', 'Ann Lee'],
  ],
  [['Frank Smith, Jr.'], ['Frank Smith, Jr.']],
])('the authors %j become %j', (authors, expectedAuthors) => {
  const [record] = isbndb.parseResponse(
    { book: { title: 'Salt', isbn13, authors } },
    { kind: 'isbn', value: isbn13 },
  );

  expect(record?.authors).toEqual(expectedAuthors);
});
