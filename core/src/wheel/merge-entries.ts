import { reconcileReads } from './create-entry';
import { COMBINED_TEXT_SEPARATOR, entryFieldsSchema } from './entry-schemas';
import { canFillFiveSlot } from './five';
import {
  MAX_PROGRESS,
  type EntryState,
  type Read,
  type WheelEntry,
} from './wheel-entry';

/** Of two records of one book, the state with the higher precedence wins. */
export const STATE_PRECEDENCE: Record<EntryState, number> = {
  pile: 0,
  stopped: 1,
  shelf: 2,
  reading: 3,
};

const combinedFieldsSchema = entryFieldsSchema.pick({
  note: true,
  review: true,
  tags: true,
  reads: true,
});

interface SharedText {
  text: string | null;
  isShared: boolean;
}

/** True in a tie. */
function isPreferred(entry: WheelEntry, other: WheelEntry): boolean {
  return entry.state === other.state
    ? (entry.finishedOn ?? '') >= (other.finishedOn ?? '')
    : STATE_PRECEDENCE[entry.state] > STATE_PRECEDENCE[other.state];
}

/** The result is shared only if each of its parts was. */
function joinTexts(texts: SharedText[]): SharedText {
  const parts = texts.filter(({ text }) => text !== null);
  const distinctTexts = [...new Set(parts.map(({ text }) => text))];
  return {
    text: distinctTexts.join(COMBINED_TEXT_SEPARATOR) || null,
    isShared: parts.length > 0 && parts.every(({ isShared }) => isShared),
  };
}

/** Two entries that record a read with the same outcome and end record one read. */
function joinReads(keptReads: Read[], droppedReads: Read[]): Read[] {
  const unmatchedReads = new Set(droppedReads);
  const reads = keptReads.map((read) => {
    const match = [...unmatchedReads].find(
      ({ outcome, endedOn }) =>
        outcome === read.outcome && endedOn === read.endedOn,
    );
    if (!match) {
      return read;
    }
    unmatchedReads.delete(match);
    return { ...read, startedOn: read.startedOn ?? match.startedOn };
  });
  return [...reads, ...unmatchedReads];
}

/**
 * Combines one member's two entries for the same work. The result has the id of
 * one of them, keeps every read, tag and text, and reveals nothing that either
 * kept private.
 */
export function mergeEntries(
  first: WheelEntry,
  second: WheelEntry,
): WheelEntry {
  const [kept, dropped] = isPreferred(first, second)
    ? [first, second]
    : [second, first];
  const both = [kept, dropped];
  const note = joinTexts(
    both.map((entry) => ({ text: entry.note, isShared: entry.isNoteShared })),
  );
  const review = joinTexts(
    both.map((entry) => ({
      text: entry.review,
      isShared: entry.isReviewShared,
    })),
  );
  const merged: WheelEntry = {
    ...reconcileReads(kept, joinReads(kept.reads, dropped.reads)),
    note: note.text,
    isNoteShared: note.isShared,
    review: review.text,
    isReviewShared: review.isShared,
    isReviewSpoiler: kept.isReviewSpoiler || dropped.isReviewSpoiler,
    rating: kept.rating ?? dropped.rating,
    tags: [...new Set([...kept.tags, ...dropped.tags])],
    isPrivate: kept.isPrivate || dropped.isPrivate,
  };
  return {
    ...merged,
    ...(merged.state === 'shelf' && {
      progress: MAX_PROGRESS,
      progressPage: null,
    }),
    fiveSlot: canFillFiveSlot(merged)
      ? (kept.fiveSlot ?? dropped.fiveSlot)
      : null,
  };
}

/** Whether the result of `mergeEntries` is within an entry's limits. */
export function canStoreMergedEntry(entry: WheelEntry): boolean {
  return combinedFieldsSchema.safeParse(entry).success;
}
