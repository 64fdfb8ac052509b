import { randomUUID } from 'node:crypto';
import type { CalendarDate } from '@book-lovers/core/dates/calendar-date';
import type { ImportResult } from '@book-lovers/core/imports/import-protocol';
import {
  readRows,
  type ImportContents,
} from '@book-lovers/core/imports/read-rows';
import { readTable } from '@book-lovers/core/imports/read-table';
import { createDefaultChoice } from '@book-lovers/core/imports/row-choices';
import { selectEntries } from '@book-lovers/core/imports/select-entries';
import type { MemberClient } from '../member-client';

export interface FileImport
  extends ImportContents, Omit<ImportResult, 'bookIds'> {
  formatId: string;
  /** The resolved book of each row; null where the row is not selected. */
  rowBookIds: (string | null)[];
}

/** Imports a file as the app does when the member changes and answers nothing. */
export async function importFile(
  member: MemberClient,
  file: { name: string; bytes: Uint8Array },
  today: CalendarDate,
): Promise<FileImport> {
  const table = readTable(file.bytes);
  const contents = readRows(table, { today, dateOrder: null });
  const choices = contents.rows.map(createDefaultChoice);
  const entries = selectEntries(contents.rows, choices);

  const importId = randomUUID();
  const request = { importId, fileName: file.name, entries };
  const { addedCount, skippedCount, bookIds } =
    entries.length > 0
      ? await member.api.imports.importBooks.mutate(request)
      : { addedCount: 0, skippedCount: 0, bookIds: [] };

  let entryIndex = 0;
  return {
    ...contents,
    formatId: table.format.id,
    importId,
    addedCount,
    skippedCount,
    rowBookIds: choices.map(({ isSelected }) =>
      isSelected ? (bookIds[entryIndex++] ?? null) : null,
    ),
  };
}
