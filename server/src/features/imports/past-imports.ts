import type { PastImport } from '@book-lovers/core/imports/import-protocol';
import { TRPCError } from '@trpc/server';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { removeImportedEntries } from '../wheel/import-entries';
import { lockWheel } from '../wheel/wheel-write';

const MAX_LISTED_IMPORT_COUNT = 50;

/** Lists the member's latest imports that added a book, newest first. */
export async function listImports(
  database: Database,
  memberId: string,
): Promise<PastImport[]> {
  const jobs = await database
    .selectFrom('import_job')
    .select(['id', 'file_name', 'created_at', 'imported', 'removed_count'])
    .where('member_id', '=', memberId)
    .where('imported', '>', 0)
    .orderBy('created_at', 'desc')
    .limit(MAX_LISTED_IMPORT_COUNT)
    .execute();
  return jobs.map((job) => ({
    importId: job.id,
    fileName: job.file_name,
    createdAt: job.created_at.toISOString(),
    addedCount: job.imported,
    removedCount: job.removed_count,
  }));
}

/** Removes the import's unchanged entries. A retry returns the same count. */
export function undoImport(
  { database, clock }: ServerContext,
  memberId: string,
  importId: string,
): Promise<{ removedCount: number }> {
  return database.transaction().execute(async (transaction) => {
    await lockWheel(transaction, memberId);
    const job = await transaction
      .selectFrom('import_job')
      .select('removed_count')
      .where('member_id', '=', memberId)
      .where('id', '=', importId)
      .executeTakeFirst();
    if (!job) {
      throw new TRPCError({
        code: 'NOT_FOUND',
        message: "We couldn't find that import.",
      });
    }
    if (job.removed_count !== null) {
      return { removedCount: job.removed_count };
    }

    const removedCount = await removeImportedEntries(transaction, {
      memberId,
      importJobId: importId,
      now: clock.now(),
    });
    await transaction
      .updateTable('import_job')
      .set({ removed_count: removedCount })
      .where('member_id', '=', memberId)
      .where('id', '=', importId)
      .execute();
    return { removedCount };
  });
}
