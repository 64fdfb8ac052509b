import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ChannelStores } from '../../../data/chat/chat-client';
import type { Timeline } from '../../../data/chat/timeline';
import type { TimelineRow } from '../../../data/chat/timeline-rows';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { SPACING } from '../../../ui/theme';

/** Within this distance of the newest message, the list follows new ones. */
const AUTOSCROLL_DISTANCE = 160;
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTOSCROLL_DISTANCE,
};
// On the web, `on-drag` would also blur the input at each programmatic scroll.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  jumpButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});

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
      onPress={() => void timeline.loadOlderPage()}
    />
  );
}

interface MessageListProps {
  stores: ChannelStores;
  /** Oldest first. */
  rows: TimelineRow[];
  renderRow: (row: TimelineRow) => ReactElement;
}

/**
 * An inverted list, so that the newest message stays above the composer as the
 * keyboard moves, and an older page does not shift what is on screen.
 */
export function MessageList({
  stores: { timeline, outbox },
  rows,
  renderRow,
}: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const newestFirstRows = useMemo(() => [...rows].reverse(), [rows]);

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  useEffect(
    () =>
      outbox.state.subscribe(({ unsentMessages }, previous) => {
        if (unsentMessages.length > previous.unsentMessages.length) {
          scrollToNewest();
        }
      }),
    [outbox],
  );

  return (
    <View role="log" aria-label="Messages" style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={newestFirstRows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={20}
        ListFooterComponent={<OlderPageButton timeline={timeline} />}
        onEndReached={() => void timeline.loadOlderPage()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.jumpButton}>
          <IconButton
            label="Go to the newest message"
            icon={ArrowDown}
            isFilled
            onPress={scrollToNewest}
          />
        </View>
      )}
    </View>
  );
}
