import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { classifyApiError, getErrorMessage } from '../../../data/api/api-error';
import type { Timeline } from '../../../data/chat/timeline';
import {
  useIsScreenLive,
  useRefetchOnInboxChange,
  useUnsentMessages,
} from '../../../state/chat/use-channel';
import {
  usePendingChangeCount,
  useWheel,
} from '../../../state/wheel/use-wheel';

/** No frame reports another member's wheel: a new reader, progress, shared books. */
const POLL_INTERVAL_MS = 5000;

/**
 * Keeps the query of a channel's members and rules current, and in step with its
 * timeline. Returns why the server refuses the channel, or null.
 */
export function useChannelDetails(
  timeline: Timeline,
  { error, dataUpdatedAt, refetch }: UseQueryResult<unknown, unknown>,
  pollIntervalMs = POLL_INTERVAL_MS,
): string | null {
  useRefetchOnInboxChange(refetch);

  const isLive = useIsScreenLive();
  useEffect(() => {
    if (isLive) {
      const timer = setInterval(
        () => void refetch({ cancelRefetch: false }),
        pollIntervalMs,
      );
      return () => clearInterval(timer);
    }
  }, [isLive, pollIntervalMs, refetch]);

  const isWheelSynced = usePendingChangeCount() === 0;
  const isTimelineRefused = useStore(
    timeline.state,
    (state) => classifyApiError(state.error) === 'rejected',
  );
  const heldCount = useUnsentMessages(timeline.channel).filter(
    ({ status }) => status === 'held',
  ).length;
  useEffect(() => {
    void refetch();
  }, [isWheelSynced, isTimelineRefused, heldCount, refetch]);

  useEffect(() => {
    if (classifyApiError(timeline.state.getState().error) === 'rejected') {
      void timeline.reloadHistory();
    }
  }, [dataUpdatedAt, timeline]);

  // A query without data clears its error during each refetch.
  const [lastError, setLastError] = useState(error);
  if (error !== lastError && (error || dataUpdatedAt > 0)) {
    setLastError(error);
  }
  return classifyApiError(lastError) === 'rejected'
    ? getErrorMessage(lastError)
    : null;
}

/** Every entry of the local wheel, which is also available offline. */
export function useAllEntries(): WheelEntry[] {
  const { reading, shelf, pile, stopped } = useWheel();
  return useMemo(
    () => [...reading, ...shelf, ...pile, ...stopped],
    [reading, shelf, pile, stopped],
  );
}

export function useBookEntry(
  bookId: string | undefined,
): WheelEntry | undefined {
  const entries = useAllEntries();
  return useMemo(
    () => entries.find(({ book }) => book.id === bookId),
    [entries, bookId],
  );
}
