import type { Book } from '@book-lovers/core/books/book';
import { FIVE_SLOT_COUNT } from '@book-lovers/core/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cover, COVER_ASPECT_RATIO } from '../../../ui/cover/cover';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { useContentWidth } from '../../../ui/layout/use-content-width';

const COVER_WIDTH_RATIO = 0.19;
const TILT_DEGREES = 9;
/** Distances from the middle frame, in the order in which books fill them. */
const FRAME_OFFSETS = [0, -1, 1, -2, 2];

const useStyles = createStylesHook((colors) => ({
  frames: { alignItems: 'center', marginTop: SPACING.xxl },
  frame: {
    position: 'absolute',
    boxSizing: 'content-box',
    padding: 2,
    borderWidth: 2,
    borderColor: colors.gold,
    borderRadius: 4,
    backgroundColor: colors.surface,
    transformOrigin: '50% 340%',
  },
}));

/** An illustration of the five: a fan of gold frames, filled from the middle. */
export function FramedCovers({ books }: { books: Book[] }): ReactNode {
  const styles = useStyles();
  const width = useContentWidth() * COVER_WIDTH_RATIO;
  const height = width / COVER_ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.frames, { height: height + SPACING.xxl }]}>
      {FRAME_OFFSETS.map((offset, index) => {
        const book = books[index];
        const transform = [{ rotate: `${offset * TILT_DEGREES}deg` }];
        return (
          <View
            key={offset}
            style={[
              styles.frame,
              { width, height, transform, zIndex: FIVE_SLOT_COUNT - index },
            ]}
          >
            {book && <Cover book={book} width={width} />}
          </View>
        );
      })}
    </View>
  );
}
