import Papa from 'papaparse';
import { toLocalDate, type PartialDate } from '../dates/calendar-date';
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '../limits';
import { arrangeOwnWheel } from '../wheel/arrange-wheel';
import { listFinishedReads } from '../wheel/reads';
import type { EntryState, Read, WheelEntry } from '../wheel/wheel-entry';
import { escapeCell, formatList } from './escape-cell';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

const GOODREADS_SHELVES: Record<EntryState, string> = {
  pile: 'to-read',
  reading: 'currently-reading',
  shelf: 'read',
  stopped: 'did-not-finish',
};

/** The hyphen stops a spreadsheet from rounding the ISBN to 9.78E+12. */
function formatIsbn(isbn13: string | null): string {
  return isbn13 ? `${isbn13.slice(0, 3)}-${isbn13.slice(3)}` : '';
}

function formatDate(date: PartialDate | null): string {
  return date?.replace(/-/g, '/') ?? '';
}

function formatFlag(isSet: boolean): string {
  return isSet ? 'true' : '';
}

function formatRead({ startedOn, endedOn, outcome }: Read): string {
  return [
    formatDate(startedOn),
    formatDate(endedOn),
    outcome ?? 'reading',
  ].join('|');
}

function isPartlyRead({ state }: WheelEntry): boolean {
  return state === 'reading' || state === 'stopped';
}

type CellWriter = (
  entry: WheelEntry,
  rowIndex: number,
) => string | number | null;

/** Goodreads' columns, then this app's own from "Date Started" on. */
const COLUMNS: Record<string, CellWriter> = {
  Title: ({ book }) => escapeCell(book.title),
  Author: ({ book }) => escapeCell(book.authors[0] ?? ''),
  'Additional Authors': ({ book }) =>
    escapeCell(book.authors.slice(1).join(', ')),
  ISBN13: ({ book }) => formatIsbn(book.isbn13),
  'My Rating': ({ rating }) => rating,
  'Number of Pages': ({ book }) => book.pageCount,
  'Original Publication Year': ({ book }) => book.year,
  'Date Read': ({ finishedOn }) => formatDate(finishedOn),
  'Date Added': ({ addedAt }) => formatDate(toLocalDate(new Date(addedAt))),
  Bookshelves: ({ tags }) => escapeCell(formatList(tags, ',')),
  // The pile is written first, so a row's index is also its pile rank.
  'Bookshelves with positions': ({ state }, rowIndex) =>
    state === 'pile' ? `to-read (#${rowIndex + 1})` : '',
  'Exclusive Shelf': ({ state }) => GOODREADS_SHELVES[state],
  'My Review': ({ review }) => escapeCell(review ?? ''),
  Spoiler: ({ isReviewSpoiler }) => formatFlag(isReviewSpoiler),
  'Private Notes': ({ note }) => escapeCell(note ?? ''),
  'Read Count': (entry) =>
    listFinishedReads(entry).length + Number(isPartlyRead(entry)),
  'Date Started': ({ startedOn }) => formatDate(startedOn),
  'All Authors': ({ book }) => escapeCell(formatList(book.authors, ';')),
  Series: ({ book }) => escapeCell(book.series ?? ''),
  'Series Number': ({ book }) => book.seriesNumber,
  Reads: ({ reads }) => reads.map(formatRead).join('; '),
  'Percent Read': (entry) => (isPartlyRead(entry) ? entry.progress : null),
  'Current Page': ({ progressPage }) => progressPage,
  'Review Shown': ({ isReviewShared }) => formatFlag(isReviewShared),
  'Note Shown': ({ isNoteShared }) => formatFlag(isNoteShared),
  Privacy: ({ isPrivate }) => (isPrivate ? 'private' : 'public'),
  Five: ({ fiveSlot }) => fiveSlot,
  'Book Chosen By Me': ({ isBookPinned }) => formatFlag(isBookPinned),
  'Book Lovers Id': ({ book }) => book.id,
};

/** Serialises a wheel as one CSV file, or as several that are each within the import's limits. */
export function formatBooksCsvFiles(entries: Iterable<WheelEntry>): string[] {
  const { pile, reading, shelf, stopped } = arrangeOwnWheel(entries);
  const encoder = new TextEncoder();
  const header = BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS)]);
  const maxByteCount = MAX_IMPORT_FILE_BYTES - encoder.encode(header).length;

  let file = { lines: [] as string[], byteCount: 0 };
  const files = [file];
  [...pile, ...reading, ...shelf, ...stopped].forEach((entry, rowIndex) => {
    const cells = Object.values(COLUMNS).map((writeCell) =>
      writeCell(entry, rowIndex),
    );
    const line = LINE_BREAK + Papa.unparse([cells]);
    const byteCount = encoder.encode(line).length;
    if (
      file.lines.length === MAX_IMPORT_ROW_COUNT ||
      file.byteCount + byteCount > maxByteCount
    ) {
      file = { lines: [], byteCount: 0 };
      files.push(file);
    }
    file.lines.push(line);
    file.byteCount += byteCount;
  });
  return files.map(({ lines }) => header + lines.join(''));
}
