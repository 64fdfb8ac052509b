import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { pruneRemovedEntries } from './removed-entries';

const RETENTION_MS = 30 * millisecondsInDay;

/**
 * An unacknowledged receipt is kept for good, since its change can still be
 * resent. The retention period covers requests that were already in flight.
 */
async function pruneReceipts(database: Database, cutoff: Date): Promise<void> {
  await database
    .deleteFrom('wheel_receipt')
    .where('acknowledged_at', '<', cutoff)
    .execute();
}

/** A client whose cursor is gone receives a snapshot. */
async function pruneCursors(database: Database, cutoff: Date): Promise<void> {
  await database
    .deleteFrom('wheel_cursor')
    .where('issued_at', '<', cutoff)
    .execute();
}

/** Keeps those that a cursor still needs, and those that redirect queued edits. */
async function pruneTombstones(database: Database): Promise<void> {
  await sql`
    delete from wheel_tombstone tombstone
    where replacement_entry_id is null and not exists (
      select from wheel_cursor
      where member_id = tombstone.member_id and version < tombstone.version
    )
  `.execute(database);
}

export async function pruneSyncRecords(
  database: Database,
  now: Date,
): Promise<void> {
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  await pruneReceipts(database, cutoff);
  await pruneCursors(database, cutoff);
  await pruneTombstones(database);
  await pruneRemovedEntries(database, now);
}
