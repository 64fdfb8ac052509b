import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiOutputs } from '../../../data/api/api-client';
import { useTRPC } from '../../../state/connection/trpc';

/** `bookId` is null for a book that the server has not resolved yet. */
export function useBookReaders(
  bookId: string | null,
): UseQueryResult<ApiOutputs['people']['listReaders'], unknown> {
  const trpc = useTRPC();
  return useQuery(
    trpc.people.listReaders.queryOptions(bookId ? { bookId } : skipToken),
  );
}
