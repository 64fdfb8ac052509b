import type { BookReference } from '../books/book';
import type { EntryState } from '../wheel/wheel-entry';
import { toKeyword } from './cell-text';
import { isDamagedText } from './damaged-text';
import { FILE_ERROR_MESSAGES, ImportFileError } from './import-file-error';
import {
  hasColumn,
  readCell,
  readFlag,
  type ImportRecord,
} from './import-record';
import { inferDateOrder } from './parse-date';
import { readBook } from './read-book';
import {
  listDateTexts,
  readDates,
  type DateOptions,
  type RowDates,
} from './read-dates';
import type { ImportTable } from './read-table';
import { readTarget } from './read-target';

const FOOTER_TEXT = /^((grand )?totals?|sum|[`=_-]{3,}):?$/i;
const PILE_POSITION = /(?:^|, ?)to-read \(#(\d+)\)/i;

/** Why a row is not selected by default, whatever its status. */
export type RowDefect = 'damagedText' | 'extraCells';

export interface ImportRow extends RowDates {
  book: BookReference;
  /** The status as the file spells it. */
  status: string;
  /** Null when the status is unknown. */
  target: EntryState | null;
  isPrivate: boolean;
  /** The book's position on the Goodreads to-read shelf. */
  goodreadsPosition: number | null;
  defect: RowDefect | null;
}

export interface ImportContents {
  /** In file order. */
  rows: ImportRow[];
  /** Rows that have an author or an ISBN, but no title to import them by. */
  untitledRowCount: number;
  /** A date to ask about, when the file does not determine its date order. */
  ambiguousDateText: string | null;
}

function findDefect(
  { header, cells }: ImportRecord,
  book: BookReference,
): RowDefect | null {
  if ([book.title, ...book.authors].some(isDamagedText)) {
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

function readRow(record: ImportRecord, options: DateOptions): ImportRow {
  const book = readBook(record);
  const target = readTarget(record);
  const position = PILE_POSITION.exec(readCell(record, 'pilePosition'))?.[1];
  return {
    book,
    status: readCell(record, 'status'),
    target,
    ...readDates(record, target, options),
    isPrivate: isPrivate(record),
    goodreadsPosition: position ? Number(position) : null,
    defect: findDefect(record, book),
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

/**
 * Interprets the records of `table`, or throws an `ImportFileError` if none is
 * a book. `options.dateOrder` applies only if the file does not determine one.
 */
export function readRows(
  table: ImportTable,
  options: DateOptions,
): ImportContents {
  const records: ImportRecord[] = [];
  let untitledRowCount = 0;
  for (const record of table.records) {
    if (readFlag(record, 'isDeleted') || isFooter(record)) {
      continue;
    }
    if (readCell(record, 'title')) {
      records.push(record);
    } else if (readCell(record, 'authors') || readCell(record, 'isbn')) {
      untitledRowCount += 1;
    }
  }
  if (records.length === 0) {
    throw new ImportFileError(FILE_ERROR_MESSAGES.noRows);
  }

  const inferredOrder = inferDateOrder(records.flatMap(listDateTexts));
  const dateOrder = inferredOrder ?? options.dateOrder;
  const rows = records.map((record) =>
    readRow(record, { today: options.today, dateOrder }),
  );
  const ambiguousRow = inferredOrder
    ? undefined
    : rows.find((row) => row.ambiguousDateText !== null);
  return {
    rows,
    untitledRowCount,
    ambiguousDateText: ambiguousRow?.ambiguousDateText ?? null,
  };
}
