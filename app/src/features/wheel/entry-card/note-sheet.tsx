import { MAX_NOTE_LENGTH } from '@book-lovers/core/limits';
import { createNoteFormSchema } from '@book-lovers/core/wheel/entry-schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';
import { FormSheet } from '../../../ui/forms/form-sheet';
import type { EditorProps } from './sheet-props';
import { ConcurrentEdit, SharingSwitch } from './text-fields';

export function NoteSheet({ entry, onClose }: EditorProps): ReactNode {
  const { submitChange, refusal } = useInlineSubmit();
  const [wasShared] = useState(entry.isNoteShared);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createNoteFormSchema(entry.note)),
    defaultValues: { note: entry.note ?? '', isNoteShared: wasShared },
  });
  const { field: sharing } = useController({ control, name: 'isNoteShared' });
  const saveNote = handleSubmit((form) =>
    submitChange(
      {
        type: 'setNote',
        entryId: entry.id,
        ...form,
        expectedNote: entry.note,
        wasShared,
      },
      { onSaved: onClose },
    ),
  );

  return (
    <FormSheet
      title="Edit note"
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <InlineRefusal refusal={refusal} />
          <Button label="Save note" onPress={() => void saveNote()} />
        </>
      }
    >
      {!formState.isSubmitting && <ConcurrentEdit text={entry.note} />}
      <FormField
        control={control}
        name="note"
        label="Your note"
        placeholder="A line to remember, or who told you about it"
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
      <SharingSwitch
        entry={entry}
        value={sharing.value}
        onChange={sharing.onChange}
      />
    </FormSheet>
  );
}
