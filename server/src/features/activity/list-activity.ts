import {
  getRetentionStart,
  MAX_LINE_ITEM_COUNT,
  type ActivityCursor,
  type ActivityLine,
  type ActivityPage,
  type LineKind,
} from '@book-lovers/core/activity/activity-line';
import type { StoredBook } from '@book-lovers/core/books/book';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/database';
import { formatTimestamp } from '../../platform/database/expressions';
import { withPreparedStatements } from '../../platform/database/prepared-statements';
import { bookJson } from '../books/book-columns';
import {
  createLineSources,
  defineWatchLists,
  type LineSource,
} from './line-sources';

const PAGE_SIZE = 30;
const RECENT_DAY_COUNT = 2;

interface Period {
  /** Exclusive. */
  since: Date;
  until: Date;
}

interface LineFilter extends Period {
  viewerId: string;
  limit: number;
  cursor?: ActivityCursor | null;
  /** Omits the lines with no event after this. Defaults to `since`. */
  newestSince?: Date;
}

interface LineEvent {
  member: MemberSummary;
  book: StoredBook | null;
  groupId: string | null;
  messageId: string | null;
}

interface LineRow {
  key: string;
  kind: LineKind;
  occurredAt: string;
  /** Newest first. */
  events: LineEvent[];
}

/** One member can reply many times, so a line reads more events than it names. */
const EVENT_LIMITS: Partial<Record<LineKind, number>> = { reply: 20 };

function selectNewestEvents(
  { events }: LineSource,
  { since, until }: Period,
  limit: number,
): RawBuilder<unknown> {
  return sql`(
    select * from (${events}) as source_event
    where created_at > ${since} and created_at <= ${until}
    order by created_at desc
    limit ${sql.lit(limit)}
  )`;
}

/** Probes an index once for each subject, however many events it has. */
function selectLineTimes(
  source: LineSource,
  period: Period,
): RawBuilder<unknown> {
  return sql`
    select
      ${sql.lit(source.kind)} as kind,
      (${sql.lit(source.kind)} || ':' || subject.id) collate "C" as key,
      subject.id,
      newest_event.created_at as occurred_at
    from (${source.subjects}) as subject (id)
    cross join lateral ${selectNewestEvents(source, period, 1)} as newest_event
  `;
}

function selectLineEvents(
  source: LineSource,
  period: Period,
): RawBuilder<unknown> {
  const limit = EVENT_LIMITS[source.kind] ?? MAX_LINE_ITEM_COUNT + 1;
  return sql`(
    select json_agg(json_build_object(
      'member', (
        select json_build_object('id', id, 'displayName', display_name)
        from member where id = event.member_id
      ),
      'book', (select ${bookJson} from book where id = event.book_id),
      'groupId', to_json(event) -> 'group_id',
      'messageId', to_json(event) -> 'message_id'
    ) order by event.created_at desc)
    from ${selectNewestEvents(source, period, limit)} as event
  )`;
}

function listUniqueItems<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

function toActivityLine({ events, ...row }: LineRow): ActivityLine {
  const members = listUniqueItems(events.map(({ member }) => member));
  const books = listUniqueItems(events.flatMap(({ book }) => book ?? []));
  return {
    ...row,
    members: members.slice(0, MAX_LINE_ITEM_COUNT),
    books: books.slice(0, MAX_LINE_ITEM_COUNT),
    hasMore: Math.max(members.length, books.length) > MAX_LINE_ITEM_COUNT,
    groupId: events[0]?.groupId ?? undefined,
    messageId: events[0]?.messageId ?? undefined,
  };
}

/** Lists lines, newest first. Members and books are read only for those returned. */
export async function listLines(
  database: Database,
  filter: LineFilter,
): Promise<ActivityLine[]> {
  const { viewerId, since, until, newestSince = since, cursor, limit } = filter;
  const sources = createLineSources(viewerId, since);
  const lineTimes = sources.map((source) =>
    selectLineTimes(source, { since: max([since, newestSince]), until }),
  );
  const eventsByKind = sources.map(
    (source) =>
      sql`when ${sql.lit(source.kind)} then ${selectLineEvents(source, filter)}`,
  );
  const isAfterCursor = cursor
    ? sql`(occurred_at, key) < (${new Date(cursor.occurredAt)}, ${cursor.key})`
    : sql`true`;

  const { rows } = await sql<LineRow>`
    ${defineWatchLists(viewerId)}
    select
      key,
      kind,
      ${formatTimestamp('occurred_at')} as "occurredAt",
      case kind ${sql.join(eventsByKind, sql` `)} end as events
    from (
      select * from (${sql.join(lineTimes, sql` union all `)}) as line
      where ${isAfterCursor}
      order by occurred_at desc, key desc
      limit ${sql.lit(limit)}
    ) as subject
    order by occurred_at desc, key desc
  `.execute(withPreparedStatements(database));
  return rows.map(toActivityLine);
}

/** A busy feed fills a page from a few days, which saves checking every older line. */
async function listPageLines(
  database: Database,
  filter: LineFilter,
): Promise<ActivityLine[]> {
  const pageEnd = filter.cursor?.occurredAt ?? filter.until;
  const recentLines = await listLines(database, {
    ...filter,
    newestSince: subDays(pageEnd, RECENT_DAY_COUNT),
  });
  return recentLines.length === filter.limit
    ? recentLines
    : listLines(database, filter);
}

async function findSeenAt(
  database: Database,
  memberId: string,
): Promise<Date | undefined> {
  const marker = await database
    .selectFrom('activity_read_marker')
    .select('seen_at')
    .where('member_id', '=', memberId)
    .executeTakeFirst();
  return marker?.seen_at;
}

export async function listActivity(
  { database, clock }: ServerContext,
  viewerId: string,
  cursor?: ActivityCursor | null,
): Promise<ActivityPage> {
  const until = clock.now();
  const seenAt = await findSeenAt(database, viewerId);
  const lines = await listPageLines(database, {
    viewerId,
    since: getRetentionStart(until),
    until,
    limit: PAGE_SIZE + 1,
    cursor,
  });
  const items = lines.slice(0, PAGE_SIZE);
  const lastLine = lines.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastLine
      ? { occurredAt: lastLine.occurredAt, key: lastLine.key }
      : null,
    seenAt: seenAt?.toISOString() ?? null,
  };
}

export async function hasUnseenActivity(
  { database, clock }: ServerContext,
  viewerId: string,
): Promise<boolean> {
  const until = clock.now();
  const retentionStart = getRetentionStart(until);
  const seenAt = (await findSeenAt(database, viewerId)) ?? retentionStart;
  const period = { since: max([seenAt, retentionStart]), until };
  const lineTimes = createLineSources(viewerId, period.since).map((source) =>
    selectLineTimes(source, period),
  );
  const { rows } = await sql`
    ${defineWatchLists(viewerId)}
    ${sql.join(lineTimes, sql` union all `)} limit 1
  `.execute(withPreparedStatements(database));
  return rows.length > 0;
}

/** Takes the time of the newest line on screen, so that a later one stays unseen. */
export async function markActivitySeen(
  { database, clock }: ServerContext,
  memberId: string,
  seenAt: string,
): Promise<void> {
  await database
    .insertInto('activity_read_marker')
    .values({ member_id: memberId, seen_at: min([seenAt, clock.now()]) })
    .onConflict((conflict) =>
      conflict.column('member_id').doUpdateSet({
        seen_at: sql`greatest(activity_read_marker.seen_at, excluded.seen_at)`,
      }),
    )
    .execute();
}
