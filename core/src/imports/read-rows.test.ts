import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  readCsv,
  readGoodreadsRow,
  TODAY,
} from '../../../test/support/imports-csv';
import { bookReferenceSchema } from '../books/book';
import { partialDateSchema } from '../dates/calendar-date';
import { hasFutureDate } from '../wheel/reading-dates';
import { buildImportEntries } from './build-entries';
import { ImportFileError } from './import-file-error';
import { SERVICE_FORMATS } from './import-formats';
import { importEntrySchema } from './import-protocol';
import { PLAIN_FORMAT } from './plain-format';

test('invalid UTF-8 is a defect in a title or an author, but not in an unused column', () => {
  const lines = [
    'Title,Author,Publisher',
    'Émile,Jean-Jacques Rousseau,Folio',
    'Germinal,Émile Zola,Folio',
    'Candide,Voltaire,Éditions du Seuil',
  ];
  const { rows } = readCsv(Buffer.from(lines.join('\n'), 'latin1'));
  expect(rows.map((row) => row.defect)).toEqual([
    'damagedText',
    'damagedText',
    null,
  ]);
});

test.each([
  'GRANDE SERTÃO',
  'Whose Body??',
  '???',
  'Why?not',
  'Les MisÃ©rables',
])('the title %s is valid UTF-8, and so has no defect', (Title) => {
  expect(readGoodreadsRow({ Title }).defect).toBeNull();
});

test('an unquoted comma in a title is a defect', () => {
  const { rows } = readCsv([
    'Title,Author',
    'Absalom, Absalom!,William Faulkner',
  ]);
  expect(rows[0].defect).toBe('extraCells');
});

test('a row with an author but no title is counted', () => {
  const contents = readCsv([
    'Title,Author,Pages',
    'Emma,Jane Austen,474',
    ',Voltaire,129',
    ',,603',
  ]);
  expect(contents).toMatchObject({
    rows: [{ book: { title: 'Emma' } }],
    untitledRowCount: 1,
  });
});

test('a totals row is ignored, but a book called Total is not', () => {
  const { rows } = readCsv([
    'Title,Author,Pages',
    'Total,Rebecca Miller,192',
    'Total,,192',
  ]);
  expect(rows).toMatchObject([{ book: { authors: ['Rebecca Miller'] } }]);
});

const fragmentArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.nat(99_999).map(String),
  fc.constantFrom(
    ...[
      '"',
      '\0',
      '\r',
      '\t',
      ';',
      '|',
      '-',
      '/',
      ' ',
      "'",
      '=',
      '\uD83D',
      '(Editor)',
      'Jr.',
    ],
    ...[
      'read',
      'reading',
      'Mar',
      '3/4/21',
      '2024/02/30',
      '2024/03/02',
      '2999-01',
      '0141439580',
    ],
    'long '.repeat(150),
  ),
);
const cellArbitrary = fc
  .array(fragmentArbitrary, { maxLength: 3 })
  .map((fragments) => fragments.join(''));
const fileArbitrary = fc
  .constantFrom(...SERVICE_FORMATS, PLAIN_FORMAT)
  .chain((format) => {
    const columnNames = Object.values(format.columns).flat();
    return fc
      .array(fc.tuple(...columnNames.map(() => cellArbitrary)), {
        maxLength: 4,
      })
      .map((rows) => [columnNames, ...rows].map((cells) => cells.join()));
  });

function readRowsUnlessRefused(file) {
  try {
    return readCsv(file).rows;
  } catch (error) {
    expect(error).toBeInstanceOf(ImportFileError);
    return [];
  }
}

test('any input gives either a refusal or rows that the server accepts', () => {
  let checkedRowCount = 0;
  fc.assert(
    fc.property(
      fc.oneof(fileArbitrary, fc.uint8Array({ size: 'medium' })),
      (file) => {
        for (const row of readRowsUnlessRefused(file)) {
          expect(bookReferenceSchema.parse(row.book)).toEqual(row.book);
          partialDateSchema
            .nullable()
            .array()
            .parse([row.startedOn, row.finishedOn]);
          expect(hasFutureDate(row, TODAY)).toBe(false);
          const choice = {
            isSelected: true,
            target: row.target ?? 'shelf',
            isPrivate: false,
          };
          const [entry] = buildImportEntries([row], [choice]);
          expect(importEntrySchema.safeParse(entry).error).toBeUndefined();
          checkedRowCount += 1;
        }
      },
    ),
    { seed: 4, numRuns: 2000 },
  );
  expect(checkedRowCount).toBeGreaterThan(1000);
});
