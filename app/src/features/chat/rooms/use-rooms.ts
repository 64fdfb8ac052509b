import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiOutputs } from '../../../data/api/api-client';
import { useIsScreenLive } from '../../../state/chat/use-channel';
import { useRefreshRooms } from '../../../state/chat/use-refresh-rooms';
import { useTRPC } from '../../../state/connection/trpc';
import { usePendingChangeCount } from '../../../state/wheel/use-wheel';

const POLL_INTERVAL_MS = 10_000;
/** Fewer quiet rooms take no more space than a fold would. */
const MIN_FOLDED_COUNT = 4;

type RoomPage = ApiOutputs['chat']['listRooms'];
export type RoomSummary = RoomPage['items'][number];

export type RoomListItem =
  | { kind: 'room'; room: RoomSummary; isFirstInSection: boolean }
  | { kind: 'fold'; roomCount: number };

interface RoomFilter {
  /** The matches of a search, or undefined for every room. */
  bookIds: string[] | undefined;
  areQuietRoomsFolded: boolean;
}

interface Rooms {
  groups: ApiOutputs['chat']['listGroups'];
  rooms: UseInfiniteQueryResult<
    InfiniteData<{ items: RoomListItem[] }>,
    unknown
  >;
}

function toListItems(pages: RoomPage[], isFolded: boolean): RoomListItem[] {
  const items = pages
    .flatMap((page) => page.items)
    .filter(({ section }) => !isFolded || section !== 'quiet')
    .map((room, index, rooms): RoomListItem => ({
      kind: 'room',
      room,
      isFirstInSection: room.section !== rooms[index - 1]?.section,
    }));
  const roomCount = pages[0]?.quietRoomCount ?? 0;
  return isFolded && roomCount > 0
    ? [...items, { kind: 'fold', roomCount }]
    : items;
}

export function useRooms({ bookIds, areQuietRoomsFolded }: RoomFilter): Rooms {
  const trpc = useTRPC();
  const refreshRooms = useRefreshRooms();
  const isFocused = useIsFocused();
  const refetchInterval = useIsScreenLive() && POLL_INTERVAL_MS;
  // A book that was just added has a room only once its change has synced.
  const isWheelSynced = usePendingChangeCount() === 0;

  useEffect(() => {
    if (isFocused && isWheelSynced) {
      refreshRooms();
    }
  }, [isFocused, isWheelSynced, refreshRooms]);

  function isFolded({ quietRoomCount }: RoomPage): boolean {
    return areQuietRoomsFolded && quietRoomCount >= MIN_FOLDED_COUNT;
  }

  const groups = useQuery(
    trpc.chat.listGroups.queryOptions({}, { refetchInterval }),
  );
  const rooms = useInfiniteQuery({
    ...trpc.chat.listRooms.infiniteQueryOptions(
      { bookIds },
      {
        getNextPageParam: (page) =>
          isFolded(page) && page.items.at(-1)?.section === 'quiet'
            ? null
            : page.nextCursor,
        placeholderData: keepPreviousData,
        refetchInterval,
      },
    ),
    select: ({ pages, pageParams }) => ({
      pages: [{ items: toListItems(pages, pages.some(isFolded)) }],
      pageParams,
    }),
  });
  return { groups: groups.data ?? [], rooms };
}
