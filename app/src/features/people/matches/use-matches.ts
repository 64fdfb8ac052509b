import type { MatchOrder, MatchPage } from '@book-lovers/core/people/match';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTRPC } from '../../../state/connection/trpc';
import { usePendingChangeCount } from '../../../state/wheel/use-wheel';

export function useMatches(
  order: MatchOrder,
): UseInfiniteQueryResult<InfiniteData<MatchPage>, unknown> {
  const trpc = useTRPC();
  const query = useInfiniteQuery(
    trpc.people.listMatches.infiniteQueryOptions(
      { order },
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );

  // A book added just before the tab was opened counts only once it has synced.
  const { refetch } = query;
  const isFocused = useIsFocused();
  const isWheelSynced = usePendingChangeCount() === 0;
  useEffect(() => {
    if (isFocused && isWheelSynced) {
      void refetch({ cancelRefetch: false });
    }
  }, [isFocused, isWheelSynced, refetch]);

  return query;
}
