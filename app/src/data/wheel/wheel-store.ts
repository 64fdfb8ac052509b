import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import {
  addChangeMetadata,
  parseChange,
} from '@book-lovers/core/wheel/parse-change';
import { createRefusal, type Refusal } from '@book-lovers/core/wheel/refusals';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { KeyValueStorage } from '../../devices/devices';
import type { ApiClient } from '../api/api-client';
import { StorageError } from '../api/api-error';
import { LocalWheel } from './local-wheel';
import { listPendingChanges } from './queued-change';
import { SyncScheduler } from './sync-scheduler';
import type { TabCoordinator } from './tab-coordinator';
import { WheelStorage } from './wheel-storage';

function toFailureRefusal(error: unknown): Refusal {
  if (error instanceof StorageError) {
    return createRefusal('storageFailed');
  }
  console.error('Queueing a wheel change threw', error);
  return createRefusal('internalError');
}

interface WheelStoreOptions {
  api: ApiClient;
  /** The storage of the signed-in member. */
  storage: KeyValueStorage;
  tabs: TabCoordinator;
  createUuid: () => string;
}

/** One member's wheel on one device. See docs/wheel-sync.md. */
export class WheelStore {
  readonly local: LocalWheel;
  readonly scheduler = new SyncScheduler(() => this.syncOnce());
  private unsubscribeFromTabs: (() => void) | null = null;

  constructor(private readonly options: WheelStoreOptions) {
    this.local = new LocalWheel(
      new WheelStorage(options.storage),
      options.tabs,
    );
  }

  /** Shows the cached wheel, then syncs. Resolves after the first attempt. */
  start(): Promise<void> {
    this.unsubscribeFromTabs = this.options.tabs.subscribe(() => {
      // A failed read is retried, with backoff, as part of a sync.
      this.local.loadState().catch(() => this.scheduler.requestSync());
    });
    return this.scheduler.resumeSync();
  }

  /** Discards a reply in flight, so that the storage can then be wiped. */
  stop(): void {
    this.scheduler.pauseSync();
    this.unsubscribeFromTabs?.();
  }

  /** Resolves once the change is stored: to null, or to why it was refused. */
  async submitChange(
    input: ChangeInput,
    changeId = this.options.createUuid(),
  ): Promise<Refusal | null> {
    const { change, refusal: invalidReason } = parseChange(
      addChangeMetadata(input, changeId, new Date()),
    );
    if (!change) {
      return invalidReason;
    }
    const refusal = await this.local
      .enqueueChange(change)
      .catch(toFailureRefusal);
    if (refusal === null) {
      void this.scheduler.requestSync();
    }
    return refusal;
  }

  dismissRefusal(changeId: string): Promise<Refusal | null> {
    return this.local
      .dequeueChange(changeId)
      .then(() => null, toFailureRefusal);
  }

  private async syncOnce(): Promise<boolean> {
    const request = await this.local.createRequest();
    const reply = await this.options.api.wheel.syncChanges.mutate(
      { ...request, localDate: toLocalDate(new Date()) },
      // A large reply on a slow link would otherwise time out on every retry.
      { context: { isLongRunning: this.scheduler.hasFailedRepeatedly() } },
    );
    if (this.scheduler.isPaused) {
      return false;
    }
    const isStored = await this.local.storeReply(request.cursor, reply);
    const { queue } = this.local.state.getState();
    return !isStored || listPendingChanges(queue).length > 0;
  }
}
