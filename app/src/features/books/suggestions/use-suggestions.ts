import type { StoredBook } from '@book-lovers/core/books/book';
import type {
  Suggestion,
  Suggestions,
} from '@book-lovers/core/discovery/suggestion';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRefetchWhenSynced } from '../../../components/use-refetch-when-synced';
import { getErrorMessage } from '../../../data/api/api-error';
import { useTRPC, useTRPCClient } from '../../../state/connection/trpc';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { useShowToast } from '../../../ui/overlays/toast';

/** Applies the wheel's unsynced changes to the server's lists. */
export function useSuggestions(): UseQueryResult<Suggestions, unknown> {
  const trpc = useTRPC();
  const findEntry = useFindEntry();
  const select = useCallback(
    (lists: Suggestions): Suggestions => {
      const isNew = ({ book }: Suggestion): boolean => !findEntry(book);
      return {
        newAuthors: lists.newAuthors.filter(isNew),
        nextInSeries: lists.nextInSeries.filter(isNew),
        byKnownAuthors: lists.byKnownAuthors.filter(isNew),
        pileBets: lists.pileBets.filter(
          ({ book }) => findEntry(book)?.state === 'pile',
        ),
      };
    },
    [findEntry],
  );
  const query = useQuery(
    trpc.people.listSuggestions.queryOptions(undefined, { select }),
  );
  useRefetchWhenSynced(query.refetch);
  return query;
}

interface Dismissal {
  dismissBook: () => void;
  isDismissing: boolean;
}

/** "Not for me", with an Undo. */
export function useDismissal({ id: bookId, title }: StoredBook): Dismissal {
  const trpc = useTRPC();
  const { people } = useTRPCClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const options = {
    onError: (error: unknown) =>
      showToast({ key: bookId, message: getErrorMessage(error) }),
    // Also after an error: only the response may have been lost.
    onSettled: () =>
      queryClient.invalidateQueries(trpc.people.listSuggestions.queryFilter()),
  };
  const restoration = useMutation({
    ...options,
    mutationFn: () => people.restoreSuggestion.mutate({ bookId }),
  });
  const dismissal = useMutation({
    ...options,
    mutationFn: () => people.dismissSuggestion.mutate({ bookId }),
    onSuccess: () =>
      showToast({
        key: bookId,
        message: `We won't suggest ${title} again`,
        action: { label: 'Undo', onPress: () => restoration.mutate() },
      }),
  });
  return { dismissBook: dismissal.mutate, isDismissing: dismissal.isPending };
}
