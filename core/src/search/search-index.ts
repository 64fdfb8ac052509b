import { planNearQuery, type Completions } from './near-query';
import { isExactMatch, rankMatches } from './rank-matches';
import type { SearchableBook, BookDocument } from './search-document';
import {
  listPrefixes,
  parseSearchQuery,
  type SearchQuery,
} from './search-query';

export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_PAGE_COUNT = 25;
/** Enough for the longest series. Further exact matches follow as ordinary ones. */
export const MAX_EXACT_MATCH_COUNT = 200;

/** A database of search tokens: the bundled SQLite file, or the server's table. */
export interface SearchIndex<Book extends SearchableBook> {
  /**
   * Returns at least the first `limit` matches of the query's clauses, and the first
   * `MAX_EXACT_MATCH_COUNT` of its keys. They are distinct, best-known first.
   */
  findMatches: (
    query: SearchQuery,
    limit: number,
  ) => Promise<BookDocument<Book>[]>;
  completePrefixes: (prefixes: string[]) => Promise<Completions>;
}

/**
 * Returns the first `pageCount` pages of matches, and one more match if there
 * is another page. If nothing matches as typed, it returns near matches.
 */
export async function searchIndex<Book extends SearchableBook>(
  index: SearchIndex<Book>,
  text: string,
  pageCount: number,
): Promise<BookDocument<Book>[]> {
  const query = parseSearchQuery(text);
  if (!query) {
    return [];
  }
  const matches = await findRankedMatches(index, query, pageCount);
  if (matches.length > 0) {
    return matches;
  }
  const completions = await index.completePrefixes(listPrefixes(query.words));
  const plan = planNearQuery(text, query, completions);
  const nearQueries = plan.createQueries(
    await index.completePrefixes(plan.candidates),
  );
  for (const nearQuery of nearQueries) {
    const nearMatches = await findRankedMatches(index, nearQuery, pageCount);
    if (nearMatches.length > 0) {
      return nearMatches;
    }
  }
  return [];
}

/** Each page is ranked on its own, so that a further page never reorders the list. */
async function findRankedMatches<Book extends SearchableBook>(
  index: SearchIndex<Book>,
  query: SearchQuery,
  pageCount: number,
): Promise<BookDocument<Book>[]> {
  const limit = pageCount * SEARCH_PAGE_SIZE + 1;
  const exactMatches: BookDocument<Book>[] = [];
  const otherMatches: BookDocument<Book>[] = [];
  for (const match of await index.findMatches(query, limit)) {
    (isExactMatch(query, match) ? exactMatches : otherMatches).push(match);
  }
  const rankedMatches = rankMatches(query, exactMatches);
  for (let start = 0; start < otherMatches.length; start += SEARCH_PAGE_SIZE) {
    const page = otherMatches.slice(start, start + SEARCH_PAGE_SIZE);
    rankedMatches.push(...rankMatches(query, page));
  }
  return rankedMatches.slice(0, limit);
}
