import {
  getChannelKey,
  isSameChannel,
  type Channel,
} from '@book-lovers/core/chat/channel';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  createEmptyDraft,
  type Draft,
  type UnsentMessage,
} from '../../data/chat/outbox-storage';
import type { Timeline } from '../../data/chat/timeline';
import { useIsOnline } from '../connection/connection-provider';
import { useIsInForeground } from '../connection/use-is-in-foreground';
import { useRefetchOnFocus } from '../connection/use-refetch-on-focus';
import { useChatClient } from './chat-provider';
import { useRefreshRooms } from './use-refresh-rooms';

/** An interval bounds the requests in a busy room, and retries a failed one. */
const READ_REPORT_INTERVAL_MS = 1000;

/** Whether the member is looking at this screen, with the server in reach. */
export function useIsScreenLive(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  return isFocused && isInForeground && isOnline;
}

function useReadReports({ channel, readTracker }: Timeline): void {
  const refreshRooms = useRefreshRooms();
  const isLive = useIsScreenLive();

  useEffect(() => {
    if (!isLive) {
      return;
    }
    async function flushReadState(): Promise<void> {
      await readTracker.reportMarker();
      // The socket updates the unread counts of conversations.
      if (channel.kind !== 'conversation') {
        refreshRooms();
      }
    }
    const timer = setInterval(
      () => void readTracker.reportMarker(),
      READ_REPORT_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      void flushReadState();
    };
  }, [channel, readTracker, isLive, refreshRooms]);
}

/** Follows `channel` from `messageId`, or else from its first unread message. */
export function useTimeline(channel: Channel, messageId?: string): Timeline {
  const timeline = useChatClient().getTimeline(channel);
  useEffect(
    () =>
      timeline.addViewer(
        messageId ? { kind: 'message', messageId } : { kind: 'firstUnread' },
      ),
    [timeline, messageId],
  );
  useReadReports(timeline);
  return timeline;
}

export function useDraft(channel: Channel): Draft {
  const draft = useStore(
    useChatClient().outbox.state,
    ({ drafts }) => drafts[getChannelKey(channel)],
  );
  return draft ?? createEmptyDraft(channel);
}

export function useUnsentMessages(channel: Channel): UnsentMessage[] {
  return useStore(
    useChatClient().outbox.state,
    useShallow(({ unsentMessages }) =>
      unsentMessages.filter(
        (message) =>
          message.status !== 'discarded' &&
          isSameChannel(message.channel, channel),
      ),
    ),
  );
}

/** Refetches on focus, and then after each direct message, deletion or block. */
export function useRefetchOnInboxChange(refetch: () => unknown): void {
  const { inbox } = useChatClient();
  useRefetchOnFocus(refetch);
  useFocusEffect(
    useCallback(() => inbox.subscribe(() => refetch()), [inbox, refetch]),
  );
}
