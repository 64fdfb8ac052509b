import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { usePopularBooks } from '../../../state/catalogue/use-popular-books';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { SuggestionStrip } from '../suggestions/suggestion-strip';
import { BookList } from './book-list';

const SUGGESTION_COUNT = 12;

interface SuggestionsProps {
  header: ReactNode;
  onSelect: (book: Book) => void;
}

/** The member's own suggestions, then popular books that the member does not have yet. */
export function Suggestions({ header, onSelect }: SuggestionsProps): ReactNode {
  const { data: popularBooks = [] } = usePopularBooks();
  const findEntry = useFindEntry();
  const books = popularBooks
    .filter((book) => !findEntry(book))
    .slice(0, SUGGESTION_COUNT);

  return (
    <BookList
      books={books}
      onSelect={onSelect}
      header={
        <>
          {header}
          <SuggestionStrip />
          {books.length > 0 && <SectionHeading title="Popular books" />}
        </>
      }
    />
  );
}
