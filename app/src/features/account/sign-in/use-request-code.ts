import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { LONG_RUNNING_CALL } from '../../../data/api/api-client';
import { useTRPCClient } from '../../../state/connection/trpc';
import { useVisitorItem } from '../../../state/session/use-visitor-item';

/** Mails a code to an address, which moves Sign-in to its code step. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const api = useTRPCClient();
  const [, setCodeRequest] = useVisitorItem('codeRequest');

  return useMutation({
    async mutationFn(email) {
      // The server answers only after its SMTP server has.
      await api.auth.requestCode.mutate({ email }, LONG_RUNNING_CALL);
      await setCodeRequest({ email, requestedAtMs: Date.now() });
    },
  });
}
