import { createStore, type StoreApi } from 'zustand/vanilla';

/** `isOnline` means that our server answered the latest request in time. */
export type Connectivity = StoreApi<{ isOnline: boolean }>;

export function createConnectivity(): Connectivity {
  return createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));
}
