import { sql, type RawBuilder } from 'kysely';
import { isBookPublic } from '../books/book-columns';
import { isVisibleTo } from './visibility';

interface InvitationRow {
  group_id: string;
  /** Who invited. */
  member_id: string;
  book_id: string;
  created_at: Date;
}

/** Whether the query's `group_member` was invited by someone now hidden from them. */
export const isInvitationVoid = sql<boolean>`(
  group_member.status = 'invited' and (
    group_member.invited_by is null
    or not ${isVisibleTo(sql.ref('group_member.member_id'), sql.ref('group_member.invited_by'))}
  )
)`;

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
      and not ${isInvitationVoid}
      and ${isBookPublic}
      and not book.is_title_hidden
  )`;
}
