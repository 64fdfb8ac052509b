import {
  MAX_REPORT_DETAILS_LENGTH,
  reportFormSchema,
  type ReportTarget,
} from '@book-lovers/core/moderation/report';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../data/api/api-error';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { Notice } from '../../../ui/layout/notice';
import { Text } from '../../../ui/controls/text';
import { useShowToast } from '../../../ui/overlays/toast';
import { useTRPC } from '../../../state/connection/trpc';
import { ReasonField } from './reason-field';

const EXPLANATIONS: Record<ReportTarget['kind'], string> = {
  member:
    "The admins get a copy of the name and bio. The member won't learn who reported them.",
  message:
    "The admins get a copy of this one message. Its author won't learn who reported it.",
  note: "The admins get a copy of this note. Its author won't learn who reported it.",
  review:
    "The admins get a copy of this review. Its author won't learn who reported it.",
  title:
    'A member typed this title and author. The admins get a copy, and nobody else learns who reported it.',
};

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const trpc = useTRPC();
  const showToast = useShowToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: '' },
  });
  const mutation = useMutation(
    trpc.moderation.createReport.mutationOptions({
      onSuccess() {
        onClose();
        showToast({ message: 'Thank you. The admins have your report.' });
      },
    }),
  );
  const submitReport = handleSubmit((form) =>
    mutation.mutate({ ...form, target }),
  );

  return (
    <FormSheet
      title={`Report this ${target.kind}`}
      hasUnsavedText={formState.dirtyFields.details === true}
      onClose={onClose}
      footer={
        <>
          {mutation.error && (
            <Notice tone="error" message={getErrorMessage(mutation.error)} />
          )}
          <Button
            label="Send report"
            isBusy={mutation.isPending}
            onPress={() => void submitReport()}
          />
        </>
      }
    >
      <Text color="textMuted">{EXPLANATIONS[target.kind]}</Text>
      <ReasonField control={control} />
      <FormField
        control={control}
        name="details"
        label="What happened? (optional)"
        multiline
        lengthLimit={MAX_REPORT_DETAILS_LENGTH}
      />
    </FormSheet>
  );
}
