import { MAX_TITLE_LENGTH } from '@book-lovers/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useInlineSubmit } from '../../../components/inline-refusal';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { SPACING } from '../../../ui/theme';
import { RefusalWithCombine } from './combine-offer';
import { detailsFormSchema, toDetailsForm } from './details-form';
import type { EntrySheetProps } from './sheet-props';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
  wideColumn: { flex: 2 },
  authors: { minHeight: 50 },
});

/** Edits the member's own wording of a book. */
export function DetailsSheet({
  entry,
  onClose,
  onCloseCard,
}: EntrySheetProps): ReactNode {
  const { submitChange, refusal } = useInlineSubmit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: toDetailsForm(entry.book),
  });
  const saveDetails = handleSubmit((book) =>
    submitChange(
      { type: 'editBook', entryId: entry.id, book },
      { onSaved: onClose },
    ),
  );

  return (
    <FormSheet
      title="Title and details"
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {refusal && (
            <RefusalWithCombine
              entry={entry}
              refusal={refusal}
              onCombined={onCloseCard}
            />
          )}
          <Button label="Save details" onPress={() => void saveDetails()} />
        </>
      }
    >
      <FormField
        control={control}
        name="title"
        label="Title"
        lengthLimit={MAX_TITLE_LENGTH}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="authors"
        label="Authors, one on each line"
        autoCapitalize="words"
        autoCorrect={false}
        multiline
        style={styles.authors}
      />
      <View style={styles.row}>
        <View style={styles.wideColumn}>
          <FormField
            control={control}
            name="series"
            label="Series"
            autoCapitalize="words"
          />
        </View>
        <View style={styles.column}>
          <FormField
            control={control}
            name="seriesNumber"
            label="No."
            aria-label="Number in the series"
            inputMode="decimal"
          />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.column}>
          <FormField
            control={control}
            name="year"
            label="Year"
            keyboardType="numbers-and-punctuation"
          />
        </View>
        <View style={styles.column}>
          <FormField
            control={control}
            name="pageCount"
            label="Pages"
            inputMode="numeric"
          />
        </View>
      </View>
      <FormField
        control={control}
        name="isbn13"
        label="ISBN"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
    </FormSheet>
  );
}
