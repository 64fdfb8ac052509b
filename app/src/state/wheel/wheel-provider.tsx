import { REFUSAL_MESSAGES } from '@book-lovers/core/wheel/refusals';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { subscribeToRecovery } from '../../data/api/connectivity';
import { listPendingChanges } from '../../data/wheel/queued-change';
import { WheelStore } from '../../data/wheel/wheel-store';
import { useDevices } from '../../devices/devices-context';
import { addForegroundListener } from '../../devices/foreground-listener';
import { useShowToast } from '../../ui/overlays/toast';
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
  /** The entries for which a toast has confirmed a change that is still pending. */
  confirmedEntryIds: Set<string>;
}

const WheelContext = createContext<WheelContextValue | null>(null);

/** Replaces a confirmation with the reason, if the server refuses its change. */
function useConfirmationRetraction({
  store,
  confirmedEntryIds,
}: WheelContextValue): void {
  const showToast = useShowToast();
  useEffect(
    () =>
      store.local.state.subscribe(({ queue }, previous) => {
        const pendingIds = new Set(
          listPendingChanges(previous.queue).map(({ id }) => id),
        );
        for (const { change, refusal } of queue) {
          const key = 'entryId' in change ? change.entryId : '';
          if (
            refusal &&
            pendingIds.has(change.id) &&
            confirmedEntryIds.delete(key)
          ) {
            showToast({ message: REFUSAL_MESSAGES[refusal], key });
          }
        }
        if (listPendingChanges(queue).length === 0) {
          confirmedEntryIds.clear();
        }
      }),
    [store, confirmedEntryIds, showToast],
  );
}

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
      confirmedEntryIds: new Set(),
    }),
    [api, storage, createUuid],
  );
  const { store } = value;
  useConfirmationRetraction(value);

  useEffect(() => {
    void store.start();
    const unsubscribe = subscribeToRecovery(connectivity, () => {
      void store.scheduler.requestSync();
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
