import { refuseChange, saveEntries, type ChangeResult } from './change-result';
import { MAX_READ_COUNT } from './entry-schemas';
import {
  chooseBook,
  combineEntries,
  editBook,
  separateBook,
} from './rules/book-rules';
import { setNote, setPrivacy, setReview, setTags } from './rules/field-rules';
import { addToFive, moveInFive } from './rules/five-rules';
import { addBook, removeEntry, restoreEntry } from './rules/lifecycle-rules';
import { keepAllOnPile, keepOnPile, reorderPile } from './rules/pile-rules';
import {
  removeRead,
  saveRead,
  setDates,
  setPage,
  setProgress,
} from './rules/read-rules';
import {
  markRead,
  moveToPile,
  startReading,
  stopReading,
  undoMove,
} from './rules/state-rules';
import type { EntryEdit, WheelChange } from './wheel-change';
import type { EntriesById, WheelEntry } from './wheel-entry';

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

/** Like `applyChange`, but a rule that throws refuses its change, so the queue moves on. */
export function tryApplyChange(
  entries: EntriesById,
  change: WheelChange,
  logError: (error: Error) => void,
): ChangeResult {
  try {
    return applyChange(entries, change);
  } catch (cause) {
    logError(new Error(`The rule for ${change.type} threw`, { cause }));
    return refuseChange('internalError');
  }
}

function applyEntryEdit(entries: EntriesById, change: EntryEdit): ChangeResult {
  const entry = entries.get(change.entryId);
  if (!entry) {
    return refuseChange('entryMissing');
  }
  const result = applyEditRule(entries, entry, change);
  return result.savedEntries.some(({ reads }) => reads.length > MAX_READ_COUNT)
    ? refuseChange('tooManyReads')
    : result;
}

function applyEditRule(
  entries: EntriesById,
  entry: WheelEntry,
  change: EntryEdit,
): ChangeResult {
  switch (change.type) {
    case 'editBook':
      return editBook(entry, change);
    case 'chooseBook':
      return chooseBook(entry, change);
    case 'separateBook':
      return separateBook(entry);
    case 'combineEntries':
      return combineEntries(entries, entry, change);
    case 'dismissMergeNotice':
      return saveEntries([{ ...entry, mergeNotice: null }]);
    case 'startReading':
    case 'readAgain':
      return startReading(entry, change);
    case 'markRead':
      return markRead(entry, change);
    case 'stopReading':
      return stopReading(entry, change);
    case 'moveToPile':
      return moveToPile(entries, entry, change);
    case 'undoMove':
      return undoMove(entries, entry, change);
    case 'setDates':
      return setDates(entry, change);
    case 'saveRead':
      return saveRead(entry, change);
    case 'removeRead':
      return removeRead(entry, change);
    case 'setProgress':
      return setProgress(entry, change);
    case 'setPage':
      return setPage(entry, change);
    case 'setNote':
      return setNote(entry, change);
    case 'setReview':
      return setReview(entry, change);
    case 'setRating':
      return saveEntries([{ ...entry, rating: change.rating }]);
    case 'setTags':
      return setTags(entry, change);
    case 'setPrivacy':
      return setPrivacy(entries, entry, change);
    case 'reorderPile':
      return reorderPile(entries, entry, change);
    case 'keepOnPile':
      return keepOnPile(entry, change);
    case 'addToFive':
      return addToFive(entries, entry, change);
    case 'moveInFive':
      return moveInFive(entries, entry, change);
    case 'removeFromFive':
      return saveEntries([{ ...entry, fiveSlot: null }]);
  }
}
