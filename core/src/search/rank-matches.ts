import {
  SERIES_MARK,
  TITLE_MARK,
  type SearchDocument,
} from './search-document';
import { listExactTokens, type SearchQuery } from './search-query';

/** How closely a document answers a query. Lower is better. */
export const RELEVANCE = {
  exactTitle: 0,
  exactSeries: 1,
  /** The query is a whole title, with its author or series before or after it. */
  titleInQuery: 2,
  titlePrefix: 3,
  words: 4,
} as const;

export function isMatch(query: SearchQuery, document: SearchDocument): boolean {
  const { tokens } = document;
  return (
    query.termLists.some((terms) =>
      terms.every((term) => tokens.some((token) => token.startsWith(term))),
    ) || listExactTokens(query).some((token) => tokens.includes(token))
  );
}

/** `document` is assumed to match `query`. */
export function getRelevance(
  { key }: SearchQuery,
  document: SearchDocument,
): number {
  let relevance: number = RELEVANCE.words;
  for (const token of document.tokens) {
    if (token.startsWith(TITLE_MARK)) {
      relevance = Math.min(relevance, compareTitleKey(token.slice(1), key));
    } else if (token.startsWith(SERIES_MARK) && token.slice(1) === key) {
      relevance = Math.min(relevance, RELEVANCE.exactSeries);
    }
  }
  return relevance;
}

/**
 * Sorts by the best relevance to any of `queries`. A series that was asked for
 * is in reading order, and other ties keep their order.
 */
export function rankMatches<Match extends SearchDocument>(
  queries: SearchQuery[],
  matches: readonly Match[],
): Match[] {
  return matches
    .map((match, index) => {
      const relevance = Math.min(
        ...queries.map((query) => getRelevance(query, match)),
      );
      const seriesNumber =
        relevance === RELEVANCE.exactSeries
          ? (match.seriesNumber ?? Number.MAX_SAFE_INTEGER)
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

function compareTitleKey(titleKey: string, queryKey: string): number {
  if (titleKey === queryKey) {
    return RELEVANCE.exactTitle;
  }
  if (queryKey.startsWith(titleKey) || queryKey.endsWith(titleKey)) {
    return RELEVANCE.titleInQuery;
  }
  return titleKey.startsWith(queryKey)
    ? RELEVANCE.titlePrefix
    : RELEVANCE.words;
}
