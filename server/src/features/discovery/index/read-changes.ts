import { listStatesWith } from '@book-lovers/core/wheel/entry-policy';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';
import {
  hideFromPlanner,
  withPreparedStatements,
} from '../../../platform/database/prepared-statements';
import { isActiveMember } from '../../access/visibility';
import type { IndexedBook } from './book-table';
import type { Library } from './library-index';

/** The point in the database's history that an index has caught up with. */
export interface Checkpoint {
  /** A `pg_snapshot` as text. */
  snapshot: string;
  /** Snapshots are comparable only while this stays the same. */
  storageId: string;
}

interface Changes extends Checkpoint {
  changedMemberIds: string[];
  changedBookIds: string[];
  hasDeletedMembers: boolean;
}

/**
 * Changes with a failover or a restore. `pg_restore` builds the primary keys
 * after it copies the rows, so a load during a restore is repeated after it.
 */
const STORAGE_ID = sql<string>`concat_ws(
  '/',
  pg_postmaster_start_time(),
  pg_relation_filepath(to_regclass('member_pkey')),
  pg_relation_filepath(to_regclass('wheel_entry_pkey'))
)`;

/** The upper bound skips ids from the future, which a dump of another cluster holds. */
function isCommittedSince(
  xidColumn: string,
  snapshot: string | null,
): RawBuilder<boolean> {
  const xid = sql.ref(xidColumn);
  return sql<boolean>`
    ${xid} >= pg_snapshot_xmin(${hideFromPlanner(snapshot, 'pg_snapshot')})
    and ${xid} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${xid}, ${snapshot})
  `;
}

/** One statement, so that the changes and the new checkpoint share a snapshot. */
export function readChanges(
  database: Database,
  snapshot: string | null,
): Promise<Changes> {
  return withPreparedStatements(database)
    .selectNoFrom([
      sql<string>`pg_current_snapshot()`.as('snapshot'),
      STORAGE_ID.as('storageId'),
      sql<string[]>`array(
        select id from member where ${isCommittedSince('wheel_xid', snapshot)}
      )`.as('changedMemberIds'),
      sql<string[]>`array(
        select book_id from book_change where ${isCommittedSince('xid', snapshot)}
      )`.as('changedBookIds'),
      sql<boolean>`exists (
        select from member_deletion where ${isCommittedSince('xid', snapshot)}
      )`.as('hasDeletedMembers'),
    ])
    .executeTakeFirstOrThrow();
}

/** Sorted, so that a full load reads the entries' index from start to end. */
export async function readMemberIds(database: Database): Promise<string[]> {
  const { ids } = await database
    .selectNoFrom(
      sql<string[]>`to_json(array(select id from member order by id))`.as(
        'ids',
      ),
    )
    .executeTakeFirstOrThrow();
  return ids;
}

/** Lists are JSON, which is parsed natively, unlike a PostgreSQL array. */
export async function readLibraries(
  database: Database,
  memberIds: string[],
): Promise<Library[]> {
  const isActive = isActiveMember(sql.ref('member.id'));
  const { rows } = await sql<Library>`
    select
      member.id as "memberId",
      case when ${isActive} then display_name end as "displayName",
      library.*,
      to_json(array(
        select book_id
        from five_slot
        join public_entry as entry
          on entry.member_id = five_slot.member_id and entry.id = entry_id
        where five_slot.member_id = member.id
      )) as "fiveBookIds"
    from member, lateral (
      select
        coalesce(json_agg(book_id), '[]') as "bookIds",
        coalesce(json_agg(rating), '[]') as ratings,
        coalesce(json_agg(book_id) filter (where state = 'reading'), '[]')
          as "readingBookIds"
      from public_entry
      where member_id = member.id
        and state = ${matchAny(listStatesWith('isShared'))}
        and ${isActive}
    ) as library
    where member.id = ${matchAny(memberIds)}
  `.execute(database);
  return rows;
}

export function readBooks(
  database: Database,
  bookIds: string[],
): Promise<IndexedBook[]> {
  return database
    .selectFrom('book')
    .select([
      'id',
      'title',
      'authors',
      'series',
      sql<string | null>`lower(series)`.as('seriesKey'),
      'series_number as seriesNumber',
      'genre',
      'cover_url as coverUrl',
    ])
    .where('id', '=', matchAny(bookIds))
    .execute();
}
