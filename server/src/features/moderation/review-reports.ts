import type {
  Report,
  ReportedMemberMessage,
} from '@book-lovers/core/moderation/report';
import { TRPCError } from '@trpc/server';
import { sql, type Selectable } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { formatTimestamp } from '../../platform/database/expressions';
import type { Schema } from '../../platform/database/schema';
import { isBookPublic } from '../books/book-columns';
import { removeMessage } from '../chat/messages/delete-message';
import { ADMIN_PAGE_SIZE, toAdminPage, type AdminPage } from './admin-page';

const MAX_REVIEWED_MESSAGE_COUNT = 30;

export type ReportRow = Selectable<Schema['report']>;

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

const isTextHidden = sql<boolean | null>`case
  when subject = 'title'
    then (select is_title_hidden from book where id = report.book_id)
  when subject in ('note', 'review') and reported_id is not null
    then is_text_hidden(reported_id, reported_text)
end`;

function createReportNotFoundError(): TRPCError {
  return new TRPCError({
    code: 'NOT_FOUND',
    message: "This report isn't available.",
  });
}

export function getReportRow(
  database: Database,
  reportId: number,
): Promise<ReportRow> {
  return database
    .selectFrom('report')
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(createReportNotFoundError);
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
      'book_title as bookTitle',
      'reason',
      'details',
      'reporter.display_name as reporterName',
      reportedMemberJson.as('reportedMember'),
      hasLiveMessage.as('canRemoveMessage'),
      isTextHidden.as('isTextHidden'),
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

/**
 * Lists what the subject of an open report wrote in books' rooms, whatever the
 * blocks. Groups and conversations are private, and are left out.
 */
export function listReportedMemberMessages(
  database: Database,
  reportId: number,
): Promise<ReportedMemberMessage[]> {
  const reportedId = database
    .selectFrom('report')
    .select('reported_id')
    .where('id', '=', reportId)
    .where('resolved_at', 'is', null);
  return database
    .selectFrom('room_message')
    .innerJoin('book', 'book.id', 'room_message.room_id')
    .select([
      'room_message.id',
      'book.title as bookTitle',
      'body',
      formatTimestamp('room_message.created_at').as('createdAt'),
    ])
    .where('member_id', '=', reportedId)
    .where('deleted_sequence', 'is', null)
    .where('body', '<>', '')
    .where(isBookPublic)
    .orderBy('room_message.created_at', 'desc')
    .limit(MAX_REVIEWED_MESSAGE_COUNT)
    .execute();
}

/** Takes a report's id, so that an admin can remove only what a member reported. */
export function removeReportedMessage(
  database: Database,
  reportId: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { message_id: messageId } = await getReportRow(transaction, reportId);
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
