import { randomUUID } from 'node:crypto';
import type {
  ImportEntry,
  ImportRequest,
} from '@book-lovers/core/imports/import-protocol';
import type { MemberClient } from '../../dev/member-client';
import { importFile } from '../../dev/try-import/import-file';
import { TODAY } from './imports-csv';
import { toBookReference } from './wheel-helpers';

/** Imports the lines of a CSV file with the default selection. */
export function importCsv(member: MemberClient, lines: string[]) {
  const bytes = Buffer.from(lines.join('\n'));
  return importFile(member, { name: 'library.csv', bytes }, TODAY);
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
