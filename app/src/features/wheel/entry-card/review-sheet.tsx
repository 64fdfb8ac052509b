import {
  createReviewFormSchema,
  MAX_REVIEW_LENGTH,
} from '@book-lovers/core/wheel/entry-schemas';
import type { Refusal } from '@book-lovers/core/wheel/refusals';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import {
  useController,
  useForm,
  useWatch,
  type Control,
} from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { Button } from '../../../ui/controls/button';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { FormField } from '../../../ui/forms/form-field';
import { FormSheet } from '../../../ui/forms/form-sheet';
import type { TextFieldProps } from '../../../ui/forms/text-field';
import type { EditorProps } from './sheet-props';
import { ConcurrentEdit, SharingSwitch } from './text-fields';

type ReviewSchema = ReturnType<typeof createReviewFormSchema>;

interface ReviewForm {
  entry: WheelEntry;
  control: Control<z.input<ReviewSchema>, unknown, z.output<ReviewSchema>>;
  isDirty: boolean;
  isSubmitting: boolean;
  refusal: Refusal | null;
  /** Calls `onSaved` unless the review is invalid or refused. */
  saveReview: (onSaved: () => void) => void;
}

export function useReviewForm(entry: WheelEntry): ReviewForm {
  const { submitChange, refusal } = useInlineSubmit();
  const [wasShared] = useState(entry.isReviewShared);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReviewFormSchema(entry.review)),
    defaultValues: {
      review: entry.review ?? '',
      isReviewShared: wasShared,
      isReviewSpoiler: entry.isReviewSpoiler,
    },
  });
  const { isDirty, isSubmitting } = formState;

  function saveReview(onSaved: () => void): void {
    if (!isDirty) {
      onSaved();
      return;
    }
    void handleSubmit((form) =>
      submitChange(
        {
          type: 'setReview',
          entryId: entry.id,
          ...form,
          expectedReview: entry.review,
          wasShared,
        },
        { onSaved },
      ),
    )();
  }

  return { entry, control, isDirty, isSubmitting, refusal, saveReview };
}

interface ReviewFieldsProps extends Pick<
  TextFieldProps,
  'placeholder' | 'autoFocus' | 'style'
> {
  form: ReviewForm;
}

/** The review's text and, once there is any, its two switches. */
export function ReviewFields({
  form,
  ...fieldProps
}: ReviewFieldsProps): ReactNode {
  const { entry, control } = form;
  const review = useWatch({ control, name: 'review' });
  const { field: sharing } = useController({ control, name: 'isReviewShared' });
  const { field: spoiler } = useController({
    control,
    name: 'isReviewSpoiler',
  });

  return (
    <>
      {!form.isSubmitting && <ConcurrentEdit text={entry.review} />}
      <FormField
        {...fieldProps}
        control={control}
        name="review"
        label="Your review"
        lengthLimit={MAX_REVIEW_LENGTH}
        multiline
      />
      {review !== '' && (
        <View>
          <SharingSwitch
            entry={entry}
            value={sharing.value}
            onChange={sharing.onChange}
          />
          <SwitchRow
            label="Has spoilers"
            value={spoiler.value}
            onValueChange={spoiler.onChange}
          />
        </View>
      )}
    </>
  );
}

export function ReviewSheet({ entry, onClose }: EditorProps): ReactNode {
  const form = useReviewForm(entry);
  return (
    <FormSheet
      title="Review"
      hasUnsavedText={form.isDirty}
      onClose={onClose}
      footer={
        <>
          <InlineRefusal refusal={form.refusal} />
          <Button
            label="Save review"
            onPress={() => form.saveReview(onClose)}
          />
        </>
      }
    >
      <ReviewFields
        form={form}
        placeholder="What did you make of it?"
        autoFocus
      />
    </FormSheet>
  );
}
