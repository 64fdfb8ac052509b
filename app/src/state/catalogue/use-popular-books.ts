import type { Book } from '@book-lovers/core/books/book';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { mergeBookLists } from '../../data/catalogue/catalogue';
import { useCatalogues } from './catalogue-provider';

const POPULAR_BOOK_COUNT = 96;

/** The community's most-read books, filled up from the bundled catalogue. */
export function usePopularBooks(): UseQueryResult<Book[]> {
  const { bundled, server } = useCatalogues();
  return useQuery({
    queryKey: ['catalogue', 'popular'],
    // A refetch would reorder the list while the member is choosing from it.
    staleTime: 'static',
    async queryFn() {
      const lists = await Promise.all([
        // Offline, the bundled books are enough.
        server.listPopularBooks(POPULAR_BOOK_COUNT).catch(() => []),
        bundled.listPopularBooks(POPULAR_BOOK_COUNT),
      ]);
      return mergeBookLists(...lists).slice(0, POPULAR_BOOK_COUNT);
    },
  });
}
