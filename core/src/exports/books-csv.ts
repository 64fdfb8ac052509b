import Papa from 'papaparse';
import { toLocalDate, type PartialDate } from '../dates/calendar-date';
import { arrangeOwnWheel } from '../wheel/arrange-wheel';
import type { EntryState, WheelEntry } from '../wheel/wheel-entry';
import { escapeCell } from './escape-cell';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const GOODREADS_SHELVES: Record<EntryState, string> = {
  pile: 'to-read',
  reading: 'currently-reading',
  shelf: 'read',
};

/** The hyphen stops a spreadsheet from rounding the ISBN to 9.78E+12. */
function formatIsbn(isbn13: string | null): string {
  return isbn13 ? `${isbn13.slice(0, 3)}-${isbn13.slice(3)}` : '';
}

function formatDate(date: PartialDate | null): string {
  return date?.replace(/-/g, '/') ?? '';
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
  'Original Publication Year': ({ book }) => book.year,
  'Date Read': ({ finishedOn }) => formatDate(finishedOn),
  'Date Added': ({ addedAt }) => formatDate(toLocalDate(new Date(addedAt))),
  // The pile is written first, so a row's index is also its pile rank.
  'Bookshelves with positions': ({ state }, rowIndex) =>
    state === 'pile' ? `to-read (#${rowIndex + 1})` : '',
  'Exclusive Shelf': ({ state }) => GOODREADS_SHELVES[state],
  'Private Notes': ({ note }) => escapeCell(note ?? ''),
  'Date Started': ({ startedOn }) => formatDate(startedOn),
  'All Authors': ({ book }) => escapeCell(book.authors.join('; ')),
  Privacy: ({ isPrivate }) => (isPrivate ? 'private' : 'public'),
  Five: ({ fiveSlot }) => fiveSlot,
  'Book Lovers Id': ({ book }) => book.id,
};

/** Serialises a wheel as a CSV file that this app can import again. */
export function formatBooksCsv(entries: Iterable<WheelEntry>): string {
  const { pile, reading, shelf } = arrangeOwnWheel(entries);
  const data = [...pile, ...reading, ...shelf].map((entry, rowIndex) =>
    Object.values(COLUMNS).map((writeCell) => writeCell(entry, rowIndex)),
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields: Object.keys(COLUMNS), data });
}
