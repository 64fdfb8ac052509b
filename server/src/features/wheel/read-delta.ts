import {
  toReplacements,
  type EntryReplacements,
} from '@book-lovers/core/wheel/redirect-change';
import type {
  SyncReply,
  Tombstone,
} from '@book-lovers/core/wheel/sync-protocol';
import { sql, type Expression, type SqlBool } from 'kysely';
import { listWheelEntries } from './read-entries';
import { listRemovedEntries } from './removed-entries';
import type { WheelScope } from './wheel-write';

type ReplyContents = Pick<
  SyncReply,
  'isSnapshot' | 'entries' | 'tombstones' | 'removedEntries'
>;

function listTombstones(
  { transaction, memberId }: WheelScope,
  filter: Expression<SqlBool>,
): Promise<Tombstone[]> {
  return transaction
    .selectFrom('wheel_tombstone')
    .select([
      'entry_id as entryId',
      'replacement_entry_id as replacementEntryId',
    ])
    .where('member_id', '=', memberId)
    .where(filter)
    .execute();
}

export async function findReplacements(
  scope: WheelScope,
  entryIds: string[],
): Promise<EntryReplacements> {
  return toReplacements(
    await listTombstones(scope, sql`entry_id = any(${entryIds})`),
  );
}

export async function readSnapshot(scope: WheelScope): Promise<ReplyContents> {
  return {
    isSnapshot: true,
    entries: await listWheelEntries(scope.transaction, scope.memberId),
    tombstones: await listTombstones(
      scope,
      sql`replacement_entry_id is not null`,
    ),
    removedEntries: await listRemovedEntries(scope),
  };
}

export async function readDelta(
  scope: WheelScope,
  sinceVersion: number,
): Promise<ReplyContents> {
  const isNewer = sql<SqlBool>`version > ${sinceVersion}`;
  const tombstones = await listTombstones(scope, isNewer);
  const deletedIds = tombstones.map(({ entryId }) => entryId);
  return {
    isSnapshot: false,
    entries: await listWheelEntries(scope.transaction, scope.memberId, isNewer),
    tombstones,
    removedEntries:
      deletedIds.length > 0
        ? await listRemovedEntries(scope, sql`id = any(${deletedIds})`)
        : [],
  };
}
