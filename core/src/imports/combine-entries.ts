import { reconcileReads } from '../wheel/create-entry';
import { MAX_READ_COUNT, MAX_TAG_COUNT } from '../wheel/entry-schemas';
import { canFillFiveSlot } from '../wheel/five';
import { mergeEntries } from '../wheel/merge-entries';
import { MAX_PROGRESS, type Read, type WheelEntry } from '../wheel/wheel-entry';

/** "2024-03" and "2024-03-02" can be one date. */
function hasSameEnd(
  { endedOn: left }: Read,
  { endedOn: right }: Read,
): boolean {
  return (
    left !== null &&
    right !== null &&
    (left.startsWith(right) || right.startsWith(left))
  );
}

function hasUnknownEnd(left: Read, right: Read): boolean {
  return left.endedOn === null || right.endedOn === null;
}

function hasSameDates(left: Read, right: Read): boolean {
  return left.startedOn === right.startedOn && left.endedOn === right.endedOn;
}

/**
 * Combines two records of one book's reads. Two end dates are two reads, but an
 * undated read may be any read of the other record, and takes its dates.
 */
function combineReads(reads: Read[], importedReads: Read[]): Read[] {
  const unmatchedReads = [...importedReads];
  const matchesByRead = new Map<Read, Read | undefined>();
  for (const isMatch of [hasSameDates, hasSameEnd, hasUnknownEnd]) {
    for (const read of reads.filter((item) => !matchesByRead.has(item))) {
      const index = unmatchedReads.findIndex(
        (other) => other.outcome === read.outcome && isMatch(read, other),
      );
      if (index >= 0) {
        matchesByRead.set(read, unmatchedReads.splice(index, 1)[0]);
      }
    }
  }
  const filledReads = reads.map((read) => ({
    ...read,
    startedOn: read.startedOn ?? matchesByRead.get(read)?.startedOn ?? null,
    endedOn: read.endedOn ?? matchesByRead.get(read)?.endedOn ?? null,
  }));
  return [...filledReads, ...unmatchedReads];
}

/** Merges two rows of one book, with the wording and the position of the first. */
export function mergeImportedEntries(
  first: WheelEntry,
  second: WheelEntry,
): WheelEntry {
  const merged = mergeEntries(
    { ...first, reads: [] },
    { ...second, reads: [] },
  );
  return reconcileReads(
    { ...merged, book: first.book, movedAt: first.movedAt },
    combineReads(first.reads, second.reads),
  );
}

/** Leaves out a last read that may be the one which the member has yet to end here. */
function listEarlierReads(entry: WheelEntry, imported: WheelEntry): Read[] {
  const hasEnded = ({ state }: WheelEntry): boolean =>
    state === 'shelf' || state === 'stopped';
  if (hasEnded(entry) || !hasEnded(imported)) {
    return imported.reads;
  }
  const openedOn =
    (entry.state === 'reading' ? entry.startedOn : null) ?? entry.addedAt;
  const endedOn = imported.reads[imported.reads.length - 1]?.endedOn;
  const isEarlier = endedOn && endedOn < openedOn.slice(0, endedOn.length);
  return isEarlier ? imported.reads : imported.reads.slice(0, -1);
}

/** Adds what `entry` lacks from `imported`. Nothing is overwritten, and no text is shown. */
export function fillInEntry(
  entry: WheelEntry,
  imported: WheelEntry,
): WheelEntry {
  const filled = reconcileReads(
    {
      ...entry,
      book: {
        ...entry.book,
        year: entry.book.year ?? imported.book.year,
        isbn13: entry.book.isbn13 ?? imported.book.isbn13,
        pageCount: entry.book.pageCount ?? imported.book.pageCount,
      },
      rating: entry.rating ?? imported.rating,
      tags: [...new Set([...entry.tags, ...imported.tags])].slice(
        0,
        MAX_TAG_COUNT,
      ),
      fiveSlot:
        entry.fiveSlot ?? (canFillFiveSlot(entry) ? imported.fiveSlot : null),
    },
    combineReads(entry.reads, listEarlierReads(entry, imported)).slice(
      0,
      MAX_READ_COUNT,
    ),
  );
  if (entry.note === null && imported.note !== null) {
    filled.note = imported.note;
    filled.isNoteShared = false;
  }
  if (entry.review === null && imported.review !== null) {
    filled.review = imported.review;
    filled.isReviewShared = false;
    filled.isReviewSpoiler = imported.isReviewSpoiler;
  }
  // A stopped book that gains a finished read returns to the shelf.
  return filled.state === entry.state
    ? filled
    : { ...filled, progress: MAX_PROGRESS, progressPage: null };
}
