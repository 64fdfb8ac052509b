import { addNetworkStateListener } from 'expo-network';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  createConnectivity,
  getConnectionStatus,
  type ConnectionStatus,
} from '../../data/api/connectivity';
import { probeServer, type Connection } from '../../data/api/probe-server';
import { useRequiredContext } from '../../ui/use-required-context';

const PROBE_INTERVAL_MS = 5000;

const ConnectionContext = createContext<Connection | null>(null);

interface ConnectionProviderProps {
  serverUrl: string;
  children: ReactNode;
}

/** Tracks whether the server works, and probes it while it does not. */
export function ConnectionProvider({
  serverUrl,
  children,
}: ConnectionProviderProps): ReactNode {
  const connection = useMemo(
    () => ({ serverUrl, connectivity: createConnectivity() }),
    [serverUrl],
  );
  const status = useStore(connection.connectivity, getConnectionStatus);
  const shouldProbe = status === 'offline' || status === 'unavailable';

  useEffect(() => {
    // The system's network state is only a hint: a LAN server needs no internet.
    const subscription = addNetworkStateListener(
      () => void probeServer(connection),
    );
    return () => subscription.remove();
  }, [connection]);

  useEffect(() => {
    if (!shouldProbe) {
      return;
    }
    const timer = setInterval(
      () => void probeServer(connection),
      PROBE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [shouldProbe, connection]);

  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext);
}

export function useIsOnline(): boolean {
  return useStore(useConnection().connectivity, (state) => state.isOnline);
}

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useConnection().connectivity, getConnectionStatus);
}
