import type {
  PastImport,
  UndoResult,
} from '@book-lovers/core/imports/import-protocol';
import { TRPCError } from '@trpc/server';
import { sql, type Selectable } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import type {
  ImportFill,
  ImportJobTable,
} from '../../platform/database/tables/imports';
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

interface ImportChanges {
  /** The entries that the import added, and that are unchanged since. */
  entryIds: string[];
  fills: ImportFill[];
}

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

/** Gives entries and fills to `importId`, whose own undo will then remove them. */
async function transferChanges(
  { transaction, memberId }: WheelScope,
  { entryIds, fills }: ImportChanges,
  importId: string,
): Promise<void> {
  const filledCount = new Set(fills.map((fill) => fill.entryId)).size;
  await sql`
    with transferred as (
      update wheel_entry set import_job_id = ${importId}
      where member_id = ${memberId} and id = any(${entryIds})
    )
    update import_job set
      inherited_count = inherited_count + ${entryIds.length},
      filled_count = filled_count + ${filledCount},
      fills = fills || ${JSON.stringify(fills)}::jsonb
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
  const rows = await transaction
    .selectFrom('wheel_entry')
    .select(['id', 'book_id', 'import_job_id'])
    .where('member_id', '=', memberId)
    .execute();
  const laterImportIdsByEntryId = new Map(
    rows.map((row) => [row.id, laterImportIds.get(row.book_id)]),
  );
  // A change to an entry clears its `import_job_id`.
  const addedEntryIds = rows
    .filter((row) => row.import_job_id === job.id)
    .map((row) => row.id);

  function listChanges(laterImportId: string | undefined): ImportChanges {
    const isListed = (entryId: string): boolean =>
      laterImportIdsByEntryId.get(entryId) === laterImportId;
    return {
      entryIds: addedEntryIds.filter(isListed),
      fills: job.fills.filter((fill) => isListed(fill.entryId)),
    };
  }

  for (const laterImportId of new Set(laterImportIds.values())) {
    await transferChanges(write, listChanges(laterImportId), laterImportId);
  }
  const { entryIds, fills } = listChanges(undefined);
  const removedCount = entryIds.length;
  await deleteEntries(write, entryIds);
  await revertFills(write, fills);
  await transaction
    .updateTable('import_job')
    .set({ status, removed_count: removedCount, fills: '[]' })
    .where('member_id', '=', memberId)
    .where('id', '=', job.id)
    .execute();
  return { removedCount, keptCount: addedEntryIds.length - removedCount };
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
