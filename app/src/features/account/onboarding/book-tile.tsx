import type { Book } from '@book-lovers/core/books/book';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cover } from '../../../ui/cover/cover';
import { Icon } from '../../../ui/controls/icon';
import { createStylesHook, RADIUS } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';

const MARGIN = 2;
const BORDER_WIDTH = 2;
const PADDING = 2;

const useStyles = createStylesHook((colors) => ({
  tile: {
    margin: MARGIN,
    padding: PADDING,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: 6,
  },
  selected: { borderColor: colors.shelf },
  badge: {
    position: 'absolute',
    bottom: -4,
    right: -4,
    padding: 4,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shelf,
  },
}));

interface BookTileProps {
  book: Book;
  /** Includes the tile's margin. */
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function BookTile({
  book,
  width,
  isSelected,
  onPress,
}: BookTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[book.title, ...book.authors].join(', ')}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Cover
        book={book}
        width={width - 2 * (MARGIN + BORDER_WIDTH + PADDING)}
      />
      {isSelected && (
        <View style={styles.badge}>
          <Icon glyph={Check} size={18} color="background" />
        </View>
      )}
    </Touchable>
  );
}
