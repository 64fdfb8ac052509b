import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTRPCClient } from '../../../state/connection/trpc';
import { useSessionStore } from '../../../state/session/session-provider';
import { useVisitorItem } from '../../../state/session/use-visitor-item';

/** Exchanges a code, and any saved invite, for a session. */
export function useVerifyCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const api = useTRPCClient();
  const { startSession } = useSessionStore();
  const [inviteCode, setInviteCode] = useVisitorItem('inviteCode');
  const [, setCodeRequest] = useVisitorItem('codeRequest');

  return useMutation({
    async mutationFn(code) {
      await startSession(
        await api.auth.verifyCode.mutate({ email, code, inviteCode }),
      );
      await Promise.all([setInviteCode(null), setCodeRequest(null)]);
    },
  });
}
