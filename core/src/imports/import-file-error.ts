import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '../limits';
import { formatNumber } from '../text/format-count';

/** A file that cannot be imported. The message is written for the member. */
export class ImportFileError extends Error {}

const BYTES_PER_MEGABYTE = 1024 * 1024;

const USE_ORIGINAL =
  'Choose the CSV export just as Goodreads, StoryGraph or your reading app gave it to you.';
const SAVE_AS_CSV = 'Save it as "CSV UTF-8" and choose that file.';
const SPLIT_FILE =
  'You can split it into smaller files, each with the header row, and import them one by one.';

/** Rounds up, so that a file over the limit never appears to equal it. */
function formatMegabytes(byteCount: number): string {
  return `${Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10} MB`;
}

export const FILE_ERROR_MESSAGES = {
  empty: `This file is empty. ${USE_ORIGINAL}`,
  noRows: `This file has column names but no books: no row has a title. ${USE_ORIGINAL}`,
  noTitleColumn: `This file has no "Title" column. ${USE_ORIGINAL} A sheet of your own needs the columns "Title" and "Author".`,
  wrappedRows: `Each row of this file is wrapped in one cell, which happens when a spreadsheet saves it again. ${USE_ORIGINAL}`,
  archive:
    'This is a ZIP or similar archive, not a CSV file. Unzip it and choose the CSV export inside.',
  workbook: `This is a spreadsheet workbook, not a CSV file. ${SAVE_AS_CSV}`,
  json: `This is a JSON file, not a table of books. ${USE_ORIGINAL} From this app, that is "Export as CSV".`,
  notTable: (kind: string): string =>
    `This is ${kind}, not a table of books. ${USE_ORIGINAL}`,
  utf16: `This file was saved as UTF-16 ("Unicode text"). ${SAVE_AS_CSV}`,
  unclosedQuote: (lineNumber: number): string =>
    `Line ${formatNumber(lineNumber)} has a cell that starts with a quotation mark but doesn't end with one. Fix that line, or download the export again.`,
  tooLarge: (byteCount: number): string =>
    `This file is ${formatMegabytes(byteCount)}, and the limit is ${formatMegabytes(MAX_IMPORT_FILE_BYTES)}. ${SPLIT_FILE}`,
  tooManyRows: (rowCount: number): string =>
    `This file has ${formatNumber(rowCount)} rows, and the limit is ${formatNumber(MAX_IMPORT_ROW_COUNT)}. ${SPLIT_FILE}`,
};
