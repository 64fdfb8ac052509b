import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { LONG_RUNNING_CALL } from '../../../data/api/api-client';
import type { ScreenProps } from '../../../shell/routes';
import { useTRPCClient } from '../../../state/connection/trpc';
import {
  useCurrentMember,
  useSetCurrentMember,
} from '../../../state/session/use-current-member';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { CodeForm } from './code-form';
import { EmailFormScreen } from './email-form-screen';

const TITLE = 'E-mail address';

// Both calls wait for the server's SMTP server, so they get the longer timeout.

function useRequestChange(): UseMutationResult<void, Error, string> {
  const api = useTRPCClient();
  return useMutation({
    mutationFn: (email) =>
      api.members.requestEmailChange.mutate({ email }, LONG_RUNNING_CALL),
  });
}

interface ConfirmStepProps {
  email: string;
  onChangeAddress: () => void;
}

function ConfirmStep({ email, onChangeAddress }: ConfirmStepProps): ReactNode {
  const api = useTRPCClient();
  const setCurrentMember = useSetCurrentMember();
  const requestChange = useRequestChange();
  const confirmChange = useMutation({
    async mutationFn(code: string) {
      await setCurrentMember(
        await api.members.confirmEmailChange.mutate(
          { email, code },
          LONG_RUNNING_CALL,
        ),
      );
    },
  });

  return (
    <Screen title={TITLE} isScrollable>
      <CodeForm
        email={email}
        requestCode={requestChange}
        verifyCode={confirmChange}
        onChangeAddress={onChangeAddress}
      />
    </Screen>
  );
}

export function ChangeEmailScreen({
  navigation,
}: ScreenProps<'ChangeEmail'>): ReactNode {
  const { email } = useCurrentMember();
  const requestChange = useRequestChange();
  const [previousInput, setPreviousInput] = useState('');

  if (!requestChange.isSuccess) {
    return (
      <EmailFormScreen
        title={TITLE}
        heading="Change your address"
        message={`You sign in with ${email}. We'll mail a code to the new address to check that it's yours.`}
        label="New e-mail address"
        defaultEmail={previousInput}
        requestCode={requestChange}
      />
    );
  }

  const newEmail = requestChange.variables;
  if (email !== newEmail) {
    return (
      <ConfirmStep
        email={newEmail}
        onChangeAddress={() => {
          setPreviousInput(newEmail);
          requestChange.reset();
        }}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={MailCheck}
        title="Your address has changed"
        message={`From now on, sign in with ${email}.`}
      >
        <Button label="Done" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
