import {
  getChannelKey,
  isSameChannel,
  type Channel,
} from '@book-lovers/core/chat/channel';
import { messageBodySchema } from '@book-lovers/core/chat/message';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../devices/devices';
import {
  createEmptyDraft,
  getStorageKey,
  hasContent,
  readOutbox,
  toStorageItem,
  type Draft,
  type StorageItem,
  type UnsentMessage,
} from './outbox-storage';

interface OutboxState {
  /** By channel key. */
  drafts: Record<string, Draft>;
  /** Of every channel, in the order of writing. */
  unsentMessages: UnsentMessage[];
  /** The latest write failed, so the text would not survive a restart. */
  hasStorageError: boolean;
}

export interface OutboxDependencies {
  storage: KeyValueStorage;
  createUuid: () => string;
}

export function canSendDraft({ body, book }: Draft): boolean {
  const { data: text } = messageBodySchema.safeParse(body);
  return text !== undefined && (text !== '' || book !== null);
}

/** The device's drafts and unsent messages, in every channel. They survive a restart. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({
    drafts: {},
    unsentMessages: [],
    hasStorageError: false,
  }));

  /** Resolves when what the device has stored is in `state`. */
  readonly restoration: Promise<void>;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.restoration = this.trackStorageError(this.restoreState());
  }

  getDraft(channel: Channel): Draft {
    const { drafts } = this.state.getState();
    return drafts[getChannelKey(channel)] ?? createEmptyDraft(channel);
  }

  updateDraft(channel: Channel, fields: Partial<Draft>): void {
    const draft = { ...this.getDraft(channel), ...fields, channel };
    this.setDraft(draft);
    this.writeItems([toStorageItem(draft)]);
  }

  clearDraft(channel: Channel): void {
    this.writeItems([this.takeDraft(channel)]);
  }

  /** Adds suggested text without replacing what the member has typed. */
  async appendToDraft(channel: Channel, text: string): Promise<void> {
    await this.restoration;
    const { body } = this.getDraft(channel);
    if (!body.includes(text)) {
      this.updateDraft(channel, { body: `${body}\n${text}`.trimStart() });
    }
  }

  /** Turns the draft into a queued message. Does nothing for an invalid draft. */
  queueDraft(channel: Channel, defaultSpoilerPercent: number): void {
    const draft = this.getDraft(channel);
    if (!canSendDraft(draft)) {
      return;
    }
    const { unsentMessages } = this.state.getState();
    // The timestamp orders the queue, so it ascends even if the clock does not.
    const previous = unsentMessages.at(-1);
    const minTime = previous ? Date.parse(previous.createdAt) + 1 : 0;
    const message: UnsentMessage = {
      ...draft,
      id: this.dependencies.createUuid(),
      body: draft.body.trim(),
      spoilerPercent: draft.spoilerPercent ?? defaultSpoilerPercent,
      createdAt: new Date(Math.max(Date.now(), minTime)).toISOString(),
      status: 'queued',
      failure: null,
    };
    this.writeItems([this.takeDraft(channel), toStorageItem(message)]);
    this.state.setState({ unsentMessages: [...unsentMessages, message] });
  }

  findMessage(messageId: string): UnsentMessage | undefined {
    return this.state
      .getState()
      .unsentMessages.find(({ id }) => id === messageId);
  }

  updateMessage(messageId: string, fields: Partial<UnsentMessage>): void {
    const current = this.findMessage(messageId);
    if (current) {
      const updated = { ...current, ...fields };
      this.state.setState(({ unsentMessages }) => ({
        unsentMessages: unsentMessages.map((message) =>
          message === current ? updated : message,
        ),
      }));
      this.writeItems([toStorageItem(updated)]);
    }
  }

  removeMessage(message: UnsentMessage): void {
    this.state.setState(({ unsentMessages }) => ({
      unsentMessages: unsentMessages.filter(({ id }) => id !== message.id),
    }));
    this.writeItems([[getStorageKey(message), null]]);
  }

  /** Follows a merge of books: moves a room's draft and messages to another room. */
  async moveChannel(source: Channel, target: Channel): Promise<void> {
    await this.restoration;
    const draft = this.getDraft(source);
    if (hasContent(draft)) {
      const { body, book, spoilerPercent } = this.getDraft(target);
      this.updateDraft(target, {
        ...draft,
        body: `${body}\n${draft.body}`.trim(),
        book: book ?? draft.book,
        spoilerPercent: Math.max(
          spoilerPercent ?? 0,
          draft.spoilerPercent ?? 0,
        ),
      });
      this.clearDraft(source);
    }
    for (const { id, channel } of this.state.getState().unsentMessages) {
      if (isSameChannel(channel, source)) {
        this.updateMessage(id, { channel: target });
      }
    }
  }

  private setDraft(draft: Draft): void {
    this.state.setState(({ drafts }) => ({
      drafts: { ...drafts, [getChannelKey(draft.channel)]: draft },
    }));
  }

  /** Empties a draft, and returns the write that deletes it from storage. */
  private takeDraft(channel: Channel): StorageItem {
    const emptyDraft = createEmptyDraft(channel);
    this.setDraft(emptyDraft);
    return [getStorageKey(emptyDraft), null];
  }

  private async restoreState(): Promise<void> {
    const { storage } = this.dependencies;
    const stored = await readOutbox(storage);
    const storedDrafts = Object.fromEntries(
      stored.drafts.map((draft) => [getChannelKey(draft.channel), draft]),
    );
    const storedMessages = stored.unsentMessages.filter(
      ({ id }) => !this.findMessage(id),
    );
    this.state.setState(({ drafts, unsentMessages }) => ({
      drafts: { ...storedDrafts, ...drafts },
      unsentMessages: [...storedMessages, ...unsentMessages],
    }));
    if (stored.upgradeItems.length > 0) {
      await storage.writeItems(stored.upgradeItems);
    }
  }

  private writeItems(items: StorageItem[]): void {
    void this.trackStorageError(this.dependencies.storage.writeItems(items));
  }

  private trackStorageError(operation: Promise<void>): Promise<void> {
    return operation.then(
      () => this.state.setState({ hasStorageError: false }),
      () => this.state.setState({ hasStorageError: true }),
    );
  }
}
