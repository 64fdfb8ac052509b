import {
  getMarks,
  getRating,
  isDisliked,
  isInFive,
  packEntry,
  tabulateByMarks,
} from '../index/packed-entry';
import type { OwnMarks } from './own-books';

/** For zero to five stars. Fractions are interpolated. */
const STAR_AFFINITIES = [-0.5, -0.5, -0.1, 0.5, 1, 1.3];
const FIVE_AFFINITY = 1.6;
const STOPPED_AFFINITY = -0.5;
/** A mild like. */
export const UNRATED_AFFINITY = 0.7;

const AFFINITIES = tabulateByMarks((entry) => {
  if (isInFive(entry) && !isDisliked(entry)) {
    return FIVE_AFFINITY;
  }
  const rating = getRating(entry);
  if (rating === 0) {
    return UNRATED_AFFINITY;
  }
  const lower = STAR_AFFINITIES[Math.floor(rating)] ?? 0;
  const upper = STAR_AFFINITIES[Math.ceil(rating)] ?? 0;
  return lower + (upper - lower) * (rating % 1);
});

/** How much a member liked the book of a packed entry. A dislike is negative. */
export function getAffinity(entry: number): number {
  return AFFINITIES[getMarks(entry)] ?? 0;
}

export function getOwnAffinity({ state, rating, isInFive }: OwnMarks): number {
  const entry = packEntry(0, { rating, isInFive, isReading: false });
  switch (state) {
    case 'reading':
    case 'shelf':
      return getAffinity(entry);
    case 'pile':
      return rating === null ? 0 : getAffinity(entry);
    case 'stopped':
      return STOPPED_AFFINITY;
    case 'dismissed':
      return 0;
  }
}
