import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

interface ConnectivityState {
  /** Our server, or its proxy, answered the latest request in time. */
  isOnline: boolean;
  /** A URL that answered 5xx, until it or the health check succeeds. */
  failingUrl: string | null;
  /** The server refused this app's protocol version in its latest reply. */
  isUpdateRequired: boolean;
}

export type Connectivity = StoreApi<ConnectivityState>;

export type ConnectionStatus =
  'online' | 'offline' | 'unavailable' | 'updateRequired';

export function createConnectivity(): Connectivity {
  return createStore<ConnectivityState>(() => ({
    isOnline: true,
    failingUrl: null,
    isUpdateRequired: false,
  }));
}

/** Notifies subscribers only if a value differs. */
export function updateConnectivity(
  connectivity: Connectivity,
  changes: Partial<ConnectivityState>,
): void {
  const state = connectivity.getState();
  if (!shallow(state, { ...state, ...changes })) {
    connectivity.setState(changes);
  }
}

export function getConnectionStatus(
  state: ConnectivityState,
): ConnectionStatus {
  if (state.isUpdateRequired) {
    return 'updateRequired';
  }
  if (!state.isOnline) {
    return 'offline';
  }
  return state.failingUrl === null ? 'online' : 'unavailable';
}

/** Calls `listener` when the server is back after any kind of interruption. */
export function subscribeToRecovery(
  connectivity: Connectivity,
  listener: (previousStatus: ConnectionStatus) => void,
): () => void {
  return connectivity.subscribe((state, previousState) => {
    const previousStatus = getConnectionStatus(previousState);
    if (
      getConnectionStatus(state) === 'online' &&
      previousStatus !== 'online'
    ) {
      listener(previousStatus);
    }
  });
}
