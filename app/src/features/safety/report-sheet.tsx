import {
  MAX_REPORT_DETAILS_LENGTH,
  reportFormSchema,
  type ReportTarget,
} from '@book-lovers/core/moderation/report';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../data/api/api-error';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FormField } from '../../ui/form-field';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { useTRPC } from '../connection/trpc';
import { ReasonField } from './reason-field';

const EXPLANATIONS: Record<ReportTarget['kind'], string> = {
  member:
    "The admins get a copy of the name and bio. The member won't learn who reported them.",
  message:
    "The admins get a copy of this one message. Its author won't learn who reported it.",
};

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const trpc = useTRPC();
  const showToast = useShowToast();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, getValues, handleSubmit } = useForm({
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

  function requestClose(): void {
    if (getValues('details').trim() === '') {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  return (
    <Sheet
      title={`Report this ${target.kind}`}
      onClose={requestClose}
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
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this report?"
          message="It hasn't been sent."
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
