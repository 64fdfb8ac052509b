import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getBookKey } from '../../../data/catalogue/catalogue';
import { Text } from '../../../ui/controls/text';
import { ResultRow } from './book-list';

interface SimilarBooksProps {
  typedBook: Book;
  books: Book[];
  onSelect: (book: Book) => void;
}

export function SimilarBooks({
  typedBook,
  books,
  onSelect,
}: SimilarBooksProps): ReactNode {
  return (
    <View>
      <Text color="textMuted">
        You typed “{typedBook.title}” by {typedBook.authors.join(', ')}. If it’s
        here, tap it to add it and meet its readers.
      </Text>
      {books.map((book) => (
        <ResultRow
          key={getBookKey(book)}
          book={book}
          onPress={() => onSelect(book)}
        />
      ))}
    </View>
  );
}
