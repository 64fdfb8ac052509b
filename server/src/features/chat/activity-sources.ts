import { sql, type RawBuilder } from 'kysely';
import { bookRoomMemberships, groupMemberships } from '../access/room-access';
import { isVisibleTo } from '../access/visibility';
import { isBookPublic } from '../books/book-columns';

interface ReplyRow {
  message_id: string;
  /** Who replied. */
  member_id: string;
  book_id: string;
  /** Null in a book's own room. */
  group_id: string | null;
  created_at: Date;
}

interface InvitationRow {
  group_id: string;
  /** Who invited. */
  member_id: string;
  book_id: string;
  created_at: Date;
}

/** The replies that a member can read, in rooms and groups that are not muted. */
export function selectRepliesTo(viewerId: string): RawBuilder<ReplyRow> {
  const hasAccess = (memberships: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`(
      select level = 'full' from ${memberships} as membership
      where membership.member_id = ${viewerId} and membership.room_id = reply.room_id
    )`;
  return sql`(
    select
      id as message_id, member_id, book_id,
      nullif(room_id, book_id) as group_id, created_at
    from room_message as reply
    where reply_to_member_id = ${viewerId}
      and member_id is not null
      and deleted_sequence is null
      and ${isVisibleTo(viewerId, sql.ref('reply.member_id'))}
      and (${hasAccess(bookRoomMemberships)} or ${hasAccess(groupMemberships)})
      and room_id not in (select room_id from room_mute where member_id = ${viewerId})
  )`;
}

/** The invitations that await a member's answer, while they may see the inviter and the book. */
export function selectGroupInvitations(
  viewerId: string,
): RawBuilder<InvitationRow> {
  return sql`(
    select group_id, invited_by as member_id, book_id, invited_at as created_at
    from group_member
    join room on room.id = group_id
    join book on book.id = room.book_id
    where member_id = ${viewerId}
      and status = 'invited'
      and invited_by is not null
      and ${isBookPublic}
      and ${isVisibleTo(viewerId, sql.ref('group_member.invited_by'))}
  )`;
}
