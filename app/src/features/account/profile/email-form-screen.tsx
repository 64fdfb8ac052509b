import { codeRequestSchema } from '@book-lovers/core/members/sign-in';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../data/api/api-error';
import { Button } from '../../../ui/controls/button';
import { FormField } from '../../../ui/forms/form-field';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { StepHeading } from '../../../ui/layout/step-heading';

interface EmailFormScreenProps {
  title: string;
  heading: string;
  message: string;
  label: string;
  defaultEmail: string;
  /** Takes the address. */
  requestCode: UseMutationResult<void, Error, string>;
  children?: ReactNode;
}

/** Asks for an address to mail a code to, at sign-in or for a change of address. */
export function EmailFormScreen({
  title,
  heading,
  message,
  label,
  defaultEmail,
  requestCode,
  children,
}: EmailFormScreenProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: defaultEmail },
  });

  function submitEmail(): void {
    if (!requestCode.isPending) {
      void handleSubmit(({ email }) => requestCode.mutate(email))();
    }
  }

  return (
    <Screen
      title={title}
      isScrollable
      footer={
        <Button
          label="Send me a code"
          isBusy={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <StepHeading title={heading} message={message} />
      <FormField
        control={control}
        name="email"
        label={label}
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
      {children}
    </Screen>
  );
}
