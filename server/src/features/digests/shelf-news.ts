import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type RawBuilder, type UnknownRow } from 'kysely';
import type { Database } from '../../platform/database/database';
import { isVisibleTo } from '../access/visibility';
import type { DeliveryCursor, Recipient } from './recipients';

const MAX_READER_COUNT = 20;
const MAX_TITLES_PER_READER = 3;
/**
 * An event can commit after a later one was delivered. The cursor therefore
 * stays this far behind, and the events after it are recorded by id.
 */
const CURSOR_LAG_MINUTES = 15;

/** What one other member shelved of the recipient's books. */
export interface ReaderNews {
  memberId: string;
  displayName: string;
  bookCount: number;
  /** The latest few of the `bookCount` titles. */
  titles: string[];
}

export interface ShelfNews {
  readerCount: number;
  /** Those of the `readerCount` members who shelved the most. */
  readers: ReaderNews[];
}

function selectUndeliveredEvents({
  memberId,
  cursorAt,
  deliveredEventIds,
}: Recipient): RawBuilder<UnknownRow> {
  return sql`(
    select event.id, event.member_id, event.book_id, event.created_at
    from wheel_entry as own
    join shelf_event as event on event.book_id = own.book_id
    join shareable_entry as theirs
      on theirs.member_id = event.member_id and theirs.book_id = event.book_id
    where own.member_id = ${memberId}
      and not own.is_private
      and event.member_id <> ${memberId}
      and event.created_at > ${cursorAt}
      and event.created_at >= own.added_at
      and event.id <> all (${deliveredEventIds}::bigint[])
      and theirs.state = 'shelf'
      and ${isVisibleTo(memberId, sql.ref('event.member_id'))}
  )`;
}

const readersQuery = sql<UnknownRow>`(
  select member_id, count(*) as book_count, max(id) as latest_event_id
  from undelivered group by member_id
)`;

const topReadersJson = sql<ReaderNews[]>`to_json(array(
  select json_build_object(
    'memberId', member_id,
    'displayName', (select display_name from member where id = member_id),
    'bookCount', book_count,
    'titles', array(
      select title from undelivered join book on book.id = book_id
      where undelivered.member_id = reader.member_id
      order by undelivered.created_at desc, title
      limit ${MAX_TITLES_PER_READER}
    )
  )
  from reader
  order by book_count desc, latest_event_id desc
  limit ${MAX_READER_COUNT}
))`;

/** Reads the news and the cursor that follows it from one snapshot. */
export async function collectShelfNews(
  database: Database,
  recipient: Recipient,
  now: Date,
): Promise<{ news: ShelfNews; nextCursor: DeliveryCursor }> {
  const cursorAt = max([
    recipient.cursorAt,
    subMinutes(now, CURSOR_LAG_MINUTES),
  ]);
  const eventIdsAfterCursor = sql<string[]>`array(
    select id from undelivered where created_at > ${cursorAt}
    union all
    select id from shelf_event
    where id = any (${recipient.deliveredEventIds}::bigint[])
      and created_at > ${cursorAt}
  )`;

  const { deliveredEventIds, ...news } = await database
    .with('undelivered', () => selectUndeliveredEvents(recipient))
    .with('reader', () => readersQuery)
    .selectNoFrom([
      sql<number>`(select count(*) from reader)`.as('readerCount'),
      topReadersJson.as('readers'),
      eventIdsAfterCursor.as('deliveredEventIds'),
    ])
    .executeTakeFirstOrThrow();
  return { news, nextCursor: { cursorAt, deliveredEventIds } };
}
