import type { Book } from '@book-lovers/core/books/book';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listPopularBooks } from '../../data/catalogue/popular-books';
import { useCatalogues } from './catalogue-provider';

export function usePopularBooks(): UseQueryResult<Book[]> {
  const catalogues = useCatalogues();
  return useQuery({
    queryKey: ['catalogue', 'popular'],
    // A refetch would reorder the list while the member is choosing from it.
    staleTime: 'static',
    queryFn: () => listPopularBooks(catalogues),
  });
}
