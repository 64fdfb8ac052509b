import type { StoredBook } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../../ui/cover/cover';

/** From front to back. Each cover shows its right edge behind the previous one. */
const LAYERS = [
  { width: 52, left: 0, zIndex: 3 },
  { width: 46, left: 27, zIndex: 2 },
  { width: 40, left: 52, zIndex: 1 },
];

const styles = StyleSheet.create({
  stack: { width: 92, height: 78 },
  layer: { position: 'absolute', bottom: 0 },
});

/** Up to three overlapping covers, the first in front. */
export function CoverStack({ books }: { books: StoredBook[] }): ReactNode {
  return (
    <View aria-hidden style={styles.stack}>
      {LAYERS.map((layer, index) => {
        const book = books[index];
        return (
          <View key={layer.zIndex} style={[styles.layer, layer]}>
            {book && <Cover book={book} width={layer.width} />}
          </View>
        );
      })}
    </View>
  );
}
