import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useChatClient } from '../../../state/chat/chat-provider';
import { useRefetchOnFocus } from '../../../state/connection/use-refetch-on-focus';

/** Refetches on focus, and then after each message, deletion or block. */
export function useRefetchOnInboxChange(refetch: () => unknown): void {
  const { inbox } = useChatClient();
  useRefetchOnFocus(refetch);
  useFocusEffect(
    useCallback(() => inbox.subscribe(() => refetch()), [inbox, refetch]),
  );
}
