import { randomUUID } from 'node:crypto';
import { arrangeOwnWheel } from '@book-lovers/core/wheel/arrange-wheel';
import { onTestFinished } from 'vitest';
import { createApiClient } from '../../app/src/data/api/api-client';
import { createConnectivity } from '../../app/src/data/api/connectivity';
import { listPendingChanges } from '../../app/src/data/wheel/queued-change';
import { createSingleTabCoordinator } from '../../app/src/data/wheel/tab-coordinator';
import { WheelStore } from '../../app/src/data/wheel/wheel-store';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';

type NetworkState = 'online' | 'losing-requests' | 'losing-replies';

/**
 * The real client on a faulty network. Two devices that are given the same
 * `storage` and `tabs` are two browser tabs.
 */
export async function startDevice(
  serverUrl: string,
  token: string,
  {
    storage = createMemoryStorage(),
    tabs = createSingleTabCoordinator(),
    sendRequest = fetch,
  } = {},
) {
  async function fetchWithFaults(url: string, init: RequestInit) {
    if (device.network === 'losing-requests') {
      throw new Error('The request was lost');
    }
    const response = await device.sendRequest(url, init);
    if (device.network === 'losing-replies') {
      throw new Error('The reply was lost');
    }
    return response;
  }

  function createStore(): WheelStore {
    const connectivity = createConnectivity();
    const api = createApiClient({
      serverUrl,
      token,
      connectivity,
      fetch: fetchWithFaults,
    });
    return new WheelStore({ api, storage, tabs, createUuid: randomUUID });
  }

  const device = {
    storage,
    tabs,
    sendRequest,
    network: 'online' as NetworkState,
    store: createStore(),
    getState: () => device.store.local.state.getState(),
    getWheel: () => arrangeOwnWheel(device.getState().entries.values()),
    getPendingCount: () => listPendingChanges(device.getState().queue).length,
    syncNow: () => device.store.scheduler.requestSync(),
    restartApp() {
      device.store.stop();
      device.store = createStore();
      return device.store.start();
    },
  };
  onTestFinished(() => device.store.stop());
  await device.store.start();
  return device;
}
