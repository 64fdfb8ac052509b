import {
  getAuthorName,
  type MessagePreview,
} from '@book-lovers/core/chat/message';
import { formatLastActivity } from './time-labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, formatBadgeCount } from '../../../ui/controls/count-badge';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { useSession } from '../../../state/session/session-provider';
import { formatSpoilerMark } from './spoiler-labels';

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  previewLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  preview: { flex: 1, minWidth: 0, fontSize: 14, lineHeight: 20 },
});

interface ChannelRowProps {
  leading: ReactNode;
  title: string;
  lastMessage: MessagePreview | null;
  /** Shown while there is no message. */
  placeholder: string;
  /** Whether the preview names an author other than the member. */
  isAuthorShown?: boolean;
  unreadCount: number;
  onPress: () => void;
}

/** A row of the Rooms or the Messages tab. */
export function ChannelRow({
  title,
  lastMessage,
  placeholder,
  isAuthorShown,
  unreadCount,
  ...rowProps
}: ChannelRowProps): ReactNode {
  const { memberId } = useSession();

  function formatPreview(message: MessagePreview): string {
    const text = message.excerpt ?? formatSpoilerMark(message.spoilerLevel);
    if (message.author?.id === memberId) {
      return `You: ${text}`;
    }
    return isAuthorShown ? `${getAuthorName(message)}: ${text}` : text;
  }

  const hasUnread = unreadCount > 0;
  const preview = lastMessage ? formatPreview(lastMessage) : placeholder;
  const time =
    lastMessage && formatLastActivity(lastMessage.createdAt, new Date());
  const unreadLabel = hasUnread && `${formatBadgeCount(unreadCount)} unread`;

  return (
    <ListRow
      {...rowProps}
      aria-label={[title, unreadLabel, preview, time]
        .filter(Boolean)
        .join(', ')}
    >
      <View style={styles.titleLine}>
        <Text variant="name" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color={hasUnread ? 'shelf' : 'textMuted'}>
          {time}
        </Text>
      </View>
      <View style={styles.previewLine}>
        <Text
          color={hasUnread ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.preview}
        >
          {preview}
        </Text>
        <CountBadge count={unreadCount} />
      </View>
    </ListRow>
  );
}
