import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiOutputs } from '../../../data/api/api-client';
import { useRefreshRooms } from '../../../state/chat/use-refresh-rooms';
import { ROOM_POLL_INTERVAL_MS } from '../../../state/chat/use-unread-counts';
import { useTRPC } from '../../../state/connection/trpc';
import { usePendingChangeCount } from '../../../state/wheel/use-wheel';

type RoomPages = InfiniteData<ApiOutputs['chat']['listRooms']>;

export function useRooms(
  query: string,
): UseInfiniteQueryResult<RoomPages, unknown> {
  const trpc = useTRPC();
  const refreshRooms = useRefreshRooms();
  const isFocused = useIsFocused();
  // A book that was just added has a room only once its change has synced.
  const isWheelSynced = usePendingChangeCount() === 0;

  useEffect(() => {
    if (isFocused && isWheelSynced) {
      refreshRooms();
    }
  }, [isFocused, isWheelSynced, refreshRooms]);

  return useInfiniteQuery(
    trpc.chat.listRooms.infiniteQueryOptions(
      { query },
      {
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: keepPreviousData,
        refetchInterval: isFocused && ROOM_POLL_INTERVAL_MS,
      },
    ),
  );
}
