import type { Channel } from '@book-lovers/core/chat/channel';
import {
  getAuthorName,
  type MessagePreview,
  type ReactionKind,
} from '@book-lovers/core/chat/message';
import { isSpoilerFor, type Reader } from '@book-lovers/core/chat/spoilers';
import type { CalendarDate } from '@book-lovers/core/dates/calendar-date';
import { containsSlur } from '@book-lovers/core/text/word-filter';
import { parseISO } from 'date-fns/parseISO';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatExcerpt,
  formatSpoilerMark,
  OFFENSIVE_LABEL,
} from '../../../data/chat/message-labels';
import type { UnsentMessage } from '../../../data/chat/outbox-storage';
import { isUnsent, type TimelineRow } from '../../../data/chat/timeline-rows';
import { useChatClient } from '../../../state/chat/chat-provider';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { AvatarLink } from './avatar-link';
import { FoldedBubble, MessageBubble, Quote } from './message-bubble';
import { ReactionCounts } from './reactions';
import { SwipeToReply } from './swipe-to-reply';
import { formatMessageDay, formatMessageTime } from './time-labels';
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
  authorName: { flexShrink: 1, fontSize: 14, lineHeight: 19 },
  flag: { fontWeight: '600' },
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  besideReactions: { paddingLeft: SPACING.sm, paddingTop: 9 },
  failure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  failureText: { flex: 1 },
});

/** What every row of one timeline shares. It is memoized, as the rows are. */
export interface RowContext {
  channelKind: Channel['kind'];
  reader: Reader;
  /** A slur that is part of this title is not folded. */
  bookTitle: string | undefined;
  today: CalendarDate;
  onOpenMenu: (messageId: string) => void;
  onOpenQuote: (messageId: string) => void;
  /** Omitted, like `onReact`, where the member cannot write. */
  onReply?: (messageId: string) => void;
  onReact?: (messageId: string, kind: ReactionKind | null) => void;
}

interface MessageRowProps extends TimelineRow {
  context: RowContext;
  isFirstUnread: boolean;
}

function SendFailure({ message }: { message: UnsentMessage }): ReactNode {
  const { sender } = useChatClient();
  const isHeld = message.status === 'held';
  const text = isHeld ? `Not sent. ${message.failure}` : message.failure;
  useAnnouncement(text);
  return (
    <View style={styles.failure}>
      <Text
        role="alert"
        variant="caption"
        color={isHeld ? 'danger' : 'textMuted'}
        align="right"
        style={styles.failureText}
      >
        {text}
      </Text>
      <Button
        label="Retry"
        icon={RotateCw}
        variant="plain"
        isCompact
        onPress={() => void sender.retryMessage(message)}
      />
    </View>
  );
}

function MessageFooter({
  message,
  isOwn,
  isLastInGroup,
  context,
}: MessageRowProps): ReactNode {
  if (isUnsent(message) && message.failure) {
    return <SendFailure message={message} />;
  }
  const hasReactions = !isUnsent(message) && message.reactions.length > 0;
  const time = isUnsent(message)
    ? 'Sending…'
    : formatMessageTime(message.createdAt);
  const hasProgress =
    context.channelKind === 'group' && message.spoilerPercent > 0;
  return (
    <View style={[styles.footer, isOwn && styles.ownLine]}>
      {hasReactions && (
        <ReactionCounts message={message} onReact={context.onReact} />
      )}
      {isLastInGroup && (
        <Text
          variant="caption"
          color="textMuted"
          style={[styles.caption, hasReactions && styles.besideReactions]}
        >
          {hasProgress ? `${time} · at ${message.spoilerPercent}%` : time}
        </Text>
      )}
    </View>
  );
}

function ReplyQuote({
  quote,
  context,
}: {
  quote: MessagePreview | null;
  context: RowContext;
}): ReactNode {
  const { reader, channelKind, onOpenQuote } = context;
  if (!quote) {
    return (
      <Quote authorName={null} text="The original message isn't available." />
    );
  }
  const excerpt = isSpoilerFor(reader, quote) ? null : quote.excerpt;
  return (
    <Quote
      authorName={
        quote.author?.id === reader.memberId ? 'You' : getAuthorName(quote)
      }
      text={formatExcerpt({ ...quote, excerpt }, channelKind)}
      onPress={() => onOpenQuote(quote.id)}
    />
  );
}

function MessageContent(
  props: MessageRowProps & { authorName: string },
): ReactNode {
  const { message, quote, isOwn, authorName, context } = props;
  const { id, body, spoilerPercent, replyToId } = message;
  const { channelKind, bookTitle } = context;
  const [dismissedLabels, setDismissedLabels] = useState<string[]>([]);
  const isOffensive = useMemo(
    () => containsSlur(body, bookTitle),
    [body, bookTitle],
  );
  const spoilerMark = formatSpoilerMark(spoilerPercent, channelKind);
  const foldLabel = [
    !isUnsent(message) && isSpoilerFor(context.reader, message) && spoilerMark,
    !isOwn && isOffensive && OFFENSIVE_LABEL,
  ].find((label) => label && !dismissedLabels.includes(label));

  if (foldLabel) {
    return (
      <FoldedBubble
        authorName={authorName}
        label={foldLabel}
        onPress={() => setDismissedLabels([...dismissedLabels, foldLabel])}
      />
    );
  }
  return (
    <MessageBubble
      {...props}
      spoilerMark={
        spoilerPercent > 0 && channelKind !== 'group' ? spoilerMark : null
      }
      quote={replyToId && <ReplyQuote quote={quote} context={context} />}
      onOpenMenu={() => context.onOpenMenu(id)}
    />
  );
}

export const MessageRow = memo(function MessageRow(
  props: MessageRowProps,
): ReactNode {
  const { message, quote, isOwn, isFirstInGroup, context } = props;
  const { onReply } = context;
  const author = isUnsent(message) ? null : message.author;
  const authorName = isOwn ? 'You' : getAuthorName({ author });
  // A conversation has only one other member.
  const isAuthorShown = context.channelKind !== 'conversation' && !isOwn;
  const isFlagged =
    isAuthorShown && quote?.author?.id === context.reader.memberId;
  const dayLabel = props.isFirstOfDay
    ? formatMessageDay(message.createdAt, parseISO(context.today))
    : null;

  return (
    <>
      <TimelineDivider
        dayLabel={dayLabel}
        isFirstUnread={props.isFirstUnread}
      />
      <View style={isFirstInGroup ? styles.groupStart : styles.row}>
        {isAuthorShown && (isFirstInGroup || isFlagged) && (
          <View style={[styles.line, styles.besideAvatar]}>
            <Text
              aria-hidden
              variant={author ? 'name' : 'quote'}
              color={author ? 'text' : 'textMuted'}
              numberOfLines={1}
              style={[styles.caption, styles.authorName]}
            >
              {authorName}
            </Text>
            {isFlagged && (
              <Text
                variant="caption"
                color="shelf"
                style={[styles.caption, styles.flag]}
              >
                Replied to you
              </Text>
            )}
          </View>
        )}
        <SwipeToReply
          onReply={
            onReply && !isUnsent(message)
              ? () => onReply(message.id)
              : undefined
          }
        >
          <View style={[styles.line, isOwn && styles.ownLine]}>
            {isAuthorShown && (
              <View style={styles.avatar}>
                {props.isLastInGroup && <AvatarLink member={author} />}
              </View>
            )}
            <View style={styles.bubble}>
              <MessageContent {...props} authorName={authorName} />
            </View>
          </View>
        </SwipeToReply>
        <View style={isAuthorShown && styles.besideAvatar}>
          <MessageFooter {...props} />
        </View>
      </View>
    </>
  );
});
