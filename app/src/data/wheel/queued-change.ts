import { tryApplyChange } from '@book-lovers/core/wheel/apply-change';
import { updateEntries } from '@book-lovers/core/wheel/change-result';
import type { RefusalCode } from '@book-lovers/core/wheel/refusals';
import type { RemovedEntry } from '@book-lovers/core/wheel/sync-protocol';
import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import type { EntriesById } from '@book-lovers/core/wheel/wheel-entry';

/** A change that is pending, or that was refused and not yet dismissed. */
export interface QueuedChange {
  /** Ascending in the order that the changes were made. */
  sequence: number;
  change: WheelChange;
  /** Names the book in a refusal, when its entry may be gone. */
  bookTitle: string | null;
  refusal: RefusalCode | null;
  /** For `duplicateBook`, the entry that already has the book. */
  duplicateEntryId?: string;
}

export interface WheelRecords {
  entries: EntriesById;
  /** By entry id. It may still hold an entry that has been restored. */
  removedEntries: ReadonlyMap<string, RemovedEntry>;
}

export function listPendingChanges(queue: QueuedChange[]): WheelChange[] {
  return queue
    .filter(({ refusal }) => refusal === null)
    .map(({ change }) => change);
}

export function getBookTitle(
  entries: EntriesById,
  change: WheelChange,
): string | null {
  if ('book' in change) {
    return change.book.title;
  }
  const entry = 'entryId' in change ? entries.get(change.entryId) : undefined;
  return entry?.book.title ?? null;
}

/** Returns the note or review that would be lost if `change` were discarded. */
export function getTypedText(change: WheelChange): string | null {
  switch (change.type) {
    case 'setNote':
      return change.note || null;
    case 'setReview':
      return change.review || null;
    case 'restoreEntry':
      return change.fields.note;
    default:
      return null;
  }
}

export function replayChanges(
  records: WheelRecords,
  changes: WheelChange[],
): WheelRecords {
  if (changes.length === 0) {
    return records;
  }
  const entries = new Map(records.entries);
  const removals: [string, RemovedEntry][] = [];
  for (const change of changes) {
    const entry = change.type === 'removeEntry' && entries.get(change.entryId);
    updateEntries(entries, tryApplyChange(entries, change, console.error));
    if (entry && !entries.has(entry.id)) {
      removals.push([entry.id, { entry, removedAt: change.createdAt }]);
    }
  }
  const removedEntries =
    removals.length > 0
      ? new Map([...records.removedEntries, ...removals])
      : records.removedEntries;
  return { entries, removedEntries };
}
