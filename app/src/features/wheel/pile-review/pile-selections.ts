import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';

const QUICK_READ_COUNT = 3;
/** Exports give an audiobook's hours or discs as its pages. */
const MIN_QUICK_READ_PAGE_COUNT = 60;
const MAX_QUICK_READ_PAGE_COUNT = 250;

function isQuickRead({
  book: { pageCount, seriesNumber },
}: WheelEntry): boolean {
  return (
    pageCount !== null &&
    pageCount >= MIN_QUICK_READ_PAGE_COUNT &&
    pageCount <= MAX_QUICK_READ_PAGE_COUNT &&
    (seriesNumber ?? 1) === 1
  );
}

/** The shortest books behind the front of `pile` that are not sequels. */
export function listQuickReads(pile: readonly WheelEntry[]): WheelEntry[] {
  return pile
    .slice(1)
    .filter(isQuickRead)
    .sort((a, b) => (a.book.pageCount ?? 0) - (b.book.pageCount ?? 0))
    .slice(0, QUICK_READ_COUNT);
}

/** Sorts by the time since a book was added or last kept, longest first, then from the pile's end. */
export function listLongestWaiting(pile: readonly WheelEntry[]): WheelEntry[] {
  return [...pile]
    .reverse()
    .map((entry) => ({
      entry,
      sinceMs: Date.parse(entry.lastPromptedAt ?? entry.addedAt),
    }))
    .sort((a, b) => a.sinceMs - b.sinceMs)
    .map(({ entry }) => entry);
}
