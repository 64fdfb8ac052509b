import type { Message } from '@book-lovers/core/chat/message';
import type { Inbox } from '@book-lovers/core/chat/socket-protocol';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { isVisibleTo } from '../../access/visibility';
import { messageJson, toMessagePreview } from '../messages/message-query';

/** The unread messages of the query's `thread` row. None after a block. */
export const unreadThreadMessages = sql`(
  select id, sequence, created_at from direct_message
  where conversation_id = thread.conversation_id
    and sender_id = thread.other_id
    and read_at is null
    and deleted_sequence is null
    and ${isVisibleTo(sql.ref('thread.member_id'), sql.ref('thread.other_id'))}
)`;

interface InboxRow {
  memberId: string;
  unreadCount: number;
  message: Message;
}

/** Returns inboxes by member id, omitting members who have nothing unread. */
export async function listInboxes(
  database: Database,
  memberIds: string[],
): Promise<Map<string, Inbox>> {
  const { rows } = await sql<InboxRow>`
    select "memberId", "unreadCount", ${messageJson} as message
    from (
      select distinct on (member_id)
        member_id as "memberId",
        count(*) over (partition by member_id) as "unreadCount",
        unread.id
      from thread
      cross join lateral ${unreadThreadMessages} as unread
      where member_id = any(${memberIds})
      order by member_id, unread.created_at desc, unread.sequence desc
    ) as latest
    join chat_message on kind = 'thread' and chat_message.id = latest.id
  `.execute(database);
  return new Map(
    rows.map(({ memberId, unreadCount, message }) => [
      memberId,
      { unreadCount, latestUnread: toMessagePreview(message) },
    ]),
  );
}

export async function countUnreadDirectMessages(
  database: Database,
  memberId: string,
  sentAfter = new Date(0),
): Promise<number> {
  const { rows } = await sql<{ messageCount: number }>`
    select count(*) as "messageCount"
    from thread
    cross join lateral ${unreadThreadMessages} as unread
    where member_id = ${memberId} and unread.created_at > ${sentAfter}
  `.execute(database);
  return rows[0]?.messageCount ?? 0;
}
