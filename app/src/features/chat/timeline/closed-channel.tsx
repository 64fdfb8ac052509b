import type { Channel } from '@book-lovers/core/chat/channel';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toExcerpt } from '@book-lovers/core/chat/message';
import { hasContent } from '../../../data/chat/outbox-storage';
import type { Timeline } from '../../../data/chat/timeline';
import { useChatClient } from '../../../state/chat/chat-provider';
import { useDraft, useUnsentMessages } from '../../../state/chat/use-channel';
import { IconButton } from '../../../ui/controls/icon-button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { ChatFooter } from './chat-footer';
import { useCopyText } from './message-menu';
import { TimelineView } from './timeline-view';

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });

interface ClosedFooterProps {
  channel: Channel;
  /** Why the member cannot write, and what they can do about it. */
  children?: ReactNode;
}

/** Takes the composer's place, and keeps a draft that was left there in reach. */
export function ClosedFooter({
  channel,
  children,
}: ClosedFooterProps): ReactNode {
  const { outbox } = useChatClient();
  const copyText = useCopyText();
  const draft = useDraft(channel);
  const [isConfirming, setIsConfirming] = useState(false);
  const text = draft.body.trim() || (draft.book?.title ?? '');
  if (!children && !hasContent(draft)) {
    return null;
  }
  return (
    <ChatFooter>
      {hasContent(draft) && (
        <Notice
          icon={PencilLine}
          message={`Your draft: ${toExcerpt(text)}`}
          action={
            <View style={styles.actions}>
              <IconButton
                label="Copy the draft"
                icon={Copy}
                color="textMuted"
                onPress={() => copyText(text)}
              />
              <IconButton
                label="Discard the draft"
                icon={Trash}
                color="textMuted"
                onPress={() => setIsConfirming(true)}
              />
            </View>
          }
        />
      )}
      {children}
      {isConfirming && (
        <ConfirmSheet
          title="Discard this draft?"
          message={text}
          confirmLabel="Discard"
          onConfirm={() => {
            setIsConfirming(false);
            outbox.clearDraft(channel);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ChatFooter>
  );
}

interface ClosedChannelProps {
  title: string;
  timeline: Timeline;
  refusal: string;
  /** Fills the screen, unless the member has unsent messages here. */
  children: ReactNode;
}

/** The screen of a channel that the server refuses. */
export function ClosedChannel({
  title,
  timeline,
  refusal,
  children,
}: ClosedChannelProps): ReactNode {
  const hasUnsentMessages = useUnsentMessages(timeline.channel).length > 0;
  return (
    <Screen title={title}>
      <TimelineView
        timeline={timeline}
        canWrite={false}
        isClosed
        emptyState={children}
      />
      <ClosedFooter channel={timeline.channel}>
        {hasUnsentMessages && <Notice message={refusal} />}
      </ClosedFooter>
    </Screen>
  );
}
