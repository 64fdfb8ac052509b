import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTRPCClient } from '../connection/trpc';
import { useVisitorItem } from '../session/use-visitor-item';

/** Mails a code to an address, which moves Sign-in to its code step. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const api = useTRPCClient();
  const [, setCodeRequest] = useVisitorItem('codeRequest');

  return useMutation({
    async mutationFn(email) {
      // The server answers only after its SMTP server has.
      const context = { isLongRunning: true };
      await api.auth.requestCode.mutate({ email }, { context });
      await setCodeRequest({ email, requestedAtMs: Date.now() });
    },
  });
}
