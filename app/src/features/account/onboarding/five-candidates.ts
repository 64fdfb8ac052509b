import {
  MAX_DISLIKED_RATING,
  MIN_LIKED_RATING,
} from '@book-lovers/core/discovery/ratings';
import { listFinishedReads } from '@book-lovers/core/wheel/reads';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';

const MAX_CANDIDATE_COUNT = 40;

/** An unrated book ranks between three stars and four. */
function getScore({ rating }: WheelEntry): number {
  return rating ?? MIN_LIKED_RATING;
}

function compareEntries(first: WheelEntry, second: WheelEntry): number {
  return (
    getScore(second) - getScore(first) ||
    listFinishedReads(second).length - listFinishedReads(first).length
  );
}

/**
 * Ranks `entries` by rating, then by re-reads, then in input order. Within one
 * rating, a second book by an author follows the books by other authors.
 */
export function listFiveCandidates(entries: WheelEntry[]): WheelEntry[] {
  const rankedEntries = entries
    .filter(
      (entry) => !entry.isPrivate && getScore(entry) > MAX_DISLIKED_RATING,
    )
    .sort(compareEntries);

  const authors = new Set<string | undefined>();
  const firstEntries: WheelEntry[] = [];
  const laterEntries: WheelEntry[] = [];
  for (const entry of rankedEntries) {
    const [author] = entry.book.authors;
    (authors.has(author) ? laterEntries : firstEntries).push(entry);
    authors.add(author);
  }
  return [...firstEntries, ...laterEntries]
    .filter((entry) => entry.fiveSlot === null)
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, MAX_CANDIDATE_COUNT);
}
