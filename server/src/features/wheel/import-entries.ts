import { randomUUID } from 'node:crypto';
import {
  createEntryFields,
  type NewEntryFields,
} from '@book-lovers/core/wheel/create-entry';
import type { DatabaseTransaction } from '../../platform/database/database';
import { beginWheelWrite } from './wheel-write';
import {
  deleteEntries,
  writeEntries,
  type WritableEntry,
} from './write-entries';

interface ImportScope {
  memberId: string;
  importJobId: string;
  now: Date;
}

interface ImportedEntry extends NewEntryFields {
  bookId: string;
}

/**
 * Adds `entries`, appending pile books in array order. Skips a book that is on
 * the wheel or earlier in the array. Returns the ids of the books added.
 */
export async function addImportedEntries(
  transaction: DatabaseTransaction,
  options: ImportScope & { entries: ImportedEntry[] },
): Promise<string[]> {
  const { memberId, importJobId, now } = options;
  const write = await beginWheelWrite(transaction, memberId, now);
  const ownedRows = await transaction
    .selectFrom('wheel_entry')
    .select(['book_id', 'pile_position'])
    .where('member_id', '=', memberId)
    .execute();
  const ownedBookIds = new Set(ownedRows.map((row) => row.book_id));
  const lastPosition = ownedRows.reduce(
    (max, row) => Math.max(max, row.pile_position ?? 0),
    0,
  );

  const addedAt = now.toISOString();
  const entriesByBookId = new Map<string, WritableEntry>();
  options.entries.forEach(({ bookId, ...fields }, index) => {
    if (!ownedBookIds.has(bookId) && !entriesByBookId.has(bookId)) {
      entriesByBookId.set(bookId, {
        id: randomUUID(),
        book: { id: bookId },
        ...createEntryFields(fields, addedAt, lastPosition + 1 + index),
      });
    }
  });
  await writeEntries(write, [...entriesByBookId.values()], importJobId);
  return [...entriesByBookId.keys()];
}

/** Removes the import's entries that are unchanged since. Returns their count. */
export async function removeImportedEntries(
  transaction: DatabaseTransaction,
  { memberId, importJobId, now }: ImportScope,
): Promise<number> {
  const write = await beginWheelWrite(transaction, memberId, now);
  const rows = await transaction
    .selectFrom('wheel_entry')
    .select('id')
    .where('member_id', '=', memberId)
    .where('import_job_id', '=', importJobId)
    .execute();
  const entryIds = rows.map((row) => row.id);
  await deleteEntries(write, entryIds);
  return entryIds.length;
}
