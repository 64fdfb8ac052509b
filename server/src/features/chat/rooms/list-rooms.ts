import type { StoredBook } from '@book-lovers/core/books/book';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import {
  bookRoomMemberships,
  type AccessLevel,
} from '../../access/room-access';
import { ownBookJson } from '../../books/book-columns';
import { limitToPage, toListPage, type ListPage } from '../messages/list-page';
import {
  isMutedBy,
  selectActiveMemberships,
  selectActivityJson,
  toRoomActivity,
  type ActivityRow,
  type RoomActivity,
} from './room-activity';

/** Counting stops here, where a row shows "99+". */
const MAX_MEMBER_COUNT = 100;

/** In list order. `quiet` rooms are muted, or have nobody else and no message. */
const SECTIONS = ['reading', 'unread', 'inhabited', 'quiet'] as const;

export interface RoomSummary extends RoomActivity {
  /** In the member's own wording. */
  book: StoredBook;
  access: AccessLevel;
  section: (typeof SECTIONS)[number];
  otherMemberCount: number;
}

export interface RoomPage extends ListPage<RoomSummary> {
  quietRoomCount: number;
}

interface RoomRow extends Omit<RoomSummary, keyof RoomActivity> {
  activity: ActivityRow;
  quietRoomCount: number;
}

function countOtherMembers(
  memberId: string,
  limit: number,
): RawBuilder<number> {
  return sql`(
    select count(*) from (
      select from shareable_entry as other
      where other.book_id = membership.book_id
        and other.member_id <> ${memberId}
        and other.member_id not in (select * from hidden_members(${memberId}))
      limit ${limit}
    ) as other
  )`;
}

/**
 * Lists the rooms in which a member may post, by section. Given `bookIds`, which
 * are a search's matches, it lists those rooms instead, with previews.
 */
export async function listRooms(
  database: Database,
  memberId: string,
  { bookIds, offset }: { bookIds?: string[]; offset: number },
): Promise<RoomPage> {
  const filter = bookIds ? sql`book_id = any(${bookIds})` : sql`level = 'full'`;
  const order = bookIds
    ? sql`array_position(${bookIds}::uuid[], membership.book_id)`
    : sql`
        array_position(${SECTIONS}::text[], section), has_unread desc,
        active_at desc nulls last, membership.moved_at desc, membership.book_id
      `;
  const { rows } = await sql<RoomRow>`
    with own_room as materialized (
      select
        membership.*,
        case
          when state = 'reading' then 'reading'
          when has_unread then 'unread'
          when ${isMutedBy(memberId)} then 'quiet'
          when message_id is not null then 'inhabited'
          when ${countOtherMembers(memberId, 1)} > 0 then 'inhabited'
          else 'quiet'
        end as section
      from ${selectActiveMemberships(bookRoomMemberships, memberId)} as membership
      where ${filter}
    )
    select
      ${ownBookJson} as book,
      level as access,
      section,
      ${countOtherMembers(memberId, MAX_MEMBER_COUNT)} as "otherMemberCount",
      ${selectActivityJson(memberId)} as activity,
      (select count(*) from own_room where section = 'quiet') as "quietRoomCount"
    from (
      select * from own_room as membership
      order by ${order}
      ${limitToPage(offset)}
    ) as membership
    join book on book.id = membership.book_id
    join wheel_entry
      on wheel_entry.member_id = ${memberId} and wheel_entry.book_id = book.id
    order by ${order}
  `.execute(database);
  const rooms = rows.map((row) => ({
    book: row.book,
    access: row.access,
    section: row.section,
    otherMemberCount: row.otherMemberCount,
    ...toRoomActivity(memberId, row.activity),
  }));
  return {
    ...toListPage(rooms, offset),
    quietRoomCount: rows[0]?.quietRoomCount ?? 0,
  };
}
