import { listFinishedReads } from '@book-lovers/core/wheel/reads';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';

const MAX_FAVORITE_COUNT = 5;
const MAX_AUTHOR_COUNT = 5;
const MIN_FAVORITE_RATING = 4;
const MONTH_COUNT = 12;

/** One finished read. A book that was read twice has two. */
export interface Finish {
  entry: WheelEntry;
  /** Null, like `monthIndex`, for "long ago". */
  year: number | null;
  monthIndex: number | null;
}

export interface AuthorCount {
  author: string;
  bookCount: number;
}

export interface ReadingSummary {
  finishCount: number;
  pageCount: number;
  /** Finishes that `pageCount` leaves out, as their book's length is unknown. */
  unknownLengthCount: number;
  meanRating: number | null;
  countsByMonth: number[];
  /** Each book once, best first. */
  rankedEntries: WheelEntry[];
  favorites: WheelEntry[];
  /** Only authors of two books or more. */
  topAuthors: AuthorCount[];
}

export function listFinishes(entries: WheelEntry[]): Finish[] {
  return entries.flatMap((entry) =>
    listFinishedReads(entry).map(({ endedOn }) => ({
      entry,
      year: endedOn === null ? null : Number(endedOn.slice(0, 4)),
      monthIndex: endedOn === null ? null : Number(endedOn.slice(5, 7)) - 1,
    })),
  );
}

/** The years that have a finish, newest first. */
export function listYears(finishes: Finish[]): number[] {
  const years = new Set(finishes.flatMap(({ year }) => year ?? []));
  return [...years].sort((first, second) => second - first);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** A book of the five outranks others of its rating, and counts as loved if it has none. */
function getFavoriteScore({ rating, fiveSlot }: WheelEntry): number {
  return fiveSlot === null ? (rating ?? 0) : (rating ?? 5) + 0.1;
}

function listTopAuthors(entries: WheelEntry[]): AuthorCount[] {
  const counts = new Map<string, number>();
  for (const author of entries.flatMap(({ book }) => book.authors[0] ?? [])) {
    counts.set(author, (counts.get(author) ?? 0) + 1);
  }
  return Array.from(counts, ([author, bookCount]) => ({ author, bookCount }))
    .filter(({ bookCount }) => bookCount > 1)
    .sort((first, second) => second.bookCount - first.bookCount)
    .slice(0, MAX_AUTHOR_COUNT);
}

export function summarizeReading(finishes: Finish[]): ReadingSummary {
  const rankedEntries = [...new Set(finishes.map(({ entry }) => entry))].sort(
    (first, second) => getFavoriteScore(second) - getFavoriteScore(first),
  );
  const pageCounts = finishes.flatMap(
    ({ entry }) => entry.book.pageCount ?? [],
  );
  const ratings = rankedEntries.flatMap(({ rating }) => rating ?? []);

  return {
    finishCount: finishes.length,
    pageCount: sumValues(pageCounts),
    unknownLengthCount: finishes.length - pageCounts.length,
    meanRating: ratings.length > 0 ? sumValues(ratings) / ratings.length : null,
    countsByMonth: Array.from(
      { length: MONTH_COUNT },
      (_, index) =>
        finishes.filter(({ monthIndex }) => monthIndex === index).length,
    ),
    rankedEntries,
    favorites: rankedEntries
      .filter((entry) => getFavoriteScore(entry) >= MIN_FAVORITE_RATING)
      .slice(0, MAX_FAVORITE_COUNT),
    topAuthors: listTopAuthors(rankedEntries),
  };
}
