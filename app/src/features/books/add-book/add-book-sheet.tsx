import type { Book } from '@book-lovers/core/books/book';
import { REFUSALS } from '@book-lovers/core/wheel/change-result';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { BookSummary } from './book-summary';
import { EntryOptionsFields } from './entry-options-fields';
import { useAddForm, type AddFlowProps } from './use-add-form';

interface AddBookSheetProps extends AddFlowProps {
  book: Book;
  onClose: () => void;
  /** Offers "Not this book", for a book that was found by its ISBN. */
  onReject?: () => void;
  /** Replaces `onClose` as the action of "OK", for a book that the member has. */
  onConfirmOwned?: (book: Book) => void;
  /** Further rows after the entry's options. */
  children?: ReactNode;
}

export function AddBookSheet({
  book,
  onClose,
  onReject,
  onConfirmOwned,
  children,
  ...flowProps
}: AddBookSheetProps): ReactNode {
  const findEntry = useFindEntry();
  // Read once, so that the sheet does not change while it adds the book.
  const [isOwned] = useState(() => findEntry(book) !== undefined);
  const form = useAddForm(flowProps);

  const footer = (
    <>
      {form.refusal !== null && <Notice tone="error" message={form.refusal} />}
      {isOwned ? (
        <Button
          label="OK"
          onPress={onConfirmOwned ? () => onConfirmOwned(book) : onClose}
        />
      ) : (
        <Button
          label={form.submitLabel}
          isBusy={form.isSubmitting}
          onPress={() => form.submitBook(book)}
        />
      )}
      {onReject && (
        <Button
          label="Not this book"
          variant="plain"
          isCompact
          onPress={onReject}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={isOwned ? 'You have this one' : 'Add this book'}
      onClose={onClose}
      footer={footer}
    >
      <BookSummary book={book} />
      {isOwned ? (
        <Notice icon={Check} message={REFUSALS.alreadyOnWheel} />
      ) : (
        <>
          <EntryOptionsFields
            options={form.options}
            onChange={form.setOptions}
          />
          {children}
        </>
      )}
    </Sheet>
  );
}
