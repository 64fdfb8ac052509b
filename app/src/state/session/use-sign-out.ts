import { useMutation } from '@tanstack/react-query';
import { useTRPC } from '../connection/trpc';
import { useEndSession } from './use-end-session';

/** Sign-out does not wait for the server, so it also works offline. */
export function useSignOut(): () => void {
  const endServerSession = useMutation(
    useTRPC().auth.endSession.mutationOptions(),
  );
  const endSession = useEndSession('signedOut');
  return () => {
    endServerSession.mutate();
    void endSession();
  };
}
