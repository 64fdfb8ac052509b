import Papa from 'papaparse';
import { toKeyword } from './cell-text';
import {
  SERVICE_FORMATS,
  type ImportField,
  type ImportFormat,
} from './import-formats';
import { PLAIN_FORMAT } from './plain-format';

const DELIMITERS = [',', ';', '\t', '|'];
/** Without its sign, "Series #" would be taken for "Series". */
const NUMBER_SIGN_SUFFIX = /(series) ?#\s*$/i;

export interface Header {
  format: ImportFormat;
  delimiter: string;
  lineIndex: number;
  columnNames: string[];
  /** The columns of each field that the file has, in order of preference. */
  columnIndexes: Partial<Record<ImportField, number[]>>;
}

export function splitLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? [];
}

function parseHeader(
  line: string,
  lineIndex: number,
  delimiter: string,
): Header {
  const columnNames = splitLine(line, delimiter);
  const keywords = columnNames.map((name) =>
    toKeyword(name.replace(NUMBER_SIGN_SUFFIX, '$1 number')),
  );
  const findIndexes = (names: string[]): number[] =>
    names
      .map((name) => keywords.indexOf(toKeyword(name)))
      .filter((index) => index >= 0);

  const format =
    SERVICE_FORMATS.find(
      ({ signature }) => findIndexes(signature).length === signature.length,
    ) ?? PLAIN_FORMAT;
  const columnIndexes = Object.fromEntries(
    Object.entries(format.columns).map(([field, names]) => [
      field,
      findIndexes(names),
    ]),
  );
  // Elsewhere, "Name" is more likely to be a person or a task.
  if (!columnIndexes.title?.length && columnIndexes.authors?.length) {
    columnIndexes.title = findIndexes(['Name']);
  }
  return { format, delimiter, lineIndex, columnNames, columnIndexes };
}

function countKnownColumns({ columnIndexes }: Header): number {
  return new Set(Object.values(columnIndexes).flat()).size;
}

/**
 * Finds the first line with a title or ISBN column and another known column. A
 * line with one of them alone is the fallback, because it may be a caption.
 */
export function findHeader(lines: string[]): Header | null {
  let singleColumnHeader: Header | null = null;
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const header = parseHeader(line, lineIndex, delimiter);
      const { title, isbn } = header.columnIndexes;
      if (!title?.length && !isbn?.length) {
        continue;
      }
      if (countKnownColumns(header) > 1) {
        return header;
      }
      singleColumnHeader ??= header;
    }
  }
  return singleColumnHeader;
}

/**
 * Finds the first line of a table whose title column is not recognized: most
 * of `lines` have its number of cells, which is at least two.
 */
export function findUnknownHeader(lines: string[]): Header | null {
  const lineCount = lines.filter((line) => line.trim() !== '').length;
  // A comma is tried last, because it is also common inside cells.
  for (const delimiter of [...DELIMITERS].reverse()) {
    const cellCounts = lines.map((line) => splitLine(line, delimiter).length);
    const lineIndex = cellCounts.findIndex(
      (cellCount) =>
        cellCount > 1 &&
        cellCounts.filter((other) => other === cellCount).length >
          Math.max(lineCount / 2, 1),
    );
    if (lineIndex >= 0) {
      return parseHeader(lines[lineIndex] ?? '', lineIndex, delimiter);
    }
  }
  return null;
}
