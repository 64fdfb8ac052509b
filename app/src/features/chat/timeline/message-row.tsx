import { getAuthorName } from '@book-lovers/core/chat/message';
import { formatMessageDay, formatMessageTime } from './time-labels';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outbox } from '../../../data/chat/outbox';
import {
  isUnsent,
  type TimelineMessage,
  type TimelineRow,
} from '../../../data/chat/timeline-rows';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { AvatarLink } from './avatar-link';
import { MessageBubble } from './message-bubble';
import { TimelineDivider } from './timeline-divider';

const styles = StyleSheet.create({
  row: { paddingTop: 2 },
  groupStart: { paddingTop: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: MIN_TOUCH_SIZE },
  bubble: { flexShrink: 1, maxWidth: '80%' },
  besideAvatar: { marginLeft: MIN_TOUCH_SIZE },
  caption: { paddingHorizontal: SPACING.xs, paddingVertical: 2 },
  authorName: { fontSize: 14, lineHeight: 19 },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  failureText: { flex: 1 },
});

interface MessageRowProps extends TimelineRow {
  outbox: Outbox;
  /** Rooms name each author. A thread has only one other member. */
  isAuthorShown: boolean;
  isFirstUnread: boolean;
  isFolded: boolean;
  onUnfold: (messageId: string) => void;
  onSelect: (message: TimelineMessage) => void;
}

function DeliveryStatus({
  message,
  isOwn,
  isLastInGroup,
  outbox,
}: MessageRowProps): ReactNode {
  const failureText =
    isUnsent(message) && message.failure
      ? `Not sent. ${message.failure}`
      : null;
  useAnnouncement(failureText);

  if (isUnsent(message) && failureText) {
    return (
      <View style={styles.failure}>
        <Text
          role="alert"
          variant="caption"
          color="danger"
          align="right"
          style={styles.failureText}
        >
          {failureText}
        </Text>
        <Button
          label="Retry"
          icon={RotateCw}
          variant="plain"
          isCompact
          onPress={() => void outbox.sendMessage(message)}
        />
      </View>
    );
  }
  if (!isLastInGroup) {
    return null;
  }
  return (
    <Text
      variant="caption"
      color="textMuted"
      align={isOwn ? 'right' : undefined}
      style={styles.caption}
    >
      {isUnsent(message) ? 'Sending…' : formatMessageTime(message.createdAt)}
    </Text>
  );
}

export const MessageRow = memo(function MessageRow(
  props: MessageRowProps,
): ReactNode {
  const { message, isOwn, isFirstInGroup, isAuthorShown, isFolded } = props;
  const author = isUnsent(message) ? null : message.author;
  const authorName = isOwn ? 'You' : getAuthorName({ author });

  return (
    <View>
      {props.isFirstOfDay && (
        <TimelineDivider
          label={formatMessageDay(message.createdAt, new Date())}
        />
      )}
      {props.isFirstUnread && (
        <TimelineDivider label="New messages" isHighlighted />
      )}
      <View style={isFirstInGroup ? styles.groupStart : styles.row}>
        {isAuthorShown && isFirstInGroup && (
          <Text
            aria-hidden
            variant={author ? 'name' : 'quote'}
            color={author ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={[styles.caption, styles.authorName, styles.besideAvatar]}
          >
            {authorName}
          </Text>
        )}
        <View style={[styles.line, isOwn && styles.ownLine]}>
          {isAuthorShown && (
            <View style={styles.avatar}>
              {props.isLastInGroup && <AvatarLink member={author} />}
            </View>
          )}
          <View style={styles.bubble}>
            <MessageBubble
              message={message}
              isOwn={isOwn}
              isFirstInGroup={isFirstInGroup}
              authorName={authorName}
              isFolded={isFolded}
              onPress={() =>
                isFolded ? props.onUnfold(message.id) : props.onSelect(message)
              }
            />
          </View>
        </View>
        <View style={isAuthorShown && styles.besideAvatar}>
          <DeliveryStatus {...props} />
        </View>
      </View>
    </View>
  );
});
