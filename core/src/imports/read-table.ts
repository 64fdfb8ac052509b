import Papa from 'papaparse';
import { MAX_IMPORT_ROW_COUNT } from '../limits';
import { assertFileSize, assertTextFile } from './file-kind';
import {
  findHeader,
  findUnknownHeader,
  splitLine,
  type Header,
} from './find-header';
import { FILE_ERROR_MESSAGES, ImportFileError } from './import-file-error';

/** The header is searched for in this prefix of the file. */
const SAMPLE_LENGTH = 32_768;
const SAMPLE_LINE_COUNT = 50;

export interface ImportTable {
  header: Header;
  /** The raw cells of each data row. */
  rows: string[][];
}

/** Returns the content of each line that consists of one quoted cell. */
function unwrapLines(lines: string[]): string[] {
  return lines.flatMap((line) => {
    const content = /^"(.*)"[,;]*$/.exec(line)?.[1];
    const isOneCell = content && !content.replace(/""/g, '').includes('"');
    return isOneCell ? [content.replace(/""/g, '"')] : [];
  });
}

/** Detects a file that a spreadsheet opened with the wrong delimiter. */
function hasWrappedRows(lines: string[], header: Header | null): boolean {
  if (!header) {
    return findHeader(unwrapLines(lines)) !== null;
  }
  // With fewer than three columns, a quoted title with a comma would qualify.
  const minCellCount = Math.max(header.columnNames.filter(Boolean).length, 3);
  return (
    header.columnNames.length > 1 &&
    unwrapLines(lines.slice(header.lineIndex)).some(
      (line) => splitLine(line, header.delimiter).length >= minCellCount,
    )
  );
}

function readHeader(text: string): Header {
  const lines = text.slice(0, SAMPLE_LENGTH).split('\n', SAMPLE_LINE_COUNT);
  const header = findHeader(lines);
  if (hasWrappedRows(lines, header)) {
    throw new ImportFileError(FILE_ERROR_MESSAGES.wrappedRows);
  }
  // Decoded as UTF-8, UTF-16 text has a NUL beside each ASCII letter.
  if (header?.columnNames.some((name) => name.includes('\0'))) {
    throw new ImportFileError(FILE_ERROR_MESSAGES.utf16);
  }
  if (!header && lines.some((line) => line.includes('\0'))) {
    throw new ImportFileError(
      FILE_ERROR_MESSAGES.notTable("a program's own data"),
    );
  }
  const tableHeader = header ?? findUnknownHeader(lines);
  if (!tableHeader) {
    throw new ImportFileError(FILE_ERROR_MESSAGES.noTitleColumn);
  }
  return tableHeader;
}

function splitQuotedRows(body: string, header: Header): string[][] {
  const { delimiter, columnNames, lineIndex } = header;
  // papaparse ignores an opening quote after a space, as in `a, "b, c"`.
  const isPadded = columnNames.some((name) => name.startsWith(' '));
  const csv = isPadded ? body.replace(/([,;]) "(?!"[^,;\n])/g, '$1"') : body;
  const { data, errors } = Papa.parse<string[]>(csv, {
    delimiter,
    newline: '\n',
  });

  // A stray quote is harmless unless its cell has absorbed the next rows.
  const errorsByRow = new Map(errors.map((error) => [error.row ?? 0, error]));
  for (const [rowIndex, error] of errorsByRow) {
    const isMultiline = data[rowIndex]?.some((cell) => cell.includes('\n'));
    if (isMultiline || error.code === 'MissingQuotes') {
      const lineOffset = csv.slice(0, error.index).split('\n').length;
      throw new ImportFileError(
        FILE_ERROR_MESSAGES.unclosedQuote(lineIndex + 1 + lineOffset),
      );
    }
  }
  return data;
}

function splitRows(text: string, header: Header): string[][] {
  const lines = text.split('\n').slice(header.lineIndex + 1);
  if (header.format.isUnquoted && header.delimiter === '\t') {
    const rows = lines.map((line) => line.split('\t'));
    // A spreadsheet that saves the file again quotes "Surname, Given".
    const [authorIndex = 0] = header.columnIndexes.authors ?? [];
    if (!rows.some((cells) => /^"[^,]*,.*"$/.test(cells[authorIndex] ?? ''))) {
      return rows;
    }
  }
  return splitQuotedRows(lines.join('\n'), header);
}

function isDataRow(cells: string[], { columnNames }: Header): boolean {
  const isEmpty = cells.every((cell) => cell.trim() === '');
  // Concatenated exports repeat the header.
  const isHeader = columnNames.every(
    (name, index) => name.trim() === cells[index]?.trim(),
  );
  return !isEmpty && !isHeader;
}

/** Splits a file into rows, or throws an `ImportFileError`. */
export function readTable(bytes: Uint8Array): ImportTable {
  assertTextFile(bytes);
  assertFileSize(bytes.length);
  // papaparse takes many seconds to guess line endings under Hermes, so they
  // are normalised here and every call passes `newline`.
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    throw new ImportFileError(FILE_ERROR_MESSAGES.empty);
  }

  const header = readHeader(text);
  const rows = splitRows(text, header).filter((row) => isDataRow(row, header));
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ImportFileError(FILE_ERROR_MESSAGES.tooManyRows(rows.length));
  }
  return { header, rows };
}
