import { randomUUID } from 'node:crypto';
import { formatBooksCsvFiles } from '@book-lovers/core/exports/books-csv';
import { downloadMemberData } from '@book-lovers/core/exports/member-data';
import type {
  ImportEntry,
  ImportRequest,
} from '@book-lovers/core/imports/import-protocol';
import type { MemberClient } from '../../dev/member-client';
import { importFile } from '../../dev/try-import/import-file';
import { sendSyncRequest } from '../../dev/wheel-client';
import { TODAY } from './imports-csv';
import { toBookReference } from './wheel-helpers';

/** Imports the lines of a CSV file with the default selection. */
export function importCsv(
  member: MemberClient,
  lines: string[],
  today = TODAY,
) {
  const bytes = Buffer.from(lines.join('\n'));
  return importFile(member, { name: 'library.csv', bytes }, today);
}

/** Builds a request that puts `titles` on the pile, unless `fields` differ. */
export function createImportRequest(
  titles: string[],
  fields: Partial<ImportEntry> = {},
): ImportRequest {
  return {
    importId: randomUUID(),
    fileName: 'library.csv',
    entries: titles.map((title) => ({
      book: toBookReference(title),
      state: 'pile',
      startedOn: null,
      finishedOn: null,
      isPrivate: false,
      ...fields,
    })),
  };
}

export function createNumberedTitles(prefix: string, titleCount: number) {
  return Array.from(
    { length: titleCount },
    (_, index) => `${prefix} ${index + 1}`,
  );
}

/** For dozens of books, this is several times quicker than `addBooks`. */
export function importTitles(
  { api }: MemberClient,
  titles: string[],
  fields: Partial<ImportEntry> = {},
) {
  return api.imports.importBooks.mutate(createImportRequest(titles, fields));
}

/** Returns the text of the member's JSON export. */
export function exportMemberData({ api }: Pick<MemberClient, 'api'>) {
  return downloadMemberData(
    (cursor) => api.exports.getExportPage.query({ cursor }),
    new Date(),
  );
}

/** Returns the files of the member's CSV export, as a synced device writes them. */
export async function exportBooks(member: MemberClient) {
  return formatBooksCsvFiles((await sendSyncRequest(member)).entries);
}
