import type { MessageText } from '@book-lovers/core/chat/message';
import type { Inbox } from '@book-lovers/core/chat/socket-protocol';
import { toFoldedPreview } from '@book-lovers/core/chat/spoilers';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { messageJson } from '../messages/message-query';
import { unreadDirectMessages } from '../messages/unread-messages';

interface InboxRow {
  memberId: string;
  unreadCount: number;
  message: MessageText;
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
      from member_conversation
      cross join lateral ${unreadDirectMessages} as unread
      where member_id = any(${memberIds})
      order by member_id, unread.created_at desc, unread.sequence desc
    ) as latest
    join chat_message on kind = 'conversation' and chat_message.id = latest.id
  `.execute(database);
  return new Map(
    rows.map(({ memberId, unreadCount, message }) => {
      const latestUnread = toFoldedPreview({ memberId, progress: 0 }, message);
      return [memberId, { unreadCount, latestUnread }];
    }),
  );
}

export async function countUnreadDirectMessages(
  database: Database,
  memberId: string,
  sentAfter = new Date(0),
): Promise<number> {
  const { rows } = await sql<{ messageCount: number }>`
    select count(*) as "messageCount"
    from member_conversation
    cross join lateral ${unreadDirectMessages} as unread
    where member_id = ${memberId} and unread.created_at > ${sentAfter}
  `.execute(database);
  return rows[0]?.messageCount ?? 0;
}
