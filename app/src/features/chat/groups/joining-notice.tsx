import type { Book } from '@book-lovers/core/books/book';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { Text } from '../../../ui/controls/text';
import { Notice } from '../../../ui/layout/notice';

export const PRIVATE_BOOK_WARNING =
  'This book is private. Everyone invited will see that you have it, and the group will see your progress and your stars. Nobody else will.';

interface BookHolding {
  hasEntry: boolean;
  /** The warning is on screen, so joining is the member's consent. */
  isPrivate: boolean;
}

/** How the member holds any edition of `book`, by their wheel or by `joinError`. */
export function useBookHolding(
  book: Book | undefined,
  joinError: { data?: { code: string } | null } | null,
): BookHolding {
  const findEntry = useFindEntry();
  const [refusedBookId, setRefusedBookId] = useState<Book['id']>(null);
  if (
    book &&
    joinError?.data?.code === 'CONFLICT' &&
    refusedBookId === null &&
    book.id !== null
  ) {
    setRefusedBookId(book.id);
  }
  const entry = book && findEntry(book);
  return {
    hasEntry: entry !== undefined,
    isPrivate: entry?.isPrivate === true || refusedBookId === book?.id,
  };
}

/** Says what starting or joining a group does to the member's entry for its book. */
export function JoiningNotice({ hasEntry, isPrivate }: BookHolding): ReactNode {
  if (isPrivate) {
    return <Notice icon={Lock} message={PRIVATE_BOOK_WARNING} />;
  }
  return (
    <Text variant="caption" color="textMuted" align="center">
      {hasEntry ? '' : 'The book goes on your pile. '}
      The group will see your progress.
    </Text>
  );
}
