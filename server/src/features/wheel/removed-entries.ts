import type { RemovedEntry } from '@book-lovers/core/wheel/sync-protocol';
import type { ChangeOfType } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import {
  MAX_WHEEL_TEXT_BYTES,
  REMOVED_ENTRY_RETENTION_MS,
} from '@book-lovers/core/wheel/wheel-limits';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../platform/database/database';
import { formatTimestamp } from '../../platform/database/expressions';
import type { WheelScope, WheelWrite } from './wheel-write';
import { deleteEntries } from './write-entries';

function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - REMOVED_ENTRY_RETENTION_MS);
}

/** Moves `entries` to "Recently removed", whose oldest rows go once it is as large as a full wheel. */
export async function removeEntries(
  write: WheelWrite,
  entries: WheelEntry[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const { transaction, memberId, now, version } = write;
  await sql`
    delete from removed_entry
    where member_id = ${memberId} and id in (
      select id from (
        select id, sum(byte_count) over (order by version desc, id) as total_bytes
        from removed_entry where member_id = ${memberId}
      ) as newest_first
      where total_bytes > ${MAX_WHEEL_TEXT_BYTES}
    )
  `.execute(transaction);
  await sql`
    insert into removed_entry
      (member_id, id, book_id, entry, byte_count, removed_at, version)
    select ${memberId}, (entry ->> 'id')::uuid, (entry -> 'book' ->> 'id')::uuid,
      entry::jsonb, octet_length(entry::text), ${now}, ${version}
    from json_array_elements(${JSON.stringify(entries)}) as entry
    on conflict (member_id, id) do update set
      (book_id, entry, byte_count, removed_at, version) = (
        excluded.book_id, excluded.entry, excluded.byte_count,
        excluded.removed_at, excluded.version
      )
  `.execute(transaction);
  await deleteEntries(
    write,
    entries.map(({ id }) => id),
  );
}

export function listRemovedEntries(
  { transaction, memberId, now }: WheelScope,
  filter: Expression<SqlBool> = sql`true`,
): Promise<RemovedEntry[]> {
  return transaction
    .selectFrom('removed_entry')
    .select(['entry', formatTimestamp('removed_at').as('removedAt')])
    .where('member_id', '=', memberId)
    .where('removed_at', '>=', getExpiryCutoff(now))
    .where(filter)
    .execute();
}

export function findRemovedRow(
  { transaction, memberId }: WheelScope,
  entryId: string,
): Promise<{ bookId: string; entry: WheelEntry } | undefined> {
  return transaction
    .selectFrom('removed_entry')
    .select(['book_id as bookId', 'entry'])
    .where('member_id', '=', memberId)
    .where('id', '=', entryId)
    .executeTakeFirst();
}

/**
 * Restores the entry as the server removed it. The device's copy may lack
 * another device's edits, such as a rating or the hiding of a note.
 */
export async function withRemovedFields(
  scope: WheelScope,
  change: ChangeOfType<'restoreEntry'>,
): Promise<ChangeOfType<'restoreEntry'>> {
  const row = await findRemovedRow(scope, change.entryId);
  return row ? { ...change, book: row.entry.book, fields: row.entry } : change;
}

export async function deleteRemovedRow(
  { transaction, memberId }: WheelScope,
  entryId: string,
): Promise<void> {
  await transaction
    .deleteFrom('removed_entry')
    .where('member_id', '=', memberId)
    .where('id', '=', entryId)
    .execute();
}

export async function pruneRemovedEntries(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('removed_entry')
    .where('removed_at', '<', getExpiryCutoff(now))
    .execute();
}
