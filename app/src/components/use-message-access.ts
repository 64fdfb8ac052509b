import { useQuery } from '@tanstack/react-query';
import { getErrorMessage } from '../data/api/api-error';
import { useTRPC } from '../state/connection/trpc';
import { useRefetchOnFocus } from '../state/connection/use-refetch-on-focus';

export interface MessageAccess {
  isLoading: boolean;
  canMessage: boolean;
  /** Why messaging is off, in the member's words. */
  refusal: string | null;
}

export function useMessageAccess(memberId: string): MessageAccess {
  const trpc = useTRPC();
  const { data, error, isFetched, refetch } = useQuery(
    trpc.chat.getConversationAccess.queryOptions({ memberId }),
  );
  useRefetchOnFocus(refetch);
  return {
    isLoading: !isFetched,
    canMessage: data?.refusal === null,
    refusal: data ? data.refusal : error && getErrorMessage(error),
  };
}
