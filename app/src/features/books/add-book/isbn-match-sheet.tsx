import type { IsbnMatch } from '@book-lovers/core/books/book-query';
import type { ReactNode } from 'react';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { AddBookSheet, type AddBookSheetProps } from './add-book-sheet';

/** Why the member is asked which book an ISBN belongs to. */
export interface IsbnQuestion {
  reason: 'unknown' | 'failed' | 'rejected';
  /** What the chosen book is given. Null if a catalogue has it for another book. */
  isbn13: string | null;
}

interface IsbnMatchSheetProps extends Omit<AddBookSheetProps, 'onReject'> {
  book: IsbnMatch;
  onAskIsbn: (question: IsbnQuestion) => void;
}

/** Offers the book of an ISBN for confirmation. */
export function IsbnMatchSheet({
  book,
  onAskIsbn,
  ...sheetProps
}: IsbnMatchSheetProps): ReactNode {
  const findEntry = useFindEntry();
  const submitChange = useSubmitChange();

  function rejectBook(): void {
    const entry = findEntry(book);
    // The member's own entry is a vote for the wrong book until it loses the ISBN.
    if (entry && entry.book.isbn13 === book.isbn13) {
      void submitChange({
        type: 'editBook',
        entryId: entry.id,
        book: { ...entry.book, isbn13: null },
      });
    }
    onAskIsbn({
      reason: 'rejected',
      isbn13: book.isIsbnVerified ? null : book.isbn13,
    });
  }

  return (
    <AddBookSheet
      {...sheetProps}
      book={book}
      caution={
        book.isIsbnVerified
          ? undefined
          : 'Another member linked that ISBN to this book. Is it the one in your hand?'
      }
      onReject={rejectBook}
    />
  );
}
