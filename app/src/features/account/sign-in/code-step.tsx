import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTRPCClient } from '../../../state/connection/trpc';
import { useSessionStore } from '../../../state/session/session-provider';
import { useVisitorItem } from '../../../state/session/use-visitor-item';
import { Screen } from '../../../ui/layout/screen';
import { CodeForm } from '../profile/code-form';
import { InviteStatus } from './invite-status';
import { useRequestCode } from './use-request-code';

interface CodeStepProps {
  email: string;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onChangeAddress }: CodeStepProps): ReactNode {
  const api = useTRPCClient();
  const { startSession } = useSessionStore();
  const [inviteCode, setInviteCode] = useVisitorItem('inviteCode');
  const [, setCodeRequest] = useVisitorItem('codeRequest');
  const requestCode = useRequestCode();
  const verifyCode = useMutation({
    async mutationFn(code: string) {
      await startSession(
        await api.auth.verifyCode.mutate({ email, code, inviteCode }),
      );
      await Promise.all([setInviteCode(null), setCodeRequest(null)]);
    },
  });

  // A refusal for a missing invite is no longer true once one is added.
  const { reset: clearRefusal } = verifyCode;
  useEffect(() => clearRefusal(), [inviteCode, clearRefusal]);

  return (
    <Screen title="Sign in" isScrollable>
      <CodeForm
        email={email}
        requestCode={requestCode}
        verifyCode={verifyCode}
        onChangeAddress={onChangeAddress}
      >
        <InviteStatus />
      </CodeForm>
    </Screen>
  );
}
