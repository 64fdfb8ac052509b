import { addNetworkStateListener } from 'expo-network';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createConnectivity } from '../../data/api/connectivity';
import { probeServer, type Connection } from '../../data/api/probe-server';
import { useRequiredContext } from '../../ui/use-required-context';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

const ConnectionContext = createContext<Connection | null>(null);

interface ConnectionProviderProps {
  serverUrl: string;
  children: ReactNode;
}

/** Tracks whether the server is reachable, and probes it while it is not. */
export function ConnectionProvider({
  serverUrl,
  children,
}: ConnectionProviderProps): ReactNode {
  const connection = useMemo(
    () => ({ serverUrl, connectivity: createConnectivity() }),
    [serverUrl],
  );
  const { isOnline } = useStore(connection.connectivity);

  useEffect(() => {
    // The system's network state is only a hint: a LAN server needs no internet.
    const subscription = addNetworkStateListener(() => probeServer(connection));
    return () => subscription.remove();
  }, [connection]);

  useEffect(() => {
    if (isOnline) {
      return;
    }
    const timer = setInterval(
      () => probeServer(connection),
      OFFLINE_PROBE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isOnline, connection]);

  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext);
}

export function useIsOnline(): boolean {
  return useStore(useConnection().connectivity, (state) => state.isOnline);
}
