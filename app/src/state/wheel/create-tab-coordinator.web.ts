import {
  createSingleTabCoordinator,
  type TabCoordinator,
} from '../../data/wheel/tab-coordinator';

const RESOURCE_NAME = 'wheel';

// One for the page: a channel receives the messages of every other channel.
const channel = new BroadcastChannel(RESOURCE_NAME);

export function createTabCoordinator(): TabCoordinator {
  // Web Locks need HTTPS or localhost, which a dev server on a LAN is not.
  const fallback = createSingleTabCoordinator();
  return {
    runExclusive: (task) =>
      window.isSecureContext
        ? navigator.locks.request(RESOURCE_NAME, task)
        : fallback.runExclusive(task),
    notifyOtherTabs: () => channel.postMessage(null),
    subscribe(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
