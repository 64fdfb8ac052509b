import type { Book } from '../../books/book';
import { addCalendarDays } from '../../dates/calendar-date';
import {
  NO_EFFECT,
  REFUSALS,
  refuseChange,
  saveEntries,
  type ChangeResult,
} from '../change-result';
import { createEntryFields } from '../create-entry';
import { canFillFiveSlot } from '../five';
import { hasFutureDate } from '../reading-dates';
import type { ChangeOfType } from '../wheel-change';
import type { EntriesById } from '../wheel-entry';
import { findEmptyFiveSlot } from './five-rules';
import { getFreePilePositions, reclaimPilePosition } from './pile-rules';

function toBook(book: ChangeOfType<'addBook'>['book']): Book {
  return {
    id: book.id ?? null,
    workKey: book.workKey ?? null,
    isbn13: book.isbn13 ?? null,
    title: book.title,
    authors: book.authors,
    year: book.year ?? null,
    coverUrl: book.coverUrl ?? null,
  };
}

function hasBook(entries: EntriesById, { id }: Book): boolean {
  return (
    id !== null &&
    Array.from(entries.values()).some((entry) => entry.book.id === id)
  );
}

export function addBook(
  entries: EntriesById,
  change: ChangeOfType<'addBook'>,
): ChangeResult {
  const { entryId, state, isPrivate, localDate } = change;
  const book = toBook(change.book);
  if (entries.has(entryId) || hasBook(entries, book)) {
    return refuseChange(REFUSALS.alreadyOnWheel);
  }
  if (hasFutureDate(change, localDate)) {
    return refuseChange(REFUSALS.futureDate);
  }
  const startedOn = state === 'reading' ? localDate : null;
  const finishedOn = state === 'shelf' ? change.finishedOn : null;
  const fields = createEntryFields(
    { state, startedOn, finishedOn, isPrivate },
    change.createdAt,
    getFreePilePositions(entries).end,
  );
  return saveEntries([{ id: entryId, book, ...fields }]);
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
    entry.isPrivate === expected.isPrivate;
  return isAsExpected
    ? { ...NO_EFFECT, removedEntryIds: [entryId] }
    : refuseChange(REFUSALS.entryChanged);
}

/** Undoes a removal without displacing an entry that has since moved in. */
export function restoreEntry(
  entries: EntriesById,
  change: ChangeOfType<'restoreEntry'>,
): ChangeResult {
  if (entries.has(change.entryId)) {
    return NO_EFFECT;
  }
  const book = toBook(change.book);
  if (hasBook(entries, book)) {
    return refuseChange(REFUSALS.alreadyOnWheel);
  }
  const entry = { id: change.entryId, book, ...change.fields };
  // The dates may have been set in a time zone that is a day ahead.
  if (hasFutureDate(entry, addCalendarDays(change.localDate, 1))) {
    return refuseChange(REFUSALS.futureDate);
  }
  const pilePosition =
    entry.state === 'pile'
      ? reclaimPilePosition(entries, entry.pilePosition)
      : null;
  const fiveSlot =
    entry.fiveSlot !== null && canFillFiveSlot(entry)
      ? findEmptyFiveSlot(entries, entry.fiveSlot)
      : null;
  return saveEntries([{ ...entry, pilePosition, fiveSlot }]);
}
