import type { Book } from '@book-lovers/core/books/book';
import { formatCount } from '@book-lovers/core/text/format-count';
import { useMutation } from '@tanstack/react-query';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getBookKey } from '../../../data/catalogue/catalogue';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { StepHeading } from '../../../ui/layout/step-heading';
import { LIST_WINDOW_SIZE, SPACING } from '../../../ui/theme';
import { useAndroidBack } from '../../../ui/overlays/use-android-back';
import { useContentWidth } from '../../../ui/layout/use-content-width';
import { usePopularBooks } from '../../../state/catalogue/use-popular-books';
import { QueryFallback } from '../../../components/query-fallback';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { BookTile } from './book-tile';

const COLUMN_COUNT = 3;
const GRID_PADDING = 14;

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
  grid: { paddingHorizontal: GRID_PADDING },
  row: { alignSelf: 'center' },
});

interface ReadBooksStepProps {
  selectedBooks: Book[];
  onChangeSelection: (books: Book[]) => void;
  onAdded: () => void;
  onBack: () => void;
  onSkip: () => void;
}

export function ReadBooksStep({
  selectedBooks,
  onChangeSelection,
  onAdded,
  onBack,
  onSkip,
}: ReadBooksStepProps): ReactNode {
  const popularBooks = usePopularBooks();
  const findEntry = useFindEntry();
  const { addBook } = useWheelActions();
  const tileWidth = (useContentWidth() - 2 * GRID_PADDING) / COLUMN_COUNT;
  const addition = useMutation({
    mutationFn: shelveSelectedBooks,
    onSuccess: onAdded,
  });
  useAndroidBack(onBack);

  async function shelveSelectedBooks(): Promise<void> {
    // A retry skips the books that the failed attempt added.
    for (const book of selectedBooks.filter((book) => !findEntry(book))) {
      const { refusal } = await addBook({ book, state: 'shelf' });
      if (refusal !== null) {
        throw new Error(refusal);
      }
    }
  }

  function isSelected(book: Book): boolean {
    return selectedBooks.some(
      (other) => getBookKey(other) === getBookKey(book),
    );
  }

  function toggleBook(book: Book): void {
    onChangeSelection(
      isSelected(book)
        ? selectedBooks.filter(
            (other) => getBookKey(other) !== getBookKey(book),
          )
        : [...selectedBooks, book],
    );
  }

  const footer = (
    <>
      {addition.error && (
        <Notice tone="error" message={addition.error.message} />
      )}
      <Button
        label={
          selectedBooks.length === 0
            ? 'Add to my shelf'
            : `Add ${formatCount(selectedBooks.length, 'book')} to my shelf`
        }
        isDisabled={selectedBooks.length === 0}
        isBusy={addition.isPending}
        onPress={addition.mutate}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.toolbar}>
        <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
        <Button label="Skip" variant="plain" isCompact onPress={onSkip} />
      </View>
      {popularBooks.data ? (
        <FlatList
          data={popularBooks.data.filter(
            (book) => isSelected(book) || !findEntry(book),
          )}
          keyExtractor={getBookKey}
          numColumns={COLUMN_COUNT}
          initialNumToRender={5}
          windowSize={LIST_WINDOW_SIZE}
          contentContainerStyle={styles.grid}
          columnWrapperStyle={[styles.row, { width: COLUMN_COUNT * tileWidth }]}
          ListHeaderComponent={
            <StepHeading
              align="center"
              title="Tap the ones you've read"
              message="They go on your shelf, where other members can see them."
            />
          }
          renderItem={({ item: book }) => (
            <BookTile
              book={book}
              width={tileWidth}
              isSelected={isSelected(book)}
              onPress={() => toggleBook(book)}
            />
          )}
        />
      ) : (
        <QueryFallback query={popularBooks} />
      )}
    </Screen>
  );
}
