import { expect, test } from 'vitest';
import { BookIndex, type IndexableBook } from './book-index';

const ISBN = '9780306406157';
const HARBOUR = { title: 'The Harbour', authors: ['Ann Lee'] };
const MEADOW = { title: 'The Meadow', authors: ['Ann Lee'] };

function createIndex(...books: IndexableBook[]) {
  const index = new BookIndex<string>();
  books.forEach((book) => index.add(book, book.title));
  return index;
}

test.each(['id', 'workKey'])(
  'an equal %s matches whatever the title',
  (field) => {
    const index = createIndex({ ...HARBOUR, [field]: 'key' });

    expect(index.find({ title: 'Other', authors: [], [field]: 'key' })).toBe(
      'The Harbour',
    );
  },
);

test('an ISBN does not override another title by the same author', () => {
  const index = createIndex({ ...HARBOUR, isbn13: ISBN });

  expect(
    index.find({ ...HARBOUR, title: 'Der Hafen', isbn13: ISBN }),
  ).toBeUndefined();
});

test('an ISBN does not match another title by another author', () => {
  const index = createIndex({ ...HARBOUR, isbn13: ISBN });

  expect(
    index.find({ title: 'Salt', authors: ['Bo Park'], isbn13: ISBN }),
  ).toBeUndefined();
});

test("a box set's ISBN does not match two books of its series", () => {
  const first = { ...HARBOUR, title: 'Salt (Tides, #1)', isbn13: ISBN };

  expect(
    createIndex(first).find({ ...first, title: 'Smoke (Tides, #2)' }),
  ).toBeUndefined();
});

test('a title match takes precedence over an unverified ISBN', () => {
  const index = createIndex({ ...HARBOUR, isbn13: ISBN }, MEADOW);

  expect(index.find({ ...MEADOW, isbn13: ISBN })).toBe('The Meadow');
});

test('the first added of two matching books is returned', () => {
  const index = createIndex(
    { ...HARBOUR, title: 'Tides: The Long Pull of the Winter Moon' },
    { ...HARBOUR, title: 'Tides: Science of the Open Sea' },
  );

  expect(index.find({ ...HARBOUR, title: 'Tides' })).toBe(
    'Tides: The Long Pull of the Winter Moon',
  );
});

test('the last of a thousand books with one title is found', () => {
  const books = Array.from({ length: 1000 }, (_, index) => ({
    title: 'Poems',
    authors: [`Poet ${index}`],
  }));

  expect(
    createIndex(...books).find({ title: 'Poems', authors: ['Poet 999'] }),
  ).toBe('Poems');
});
