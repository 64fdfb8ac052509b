import { createTaskQueue } from '../task-queue';

/** Coordinates the browser tabs that share one member's stored wheel. */
export interface TabCoordinator {
  /** Runs tasks one at a time, in call order, across all tabs. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  notifyOtherTabs(): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** For a platform where this process is the storage's only user. */
export function createSingleTabCoordinator(): TabCoordinator {
  return {
    runExclusive: createTaskQueue(),
    notifyOtherTabs() {},
    subscribe: () => () => {},
  };
}
