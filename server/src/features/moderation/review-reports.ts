import type { Report } from '@book-lovers/core/moderation/report';
import { TRPCError } from '@trpc/server';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { removeMessage } from '../chat/messages/delete-message';
import { ADMIN_PAGE_SIZE, toAdminPage, type AdminPage } from './admin-page';

const reportedMemberJson = sql<Report['reportedMember']>`(
  select json_build_object(
    'id', id,
    'displayName', display_name,
    'isSuspended', suspended_at is not null
  )
  from member
  where id = report.reported_id
)`;

const hasLiveMessage = sql<boolean>`exists (
  select from chat_message
  where id = report.message_id and deleted_sequence is null
)`;

function createReportNotFoundError(): TRPCError {
  return new TRPCError({
    code: 'NOT_FOUND',
    message: "This report isn't available.",
  });
}

export async function listReports(
  database: Database,
  { isResolved, cursor }: { isResolved: boolean; cursor: number },
): Promise<AdminPage<Report>> {
  const rows = await database
    .selectFrom('report')
    .leftJoin('member as reporter', 'reporter.id', 'report.reporter_id')
    .select([
      'report.id',
      'subject',
      'reported_text as reportedText',
      'reason',
      'details',
      'reporter.display_name as reporterName',
      reportedMemberJson.as('reportedMember'),
      hasLiveMessage.as('canRemoveMessage'),
      'report.created_at as createdAt',
    ])
    .where('resolved_at', isResolved ? 'is not' : 'is', null)
    .where('report.id', '<', cursor)
    .orderBy('report.id', 'desc')
    .limit(ADMIN_PAGE_SIZE + 1)
    .execute();
  return toAdminPage(
    rows.map((row) => ({
      ...row,
      isResolved,
      createdAt: row.createdAt.toISOString(),
    })),
  );
}

/** Takes a report's id, so that an admin can remove only what a member reported. */
export function removeReportedMessage(
  database: Database,
  reportId: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { message_id: messageId } = await transaction
      .selectFrom('report')
      .select('message_id')
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow(createReportNotFoundError);
    if (messageId === null) {
      throw new TRPCError({
        code: 'BAD_REQUEST',
        message: "This report isn't about a message.",
      });
    }
    await removeMessage(transaction, messageId);
  });
}

export async function setReportResolved(
  { database, clock }: ServerContext,
  reportId: number,
  isResolved: boolean,
): Promise<void> {
  await database
    .updateTable('report')
    .set({ resolved_at: isResolved ? clock.now() : null })
    .where('id', '=', reportId)
    .returning('id')
    .executeTakeFirstOrThrow(createReportNotFoundError);
}
