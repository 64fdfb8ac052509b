import type { StoredBook } from '@book-lovers/core/books/book';
import { toBook } from '@book-lovers/core/books/book-wording';
import { WHOLE_BOOK_PERCENT } from '@book-lovers/core/chat/message';
import type {
  GroupMember,
  ReadingGroup,
} from '@book-lovers/core/chat/reading-group';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../../platform/context';
import type { Database } from '../../../platform/database/database';
import {
  createGroupNotFoundError,
  getChannelViewer,
  groupMemberships,
} from '../../access/room-access';
import { isActiveMember, isVisibleTo } from '../../access/visibility';
import { bookJson, isBookPublic, ownBookJson } from '../../books/book-columns';
import {
  isInvitationVoid,
  selectGroupInvitations,
} from '../../access/group-invitations';
import {
  selectActiveMemberships,
  selectActivityJson,
  toRoomActivity,
  type ActivityRow,
  type RoomActivity,
} from '../rooms/room-activity';

const NEXT_BOOK_COUNT = 3;
const PRIVATE_BOOK = toBook({ title: 'A private book', authors: [] });

interface GroupRow extends Pick<ReadingGroup, 'id' | 'schedule' | 'inviter'> {
  bookId: string;
  /** Null if the viewer has removed the book, and it is no longer public. */
  book: StoredBook | null;
  memberCount: number;
  activity: ActivityRow | null;
}

export interface GroupSummary extends Pick<
  ReadingGroup,
  'id' | 'book' | 'schedule' | 'inviter'
> {
  memberCount: number;
  /** Null for an invitation. */
  activity: RoomActivity | null;
}

interface MemberRow extends GroupMember {
  status: 'invited' | 'joined';
}

export interface NextBook {
  book: StoredBook;
  /** How many of the group have it on their piles. */
  memberCount: number;
}

/** The members and invitees of `groupId` whom the viewer may see. */
function selectVisibleMembers(
  viewerId: string,
  groupId: string | RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`(
    select * from group_member
    where group_id = ${groupId}
      and status <> 'left'
      and not ${isInvitationVoid}
      and ${isVisibleTo(viewerId, sql.ref('group_member.member_id'))}
  )`;
}

/** Lists a member's invitations, then their groups, the latest activity first. */
export async function listGroups(
  database: Database,
  memberId: string,
  { bookId, groupId }: { bookId?: string; groupId?: string },
): Promise<GroupSummary[]> {
  const { rows } = await sql<GroupRow>`
    select
      reading_group.id,
      book.id as "bookId",
      case
        when wheel_entry.id is not null then ${ownBookJson}
        when ${isBookPublic} then ${bookJson}
      end as book,
      json_build_object('startsOn', starts_on, 'finishesOn', finishes_on) as schedule,
      (
        select json_build_object('id', id, 'displayName', display_name)
        from member where id = inviter_id
      ) as inviter,
      (
        select count(*)
        from ${selectVisibleMembers(memberId, sql.ref('reading_group.id'))} as visible
        where status = 'joined'
      ) as "memberCount",
      activity
    from (
      select
        room_id, book_id, null::uuid as inviter_id, has_unread, active_at,
        ${selectActivityJson(memberId)} as activity
      from ${selectActiveMemberships(groupMemberships, memberId)} as membership
      union all
      select group_id, book_id, member_id, false, created_at, null
      from ${selectGroupInvitations(memberId)} as invitation
    ) as own_group
    join reading_group on reading_group.id = room_id
    join book on book.id = own_group.book_id
    left join wheel_entry
      on wheel_entry.member_id = ${memberId} and wheel_entry.book_id = book.id
    where ${bookId ? sql`book.id = ${bookId}` : sql`true`}
      and ${groupId ? sql`room_id = ${groupId}` : sql`true`}
    order by
      inviter_id is null, has_unread desc,
      coalesce(active_at, reading_group.created_at) desc, room_id
  `.execute(database);
  return rows.map(({ bookId: id, book, activity, ...group }) => ({
    ...group,
    book: book ?? { ...PRIVATE_BOOK, id },
    activity: activity && toRoomActivity(memberId, activity),
  }));
}

/** The creator, or else the first to have joined. Never a suspended member. */
export async function findHostId(
  database: Database,
  groupId: string,
): Promise<string | undefined> {
  const host = await database
    .selectFrom('group_member')
    .select('member_id')
    .where('group_id', '=', groupId)
    .where('status', '=', 'joined')
    .where(isActiveMember(sql.ref('group_member.member_id')))
    .orderBy('join_order')
    .limit(1)
    .executeTakeFirst();
  return host?.member_id;
}

/** The joined members whom a block or a suspension hides from the viewer. */
export async function listHiddenMemberIds(
  database: Database,
  viewerId: string,
  groupId: string,
): Promise<string[]> {
  const members = await database
    .selectFrom('group_member')
    .select('member_id')
    .where('group_id', '=', groupId)
    .where('status', '=', 'joined')
    .where((builder) =>
      builder.not(isVisibleTo(viewerId, sql.ref('group_member.member_id'))),
    )
    .execute();
  return members.map((member) => member.member_id);
}

async function listMembers(
  database: Database,
  viewerId: string,
  { id, book }: GroupSummary,
): Promise<MemberRow[]> {
  const { rows } = await sql<MemberRow>`
    select
      member.id,
      display_name as "displayName",
      status,
      case state
        when 'shelf' then ${sql.lit(WHOLE_BOOK_PERCENT)}
        else progress
      end as "progressPercent",
      case when state = 'shelf' and (shows_ratings or member.id = ${viewerId})
        then rating
      end as rating
    from ${selectVisibleMembers(viewerId, id)} as group_member
    join member on member.id = group_member.member_id
    left join wheel_entry
      on wheel_entry.member_id = member.id
      and wheel_entry.book_id = ${book.id}
      and (reveals_private_book or not is_private)
    order by join_order, group_member.invited_at, member.id
  `.execute(database);
  return rows;
}

/** An invitee gets the book, the dates and the members' names, and nothing more. */
export async function getGroup(
  { database, clock }: ServerContext,
  viewerId: string,
  groupId: string,
): Promise<ReadingGroup> {
  const [summary] = await listGroups(database, viewerId, { groupId });
  if (!summary) {
    throw createGroupNotFoundError();
  }
  const { id, book, schedule, inviter } = summary;
  const rows = await listMembers(database, viewerId, summary);
  const viewer = rows.find((row) => row.id === viewerId);
  const isMember = viewer?.status === 'joined';
  const isPastFinish =
    schedule.finishesOn !== null &&
    schedule.finishesOn < clock.now().toISOString().slice(0, 10);
  const isDone =
    isMember && (isPastFinish || viewer.progressPercent === WHOLE_BOOK_PERCENT);
  const isHost = (await findHostId(database, groupId)) === viewerId;
  const hiddenIds = isHost
    ? await listHiddenMemberIds(database, viewerId, groupId)
    : [];
  return {
    id,
    book,
    schedule,
    inviter,
    isHost,
    hiddenMemberCount: hiddenIds.length,
    isDone,
    isMuted: summary.activity?.isMuted ?? false,
    members: rows
      .filter(({ status }) => status === 'joined')
      .map((row) => ({
        id: row.id,
        displayName: row.displayName,
        progressPercent: isMember ? row.progressPercent : null,
        rating: isDone ? row.rating : null,
      })),
    invitees: rows
      .filter(({ status }) => isMember && status === 'invited')
      .map((row): MemberSummary => ({
        id: row.id,
        displayName: row.displayName,
      })),
  };
}

/** Lists the books that most of the group have on their piles, where others may see. */
export async function listNextBooks(
  database: Database,
  viewerId: string,
  groupId: string,
): Promise<NextBook[]> {
  await getChannelViewer(database, viewerId, { kind: 'group', id: groupId });
  const { rows } = await sql<NextBook>`
    select ${bookJson} as book, "memberCount"
    from (
      select book_id, count(*) as "memberCount", avg(pile_rank) as mean_rank
      from (
        select
          book_id,
          rank() over (partition by member_id order by pile_position) as pile_rank
        from ${selectVisibleMembers(viewerId, groupId)} as group_member
        join public_entry using (member_id)
        where status = 'joined' and state = 'pile'
      ) as pile_entry
      where book_id <> (select book_id from room where id = ${groupId})
      group by book_id
      having count(*) > 1
      order by "memberCount" desc, mean_rank, book_id
      limit ${NEXT_BOOK_COUNT}
    ) as candidate
    join book on book.id = book_id
    order by "memberCount" desc, mean_rank, book_id
  `.execute(database);
  return rows;
}
