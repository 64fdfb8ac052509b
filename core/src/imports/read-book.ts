import { bookReferenceSchema, type BookReference } from '../books/book';
import { toIsbn13 } from '../books/isbn';
import { MAX_TITLE_LENGTH } from '../limits';
import { truncateText } from '../text/truncate-text';
import { readCell, readCells, type ImportRecord } from './import-record';
import { parseAuthors } from './parse-authors';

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

/** Removes a spreadsheet's ".0" and thousands separators from an integer. */
function removeNumberFormatting(text: string): string {
  return text.replace(/[.,]00?$/, '').replace(/[., ]/g, '');
}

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

function readAuthors(record: ImportRecord): string[] {
  const text =
    readCell(record, 'authors') ||
    `${readCell(record, 'authorGivenName')} ${readCell(record, 'authorSurname')}`;
  return parseAuthors(text.trim(), record.header.format.authorStyle);
}

/** Builds a reference that satisfies `bookReferenceSchema` from a titled record. */
export function readBook(record: ImportRecord): BookReference {
  return {
    id: parseBookIdCell(readCell(record, 'bookId')),
    title: truncateText(readCell(record, 'title'), MAX_TITLE_LENGTH),
    authors: readAuthors(record),
    isbn13: readCells(record, 'isbn').map(parseIsbnCell).find(Boolean) ?? null,
    year: parseYearCell(readCell(record, 'year')),
  };
}
