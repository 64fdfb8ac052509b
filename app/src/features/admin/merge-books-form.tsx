import type { BookSummary } from '@book-lovers/core/books/book-summary';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/controls/text';
import { BookPicker } from './book-picker';
import { MergeConfirmation } from './merge-confirmation';
import { MergeSuggestions } from './merge-suggestions';

export function MergeBooksForm(): ReactNode {
  const [source, setSource] = useState<BookSummary | null>(null);
  const [target, setTarget] = useState<BookSummary | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function clearBooks(): void {
    setSource(null);
    setTarget(null);
  }

  return (
    <>
      <Text color="textMuted">
        When one book is listed twice, its readers can't find each other.
        Merging keeps their reads, notes and room messages.
      </Text>
      <BookPicker
        label="The duplicate"
        summary={source}
        excludedBookId={target?.book.id}
        onChange={setSource}
      />
      <BookPicker
        label="The book to keep"
        summary={target}
        excludedBookId={source?.book.id}
        onChange={setTarget}
      />
      <Button
        label="Merge books"
        isDisabled={!source || !target}
        onPress={() => setIsConfirming(true)}
      />
      <MergeSuggestions />
      {isConfirming && source && target && (
        <MergeConfirmation
          source={source}
          target={target}
          onSuccess={clearBooks}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
