import type {
  EventKind,
  HiddenTextKind,
  LineKind,
} from '@book-lovers/core/activity/activity-line';
import {
  MAX_DISLIKED_RATING,
  MIN_LOVED_RATING,
} from '@book-lovers/core/discovery/ratings';
import { sql, type Expression } from 'kysely';
import { isVisibleTo } from '../access/visibility';
import {
  selectGroupInvitations,
  selectRepliesTo,
} from '../chat/activity-sources';

/** Bounds the index probes for a very large wheel. */
const MAX_WATCHED_BOOK_COUNT = 500;

type Fragment = Expression<unknown>;

/** Yields one line for each subject that has a visible event. */
export interface LineSource {
  kind: LineKind;
  /** Selects one column: the ids of books, members or rooms. */
  subjects: Fragment;
  /**
   * Selects `member_id`, `book_id` and `created_at` of the events of
   * `subject.id`, and optionally `group_id` and `message_id`.
   */
  events: Fragment;
}

/** With a constant `ownerId`, the five is read once and not for each entry. */
function isEntryLoved(ownerId: string | Fragment): Fragment {
  return sql`(
    entry.rating >= ${sql.lit(MIN_LOVED_RATING)} or entry.id = any (array(
      select entry_id from five_slot where five_slot.member_id = ${ownerId}
    )) and coalesce(entry.rating > ${sql.lit(MAX_DISLIKED_RATING)}, true)
  )`;
}

/** What the `public_entry` row must show now for its event to be visible. */
const ENTRY_CONDITIONS = {
  started: sql`entry.state = 'reading'`,
  finished: sql`entry.state = 'shelf' and entry.finished_on
    >= date_trunc('month', activity_event.created_at - interval '30 days')`,
  reviewed: sql`entry.review is not null`,
  // A member who loved and reviewed a book is named once, for the review.
  loved: sql`${isEntryLoved(sql.ref('entry.member_id'))} and (entry.review is null or (
    select true from activity_event as review_event
    where review_event.member_id = entry.member_id
      and review_event.book_id = entry.book_id
      and review_event.kind = 'reviewed'
  ) is null)`,
} satisfies Partial<Record<EventKind, Fragment>>;

/**
 * Scalar subqueries force index probes. With joins, the planner may read every
 * entry of a book, or every suspended member, for each event.
 */
function selectEntryEvents(
  viewerId: string,
  kind: keyof typeof ENTRY_CONDITIONS,
  subjectColumn: 'book_id' | 'member_id',
): Fragment {
  // A member is a subject only through `followed_members`, which omits hidden ones.
  const isMemberVisible =
    subjectColumn === 'member_id'
      ? sql`true`
      : sql`(select ${isVisibleTo(viewerId, sql.ref('activity_event.member_id'))})`;
  return sql`
    select member_id, book_id, created_at
    from activity_event
    where ${sql.ref(subjectColumn)} = subject.id
      and kind = ${sql.lit(kind)}
      and member_id <> ${viewerId}
      and (
        select ${ENTRY_CONDITIONS[kind]}
        from public_entry as entry
        where entry.member_id = activity_event.member_id
          and entry.book_id = activity_event.book_id
      )
      and ${isMemberVisible}
  `;
}

function selectOwnBooks(viewerId: string, condition: Fragment): Fragment {
  return sql`
    select book_id from wheel_entry as entry
    where member_id = ${viewerId} and not is_private and ${condition}
    order by moved_at desc, book_id
    limit ${sql.lit(MAX_WATCHED_BOOK_COUNT)}
  `;
}

/** The WITH clause that every query of the sources must start with. */
export function defineWatchLists(viewerId: string): Fragment {
  return sql`
    with current_book as (${selectOwnBooks(viewerId, ENTRY_CONDITIONS.started)}),
      loved_book as (${selectOwnBooks(viewerId, isEntryLoved(viewerId))}),
      followed_member as (select member_id from followed_members(${viewerId}))
  `;
}

function createBookSources(viewerId: string): LineSource[] {
  const lovedBooks = sql`select book_id from loved_book`;
  return [
    {
      kind: 'bookStarted',
      subjects: sql`select book_id from current_book`,
      events: selectEntryEvents(viewerId, 'started', 'book_id'),
    },
    {
      kind: 'bookLoved',
      subjects: lovedBooks,
      events: selectEntryEvents(viewerId, 'loved', 'book_id'),
    },
    {
      kind: 'bookReviewed',
      subjects: lovedBooks,
      events: selectEntryEvents(viewerId, 'reviewed', 'book_id'),
    },
  ];
}

/** The first book of each import that is still visible on the wheel. */
const importEvents = sql`
  select job.member_id, imported.book_id, job.created_at
  from import_job as job
  cross join lateral (
    select job_book.book_id
    from unnest(job.book_ids) as job_book (book_id)
    where (
      select true from public_entry as entry
      where entry.member_id = job.member_id and entry.book_id = job_book.book_id
    )
    limit 1
  ) as imported
  where job.member_id = subject.id and job.removed_count is null
`;

function createFollowSources(viewerId: string): LineSource[] {
  const subjects = sql`select member_id from followed_member`;
  return [
    {
      kind: 'followedStarted',
      subjects,
      // The viewer's current reads have `bookStarted` lines.
      events: sql`
        ${selectEntryEvents(viewerId, 'started', 'member_id')}
        and book_id not in (select book_id from current_book)
      `,
    },
    {
      kind: 'followedFinished',
      subjects,
      events: selectEntryEvents(viewerId, 'finished', 'member_id'),
    },
    { kind: 'followedImported', subjects, events: importEvents },
  ];
}

function createRoomSource(
  kind: LineKind,
  rows: Fragment,
  since: Date,
): LineSource {
  const roomId = sql`coalesce(group_id, book_id)`;
  return {
    kind,
    subjects: sql`
      select distinct ${roomId} from ${rows} as room_event
      where created_at > ${since}
    `,
    events: sql`select * from ${rows} as room_event where ${roomId} = subject.id`,
  };
}

const HIDDEN_TEXT_KINDS: HiddenTextKind[] = [
  'noteHidden',
  'reviewHidden',
  'titleHidden',
];

function createOwnSources(viewerId: string): LineSource[] {
  const subjects = sql`select ${viewerId}::uuid`;
  const inviteeEvents = sql`
    select id as member_id, null::uuid as book_id, invited_at as created_at
    from member
    where invited_by = ${viewerId}
      and ${isVisibleTo(viewerId, sql.ref('member.id'))}
  `;
  return [
    { kind: 'inviteeJoined', subjects, events: inviteeEvents },
    ...HIDDEN_TEXT_KINDS.map((kind) => ({
      kind,
      subjects,
      events: sql`
        select member_id, book_id, created_at from activity_event
        where member_id = ${viewerId} and kind = ${sql.lit(kind)}
      `,
    })),
  ];
}

export function createLineSources(viewerId: string, since: Date): LineSource[] {
  return [
    ...createBookSources(viewerId),
    ...createFollowSources(viewerId),
    ...createOwnSources(viewerId),
    createRoomSource('reply', selectRepliesTo(viewerId), since),
    createRoomSource(
      'groupInvitation',
      selectGroupInvitations(viewerId),
      since,
    ),
  ];
}
