import type { Book } from '@book-lovers/core/books/book';
import { parseBookQuery } from '@book-lovers/core/books/book-query';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  mergeBookLists,
  runBookQuery,
} from '../../../data/catalogue/catalogue';
import { useDebouncedValue } from '../../../ui/forms/use-debounced-value';
import {
  useCatalogues,
  type CatalogueName,
} from '../../../state/catalogue/catalogue-provider';
import { useIsOnline } from '../../../state/connection/connection-provider';
import { useTRPC } from '../../../state/connection/trpc';

const SERVER_DEBOUNCE_MS = 250;

export interface BookSearch {
  books: Book[];
  isSearching: boolean;
  /** A source failed for a reason other than being offline. */
  hasFailed: boolean;
  retrySearch: () => void;
  canSearchExternally: boolean;
  searchExternally: () => void;
}

/**
 * Searches the bundled catalogue on each keystroke, the server after a pause, and
 * the server's rate-limited external catalogues only on `searchExternally`.
 */
export function useBookSearch(text: string): BookSearch {
  const trpc = useTRPC();
  const isOnline = useIsOnline();
  const query = parseBookQuery(text);
  const debouncedText = useDebouncedValue(text, SERVER_DEBOUNCE_MS);

  const bundled = useCatalogueSearch('bundled', text);
  const server = useCatalogueSearch('server', isOnline ? debouncedText : '');
  const external = useQuery(
    trpc.catalogue.searchExternalBooks.queryOptions(
      { query: query.value },
      { enabled: false },
    ),
  );
  const { data: externalSources = [] } = useQuery(
    trpc.catalogue.listExternalSources.queryOptions(),
  );

  const books = useMemo(
    () => mergeBookLists(external.data?.books, bundled.data, server.data),
    [external.data, bundled.data, server.data],
  );
  const sources = [bundled, server, external];
  const failedSources = sources.filter(
    (source) =>
      source.isError || (source === external && external.data?.hasFailed),
  );
  const canSearchExternally =
    isOnline &&
    externalSources.length > 0 &&
    query.kind === 'text' &&
    query.value !== '' &&
    !external.isFetched;

  return {
    books,
    isSearching:
      text !== debouncedText || sources.some((source) => source.isFetching),
    hasFailed: isOnline && failedSources.length > 0,
    retrySearch: () => failedSources.forEach((source) => void source.refetch()),
    canSearchExternally,
    searchExternally: () => void external.refetch({ cancelRefetch: false }),
  };
}

function useCatalogueSearch(
  name: CatalogueName,
  text: string,
): UseQueryResult<Book[]> {
  const catalogue = useCatalogues()[name];
  const query = parseBookQuery(text);
  return useQuery({
    queryKey: ['catalogue', name, query],
    queryFn: () => (query.value === '' ? [] : runBookQuery(catalogue, query)),
    placeholderData: keepPreviousData,
  });
}
