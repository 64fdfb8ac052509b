import { applyChange } from '@book-lovers/core/wheel/apply-change';
import { REFUSALS, updateEntries } from '@book-lovers/core/wheel/change-result';
import {
  toReplacements,
  type EntryReplacements,
} from '@book-lovers/core/wheel/redirect-change';
import {
  MAX_CHANGES_PER_SYNC,
  type SyncReply,
  type SyncRequest,
} from '@book-lovers/core/wheel/sync-protocol';
import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import type { EntriesById } from '@book-lovers/core/wheel/wheel-entry';
import { createStore } from 'zustand/vanilla';
import { EntryFinder } from './entry-finder';
import {
  getBookTitle,
  listPendingChanges,
  replayChanges,
  type QueuedChange,
} from './queued-change';
import { createReplyBatch } from './reply-batch';
import type { TabCoordinator } from './tab-coordinator';
import type { Checkpoint, StorageBatch, WheelStorage } from './wheel-storage';

export interface WheelState {
  /** Null until the first reply has been stored or loaded. */
  checkpoint: Checkpoint | null;
  serverEntries: EntriesById;
  queue: QueuedChange[];
  /** `serverEntries` with the pending changes replayed: what the member sees. */
  entries: EntriesById;
  /** Lets an open screen follow an entry that turned out to be a duplicate. */
  replacements: EntryReplacements;
}

type StoredState = Pick<WheelState, 'checkpoint' | 'serverEntries' | 'queue'>;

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
    serverEntries: new Map(),
    queue: [],
    entries: new Map(),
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
  enqueueChange(change: WheelChange): Promise<string | null> {
    return this.tabs.runExclusive(async () => {
      const { entries, queue } = await this.refreshState();
      // `applyChange` compares book ids, which the server has yet to resolve.
      if (
        change.type === 'addBook' &&
        this.finder.findEntry(entries, change.book)
      ) {
        return REFUSALS.alreadyOnWheel;
      }
      const result = applyChange(entries, change);
      if (result.refusal !== null) {
        return result.refusal;
      }
      const queued: QueuedChange = {
        sequence: (queue.at(-1)?.sequence ?? 0) + 1,
        change,
        bookTitle: getBookTitle(entries, change),
        refusal: null,
      };
      await this.writeBatch({ savedChanges: [queued] });
      const nextEntries = new Map(entries);
      updateEntries(nextEntries, result);
      this.state.setState({ queue: [...queue, queued], entries: nextEntries });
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
      changes: listPendingChanges(queue).slice(0, MAX_CHANGES_PER_SYNC),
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
      const batch = createReplyBatch(reply, state.queue);
      await this.writeBatch(batch);

      let { serverEntries } = state;
      if (reply.cursor !== requestCursor) {
        const nextEntries = new Map(reply.isSnapshot ? [] : serverEntries);
        updateEntries(nextEntries, batch);
        serverEntries = nextEntries;
      }
      const queue = await this.storage.readQueue();
      this.publishState(
        { checkpoint: batch.checkpoint, serverEntries, queue },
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
      const serverEntries: EntriesById = checkpoint
        ? await this.storage.readEntries()
        : new Map();
      this.publishState({ checkpoint, serverEntries, queue });
    } else if (!isSameQueue(queue, state.queue)) {
      const { serverEntries } = state;
      this.publishState({ checkpoint, serverEntries, queue });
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
      entries: replayChanges(stored.serverEntries, pendingChanges),
      replacements: new Map([...replacements, ...newReplacements]),
    }));
  }
}
