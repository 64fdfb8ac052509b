import { describe, expect, test } from 'vitest';
import { startSharedServer } from '../../test/support/test-server';
import { addBook } from '../../test/support/wheel-helpers';
import { createSearchReporter } from './report';

const server = await startSharedServer();

async function createReader(books: string[][]) {
  const member = await server.createMember();
  for (const [title, author, isbn13] of books) {
    await addBook(member, { title, authors: [author], isbn13 }, 'shelf');
  }
  return member;
}

await createReader([
  ['Renegade Atlas (Renegade Star, #2)', 'J.N. Chaney'],
  ['Renegade Star', 'J.N. Chaney'],
  ['S.', 'J.J. Abrams'],
  ['ความสุขของกะทิ', 'งามพรรณ เวชชาชีวะ'],
  ['Quillfort (Discworld, #1.5)', 'Ann Lee'],
]);
const reportSearch = await createSearchReporter(
  await createReader([
    ['Daisy Jones & The Six', 'Taylor Jenkins Reid'],
    ["Harry Potter and the Philosopher's Stone", 'J.K. Rowling'],
    ['The Hobbit', 'J.R.R. Tolkien'],
    ['Nineteen Eighty-Four', 'George Orwell'],
    ['Salt Almanac', 'Ann Lee', '9780306406157'],
  ]),
);

async function listTitles(query: string, list: 'books' | 'wheel') {
  return (await reportSearch(query))[list].map(({ title }) => title);
}

describe('Add book', () => {
  test.each([
    ['Pride and Prejudise', 'Pride and Prejudice'],
    ['The Hobit', 'The Hobbit'],
    ['Frankenstien', 'Frankenstein'],
    ['hunger games catching fire', 'Catching Fire'],
    ['Catching Fire (The Hunger Games, #2)', 'Catching Fire'],
    [
      'The Lord of the Rings: The Fellowship of the Ring',
      'The Fellowship of the Ring',
    ],
    ['7 husbands', 'The Seven Husbands of Evelyn Hugo'],
    ['colour purple walker', 'The Color Purple'],
    ['三體', 'The Three-Body Problem'],
    ['978067978326851000', 'Pride and Prejudice'],
    ['9780679783268 (ISBN10: 0679783261)', 'Pride and Prejudice'],
    ['Renegade Star by J.N. Chaney', 'Renegade Star'],
    ['Renegade Stra', 'Renegade Star'],
    ['S.', 'S.'],
    ['กะทิ', 'ความสุขของกะทิ'],
  ])('"%s" lists %s first', async (query, expectedTitle) => {
    expect((await listTitles(query, 'books'))[0]).toBe(expectedTitle);
  });

  test.each([
    ['Tolkein', 'Tolkien'],
    ['Steven King', 'Stephen King'],
    ['Jane Austin', 'Jane Austen'],
    ['T.J. Klune', 'Klune'],
    ['Dostoyevsky', 'Dostoevsky'],
    ['leguin', 'Le Guin'],
    ['JN Chaney', 'J.N. Chaney'],
  ])('"%s" lists a book by %s first', async (query, expectedName) => {
    const { books } = await reportSearch(query);

    expect(books[0]?.authors[0]).toContain(expectedName);
  });

  test('a series is in order across both sources', async () => {
    expect((await listTitles('discworld', 'books')).slice(0, 2)).toEqual([
      expect.stringMatching(/^The Colou?r of Magic$/),
      'Quillfort',
    ]);
  });
});

describe('the wheel', () => {
  test.each([
    ['daisy jones and the six', ['Daisy Jones & The Six']],
    ["sorcerer's stone", ["Harry Potter and the Philosopher's Stone"]],
    ['jrr tolkien', ['The Hobbit']],
    ['1984 by orwell', ['Nineteen Eighty-Four']],
    ['0-306-40615-2', ['Salt Almanac']],
    ['???', []],
  ])('"%s" lists %j', async (query, expectedTitles) => {
    expect(await listTitles(query, 'wheel')).toEqual(expectedTitles);
  });
});
