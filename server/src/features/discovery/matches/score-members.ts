import {
  countSeriesBooks,
  SERIES_EXPONENT,
  summarizeLibrary,
  WEIGHT_SCALE,
} from '../index/library-summary';
import {
  getIndex,
  getQuarters,
  getRating,
  isInFive,
  QUARTERS_PER_STAR,
} from '../index/packed-entry';
import type { Viewer } from '../viewer';

/** docs/people.md gives the formula. */
export const TASTE = {
  /** An unrated read is a mild like. */
  defaultRating: 3.5,
  /** Applies once for each of the two members' fives. */
  fiveFactor: 2,
  /** Keeps one shared book in a one-book library from being a perfect match. */
  damping: 2,
  /** The expected gap counts as this many books, so one agreement proves little. */
  priorBookCount: 10,
  /** Converts a root-mean-square gap to a mean absolute one. */
  meanGapPerRmsGap: 0.75,
  gapPenalty: 2,
};

/** The mean gap is rounded down to thousandths of a star, to index GAP_FACTORS. */
export const GAP_SCALE = 1000;
const GAP_FACTORS = Float64Array.from({ length: 5 * GAP_SCALE }, (_, gap) =>
  Math.exp((-TASTE.gapPenalty * gap) / GAP_SCALE),
);

/* A member's four sums over the shared books are adjacent, in one cache line. */
const SUMS_PER_MEMBER = 4;
const SHARED_COUNT = 0;
const WEIGHT = 1;
const RATED_COUNT = 2;
const GAP_QUARTERS = 3;

/** Returns the number of shared books, by member index. */
export function countSharedBooks({ index, library }: Viewer): Uint16Array {
  const counts = new Uint16Array(index.members.ids.length);
  for (const entry of library) {
    incrementCounts(counts, index.getReaders(getIndex(entry)));
  }
  return counts;
}

function incrementCounts(counts: Uint16Array, readers: Int32Array): void {
  for (let offset = 0; offset < readers.length; offset += 1) {
    const member = getIndex(readers[offset] ?? 0);
    counts[member] = (counts[member] ?? 0) + 1;
  }
}

function addBookToSums(
  sums: Int32Array,
  readers: Int32Array,
  weight: number,
  ownQuarters: number,
): void {
  const fiveWeight = weight * TASTE.fiveFactor;
  for (let offset = 0; offset < readers.length; offset += 1) {
    const reader = readers[offset] ?? 0;
    const start = getIndex(reader) * SUMS_PER_MEMBER;
    const quarters = getQuarters(reader);
    addToSum(sums, start + SHARED_COUNT, 1);
    addToSum(sums, start + WEIGHT, isInFive(reader) ? fiveWeight : weight);
    if (ownQuarters > 0 && quarters > 0) {
      addToSum(sums, start + RATED_COUNT, 1);
      addToSum(sums, start + GAP_QUARTERS, Math.abs(ownQuarters - quarters));
    }
  }
}

function addToSum(sums: Int32Array, index: number, value: number): void {
  sums[index] = (sums[index] ?? 0) + value;
}

function sumSharedBooks(viewer: Viewer, maxReaderCount: number): Int32Array {
  const { index, library, libraryCount } = viewer;
  const sums = new Int32Array(index.members.ids.length * SUMS_PER_MEMBER);
  const seriesCounts = countSeriesBooks(index.books, library);
  for (const entry of library) {
    const book = getIndex(entry);
    const readerCount = viewer.countReaders(book);
    if (readerCount > maxReaderCount) {
      continue;
    }
    const seriesCount = seriesCounts.get(index.books.getSeriesIndex(book)) ?? 1;
    const weight = Math.ceil(
      (getRating(entry) || TASTE.defaultRating) *
        (isInFive(entry) ? TASTE.fiveFactor : 1) *
        Math.sqrt(Math.log(1 + libraryCount / readerCount)) *
        seriesCount ** (SERIES_EXPONENT - 1) *
        WEIGHT_SCALE,
    );
    addBookToSums(sums, index.getReaders(book), weight, getQuarters(entry));
  }
  return sums;
}

/**
 * Returns the score of "Closest taste" by member index, or zero without a shared
 * book. Books with more than `maxReaderCount` readers are left out.
 */
export function scoreTaste(
  viewer: Viewer,
  maxReaderCount = Infinity,
): Float32Array {
  const sums = sumSharedBooks(viewer, maxReaderCount);
  const { size, meanRating, meanSquareRating } = viewer.index.summaries;
  const { damping, priorBookCount, meanGapPerRmsGap } = TASTE;
  const own = summarizeLibrary(viewer.index.books, viewer.library);
  const scores = new Float32Array(sums.length / SUMS_PER_MEMBER);

  for (let member = 0; member < scores.length; member += 1) {
    const start = member * SUMS_PER_MEMBER;
    const sharedCount = sums[start + SHARED_COUNT] ?? 0;
    if (sharedCount === 0) {
      continue;
    }
    // The gap between two unrelated ratings, from each member's mean and variance.
    const expectedGap =
      meanGapPerRmsGap *
      Math.sqrt(
        own.meanSquareRating +
          (meanSquareRating[member] ?? 0) -
          2 * own.meanRating * (meanRating[member] ?? 0),
      );
    const gapSum = (sums[start + GAP_QUARTERS] ?? 0) / QUARTERS_PER_STAR;
    const meanGap =
      (gapSum + priorBookCount * expectedGap) /
      ((sums[start + RATED_COUNT] ?? 0) + priorBookCount);
    scores[member] =
      ((sums[start + WEIGHT] ?? 0) / Math.sqrt(size[member] ?? 1)) *
      (sharedCount / (sharedCount + damping)) *
      (GAP_FACTORS[Math.floor(meanGap * GAP_SCALE)] ?? 0);
  }
  return scores;
}
