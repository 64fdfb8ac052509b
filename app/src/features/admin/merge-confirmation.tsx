import type {
  BookSummary,
  DuplicatePair,
} from '@book-lovers/core/books/book-summary';
import { joinTitle } from '@book-lovers/core/books/matching/title-wording';
import type { ReactNode } from 'react';
import { LONG_RUNNING_CALL } from '../../data/api/api-client';
import { ConfirmActionSheet } from '../people/safety/confirm-action-sheet';
import { formatDistinction } from './book-summary-row';

interface MergeConfirmationProps extends DuplicatePair {
  onClose: () => void;
  onSuccess?: () => void;
}

function describeBook(summary: BookSummary): string {
  const { book } = summary;
  const byline =
    book.authors.length > 0 ? ` by ${book.authors.join(', ')}` : '';
  return `“${joinTitle(book)}”${byline}\n${formatDistinction(summary)}`;
}

export function MergeConfirmation({
  source,
  target,
  ...sheetProps
}: MergeConfirmationProps): ReactNode {
  return (
    <ConfirmActionSheet
      {...sheetProps}
      action={{
        title: 'Merge these books?',
        message: [
          `Goes: ${describeBook(source)}`,
          `Stays: ${describeBook(target)}`,
          "Their readers and rooms become one. Members keep their own titles and notes. This can't be undone.",
        ].join('\n\n'),
        confirmLabel: 'Merge',
        successMessage: 'The books are merged.',
        sendRequest: (api) =>
          api.moderation.mergeBooks.mutate(
            { sourceBookId: source.book.id, targetBookId: target.book.id },
            LONG_RUNNING_CALL,
          ),
      }}
    />
  );
}
