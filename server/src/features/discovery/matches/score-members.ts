import {
  countSeriesBooks,
  SERIES_EXPONENT,
  summarizeLibrary,
  WEIGHT_SCALE,
} from '../index/library-summary';
import { getIndex, getRating, isInFive } from '../index/packed-entry';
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

/** Sums over the books that each member shares with the viewer, by member index. */
interface TasteSums {
  sharedCounts: Uint16Array;
  weights: Uint32Array;
  ratedCounts: Uint16Array;
  /** In stars. Sums of quarters are exact. */
  gaps: Float32Array;
}

/** Returns the number of shared books, by member index. */
export function countSharedBooks({ index, library }: Viewer): Float32Array {
  const counts = new Float32Array(index.members.ids.length);
  for (const entry of library) {
    incrementCounts(counts, index.getReaders(getIndex(entry)));
  }
  return counts;
}

function incrementCounts(counts: Float32Array, readers: Int32Array): void {
  for (let offset = 0; offset < readers.length; offset += 1) {
    const member = getIndex(readers[offset] ?? 0);
    counts[member] = (counts[member] ?? 0) + 1;
  }
}

function addBookToSums(
  { sharedCounts, weights, ratedCounts, gaps }: TasteSums,
  readers: Int32Array,
  weight: number,
  ownRating: number,
): void {
  const fiveWeight = weight * TASTE.fiveFactor;
  for (let offset = 0; offset < readers.length; offset += 1) {
    const reader = readers[offset] ?? 0;
    const member = getIndex(reader);
    const rating = getRating(reader);
    sharedCounts[member] = (sharedCounts[member] ?? 0) + 1;
    weights[member] =
      (weights[member] ?? 0) + (isInFive(reader) ? fiveWeight : weight);
    if (ownRating > 0 && rating > 0) {
      ratedCounts[member] = (ratedCounts[member] ?? 0) + 1;
      gaps[member] = (gaps[member] ?? 0) + Math.abs(ownRating - rating);
    }
  }
}

function sumSharedBooks(viewer: Viewer): TasteSums {
  const { index, library, libraryCount } = viewer;
  const memberCount = index.members.ids.length;
  const sums = {
    sharedCounts: new Uint16Array(memberCount),
    weights: new Uint32Array(memberCount),
    ratedCounts: new Uint16Array(memberCount),
    gaps: new Float32Array(memberCount),
  };
  const seriesCounts = countSeriesBooks(index.books, library);
  for (const entry of library) {
    const book = getIndex(entry);
    const rating = getRating(entry);
    const seriesCount = seriesCounts.get(index.books.getSeriesIndex(book)) ?? 1;
    const weight =
      (rating || TASTE.defaultRating) *
      (isInFive(entry) ? TASTE.fiveFactor : 1) *
      Math.sqrt(Math.log(1 + libraryCount / viewer.countReaders(book))) *
      seriesCount ** (SERIES_EXPONENT - 1);
    const scaledWeight = Math.ceil(weight * WEIGHT_SCALE);
    addBookToSums(sums, index.getReaders(book), scaledWeight, rating);
  }
  return sums;
}

/** Returns the score of "Closest taste" by member index, or zero without a shared book. */
export function scoreTaste(viewer: Viewer): Float32Array {
  const { sharedCounts, weights, ratedCounts, gaps } = sumSharedBooks(viewer);
  const { size, meanRating, meanSquareRating } = viewer.index.summaries;
  const own = summarizeLibrary(viewer.index.books, viewer.library);
  const scores = new Float32Array(sharedCounts.length);

  for (let member = 0; member < scores.length; member += 1) {
    const sharedCount = sharedCounts[member] ?? 0;
    if (sharedCount === 0) {
      continue;
    }
    // The gap between two unrelated ratings, from each member's own habits.
    const expectedGap =
      TASTE.meanGapPerRmsGap *
      Math.sqrt(
        own.meanSquareRating +
          (meanSquareRating[member] ?? 0) -
          2 * own.meanRating * (meanRating[member] ?? 0),
      );
    const meanGap =
      ((gaps[member] ?? 0) + TASTE.priorBookCount * expectedGap) /
      ((ratedCounts[member] ?? 0) + TASTE.priorBookCount);
    scores[member] =
      ((weights[member] ?? 0) / Math.sqrt(size[member] ?? 1)) *
      (sharedCount / (sharedCount + TASTE.damping)) *
      Math.exp(-TASTE.gapPenalty * meanGap);
  }
  return scores;
}
