import type { CoverBook } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cover } from '../../../ui/cover/cover';
import { createStylesHook } from '../../../ui/theme';

/** From front to back. Each cover shows its right half behind the previous one. */
const LAYERS = [
  { width: 52, position: { left: 0, zIndex: 3 } },
  { width: 46, position: { left: 28, zIndex: 2 } },
  { width: 40, position: { left: 52, zIndex: 1 } },
];

const useStyles = createStylesHook((colors) => ({
  stack: { width: 94, height: 78 },
  layer: {
    position: 'absolute',
    bottom: 0,
    borderRightWidth: 2,
    borderRightColor: colors.background,
  },
}));

/** Up to three overlapping covers, the first in front. */
export function CoverStack({ books }: { books: CoverBook[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {LAYERS.map(({ width, position }, index) => {
        const book = books[index];
        return (
          book && (
            <View key={position.zIndex} style={[styles.layer, position]}>
              <Cover book={book} width={width} />
            </View>
          )
        );
      })}
    </View>
  );
}
