import { formatCount } from '@book-lovers/core/text/format-count';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Reply from 'lucide-react-native/icons/reply';
import { useMemo, type ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { findFirstUnreadId } from '../../../data/chat/history';
import type { Timeline } from '../../../data/chat/timeline';
import type { TimelineRow } from '../../../data/chat/timeline-rows';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { TARGET_MARGIN } from './list-geometry';
import { MessageRow, type RowContext } from './message-row';
import { AUTOSCROLL_DISTANCE, useListPosition } from './use-list-position';

// On the web, `on-drag` would also blur the input at each programmatic scroll.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, paddingBottom: SPACING.xs },
  hidden: { opacity: 0 },
  row: { paddingHorizontal: SPACING.md, overflow: 'hidden' },
  targetMark: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: 0,
    left: 0,
    width: 4,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.shelf,
  },
  listTop: { minHeight: TARGET_MARGIN, justifyContent: 'center' },
  controls: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  floating: { backgroundColor: colors.surface },
}));

function OlderPageButton({ timeline }: { timeline: Timeline }): ReactNode {
  const { history, olderPageStatus } = useStore(timeline.state);
  if (!history?.olderCursor) {
    return null;
  }
  return (
    <Button
      label={
        olderPageStatus === 'failed'
          ? "Earlier messages didn't load. Try again"
          : 'Earlier messages'
      }
      variant="plain"
      isBusy={olderPageStatus === 'loading'}
      onPress={() => void timeline.loadPage('older')}
    />
  );
}

function CatchUpControls({
  timeline,
  isAtNewest,
}: {
  timeline: Timeline;
  isAtNewest: boolean;
}): ReactNode {
  const styles = useStyles();
  const { history, newerPageStatus } = useStore(timeline.state);
  const replies = history?.unreadReplies ?? [];
  const [nextReply] = replies;
  if (isAtNewest) {
    return null;
  }
  return (
    <View style={styles.controls}>
      {newerPageStatus === 'failed' && history?.newerCursor ? (
        <Button
          label="Later messages didn't load. Try again"
          variant="secondary"
          isCompact
          onPress={() => void timeline.loadPage('newer')}
          style={styles.floating}
        />
      ) : null}
      {nextReply && (
        <Button
          label={`${formatCount(replies.length, 'reply', 'replies')} to you`}
          icon={Reply}
          variant="secondary"
          isCompact
          onPress={() =>
            void timeline.showPosition({
              kind: 'message',
              messageId: nextReply.id,
            })
          }
          style={styles.floating}
        />
      )}
      <IconButton
        label="Go to the newest message"
        icon={ArrowDown}
        isFilled
        onPress={() => void timeline.showPosition({ kind: 'newest' })}
      />
    </View>
  );
}

interface MessageListProps {
  timeline: Timeline;
  /** Oldest first. */
  rows: TimelineRow[];
  context: RowContext;
}

/**
 * An inverted list, so that the newest message stays above the composer as the
 * keyboard moves. It renders every row: scrolling to one needs their heights.
 */
export function MessageList({
  timeline,
  rows,
  context,
}: MessageListProps): ReactNode {
  const styles = useStyles();
  const { history, scrollTarget } = useStore(timeline.state);
  const newestFirstRows = useMemo(() => [...rows].reverse(), [rows]);
  const firstUnreadId = history
    ? findFirstUnreadId(history, context.reader.memberId)
    : undefined;
  const markedId =
    scrollTarget.kind === 'message' ? scrollTarget.messageId : undefined;
  const targetId =
    scrollTarget.kind === 'firstUnread' ? firstUnreadId : markedId;
  const position = useListPosition(timeline, newestFirstRows, targetId);

  return (
    <View role="log" aria-label="Messages" style={styles.container}>
      <FlatList
        ref={position.listRef}
        inverted
        data={newestFirstRows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item: row }) => (
          <View
            onLayout={({ nativeEvent }) =>
              position.recordRowHeight(
                row.message.id,
                nativeEvent.layout.height,
              )
            }
            style={styles.row}
          >
            {row.message.id === markedId && <View style={styles.targetMark} />}
            <MessageRow
              {...row}
              context={context}
              isFirstUnread={row.message.id === firstUnreadId}
            />
          </View>
        )}
        initialNumToRender={rows.length}
        removeClippedSubviews={false}
        ListFooterComponent={<OlderPageButton timeline={timeline} />}
        ListFooterComponentStyle={styles.listTop}
        onEndReached={() => void timeline.loadPage('older')}
        onEndReachedThreshold={1}
        onLayout={({ nativeEvent }) =>
          position.recordViewportHeight(nativeEvent.layout.height)
        }
        onScroll={({ nativeEvent }) =>
          position.recordScrollOffset(nativeEvent.contentOffset.y)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: position.isFollowing
            ? AUTOSCROLL_DISTANCE
            : null,
        }}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        style={
          targetId !== undefined && !position.isPositioned && styles.hidden
        }
      />
      <CatchUpControls timeline={timeline} isAtNewest={position.isAtNewest} />
    </View>
  );
}
