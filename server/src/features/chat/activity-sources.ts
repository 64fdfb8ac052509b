import { sql, type RawBuilder } from 'kysely';
import { bookRoomMemberships, groupMemberships } from '../access/room-access';
import { isVisibleTo } from '../access/visibility';
import { isBookPublic } from '../books/book-columns';

export { selectGroupInvitations } from '../access/group-invitations';

interface ReplyRow {
  message_id: string;
  /** Who replied. */
  member_id: string;
  book_id: string;
  /** Null in a book's own room. */
  group_id: string | null;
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
      and (
        select ${isBookPublic} or exists (
          select from wheel_entry as own
          where own.member_id = ${viewerId} and own.book_id = book.id
        )
        from book where book.id = reply.book_id
      )
      and room_id not in (select room_id from room_mute where member_id = ${viewerId})
  )`;
}
