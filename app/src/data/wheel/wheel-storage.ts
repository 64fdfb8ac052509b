import { parseChange } from '@book-lovers/core/wheel/parse-change';
import type {
  EntriesById,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import type { KeyValueStorage } from '../../devices/devices';
import type { QueuedChange } from './queued-change';

/** Raise it when a stored type changes. See docs/wheel-sync.md. */
const FORMAT_VERSION = 1;

const CHECKPOINT_KEY = 'wheel/checkpoint';
const ENTRY_PREFIX = 'wheel/entry/';
const CHANGE_PREFIX = 'wheel/change/';

/** What the last stored reply said, apart from its entries. */
export interface Checkpoint {
  cursor: string;
  daysPerBook: number;
  /** Dequeued by that reply, and acknowledged by the next request. */
  settledChangeIds: string[];
}

export interface StorageBatch {
  checkpoint?: Checkpoint;
  /** Removes every stored entry first. */
  isSnapshot?: boolean;
  savedEntries?: WheelEntry[];
  removedEntryIds?: string[];
  savedChanges?: QueuedChange[];
  removedChangeIds?: string[];
}

type Versioned<Value> = Value & { formatVersion: number };

function toVersionedJson(value: object): string {
  return JSON.stringify({ ...value, formatVersion: FORMAT_VERSION });
}

/** Refuses, instead of discarding, a change that this version cannot read. */
function upgradeChange(stored: Versioned<QueuedChange>): QueuedChange {
  if (stored.formatVersion === FORMAT_VERSION) {
    return stored;
  }
  const { change, refusal } = parseChange(stored.change);
  return change ? { ...stored, change } : { ...stored, refusal };
}

/** One member's cache and queue, with one record for each entry and change. */
export class WheelStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns null for a cache in another format, which a snapshot replaces. */
  async readCheckpoint(): Promise<Checkpoint | null> {
    const json = await this.storage.getItem(CHECKPOINT_KEY);
    const stored = json ? (JSON.parse(json) as Versioned<Checkpoint>) : null;
    return stored?.formatVersion === FORMAT_VERSION ? stored : null;
  }

  async readEntries(): Promise<EntriesById> {
    const entries = await this.readRecords<WheelEntry>(ENTRY_PREFIX);
    return new Map(entries.map((entry) => [entry.id, entry]));
  }

  async readQueue(): Promise<QueuedChange[]> {
    const records =
      await this.readRecords<Versioned<QueuedChange>>(CHANGE_PREFIX);
    return records.map(upgradeChange).sort((a, b) => a.sequence - b.sequence);
  }

  /** Atomic. Removals come first, so a batch may remove and save one entry. */
  async writeBatch(batch: StorageBatch): Promise<void> {
    const items = new Map<string, string | null>();
    if (batch.isSnapshot) {
      for (const [key] of await this.storage.listItems(ENTRY_PREFIX)) {
        items.set(key, null);
      }
    }
    for (const entryId of batch.removedEntryIds ?? []) {
      items.set(ENTRY_PREFIX + entryId, null);
    }
    for (const entry of batch.savedEntries ?? []) {
      items.set(ENTRY_PREFIX + entry.id, JSON.stringify(entry));
    }
    for (const changeId of batch.removedChangeIds ?? []) {
      items.set(CHANGE_PREFIX + changeId, null);
    }
    for (const queued of batch.savedChanges ?? []) {
      items.set(CHANGE_PREFIX + queued.change.id, toVersionedJson(queued));
    }
    if (batch.checkpoint) {
      items.set(CHECKPOINT_KEY, toVersionedJson(batch.checkpoint));
    }
    return this.storage.writeItems([...items]);
  }

  private async readRecords<Value>(prefix: string): Promise<Value[]> {
    const items = await this.storage.listItems(prefix);
    return items.map(([, json]) => JSON.parse(json) as Value);
  }
}
