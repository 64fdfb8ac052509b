import {
  NavigationContainerRefContext,
  useNavigation,
  type Route,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import type { ChatClient } from '../../data/chat/chat-client';
import type { StackParams } from '../../shell/routes';
import { useShowToast } from '../../ui/overlays/toast';

function isThreadVisible(
  route: Route<string> | undefined,
  memberId: string,
): boolean {
  return route?.name === 'Conversation'
    ? (route.params as StackParams['Conversation']).memberId === memberId
    : route?.name === 'Messages';
}

/** Shows a toast for each new direct message, unless its thread or row is on screen. */
export function useDirectMessageNotices(client: ChatClient): void {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const showToast = useShowToast();

  useEffect(
    () =>
      client.addDirectMessageListener(({ author, excerpt }) => {
        if (
          !author ||
          isThreadVisible(container?.getCurrentRoute(), author.id)
        ) {
          return;
        }
        showToast({
          message: `${author.displayName}: ${excerpt}`,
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
