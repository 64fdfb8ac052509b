import {
  REFUSALS,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from './change-result';
import {
  setDates,
  setNote,
  setPrivacy,
  setProgress,
} from './rules/field-rules';
import { addToFive } from './rules/five-rules';
import { addBook, removeEntry, restoreEntry } from './rules/lifecycle-rules';
import { keepAllOnPile, keepOnPile, reorderPile } from './rules/pile-rules';
import { markRead, moveToPile, startReading } from './rules/state-rules';
import type { EntryEdit, WheelChange } from './wheel-change';
import type { EntriesById } from './wheel-entry';

/**
 * Computes the effect of `change` without modifying `entries`. The client
 * passes the whole wheel; the server passes only the entries that the change
 * can read or write.
 */
export function applyChange(
  entries: EntriesById,
  change: WheelChange,
): ChangeResult {
  switch (change.type) {
    case 'addBook':
      return addBook(entries, change);
    case 'removeEntry':
      return removeEntry(entries, change);
    case 'restoreEntry':
      return restoreEntry(entries, change);
    case 'keepAllOnPile':
      return keepAllOnPile(entries, change);
    default:
      return applyEntryEdit(entries, change);
  }
}

function applyEntryEdit(entries: EntriesById, change: EntryEdit): ChangeResult {
  const entry = entries.get(change.entryId);
  if (!entry) {
    return refuseChange(REFUSALS.entryMissing);
  }
  switch (change.type) {
    case 'startReading':
    case 'readAgain':
      return startReading(entry, change);
    case 'markRead':
      return markRead(entry, change);
    case 'moveToPile':
      return moveToPile(entries, entry, change);
    case 'setNote':
      return setNote(entry, change);
    case 'setDates':
      return setDates(entry, change);
    case 'setPrivacy':
      return setPrivacy(entry, change);
    case 'setProgress':
      return setProgress(entry, change);
    case 'reorderPile':
      return reorderPile(entries, entry, change);
    case 'keepOnPile':
      return keepOnPile(entry, change);
    case 'addToFive':
      return addToFive(entries, entry, change);
    case 'removeFromFive':
      return saveEntries([{ ...entry, fiveSlot: null }]);
  }
}
