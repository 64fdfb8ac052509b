import { addNetworkStateListener } from 'expo-network';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import {
  createConnectivity,
  type Connectivity,
} from '../../data/api/connectivity';
import { fetchWithTimeout } from '../../data/api/fetch-with-timeout';
import { useRequiredContext } from '../../ui/use-required-context';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

interface Connection {
  serverUrl: string;
  connectivity: Connectivity;
}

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

  const probeServer = useCallback(() => {
    fetchWithTimeout(connection, `${connection.serverUrl}/health`).catch(() => {
      // The failure is already recorded in `connectivity`.
    });
  }, [connection]);

  useEffect(() => {
    // The system's network state is only a hint: a LAN server needs no internet.
    const subscription = addNetworkStateListener(probeServer);
    return () => subscription.remove();
  }, [probeServer]);

  useEffect(() => {
    if (isOnline) {
      return;
    }
    const timer = setInterval(probeServer, OFFLINE_PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, probeServer]);

  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext);
}

export function useIsOnline(): boolean {
  return useStore(useConnection().connectivity, (state) => state.isOnline);
}
