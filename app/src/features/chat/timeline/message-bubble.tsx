import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import type { TimelineRow } from '../../../data/chat/timeline-rows';
import { Icon } from '../../../ui/controls/icon';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';
import { formatSpoilerMark } from './spoiler-labels';

const CORNER_RADIUS = 20;
const JOINED_CORNER_RADIUS = 6;

const useStyles = createStylesHook((colors) => ({
  bubble: {
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS,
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
  foldedLabel: { flexShrink: 1 },
  // Right-to-left text aligns to the right.
  body: { textAlign: 'auto' },
  spoilerMark: { fontWeight: '600' },
}));

interface MessageBubbleProps extends Pick<
  TimelineRow,
  'message' | 'isOwn' | 'isFirstInGroup'
> {
  authorName: string;
  /** A folded bubble renders none of its text, for a screen reader either. */
  isFolded: boolean;
  onPress: () => void;
}

export function MessageBubble({
  message: { body, spoilerLevel },
  isOwn,
  isFirstInGroup,
  authorName,
  isFolded,
  onPress,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const spoilerMark = spoilerLevel > 0 ? formatSpoilerMark(spoilerLevel) : null;

  if (isFolded) {
    return (
      <Touchable
        aria-label={`${authorName}: ${spoilerMark}. Show`}
        onPress={onPress}
        style={[styles.bubble, styles.folded]}
      >
        <Icon glyph={EyeOff} size={17} color="textMuted" />
        <Text variant="caption" color="textMuted" style={styles.foldedLabel}>
          {spoilerMark}
        </Text>
        <Text variant="label" color="pile">
          Show
        </Text>
      </Touchable>
    );
  }

  const sideStyle = isOwn ? styles.own : styles.received;
  const joinedStyle = isOwn ? styles.ownJoined : styles.receivedJoined;
  return (
    <Touchable
      aria-label={`${authorName}: ${body}`}
      accessibilityHint="Opens the options for this message"
      onPress={onPress}
      onLongPress={onPress}
      style={[styles.bubble, sideStyle, !isFirstInGroup && joinedStyle]}
    >
      {spoilerMark && (
        <Text
          variant="caption"
          color={isOwn ? 'background' : 'shelf'}
          style={styles.spoilerMark}
        >
          {spoilerMark}
        </Text>
      )}
      <Text color={isOwn ? 'background' : 'text'} style={styles.body}>
        {body}
      </Text>
    </Touchable>
  );
}
