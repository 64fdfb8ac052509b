import { getChannelKey, type Channel } from '@book-lovers/core/chat/channel';
import {
  getAuthorName,
  toExcerpt,
  type MessagePreview,
} from '@book-lovers/core/chat/message';
import { parseISO } from 'date-fns/parseISO';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatExcerpt } from '../../../data/chat/message-labels';
import { hasContent, type Draft } from '../../../data/chat/outbox-storage';
import { useChatClient } from '../../../state/chat/chat-provider';
import { useDraft, useUnsentMessages } from '../../../state/chat/use-channel';
import { useSession } from '../../../state/session/session-provider';
import { CountBadge, formatBadgeCount } from '../../../ui/controls/count-badge';
import { Icon } from '../../../ui/controls/icon';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SPACING, type ColorName } from '../../../ui/theme';
import { formatLastActivity } from './time-labels';
import { useToday } from './use-today';

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  previewLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  preview: { flex: 1, minWidth: 0, fontSize: 14, lineHeight: 20 },
  flag: { fontWeight: '600' },
});

interface ChannelRowProps {
  channel: Channel;
  leading: ReactNode;
  title: string;
  /** A line under the title, such as the number of members. */
  detail?: string;
  lastMessage?: MessagePreview | null;
  /** Shown while there is no message. */
  placeholder?: string;
  unreadCount?: number;
  hasUnreadReply?: boolean;
  isMuted?: boolean;
  onPress: () => void;
}

function describeText({ body, book }: Draft): string {
  return toExcerpt(body.trim()) || (book?.title ?? '');
}

/** What the member has not sent comes before what the server has. */
function usePreview({
  channel,
  lastMessage,
  placeholder,
  unreadCount,
}: ChannelRowProps): { text?: string; color: ColorName } {
  const { memberId } = useSession();
  const draft = useDraft(channel);
  const unsentMessages = useUnsentMessages(channel);
  const held = unsentMessages.find(({ status }) => status === 'held');
  const queued = unsentMessages.at(-1);
  if (held) {
    return { text: `Not sent. ${held.failure}`, color: 'danger' };
  }
  if (queued) {
    return { text: `Sending: ${describeText(queued)}`, color: 'textMuted' };
  }
  if (hasContent(draft) && !unreadCount) {
    return { text: `Draft: ${describeText(draft)}`, color: 'textMuted' };
  }
  if (!lastMessage) {
    return { text: placeholder, color: 'textMuted' };
  }
  const color = unreadCount ? 'text' : 'textMuted';
  const excerpt = formatExcerpt(lastMessage, channel.kind);
  if (lastMessage.author?.id === memberId) {
    return { text: `You: ${excerpt}`, color };
  }
  const isAuthorShown = channel.kind !== 'conversation';
  return {
    text: isAuthorShown ? `${getAuthorName(lastMessage)}: ${excerpt}` : excerpt,
    color,
  };
}

/** Lists the channels that have an unsent message, or a conversation's draft. */
export function useUnsentChannels(): Channel[] {
  const { drafts, unsentMessages } = useStore(useChatClient().outbox.state);
  const conversationDrafts = Object.values(drafts).filter(
    ({ channel }) => channel.kind === 'conversation',
  );
  const channelsByKey = new Map(
    [...unsentMessages, ...conversationDrafts]
      .filter(hasContent)
      .map(({ channel }) => [getChannelKey(channel), channel]),
  );
  return [...channelsByKey.values()];
}

/** A row of the Rooms or the Messages tab. */
export function ChannelRow(props: ChannelRowProps): ReactNode {
  const { title, detail, lastMessage, unreadCount = 0, isMuted } = props;
  const today = useToday();
  const preview = usePreview(props);
  const time =
    lastMessage && formatLastActivity(lastMessage.createdAt, parseISO(today));
  const replyFlag = props.hasUnreadReply && 'Someone replied to you';
  const labels = [
    title,
    unreadCount > 0 && `${formatBadgeCount(unreadCount)} unread`,
    replyFlag,
    preview.text,
    time,
    detail,
    isMuted && 'muted',
  ];

  return (
    <ListRow
      leading={props.leading}
      onPress={props.onPress}
      aria-label={labels.filter(Boolean).join(', ')}
    >
      <View style={styles.titleLine}>
        <Text variant="name" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color={unreadCount > 0 ? 'shelf' : 'textMuted'}>
          {time}
        </Text>
      </View>
      <View style={styles.previewLine}>
        <Text color={preview.color} numberOfLines={2} style={styles.preview}>
          {preview.text}
        </Text>
        {isMuted && <Icon glyph={BellOff} size={16} color="textMuted" />}
        <CountBadge count={unreadCount} />
      </View>
      {replyFlag || detail ? (
        <Text
          variant="caption"
          color={replyFlag ? 'shelf' : 'pile'}
          style={replyFlag && styles.flag}
        >
          {replyFlag || detail}
        </Text>
      ) : null}
    </ListRow>
  );
}
