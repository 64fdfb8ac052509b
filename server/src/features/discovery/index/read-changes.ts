import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/database';
import { matchAny } from '../../../platform/database/expressions';

/** The point in the database's history that an index has caught up with. */
export interface Checkpoint {
  /** A `pg_snapshot` as text. */
  snapshot: string;
  /** Snapshots are comparable only while this stays the same. */
  storageId: string;
}

interface Changes extends Checkpoint {
  changedMemberIds: string[];
  hasDeletedMembers: boolean;
}

interface Library {
  memberId: string;
  bookIds: string[];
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
    ${xid} >= pg_snapshot_xmin(${snapshot})
    and ${xid} < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(${xid}, ${snapshot})
  `;
}

/** One statement, so that the changes and the new checkpoint share a snapshot. */
export function readChanges(
  database: Database,
  snapshot: string | null,
): Promise<Changes> {
  return database
    .selectNoFrom([
      sql<string>`pg_current_snapshot()`.as('snapshot'),
      STORAGE_ID.as('storageId'),
      sql<string[]>`array(
        select id from member where ${isCommittedSince('wheel_xid', snapshot)}
      )`.as('changedMemberIds'),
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

export function readLibraries(
  database: Database,
  memberIds: string[],
): Promise<Library[]> {
  return database
    .selectFrom('member')
    .select([
      'id as memberId',
      // JSON is parsed natively, and a PostgreSQL array in JavaScript.
      sql<string[]>`to_json(array(
        select book_id from shareable_entry where member_id = member.id
      ))`.as('bookIds'),
    ])
    .where('id', '=', matchAny(memberIds))
    .execute();
}
