import { isSpoilerFor } from '@book-lovers/core/chat/spoilers';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ChannelStores } from '../../../data/chat/chat-client';
import { findFirstUnreadId } from '../../../data/chat/history';
import {
  isUnsent,
  toTimelineRows,
  type TimelineMessage,
  type TimelineRow,
} from '../../../data/chat/timeline-rows';
import { QueryFallback } from '../../../components/query-fallback';
import { useSession } from '../../../state/session/session-provider';
import { MessageList } from './message-list';
import { MessageMenu } from './message-menu';
import { MessageRow } from './message-row';

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });

interface TimelineViewProps {
  stores: ChannelStores;
  /** The quarters of the book that the member has read. Later spoilers fold. */
  progress?: number;
  emptyState: ReactNode;
}

/** The messages of a room or a thread, with their loading and empty states. */
export function TimelineView({
  stores,
  progress = 0,
  emptyState,
}: TimelineViewProps): ReactNode {
  const { timeline, outbox } = stores;
  const { memberId } = useSession();
  const { history, error } = useStore(timeline.state);
  const messages = history?.messages;
  const firstUnreadId = history && findFirstUnreadId(history, memberId);
  const unsentMessages = useStore(
    outbox.state,
    (state) => state.unsentMessages,
  );
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);
  const [selection, setSelection] = useState<TimelineMessage>();
  const rows = useMemo(
    () => toTimelineRows([...(messages ?? []), ...unsentMessages], memberId),
    [messages, unsentMessages, memberId],
  );
  // The menu follows a message as it is delivered, and outlives its removal.
  const selectedMessage =
    rows.find((row) => row.message.id === selection?.id)?.message ?? selection;

  const unfoldMessage = useCallback((messageId: string) => {
    setUnfoldedIds((ids) => [...ids, messageId]);
  }, []);
  const selectMessage = useCallback((message: TimelineMessage) => {
    Keyboard.dismiss();
    setSelection(message);
  }, []);

  function renderRow(row: TimelineRow): ReactElement {
    const { message, isOwn } = row;
    const isSpoiler =
      !isUnsent(message) && isSpoilerFor({ memberId, progress }, message);
    return (
      <MessageRow
        {...row}
        outbox={outbox}
        isAuthorShown={timeline.channel.kind === 'room' && !isOwn}
        isFirstUnread={message.id === firstUnreadId}
        isFolded={isSpoiler && !unfoldedIds.includes(message.id)}
        onUnfold={unfoldMessage}
        onSelect={selectMessage}
      />
    );
  }

  return (
    <>
      {rows.length > 0 ? (
        <MessageList stores={stores} rows={rows} renderRow={renderRow} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.placeholder}
        >
          {messages ? (
            emptyState
          ) : (
            <QueryFallback
              query={{ error, refetch: () => timeline.reloadHistory() }}
            />
          )}
        </ScrollView>
      )}
      {selectedMessage && (
        <MessageMenu
          stores={stores}
          message={selectedMessage}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
