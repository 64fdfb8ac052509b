import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ApiOutputs } from '../../../data/api/api-client';
import { classifyApiError, getErrorMessage } from '../../../data/api/api-error';
import type { Outbox } from '../../../data/chat/outbox';
import { useTRPC } from '../../../state/connection/trpc';
import { useRefetchOnInboxChange } from './use-refetch-on-inbox-change';

/** The access fields are absent while loading, and offline with no cached reply. */
type ConversationAccessState = Partial<
  ApiOutputs['chat']['getConversationAccess']
> & {
  isLoading: boolean;
};

export function useConversationAccess(
  memberId: string,
  outbox: Outbox,
): ConversationAccessState {
  const trpc = useTRPC();
  const { data, error, isFetched, refetch } = useQuery(
    trpc.chat.getConversationAccess.queryOptions({ memberId }),
  );
  useRefetchOnInboxChange(refetch);

  // No event reports the other member's wheel changes; a refused send may.
  const failedCount = useStore(
    outbox.state,
    (state) => state.unsentMessages.filter(({ failure }) => failure).length,
  );
  useEffect(() => {
    if (failedCount > 0) {
      void refetch();
    }
  }, [failedCount, refetch]);

  if (error && classifyApiError(error) === 'rejected') {
    return { refusal: getErrorMessage(error), isLoading: false };
  }
  return { ...data, isLoading: !isFetched };
}
