import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { probeServer } from '../../data/api/probe-server';
import { ChatClient } from '../../data/chat/chat-client';
import { listPendingChanges } from '../../data/wheel/queued-change';
import { useDevices } from '../../devices/devices-context';
import { useRequiredContext } from '../../ui/use-required-context';
import {
  useConnection,
  useConnectionStatus,
  useIsOnline,
} from '../connection/connection-provider';
import { useTRPCClient } from '../connection/trpc';
import { useMemberStorage, useSession } from '../session/session-provider';
import { usePendingChangeCount } from '../wheel/use-wheel';
import { useWheelContext } from '../wheel/wheel-provider';
import { useDirectMessageNotices } from './use-direct-message-notices';
import { useIsInForeground } from '../connection/use-is-in-foreground';

const ChatContext = createContext<ChatClient | null>(null);

/** Holds the member's socket while the app is online and in the foreground. */
export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useTRPCClient();
  const storage = useMemberStorage();
  const connection = useConnection();
  const { token, memberId } = useSession();
  const wheelState = useWheelContext().store.local.state;
  const { createUuid } = useDevices();
  const client = useMemo(
    () =>
      new ChatClient({
        api,
        storage,
        token,
        memberId,
        createUuid,
        serverUrl: connection.serverUrl,
        createWebSocket: (url) => new WebSocket(url),
        onConnectionLost: () => void probeServer(connection),
        hasPendingWheelChanges: () =>
          listPendingChanges(wheelState.getState().queue).length > 0,
      }),
    [api, storage, token, memberId, createUuid, connection, wheelState],
  );

  // Sending outlasts the socket, so a message goes out as the app is put away.
  useEffect(() => client.sender.startSending(), [client]);
  const status = useConnectionStatus();
  const isInForeground = useIsInForeground();
  const isWheelSynced = usePendingChangeCount() === 0;
  useEffect(() => {
    if (status === 'online') {
      void client.sender.flushOutbox();
    }
  }, [client, status, isInForeground, isWheelSynced]);

  const isOnline = useIsOnline();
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
