import type { Book } from '@book-lovers/core/books/book';
import { containsSlur } from '@book-lovers/core/text/word-filter';
import { getSpoilerProgress } from '@book-lovers/core/wheel/progress';
import { MAX_PROGRESS } from '@book-lovers/core/wheel/wheel-entry';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFindEntry } from '../state/wheel/use-wheel';
import { Button } from '../ui/controls/button';
import { Icon } from '../ui/controls/icon';
import { Text } from '../ui/controls/text';
import { Touchable } from '../ui/controls/touchable';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../ui/theme';

const COLLAPSED_LINE_COUNT = 5;
/** Longer than COLLAPSED_LINE_COUNT lines at the widest layout. */
const MAX_SHORT_TEXT_LENGTH = 360;

const useStyles = createStylesHook((colors) => ({
  fold: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  foldLabel: { flex: 1 },
  text: { fontSize: 16, lineHeight: 24 },
  toggle: { alignSelf: 'flex-start', marginLeft: -SPACING.sm },
}));

interface LongTextProps {
  text: string;
  variant: 'prose' | 'quote';
}

/** A text that starts collapsed if it is long. */
export function LongText({ text, variant }: LongTextProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_SHORT_TEXT_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text
        variant={variant}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Show all'}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

interface TextFoldProps {
  book: Book;
  /** Another member's note or review, which the children display. */
  text: string;
  isSpoiler?: boolean;
  children: ReactNode;
}

/** Hides a slur, or a spoiler of a book that the member has not finished, until a tap. */
export function TextFold({
  book,
  text,
  isSpoiler = false,
  children,
}: TextFoldProps): ReactNode {
  const styles = useStyles();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const entry = useFindEntry()(book);
  const hasFinished = entry && getSpoilerProgress(entry) === MAX_PROGRESS;
  const hasSlur = useMemo(
    () => containsSlur(text, book.title),
    [text, book.title],
  );

  if (isUnfolded || !(hasSlur || (isSpoiler && !hasFinished))) {
    return children;
  }
  const causes = [isSpoiler && 'spoilers', hasSlur && 'offensive language'];
  return (
    <Touchable onPress={() => setIsUnfolded(true)} style={styles.fold}>
      <Icon glyph={EyeOff} size={18} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.foldLabel}>
        Contains {causes.filter(Boolean).join(' and ')}. Tap to show.
      </Text>
    </Touchable>
  );
}
