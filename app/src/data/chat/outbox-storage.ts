import type { StoredBook } from '@book-lovers/core/books/book';
import { getChannelKey, type Channel } from '@book-lovers/core/chat/channel';
import type { KeyValueStorage } from '../../devices/devices';

/** Each format has its own prefix, so that no app reads a format that it predates. */
const KEY_PREFIX = 'outbox/2/';
const FORMAT_1_KEY_PREFIX = 'chat/';
const PERCENT_PER_QUARTER = 25;

export type StorageItem = [key: string, value: string | null];

export interface Draft {
  channel: Channel;
  body: string;
  /** Null leaves it to the channel: the writer's progress in a group, else zero. */
  spoilerPercent: number | null;
  replyToId: string | null;
  book: StoredBook | null;
}

export interface UnsentMessage extends Draft {
  id: string;
  spoilerPercent: number;
  createdAt: string;
  /** When the member last tapped Retry. */
  retriedAt?: string;
  /**
   * `queued` is sent by itself, and `held` waits for a tap. `discarded` was
   * deleted here, and is kept until the server has confirmed that.
   */
  status: 'queued' | 'held' | 'discarded';
  /** Why it is waiting, in the member's words. Null before any failure. */
  failure: string | null;
}

interface Format1Item {
  body: string;
  spoilerLevel: number;
  /** A draft has neither. */
  id?: string;
  createdAt?: string;
}

export function createEmptyDraft(channel: Channel): Draft {
  return {
    channel,
    body: '',
    spoilerPercent: null,
    replyToId: null,
    book: null,
  };
}

export function hasContent({ body, book }: Draft): boolean {
  return body.trim() !== '' || book !== null;
}

/** The keys of unsent messages sort in the order of writing. */
export function getStorageKey(item: Draft | UnsentMessage): string {
  return 'id' in item
    ? `${KEY_PREFIX}unsent/${item.createdAt}/${item.id}`
    : `${KEY_PREFIX}draft/${getChannelKey(item.channel)}`;
}

export function toStorageItem(item: Draft | UnsentMessage): StorageItem {
  return [getStorageKey(item), JSON.stringify(item)];
}

/** `key` is `chat/<room or thread>:<id>/…`. */
function upgradeFormat1Item(key: string, json: string): Draft | UnsentMessage {
  const [, kind, channelId = ''] = key.split(/[/:]/);
  const { body, spoilerLevel, id, createdAt } = JSON.parse(json) as Format1Item;
  const draft = {
    ...createEmptyDraft({
      kind: kind === 'room' ? 'room' : 'conversation',
      id: channelId,
    }),
    body,
    spoilerPercent: spoilerLevel * PERCENT_PER_QUARTER,
  };
  if (!id || !createdAt) {
    return draft;
  }
  const failure = 'The app closed before it was sent.';
  return { ...draft, id, createdAt, status: 'held', failure };
}

interface StoredOutbox {
  drafts: Draft[];
  unsentMessages: UnsentMessage[];
  /** One write of these moves every item of an earlier format to this one. */
  upgradeItems: StorageItem[];
}

export async function readOutbox(
  storage: KeyValueStorage,
): Promise<StoredOutbox> {
  const [format1Items, currentItems] = await Promise.all([
    storage.listItems(FORMAT_1_KEY_PREFIX),
    storage.listItems(KEY_PREFIX),
  ]);
  const upgraded = format1Items.map(([key, json]) =>
    upgradeFormat1Item(key, json),
  );
  const items = [
    ...upgraded,
    ...currentItems.map(
      ([, json]) => JSON.parse(json) as Draft | UnsentMessage,
    ),
  ];
  return {
    drafts: items.filter((item) => !('id' in item)),
    unsentMessages: items
      .filter((item): item is UnsentMessage => 'id' in item)
      .sort(
        (left, right) =>
          Date.parse(left.createdAt) - Date.parse(right.createdAt),
      ),
    upgradeItems: [
      ...format1Items.map(([key]): StorageItem => [key, null]),
      ...upgraded.map(toStorageItem),
    ],
  };
}

/** Counts the unsent messages and non-empty drafts stored for all channels. */
export async function countUnsentMessages(
  storage: KeyValueStorage,
): Promise<number> {
  const { drafts, unsentMessages } = await readOutbox(storage);
  return [...drafts, ...unsentMessages].filter(hasContent).length;
}
