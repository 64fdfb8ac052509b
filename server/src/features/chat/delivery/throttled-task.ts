import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Keeps a task to a sixteenth of the time, until the pause reaches MAX_PAUSE_MS. */
const PAUSE_TO_RUN_RATIO = 15;
const MAX_PAUSE_MS = 80;
const RETRY_DELAY_MS = 500;

/**
 * Runs a task on request, never concurrently and with a pause after each run.
 * An idle task starts at once, requests during a run or a pause share the next
 * run, and a failed run is repeated.
 */
export class ThrottledTask {
  private isRequested = false;
  private isStopped = false;
  private loop: Promise<void> | undefined;

  constructor(
    private readonly runTask: () => Promise<void>,
    private readonly logger: Logger,
  ) {}

  requestRun(): void {
    if (!this.isStopped) {
      this.isRequested = true;
      this.loop ??= this.runWhileRequested();
    }
  }

  /** Completes the runs already requested, and ignores later requests. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.loop;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested) {
      this.isRequested = false;
      try {
        const startMs = performance.now();
        await this.runTask();
        const durationMs = performance.now() - startMs;
        await sleep(Math.min(durationMs * PAUSE_TO_RUN_RATIO, MAX_PAUSE_MS));
      } catch (err) {
        this.logger.warn({ err }, 'Chat delivery failed');
        await sleep(RETRY_DELAY_MS);
        this.isRequested = !this.isStopped;
      }
    }
    this.loop = undefined;
  }
}
