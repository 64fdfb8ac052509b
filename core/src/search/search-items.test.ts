import { expect, test } from 'vitest';
import { listSearchTokens, type SearchableBook } from './search-document';
import { searchItems } from './search-items';

function searchTitles(
  query: string,
  ...books: (string | Partial<SearchableBook>)[]
) {
  const items = books.map((book) => ({
    title: 'Untitled',
    authors: ['Vera Quill'],
    ...(typeof book === 'string' ? { title: book } : book),
  }));
  return searchItems(items, query, (book) => ({
    book,
    tokens: listSearchTokens(book),
  })).map(({ title }) => title);
}

test.each([
  ['case and accents', 'CIEN anos', 'Cien años de soledad'],
  ['letters without a decomposition', 'strasse', 'Die Straße'],
  ['an apostrophe', 'enders', 'Ender’s Game'],
  ['an elision', 'etranger', "L'Étranger"],
  ['"and" for "&"', 'salt and smoke', 'Salt & Smoke'],
  ['"by" and an author', 'salt by quill', 'Salt'],
  ['digits for a word', '20000 leagues', 'Twenty Thousand Leagues'],
  ['a thousands separator', 'twenty thousand leagues', '20,000 Leagues'],
  ['words for digits', 'fahrenheit four fifty-one', 'Fahrenheit 451'],
  ['a missing letter', 'hobit', 'The Hobbit'],
  ['an extra letter', 'hobbbit', 'The Hobbit'],
  ['a wrong first letter', 'gobbit', 'The Hobbit'],
  ['transposed letters', 'hobbti', 'The Hobbit'],
  ['a slip in a stop word', 'teh hobbit', 'The Hobbit'],
  ['a slip in an unfinished word', 'frnaken', 'Frankenstein'],
  ['a slip in each of two words', 'wutherin hieghts', 'Wuthering Heights'],
  ['a slip in Cyrillic', 'мастер и маргорита', 'Мастер и Маргарита'],
  ['a missing space', 'kill amockingbird', 'To Kill a Mockingbird'],
  ['an extra space', 'mocking bird', 'To Kill a Mockingbird'],
  ['a misplaced space', 'wutherin gheights', 'Wuthering Heights'],
  ['a letter for a space', 'wutheringnheights', 'Wuthering Heights'],
  ['an unknown subtitle', 'Sapiens: A Brief History of Humankind', 'Sapiens'],
  ['part of a Thai title', 'กะทิ', 'ความสุขของกะทิ'],
  ['the last character of a Japanese title', '森', 'ノルウェイの森'],
  ['simplified Chinese', '红楼', '紅樓夢'],
  ['a Korean prefix', '채식', '채식주의자'],
  ['Devanagari vowel signs', 'गोदान', 'गोदान'],
])('search allows for %s', (_, query, title) => {
  expect(searchTitles(query, 'Other Book', title)).toEqual([title]);
});

test.each([
  ['jrr tolkien', 'J. R. R. Tolkien'],
  ['T.J. Klune', 'TJ Klune'],
  ['leguin', 'Ursula K. Le Guin'],
  ['de lillo', 'Don DeLillo'],
  ['steven king', 'Stephen King'],
])('"%s" finds the author %s', (query, author) => {
  expect(searchTitles(query, 'Other Book', { authors: [author] })).toEqual([
    'Untitled',
  ]);
});

test('a slip that makes another known word is forgiven', () => {
  const emma = { title: 'Emma', authors: ['Jane Austen'] };

  expect(searchTitles('jane austin', emma, 'Austin Stories')).toEqual(['Emma']);
});

test('a corrected title is preferred to the part before its colon', () => {
  expect(
    searchTitles('Salt: The Lnog Road', 'Salt', 'Salt: The Long Road'),
  ).toEqual(['Salt: The Long Road']);
});

test('near matches are left out when the query matches as typed', () => {
  expect(searchTitles('stone', 'Stove', 'Stone')).toEqual(['Stone']);
});

test.each([
  ['symbols', '???', 'Salt'],
  ['another number', '1985', '1984'],
  ['a slip in three letters', 'cot', 'Cat'],
  ['two slips in one word', 'hibit', 'The Hobbit'],
])('search finds nothing for %s', (_, query, title) => {
  expect(searchTitles(query, title)).toEqual([]);
});

test('blank text keeps every item', () => {
  expect(searchTitles(' ', 'Salt', 'Ash')).toEqual(['Salt', 'Ash']);
});

test('an identical title precedes one with an article, then prefixes and other words', () => {
  expect(
    searchTitles('road', 'Salt Road', 'Road Home', 'The Road', 'Road'),
  ).toEqual(['Road', 'The Road', 'Road Home', 'Salt Road']);
});

const TIDES = [
  { title: 'Ebb', series: 'Tides', seriesNumber: 10 },
  { title: 'Spray', series: 'Tides' },
  { title: 'Flood', series: 'The Tides', seriesNumber: 2 },
];

test('a series is listed in reading order', () => {
  expect(searchTitles('tides', ...TIDES)).toEqual(['Flood', 'Ebb', 'Spray']);
});

test.each(['tides 2', 'tides book two', 'Tides, Vol. 2'])(
  '"%s" finds that volume',
  (query) => {
    expect(searchTitles(query, ...TIDES)).toEqual(['Flood']);
  },
);
