import {
  SERIES_MARK,
  TITLE_MARK,
  type SearchDocument,
} from './search-document';
import type { SearchQuery } from './search-query';
import { toWords } from './search-words';

/** How closely a document answers a query. Lower is better. */
const RELEVANCE = {
  /** Tells "Invisible Man" from "The Invisible Man", whose keys are equal. */
  identicalTitle: 0,
  exactTitle: 1,
  exactSeries: 2,
  /** The query is a whole title, with its author or series before or after it. */
  titleInQuery: 3,
  titlePrefix: 4,
  words: 5,
};

/** Sorts by relevance. A series is in reading order, and other ties keep their order. */
export function rankMatches<Match extends SearchDocument>(
  query: SearchQuery,
  matches: readonly Match[],
): Match[] {
  return matches
    .map((match, index) => {
      const relevance = getRelevance(query, match);
      const seriesNumber =
        relevance === RELEVANCE.exactSeries
          ? (match.book?.seriesNumber ?? Number.MAX_SAFE_INTEGER)
          : 0;
      return { match, relevance, seriesNumber, index };
    })
    .sort(
      (a, b) =>
        a.relevance - b.relevance ||
        a.seriesNumber - b.seriesNumber ||
        a.index - b.index,
    )
    .map(({ match }) => match);
}

/** Whether `query` is the document's whole title or series. */
export function isExactMatch(
  query: SearchQuery,
  document: SearchDocument,
): boolean {
  return getRelevance(query, document) <= RELEVANCE.exactSeries;
}

function getRelevance(
  { keys, words }: SearchQuery,
  { book, tokens }: SearchDocument,
): number {
  let relevance = RELEVANCE.words;
  for (const token of tokens) {
    if (token[0] === TITLE_MARK) {
      relevance = Math.min(relevance, compareTitleKey(token.slice(1), keys));
    } else if (token[0] === SERIES_MARK && keys.includes(token.slice(1))) {
      relevance = Math.min(relevance, RELEVANCE.exactSeries);
    }
  }
  return relevance === RELEVANCE.exactTitle &&
    toWords(book?.title ?? '').join() === words.join()
    ? RELEVANCE.identicalTitle
    : relevance;
}

function compareTitleKey(titleKey: string, keys: string[]): number {
  if (keys.includes(titleKey)) {
    return RELEVANCE.exactTitle;
  }
  if (keys.some((key) => key.startsWith(titleKey) || key.endsWith(titleKey))) {
    return RELEVANCE.titleInQuery;
  }
  return keys.some((key) => titleKey.startsWith(key))
    ? RELEVANCE.titlePrefix
    : RELEVANCE.words;
}
