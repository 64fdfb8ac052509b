import type { Book } from '@book-lovers/core/books/book';
import { MAX_DETAILS_LOOKUP_COUNT } from '@book-lovers/core/books/book-query';
import { ENTRY_POLICY } from '@book-lovers/core/wheel/entry-policy';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebouncedValue } from '../../ui/forms/use-debounced-value';
import { useIsOnline } from '../connection/connection-provider';
import { useTRPC, useTRPCClient } from '../connection/trpc';
import { useFindEntry, useSyncWheel } from '../wheel/use-wheel';

/** Books that only scroll past are not looked up. */
const VIEW_DELAY_MS = 600;
const BATCH_INTERVAL_MS = 1000;
const MAX_BATCH_COUNT = 30;

/** Asks the server for the covers and page counts of the books on screen. */
export function useBookLookups(books: readonly Book[]): void {
  useDetailsLookup(books, false);
}

/** As `useBookLookups`, and for the book's description too. */
export function useBookDescriptionLookup(book: Book | undefined): void {
  useDetailsLookup(book ? [book] : [], true);
}

export function useExternalSources(): string[] {
  const { data: sources = [] } = useQuery(
    useTRPC().catalogue.listExternalSources.queryOptions(undefined, {
      staleTime: Infinity,
    }),
  );
  return sources;
}

function useDetailsLookup(
  books: readonly Book[],
  needsDescription: boolean,
): void {
  const trpc = useTRPC();
  const apiClient = useTRPCClient();
  const queryClient = useQueryClient();
  const syncWheel = useSyncWheel();
  const findEntry = useFindEntry();
  const isOnline = useIsOnline();
  const isEnabled = useExternalSources().includes('openlibrary') && isOnline;

  // The server checks this too, but cannot know of a change that is still queued.
  function isShareable(book: Book): boolean {
    const entry = findEntry(book);
    return (
      !entry ||
      (!entry.isPrivate && ENTRY_POLICY[entry.state].isVisibleToOthers)
    );
  }

  const bookIds = (isEnabled ? books.slice(0, MAX_DETAILS_LOOKUP_COUNT) : [])
    .filter((book) => needsDescription || !book.coverUrl || !book.pageCount)
    .filter(isShareable)
    .flatMap(({ id }) => id ?? []);
  const idList = bookIds.join();
  const settledIdList = useDebouncedValue(idList, VIEW_DELAY_MS);

  useQuery({
    queryKey: ['catalogue', 'details', bookIds, needsDescription],
    enabled: idList !== '' && idList === settledIdList,
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      state.status === 'success' &&
      state.data?.hasMore &&
      state.dataUpdateCount < MAX_BATCH_COUNT &&
      BATCH_INTERVAL_MS,
    async queryFn() {
      const result = await apiClient.catalogue.lookUpBookDetails.mutate({
        bookIds,
        needsDescription,
      });
      if (result.updatedCount > 0) {
        void syncWheel();
        void queryClient.invalidateQueries(trpc.people.pathFilter());
      }
      return result;
    },
  });
}
