import {
  listSearchTokens,
  type SearchableBook,
} from '@book-lovers/core/search/search-document';
import { searchItems } from '@book-lovers/core/search/search-items';
import { useMemo } from 'react';

/** Returns the items whose book matches `text`, best first, or `items` for blank `text`. */
export function useBookMatches<Item>(
  items: readonly Item[],
  text: string,
  getBook: (item: Item) => SearchableBook & { workKey?: string | null },
): readonly Item[] {
  return useMemo(
    () =>
      searchItems(items, text, (item) => ({
        tokens: listSearchTokens(getBook(item)),
        seriesNumber: getBook(item).seriesNumber,
      })),
    [items, text, getBook],
  );
}
