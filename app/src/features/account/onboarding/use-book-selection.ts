import type { Book } from '@book-lovers/core/books/book';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getBookKey } from '../../../data/catalogue/catalogue';
import { useDevices } from '../../../devices/devices-context';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useFindEntry } from '../../../state/wheel/use-wheel';

export interface BookSelection {
  bookCount: number;
  isSaving: boolean;
  isSelected: (book: Book) => boolean;
  toggleBook: (book: Book) => void;
  /** Shelves the selected books, and calls `onSaved` if none was refused. */
  saveBooks: (onSaved: () => void) => void;
}

/** The books that a new member has ticked, across the steps of onboarding. */
export function useBookSelection(): BookSelection {
  const [books, setBooks] = useState<Book[]>([]);
  const { createUuid } = useDevices();
  const findEntry = useFindEntry();
  const submitChange = useSubmitChange();

  async function shelveBooks(onSaved: () => void): Promise<void> {
    // A retry skips the books that the failed attempt added.
    for (const book of books.filter((book) => !findEntry(book))) {
      const entryId = createUuid();
      if (
        !(await submitChange({
          type: 'addBook',
          entryId,
          book,
          state: 'shelf',
        }))
      ) {
        return;
      }
    }
    setBooks([]);
    onSaved();
  }

  function listOtherBooks(book: Book): Book[] {
    return books.filter((other) => getBookKey(other) !== getBookKey(book));
  }

  function isSelected(book: Book): boolean {
    return listOtherBooks(book).length < books.length;
  }

  const mutation = useMutation({ mutationFn: shelveBooks });
  return {
    bookCount: books.length,
    isSaving: mutation.isPending,
    isSelected,
    toggleBook: (book) =>
      setBooks(isSelected(book) ? listOtherBooks(book) : [...books, book]),
    saveBooks: mutation.mutate,
  };
}
