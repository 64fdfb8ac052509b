import { foldText } from '@book-lovers/core/books/search-tokens';
import { formatCount } from '@book-lovers/core/text/format-count';
import type { DisplayedEntry } from '../wheel-contents';

export const FILTER_NAMES = ['rating', 'tag', 'year', 'series'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];
export type SortOrder = 'wheel' | 'title' | 'author' | 'rating' | 'length';

export interface ListOptions {
  sortOrder: SortOrder;
  /** Each value is one that `listFilterValues` returns. */
  filters: Partial<Record<FilterName, string>>;
}

export const DEFAULT_LIST_OPTIONS: ListOptions = {
  sortOrder: 'wheel',
  filters: {},
};

const LEADING_ARTICLE = /^(?:the|an?) /;
const NAME_SUFFIX = /,? (?:jr|sr|ii|iii)\.?$/;
const UNRATED = 'Not rated';

/** A fraction counts with the whole star below it, so 4.5 is under "4 stars". */
function formatRatingBand(rating: number | null): string {
  return rating === null
    ? UNRATED
    : formatCount(Math.max(1, Math.floor(rating)), 'star');
}

function listYearsRead({ reads = [], finishedOn }: DisplayedEntry): string[] {
  const finishDates = reads
    .filter(({ outcome }) => outcome === 'finished')
    .map(({ endedOn }) => endedOn);
  return [finishedOn, ...finishDates].flatMap(
    (date) => date?.slice(0, 'YYYY'.length) ?? [],
  );
}

const FILTER_VALUE_GETTERS: Record<
  FilterName,
  (entry: DisplayedEntry) => string[]
> = {
  rating: ({ rating }) => [formatRatingBand(rating)],
  tag: ({ tags = [] }) => tags,
  year: listYearsRead,
  series: ({ book }) => (book.series === null ? [] : [book.series]),
};

/** The values that `entries` have: ratings and years descending, others commonest first. */
export function listFilterValues(
  entries: readonly DisplayedEntry[],
  name: FilterName,
): string[] {
  const counts = new Map<string, number>();
  for (const value of entries.flatMap(FILTER_VALUE_GETTERS[name])) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  const isNumeric = name === 'rating' || name === 'year';
  const getWeight = (value: string): number =>
    (isNumeric ? parseInt(value, 10) : counts.get(value)) || 0;
  return Array.from(counts.keys()).sort((a, b) => getWeight(b) - getWeight(a));
}

function getAuthorKey({ book }: DisplayedEntry): string | null {
  const [author] = book.authors;
  if (author === undefined) {
    return null;
  }
  const name = foldText(author).replace(NAME_SUFFIX, '');
  return `${name.slice(name.lastIndexOf(' ') + 1)} ${name}`;
}

type SortKeyGetter = (entry: DisplayedEntry) => string | number | null;

const SORT_KEY_GETTERS: Record<Exclude<SortOrder, 'wheel'>, SortKeyGetter> = {
  title: ({ book }) => foldText(book.title).replace(LEADING_ARTICLE, ''),
  author: getAuthorKey,
  rating: ({ rating }) => (rating === null ? null : -rating),
  length: ({ book }) => book.pageCount,
};

/** Ascending and stable. Entries whose key is null come last. */
function sortEntries(
  entries: readonly DisplayedEntry[],
  getKey: SortKeyGetter,
): DisplayedEntry[] {
  return entries
    .map((entry) => ({ entry, key: getKey(entry) }))
    .sort(({ key: a }, { key: b }) =>
      a === null || b === null
        ? Number(a === null) - Number(b === null)
        : Number(a > b) - Number(a < b),
    )
    .map(({ entry }) => entry);
}

/** Filters and sorts `entries`. Unless another order is chosen, a series is in its own. */
export function applyListOptions(
  entries: readonly DisplayedEntry[],
  { sortOrder, filters }: ListOptions,
): DisplayedEntry[] {
  const filteredEntries = entries.filter((entry) =>
    FILTER_NAMES.every((name) => {
      const value = filters[name];
      return (
        value === undefined || FILTER_VALUE_GETTERS[name](entry).includes(value)
      );
    }),
  );
  if (sortOrder !== 'wheel') {
    return sortEntries(filteredEntries, SORT_KEY_GETTERS[sortOrder]);
  }
  return filters.series === undefined
    ? filteredEntries
    : sortEntries(filteredEntries, ({ book }) => book.seriesNumber);
}
