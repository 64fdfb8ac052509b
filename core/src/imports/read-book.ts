import { bookReferenceSchema, type BookReference } from '../books/book';
import { toIsbn13 } from '../books/isbn';
import { MAX_TITLE_LENGTH } from '../limits';
import { truncateText } from './cell-text';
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
  return ROUNDED_ISBN.test(text) ? null : toIsbn13(text);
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

/** Builds a reference that satisfies `bookReferenceSchema` from a titled record. */
export function readBook(record: ImportRecord): BookReference {
  const { authorStyle } = record.header.format;
  return {
    id: parseBookIdCell(readCell(record, 'bookId')),
    title: truncateText(readCell(record, 'title'), MAX_TITLE_LENGTH),
    authors: parseAuthors(readCell(record, 'authors'), authorStyle),
    isbn13: readCells(record, 'isbn').map(parseIsbnCell).find(Boolean) ?? null,
    year: parseYearCell(readCell(record, 'year')),
  };
}
