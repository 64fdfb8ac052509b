import { describe, expect, test } from 'vitest';
import { readCsv, readGoodreadsRow } from '../../../test/support/imports-csv';

/** Each item of `dateCells` is "Date Read" or "Date Read,Date Added". */
function readFinishDates(dateCells, options) {
  const { rows, ambiguousDateText } = readCsv(
    [
      'Title,Exclusive Shelf,Date Read,Date Added',
      ...dateCells.map((cells) => `Emma,read,${cells}`),
    ],
    options,
  );
  return { dates: rows.map((row) => row.finishedOn), ambiguousDateText };
}

test.each([
  ['2024/03/02', '2024-03-02'],
  ['2024-3-2 0:00', '2024-03-02'],
  ['2024-03-02T23:30:00-08:00', '2024-03-02'],
  ['20240302', '2024-03-02'],
  ['2 Mar 2024', '2024-03-02'],
  ['02-Mar-24', '2024-03-02'],
  ['Saturday, March 2nd, 2024', '2024-03-02'],
  ['31.03.1999', '1999-03-31'],
  ['31/3/99', '1999-03-31'],
  ['45353', '2024-03-02'],
  ['2024/03', '2024-03'],
  ['03/2024', '2024-03'],
  ['March 2024', '2024-03'],
  ['Mar-24', '2024-03'],
  ['2026/06', '2026-06'],
  ['2026/06/15', '2026-06-15'],
])('the date %s is read as %s', (cell, finishedOn) => {
  expect(readGoodreadsRow({ 'Date Read': cell })).toMatchObject({
    finishedOn,
    hasDroppedDate: false,
  });
});

test('a read book with no date goes to the shelf with no date', () => {
  expect(
    readGoodreadsRow({ 'Date Read': '', 'Date Added': '2024/03/02' }),
  ).toMatchObject({
    target: 'shelf',
    finishedOn: null,
    hasDroppedDate: false,
  });
});

test.each([
  '2023/02/29',
  '13/13/2021',
  '0001/01/01',
  '2026/06/16',
  '2026/07',
  '2021',
  'March',
  '2. März 2024',
  '#####',
])('the date %s is dropped and reported, and its book is kept', (cell) => {
  expect(readGoodreadsRow({ 'Date Read': cell })).toMatchObject({
    target: 'shelf',
    finishedOn: null,
    hasDroppedDate: true,
  });
});

test('a yes/no "Finished" column is not reported as dropped dates', () => {
  const { rows } = readCsv(['Title,Finished', 'Emma,yes']);
  expect(rows[0].hasDroppedDate).toBe(false);
});

test('a start date after the finish date is dropped and reported', () => {
  const { rows } = readCsv([
    'Title,Started,Finished',
    'Emma,2024-05-01,2024-03-02',
  ]);
  expect(rows[0]).toMatchObject({
    startedOn: null,
    finishedOn: '2024-03-02',
    hasDroppedDate: true,
  });
});

test('an incomplete last finish is reported when an earlier read replaces it', () => {
  const { rows } = readCsv([
    'Title,Authors,Read Status,Last Date Read,Dates Read',
    'Emma,Jane Austen,read,2024,"2024, 2020/01/01-2020/01/09"',
  ]);
  expect(rows[0]).toMatchObject({
    finishedOn: '2020-01-09',
    hasDroppedDate: true,
  });
});

describe('date order', () => {
  test('one month-first date decides the whole file', () => {
    expect(readFinishDates(['3/4/2021', '11/28/2021'])).toEqual({
      dates: ['2021-03-04', '2021-11-28'],
      ambiguousDateText: null,
    });
  });

  test('a day-first date in "Date Added" decides the whole file', () => {
    expect(readFinishDates(['3/4/22,31/3/22'])).toEqual({
      dates: ['2022-04-03'],
      ambiguousDateText: null,
    });
  });

  test('an undecided date is left empty and offered as the question', () => {
    expect(readFinishDates(['5/5/2021', '3/4/2021'])).toEqual({
      dates: ['2021-05-05', null],
      ambiguousDateText: '3/4/2021',
    });
  });

  test('the answer fills in the undecided dates', () => {
    const { dates } = readFinishDates(['3/4/2021'], { dateOrder: 'dayFirst' });
    expect(dates).toEqual(['2021-04-03']);
  });

  test('an ambiguous date that is not imported raises no question', () => {
    expect(readFinishDates([',11/2/2020']).ambiguousDateText).toBeNull();
  });

  test('a file with both orders keeps its certain dates and asks about the rest', () => {
    expect(readFinishDates(['31/3/2022', '3/31/2022', '3/4/2022'])).toEqual({
      dates: ['2022-03-31', '2022-03-31', null],
      ambiguousDateText: '3/4/2022',
    });
  });
});
