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
import type { Viewer } from '../index/viewer';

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

/**
 * A tally holds three sums in one double, which halves the time of a scan: 16
 * bits of shared books, 16 bits of books that both rated, and their gaps above.
 */
const enum Tally {
  CountBitCount = 16,
  CountMask = 0xffff,
  RatedUnit = 0x1_0000,
  GapUnit = 0x1_0000_0000,
}

const QUARTER_COUNTS = { length: 5 * QUARTERS_PER_STAR + 1 };

/** One book's tally, by the two members' ratings in quarter stars. */
const BOOK_TALLIES = Array.from(QUARTER_COUNTS, (_, own) =>
  Float64Array.from(QUARTER_COUNTS, (_, theirs) =>
    own > 0 && theirs > 0
      ? 1 + Tally.RatedUnit + Math.abs(own - theirs) * Tally.GapUnit
      : 1,
  ),
);

/** Sums over the books that each member shares with the viewer, by member index. */
interface TasteSums {
  tallies: Float64Array;
  weights: Int32Array;
}

/** What one of the viewer's books adds to the sums of each of its readers. */
interface BookTerms {
  /** By the reader's rating in quarter stars. */
  tallies: Float64Array;
  weight: number;
  fiveWeight: number;
}

/** Reused by every call, since a megabyte for each would keep the collector busy. */
let scratchSums: TasteSums | undefined;

/** Returns zeroed sums, which the next call overwrites. */
function resetScratchSums(memberCount: number): TasteSums {
  if (scratchSums?.tallies.length !== memberCount) {
    scratchSums = {
      tallies: new Float64Array(memberCount),
      weights: new Int32Array(memberCount),
    };
  }
  scratchSums.tallies.fill(0);
  scratchSums.weights.fill(0);
  return scratchSums;
}

function addReaderToSums(
  { tallies, weights }: TasteSums,
  book: BookTerms,
  reader: number,
): void {
  const member = getIndex(reader);
  tallies[member] =
    (tallies[member] ?? 0) + (book.tallies[getQuarters(reader)] ?? 0);
  weights[member] =
    (weights[member] ?? 0) + (isInFive(reader) ? book.fiveWeight : book.weight);
}

/** Unrolled, for the same reason as `incrementCounts`. */
function addBookToSums(
  sums: TasteSums,
  book: BookTerms,
  readers: Int32Array,
): void {
  const { length } = readers;
  let offset = 0;
  for (; offset + 3 < length; offset += 4) {
    addReaderToSums(sums, book, readers[offset] ?? 0);
    addReaderToSums(sums, book, readers[offset + 1] ?? 0);
    addReaderToSums(sums, book, readers[offset + 2] ?? 0);
    addReaderToSums(sums, book, readers[offset + 3] ?? 0);
  }
  for (; offset < length; offset += 1) {
    addReaderToSums(sums, book, readers[offset] ?? 0);
  }
}

function sumSharedBooks(viewer: Viewer, maxReaderCount: number): TasteSums {
  const { index, library, libraryCount } = viewer;
  const sums = resetScratchSums(index.members.ids.length);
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
    const terms = {
      tallies: BOOK_TALLIES[getQuarters(entry)] ?? new Float64Array(0),
      weight,
      fiveWeight: weight * TASTE.fiveFactor,
    };
    addBookToSums(sums, terms, index.getReaders(book));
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
  const { tallies, weights } = sumSharedBooks(viewer, maxReaderCount);
  const { sizeFactor, meanRating, meanSquareRating } = viewer.index.summaries;
  const { damping, priorBookCount, meanGapPerRmsGap } = TASTE;
  const { meanRating: ownMean, meanSquareRating: ownMeanSquare } =
    summarizeLibrary(viewer.index.books, viewer.library);
  const starsPerTally = 1 / (Tally.GapUnit * QUARTERS_PER_STAR);
  const memberCount = tallies.length;
  const scores = new Float32Array(memberCount);

  for (let member = 0; member < memberCount; member += 1) {
    const tally = tallies[member] ?? 0;
    const counts = tally | 0;
    const sharedCount = counts & Tally.CountMask;
    // The gap between two unrelated ratings, from each member's mean and variance.
    const expectedGap =
      meanGapPerRmsGap *
      Math.sqrt(
        ownMeanSquare +
          (meanSquareRating[member] ?? 0) -
          2 * ownMean * (meanRating[member] ?? 0),
      );
    const ratedCount = counts >> Tally.CountBitCount;
    const gapSum = (tally - counts) * starsPerTally;
    const meanGap =
      (gapSum + priorBookCount * expectedGap) / (ratedCount + priorBookCount);
    scores[member] =
      (weights[member] ?? 0) *
      (sizeFactor[member] ?? 0) *
      (sharedCount / (sharedCount + damping)) *
      (GAP_FACTORS[Math.floor(meanGap * GAP_SCALE)] ?? 0);
  }
  return scores;
}
