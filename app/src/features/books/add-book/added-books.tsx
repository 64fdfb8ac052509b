import type { Book } from '@book-lovers/core/books/book';
import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { useAnnouncement } from '../../../ui/use-announcement';

const MAX_ROW_COUNT = 5;

/** The count of the books added in one scanning run, and the latest of them. */
export function AddedBooks({ books }: { books: Book[] }): ReactNode {
  const heading = `${formatCount(books.length, 'book')} added`;
  useAnnouncement(heading);

  return (
    <View>
      <SectionHeading title={heading} color="pile" />
      {books.slice(0, MAX_ROW_COUNT).map((book, index) => (
        <BookRow key={books.length - index} book={book} />
      ))}
    </View>
  );
}
