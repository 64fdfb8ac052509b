import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Counted from the end of a run, so that a slow run leaves time for requests. */
const TICK_MS = 100;
const RETRY_DELAY_MS = 500;

/**
 * Runs a task on request, at most once a tick and never concurrently. An idle
 * task starts at once, requests during a run share the next run, and a failed
 * run is repeated.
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
        await this.runTask();
        await sleep(TICK_MS);
      } catch (err) {
        this.logger.warn({ err }, 'Chat delivery failed');
        await sleep(RETRY_DELAY_MS);
        this.isRequested = !this.isStopped;
      }
    }
    this.loop = undefined;
  }
}
