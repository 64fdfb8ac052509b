import { tryApplyChange } from '@book-lovers/core/wheel/apply-change';
import {
  toReplacements,
  type EntryReplacements,
} from '@book-lovers/core/wheel/redirect-change';
import {
  createRefusal,
  isPrivacyOverride,
  type Refusal,
} from '@book-lovers/core/wheel/refusals';
import {
  takeSyncBatch,
  type SyncReply,
  type SyncRequest,
} from '@book-lovers/core/wheel/sync-protocol';
import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import { createStore } from 'zustand/vanilla';
import { EntryFinder } from './entry-finder';
import {
  getBookTitle,
  listPendingChanges,
  replayChanges,
  type QueuedChange,
  type WheelRecords,
} from './queued-change';
import { applyReplyBatch, createReplyBatch } from './reply-batch';
import type { TabCoordinator } from './tab-coordinator';
import type { Checkpoint, StorageBatch, WheelStorage } from './wheel-storage';

/** Its records are `serverRecords` with the pending changes replayed: what the member sees. */
export interface WheelState extends WheelRecords {
  /** Null until the first reply has been stored or loaded. */
  checkpoint: Checkpoint | null;
  serverRecords: WheelRecords;
  queue: QueuedChange[];
  /** Lets an open screen follow an entry that turned out to be a duplicate. */
  replacements: EntryReplacements;
}

type StoredState = Pick<WheelState, 'checkpoint' | 'serverRecords' | 'queue'>;

const NO_RECORDS: WheelRecords = {
  entries: new Map(),
  removedEntries: new Map(),
};

function isSameQueue(first: QueuedChange[], second: QueuedChange[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ change, refusal }, index) =>
        change.id === second[index]?.change.id &&
        refusal === second[index].refusal,
    )
  );
}

/**
 * The cache and the queue, in storage and mirrored in `state`. Another tab may
 * have written, so each operation takes the lock and first rereads the storage.
 */
export class LocalWheel {
  readonly state = createStore<WheelState>(() => ({
    checkpoint: null,
    ...NO_RECORDS,
    serverRecords: NO_RECORDS,
    queue: [],
    replacements: new Map(),
  }));
  readonly finder = new EntryFinder();

  constructor(
    private readonly storage: WheelStorage,
    private readonly tabs: TabCoordinator,
  ) {}

  loadState(): Promise<WheelState> {
    return this.tabs.runExclusive(() => this.refreshState());
  }

  /** Stores `change` and then shows it. Returns the reason if it is refused. */
  enqueueChange(change: WheelChange): Promise<Refusal | null> {
    return this.tabs.runExclusive(async () => {
      const { entries, removedEntries, queue } = await this.refreshState();
      const duplicateRefusal = this.finder.findDuplicateRefusal(
        entries,
        change,
      );
      if (duplicateRefusal) {
        return duplicateRefusal;
      }
      const { refusal } = tryApplyChange(entries, change, console.error);
      // The server reports a privacy override, once it has saved the change.
      if (refusal !== null && !isPrivacyOverride(refusal)) {
        return createRefusal(refusal);
      }
      const queued: QueuedChange = {
        sequence: (queue.at(-1)?.sequence ?? 0) + 1,
        change,
        bookTitle: getBookTitle(entries, change),
        refusal: null,
      };
      await this.writeBatch({ savedChanges: [queued] });
      this.state.setState({
        ...replayChanges({ entries, removedEntries }, [change]),
        queue: [...queue, queued],
      });
      return null;
    });
  }

  dequeueChange(changeId: string): Promise<void> {
    return this.tabs.runExclusive(async () => {
      await this.writeBatch({ removedChangeIds: [changeId] });
      await this.refreshState();
    });
  }

  async createRequest(): Promise<Omit<SyncRequest, 'localDate'>> {
    const { checkpoint, queue } = await this.loadState();
    return {
      cursor: checkpoint?.cursor ?? null,
      changes: takeSyncBatch(listPendingChanges(queue)),
      acknowledgedChangeIds: checkpoint?.settledChangeIds ?? [],
    };
  }

  /** Returns false, storing nothing, if another tab has advanced the cursor. */
  storeReply(requestCursor: string | null, reply: SyncReply): Promise<boolean> {
    return this.tabs.runExclusive(async () => {
      const state = await this.refreshState();
      if ((state.checkpoint?.cursor ?? null) !== requestCursor) {
        return false;
      }
      const batch = createReplyBatch(reply, state.queue, state.serverRecords);
      await this.writeBatch(batch);

      const isUnchanged =
        reply.cursor === requestCursor && batch.obsoleteRemovalIds.length === 0;
      const serverRecords = isUnchanged
        ? state.serverRecords
        : applyReplyBatch(state.serverRecords, batch);
      const queue = await this.storage.readQueue();
      this.publishState(
        { checkpoint: batch.checkpoint, serverRecords, queue },
        toReplacements(reply.tombstones),
      );
      return true;
    });
  }

  private async writeBatch(batch: StorageBatch): Promise<void> {
    await this.storage.writeBatch(batch);
    this.tabs.notifyOtherTabs();
  }

  /** Reads the entries only if the stored cursor differs from the one in memory. */
  private async refreshState(): Promise<WheelState> {
    const state = this.state.getState();
    const checkpoint = await this.storage.readCheckpoint();
    const queue = await this.storage.readQueue();
    if (checkpoint?.cursor !== state.checkpoint?.cursor) {
      const serverRecords = checkpoint
        ? await this.storage.readWheelRecords(checkpoint)
        : NO_RECORDS;
      this.publishState({ checkpoint, serverRecords, queue });
    } else if (!isSameQueue(queue, state.queue)) {
      const { serverRecords } = state;
      this.publishState({ checkpoint, serverRecords, queue });
    }
    return this.state.getState();
  }

  private publishState(
    stored: StoredState,
    newReplacements: EntryReplacements = new Map(),
  ): void {
    const pendingChanges = listPendingChanges(stored.queue);
    this.state.setState(({ replacements }) => ({
      ...stored,
      ...replayChanges(stored.serverRecords, pendingChanges),
      replacements: new Map([...replacements, ...newReplacements]),
    }));
  }
}
