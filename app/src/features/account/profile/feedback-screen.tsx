import { MAX_FEEDBACK_LENGTH } from '@book-lovers/core/limits';
import { feedbackSchema } from '@book-lovers/core/members/feedback';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Feather from 'lucide-react-native/icons/feather';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../data/api/api-error';
import { useDevices } from '../../../devices/devices-context';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { FormField } from '../../../ui/forms/form-field';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { UnsavedTextGuard } from '../../../ui/forms/unsaved-text-guard';
import { useTRPC } from '../../../state/connection/trpc';

export function FeedbackScreen({
  navigation,
}: ScreenProps<'Feedback'>): ReactNode {
  const [id] = useState(useDevices().createUuid);
  const sendFeedback = useMutation(
    useTRPC().members.sendFeedback.mutationOptions(),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { body: '' },
  });
  const submitForm = handleSubmit(({ body }) =>
    sendFeedback.mutate({ id, body }),
  );

  if (sendFeedback.isSuccess) {
    return (
      <Screen title="Feedback">
        <EmptyState
          icon={Feather}
          title="Thank you"
          message="Your feedback has reached us."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Feedback"
      isScrollable
      footer={
        <>
          {sendFeedback.error && (
            <Notice
              tone="error"
              message={getErrorMessage(sendFeedback.error)}
            />
          )}
          <Button
            label="Send"
            isBusy={sendFeedback.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Text variant="prose">
        This is an early version, and it will change as we learn from you. Tell
        us what you love, what you miss and what got in your way.
      </Text>
      <FormField
        control={control}
        name="body"
        label="Your feedback"
        hint="Only the admins see it, with your name."
        lengthLimit={MAX_FEEDBACK_LENGTH}
        multiline
      />
      <UnsavedTextGuard isActive={formState.isDirty} />
    </Screen>
  );
}
