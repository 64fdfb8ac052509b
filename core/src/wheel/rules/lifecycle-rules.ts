import type { Book } from '../../books/book';
import { toBook } from '../../books/book-wording';
import {
  NO_EFFECT,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { createEntryFields } from '../create-entry';
import { hasFutureDate } from '../reading-dates';
import type { ChangeOfType } from '../wheel-change';
import type { EntriesById, WheelEntry } from '../wheel-entry';
import { getFreePilePositions } from './pile-rules';
import { reinstateEntry } from './state-rules';

export function findEntryWithBook(
  entries: EntriesById,
  { id }: Partial<Pick<Book, 'id'>>,
): WheelEntry | undefined {
  return id
    ? Array.from(entries.values()).find((entry) => entry.book.id === id)
    : undefined;
}

export function addBook(
  entries: EntriesById,
  change: ChangeOfType<'addBook'>,
): ChangeResult {
  const { entryId, state, isPrivate, isSeparate, localDate } = change;
  const book = toBook(change.book);
  const existingEntry =
    entries.get(entryId) ?? findEntryWithBook(entries, book);
  if (existingEntry) {
    return refuseSecondCopy(existingEntry, isPrivate);
  }
  if (hasFutureDate(change, localDate)) {
    return refuseChange('futureDate');
  }
  const startedOn = state === 'reading' ? localDate : null;
  const finishedOn = state === 'shelf' ? change.finishedOn : null;
  const fields = createEntryFields(
    { state, startedOn, finishedOn, isPrivate, isBookPinned: isSeparate },
    change.createdAt,
    getFreePilePositions(entries).end,
  );
  return saveEntries([{ id: entryId, book, ...fields }]);
}

/** Private wins: a private add hides the copy that another device or an import made. */
function refuseSecondCopy(entry: WheelEntry, isPrivate: boolean): ChangeResult {
  if (!isPrivate || entry.isPrivate) {
    return refuseChange('alreadyOnWheel');
  }
  return {
    ...saveEntries([{ ...entry, isPrivate, fiveSlot: null }]),
    refusal: 'entryMadePrivate',
  };
}

/** Refuses a stale removal, so nothing that the member has not seen is lost. */
export function removeEntry(
  entries: EntriesById,
  { entryId, expected }: ChangeOfType<'removeEntry'>,
): ChangeResult {
  const entry = entries.get(entryId);
  if (!entry) {
    return NO_EFFECT;
  }
  const isAsExpected =
    entry.state === expected.state &&
    entry.note === expected.note &&
    entry.review === expected.review &&
    entry.isPrivate === expected.isPrivate;
  return isAsExpected
    ? { ...NO_EFFECT, removedEntryIds: [entryId] }
    : refuseChange('entryChanged');
}

export function restoreEntry(
  entries: EntriesById,
  change: ChangeOfType<'restoreEntry'>,
): ChangeResult {
  const { entryId, fields } = change;
  if (entries.has(entryId)) {
    return NO_EFFECT;
  }
  const book = toBook(change.book);
  if (findEntryWithBook(entries, book)) {
    return refuseChange('alreadyOnWheel');
  }
  const pilePosition = fields.pilePosition ?? getFreePilePositions(entries).end;
  const entry = {
    id: entryId,
    book,
    ...createEntryFields(fields, fields.addedAt, pilePosition),
  };
  return reinstateEntry(entries, entry, change);
}
