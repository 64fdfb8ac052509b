import { codeRequestSchema } from '@book-lovers/core/members/sign-in';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../data/api/api-error';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { StepHeading } from '../../../ui/layout/step-heading';
import { InviteStatus } from './invite-status';
import { useRequestCode } from './use-request-code';

export function EmailStep(): ReactNode {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });

  function submitEmail(): void {
    if (!requestCode.isPending) {
      void handleSubmit(({ email }) => requestCode.mutate(email))();
    }
  }

  return (
    <Screen
      title="Sign in"
      isScrollable
      footer={
        <Button
          label="Send me a code"
          isBusy={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <StepHeading
        title="Come on in"
        message="New or returning, we'll mail you a code. There's no password to remember."
      />
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        hint="Other members never see it."
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      {requestCode.error && (
        <Notice tone="error" message={getErrorMessage(requestCode.error)} />
      )}
      <InviteStatus />
    </Screen>
  );
}
