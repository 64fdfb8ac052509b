import { hasFinishedBefore } from './reads';
import { MAX_PROGRESS, type WheelEntry } from './wheel-entry';

type ProgressFields = Pick<WheelEntry, 'progress' | 'progressPage'> & {
  book: Pick<WheelEntry['book'], 'pageCount'>;
};

/** Returns how far the member is through the current read, from 0 to 100. */
export function getProgressPercent(entry: ProgressFields): number {
  const { progressPage, book } = entry;
  if (progressPage === null || book.pageCount === null) {
    return entry.progress;
  }
  // Rounded down, so that a spoiler never unfolds early.
  const percent = Math.floor((MAX_PROGRESS * progressPage) / book.pageCount);
  return Math.min(MAX_PROGRESS, percent);
}

/** Returns the percentage past which a message is a spoiler for the member. */
export function getSpoilerProgress(
  entry: ProgressFields & Pick<WheelEntry, 'state' | 'reads'>,
): number {
  return entry.state === 'shelf' || hasFinishedBefore(entry)
    ? MAX_PROGRESS
    : getProgressPercent(entry);
}
