import {
  REPORT_REASON_LABELS,
  type ReportReason,
} from '@book-lovers/core/moderation/report';
import type { ServerContext } from '../../platform/context';
import type { Mail } from '../../platform/mail/mailer';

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

/** Does not wait for SMTP: the report is stored, and must not appear to fail. */
export async function notifyAdmins(
  { database, mailer, config, logger }: ServerContext,
  reason: ReportReason,
): Promise<void> {
  const admins = await database
    .selectFrom('member')
    .select('email')
    .where('is_admin', '=', true)
    .execute();
  for (const { email } of admins) {
    mailer
      .sendMail(createReportMail(email, reason, config.publicUrl))
      .catch((err: unknown) => logger.warn({ err }, 'Report mail failed'));
  }
}
