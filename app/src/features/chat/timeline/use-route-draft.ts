import type { Channel } from '@book-lovers/core/chat/channel';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useChatClient } from '../../../state/chat/chat-provider';

/** Moves the route's `draft` parameter into the channel's draft. */
export function useRouteDraft(
  channel: Channel,
  draft: string | undefined,
): void {
  const navigation = useNavigation();
  const { outbox } = useChatClient();
  useEffect(() => {
    if (draft) {
      void outbox.appendToDraft(channel, draft);
      navigation.dispatch(CommonActions.setParams({ draft: undefined }));
    }
  }, [channel, draft, outbox, navigation]);
}
