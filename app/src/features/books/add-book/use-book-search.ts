import type { Book } from '@book-lovers/core/books/book';
import {
  parseBookQuery,
  type IsbnMatch,
} from '@book-lovers/core/books/book-query';
import type { BookDocument } from '@book-lovers/core/search/search-document';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import {
  lookUpIsbn,
  mergeBookLists,
  type Catalogues,
} from '../../../data/catalogue/catalogue';
import { combineSearchResults } from '../../../data/catalogue/search-results';
import { useCatalogues } from '../../../state/catalogue/catalogue-provider';
import { useExternalSources } from '../../../state/catalogue/use-book-lookups';
import { useIsOnline } from '../../../state/connection/connection-provider';
import { useTRPC } from '../../../state/connection/trpc';
import { useDebouncedValue } from '../../../ui/forms/use-debounced-value';

const SERVER_DEBOUNCE_MS = 250;

export interface BookSearch {
  books: Book[];
  /** The only book, if the text is a known ISBN. */
  isbnMatch: IsbnMatch | null;
  isSearching: boolean;
  /** A source failed. A text search does not count being offline. */
  hasFailed: boolean;
  retrySearch: () => void;
  hasMore: boolean;
  showMore: () => void;
  canSearchExternally: boolean;
  searchExternally: () => void;
}

/**
 * Searches the bundled catalogue on each keystroke, the server after a pause, and
 * the server's rate-limited external catalogues only on `searchExternally`.
 */
export function useBookSearch(fieldText: string): BookSearch {
  const trpc = useTRPC();
  const catalogues = useCatalogues();
  const isOnline = useIsOnline();
  const query = parseBookQuery(fieldText);
  const text = query.kind === 'text' ? query.value : '';
  const debouncedText = useDebouncedValue(text, SERVER_DEBOUNCE_MS);
  const [paging, setPaging] = useState({ text, pageCount: 1 });
  const pageCount = paging.text === text ? paging.pageCount : 1;

  const bundled = useCatalogueSearch('bundled', text, pageCount);
  const server = useCatalogueSearch(
    'server',
    isOnline ? debouncedText : '',
    pageCount,
  );
  const external = useQuery(
    trpc.catalogue.searchExternalBooks.queryOptions(
      { query: text },
      { enabled: false },
    ),
  );
  const isbn = useQuery({
    queryKey: ['catalogue', 'isbn', query],
    queryFn: () => lookUpIsbn(catalogues, query.value),
    enabled: query.kind === 'isbn',
    gcTime: 0,
  });
  const hasExternalSources = useExternalSources().length > 0;

  const { books, hasMore } = useMemo(() => {
    const results = combineSearchResults(text, pageCount, [
      bundled.data ?? [],
      server.data ?? [],
    ]);
    return {
      hasMore: results.hasMore,
      books: isbn.data
        ? [isbn.data]
        : mergeBookLists(external.data?.books, results.books),
    };
  }, [text, pageCount, external.data, bundled.data, server.data, isbn.data]);
  const sources = [bundled, server, external, isbn];
  const failedSources = sources.filter(
    (source) =>
      source.isError || (source === external && external.data?.hasFailed),
  );

  return {
    books,
    isbnMatch: isbn.data ?? null,
    isSearching:
      text !== debouncedText || sources.some((source) => source.isFetching),
    hasFailed: isbn.isError || (isOnline && failedSources.length > 0),
    retrySearch: () => failedSources.forEach((source) => void source.refetch()),
    hasMore,
    showMore: () => setPaging({ text, pageCount: pageCount + 1 }),
    canSearchExternally:
      isOnline && hasExternalSources && text !== '' && !external.isFetched,
    searchExternally: () => void external.refetch({ cancelRefetch: false }),
  };
}

function useCatalogueSearch(
  name: keyof Catalogues,
  text: string,
  pageCount: number,
): UseQueryResult<BookDocument<Book>[]> {
  const catalogue = useCatalogues()[name];
  return useQuery({
    queryKey: ['catalogue', name, text, pageCount],
    queryFn: () => (text === '' ? [] : catalogue.searchBooks(text, pageCount)),
    placeholderData: keepPreviousData,
  });
}
