import type { Channel } from '@book-lovers/core/chat/channel';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ChannelStores } from '../../data/chat/chat-client';
import type { Timeline } from '../../data/chat/timeline';
import { useIsOnline } from '../connection/connection-provider';
import { useChatClient } from './chat-provider';
import { useIsInForeground } from '../connection/use-is-in-foreground';
import { useRefreshRooms } from './use-refresh-rooms';

/** An interval bounds the requests in a busy room, and retries a failed one. */
const MARK_READ_INTERVAL_MS = 1000;

function useMarkRead(timeline: Timeline): void {
  const refreshRooms = useRefreshRooms();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isFocused || !isInForeground || !isOnline) {
      return;
    }
    async function flushReadState(): Promise<void> {
      await timeline.markRead();
      // The socket updates the unread counts of threads.
      if (timeline.channel.kind === 'room') {
        refreshRooms();
      }
    }
    const timer = setInterval(
      () => void timeline.markRead(),
      MARK_READ_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      void flushReadState();
    };
  }, [timeline, isFocused, isInForeground, isOnline, refreshRooms]);
}

/** Follows `channel` while the screen is mounted, and marks it read while it shows. */
export function useChannel(channel: Channel): ChannelStores {
  const stores = useChatClient().getChannelStores(channel);
  useEffect(() => stores.timeline.addViewer(), [stores]);
  useMarkRead(stores.timeline);
  return stores;
}
