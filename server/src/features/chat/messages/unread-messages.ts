import { sql, type RawBuilder } from 'kysely';
import { isVisibleTo } from '../../access/visibility';

/** The payload is the id of a member whose conversations have changed. */
export const INBOX_CHANGED_CHANNEL = 'chat_inbox';

/** The unread messages of the query's `member_conversation`. None after a block. */
export const unreadDirectMessages = sql`(
  select id, sequence, created_at from direct_message
  where conversation_id = member_conversation.conversation_id
    and sender_id = member_conversation.other_id
    and read_at is null
    and deleted_sequence is null
    and ${isVisibleTo(
      sql.ref('member_conversation.member_id'),
      sql.ref('member_conversation.other_id'),
    )}
)`;

// As a join, the planner compares each of a member's rooms with each marker.
const markerSequence = sql`(
  select last_read_sequence from room_read_marker as marker
  where marker.member_id = membership.member_id
    and marker.room_id = membership.room_id
)`;

/** The messages that a member sees in the room of the query's `membership`. */
export function selectVisibleRoomMessages(
  memberId: string,
): RawBuilder<unknown> {
  return sql`(
    select
      id, sequence, member_id as author_id, reply_to_member_id, created_at,
      member_id is distinct from ${memberId} and coalesce(
        sequence > ${markerSequence},
        created_at >= membership.unread_since
      ) as is_unread
    from room_message
    where room_message.room_id = membership.room_id
      and deleted_sequence is null
      -- IN is hashed once for all rooms; isVisibleTo would run again for each.
      and (member_id in (select * from hidden_members(${memberId}))) is not true
  )`;
}

/** No message up to here is unread, so a search for the first one starts after it. */
export const lastReadSequence = sql`coalesce(
  ${markerSequence},
  (
    select sequence from room_message as earlier
    where earlier.room_id = membership.room_id
      and earlier.created_at < membership.unread_since
    order by sequence desc
    limit 1
  ),
  0
)`;
