import { PLACEHOLDER, unescapeCell } from '../exports/escape-cell';
import { normalizeCell } from './cell-text';
import type { Header } from './find-header';
import type { ImportField } from './import-formats';

/** "1200", "1,200" or "1200.0". */
const INTEGER = /^\d+(?:[., ]\d{3})*(?:[.,]00?)?$/;
const AFFIRMATIVE = /^(?:true|yes|y|x|1|[✓✔✅☑].?)$/i;
// eslint-disable-next-line no-control-regex -- control characters are the target
const CONTROL_CHARACTERS = /[\x00-\x08\x0B-\x1F]/g;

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

/** Joins the cells of `field` as paragraphs, and keeps their line breaks. */
export function readParagraphs(
  { header, cells }: ImportRecord,
  field: ImportField,
): string {
  return (header.columnIndexes[field] ?? [])
    .map((index) =>
      (cells[index] ?? '').replace(CONTROL_CHARACTERS, ' ').trim(),
    )
    .filter((text) => text !== '' && !PLACEHOLDER.test(text))
    .map((text) => (header.format.hasEscapedCells ? unescapeCell(text) : text))
    .join('\n\n');
}

/** Removes a spreadsheet's ".0" and thousands separators from an integer. */
export function removeNumberFormatting(text: string): string {
  return text.replace(/[.,]00?$/, '').replace(/[., ]/g, '');
}

/** Reads an integer from 0 to `maxValue`. Any other cell gives null. */
export function readInteger(
  record: ImportRecord,
  field: ImportField,
  maxValue: number,
): number | null {
  const cell = readCell(record, field).normalize('NFKC');
  const value = INTEGER.test(cell)
    ? Number(removeNumberFormatting(cell))
    : null;
  return value !== null && value <= maxValue ? value : null;
}

/** Reads a yes/no column. A missing column or any other text is false. */
export function readFlag(record: ImportRecord, field: ImportField): boolean {
  return AFFIRMATIVE.test(readCell(record, field));
}

export function hasColumn(
  { header }: { header: Header },
  field: ImportField,
): boolean {
  return Boolean(header.columnIndexes[field]?.length);
}
