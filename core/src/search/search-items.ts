import { planNearQuery, type Completions } from './near-query';
import { rankMatches } from './rank-matches';
import type { SearchDocument } from './search-document';
import {
  createMatcher,
  listPrefixes,
  parseSearchQuery,
  type SearchQuery,
} from './search-query';

/**
 * `searchIndex` for a list in memory. Returns all matches, best first, or
 * `items` for blank `text`.
 */
export function searchItems<Item>(
  items: readonly Item[],
  text: string,
  getDocument: (item: Item) => SearchDocument,
): readonly Item[] {
  const query = parseSearchQuery(text);
  if (!query) {
    return text.trim() === '' ? items : [];
  }
  const documents = items.map((item) => ({ ...getDocument(item), item }));

  function findItems(currentQuery: SearchQuery): Item[] {
    const isMatch = createMatcher(currentQuery);
    const matches = documents.filter(({ tokens }) => isMatch(tokens));
    return rankMatches(currentQuery, matches).map(({ item }) => item);
  }

  const matches = findItems(query);
  if (matches.length > 0) {
    return matches;
  }
  const completions = completePrefixes(documents, listPrefixes(query.words));
  const plan = planNearQuery(text, query, completions);
  const nearMatchLists = plan
    .createQueries(completePrefixes(documents, plan.candidates))
    .map(findItems);
  return nearMatchLists.find((list) => list.length > 0) ?? [];
}

function completePrefixes(
  documents: SearchDocument[],
  prefixes: string[],
): Completions {
  const prefixSet = new Set(prefixes);
  const lengths = [...new Set(prefixes.map((prefix) => prefix.length))];
  const completions = new Map<string, string>();
  for (const token of new Set(documents.flatMap(({ tokens }) => tokens))) {
    for (const length of lengths) {
      const prefix = token.slice(0, length);
      if (
        prefixSet.has(prefix) &&
        token <= (completions.get(prefix) ?? token)
      ) {
        completions.set(prefix, token);
      }
    }
  }
  return completions;
}
