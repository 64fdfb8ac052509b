import Papa from 'papaparse';
import { toKeyword } from './cell-text';
import {
  PLAIN_FORMAT,
  SERVICE_FORMATS,
  type ImportField,
  type ImportFormat,
} from './import-formats';

const DELIMITERS = [',', ';', '\t', '|'];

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
  const keywords = columnNames.map(toKeyword);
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
  return { format, delimiter, lineIndex, columnNames, columnIndexes };
}

/**
 * Finds the first line with a title column and another known column. A line
 * with a title column alone is the fallback, because it may be a caption.
 */
export function findHeader(lines: string[]): Header | null {
  let titleOnlyHeader: Header | null = null;
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const header = parseHeader(line, lineIndex, delimiter);
      if (!header.columnIndexes.title?.length) {
        continue;
      }
      if (Object.values(header.columnIndexes).flat().length > 1) {
        return header;
      }
      // A failed download is often a web page with a `<title>` line.
      if (!line.includes('<')) {
        titleOnlyHeader ??= header;
      }
    }
  }
  return titleOnlyHeader;
}
