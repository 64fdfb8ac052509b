import { getMaxLocalDate } from '@book-lovers/core/dates/calendar-date';
import {
  importEntrySchema,
  type ImportEntry,
  type ImportRequest,
  type ImportResult,
} from '@book-lovers/core/imports/import-protocol';
import { TRPCError } from '@trpc/server';
import { subDays } from 'date-fns/subDays';
import type { Insertable } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { ImportJobTable } from '../../platform/database/tables/imports';
import { mapInSlices } from '../books/map-in-slices';
import { getBookId } from '../wheel/entry-rows';
import {
  beginWheelWrite,
  lockWheel,
  type WheelScope,
  type WheelWrite,
} from '../wheel/wheel-write';
import { replaceImports } from './past-imports';
import { resolveEntries } from './resolve-entries';
import { saveImportedEntries } from './save-entries';

/** Each stored job holds up to 5,000 ids. */
const MAX_IMPORTS_PER_DAY = 200;

const RESULT_COLUMNS = [
  'id',
  'rows',
  'imported',
  'book_ids',
  'skipped_indexes',
  'filled_count',
  'made_private_count',
  'left_five_count',
] as const;

type JobResult = Required<
  Pick<Insertable<ImportJobTable>, (typeof RESULT_COLUMNS)[number]>
>;

function parseEntries(entries: unknown[], now: Date): Promise<ImportEntry[]> {
  const maxLocalDate = getMaxLocalDate(now);
  return mapInSlices(entries, (input) => {
    const { data: entry, error } = importEntrySchema.safeParse(input);
    if (error) {
      throw new TRPCError({ code: 'BAD_REQUEST', cause: error });
    }
    const readDates = (entry.reads ?? []).flatMap((read) => [
      read.startedOn,
      read.endedOn,
    ]);
    if (
      [entry.startedOn, entry.finishedOn, ...readDates].some(
        (date) => date && date > maxLocalDate,
      )
    ) {
      throw new TRPCError({
        code: 'BAD_REQUEST',
        message:
          "A reading date can't be in the future. Check this device's date.",
      });
    }
    return entry;
  });
}

async function assertUnderDailyLimit({
  transaction,
  memberId,
  now,
}: WheelScope): Promise<void> {
  const { jobCount } = await transaction
    .selectFrom('import_job')
    .select((builder) => builder.fn.countAll<number>().as('jobCount'))
    .where('member_id', '=', memberId)
    .where('created_at', '>', subDays(now, 1))
    .executeTakeFirstOrThrow();
  if (jobCount >= MAX_IMPORTS_PER_DAY) {
    throw new TRPCError({
      code: 'TOO_MANY_REQUESTS',
      message: `You can import ${MAX_IMPORTS_PER_DAY} times in a day. Please try again tomorrow.`,
    });
  }
}

async function runImport(
  write: WheelWrite,
  request: ImportRequest,
): Promise<JobResult> {
  const { importId, shouldFillIn = false, replacedImportIds = [] } = request;
  await replaceImports(write, replacedImportIds);
  const entries = await resolveEntries(write, request.entries);
  const { skippedIndexes, updates } = await saveImportedEntries(
    write,
    entries,
    { importId, shouldFillIn },
  );

  const privateUpdates = updates.filter(
    ({ before, after }) => before.isPrivate !== after.isPrivate,
  );
  const job: JobResult = {
    id: importId,
    rows: entries.length,
    imported: entries.length - skippedIndexes.length,
    book_ids: entries.map(getBookId),
    skipped_indexes: skippedIndexes,
    filled_count: updates.filter(({ fills }) => fills.length > 0).length,
    made_private_count: privateUpdates.length,
    left_five_count: privateUpdates.filter(
      ({ before }) => before.fiveSlot !== null,
    ).length,
  };
  await write.transaction
    .insertInto('import_job')
    .values({
      ...job,
      member_id: write.memberId,
      file_name: request.fileName,
      status: 'done',
      fills: JSON.stringify(updates.flatMap(({ fills }) => fills)),
      created_at: write.now,
    })
    .execute();
  return job;
}

/** Adds the entries in one transaction. Idempotent for each `importId`. */
export async function importBooks(
  { database, clock }: ServerContext,
  memberId: string,
  request: ImportRequest,
): Promise<ImportResult> {
  const now = clock.now();
  const entries = await parseEntries(request.entries, now);
  const job = await database.transaction().execute(async (transaction) => {
    // A retry that overlaps the first attempt waits here, then finds its job.
    await lockWheel(transaction, memberId);
    const storedJob = await transaction
      .selectFrom('import_job')
      .select(RESULT_COLUMNS)
      .where('member_id', '=', memberId)
      .where('id', '=', request.importId)
      .executeTakeFirst();
    if (storedJob) {
      return storedJob;
    }
    const write = await beginWheelWrite(transaction, memberId, now);
    await assertUnderDailyLimit(write);
    return runImport(write, { ...request, entries });
  });
  return {
    importId: job.id,
    addedCount: job.imported,
    skippedCount: job.rows - job.imported,
    skippedIndexes: job.skipped_indexes,
    filledCount: job.filled_count,
    madePrivateCount: job.made_private_count,
    leftFiveCount: job.left_five_count,
    bookIds: job.book_ids,
  };
}
