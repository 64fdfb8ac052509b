import type { Book } from '@book-lovers/core/books/book';
import { manualBookSchema } from '@book-lovers/core/books/book-query';
import { toBook } from '@book-lovers/core/books/book-wording';
import { MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH } from '@book-lovers/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { findSimilarBooks } from '../../../data/catalogue/search-results';
import { useCatalogues } from '../../../state/catalogue/catalogue-provider';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { Notice } from '../../../ui/layout/notice';
import { EntryOptionsFields } from './entry-options-fields';
import { SimilarBooks } from './similar-books';
import { useAddForm, type AddFlowProps } from './use-add-form';

interface ManualBookSheetProps extends AddFlowProps {
  initialTitle: string;
  isbn13: string | null;
  onClose: () => void;
}

export function ManualBookSheet({
  initialTitle,
  isbn13,
  onClose,
  ...flowProps
}: ManualBookSheetProps): ReactNode {
  const addForm = useAddForm(flowProps);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(manualBookSchema),
    defaultValues: { title: initialTitle, author: '' },
  });
  const catalogues = useCatalogues();
  const similarBooks = useMutation({
    mutationFn: (book: Book) => findSimilarBooks(catalogues, book),
  });
  const submitForm = handleSubmit(({ title, author }) =>
    similarBooks.mutate(toBook({ isbn13, title, authors: [author] }), {
      // Unlike the mutation's own callbacks, this does not run once the sheet has closed.
      onSuccess(books, typedBook) {
        if (books.length === 0) {
          addForm.submitBook(typedBook);
        }
      },
    }),
  );
  const refusalNotice = addForm.refusal !== null && (
    <Notice tone="error" message={addForm.refusal} />
  );

  if (similarBooks.isSuccess && similarBooks.data.length > 0) {
    const choices = (
      <>
        {refusalNotice}
        <Button
          label="No, add it as I typed it"
          variant="secondary"
          isBusy={addForm.isSubmitting}
          onPress={() => addForm.submitBook(similarBooks.variables)}
        />
        <Button
          label="Edit what I typed"
          variant="plain"
          isCompact
          onPress={similarBooks.reset}
        />
      </>
    );
    return (
      <FormSheet
        title="Did you mean…"
        footer={choices}
        hasUnsavedText
        onClose={onClose}
      >
        <SimilarBooks
          typedBook={similarBooks.variables}
          books={similarBooks.data}
          onSelect={(book) =>
            addForm.submitBook({ ...book, isbn13: isbn13 ?? book.isbn13 })
          }
        />
      </FormSheet>
    );
  }

  const footer = (
    <>
      {refusalNotice}
      <Button
        label={addForm.submitLabel}
        isBusy={similarBooks.isPending || addForm.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <FormSheet
      title="Enter a book by hand"
      footer={footer}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="title"
        label="Title"
        lengthLimit={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('author')}
      />
      <FormField
        control={control}
        name="author"
        label="Author"
        hint="As it is printed on the cover."
        lengthLimit={MAX_AUTHOR_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <EntryOptionsFields
        options={addForm.options}
        onChange={addForm.setOptions}
      />
    </FormSheet>
  );
}
