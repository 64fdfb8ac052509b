import { readRows } from '@book-lovers/core/imports/read-rows';
import { readTable } from '@book-lovers/core/imports/read-table';

export const TODAY = '2026-06-15';

/** Reads a file, given as its lines, its text or its bytes, as the app does. */
export function readCsv(file: string[] | string | Uint8Array, options = {}) {
  const content = Array.isArray(file) ? file.join('\n') : file;
  const table = readTable(Buffer.from(content));
  return {
    formatId: table.header.format.id,
    ...readRows(table, { today: TODAY, dateOrder: null, ...options }),
  };
}

/** Reads one Goodreads row. `cells` maps column names to cell values. */
export function readGoodreadsRow(cells: Record<string, string>) {
  const row = {
    Title: 'Emma',
    Author: 'Jane Austen',
    'Exclusive Shelf': 'read',
    ...cells,
  };
  const quote = (cell: string) => `"${cell.replaceAll('"', '""')}"`;
  return readCsv([
    Object.keys(row).join(),
    Object.values(row).map(quote).join(),
  ]).rows[0];
}
