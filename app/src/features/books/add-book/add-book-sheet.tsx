import type { Book } from '@book-lovers/core/books/book';
import { REFUSAL_MESSAGES } from '@book-lovers/core/wheel/refusals';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { BookSummary } from './book-summary';
import { EntryOptionsFields } from './entry-options-fields';
import { useAddForm, type AddFlowProps } from './use-add-form';

export interface AddBookSheetProps extends AddFlowProps {
  book: Book;
  onClose: () => void;
  /** Offers "Not this book", for a book that was found by its ISBN. */
  onReject?: () => void;
  /** Shown above the options, where the book may be the wrong one. */
  caution?: string;
  /** Makes the book's cover and title a link. */
  onOpenBookPage?: () => void;
  /** A further button, for a book that the member has. */
  renderOwnedAction?: (entry: WheelEntry) => ReactNode;
  /** Further rows after the entry's options. */
  children?: ReactNode;
}

export function AddBookSheet({
  book,
  onClose,
  onReject,
  caution,
  onOpenBookPage,
  renderOwnedAction,
  children,
  ...flowProps
}: AddBookSheetProps): ReactNode {
  const findEntry = useFindEntry();
  // Read once, so that the sheet does not change while it adds the book.
  const [ownedEntry] = useState(() => findEntry(book));
  const form = useAddForm(flowProps);

  const footer = (
    <>
      {form.refusal !== null && <Notice tone="error" message={form.refusal} />}
      {ownedEntry ? (
        <>
          <Button label="OK" onPress={onClose} />
          {renderOwnedAction?.(ownedEntry)}
        </>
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
      title={ownedEntry ? 'You have this one' : 'Add this book'}
      onClose={onClose}
      footer={footer}
    >
      <BookSummary book={book} onPress={onOpenBookPage} />
      {ownedEntry ? (
        <Notice icon={Check} message={REFUSAL_MESSAGES.alreadyOnWheel} />
      ) : (
        <>
          {caution !== undefined && <Notice message={caution} />}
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
