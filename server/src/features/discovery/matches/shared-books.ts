import {
  MAX_RARE_READER_COUNT,
  type MatchReason,
} from '@book-lovers/core/people/match';
import {
  getIndex,
  isDisliked,
  isInFive,
  isLoved,
  isReading,
} from '../index/packed-entry';
import type { Viewer } from '../index/viewer';

/** On a large server, a book is rare while at most this share of members has it. */
export const MAX_RARE_READER_SHARE = 0.02;

/** The best matches have libraries many times as long as the usual viewer's. */
const SKIP_LENGTH = 16;

const REASON_RANKS = {
  bothFives: 0,
  lovedAndRare: 1,
  bothReading: 2,
  rare: 3,
  loved: 4,
  common: 5,
  disliked: 6,
};

export interface SharedBook {
  bookId: string;
  viewerEntry: number;
  memberEntry: number;
  readerCount: number;
  /** Null if either member disliked the book. */
  kind: MatchReason['kind'] | null;
  /** A lower rank is a better reason. */
  rank: number;
}

function classifyBook(own: number, theirs: number): SharedBook['kind'] {
  if (isDisliked(own) || isDisliked(theirs)) {
    return null;
  }
  if (isInFive(own) && isInFive(theirs)) {
    return 'bothFives';
  }
  if (isLoved(own) && isLoved(theirs)) {
    return 'bothLoved';
  }
  if (isReading(own)) {
    return isReading(theirs) ? 'bothReading' : 'viewerReading';
  }
  return isReading(theirs) ? 'memberReading' : 'bothRead';
}

function rankReason(kind: SharedBook['kind'], isRare: boolean): number {
  switch (kind) {
    case null:
      return REASON_RANKS.disliked;
    case 'bothFives':
    case 'bothReading':
      return REASON_RANKS[kind];
    case 'bothLoved':
      return isRare ? REASON_RANKS.lovedAndRare : REASON_RANKS.loved;
    case 'bothRead':
    case 'viewerReading':
    case 'memberReading':
      return isRare ? REASON_RANKS.rare : REASON_RANKS.common;
  }
}

function compareReasons(first: SharedBook, second: SharedBook): number {
  return (
    first.rank - second.rank ||
    first.readerCount - second.readerCount ||
    (first.bookId < second.bookId ? -1 : 1)
  );
}

/** Returns the first offset from `startOffset` on whose book is not before `bookIndex`. */
function seekBook(
  library: Int32Array,
  startOffset: number,
  bookIndex: number,
): number {
  const isBefore = (offset: number): boolean =>
    offset < library.length && getIndex(library[offset] ?? 0) < bookIndex;
  let offset = startOffset;
  while (isBefore(offset + SKIP_LENGTH)) {
    offset += SKIP_LENGTH;
  }
  while (isBefore(offset)) {
    offset += 1;
  }
  return offset;
}

/** Intersects two libraries, which are sorted by book index. */
export function listSharedBooks(
  viewer: Viewer,
  memberIndex: number,
): SharedBook[] {
  const library = viewer.index.getLibrary(memberIndex);
  const maxRareCount = Math.max(
    MAX_RARE_READER_COUNT,
    viewer.libraryCount * MAX_RARE_READER_SHARE,
  );
  const sharedBooks: SharedBook[] = [];
  let offset = 0;
  for (const viewerEntry of viewer.library) {
    const bookIndex = getIndex(viewerEntry);
    offset = seekBook(library, offset, bookIndex);
    const memberEntry = library[offset];
    if (memberEntry !== undefined && getIndex(memberEntry) === bookIndex) {
      const readerCount = viewer.countReaders(bookIndex);
      const kind = classifyBook(viewerEntry, memberEntry);
      sharedBooks.push({
        bookId: viewer.index.books.bookIds.getId(bookIndex),
        viewerEntry,
        memberEntry,
        readerCount,
        kind,
        rank: rankReason(kind, readerCount <= maxRareCount),
      });
    }
  }
  return sharedBooks;
}

/** The first `limit` of `books` by `compareReasons`, without sorting them all. */
export function selectBestReasons(
  books: SharedBook[],
  limit: number,
): SharedBook[] {
  const bestBooks: SharedBook[] = [];
  for (const book of books) {
    const index =
      bestBooks.findLastIndex((best) => compareReasons(best, book) < 0) + 1;
    if (index < limit) {
      bestBooks.splice(index, 0, book);
      bestBooks.splice(limit);
    }
  }
  return bestBooks;
}
