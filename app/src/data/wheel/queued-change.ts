import { applyChange } from '@book-lovers/core/wheel/apply-change';
import { updateEntries } from '@book-lovers/core/wheel/change-result';
import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import type { EntriesById } from '@book-lovers/core/wheel/wheel-entry';

/** A change that is pending, or that was refused and not yet dismissed. */
export interface QueuedChange {
  /** Ascending in the order that the changes were made. */
  sequence: number;
  change: WheelChange;
  /** Names the book in a refusal, when its entry may be gone. */
  bookTitle: string | null;
  refusal: string | null;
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

/** Returns the note that would be lost if `change` were discarded. */
export function getTypedNote(change: WheelChange): string | null {
  if (change.type === 'restoreEntry') {
    return change.fields.note;
  }
  return change.type === 'setNote' && change.note !== '' ? change.note : null;
}

export function replayChanges(
  entries: EntriesById,
  changes: WheelChange[],
): EntriesById {
  if (changes.length === 0) {
    return entries;
  }
  const nextEntries = new Map(entries);
  for (const change of changes) {
    updateEntries(nextEntries, applyChange(nextEntries, change));
  }
  return nextEntries;
}
