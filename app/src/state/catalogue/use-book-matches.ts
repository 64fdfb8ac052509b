import { searchItems } from '@book-lovers/core/search/search-items';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  toOwnBookDocument,
  type OwnBook,
} from '../../data/catalogue/own-book-document';
import { useCatalogues } from './catalogue-provider';

/** Returns the items whose book matches `text`, best first, or `items` for blank `text`. */
export function useBookMatches<Item>(
  items: readonly Item[],
  text: string,
  getBook: (item: Item) => OwnBook,
): readonly Item[] {
  const { bundled } = useCatalogues();
  const isSearching = text.trim() !== '';
  const workKeys = useMemo(
    () =>
      isSearching ? items.flatMap((item) => getBook(item).workKey ?? []) : [],
    [isSearching, items, getBook],
  );
  const { data: tokensByWorkKey } = useQuery({
    queryKey: ['catalogue', 'tokens', workKeys],
    queryFn: () => bundled.getSearchTokens(workKeys),
    enabled: workKeys.length > 0,
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
  return useMemo(
    () =>
      searchItems(items, text, (item) =>
        toOwnBookDocument(getBook(item), tokensByWorkKey),
      ),
    [items, text, getBook, tokensByWorkKey],
  );
}
