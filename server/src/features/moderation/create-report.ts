import type {
  ReportForm,
  ReportInput,
} from '@book-lovers/core/moderation/report';
import { TRPCError } from '@trpc/server';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { DatabaseTransaction } from '../../platform/database/database';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limits';
import { readEvidence, type Evidence, type Reporter } from './read-evidence';
import { enqueueReportMails, startReportMails } from './report-mail';

const REPORT_LIMIT: RateLimit = {
  name: 'report',
  maxHitCount: 20,
  windowMs: millisecondsInDay,
  message: "You've sent a lot of reports today. Please try again tomorrow.",
};

interface NewReport extends ReportForm {
  reporterId: string;
  evidence: Evidence;
  now: Date;
}

/**
 * Returns the report's id. Repeating an open report only appends new details
 * to it, and admins are mailed only for the first open report on a target.
 */
async function saveReport(
  transaction: DatabaseTransaction,
  { reporterId, evidence, reason, details, now }: NewReport,
): Promise<number> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(${`report:${reporterId}`}, 0))
  `.execute(transaction);
  const openReports = await transaction
    .selectFrom('report')
    .select(['id', 'reporter_id', 'details'])
    .where((builder) => builder.and(evidence))
    .where('resolved_at', 'is', null)
    .execute();

  const ownReport = openReports.find(
    (report) => report.reporter_id === reporterId,
  );
  if (ownReport) {
    if (!ownReport.details.includes(details)) {
      await transaction
        .updateTable('report')
        .set({ details: `${ownReport.details}\n\n${details}`.trim() })
        .where('id', '=', ownReport.id)
        .execute();
    }
    return ownReport.id;
  }

  const { id } = await transaction
    .insertInto('report')
    .values({
      ...evidence,
      reporter_id: reporterId,
      reason,
      details,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (openReports.length === 0) {
    await enqueueReportMails(transaction, id, now);
  }
  return id;
}

export async function createReport(
  context: ServerContext,
  reporter: Reporter,
  { target, ...form }: ReportInput,
): Promise<void> {
  const { database, clock } = context;
  const reporterId = reporter.memberId;
  const evidence = await readEvidence(database, reporter, target);
  if (evidence.reported_id === reporterId) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: "You can't report yourself.",
    });
  }
  await consumeRateLimit(context, REPORT_LIMIT, reporterId);
  const report = { ...form, reporterId, evidence, now: clock.now() };
  const reportId = await database
    .transaction()
    .execute((transaction) => saveReport(transaction, report));
  await startReportMails(context, reportId);
}
