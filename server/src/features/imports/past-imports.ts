import type {
  PastImport,
  UndoResult,
} from '@book-lovers/core/imports/import-protocol';
import { TRPCError } from '@trpc/server';
import { sql, type Selectable } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import type { ImportJobTable } from '../../platform/database/tables/imports';
import {
  beginWheelWrite,
  type WheelScope,
  type WheelWrite,
} from '../wheel/wheel-write';
import { deleteEntries } from '../wheel/write-entries';
import { revertFills } from './fill-in';

const MAX_LISTED_IMPORT_COUNT = 50;

type UndoableJob = Pick<
  Selectable<ImportJobTable>,
  'id' | 'fills' | 'removed_count' | 'created_at'
>;

/** Lists the member's latest imports that added or filled in a book, newest first. */
export async function listImports(
  database: Database,
  memberId: string,
): Promise<PastImport[]> {
  const jobs = await database
    .selectFrom('import_job')
    .select([
      'id as importId',
      'file_name as fileName',
      'created_at as createdAt',
      sql<number>`imported + inherited_count`.as('addedCount'),
      'filled_count as filledCount',
      'removed_count as removedCount',
    ])
    .where('member_id', '=', memberId)
    .where('status', '=', 'done')
    .where(sql`imported + inherited_count + filled_count`, '>', 0)
    .orderBy('created_at', 'desc')
    .limit(MAX_LISTED_IMPORT_COUNT)
    .execute();
  return jobs.map((job) => ({
    ...job,
    createdAt: job.createdAt.toISOString(),
  }));
}

function listJobs(
  { transaction, memberId }: WheelScope,
  importIds: string[],
): Promise<UndoableJob[]> {
  return transaction
    .selectFrom('import_job')
    .select(['id', 'fills', 'removed_count', 'created_at'])
    .where('member_id', '=', memberId)
    .where('id', '=', matchAny(importIds))
    .orderBy('created_at', 'desc')
    .execute();
}

/** Maps each book that a later import lists to the first such import that is not undone. */
async function findLaterImportIds(
  { transaction, memberId }: WheelScope,
  job: UndoableJob,
): Promise<Map<string | null, string>> {
  const { rows } = await sql<{ book_id: string; id: string }>`
    select distinct on (1) coalesce(target_book_id, listed_id) as book_id, id
    from import_job
    cross join unnest(book_ids) as listed_id
    left join book_redirect on book_redirect.book_id = listed_id
    where member_id = ${memberId} and removed_count is null
      and id <> ${job.id} and import_job.created_at >= ${job.created_at}
    order by 1, import_job.created_at
  `.execute(transaction);
  return new Map(rows.map((row) => [row.book_id, row.id]));
}

/** Gives entries to `importId`, whose own undo will then remove them. */
async function transferEntries(
  { transaction, memberId }: WheelScope,
  entryIds: string[],
  importId: string,
): Promise<void> {
  await sql`
    with transferred as (
      update wheel_entry set import_job_id = ${importId}
      where member_id = ${memberId} and id = any(${entryIds})
    )
    update import_job set inherited_count = inherited_count + ${entryIds.length}
    where member_id = ${memberId} and id = ${importId}
  `.execute(transaction);
}

async function undoJob(
  write: WheelWrite,
  job: UndoableJob,
  status: ImportJobTable['status'],
): Promise<UndoResult> {
  if (job.removed_count !== null) {
    return { removedCount: job.removed_count, keptCount: 0 };
  }
  const { transaction, memberId } = write;
  const laterImportIds = await findLaterImportIds(write, job);
  // A change to an entry clears its `import_job_id`.
  const rows = await transaction
    .selectFrom('wheel_entry')
    .select(['id', 'book_id'])
    .where('member_id', '=', memberId)
    .where('import_job_id', '=', job.id)
    .execute();
  const listEntryIds = (laterImportId?: string): string[] =>
    rows
      .filter((row) => laterImportIds.get(row.book_id) === laterImportId)
      .map((row) => row.id);

  for (const laterImportId of new Set(
    rows.flatMap((row) => laterImportIds.get(row.book_id) ?? []),
  )) {
    await transferEntries(write, listEntryIds(laterImportId), laterImportId);
  }
  const removedEntryIds = listEntryIds(undefined);
  const removedCount = removedEntryIds.length;
  await deleteEntries(write, removedEntryIds);
  await revertFills(write, job.fills, laterImportIds);
  await transaction
    .updateTable('import_job')
    .set({ status, removed_count: removedCount, fills: '[]' })
    .where('member_id', '=', memberId)
    .where('id', '=', job.id)
    .execute();
  return { removedCount, keptCount: rows.length - removedCount };
}

/** Undoes the earlier attempts at an import that arrived, and unlists them. */
export async function replaceImports(
  write: WheelWrite,
  importIds: string[],
): Promise<void> {
  const jobs = importIds.length > 0 ? await listJobs(write, importIds) : [];
  for (const job of jobs) {
    await undoJob(write, job, 'failed');
  }
}

/**
 * Removes what an import added or filled in, unless the member has changed it or
 * a later import lists its book. A retry returns the same `removedCount`.
 */
export function undoImport(
  { database, clock }: ServerContext,
  memberId: string,
  importId: string,
): Promise<UndoResult> {
  return database.transaction().execute(async (transaction) => {
    const write = await beginWheelWrite(transaction, memberId, clock.now());
    const [job] = await listJobs(write, [importId]);
    if (!job) {
      throw new TRPCError({
        code: 'NOT_FOUND',
        message: "We couldn't find that import.",
      });
    }
    return undoJob(write, job, 'done');
  });
}
