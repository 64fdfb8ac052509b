import {
  REPORT_REASON_LABELS,
  type ReportReason,
} from '@book-lovers/core/moderation/report';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { DatabaseTransaction } from '../../platform/database/database';
import type { Mail } from '../../platform/mail/mailer';

/** Longer than any SMTP timeout. */
const LEASE_MINUTES = 5;

/** The wait after each failed attempt, about three days in all. */
const RETRY_DELAYS_MINUTES = [0, 5, 15, 60, 180, 360, 720, 1440, 1440];

interface ClaimedMail {
  reportId: number;
  adminId: string;
  /** Includes the attempt for which the mail was claimed. */
  attemptCount: number;
  email: string;
  reason: ReportReason;
}

/** Holds no name or text, since a report may quote a direct message. */
function createReportMail(
  to: string,
  reason: ReportReason,
  publicUrl: string,
): Mail {
  return {
    to,
    subject: 'A new report on Book Lovers Social',
    text: [
      `A member has sent a report: ${REPORT_REASON_LABELS[reason]}.`,
      `To read it, open ${publicUrl} and go to Profile, then Admin.`,
    ].join('\n\n'),
  };
}

export async function enqueueReportMails(
  transaction: DatabaseTransaction,
  reportId: number,
  now: Date,
): Promise<void> {
  await sql`
    insert into report_mail (report_id, admin_id, next_attempt_at)
    select ${reportId}, id, ${now} from member where is_admin
  `.execute(transaction);
}

/** Leases the due mails of one report, so that no other process sends them. */
function claimMails(
  { database, clock }: ServerContext,
  reportId: number,
): Promise<ClaimedMail[]> {
  const now = clock.now();
  return database
    .updateTable('report_mail')
    .from(['report', 'member'])
    .set({
      attempt_count: sql`attempt_count + 1`,
      next_attempt_at: addMinutes(now, LEASE_MINUTES),
    })
    .whereRef('report.id', '=', 'report_id')
    .whereRef('member.id', '=', 'admin_id')
    .where('report_id', '=', reportId)
    .where('next_attempt_at', '<=', now)
    .where('is_admin', '=', true)
    .returning([
      'report_id as reportId',
      'admin_id as adminId',
      'attempt_count as attemptCount',
      'email',
      'reason',
    ])
    .execute();
}

async function deliverMail(
  { database, clock, config, logger, mailer }: ServerContext,
  { reportId, adminId, attemptCount, email, reason }: ClaimedMail,
): Promise<void> {
  const isThisMail = sql<boolean>`report_id = ${reportId} and admin_id = ${adminId}`;
  try {
    await mailer.sendMail(createReportMail(email, reason, config.publicUrl));
  } catch (err) {
    logger.warn({ err, attemptCount }, 'Report mail failed');
    const delayMinutes = RETRY_DELAYS_MINUTES[attemptCount - 1];
    if (delayMinutes !== undefined) {
      await database
        .updateTable('report_mail')
        .set({ next_attempt_at: addMinutes(clock.now(), delayMinutes) })
        .where(isThisMail)
        .execute();
      return;
    }
  }
  await database.deleteFrom('report_mail').where(isThisMail).execute();
}

/** Does not wait for SMTP: the report is stored, and must not appear to fail. */
export async function startReportMails(
  context: ServerContext,
  reportId: number,
): Promise<void> {
  for (const mail of await claimMails(context, reportId)) {
    deliverMail(context, mail).catch((err: unknown) =>
      context.logger.warn({ err }, 'Report mail result was not saved'),
    );
  }
}

/** Retries the failed mails of open reports. Safe to run concurrently. */
export async function sendDueReportMails(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  const reports = await context.database
    .selectFrom('report_mail')
    .innerJoin('report', 'report.id', 'report_id')
    .select('report.id')
    .distinct()
    .where('next_attempt_at', '<=', context.clock.now())
    .where('resolved_at', 'is', null)
    .execute();
  for (const { id } of reports) {
    if (signal?.aborted) {
      return;
    }
    const mails = await claimMails(context, id);
    await Promise.all(mails.map((mail) => deliverMail(context, mail)));
  }
}
