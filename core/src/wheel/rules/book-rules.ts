import type { Book } from '../../books/book';
import { toBook } from '../../books/book-wording';
import {
  NO_EFFECT,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { canStoreMergedEntry, mergeEntries } from '../merge-entries';
import { getProgressPercent } from '../progress';
import type { ChangeOfType } from '../wheel-change';
import type { EntriesById, WheelEntry } from '../wheel-entry';

// These rules set an entry's own facts. The server then derives its shared book.

function saveBook(entry: WheelEntry, book: Book): ChangeResult {
  const progress = getProgressPercent({ ...entry, book });
  return saveEntries([{ ...entry, book, progress }]);
}

export function editBook(
  entry: WheelEntry,
  change: ChangeOfType<'editBook'>,
): ChangeResult {
  const { id, workKey, coverUrl, genre } = entry.book;
  return saveBook(
    entry,
    toBook({ ...change.book, id, workKey, coverUrl, genre }),
  );
}

export function chooseBook(
  entry: WheelEntry,
  change: ChangeOfType<'chooseBook'>,
): ChangeResult {
  return saveBook({ ...entry, isBookPinned: true }, toBook(change.book));
}

export function separateBook(entry: WheelEntry): ChangeResult {
  return saveBook(
    { ...entry, isBookPinned: true },
    { ...entry.book, id: null, workKey: null, coverUrl: null, genre: null },
  );
}

export function combineEntries(
  entries: EntriesById,
  entry: WheelEntry,
  { otherEntryId }: ChangeOfType<'combineEntries'>,
): ChangeResult {
  const otherEntry = entries.get(otherEntryId);
  if (!otherEntry) {
    return refuseChange('entryMissing');
  }
  if (otherEntry === entry) {
    return NO_EFFECT;
  }
  const { id, book, isBookPinned } = otherEntry;
  const combinedEntry = {
    ...mergeEntries(otherEntry, entry),
    id,
    isBookPinned,
  };
  return canStoreMergedEntry(combinedEntry)
    ? { ...saveBook(combinedEntry, book), removedEntryIds: [entry.id] }
    : refuseChange('tooLargeToCombine');
}
