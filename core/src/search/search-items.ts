import { isMatch, rankMatches } from './rank-matches';
import type { SearchDocument } from './search-document';
import { parseSearchQuery } from './search-query';

/** Searches a list in memory. Returns the matches, best first, or `items` for blank `text`. */
export function searchItems<Item>(
  items: readonly Item[],
  text: string,
  getDocument: (item: Item) => SearchDocument,
): readonly Item[] {
  const query = parseSearchQuery(text);
  if (!query) {
    return text.trim() === '' ? items : [];
  }
  const matches = items
    .map((item) => ({ ...getDocument(item), item }))
    .filter((document) => isMatch(query, document));
  return rankMatches([query], matches).map(({ item }) => item);
}
