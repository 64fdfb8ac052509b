import type { StoredBook } from '@book-lovers/core/books/book';
import type { Message, MessagePreview } from '@book-lovers/core/chat/message';
import {
  getReadingProgress,
  isSpoilerFor,
} from '@book-lovers/core/chat/spoilers';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { bookJson, matchesBookSearch } from '../../books/book-columns';
import { limitToPage, toListPage, type ListPage } from '../list-page';
import { messageJson, toMessagePreview } from '../messages/message-query';

/** Counting stops here, where a badge shows "99+". */
const MAX_UNREAD_COUNT = 100;

export interface RoomSummary {
  book: StoredBook;
  lastMessage: MessagePreview | null;
  unreadCount: number;
}

interface RoomRow {
  book: StoredBook;
  state: EntryState;
  progress: number;
  message: Message | null;
  unreadCount: number;
}

/** The rooms in which a member may post. Alias it as `own_room`. */
function selectOwnRooms(memberId: string): RawBuilder<unknown> {
  return sql`(
    select book_id, state, progress, added_at, moved_at
    from wheel_entry
    where member_id = ${memberId} and state <> 'pile'
  )`;
}

/**
 * The latest messages that a member sees in `own_room`. In a room that they have
 * never opened, those from before they added the book are not unread.
 */
function selectLatestMessages(
  memberId: string,
  limit: number,
): RawBuilder<unknown> {
  // As a join, the planner compares each of a member's rooms with each marker.
  const lastReadSequence = sql`(
    select last_read_sequence from room_read_marker as marker
    where marker.member_id = ${memberId} and marker.book_id = own_room.book_id
  )`;
  return sql`(
    select
      id,
      created_at,
      member_id is distinct from ${memberId} and coalesce(
        sequence > ${lastReadSequence},
        created_at >= own_room.added_at
      ) as is_unread
    from room_message
    where book_id = own_room.book_id
      and deleted_sequence is null
      -- IN is hashed once for all rooms; isVisibleTo would run again for each.
      and (member_id in (select * from hidden_members(${memberId}))) is not true
    order by sequence desc
    -- Given a known limit near the average room's size, the planner sorts every
    -- message of the room. A subquery hides the value, so it walks the index.
    limit (select ${limit}::integer)
  )`;
}

function toRoomSummary(memberId: string, row: RoomRow): RoomSummary {
  const { book, message, unreadCount } = row;
  if (!message) {
    return { book, lastMessage: null, unreadCount };
  }
  const reader = { memberId, progress: getReadingProgress(row) };
  const preview = toMessagePreview(message);
  const excerpt = isSpoilerFor(reader, message) ? null : preview.excerpt;
  return { book, lastMessage: { ...preview, excerpt }, unreadCount };
}

/** Lists rooms with unread messages, then those with any, then the rest. */
export async function listRooms(
  database: Database,
  memberId: string,
  { query, offset }: { query: string; offset: number },
): Promise<ListPage<RoomSummary>> {
  const order = sql`has_unread desc, active_at desc nulls last, moved_at desc, book_id`;
  const matchesQuery = query
    ? sql`(select ${matchesBookSearch(query)} from book where id = book_id)`
    : sql`true`;
  const { rows } = await sql<RoomRow>`
    select
      ${bookJson} as book,
      state,
      progress,
      (
        select ${messageJson} from chat_message
        where kind = 'room' and chat_message.id = message_id
      ) as message,
      (
        select count(*)
        from ${selectLatestMessages(memberId, MAX_UNREAD_COUNT)} as latest
        where has_unread and is_unread
      ) as "unreadCount"
    from (
      select
        own_room.*,
        latest.id as message_id,
        latest.created_at as active_at,
        latest.is_unread is true as has_unread
      from ${selectOwnRooms(memberId)} as own_room
      left join lateral ${selectLatestMessages(memberId, 1)} as latest on true
      where ${matchesQuery}
      order by ${order}
      ${limitToPage(offset)}
    ) as own_room
    join book on book.id = book_id
    order by ${order}
  `.execute(database);
  return toListPage(
    rows.map((row) => toRoomSummary(memberId, row)),
    offset,
  );
}

export async function countUnreadRooms(
  database: Database,
  memberId: string,
): Promise<number> {
  const { rows } = await sql<{ roomCount: number }>`
    select count(*) as "roomCount"
    from (
      select from ${selectOwnRooms(memberId)} as own_room
      cross join lateral ${selectLatestMessages(memberId, 1)} as latest
      where latest.is_unread
      limit ${MAX_UNREAD_COUNT}
    ) as unread_room
  `.execute(database);
  return rows[0]?.roomCount ?? 0;
}
