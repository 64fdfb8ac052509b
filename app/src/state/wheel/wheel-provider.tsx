import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { WheelStore } from '../../data/wheel/wheel-store';
import { useDevices } from '../../devices/devices-context';
import { addForegroundListener } from '../../devices/foreground-listener';
import { useRequiredContext } from '../../ui/use-required-context';
import { useConnection } from '../connection/connection-provider';
import { useTRPCClient } from '../connection/trpc';
import { useMemberStorage } from '../session/session-provider';
import { createTabCoordinator } from './create-tab-coordinator';

/** A new object for each add or move, even of the same entry. */
export interface MovedEntry {
  entryId: string;
}

interface WheelContextValue {
  store: WheelStore;
  lastMove: StoreApi<{ movedEntry: MovedEntry | null }>;
}

const WheelContext = createContext<WheelContextValue | null>(null);

export function WheelProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const api = useTRPCClient();
  const storage = useMemberStorage();
  const { createUuid } = useDevices();
  const { connectivity } = useConnection();
  const value = useMemo<WheelContextValue>(
    () => ({
      store: new WheelStore({
        api,
        storage,
        createUuid,
        tabs: createTabCoordinator(),
      }),
      lastMove: createStore(() => ({ movedEntry: null })),
    }),
    [api, storage, createUuid],
  );
  const { store } = value;

  useEffect(() => {
    void store.start();
    const unsubscribe = connectivity.subscribe(({ isOnline }) => {
      if (isOnline) {
        void store.scheduler.requestSync();
      }
    });
    const removeForegroundListener = addForegroundListener(() => {
      void store.scheduler.requestSync();
    });
    return () => {
      removeForegroundListener();
      unsubscribe();
      store.stop();
    };
  }, [store, connectivity]);

  return <WheelContext value={value}>{children}</WheelContext>;
}

export function useWheelContext(): WheelContextValue {
  return useRequiredContext(WheelContext);
}
