import type { StoredBook } from '@book-lovers/core/books/book';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useOpenBookPage } from '../../../components/use-open-book-page';
import type { TimelineRow } from '../../../data/chat/timeline-rows';
import { Icon } from '../../../ui/controls/icon';
import { Text } from '../../../ui/controls/text';
import { GuardedPressable, Touchable } from '../../../ui/controls/touchable';
import { Cover } from '../../../ui/cover/cover';
import { useShowToast } from '../../../ui/overlays/toast';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { splitLinks } from './split-links';

const CORNER_RADIUS = 20;
const JOINED_CORNER_RADIUS = 6;
const INSET_MARGIN = 5;

const useStyles = createStylesHook((colors) => ({
  bubble: { maxWidth: '100%', borderRadius: CORNER_RADIUS },
  content: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  own: {
    backgroundColor: colors.pile,
    borderBottomRightRadius: JOINED_CORNER_RADIUS,
  },
  ownJoined: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  received: {
    backgroundColor: colors.surfaceMuted,
    borderBottomLeftRadius: JOINED_CORNER_RADIUS,
  },
  receivedJoined: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  folded: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  shrinking: { flexShrink: 1 },
  // Right-to-left text aligns to the right.
  body: { textAlign: 'auto' },
  link: { textDecorationLine: 'underline' },
  emphasis: { fontWeight: '600' },
  inset: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: INSET_MARGIN,
    marginTop: INSET_MARGIN,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: CORNER_RADIUS - INSET_MARGIN,
    backgroundColor: colors.surface,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
}));

interface QuoteProps {
  /** Null when the reader cannot see the original. */
  authorName: string | null;
  text: string;
  onPress?: () => void;
}

export function Quote({ authorName, text, onPress }: QuoteProps): ReactNode {
  const styles = useStyles();
  const excerpt = (
    <Text variant="caption" color="textMuted" numberOfLines={2}>
      {text}
    </Text>
  );
  if (authorName === null) {
    return <View style={[styles.content, styles.inset]}>{excerpt}</View>;
  }
  return (
    <Touchable
      aria-label={`In reply to ${authorName}: ${text}`}
      accessibilityHint="Goes to that message"
      onPress={onPress}
      style={styles.inset}
    >
      <Text
        variant="caption"
        color="pile"
        numberOfLines={1}
        style={styles.emphasis}
      >
        {authorName}
      </Text>
      {excerpt}
    </Touchable>
  );
}

function BookCard({
  book,
  onLongPress,
}: {
  book: StoredBook;
  onLongPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const openBookPage = useOpenBookPage();
  return (
    <Touchable
      aria-label={`Open the page of ${book.title}`}
      onPress={() => openBookPage(book)}
      onLongPress={onLongPress}
      style={[styles.inset, styles.card]}
    >
      <Cover book={book} width={48} />
      <View style={styles.shrinking}>
        <Text variant="name" numberOfLines={3}>
          {book.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {book.authors.join(', ')}
        </Text>
      </View>
    </Touchable>
  );
}

interface FoldedBubbleProps {
  authorName: string;
  label: string;
  onPress: () => void;
}

/** Renders none of the message's text, for a screen reader either. */
export function FoldedBubble({
  authorName,
  label,
  onPress,
}: FoldedBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${authorName}: ${label}. Show`}
      onPress={onPress}
      style={[styles.bubble, styles.content, styles.folded]}
    >
      <Icon glyph={EyeOff} size={17} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.shrinking}>
        {label}
      </Text>
      <Text variant="label" color="pile">
        Show
      </Text>
    </Touchable>
  );
}

interface MessageBubbleProps extends Pick<
  TimelineRow,
  'message' | 'isOwn' | 'isFirstInGroup'
> {
  authorName: string;
  spoilerMark: string | null;
  quote: ReactNode;
  onOpenMenu: () => void;
}

function MessageBody({
  message: { body, book },
  isOwn,
  authorName,
  spoilerMark,
  onOpenMenu,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const color = isOwn ? 'background' : 'text';
  const text =
    body || (book ? 'Shared a book' : 'Shared a book that is no longer here');
  const parts = splitLinks(text);

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast({ message: "That link couldn't be opened." }),
    );
  }

  const content = (
    <>
      {spoilerMark && (
        <Text
          variant="caption"
          color={isOwn ? 'background' : 'shelf'}
          style={styles.emphasis}
        >
          {spoilerMark}
        </Text>
      )}
      <Text
        variant={body ? 'body' : 'caption'}
        color={color}
        style={styles.body}
      >
        {parts.map((part, index) =>
          part.isLink ? (
            <Text
              key={index}
              role="link"
              color={color}
              onPress={() => openLink(part.text)}
              onLongPress={onOpenMenu}
              style={styles.link}
            >
              {part.text}
            </Text>
          ) : (
            part.text
          ),
        )}
      </Text>
    </>
  );
  const pressProps = { onPress: onOpenMenu, onLongPress: onOpenMenu };
  const buttonProps = {
    ...pressProps,
    'aria-label': `${authorName}: ${text}`,
    accessibilityHint: 'Opens the options for this message',
  };
  if (!parts.some(({ isLink }) => isLink)) {
    return (
      <Touchable {...buttonProps} style={styles.content}>
        {content}
      </Touchable>
    );
  }
  // A screen reader cannot reach a link inside a button, so the button lies behind.
  return (
    <View>
      <Touchable {...buttonProps} style={StyleSheet.absoluteFill} />
      <GuardedPressable
        {...pressProps}
        accessible={false}
        tabIndex={-1}
        style={styles.content}
      >
        {content}
      </GuardedPressable>
    </View>
  );
}

export function MessageBubble(props: MessageBubbleProps): ReactNode {
  const { message, isOwn, isFirstInGroup, quote, onOpenMenu } = props;
  const styles = useStyles();
  const sideStyle = isOwn ? styles.own : styles.received;
  const joinedStyle = isOwn ? styles.ownJoined : styles.receivedJoined;
  return (
    <View style={[styles.bubble, sideStyle, !isFirstInGroup && joinedStyle]}>
      {quote}
      {message.book && (
        <BookCard book={message.book} onLongPress={onOpenMenu} />
      )}
      <MessageBody {...props} />
    </View>
  );
}
