import type { StoredBook } from '@book-lovers/core/books/book';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/controls/text';
import { ConfirmActionSheet } from '../people/safety/confirm-action-sheet';
import { createMergeAction } from './admin-actions';
import { BookPicker } from './book-picker';

export function MergeBooksForm(): ReactNode {
  const [source, setSource] = useState<StoredBook | null>(null);
  const [target, setTarget] = useState<StoredBook | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const action = source && target && createMergeAction(source, target);

  function clearBooks(): void {
    setSource(null);
    setTarget(null);
  }

  return (
    <>
      <Text color="textMuted">
        When one book is listed twice, its readers can't find each other.
        Merging keeps their notes, fives and room messages.
      </Text>
      <BookPicker
        label="The duplicate"
        book={source}
        excludedBookId={target?.id}
        onChange={setSource}
      />
      <BookPicker
        label="The book to keep"
        book={target}
        excludedBookId={source?.id}
        onChange={setTarget}
      />
      <Button
        label="Merge books"
        isDisabled={!action}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && action && (
        <ConfirmActionSheet
          action={action}
          onSuccess={clearBooks}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
