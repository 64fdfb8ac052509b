import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type FlatList } from 'react-native';
import { useStore } from 'zustand';
import type { Position, Timeline } from '../../../data/chat/timeline';
import { isUnsent, type TimelineRow } from '../../../data/chat/timeline-rows';
import {
  getTargetOffset,
  listVisibleIndexes,
  type ListGeometry,
} from './list-geometry';

/** Within this distance of the newest message, the list follows new ones. */
export const AUTOSCROLL_DISTANCE = 80;

interface ListPosition {
  listRef: RefObject<FlatList<TimelineRow> | null>;
  /** False until the list has scrolled to its first target. */
  isPositioned: boolean;
  isAtNewest: boolean;
  /** The list should scroll to each new message. */
  isFollowing: boolean;
  recordRowHeight: (messageId: string, height: number) => void;
  recordViewportHeight: (height: number) => void;
  recordScrollOffset: (offset: number) => void;
}

/**
 * Scrolls an inverted list to the timeline's target, and reports what is on screen.
 * Offsets are summed from heights, as a browser reports no row that has only moved.
 */
export function useListPosition(
  timeline: Timeline,
  rows: TimelineRow[],
  targetId: string | undefined,
): ListPosition {
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const isFocused = useIsFocused();
  const { history, scrollTarget, newerPageStatus } = useStore(timeline.state);
  const [shownTarget, setShownTarget] = useState<Position>();
  const [isAtNewest, setIsAtNewest] = useState(true);
  const layout = useRef({
    heightsById: new Map<string, number>(),
    viewportHeight: 0,
    scrollOffset: 0,
    frame: 0,
    updatePosition,
  }).current;

  function reportVisibleRows(geometry: ListGeometry): void {
    const { scrollOffset, viewportHeight } = layout;
    const hasNewerPage = Boolean(history?.newerCursor);
    setIsAtNewest(!hasNewerPage && scrollOffset <= AUTOSCROLL_DISTANCE);
    if (
      hasNewerPage &&
      newerPageStatus === 'idle' &&
      scrollOffset < viewportHeight
    ) {
      void timeline.loadPage('newer');
    }
    const sequences = listVisibleIndexes(geometry, scrollOffset).flatMap(
      (index) => {
        const message = rows[index]?.message;
        return message && !isUnsent(message) ? message.sequence : [];
      },
    );
    if (sequences.length > 0) {
      const newestSequence = Math.max(...sequences);
      timeline.recordVisibleRange({
        oldestSequence: Math.min(...sequences),
        newestSequence,
        isAtNewest:
          !hasNewerPage &&
          newestSequence === history?.messages.at(-1)?.sequence,
      });
    }
  }

  function updatePosition(): void {
    const { heightsById, viewportHeight } = layout;
    const rowHeights = rows.map(
      ({ message }) => heightsById.get(message.id) ?? 0,
    );
    const isCurrent = timeline.state.getState().scrollTarget === scrollTarget;
    if (
      !isFocused ||
      !isCurrent ||
      viewportHeight === 0 ||
      rowHeights.includes(0)
    ) {
      return;
    }
    const geometry = { rowHeights, viewportHeight };
    if (shownTarget === scrollTarget) {
      reportVisibleRows(geometry);
      return;
    }
    const index = rows.findIndex(({ message }) => message.id === targetId);
    const offset = index < 0 ? 0 : getTargetOffset(geometry, index);
    listRef.current?.scrollToOffset({ offset, animated: false });
    layout.scrollOffset = offset;
    setShownTarget(scrollTarget);
  }

  function scheduleUpdate(): void {
    cancelAnimationFrame(layout.frame);
    layout.frame = requestAnimationFrame(() => layout.updatePosition());
  }

  useEffect(() => {
    layout.updatePosition = updatePosition;
    scheduleUpdate();
    return () => cancelAnimationFrame(layout.frame);
  });

  return {
    listRef,
    isPositioned: shownTarget !== undefined,
    isAtNewest,
    isFollowing: isAtNewest && shownTarget === scrollTarget,
    recordRowHeight(messageId, height) {
      layout.heightsById.set(messageId, height);
      scheduleUpdate();
    },
    recordViewportHeight(height) {
      layout.viewportHeight = height;
      scheduleUpdate();
    },
    recordScrollOffset(offset) {
      layout.scrollOffset = offset;
      // At offset zero a browser would follow a new page instead of anchoring.
      if (Platform.OS === 'web' && offset < 1 && history?.newerCursor) {
        listRef.current?.scrollToOffset({ offset: 1, animated: false });
      }
      scheduleUpdate();
    },
  };
}
