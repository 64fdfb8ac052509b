import { updateEntries } from '@book-lovers/core/wheel/change-result';
import {
  redirectChange,
  toReplacements,
} from '@book-lovers/core/wheel/redirect-change';
import { toKnownCode } from '@book-lovers/core/wheel/refusals';
import type {
  RemovedEntry,
  SyncReply,
} from '@book-lovers/core/wheel/sync-protocol';
import { REMOVED_ENTRY_RETENTION_MS } from '@book-lovers/core/wheel/wheel-limits';
import type { QueuedChange, WheelRecords } from './queued-change';
import type { StorageBatch } from './wheel-storage';

export function hasExpired({ removedAt }: RemovedEntry): boolean {
  return Date.now() - Date.parse(removedAt) > REMOVED_ENTRY_RETENTION_MS;
}

/** Lists the removed entries that have expired, or of which `reply` has later news. */
function listObsoleteRemovalIds(
  reply: SyncReply,
  { removedEntries }: WheelRecords,
): string[] {
  const changedIds = new Set([
    ...reply.entries.map(({ id }) => id),
    ...reply.tombstones.map(({ entryId }) => entryId),
  ]);
  return [...removedEntries]
    .filter(
      ([id, removed]) =>
        reply.isSnapshot || changedIds.has(id) || hasExpired(removed),
    )
    .map(([id]) => id);
}

/** Returns the writes that store `reply`: its entries and its effect on `queue`. */
export function createReplyBatch(
  reply: SyncReply,
  queue: QueuedChange[],
  records: WheelRecords,
): Required<StorageBatch> {
  const receipts = new Map(
    reply.receipts.map((receipt) => [receipt.changeId, receipt]),
  );
  const replacements = toReplacements(reply.tombstones);

  const savedChanges: QueuedChange[] = [];
  const removedChangeIds: string[] = [];
  for (const queued of queue) {
    const change = redirectChange(queued.change, replacements);
    const { refusal, duplicateEntryId } = receipts.get(change.id) ?? {};
    if (refusal === null) {
      removedChangeIds.push(change.id);
    } else if (refusal !== undefined) {
      savedChanges.push({
        ...queued,
        change,
        refusal: toKnownCode(refusal),
        duplicateEntryId,
      });
    } else if (change !== queued.change) {
      savedChanges.push({ ...queued, change });
    }
  }

  return {
    checkpoint: {
      cursor: reply.cursor,
      daysPerBook: reply.daysPerBook,
      settledChangeIds: [...receipts.keys()],
    },
    isSnapshot: reply.isSnapshot,
    savedEntries: reply.entries,
    removedEntryIds: reply.tombstones.map(({ entryId }) => entryId),
    savedRemovals: reply.removedEntries,
    obsoleteRemovalIds: listObsoleteRemovalIds(reply, records),
    savedChanges,
    removedChangeIds,
  };
}

/** Returns `records` as they are once `batch` is stored. */
export function applyReplyBatch(
  records: WheelRecords,
  batch: Required<StorageBatch>,
): WheelRecords {
  const entries = new Map(batch.isSnapshot ? [] : records.entries);
  updateEntries(entries, batch);
  const removedEntries = new Map(records.removedEntries);
  batch.obsoleteRemovalIds.forEach((id) => removedEntries.delete(id));
  batch.savedRemovals.forEach((removed) =>
    removedEntries.set(removed.entry.id, removed),
  );
  return { entries, removedEntries };
}
