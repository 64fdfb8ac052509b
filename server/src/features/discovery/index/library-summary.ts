import { NO_GROUP, type BookTable } from './book-table';
import { getIndex, getRating } from './packed-entry';

/** A series of n books counts as n^0.25 books: five count as one and a half. */
export const SERIES_EXPONENT = 0.25;

/** Each member's ratings are padded with these, so that a few prove little. */
export const RATING_PRIOR = { count: 5, mean: 3.9, meanSquare: 16 };

/** Weights are rounded to thousandths, so that no sum depends on its order. */
export const WEIGHT_SCALE = 1000;

export interface LibrarySummary {
  /** The inverse square root of the book count, with series discounted. Zero if empty. */
  sizeFactor: number;
  meanRating: number;
  meanSquareRating: number;
}

/** Returns the number of books in `library` for each series index. */
export function countSeriesBooks(
  books: BookTable,
  library: Int32Array,
): Map<number, number> {
  const counts = new Map<number, number>();
  for (const entry of library) {
    const seriesIndex = books.getSeriesIndex(getIndex(entry));
    if (seriesIndex !== NO_GROUP) {
      counts.set(seriesIndex, (counts.get(seriesIndex) ?? 0) + 1);
    }
  }
  return counts;
}

export function summarizeLibrary(
  books: BookTable,
  library: Int32Array,
): LibrarySummary {
  let scaledSize = library.length * WEIGHT_SCALE;
  for (const count of countSeriesBooks(books, library).values()) {
    scaledSize -= Math.round((count - count ** SERIES_EXPONENT) * WEIGHT_SCALE);
  }

  let ratingCount = RATING_PRIOR.count;
  let sum = RATING_PRIOR.count * RATING_PRIOR.mean;
  let squareSum = RATING_PRIOR.count * RATING_PRIOR.meanSquare;
  for (const entry of library) {
    const rating = getRating(entry);
    ratingCount += Number(rating > 0);
    sum += rating;
    squareSum += rating * rating;
  }
  return {
    sizeFactor: scaledSize > 0 ? 1 / Math.sqrt(scaledSize / WEIGHT_SCALE) : 0,
    meanRating: sum / ratingCount,
    meanSquareRating: squareSum / ratingCount,
  };
}
