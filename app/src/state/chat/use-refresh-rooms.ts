import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTRPC } from '../connection/trpc';

/** Returns a function that refetches the rooms, the groups and their tab's count together. */
export function useRefreshRooms(): () => void {
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  return useCallback(() => {
    void queryClient.invalidateQueries(trpc.chat.listRooms.pathFilter());
    void queryClient.invalidateQueries(trpc.chat.listGroups.pathFilter());
    void queryClient.invalidateQueries(trpc.chat.countUnreadRooms.pathFilter());
  }, [trpc, queryClient]);
}
