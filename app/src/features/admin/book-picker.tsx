import type { StoredBook } from '@book-lovers/core/books/book';
import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookRow } from '../../components/book-row';
import { IconButton } from '../../ui/controls/icon-button';
import { SearchField } from '../../ui/forms/search-field';
import { Text } from '../../ui/controls/text';
import { SPACING } from '../../ui/theme';
import { useDebouncedValue } from '../../ui/forms/use-debounced-value';
import { QueryFallback } from '../../components/query-fallback';
import { useTRPC } from '../../state/connection/trpc';

const SEARCH_DELAY_MS = 250;

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });

interface BookPickerProps {
  label: string;
  book: StoredBook | null;
  excludedBookId?: string;
  onChange: (book: StoredBook | null) => void;
}

type BookSearchProps = Omit<BookPickerProps, 'book'>;

/** Duplicates often have the same title, so rows show what tells them apart. */
function formatIdentifiers({ year, isbn13, workKey }: StoredBook): string {
  const origin = workKey ? 'from the catalogue' : null;
  return [year, isbn13, origin].filter(Boolean).join(' · ');
}

function SearchResults({
  searchText,
  excludedBookId,
  onChange,
}: BookSearchProps & { searchText: string }): ReactNode {
  const trpc = useTRPC();
  const query = useQuery(
    trpc.catalogue.searchBooks.queryOptions({ query: searchText }),
  );
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const books = query.data.filter((book) => book.id !== excludedBookId);
  if (books.length === 0) {
    return <Text color="textMuted">No book matches. Try fewer words.</Text>;
  }
  return books.map((book) => (
    <BookRow
      key={book.id}
      book={book}
      detail={formatIdentifiers(book)}
      onPress={() => onChange(book)}
    />
  ));
}

function BookSearch(props: BookSearchProps): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <SearchField
        label={props.label}
        placeholder="Title or author"
        value={text}
        onChangeText={setText}
      />
      {searchText !== '' && (
        <SearchResults {...props} searchText={searchText} />
      )}
    </>
  );
}

/** A search of the server's books, replaced by the book once one is chosen. */
export function BookPicker({
  book,
  ...searchProps
}: BookPickerProps): ReactNode {
  const { label, onChange } = searchProps;
  return (
    <View role="group" aria-label={label} style={styles.picker}>
      <Text variant="label">{label}</Text>
      {book ? (
        <BookRow
          book={book}
          detail={formatIdentifiers(book)}
          trailing={
            <IconButton
              label="Choose another book"
              icon={X}
              color="textMuted"
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <BookSearch {...searchProps} />
      )}
    </View>
  );
}
