import { randomUUID } from 'node:crypto';
import type { CalendarDate } from '@book-lovers/core/dates/calendar-date';
import { buildImportEntries } from '@book-lovers/core/imports/build-entries';
import type { ImportResult } from '@book-lovers/core/imports/import-protocol';
import {
  listUntitledIsbns,
  readRows,
  type ImportContents,
} from '@book-lovers/core/imports/read-rows';
import { readTable } from '@book-lovers/core/imports/read-table';
import { createDefaultChoice } from '@book-lovers/core/imports/row-choices';
import { listUnusedColumnNames } from '@book-lovers/core/imports/sheet-columns';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { MemberClient } from '../member-client';
import { sendSyncRequest } from '../wheel-client';

export interface FileImport
  extends
    ImportContents,
    Pick<ImportResult, 'importId' | 'addedCount' | 'skippedCount'> {
  formatId: string;
  unusedColumnNames: string[];
  /** Each row's entry as the server returns it; null where the row is not selected. */
  rowEntries: (WheelEntry | null)[];
}

/** Imports a file as the app does when the member changes and answers nothing. */
export async function importFile(
  member: MemberClient,
  file: { name: string; bytes: Uint8Array },
  today: CalendarDate,
): Promise<FileImport> {
  const { imports } = member.api;
  const table = readTable(file.bytes);
  const isbns = listUntitledIsbns(table);
  const booksByIsbn =
    isbns.length > 0 ? await imports.findBooksByIsbn.query({ isbns }) : {};
  const contents = readRows(table, { today, dateOrder: null, booksByIsbn });
  const choices = contents.rows.map(createDefaultChoice);
  const entries = buildImportEntries(contents.rows, choices);

  const importId = randomUUID();
  const request = {
    importId,
    fileName: file.name,
    shouldFillIn: true,
    entries,
  };
  const { addedCount, skippedCount, bookIds } =
    entries.length > 0
      ? await imports.importBooks.mutate(request)
      : { addedCount: 0, skippedCount: 0, bookIds: [] };

  const wheel = await sendSyncRequest(member);
  const entriesByBookId = new Map(
    wheel.entries.map((entry) => [entry.book.id, entry]),
  );
  let entryIndex = 0;
  return {
    ...contents,
    formatId: table.header.format.id,
    unusedColumnNames: listUnusedColumnNames(table),
    importId,
    addedCount,
    skippedCount,
    rowEntries: choices.map(({ isSelected }) =>
      isSelected
        ? (entriesByBookId.get(bookIds[entryIndex++] ?? null) ?? null)
        : null,
    ),
  };
}
