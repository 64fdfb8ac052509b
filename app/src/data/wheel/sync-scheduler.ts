import { createStore } from 'zustand/vanilla';
import { classifyApiError, isTransientError } from '../api/api-error';
import { getRetryDelayMs } from '../api/backoff';

const REPEATED_FAILURE_COUNT = 3;

/**
 * Runs one sync at a time. A transient failure is retried for as long as it
 * takes; any other waits for the next request.
 */
export class SyncScheduler {
  /** `error` is the failure of the latest attempt, or null. */
  readonly state = createStore<{ error: unknown }>(() => ({ error: null }));

  isPaused = true;
  private isSyncRequested = false;
  private activeRun: Promise<void> | null = null;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** `syncOnce` resolves to true if it has to run again. */
  constructor(private readonly syncOnce: () => Promise<boolean>) {}

  resumeSync(): Promise<void> {
    this.isPaused = false;
    return this.requestSync();
  }

  pauseSync(): void {
    this.isPaused = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves when the wheel is up to date or an attempt fails. Never rejects. */
  requestSync(): Promise<void> {
    if (this.isPaused) {
      return Promise.resolve();
    }
    this.isSyncRequested = true;
    this.activeRun ??= this.runUntilIdle();
    return this.activeRun;
  }

  hasFailedRepeatedly(): boolean {
    return this.failureCount >= REPEATED_FAILURE_COUNT;
  }

  private async runUntilIdle(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (this.isSyncRequested && !this.isPaused) {
        this.isSyncRequested = false;
        const hasMoreWork = await this.syncOnce();
        this.isSyncRequested ||= hasMoreWork;
        this.failureCount = 0;
        this.state.setState({ error: null });
      }
    } catch (error) {
      this.handleFailure(error);
    } finally {
      this.activeRun = null;
    }
  }

  private handleFailure(error: unknown): void {
    this.state.setState({ error });
    if (classifyApiError(error) === 'unauthorized') {
      this.pauseSync();
    }
    if (!this.isPaused && isTransientError(error)) {
      const delayMs = getRetryDelayMs(this.failureCount);
      this.retryTimer = setTimeout(() => void this.requestSync(), delayMs);
      this.failureCount += 1;
    }
  }
}
