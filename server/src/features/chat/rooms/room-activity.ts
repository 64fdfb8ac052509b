import type {
  MessagePreview,
  MessageText,
} from '@book-lovers/core/chat/message';
import { toFoldedPreview } from '@book-lovers/core/chat/spoilers';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import {
  bookRoomMemberships,
  getChannelViewer,
  groupMemberships,
} from '../../access/room-access';
import { selectGroupInvitations } from '../../access/group-invitations';
import { messageJson } from '../messages/message-query';
import { createBookRoom } from '../messages/stream';
import { selectVisibleRoomMessages } from '../messages/unread-messages';

/** Counting stops here, where a badge shows "99+". */
const MAX_UNREAD_COUNT = 100;

/** What a list's row says of a book's room or a reading group. */
export interface RoomActivity {
  lastMessage: MessagePreview | null;
  /** Zero in a muted room and in a preview. */
  unreadCount: number;
  hasUnreadReply: boolean;
  isMuted: boolean;
}

export interface ActivityRow extends Omit<RoomActivity, 'lastMessage'> {
  message: MessageText | null;
  progress: number;
}

/** Whether the member has muted the room of the query's `membership`. */
export function isMutedBy(memberId: string): RawBuilder<boolean> {
  return sql`membership.room_id in (
    select room_id from room_mute where member_id = ${memberId}
  )`;
}

/** The latest messages of the query's `membership`, at a cost bounded by `limit`. */
function selectLatestMessages(
  memberId: string,
  limit: number,
): RawBuilder<unknown> {
  return sql`(
    select id, author_id, created_at, is_unread
    from ${selectVisibleRoomMessages(memberId)} as visible
    order by sequence desc
    -- Given a known limit near the average room's size, the planner sorts every
    -- message of the room. A subquery hides the value, so it walks the index.
    limit (select ${limit}::integer)
  )`;
}

/** A member's `memberships`, with `message_id`, `active_at` and `has_unread`. */
export function selectActiveMemberships(
  memberships: RawBuilder<unknown>,
  memberId: string,
): RawBuilder<unknown> {
  return sql`(
    select
      membership.*,
      latest.id as message_id,
      latest.created_at as active_at,
      level = 'full' and not ${isMutedBy(memberId)} and case
        -- The outbox may have sent it without the room being read.
        when latest.author_id = ${memberId} then (
          select is_unread from ${selectVisibleRoomMessages(memberId)} as visible
          where author_id is distinct from ${memberId}
          order by sequence desc
          limit 1
        )
        else latest.is_unread
      end is true as has_unread
    from ${memberships} as membership
    left join lateral ${selectLatestMessages(memberId, 1)} as latest on true
    where member_id = ${memberId}
  )`;
}

/** An `ActivityRow` from a `membership` that `selectActiveMemberships` gave. */
export function selectActivityJson(memberId: string): RawBuilder<ActivityRow> {
  return sql`json_build_object(
    'progress', membership.progress,
    'isMuted', ${isMutedBy(memberId)},
    'message', (
      select ${messageJson} from chat_message
      where kind = 'room' and chat_message.id = message_id
    ),
    'unreadCount', (
      select count(*)
      from ${selectLatestMessages(memberId, MAX_UNREAD_COUNT)} as latest
      where has_unread and is_unread
    ),
    'hasUnreadReply', has_unread and exists (
      select from ${selectVisibleRoomMessages(memberId)} as visible
      where is_unread and reply_to_member_id = ${memberId}
    )
  )`;
}

export function toRoomActivity(
  memberId: string,
  { message, progress, ...activity }: ActivityRow,
): RoomActivity {
  return {
    lastMessage: message && toFoldedPreview({ memberId, progress }, message),
    ...activity,
  };
}

/** Counts invitations, and the unread rooms and groups that are not muted. */
export async function countUnreadRooms(
  database: Database,
  memberId: string,
): Promise<number> {
  const { rows } = await sql`
    select from ${selectGroupInvitations(memberId)} as invitation
    union all
    select from ${selectActiveMemberships(groupMemberships, memberId)} as own_group
    where has_unread
    union all
    select from ${selectActiveMemberships(bookRoomMemberships, memberId)} as own_room
    where has_unread and level = 'full'
    limit ${MAX_UNREAD_COUNT}
  `.execute(database);
  return rows.length;
}

export async function setRoomMuted(
  database: Database,
  memberId: string,
  {
    channel,
    isMuted,
  }: { channel: { kind: 'room' | 'group'; id: string }; isMuted: boolean },
): Promise<void> {
  await getChannelViewer(database, memberId, channel);
  const mute = { member_id: memberId, room_id: channel.id };
  if (!isMuted) {
    await database
      .deleteFrom('room_mute')
      .where((builder) => builder.and(mute))
      .execute();
    return;
  }
  if (channel.kind === 'room') {
    await createBookRoom(database, channel.id);
  }
  await database
    .insertInto('room_mute')
    .values(mute)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
