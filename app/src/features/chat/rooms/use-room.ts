import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import type { ApiOutputs } from '../../../data/api/api-client';
import { classifyApiError, getErrorMessage } from '../../../data/api/api-error';
import type { ChannelStores } from '../../../data/chat/chat-client';
import { useChannel } from '../../../state/chat/use-channel';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefetchOnFocus } from '../../../state/connection/use-refetch-on-focus';
import { useWheel } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';

interface RoomState {
  stores: ChannelStores;
  room: ApiOutputs['chat']['getRoom'] | undefined;
  /** From the local wheel, so it is also available offline. */
  entry: WheelEntry | undefined;
  /** Why the server denies access to the room, or null. */
  refusal: string | null;
}

export function useRoom(bookId: string): RoomState {
  const trpc = useTRPC();
  const stores = useChannel({ kind: 'room', id: bookId });
  const { reading, shelf, pile, pendingEntryIds } = useWheel();
  const entry = useMemo(
    () =>
      [...reading, ...shelf, ...pile].find(({ book }) => book.id === bookId),
    [reading, shelf, pile, bookId],
  );

  // Another device may have added or moved the book.
  useRefetchOnFocus(useWheelActions().syncNow);

  // A query refetches when it is enabled again, here after "Start reading" syncs.
  const isEntrySynced = !entry || !pendingEntryIds.has(entry.id);
  const { data: room, error } = useQuery(
    trpc.chat.getRoom.queryOptions({ bookId }, { enabled: isEntrySynced }),
  );

  const access = room?.access;
  const previousAccess = useRef(access);
  useEffect(() => {
    if (previousAccess.current && previousAccess.current !== access) {
      void stores.timeline.reloadHistory();
    }
    previousAccess.current = access;
  }, [access, stores]);

  const refusal =
    classifyApiError(error) === 'rejected' ? getErrorMessage(error) : null;
  return { stores, room, entry, refusal };
}
