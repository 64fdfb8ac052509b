import { MAX_NOTE_LENGTH } from '../limits';
import { canFillFiveSlot } from './five';
import { isFinishBeforeStart } from './reading-dates';
import type { EntryState, WheelEntry } from './wheel-entry';

const MERGED_NOTE_SEPARATOR = '\n\n';

/** The longest note that an entry stores: two full notes, joined by a merge. */
export const MAX_MERGED_NOTE_LENGTH =
  2 * MAX_NOTE_LENGTH + MERGED_NOTE_SEPARATOR.length;

/** Of two records of one book, the state with the higher precedence wins. */
export const STATE_PRECEDENCE: Record<EntryState, number> = {
  pile: 0,
  shelf: 1,
  reading: 2,
};

type BookRecord = Pick<WheelEntry, 'state' | 'finishedOn'>;

/** True in a tie. */
export function isPreferred(entry: BookRecord, other: BookRecord): boolean {
  return entry.state === other.state
    ? (entry.finishedOn ?? '') >= (other.finishedOn ?? '')
    : STATE_PRECEDENCE[entry.state] > STATE_PRECEDENCE[other.state];
}

/**
 * Combines one member's two entries for the same work. The result has the id of
 * one of them, keeps both notes, and reveals nothing that either kept private.
 */
export function mergeEntries(
  first: WheelEntry,
  second: WheelEntry,
): WheelEntry {
  const [kept, dropped] = isPreferred(first, second)
    ? [first, second]
    : [second, first];
  const notedEntries = [kept, dropped].filter((entry) => entry.note !== null);
  const notes = new Set(notedEntries.map((entry) => entry.note));
  const merged: WheelEntry = {
    ...kept,
    finishedOn: kept.finishedOn ?? dropped.finishedOn,
    note: notes.size > 0 ? [...notes].join(MERGED_NOTE_SEPARATOR) : null,
    isNoteShared:
      notes.size > 0 && notedEntries.every((entry) => entry.isNoteShared),
    isPrivate: kept.isPrivate || dropped.isPrivate,
  };
  const hasDateConflict =
    merged.state === 'shelf' && isFinishBeforeStart(merged);
  return {
    ...merged,
    startedOn: hasDateConflict ? dropped.startedOn : kept.startedOn,
    fiveSlot: canFillFiveSlot(merged)
      ? (kept.fiveSlot ?? dropped.fiveSlot)
      : null,
  };
}
