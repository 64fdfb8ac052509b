import {
  MAX_PROGRESS,
  type WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { Button } from '../ui/controls/button';
import { SegmentedControl } from '../ui/controls/segmented-control';
import { Text } from '../ui/controls/text';
import { FormField } from '../ui/forms/form-field';
import { Sheet } from '../ui/overlays/sheet';
import { SPACING } from '../ui/theme';
import { InlineRefusal, useInlineSubmit } from './inline-refusal';
import { ProgressBar } from './progress-bar';
import { progressFormSchema } from './progress-form';

type ProgressForm = z.input<typeof progressFormSchema>;

const UNIT_OPTIONS = [
  { value: 'setPage', label: 'By page' },
  { value: 'setProgress', label: 'By percent' },
] as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});

/** Starts in the unit that the member last used for this book. */
function toProgressForm({
  book,
  progress,
  progressPage,
}: WheelEntry): ProgressForm {
  const isByPage =
    progressPage !== null || (progress === 0 && book.pageCount !== null);
  const fields = {
    page: String(progressPage ?? ''),
    pageCount: String(book.pageCount ?? ''),
    progress: progress === 0 ? '' : String(progress),
  };
  return { ...fields, type: isByPage ? 'setPage' : 'setProgress' };
}

function getTypedFraction(values: unknown): number {
  const { data } = progressFormSchema.safeParse(values);
  if (data?.type === 'setPage') {
    return data.page / (data.pageCount ?? Infinity);
  }
  return (data?.progress ?? 0) / MAX_PROGRESS;
}

interface ProgressSheetProps {
  entry: WheelEntry;
  /** Says what the progress is used for. */
  description?: string;
  onClose: () => void;
}

export function ProgressSheet({
  entry,
  description,
  onClose,
}: ProgressSheetProps): ReactNode {
  const { submitChange, refusal } = useInlineSubmit();
  const { control, handleSubmit } = useForm<
    ProgressForm,
    unknown,
    z.output<typeof progressFormSchema>
  >({
    resolver: zodResolver(progressFormSchema),
    defaultValues: toProgressForm(entry),
  });
  const { field: unit } = useController({ control, name: 'type' });
  const typedFraction = getTypedFraction(useWatch({ control }));
  const saveProgress = handleSubmit((input) =>
    submitChange({ ...input, entryId: entry.id }, { onSaved: onClose }),
  );
  const fieldProps = {
    control,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    onSubmitEditing: () => void saveProgress(),
  } as const;

  return (
    <Sheet
      title="Where are you?"
      onClose={onClose}
      footer={
        <>
          <InlineRefusal refusal={refusal} />
          <Button label="Save my place" onPress={() => void saveProgress()} />
        </>
      }
    >
      <Text variant="quote" numberOfLines={2}>
        {entry.book.title}
      </Text>
      <ProgressBar fraction={typedFraction} />
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
      <SegmentedControl
        label="Count"
        options={UNIT_OPTIONS}
        value={unit.value}
        onChange={unit.onChange}
      />
      {unit.value === 'setPage' ? (
        <View style={styles.row}>
          <View style={styles.column}>
            <FormField {...fieldProps} name="page" label="Page" autoFocus />
          </View>
          <View style={styles.column}>
            <FormField {...fieldProps} name="pageCount" label="Out of" />
          </View>
        </View>
      ) : (
        <FormField
          {...fieldProps}
          name="progress"
          label="Percent read"
          autoFocus
        />
      )}
    </Sheet>
  );
}
