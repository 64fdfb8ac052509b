import { MAX_NOTE_LENGTH } from '@book-lovers/core/limits';
import { noteFormSchema } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { Notice } from '../../../ui/layout/notice';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { useActionRunner } from '../../../state/wheel/use-action-runner';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { EntryNote } from './entry-note';

interface NoteSheetProps {
  entry: WheelEntry;
  onClose: () => void;
}

export function NoteSheet({ entry, onClose }: NoteSheetProps): ReactNode {
  const { setNote } = useWheelActions();
  const { refusal, runAction } = useActionRunner();
  const [initialNote] = useState(entry.note);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {
      note: initialNote ?? '',
      isNoteShared: entry.isNoteShared,
    },
  });
  const { field: sharingField } = useController({
    control,
    name: 'isNoteShared',
  });
  const saveNote = handleSubmit((form) =>
    runAction(setNote(entry, form), onClose),
  );

  return (
    <FormSheet
      title="Edit note"
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {refusal !== null && <Notice tone="error" message={refusal} />}
          <Button label="Save note" onPress={() => void saveNote()} />
        </>
      }
    >
      {entry.note !== null &&
        entry.note !== initialNote &&
        !formState.isSubmitted && (
          <EntryNote
            note={entry.note}
            caption="Just written on another device. Saving replaces it."
          />
        )}
      <FormField
        control={control}
        name="note"
        label="Your note"
        placeholder="A line to remember, or who told you about it"
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
      <SwitchRow
        label="Show to members"
        description={
          entry.isPrivate
            ? 'No one sees it while this book is private.'
            : 'They see it when they turn this book round on your wheel.'
        }
        value={sharingField.value}
        onValueChange={sharingField.onChange}
      />
    </FormSheet>
  );
}
