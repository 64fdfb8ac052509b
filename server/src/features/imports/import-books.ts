import assert from 'node:assert/strict';
import { getMaxLocalDate } from '@book-lovers/core/dates/calendar-date';
import type {
  ImportEntry,
  ImportRequest,
  ImportResult,
} from '@book-lovers/core/imports/import-protocol';
import {
  hasFutureDate,
  isFinishBeforeStart,
} from '@book-lovers/core/wheel/reading-dates';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../../platform/context';
import type { DatabaseTransaction } from '../../platform/database/database';
import type { ImportJobTable } from '../../platform/database/tables/imports';
import { resolveBooks } from '../books/resolve-books';
import { addImportedEntries } from '../wheel/import-entries';
import { lockWheel } from '../wheel/wheel-write';
import { mergeDuplicates, type ResolvedEntry } from './merge-duplicates';

/** Adds the entries in one transaction. Idempotent for each `importId`. */
export async function importBooks(
  { database, clock }: ServerContext,
  memberId: string,
  { importId, fileName, entries }: ImportRequest,
): Promise<ImportResult> {
  const now = clock.now();
  const maxLocalDate = getMaxLocalDate(now);
  if (entries.some((entry) => hasFutureDate(entry, maxLocalDate))) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message:
        "A reading date can't be in the future. Check this device's date.",
    });
  }

  return database.transaction().execute(async (transaction) => {
    // A retry that overlaps the first attempt waits here, then finds its job.
    await lockWheel(transaction, memberId);
    const storedJob = await transaction
      .selectFrom('import_job')
      .selectAll()
      .where('member_id', '=', memberId)
      .where('id', '=', importId)
      .executeTakeFirst();
    if (storedJob) {
      return toImportResult(storedJob);
    }

    const resolvedEntries = await resolveEntries(transaction, entries);
    const addedBookIds = await addImportedEntries(transaction, {
      memberId,
      importJobId: importId,
      now,
      entries: mergeDuplicates(resolvedEntries),
    });
    const job: ImportJobTable = {
      member_id: memberId,
      id: importId,
      file_name: fileName,
      rows: entries.length,
      imported: addedBookIds.length,
      status: 'done',
      book_ids: resolvedEntries.map((entry) => entry.bookId),
      removed_count: null,
      created_at: now,
    };
    await transaction.insertInto('import_job').values(job).execute();
    return toImportResult(job);
  });
}

async function resolveEntries(
  transaction: DatabaseTransaction,
  entries: ImportEntry[],
): Promise<ResolvedEntry[]> {
  const references = entries.map((entry) => entry.book);
  const bookIds = await resolveBooks(transaction, references);
  return entries.map((entry, index) => {
    const bookId = bookIds[index];
    assert(bookId, `resolveBooks returned no id at index ${index}`);
    // A reread that the member sent to the shelf starts after its last finish.
    const isReversed = entry.state === 'shelf' && isFinishBeforeStart(entry);
    return { ...entry, bookId, startedOn: isReversed ? null : entry.startedOn };
  });
}

function toImportResult(job: ImportJobTable): ImportResult {
  return {
    importId: job.id,
    addedCount: job.imported,
    skippedCount: job.rows - job.imported,
    bookIds: job.book_ids,
  };
}
