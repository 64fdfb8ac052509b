import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { probeServer } from '../../data/api/probe-server';
import { ChatClient } from '../../data/chat/chat-client';
import { useDevices } from '../../devices/devices-context';
import { useRequiredContext } from '../../ui/use-required-context';
import { useConnection, useIsOnline } from '../connection/connection-provider';
import { useTRPCClient } from '../connection/trpc';
import { useMemberStorage, useSession } from '../session/session-provider';
import { useDirectMessageNotices } from './use-direct-message-notices';
import { useIsInForeground } from '../connection/use-is-in-foreground';

const ChatContext = createContext<ChatClient | null>(null);

/** Holds the member's socket while the app is online and in the foreground. */
export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useTRPCClient();
  const storage = useMemberStorage();
  const connection = useConnection();
  const { token } = useSession();
  const { createUuid } = useDevices();
  const client = useMemo(
    () =>
      new ChatClient({
        api,
        storage,
        token,
        createUuid,
        serverUrl: connection.serverUrl,
        createWebSocket: (url) => new WebSocket(url),
        onConnectionLost: () => probeServer(connection),
      }),
    [api, storage, token, createUuid, connection],
  );

  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (isOnline && isInForeground) {
      client.socket.connect();
      return () => client.socket.disconnect();
    }
  }, [client, isOnline, isInForeground]);

  useDirectMessageNotices(client);
  return <ChatContext value={client}>{children}</ChatContext>;
}

export function useChatClient(): ChatClient {
  return useRequiredContext(ChatContext);
}
