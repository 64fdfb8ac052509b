import {
  bookReferenceSchema,
  MAX_PAGE_COUNT,
  type BookReference,
} from '../books/book';
import { toIsbn13 } from '../books/isbn';
import { parseTitle } from '../books/matching/parse-title';
import { MAX_TITLE_LENGTH } from '../limits';
import { truncateText } from '../text/truncate-text';
import { toKeyword } from './cell-text';
import type { ImportField } from './import-formats';
import {
  readCell,
  readCells,
  readInteger,
  removeNumberFormatting,
  type ImportRecord,
} from './import-record';
import { parseAuthors, type AuthorStyle } from './parse-authors';

const ISBN10_LENGTH = 10;
/** Goodreads writes `="…"`, LibraryThing `[…]`, and people type `'…`. */
const ISBN_WRAPPER = /[="'[\]]/g;
const ISBN_WITHOUT_LEADING_ZEROS = /^\d{7,9}$/;
/** Exponent notation that has kept all 13 digits. "9.78E+12" has not. */
const EXACT_EXPONENT = /^(\d{13})E\+?12$/i;
/** "9.78014E+12" written out again. One in ten has a valid check digit. */
const ROUNDED_ISBN = /^\d{6}0{7}$/;
/** "0000000000" and "9999999999" have valid check digits, as do their ISBN-13s. */
const PLACEHOLDER_ISBN = /^978(\d)\1{8}/;
/** "Sprawl (#2.0)" or "Sprawl, #2". Any further series is ignored. */
const NUMBERED_SERIES = /^(.+?),? \(?#(\d+(?:\.\d+)?)(?:[),;]|$)/;
const DECIMAL = /^#?(\d+(?:[.,]\d+)?)$/;

function parseIsbnCell(cell: string): string | null {
  // Padding precedes unwrapping: a wrapped cell was text and lost no zeros.
  const text = removeNumberFormatting(cell)
    .replace(EXACT_EXPONENT, '$1')
    .replace(ISBN_WITHOUT_LEADING_ZEROS, (digits) =>
      digits.padStart(ISBN10_LENGTH, '0'),
    )
    .replace(ISBN_WRAPPER, '');
  const isbn13 = ROUNDED_ISBN.test(text) ? null : toIsbn13(text);
  return isbn13 === null || PLACEHOLDER_ISBN.test(isbn13) ? null : isbn13;
}

function parseYearCell(cell: string): number | null {
  const text = removeNumberFormatting(cell);
  if (!/^-?[1-9]\d*$/.test(text)) {
    return null;
  }
  return bookReferenceSchema.shape.year.safeParse(Number(text)).data ?? null;
}

function parseBookIdCell(cell: string): string | null {
  return bookReferenceSchema.shape.id.safeParse(cell || null).data ?? null;
}

function parseDecimal(text: string): number | null {
  const digits = DECIMAL.exec(text.normalize('NFKC'))?.[1];
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}

function readAuthors(record: ImportRecord, style: AuthorStyle): string[] {
  const text =
    readCell(record, 'authors') ||
    `${readCell(record, 'authorGivenName')} ${readCell(record, 'authorSurname')}`;
  return parseAuthors(text.trim(), style);
}

/** Appends the volume and the subtitle, which tell the books of one title apart. */
function readTitle(record: ImportRecord): string {
  let title = readCell(record, 'title');
  const volume = readCell(record, 'volume');
  const subtitle = readCell(record, 'subtitle');
  if (volume && !isVolumeOfSeries(record)) {
    const number = parseDecimal(volume);
    if (number === null) {
      title += /\p{L}{2}.*\d/u.test(volume)
        ? `, ${volume}`
        : `, Vol. ${volume}`;
    } else if (number > 0 && parseTitle(title).volume !== String(number)) {
      title += `, Vol. ${number}`;
    }
  }
  if (subtitle && !toKeyword(title).endsWith(toKeyword(subtitle))) {
    title += `: ${subtitle}`;
  }
  return truncateText(title, MAX_TITLE_LENGTH);
}

/** Beside a series with another name, "Volume" numbers the series and not the title. */
function isVolumeOfSeries(record: ImportRecord): boolean {
  const series = readCell(record, 'series');
  return (
    series !== '' &&
    !NUMBERED_SERIES.test(series) &&
    readCell(record, 'seriesNumber') === '' &&
    DECIMAL.test(readCell(record, 'volume')) &&
    toKeyword(series) !== toKeyword(readCell(record, 'title'))
  );
}

function readSeries(
  record: ImportRecord,
): Pick<BookReference, 'series' | 'seriesNumber'> {
  const cell = readCell(record, 'series');
  if (cell === '') {
    return { series: null, seriesNumber: null };
  }
  const numberCell = readCell(
    record,
    isVolumeOfSeries(record) ? 'volume' : 'seriesNumber',
  );
  const match = record.header.format.hasEscapedCells
    ? null
    : NUMBERED_SERIES.exec(cell);
  const { series, seriesNumber } = bookReferenceSchema.shape;
  return {
    series: series.safeParse(match?.[1] ?? cell).data ?? null,
    seriesNumber:
      seriesNumber.safeParse(parseDecimal(match?.[2] ?? numberCell)).data ??
      null,
  };
}

export function readIsbn(record: ImportRecord): string | null {
  return readCells(record, 'isbn').map(parseIsbnCell).find(Boolean) ?? null;
}

export function readPageNumber(
  record: ImportRecord,
  field: ImportField,
): number | null {
  return readInteger(record, field, MAX_PAGE_COUNT);
}

/** Builds a reference that satisfies `bookReferenceSchema` from a titled record. */
export function readBook(
  record: ImportRecord,
  authorStyle: AuthorStyle,
): BookReference {
  return {
    id: parseBookIdCell(readCell(record, 'bookId')),
    title: readTitle(record),
    authors: readAuthors(record, authorStyle),
    isbn13: readIsbn(record),
    year: parseYearCell(readCell(record, 'year')),
    pageCount: readPageNumber(record, 'pageCount') || null,
    ...readSeries(record),
  };
}
