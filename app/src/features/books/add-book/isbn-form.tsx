import { isbnLookupSchema } from '@book-lovers/core/books/book-query';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';

interface IsbnFormProps {
  isBusy: boolean;
  onSubmit: (isbn13: string) => void;
}

export function IsbnForm({ isBusy, onSubmit }: IsbnFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(isbnLookupSchema),
    defaultValues: { isbn13: '' },
  });
  const submitForm = handleSubmit(({ isbn13 }) => onSubmit(isbn13));

  return (
    <>
      <FormField
        control={control}
        name="isbn13"
        label="ISBN"
        hint="10 or 13 digits, by the barcode or on the copyright page."
        // An ISBN-10 can end in X, which the number pad lacks.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Find this book"
        isBusy={isBusy}
        onPress={() => void submitForm()}
      />
    </>
  );
}
