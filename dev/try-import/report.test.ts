import { expect, test } from 'vitest';
import { importCsv } from '../../test/support/imports-helpers';
import { startSharedServer } from '../../test/support/test-server';
import { createBookNumbering, createReport, listWarnings } from './report';

const server = await startSharedServer();

async function importRows(rows) {
  const header = 'Title,Author,Exclusive Shelf,Date Read';
  return importCsv(await server.createMember(), [header, ...rows]);
}

test('books are numbered by first appearance across files, and unticked rows have none', async () => {
  const assignBookNumber = createBookNumbering();
  const results = [
    await importRows([
      'Emma,Jane Austen,read,',
      'Ulysses,James Joyce,gave-up,',
      'Candide,Voltaire,read,',
      'EMMA,Jane Austen,to-read,',
    ]),
    await importRows(['Ulysses,James Joyce,read,', 'Candide,Voltaire,read,']),
  ];

  const bookNumbers = results.map((result) =>
    createReport(result, new Set(), assignBookNumber).rows.map(
      (row) => row.book,
    ),
  );

  expect(bookNumbers).toEqual([
    [1, null, 2, 1],
    [3, 2],
  ]);
});

test('an ambiguous date gives a warning', async () => {
  const result = await importRows(['Emma,Jane Austen,read,3/4/2021']);

  expect(listWarnings(result)).toEqual([
    'Dates such as 3/4/2021 are ambiguous (day first or month first) and were left empty.',
  ]);
});

test('a row reports the details that the server stored', async () => {
  const result = await importCsv(await server.createMember(), [
    'Title,Author,Exclusive Shelf,My Rating,My Review,Private Notes,Read Count,Bookshelves,Number of Pages',
    'Tides,Ann Other,read,4,Good<br/>Long,Lent,2,"sea, owned",310',
  ]);

  expect(
    createReport(result, new Set(), createBookNumbering()).rows,
  ).toMatchObject([
    {
      rating: 4,
      review: 'Good\nLong',
      note: 'Lent',
      readCount: 2,
      tags: ['sea', 'owned'],
      pageCount: 310,
    },
  ]);
});
