import { describe, expect, test } from 'vitest';
import { readCsv } from '../../../test/support/imports-csv';
import { assertFileSize } from './file-kind';

const HEADER = 'Title,Author,Date Read,Exclusive Shelf';
const FIRST_ROW = 'Émile,Jean-Jacques Rousseau,2024/03/02,read';
const SECOND_ROW = '"Absalom, Absalom!",William Faulkner,,to-read';
const CLEAN_FILE = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');

function replaceDelimiter(delimiter) {
  return CLEAN_FILE.replace(/,(?! )/g, delimiter);
}

function createFile(rowCount) {
  return [HEADER, ...Array(rowCount).fill(FIRST_ROW)];
}

test.each([
  ['no change', CLEAN_FILE],
  [
    'underscores and capitals in the header',
    ['TITLE,author,Date_Read ,exclusive_shelf', FIRST_ROW, SECOND_ROW],
  ],
  ['mixed line endings', `${HEADER}\r${FIRST_ROW}\r\n${SECOND_ROW}\n`],
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['a space after each comma', replaceDelimiter(', ')],
  ['a "sep=" line', `sep=;\n${replaceDelimiter(';')}`],
  ['empty rows', [HEADER, '', FIRST_ROW, '  ', SECOND_ROW, ',,,', '']],
  ['a caption above the header', ['Title,"My books"', '', CLEAN_FILE]],
  ['a repeated header', [HEADER, FIRST_ROW, HEADER, SECOND_ROW]],
  ['a trailing delimiter', [HEADER, `${FIRST_ROW},`, `${SECOND_ROW},`]],
])('a file with %s gives the same rows', (_description, file) => {
  expect(readCsv(file).rows).toMatchObject([
    {
      book: { title: 'Émile', authors: ['Jean-Jacques Rousseau'] },
      target: 'shelf',
      finishedOn: '2024-03-02',
      defect: null,
    },
    { book: { title: 'Absalom, Absalom!' }, target: 'pile', defect: null },
  ]);
});

test('a quoted cell after a typed space is one cell', () => {
  const { rows } = readCsv([
    'Author, Title',
    'William Faulkner, "Absalom, Absalom!"',
  ]);
  expect(rows[0].book.title).toBe('Absalom, Absalom!');
});

test('unescaped quotes inside a quoted cell are text', () => {
  const { rows } = readCsv([
    HEADER,
    '"The "Genius" Years",Ann Other,,read',
    FIRST_ROW,
  ]);
  expect(rows.map((row) => row.book.title)).toEqual([
    'The "Genius" Years',
    'Émile',
  ]);
});

test('exactly 5,000 rows are accepted', () => {
  expect(readCsv(createFile(5000)).rows).toHaveLength(5000);
});

describe('refusals', () => {
  test.each([
    ['an empty file', ' \n', 'This file is empty.'],
    ['a header with no rows', HEADER, 'column names but no books'],
    [
      'rows with no titles',
      [HEADER, ',Jane Austen,,read'],
      'no row has a title',
    ],
    [
      'a file with no title column',
      ['Author,Shelf', 'Jane Austen,read'],
      'no "Title" column',
    ],
    ['a web page', ['<title>', 'Sign in', '</title>'], 'This is a web page'],
    [
      "this app's JSON export",
      JSON.stringify(
        { wheel: [{ book: { title: 'Emma' }, note: 'Secret' }] },
        null,
        2,
      ),
      'This is a JSON file',
    ],
    [
      'a PNG',
      Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
      'This is a picture',
    ],
    ['a PDF', '%PDF-1.7\n/Title\n(Emma)', 'This is a PDF'],
    [
      'a .docx document',
      'PK\x03\x04word/document.xml',
      'This is a Word or similar document',
    ],
    ['a video', '\0\0\0\x20ftypisom\0\0\x02\0isomiso2', 'This is a video'],
    ['other binary data', '\x07\0\x01,\x02\n\x03,\0', "a program's own data"],
    [
      'prose',
      ['Dear Ada,', 'Thank you for the book.', 'Ben'],
      'no "Title" column',
    ],
    ['wrapped rows', [`${HEADER};`, `"${FIRST_ROW}";`], 'wrapped in one cell'],
    [
      'a wrapped header',
      [`"${HEADER}"`, `"${FIRST_ROW}"`],
      'wrapped in one cell',
    ],
    ['a ZIP', `PK\x03\x04books.csv\n${CLEAN_FILE}`, 'This is a ZIP'],
    ['an .xlsx workbook', 'PK\x03\x04xl/workbook.xml', 'spreadsheet workbook'],
    [
      'an .xls workbook',
      Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0),
      'spreadsheet workbook',
    ],
    [
      'UTF-16 text',
      Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le'),
      'saved as UTF-16',
    ],
    [
      'a truncated download',
      [HEADER, FIRST_ROW, '"Absalom, Abs'],
      'Line 3 has a cell',
    ],
    [
      'a quote that absorbs the next row',
      ['My books', HEADER, '"Emma,Jane Austen,,read', SECOND_ROW],
      'Line 3 has a cell',
    ],
    [
      '5,001 rows',
      createFile(5001),
      'This file has 5,001 rows, and the limit is 5,000. You can split it',
    ],
    [
      'a file over 5 MB',
      new Uint8Array(5 * 1024 * 1024 + 1),
      'This file is 5.1 MB, and the limit is 5 MB. You can split it',
    ],
  ])('the message for %s names the cause', (_description, file, message) => {
    expect(() => readCsv(file)).toThrow(message);
  });
});

test('a video over 5 MB is named, and gets no advice to split it', () => {
  expect(() => assertFileSize(80_000_000, 'Holiday.MOV')).toThrow(
    'This is a video',
  );
});
