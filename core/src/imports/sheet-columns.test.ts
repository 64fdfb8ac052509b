import { describe, expect, test } from 'vitest';
import { readCsv, TODAY } from '../../../test/support/imports-csv';
import { readRows } from './read-rows';
import { readTable } from './read-table';
import { createDefaultChoice } from './row-choices';
import {
  assignColumn,
  listUnusedColumnNames,
  setHeaderIncluded,
  shouldAskForColumns,
} from './sheet-columns';

const toTable = (lines) => readTable(Buffer.from(lines.join('\n')));
const listRows = (table) =>
  readRows(table, { today: TODAY, dateOrder: null }).rows;

describe('asking which column is which', () => {
  test.each([
    ['Titre,Author,Status', true],
    ['Title,Auteur,Status', true],
    ['Title,Author,Etat', true],
    ['Title,Author,Status', false],
  ])('the header %s needs the question: %s', (header, expected) => {
    expect(
      shouldAskForColumns(toTable([header, 'Emma,Jane Austen,read'])),
    ).toBe(expected);
  });

  test('the answers give the rows their titles and authors', () => {
    const table = toTable([
      'Mes livres',
      'Titre;Auteur',
      'Émile, ou De l’éducation;Rousseau',
      'Candide;Voltaire',
    ]);

    const [row] = listRows(
      assignColumn(assignColumn(table, 0, 'title'), 1, 'authors'),
    );

    expect(row.book).toMatchObject({
      title: 'Émile, ou De l’éducation',
      authors: ['Rousseau'],
    });
  });

  test('a sheet without column names keeps its first book', () => {
    const table = assignColumn(
      toTable(['Emma,Jane Austen', 'Candide,Voltaire']),
      0,
      'title',
    );

    expect(
      listRows(setHeaderIncluded(table, true)).map((row) => row.book.title),
    ).toEqual(['Emma', 'Candide']);
  });

  test('an unused column is named, unless it is empty', () => {
    expect(
      listUnusedColumnNames(toTable(['Title,Lent To,Price', 'Emma,Ben,'])),
    ).toEqual(['Lent To']);
  });
});

test('no row of a to-do list is selected', () => {
  const { rows } = readCsv([
    'Title,Status,Due',
    'Call the clinic,Done,',
    'Buy bread,In progress,',
  ]);

  expect(rows.map((row) => createDefaultChoice(row).isSelected)).toEqual([
    false,
    false,
  ]);
});

test.each([
  ['Title,Volume', 'Tides,2', { title: 'Tides, Vol. 2' }],
  ['Title,Volume', 'Tides Vol. 2,2', { title: 'Tides Vol. 2' }],
  ['Title,Volume', 'Tides,IV', { title: 'Tides, Vol. IV' }],
  ['Title,Subtitle', 'Tides,Dog Days', { title: 'Tides: Dog Days' }],
  [
    'Title,Series',
    'Tides,Gulls (#2.0)',
    { title: 'Tides', series: 'Gulls', seriesNumber: 2 },
  ],
  [
    'Title,Series #,Series',
    'Tides,2.5,Gulls',
    { series: 'Gulls', seriesNumber: 2.5 },
  ],
  [
    'Title,Series,Volume',
    'Tides,Gulls,2',
    { title: 'Tides', series: 'Gulls', seriesNumber: 2 },
  ],
  ['Name,Author', 'Tides,Ann Lee', { title: 'Tides' }],
  ['title,author_details', 'Tides,"Lee, Ann"', { authors: ['Ann Lee'] }],
  [
    'Title,Authors',
    'Tides,Ann Lee | Bo Park',
    { authors: ['Ann Lee', 'Bo Park'] },
  ],
  [
    'Title,Author,Contributors,Read Status',
    'Tides,"ONE, Bo Park",,',
    { authors: ['ONE', 'Bo Park'] },
  ],
])('the columns %s with %s give the book %j', (header, line, book) => {
  expect(readCsv([header, line]).rows[0].book).toMatchObject(book);
});

test.each([
  [
    ['Jane Austen', 'Ann Lee'],
    ['ONE', 'Bo Park'],
  ],
  [['"Austen, Jane"', '"Lee, Ann"'], ['Bo Park ONE']],
])('beside the names %j, "ONE, Bo Park" is %j', (otherCells, authors) => {
  const lines = ['"ONE, Bo Park"', ...otherCells].map(
    (cell) => `Tides,${cell}`,
  );

  expect(readCsv(['Title,Author', ...lines]).rows[0].book.authors).toEqual(
    authors,
  );
});

test("Open Library's bookshelves are statuses", () => {
  const { rows } = readCsv([
    'Title,Bookshelf',
    'Emma,Already Read',
    'Kindred,Want to Read',
  ]);

  expect(rows.map((row) => row.target)).toEqual(['shelf', 'pile']);
});

test('a row with only an unknown ISBN is kept, unselected', () => {
  expect(readCsv(['ISBN,Status', '9791000000015,read']).rows).toMatchObject([
    { book: { title: 'ISBN 9791000000015' }, defect: 'unknownIsbn' },
  ]);
});
