import { toKnownCode } from '@book-lovers/core/wheel/refusals';
import type { RemovedEntry } from '@book-lovers/core/wheel/sync-protocol';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { KeyValueStorage } from '../../devices/devices';
import { StorageError } from '../api/api-error';
import type { QueuedChange, WheelRecords } from './queued-change';
import {
  reparseChange,
  upgradeFormat1Change,
  upgradeFormat1Entry,
} from './upgrade-format';

/** Raise it when a stored type changes. See docs/wheel-sync.md. */
const FORMAT_VERSION = 2;

/** No server has issued it, so it requests a snapshot. */
const UNKNOWN_CURSOR = '00000000-0000-0000-0000-000000000000';

const CHECKPOINT_KEY = 'wheel/checkpoint';
const ENTRY_PREFIX = 'wheel/entry/';
const REMOVED_PREFIX = 'wheel/removed/';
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
  savedRemovals?: RemovedEntry[];
  obsoleteRemovalIds?: string[];
  savedChanges?: QueuedChange[];
  removedChangeIds?: string[];
}

type Versioned<Value> = Value & { formatVersion: number };

function toVersionedJson(value: object): string {
  return JSON.stringify({ ...value, formatVersion: FORMAT_VERSION });
}

function upgradeChange({
  formatVersion,
  ...queued
}: Versioned<QueuedChange>): QueuedChange {
  if (formatVersion === FORMAT_VERSION) {
    return queued;
  }
  return formatVersion === 1
    ? upgradeFormat1Change(queued)
    : reparseChange({
        ...queued,
        refusal: queued.refusal && toKnownCode(queued.refusal),
      });
}

function throwStorageError(cause: unknown): never {
  throw new StorageError("The wheel's storage failed", { cause });
}

/** One member's cache and queue, with one record for each entry and change. */
export class WheelStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns null for a cache in an unknown format, which a snapshot replaces. */
  async readCheckpoint(): Promise<Checkpoint | null> {
    const json = await this.storage
      .getItem(CHECKPOINT_KEY)
      .catch(throwStorageError);
    const stored = json ? (JSON.parse(json) as Versioned<Checkpoint>) : null;
    if (stored?.formatVersion === 1) {
      return { ...stored, cursor: UNKNOWN_CURSOR };
    }
    return stored?.formatVersion === FORMAT_VERSION ? stored : null;
  }

  /** Entries of format 1 are upgraded as they are read, until a snapshot replaces them. */
  async readWheelRecords({ cursor }: Checkpoint): Promise<WheelRecords> {
    const storedEntries = await this.readRecords<WheelEntry>(ENTRY_PREFIX);
    const removals = await this.readRecords<RemovedEntry>(REMOVED_PREFIX);
    const entries =
      cursor === UNKNOWN_CURSOR
        ? storedEntries.map(upgradeFormat1Entry)
        : storedEntries;
    return {
      entries: new Map(entries.map((entry) => [entry.id, entry])),
      removedEntries: new Map(
        removals.map((removed) => [removed.entry.id, removed]),
      ),
    };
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
      for (const [key] of await this.listItems(ENTRY_PREFIX)) {
        items.set(key, null);
      }
    }
    for (const entryId of batch.removedEntryIds ?? []) {
      items.set(ENTRY_PREFIX + entryId, null);
    }
    for (const entry of batch.savedEntries ?? []) {
      items.set(ENTRY_PREFIX + entry.id, JSON.stringify(entry));
    }
    for (const entryId of batch.obsoleteRemovalIds ?? []) {
      items.set(REMOVED_PREFIX + entryId, null);
    }
    for (const removed of batch.savedRemovals ?? []) {
      items.set(REMOVED_PREFIX + removed.entry.id, JSON.stringify(removed));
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
    return this.storage.writeItems([...items]).catch(throwStorageError);
  }

  private listItems(prefix: string): Promise<[string, string][]> {
    return this.storage.listItems(prefix).catch(throwStorageError);
  }

  private async readRecords<Value>(prefix: string): Promise<Value[]> {
    const items = await this.listItems(prefix);
    return items.map(([, json]) => JSON.parse(json) as Value);
  }
}
