import type { BookReference } from '../books/book';
import { MAX_READ_COUNT } from '../wheel/entry-schemas';
import type { EntryState } from '../wheel/wheel-entry';
import { toKeyword } from './cell-text';
import { FILE_ERROR_MESSAGES, ImportFileError } from './import-file-error';
import {
  hasColumn,
  readCell,
  readFlag,
  readInteger,
  type ImportRecord,
} from './import-record';
import { inferAuthorStyle, type AuthorStyle } from './parse-authors';
import { inferDateOrder } from './parse-date';
import { readBook, readIsbn } from './read-book';
import {
  listDateTexts,
  readDates,
  type DateOptions,
  type RowDates,
} from './read-dates';
import { hasFiveStarScale, readDetails, type RowDetails } from './read-details';
import type { ImportTable } from './read-table';
import { readTarget } from './read-target';

const FOOTER_TEXT = /^((grand )?totals?|sum|[`=_-]{3,}):?$/i;
const PILE_POSITION = /(?:^|, ?)to-read \(#(\d+)\)/i;
/** In a column name or a status, these words show that a sheet lists books. */
const BOOK_WORD = /book|(?:\b|_|un)read(?:ing)?(?:\b|_)|\btbr\b|shelf/i;

/** Why a row is not selected by default, whatever its status. */
export type RowDefect =
  'damagedText' | 'extraCells' | 'unknownIsbn' | 'notBookList';

export interface ImportRow extends RowDates, RowDetails {
  book: BookReference;
  /** The status as the file spells it. */
  status: string;
  /** Null when the status is unknown. */
  target: EntryState | null;
  /** The file's count of reads, or 0. */
  readCount: number;
  /** `readCount` includes a read that is not finished. */
  isCurrentReadCounted: boolean;
  isPrivate: boolean;
  /** The book's position on the Goodreads to-read shelf. */
  goodreadsPosition: number | null;
  defect: RowDefect | null;
}

export interface ImportContents {
  /** In file order. */
  rows: ImportRow[];
  /** Rows that have neither a title nor a valid ISBN to import them by. */
  untitledRowCount: number;
  /** A date to ask about, when the file does not determine its date order. */
  ambiguousDateText: string | null;
}

export interface ReadOptions extends DateOptions {
  /** The catalogue's books for the result of `listUntitledIsbns`. */
  booksByIsbn?: Partial<Record<string, BookReference>>;
}

/** `ReadOptions`, with what is decided once for the whole file. */
interface FileOptions extends ReadOptions {
  authorStyle: AuthorStyle;
  isFiveStarScale: boolean;
  isBookList: boolean;
}

function findDefect(
  record: ImportRecord,
  book: BookReference,
  options: FileOptions,
): RowDefect | null {
  const { header, cells } = record;
  if (!options.isBookList) {
    return 'notBookList';
  }
  if (book.title === formatIsbnTitle(book.isbn13)) {
    return 'unknownIsbn';
  }
  // The decoder's replacement for bytes that are not UTF-8.
  if ([book.title, ...book.authors].some((text) => text.includes('\uFFFD'))) {
    return 'damagedText';
  }
  // An unquoted delimiter inside a cell shifts all later cells of its row.
  const extraCells = cells.slice(header.columnNames.length);
  return extraCells.some((cell) => cell.trim() !== '') ? 'extraCells' : null;
}

function isPrivate(record: ImportRecord): boolean {
  return hasColumn(record, 'privacy')
    ? toKeyword(readCell(record, 'privacy')) !== 'public'
    : readFlag(record, 'isPrivate');
}

function formatIsbnTitle(isbn13: BookReference['isbn13']): string {
  return `ISBN ${isbn13 ?? ''}`;
}

/** A record without a title takes the catalogue's, or is named after its ISBN. */
function readTitledBook(
  record: ImportRecord,
  options: FileOptions,
): BookReference {
  const book = readBook(record, options.authorStyle);
  if (readCell(record, 'title')) {
    return book;
  }
  const { isbn13 } = book;
  return {
    ...book,
    title: formatIsbnTitle(isbn13),
    ...options.booksByIsbn?.[isbn13 ?? ''],
    isbn13,
  };
}

function readRow(record: ImportRecord, options: FileOptions): ImportRow {
  const book = readTitledBook(record, options);
  const target = readTarget(record);
  const position = PILE_POSITION.exec(readCell(record, 'pilePosition'))?.[1];
  return {
    book,
    status: readCell(record, 'status'),
    target,
    ...readDates(record, target, options),
    ...readDetails(record, options.isFiveStarScale),
    readCount: readInteger(record, 'readCount', MAX_READ_COUNT) ?? 0,
    isCurrentReadCounted: record.header.format.isCurrentReadCounted ?? false,
    isPrivate: isPrivate(record),
    goodreadsPosition: position ? Number(position) : null,
    defect: findDefect(record, book, options),
  };
}

/** A line below the table, such as a totals row, that starts in the title column. */
function isFooter(record: ImportRecord): boolean {
  return (
    readCell(record, 'authors') === '' &&
    readCell(record, 'status') === '' &&
    FOOTER_TEXT.test(readCell(record, 'title'))
  );
}

/** False for a sheet such as a to-do list, which has only titles and statuses. */
function isBookList(table: ImportTable, records: ImportRecord[]): boolean {
  return (
    (['authors', 'authorSurname', 'isbn'] as const).some((field) =>
      hasColumn(table, field),
    ) ||
    table.header.columnNames.some((name) => BOOK_WORD.test(name)) ||
    records.some((record) => BOOK_WORD.test(readCell(record, 'status')))
  );
}

function listRecords({ header, rows }: ImportTable): ImportRecord[] {
  return rows.map((cells) => ({ header, cells }));
}

/** Lists the ISBNs of the rows that have no title, which only a catalogue can name. */
export function listUntitledIsbns(table: ImportTable): string[] {
  return listRecords(table)
    .filter((record) => !readCell(record, 'title'))
    .flatMap((record) => readIsbn(record) ?? []);
}

/**
 * Interprets the rows of `table`, or throws an `ImportFileError` if none is
 * a book. `options.dateOrder` applies only if the file does not determine one.
 */
export function readRows(
  table: ImportTable,
  options: ReadOptions,
): ImportContents {
  if (!hasColumn(table, 'title') && !hasColumn(table, 'isbn')) {
    throw new ImportFileError(FILE_ERROR_MESSAGES.noTitleColumn);
  }
  const records: ImportRecord[] = [];
  let untitledRowCount = 0;
  for (const record of listRecords(table)) {
    if (readFlag(record, 'isDeleted') || isFooter(record)) {
      continue;
    }
    if (readCell(record, 'title') || readIsbn(record)) {
      records.push(record);
    } else if (readCell(record, 'authors') || readCell(record, 'isbn')) {
      untitledRowCount += 1;
    }
  }
  if (records.length === 0) {
    throw new ImportFileError(FILE_ERROR_MESSAGES.noRows);
  }

  const inferredOrder = inferDateOrder(records.flatMap(listDateTexts));
  const { authorStyle } = table.header.format;
  const fileOptions: FileOptions = {
    ...options,
    dateOrder: inferredOrder ?? options.dateOrder,
    authorStyle:
      authorStyle === 'free-text'
        ? inferAuthorStyle(records.map((record) => readCell(record, 'authors')))
        : authorStyle,
    isFiveStarScale: hasFiveStarScale(records),
    isBookList: isBookList(table, records),
  };
  const rows = records.map((record) => readRow(record, fileOptions));
  const ambiguousRow = inferredOrder
    ? undefined
    : rows.find((row) => row.ambiguousDateText !== null);
  return {
    rows,
    untitledRowCount,
    ambiguousDateText: ambiguousRow?.ambiguousDateText ?? null,
  };
}
