import {
  redirectChange,
  toReplacements,
} from '@book-lovers/core/wheel/redirect-change';
import type { SyncReply } from '@book-lovers/core/wheel/sync-protocol';
import type { QueuedChange } from './queued-change';
import type { StorageBatch } from './wheel-storage';

/** Returns the writes that store `reply`: its entries and its effect on `queue`. */
export function createReplyBatch(
  reply: SyncReply,
  queue: QueuedChange[],
): Required<StorageBatch> {
  const refusals = new Map(
    reply.receipts.map(({ changeId, refusal }) => [changeId, refusal]),
  );
  const replacements = toReplacements(reply.tombstones);

  const savedChanges: QueuedChange[] = [];
  const removedChangeIds: string[] = [];
  for (const queued of queue) {
    const change = redirectChange(queued.change, replacements);
    const refusal = refusals.get(change.id);
    if (refusal === null) {
      removedChangeIds.push(change.id);
    } else if (refusal !== undefined) {
      savedChanges.push({ ...queued, change, refusal });
    } else if (change !== queued.change) {
      savedChanges.push({ ...queued, change });
    }
  }

  return {
    checkpoint: {
      cursor: reply.cursor,
      daysPerBook: reply.daysPerBook,
      settledChangeIds: [...refusals.keys()],
    },
    isSnapshot: reply.isSnapshot,
    savedEntries: reply.entries,
    removedEntryIds: reply.tombstones.map(({ entryId }) => entryId),
    savedChanges,
    removedChangeIds,
  };
}
