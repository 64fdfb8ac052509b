import { expect, test } from 'vitest';
import { parseAuthorList, parseWorkList } from './parse-work-list';

test('parses every column of a line', () => {
  const line =
    'salt-road | 2 | -40 | Salt Road | Vera Quill; Bo Ek | Saltvägen | 0-306-40615-2 | Roads | 2.5';

  expect(parseWorkList(line, 'list.txt')).toEqual([
    {
      workKey: 'salt-road',
      tier: 2,
      year: -40,
      title: 'Salt Road',
      authors: ['Vera Quill', 'Bo Ek'],
      alternativeTitles: ['Saltvägen'],
      isbns: ['9780306406157'],
      series: 'Roads',
      seriesNumber: 2.5,
    },
  ]);
});

test('the last four columns are optional', () => {
  expect(
    parseWorkList('salt | 2 | 1990 | Salt | Bo Ek', 'list.txt'),
  ).toMatchObject([
    { alternativeTitles: [], isbns: [], series: null, seriesNumber: null },
  ]);
});

test('ignores comments and blank lines in a file saved on Windows', () => {
  const text = '\uFEFF# comment\r\n\r\nsalt | 2 | 1990 | Salt | Bo Ek\r\n';

  expect(parseWorkList(text, 'list.txt')).toMatchObject([
    { authors: ['Bo Ek'] },
  ]);
});

test.each([
  ['Salt Road | 2 | 1990 | Salt | Bo Ek', 'workKey'],
  ['salt | 6 | 1990 | Salt | Bo Ek', 'tier'],
  ['salt | 2 | soon | Salt | Bo Ek', 'year'],
  ['salt | 2 | 1990 | | Bo Ek', 'title'],
  ['salt | 2 | 1990 | Salt', 'authors'],
  ['salt | 2 | 1990 | Salt | Bo Ek | | 9780306406158', 'isbns'],
  ['salt | 2 | 1990 | Salt | Bo Ek | | | | 2', 'series: required'],
  ['salt | 2 | 1990 | Salt | Bo Ek | | | Roads | two', 'seriesNumber'],
  [
    'salt | 2 | 1990 | Salt | Bo Ek | | | | | extra',
    'expected at most 9 columns',
  ],
])('the error for "%s" names the line and "%s"', (line, expectedText) => {
  expect(() => parseWorkList(`# comment\n${line}`, 'list.txt')).toThrow(
    `list.txt:2: ${expectedText}`,
  );
});

test('the error for an author without a work names the line', () => {
  expect(() =>
    parseAuthorList('Bo Eck | Бу Эк', 'authors.txt', new Set(['Bo Ek'])),
  ).toThrow('authors.txt:1: name: no work has this author');
});
