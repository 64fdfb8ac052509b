import type {
  ReportInput,
  ReportSubject,
  ReportTarget,
} from '@book-lovers/core/moderation/report';
import { TRPCError } from '@trpc/server';
import { millisecondsInDay } from 'date-fns/constants';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limits';
import { findVisibleMessage } from '../chat/messages/read-messages';
import { getNamedMember } from '../access/visibility';
import { notifyAdmins } from './report-mail';

const REPORT_LIMIT: RateLimit = {
  name: 'report',
  maxHitCount: 20,
  windowMs: millisecondsInDay,
  message: "You've sent a lot of reports today. Please try again tomorrow.",
};

interface Evidence {
  subject: ReportSubject;
  authorId: string | null;
  messageId: string | null;
  text: string;
}

async function readEvidence(
  database: Database,
  reporterId: string,
  target: ReportTarget,
): Promise<Evidence> {
  if (target.kind === 'member') {
    const member = await getNamedMember(database, target.memberId);
    return {
      subject: 'member',
      authorId: member.id,
      messageId: null,
      text: [member.displayName, member.bio].filter(Boolean).join('\n'),
    };
  }

  const message = await findVisibleMessage(
    database,
    reporterId,
    target.messageId,
  );
  if (!message) {
    throw new TRPCError({
      code: 'NOT_FOUND',
      message: "This message isn't available.",
    });
  }
  return {
    subject: message.channel.kind === 'room' ? 'roomMessage' : 'directMessage',
    authorId: message.author?.id ?? null,
    messageId: message.id,
    text: message.body,
  };
}

export async function createReport(
  context: ServerContext,
  reporterId: string,
  { target, reason, details }: ReportInput,
): Promise<void> {
  const evidence = await readEvidence(context.database, reporterId, target);
  if (evidence.authorId === reporterId) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: "You can't report yourself.",
    });
  }
  await consumeRateLimit(context, REPORT_LIMIT, reporterId);
  await context.database
    .insertInto('report')
    .values({
      reporter_id: reporterId,
      reported_id: evidence.authorId,
      subject: evidence.subject,
      message_id: evidence.messageId,
      reported_text: evidence.text,
      reason,
      details,
      created_at: context.clock.now(),
    })
    .execute();
  await notifyAdmins(context, reason);
}
