import {
  MAX_DISLIKED_RATING,
  MIN_LIKED_RATING,
  MIN_LOVED_RATING,
} from '@book-lovers/core/discovery/ratings';

/**
 * An entry is one 32-bit integer. The high bits hold the book's index in a
 * library, or the member's index in a reader list. The low bits are the marks.
 * An enum, because the bundler inlines its values in the loops over readers.
 */
const enum Layout {
  MarkBitCount = 7,
  MarkMask = 0b111_1111,
  FiveBit = 0b100_0000,
  ReadingBit = 0b010_0000,
  /** The rating in quarter stars. Zero is unrated. */
  RatingMask = 0b001_1111,
}

export const QUARTERS_PER_STAR = 4;

export interface EntryMarks {
  rating: number | null;
  isReading: boolean;
  isInFive: boolean;
}

export function packEntry(index: number, marks: EntryMarks): number {
  return (
    (index << Layout.MarkBitCount) |
    (marks.isInFive ? Layout.FiveBit : 0) |
    (marks.isReading ? Layout.ReadingBit : 0) |
    Math.round((marks.rating ?? 0) * QUARTERS_PER_STAR)
  );
}

/** Converts a library's entry to a reader list's. */
export function replaceIndex(entry: number, index: number): number {
  return (index << Layout.MarkBitCount) | (entry & Layout.MarkMask);
}

export function getIndex(entry: number): number {
  return entry >> Layout.MarkBitCount;
}

/** Zero is unrated. */
export function getQuarters(entry: number): number {
  return entry & Layout.RatingMask;
}

/** In stars. Zero is unrated. */
export function getRating(entry: number): number {
  return getQuarters(entry) / QUARTERS_PER_STAR;
}

export function isReading(entry: number): boolean {
  return (entry & Layout.ReadingBit) !== 0;
}

export function isInFive(entry: number): boolean {
  return (entry & Layout.FiveBit) !== 0;
}

export function isDisliked(entry: number): boolean {
  const rating = getRating(entry);
  return rating > 0 && rating <= MAX_DISLIKED_RATING;
}

export function isLoved(entry: number): boolean {
  return (
    getRating(entry) >= MIN_LOVED_RATING ||
    (isInFive(entry) && !isDisliked(entry))
  );
}

export function isLiked(entry: number): boolean {
  return getRating(entry) >= MIN_LIKED_RATING || isLoved(entry);
}

export function getMarks(entry: number): number {
  return entry & Layout.MarkMask;
}

/** Precomputes `getValue` for each result of `getMarks`. */
export function tabulateByMarks(
  getValue: (entry: number) => number,
): Float64Array {
  return Float64Array.from({ length: Layout.MarkMask + 1 }, (_, marks) =>
    getValue(marks),
  );
}

/** Binary search of `library`, which is sorted by book index. */
export function findEntry(
  library: Int32Array,
  bookIndex: number,
): number | undefined {
  let low = 0;
  let high = library.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const entry = library[middle] ?? 0;
    if (getIndex(entry) === bookIndex) {
      return entry;
    }
    if (getIndex(entry) < bookIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return undefined;
}
