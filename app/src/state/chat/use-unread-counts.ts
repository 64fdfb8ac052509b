import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useTRPC } from '../connection/trpc';
import { useChatClient } from './chat-provider';

/** Rooms are polled: a member may have thousands, and a room 30,000 members. */
const ROOM_POLL_INTERVAL_MS = 30_000;

/** The unread direct messages, and the rooms that have unread messages. */
export function useUnreadCounts(): { messageCount: number; roomCount: number } {
  const trpc = useTRPC();
  const messageCount = useStore(
    useChatClient().inbox,
    (inbox) => inbox.unreadCount ?? 0,
  );
  const { data: roomCount = 0 } = useQuery(
    trpc.chat.countUnreadRooms.queryOptions(undefined, {
      refetchInterval: ROOM_POLL_INTERVAL_MS,
    }),
  );
  return { messageCount, roomCount };
}
