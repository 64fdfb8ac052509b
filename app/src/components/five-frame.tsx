import type { Book } from '@book-lovers/core/books/book';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/controls/icon';
import { Cover, COVER_ASPECT_RATIO } from '../ui/cover/cover';
import { createStylesHook, SPACING } from '../ui/theme';

const FRAME_BORDER = 2;
const FRAME_PADDING = 3;

const useStyles = createStylesHook((colors) => ({
  frame: {
    marginBottom: SPACING.sm,
    padding: FRAME_PADDING,
    borderWidth: FRAME_BORDER,
    borderColor: colors.gold,
    borderRadius: 5,
    backgroundColor: colors.surface,
  },
  emptyFrame: { borderStyle: 'dashed' },
  placeholder: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

interface FiveFrameProps {
  book: Book | undefined;
  width: number;
}

/** A gold frame around a cover, or a dashed one for an empty slot. */
export function FiveFrame({ book, width }: FiveFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width }, !book && styles.emptyFrame]}>
      {book ? (
        <Cover book={book} width={width - 2 * (FRAME_BORDER + FRAME_PADDING)} />
      ) : (
        <View style={styles.placeholder}>
          <Icon glyph={Plus} size={26} color="gold" />
        </View>
      )}
    </View>
  );
}
