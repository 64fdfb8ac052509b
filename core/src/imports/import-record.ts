import { unescapeCell } from '../exports/escape-cell';
import { normalizeCell } from './cell-text';
import type { Header } from './find-header';
import type { ImportField } from './import-formats';

/** What people and spreadsheets write for "no value". It can be a real title. */
const PLACEHOLDER = /^(?:[-–—]+|\?|#?n\/a|null)$/i;
const AFFIRMATIVE = /^(?:true|yes|y|x|1|[✓✔✅☑].?)$/i;

/** The raw cells of one row, with the header that names them. */
export interface ImportRecord {
  header: Header;
  cells: string[];
}

/** Returns the non-empty cells of `field`, in order of preference. */
export function readCells(
  { header, cells }: ImportRecord,
  field: ImportField,
): string[] {
  const texts: string[] = [];
  for (const columnIndex of header.columnIndexes[field] ?? []) {
    const cell = cells[columnIndex];
    const text = cell && normalizeCell(cell);
    if (text && (field === 'title' || !PLACEHOLDER.test(text))) {
      texts.push(header.format.hasEscapedCells ? unescapeCell(text) : text);
    }
  }
  return texts;
}

/** Returns the preferred non-empty cell of `field`, or an empty string. */
export function readCell(record: ImportRecord, field: ImportField): string {
  return readCells(record, field)[0] ?? '';
}

/** Reads a yes/no column. A missing column or any other text is false. */
export function readFlag(record: ImportRecord, field: ImportField): boolean {
  return AFFIRMATIVE.test(readCell(record, field));
}

export function hasColumn(record: ImportRecord, field: ImportField): boolean {
  return Boolean(record.header.columnIndexes[field]?.length);
}
