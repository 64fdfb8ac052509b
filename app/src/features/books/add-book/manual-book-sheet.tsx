import { manualBookSchema } from '@book-lovers/core/books/book-query';
import { MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH } from '@book-lovers/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { Notice } from '../../../ui/layout/notice';
import { EntryOptionsFields } from './entry-options-fields';
import { useAddForm, type AddFlowProps } from './use-add-form';

const UNKNOWN_FIELDS = { id: null, workKey: null, year: null, coverUrl: null };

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
  const submitForm = handleSubmit(({ title, author }) =>
    addForm.submitBook({ ...UNKNOWN_FIELDS, isbn13, title, authors: [author] }),
  );

  const footer = (
    <>
      {addForm.refusal !== null && (
        <Notice tone="error" message={addForm.refusal} />
      )}
      <Button
        label={addForm.submitLabel}
        isBusy={addForm.isSubmitting}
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
