import type {
  MessagePreview,
  MessageText,
} from '@book-lovers/core/chat/message';
import { toFoldedPreview } from '@book-lovers/core/chat/spoilers';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { limitToPage, toListPage, type ListPage } from '../messages/list-page';
import { messageJson } from '../messages/message-query';
import { unreadDirectMessages } from '../messages/unread-messages';

export interface ConversationSummary {
  member: MemberSummary;
  /** Null when every message has been deleted. */
  lastMessage: MessagePreview | null;
  unreadCount: number;
}

interface ConversationRow extends MemberSummary {
  message: MessageText | null;
  unreadCount: number;
}

/** Lists a member's conversations, the most recently active first. */
export async function listConversations(
  database: Database,
  memberId: string,
  offset: number,
): Promise<ListPage<ConversationSummary>> {
  const { rows } = await sql<ConversationRow>`
    select
      member.id,
      member.display_name as "displayName",
      (
        select ${messageJson} from chat_message
        where kind = 'conversation' and chat_message.id = message_id
      ) as message,
      (select count(*) from ${unreadDirectMessages} as unread) as "unreadCount"
    from (
      select own.*, latest.id as message_id, latest.created_at as active_at
      from member_conversation as own
      left join lateral (
        select id, created_at from direct_message
        where conversation_id = own.conversation_id and deleted_sequence is null
        order by sequence desc
        limit 1
      ) as latest on true
      where member_id = ${memberId}
      order by active_at desc nulls last, other_id
      ${limitToPage(offset)}
    ) as member_conversation
    join member on member.id = other_id
    order by active_at desc nulls last, other_id
  `.execute(database);

  const conversations = rows.map(({ message, unreadCount, ...member }) => ({
    member,
    lastMessage: message && toFoldedPreview({ memberId, progress: 0 }, message),
    unreadCount,
  }));
  return toListPage(conversations, offset);
}
