import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Cover } from '../../../../ui/cover/cover';
import { SPACING } from '../../../../ui/theme';

const MAX_COVER_COUNT = 5;
const COVER_WIDTH = 84;
const ANGLE_STEP_DEGREES = 8;
const ARC_DEPTH = 5;

const styles = StyleSheet.create({
  fan: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: SPACING.xl,
  },
  cover: { marginHorizontal: -21 },
});

/** `offset` is a cover's distance from the middle of the fan, in covers. */
function getCoverStyle(offset: number): ViewStyle {
  return {
    zIndex: MAX_COVER_COUNT - Math.ceil(Math.abs(offset)),
    transform: [
      { translateY: offset * offset * ARC_DEPTH },
      { rotate: `${offset * ANGLE_STEP_DEGREES}deg` },
    ],
  };
}

/** The first few covers of `books`, overlapping in an arc. */
export function CoverFan({ books }: { books: Book[] }): ReactNode {
  const shownBooks = books.slice(0, MAX_COVER_COUNT);
  const middleIndex = (shownBooks.length - 1) / 2;
  return (
    <View style={styles.fan}>
      {shownBooks.map((book, index) => (
        <View
          key={book.id}
          style={[styles.cover, getCoverStyle(index - middleIndex)]}
        >
          <Cover book={book} width={COVER_WIDTH} />
        </View>
      ))}
    </View>
  );
}
