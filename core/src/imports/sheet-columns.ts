import { normalizeCell } from './cell-text';
import type { Header } from './find-header';
import type { ImportField } from './import-formats';
import { hasColumn } from './import-record';
import { PLAIN_FORMAT } from './plain-format';
import type { ImportTable } from './read-table';

/** A sheet needs one field of each group, or the member is asked for it. */
const ESSENTIAL_FIELDS: ImportField[][] = [
  ['title'],
  ['authors', 'authorSurname'],
  ['status', 'isRead'],
];

export interface SheetColumn {
  index: number;
  name: string;
  /** The column's first non-empty cell. */
  example: string;
  /** Null if the column is not imported. */
  field: ImportField | null;
}

function listAssignments(header: Header): [ImportField, number[]][] {
  return Object.entries(header.columnIndexes) as [ImportField, number[]][];
}

/** Lists the non-empty columns of a member's own sheet, and none of a service's export. */
export function listSheetColumns({ header, rows }: ImportTable): SheetColumn[] {
  if (header.format !== PLAIN_FORMAT) {
    return [];
  }
  const assignments = listAssignments(header);
  return header.columnNames.flatMap((name, index) => {
    const example = rows.find((cells) => cells[index]?.trim())?.[index];
    const assignment = assignments.find(([, indexes]) =>
      indexes.includes(index),
    );
    return example
      ? {
          index,
          name: normalizeCell(name) || `Column ${index + 1}`,
          example: normalizeCell(example),
          field: assignment?.[0] ?? null,
        }
      : [];
  });
}

export function listUnusedColumnNames(table: ImportTable): string[] {
  return listSheetColumns(table)
    .filter((column) => column.field === null)
    .map((column) => column.name);
}

/** Whether an unused column may hold the titles, the authors or the statuses. */
export function shouldAskForColumns(table: ImportTable): boolean {
  return (
    listUnusedColumnNames(table).length > 0 &&
    ESSENTIAL_FIELDS.some(
      (fields) => !fields.some((field) => hasColumn(table, field)),
    )
  );
}

/** Makes `columnIndex` the only column of `field`. A null `field` leaves it unused. */
export function assignColumn(
  table: ImportTable,
  columnIndex: number,
  field: ImportField | null,
): ImportTable {
  const columnIndexes: Header['columnIndexes'] = {};
  for (const [otherField, indexes] of listAssignments(table.header)) {
    columnIndexes[otherField] = indexes.filter(
      (index) => index !== columnIndex,
    );
  }
  if (field) {
    columnIndexes[field] = [columnIndex];
  }
  return { ...table, header: { ...table.header, columnIndexes } };
}

/** Whether the line that names the columns is also read as a book. */
export function isHeaderIncluded({ header, rows }: ImportTable): boolean {
  return rows[0] === header.columnNames;
}

/** For a sheet without column names, whose first line is a book. */
export function setHeaderIncluded(
  table: ImportTable,
  isIncluded: boolean,
): ImportTable {
  const { columnNames } = table.header;
  const rows = table.rows.filter((cells) => cells !== columnNames);
  return { ...table, rows: isIncluded ? [columnNames, ...rows] : rows };
}
