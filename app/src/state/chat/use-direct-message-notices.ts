import {
  NavigationContainerRefContext,
  useNavigation,
  type Route,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import type { ChatClient } from '../../data/chat/chat-client';
import { formatExcerpt } from '../../data/chat/message-labels';
import type { StackParams } from '../../shell/routes';
import { useHideToast, useShowToast } from '../../ui/overlays/toast';

const TOAST_KEY = 'directMessage';

function isConversationVisible(
  route: Route<string> | undefined,
  memberId: string,
): boolean {
  return route?.name === 'Conversation'
    ? (route.params as StackParams['Conversation']).memberId === memberId
    : route?.name === 'Messages';
}

/** Shows a toast for each new direct message, unless it is on screen. */
export function useDirectMessageNotices(client: ChatClient): void {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const showToast = useShowToast();
  const hideToast = useHideToast();

  // The message has been deleted or read, or its author blocked.
  useEffect(
    () =>
      client.inbox.subscribe(({ latestUnreadId, newestMessage }) => {
        if (latestUnreadId !== newestMessage?.id) {
          hideToast(TOAST_KEY);
        }
      }),
    [client, hideToast],
  );

  useEffect(
    () =>
      client.addDirectMessageListener((message) => {
        const { author } = message;
        if (
          !author ||
          isConversationVisible(container?.getCurrentRoute(), author.id)
        ) {
          return;
        }
        showToast({
          key: TOAST_KEY,
          message: `${author.displayName}: ${formatExcerpt(message, 'conversation')}`,
          action: {
            label: 'Reply',
            onPress: () =>
              navigation.navigate('Conversation', { memberId: author.id }),
          },
        });
      }),
    [client, container, navigation, showToast],
  );
}
