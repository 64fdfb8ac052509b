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
  const documents = items.map((item) => {
    const { tokens, book } = getDocument(item);
    return { tokens, book, item };
  });

  function findItems(currentQuery: SearchQuery): Item[] {
    const isMatch = createMatcher(currentQuery);
    const matches = documents.filter(({ tokens }) => isMatch(tokens));
    return rankMatches(currentQuery, matches).map(({ item }) => item);
  }

  const matches = findItems(query);
  if (matches.length > 0) {
    return matches;
  }
  const vocabulary = new Set<string>();
  for (const { tokens } of documents) {
    tokens.forEach((token) => vocabulary.add(token));
  }
  const completions = completePrefixes(vocabulary, listPrefixes(query.words));
  const plan = planNearQuery(text, query, completions);
  const nearMatchLists = plan
    .createQueries(completePrefixes(vocabulary, plan.candidates))
    .map(findItems);
  return nearMatchLists.find((list) => list.length > 0) ?? [];
}

function completePrefixes(
  vocabulary: Set<string>,
  prefixes: string[],
): Completions {
  const prefixSet = new Set(prefixes);
  const lengths = [...new Set(prefixes.map((prefix) => prefix.length))];
  const completions = new Map<string, string>();
  for (const word of vocabulary) {
    for (const length of lengths) {
      const prefix = length <= word.length ? word.slice(0, length) : '';
      if (prefixSet.has(prefix) && word <= (completions.get(prefix) ?? word)) {
        completions.set(prefix, word);
      }
    }
  }
  return completions;
}
