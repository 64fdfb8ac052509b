import { isbnLookupSchema } from '@book-lovers/core/books/book-query';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { BookRow } from '../../components/book-row';
import { Button } from '../../ui/controls/button';
import { FormField } from '../../ui/forms/form-field';
import { Notice } from '../../ui/layout/notice';
import { Text } from '../../ui/controls/text';
import { QueryFallback } from '../../components/query-fallback';
import { useTRPC } from '../../state/connection/trpc';
import { ConfirmActionSheet } from '../people/safety/confirm-action-sheet';

function IsbnLookupResult({ isbn13 }: { isbn13: string }): ReactNode {
  const trpc = useTRPC();
  const query = useQuery(
    trpc.catalogue.findBookByIsbn.queryOptions({ isbn13 }),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const book = query.data;

  if (book === undefined) {
    return <QueryFallback query={query} />;
  }
  if (book === null) {
    return <Notice message={`No book has the ISBN ${isbn13}.`} />;
  }
  return (
    <>
      <BookRow book={book} detail={isbn13} />
      <Button
        label="Detach from this book"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmActionSheet
          action={{
            title: 'Detach this ISBN?',
            message: `${isbn13} will no longer find “${book.title}”, whoever adds it again. Only a phone that is offline may still offer it from the app's built-in list. Nobody's wheel changes.`,
            confirmLabel: 'Detach',
            successMessage: 'The ISBN is detached.',
            sendRequest: (api) => api.moderation.detachIsbn.mutate({ isbn13 }),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DetachIsbnForm(): ReactNode {
  const [isbn13, setIsbn13] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(isbnLookupSchema),
    defaultValues: { isbn13: '' },
  });
  const submitIsbn = handleSubmit((form) => setIsbn13(form.isbn13));

  return (
    <>
      <Text color="textMuted">
        When a scan or an import finds the wrong book, detach the ISBN from it.
      </Text>
      <FormField
        control={control}
        name="isbn13"
        label="ISBN"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => void submitIsbn()}
      />
      <Button label="Find the book" onPress={() => void submitIsbn()} />
      {isbn13 !== null && <IsbnLookupResult isbn13={isbn13} />}
    </>
  );
}
