import type { StoredBook } from '@book-lovers/core/books/book';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { useBookMatches } from '../../../state/catalogue/use-book-matches';
import { Text } from '../../../ui/controls/text';
import { SearchField } from '../../../ui/forms/search-field';
import { Sheet } from '../../../ui/overlays/sheet';

const MAX_ROW_COUNT = 20;

interface BookPickerSheetProps {
  title: string;
  entries: WheelEntry[];
  emptyMessage: string;
  onPick: (book: StoredBook) => void;
  onClose: () => void;
}

function getEntryBook(entry: WheelEntry): WheelEntry['book'] {
  return entry.book;
}

/** Returns the books of `entries` that match `text` and have reached the server. */
export function useStoredBookMatches(
  entries: WheelEntry[],
  text: string,
): StoredBook[] {
  return useBookMatches(entries, text, getEntryBook)
    .map(getEntryBook)
    .filter((book): book is StoredBook => book.id !== null);
}

export function BookPickerSheet({
  title,
  entries,
  emptyMessage,
  onPick,
  onClose,
}: BookPickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const books = useStoredBookMatches(entries, searchText);
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField
        label="Search your books"
        value={searchText}
        onChangeText={setSearchText}
      />
      {books.length === 0 && <Text color="textMuted">{emptyMessage}</Text>}
      <View>
        {books.slice(0, MAX_ROW_COUNT).map((book) => (
          <BookRow
            key={book.id}
            book={book}
            onPress={() => {
              onPick(book);
              onClose();
            }}
          />
        ))}
      </View>
      {books.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textMuted" align="center">
          Search to find the rest.
        </Text>
      )}
    </Sheet>
  );
}
