import type { Book } from '@book-lovers/core/books/book';
import type {
  Opinion,
  PublicState,
} from '@book-lovers/core/discovery/book-page';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../ui/controls/avatar';
import { Text } from '../ui/controls/text';
import { Touchable } from '../ui/controls/touchable';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../ui/theme';
import { LongText, TextFold } from './folded-text';
import { Stars } from './stars';

const STATE_LABELS: Record<PublicState, string> = {
  pile: 'Wants to read it',
  reading: 'Reading it now',
  shelf: 'Has read it',
};

const useStyles = createStylesHook((colors) => ({
  row: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  name: { flex: 1 },
}));

interface OpinionRowProps {
  book: Book;
  opinion: Opinion;
  actions?: ReactNode;
  /** Called before the author's wheel opens, to close a sheet over it. */
  onNavigate?: () => void;
}

/** Another member's stars, note and review. */
export function OpinionRow({
  book,
  opinion,
  actions,
  onNavigate,
}: OpinionRowProps): ReactNode {
  const { member, state, rating, note, review, isReviewSpoiler } = opinion;
  const styles = useStyles();
  const navigation = useNavigation();

  function openWheel(): void {
    onNavigate?.();
    navigation.navigate('MemberWheel', { memberId: member.id });
  }

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Touchable
          accessibilityHint="Opens their wheel"
          onPress={openWheel}
          style={styles.author}
        >
          <Avatar member={member} size={40} />
          <View style={styles.name}>
            <Text variant="name" numberOfLines={2}>
              {member.displayName}
            </Text>
            {rating === null ? (
              <Text variant="caption" color="textMuted">
                {STATE_LABELS[state]}
              </Text>
            ) : (
              <Stars rating={rating} />
            )}
          </View>
        </Touchable>
        {actions}
      </View>
      {note !== null && (
        <TextFold book={book} text={note}>
          <LongText variant="quote" text={note} />
        </TextFold>
      )}
      {review !== null && (
        <TextFold book={book} text={review} isSpoiler={isReviewSpoiler}>
          <LongText variant="prose" text={review} />
        </TextFold>
      )}
    </View>
  );
}
