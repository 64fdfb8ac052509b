import type { Book } from '@book-lovers/core/books/book';
import { REFUSAL_MESSAGES } from '@book-lovers/core/wheel/refusals';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { getBookKey } from '../../../data/catalogue/catalogue';
import { BookRow } from '../../../components/book-row';
import { Icon } from '../../../ui/controls/icon';
import { Text } from '../../../ui/controls/text';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { formatYear } from './format-year';

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});

interface BookListProps {
  books: Book[];
  /** Changing it scrolls the list back to the top. */
  scrollResetKey?: string;
  header?: ReactElement;
  footer?: ReactElement;
  onSelect: (book: Book) => void;
}

export function BookList({
  books,
  scrollResetKey,
  header,
  footer,
  onSelect,
}: BookListProps): ReactNode {
  const listRef = useRef<FlatList<Book>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={books}
      keyExtractor={getBookKey}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: book }) => (
        <ResultRow book={book} onPress={() => onSelect(book)} />
      )}
    />
  );
}

interface ResultRowProps {
  book: Book;
  onPress: () => void;
}

export function ResultRow({ book, onPress }: ResultRowProps): ReactNode {
  const isOwned = useFindEntry()(book) !== undefined;
  return (
    <BookRow
      book={book}
      detail={book.year === null ? null : formatYear(book.year)}
      trailing={
        <Icon
          glyph={isOwned ? Check : Plus}
          color={isOwned ? 'pile' : 'textMuted'}
        />
      }
      onPress={onPress}
    >
      {isOwned && (
        <Text variant="caption" color="pile">
          {REFUSAL_MESSAGES.alreadyOnWheel}
        </Text>
      )}
    </BookRow>
  );
}
