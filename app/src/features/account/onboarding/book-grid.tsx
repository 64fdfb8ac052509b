import type { Book } from '@book-lovers/core/books/book';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useContentWidth } from '../../../ui/layout/use-content-width';
import { LIST_WINDOW_SIZE, SPACING } from '../../../ui/theme';
import { BookTile } from './book-tile';

const GRID_PADDING = 14;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING, paddingBottom: SPACING.lg },
  row: { alignSelf: 'center' },
});

interface GridItem {
  key: string;
  book: Book;
  isSelected: boolean;
  onPress: () => void;
}

interface BookGridProps {
  items: GridItem[];
  columnCount: number;
  header: ReactElement;
}

export function BookGrid({
  items,
  columnCount,
  header,
}: BookGridProps): ReactNode {
  const rowWidth = useContentWidth() - 2 * GRID_PADDING;
  return (
    <FlatList
      data={items}
      numColumns={columnCount}
      initialNumToRender={5}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={styles.grid}
      columnWrapperStyle={[styles.row, { width: rowWidth }]}
      ListHeaderComponent={header}
      renderItem={({ item: { book, isSelected, onPress } }) => (
        <BookTile
          book={book}
          width={rowWidth / columnCount}
          isSelected={isSelected}
          onPress={onPress}
        />
      )}
    />
  );
}
