import type { ReactionKind } from '@book-lovers/core/chat/message';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { QueryFallback } from '../../../components/query-fallback';
import { classifyApiError, getErrorMessage } from '../../../data/api/api-error';
import type { Timeline } from '../../../data/chat/timeline';
import { toTimelineRows } from '../../../data/chat/timeline-rows';
import { useChatClient } from '../../../state/chat/chat-provider';
import { useUnsentMessages } from '../../../state/chat/use-channel';
import { useSession } from '../../../state/session/session-provider';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { useShowToast } from '../../../ui/overlays/toast';
import { SPACING } from '../../../ui/theme';
import { MessageList } from './message-list';
import { MessageMenu } from './message-menu';
import type { RowContext } from './message-row';
import { useToday } from './use-today';

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  notice: { padding: SPACING.md },
});

interface TimelineViewProps {
  timeline: Timeline;
  canWrite: boolean;
  /** The percentage of the book that the member has read. Later spoilers fold. */
  progress?: number;
  bookTitle?: string;
  /** The server refuses the channel, so that only unsent messages are listed. */
  isClosed?: boolean;
  emptyState: ReactNode;
}

function useRowContext(
  { timeline, canWrite, progress = 0, bookTitle }: TimelineViewProps,
  selectMessage: (messageId: string) => void,
): RowContext {
  const { outbox } = useChatClient();
  const { memberId } = useSession();
  const showToast = useShowToast();
  const today = useToday();
  return useMemo(() => {
    function startReply(replyToId: string): void {
      outbox.updateDraft(timeline.channel, { replyToId });
    }
    function setReaction(messageId: string, kind: ReactionKind | null): void {
      timeline
        .setReaction(messageId, kind)
        .catch((error: unknown) =>
          showToast({ message: getErrorMessage(error) }),
        );
    }
    return {
      channelKind: timeline.channel.kind,
      reader: { memberId, progress },
      bookTitle,
      today,
      onOpenMenu(messageId) {
        Keyboard.dismiss();
        selectMessage(messageId);
      },
      onOpenQuote: (messageId) =>
        void timeline.showPosition({ kind: 'message', messageId }),
      onReply: canWrite ? startReply : undefined,
      onReact: canWrite ? setReaction : undefined,
    };
  }, [
    timeline,
    canWrite,
    progress,
    bookTitle,
    outbox,
    memberId,
    today,
    showToast,
    selectMessage,
  ]);
}

/** The messages of a channel, with their loading, failed and empty states. */
export function TimelineView(props: TimelineViewProps): ReactNode {
  const { timeline, isClosed, emptyState } = props;
  const { memberId } = useSession();
  const state = useStore(timeline.state);
  const history = isClosed ? null : state.history;
  const messages = history?.messages;
  const hasNewerPage = Boolean(history?.newerCursor);
  const unsentMessages = useUnsentMessages(timeline.channel);
  const rows = useMemo(
    () =>
      toTimelineRows(
        [...(messages ?? []), ...(hasNewerPage ? [] : unsentMessages)],
        memberId,
      ),
    [messages, hasNewerPage, unsentMessages, memberId],
  );
  const [selectedId, setSelectedId] = useState<string>();
  const context = useRowContext(props, setSelectedId);

  // The screen explains a refusal, which may only mean that the wheel has yet to sync.
  const error =
    classifyApiError(state.error) === 'rejected' ? null : state.error;
  const refetch = (): void => void timeline.reloadHistory();

  return (
    <>
      {rows.length > 0 && error !== null && (
        <View style={styles.notice}>
          <Notice
            message={
              history
                ? "Newer messages didn't load."
                : "Earlier messages didn't load."
            }
            action={
              <Button
                label="Try again"
                variant="plain"
                isCompact
                onPress={refetch}
              />
            }
          />
        </View>
      )}
      {rows.length > 0 ? (
        <MessageList timeline={timeline} rows={rows} context={context} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.placeholder}
        >
          {history || isClosed ? (
            emptyState
          ) : (
            <QueryFallback query={{ error, refetch }} />
          )}
        </ScrollView>
      )}
      {selectedId && (
        <MessageMenu
          timeline={timeline}
          message={
            rows.find(({ message }) => message.id === selectedId)?.message
          }
          context={context}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
