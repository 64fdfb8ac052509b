import type { Message, MessagePreview } from '@book-lovers/core/chat/message';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { unreadThreadMessages } from './inbox';
import { limitToPage, toListPage, type ListPage } from '../list-page';
import { messageJson, toMessagePreview } from '../messages/message-query';

export interface ThreadSummary {
  member: MemberSummary;
  /** Null when every message has been deleted. */
  lastMessage: MessagePreview | null;
  unreadCount: number;
}

interface ThreadRow extends MemberSummary {
  message: Message | null;
  unreadCount: number;
}

/** Lists a member's threads, the most recently active first. */
export async function listConversations(
  database: Database,
  memberId: string,
  offset: number,
): Promise<ListPage<ThreadSummary>> {
  const { rows } = await sql<ThreadRow>`
    select
      member.id,
      member.display_name as "displayName",
      (
        select ${messageJson} from chat_message
        where kind = 'thread' and chat_message.id = thread.message_id
      ) as message,
      (select count(*) from ${unreadThreadMessages} as unread) as "unreadCount"
    from (
      select thread.*, latest.id as message_id, latest.created_at as active_at
      from thread
      left join lateral (
        select id, created_at from direct_message
        where conversation_id = thread.conversation_id
          and deleted_sequence is null
        order by sequence desc
        limit 1
      ) as latest on true
      where member_id = ${memberId}
      order by active_at desc nulls last, other_id
      ${limitToPage(offset)}
    ) as thread
    join member on member.id = thread.other_id
    order by active_at desc nulls last, other_id
  `.execute(database);

  const threads = rows.map(({ message, unreadCount, ...member }) => ({
    member,
    lastMessage: message && toMessagePreview(message),
    unreadCount,
  }));
  return toListPage(threads, offset);
}
