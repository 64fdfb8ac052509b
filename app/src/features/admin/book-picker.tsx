import type { BookSummary } from '@book-lovers/core/books/book-summary';
import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { SearchField } from '../../ui/forms/search-field';
import { Text } from '../../ui/controls/text';
import { SPACING } from '../../ui/theme';
import { useDebouncedValue } from '../../ui/forms/use-debounced-value';
import { QueryFallback } from '../../components/query-fallback';
import { useTRPCClient } from '../../state/connection/trpc';
import { BookSummaryRow } from './book-summary-row';

const SEARCH_DELAY_MS = 250;

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });

interface BookPickerProps {
  label: string;
  summary: BookSummary | null;
  excludedBookId?: string;
  onChange: (summary: BookSummary | null) => void;
}

type BookSearchProps = Omit<BookPickerProps, 'summary'>;

function SearchResults({
  searchText,
  excludedBookId,
  onChange,
}: BookSearchProps & { searchText: string }): ReactNode {
  const api = useTRPCClient();
  const query = useQuery({
    queryKey: ['searchBookSummaries', searchText],
    async queryFn() {
      const books = await api.catalogue.searchBooks.query({
        query: searchText,
      });
      const bookIds = books.map(({ id }) => id);
      const summaries = await api.books.listBookSummaries.query({ bookIds });
      return summaries.sort(
        (a, b) => bookIds.indexOf(a.book.id) - bookIds.indexOf(b.book.id),
      );
    },
  });
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const summaries = query.data.filter(({ book }) => book.id !== excludedBookId);
  if (summaries.length === 0) {
    return <Text color="textMuted">No book matches. Try fewer words.</Text>;
  }
  return summaries.map((summary) => (
    <BookSummaryRow
      key={summary.book.id}
      summary={summary}
      onPress={() => onChange(summary)}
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
  summary,
  ...searchProps
}: BookPickerProps): ReactNode {
  const { label, onChange } = searchProps;
  return (
    <View role="group" aria-label={label} style={styles.picker}>
      <Text variant="label">{label}</Text>
      {summary ? (
        <BookSummaryRow
          summary={summary}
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
