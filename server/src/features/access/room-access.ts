import type { Channel } from '@book-lovers/core/chat/channel';
import { WHOLE_BOOK_PERCENT } from '@book-lovers/core/chat/message';
import { listStatesWith } from '@book-lovers/core/wheel/entry-policy';
import { TRPCError } from '@trpc/server';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { withPreparedStatements } from '../../platform/database/prepared-statements';

export const PREVIEW_MESSAGE_COUNT = 20;

/** `preview` is read-only, and limited to the latest PREVIEW_MESSAGE_COUNT. */
export type AccessLevel = 'full' | 'preview';

/** What one member may see of one channel. */
export interface ChannelViewer {
  memberId: string;
  level: AccessLevel;
  /** Empty in a conversation, which stays readable and reportable after a block. */
  blockedIds: string[];
  epoch: string;
}

/** The access to a book's own room that the query's `wheel_entry` row gives. */
const entryAccessLevel = sql<AccessLevel>`case
  when wheel_entry.state = any(${listStatesWith('canPostInRoom')}) then 'full'
  else 'preview'
end`;

const entrySpoilerProgress = sql<number>`case
  when wheel_entry.has_finished then ${sql.lit(WHOLE_BOOK_PERCENT)}
  else coalesce(wheel_entry.progress, 0)
end`;

/**
 * The only definition of who is in which book's room. Messages from before
 * `unread_since` are not unread in a room that the member has never opened.
 */
export const bookRoomMemberships = sql`(
  select
    member_id, book_id as room_id, book_id, ${entryAccessLevel} as level,
    ${entrySpoilerProgress} as progress, added_at as unread_since, state, moved_at
  from wheel_entry
)`;

/** The same columns for reading groups, whose members may post in any state. */
export const groupMemberships = sql`(
  select
    group_member.member_id, room.id as room_id, room.book_id, 'full' as level,
    ${entrySpoilerProgress} as progress, '-infinity'::timestamptz as unread_since,
    state, moved_at
  from group_member
  join room on room.id = group_id
  left join wheel_entry
    on wheel_entry.member_id = group_member.member_id
    and wheel_entry.book_id = room.book_id
  where status = 'joined'
)`;

export function selectMemberships(kind: 'room' | 'group'): RawBuilder<unknown> {
  return kind === 'room' ? bookRoomMemberships : groupMemberships;
}

/** The same error for a missing book, so that a private book stays unknown. */
export function createRoomNotFoundError(): TRPCError {
  return new TRPCError({
    code: 'NOT_FOUND',
    message: 'This room is for members who have the book on their wheel.',
  });
}

/** The same error for a missing group and for somebody else's. */
export function createGroupNotFoundError(): TRPCError {
  return new TRPCError({
    code: 'NOT_FOUND',
    message: "You're not in this reading group.",
  });
}

/** `memberIds` is the right operand of `=`: one id, or `any(…)`. */
function selectChannelViewers(
  { kind, id }: Channel,
  memberIds: string | RawBuilder<string>,
): RawBuilder<ChannelViewer> {
  // A conversation is derived from the viewer's own id, so they belong to it.
  const viewers =
    kind === 'conversation'
      ? sql`
          select id as member_id, 'full' as level, array[]::uuid[] as blocked_ids
          from member
        `
      : sql`
          select member_id, level, blocked_members(member_id) as blocked_ids
          from ${selectMemberships(kind)} as membership
          where room_id = ${id}
        `;
  return sql`
    select
      member_id as "memberId",
      level,
      blocked_ids as "blockedIds",
      level || ':' || chat_epoch(member_id) as epoch
    from (${viewers}) as viewer
    where member_id = ${memberIds}
  `;
}

/** Omits the members who have no access. */
export async function listChannelViewers(
  database: Database,
  channel: Channel,
  memberIds: string[],
): Promise<ChannelViewer[]> {
  const query = selectChannelViewers(channel, matchAny(memberIds));
  const { rows } = await query.execute(database);
  return rows;
}

/** Returns undefined if the member has no access. */
export async function findChannelViewer(
  database: Database,
  memberId: string,
  channel: Channel,
): Promise<ChannelViewer | undefined> {
  const query = selectChannelViewers(channel, memberId);
  const { rows } = await query.execute(withPreparedStatements(database));
  return rows[0];
}

export async function getChannelViewer(
  database: Database,
  memberId: string,
  channel: Channel,
): Promise<ChannelViewer> {
  const viewer = await findChannelViewer(database, memberId, channel);
  if (!viewer) {
    throw channel.kind === 'group'
      ? createGroupNotFoundError()
      : createRoomNotFoundError();
  }
  return viewer;
}
