import { getChannelKey } from '@book-lovers/core/chat/channel';
import {
  messageBodySchema,
  type Message,
} from '@book-lovers/core/chat/message';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../devices/devices';
import { createPrefixedStorage } from '../../devices/prefixed-storage';
import type { ApiClient } from '../api/api-client';
import { classifyApiError, getErrorMessage } from '../api/api-error';
import type { Timeline } from './timeline';

const CHAT_KEY_PREFIX = 'chat/';
const DRAFT_KEY = 'draft';
const UNSENT_KEY_PREFIX = 'unsent/';
const EMPTY_DRAFT: Draft = { body: '', spoilerLevel: 0 };

type Draft = Pick<Message, 'body' | 'spoilerLevel'>;

export interface UnsentMessage
  extends Draft, Pick<Message, 'id' | 'createdAt'> {
  /** Why the last attempt failed, in the member's words. Null while sending. */
  failure: string | null;
}

interface OutboxState {
  draft: Draft;
  unsentMessages: UnsentMessage[];
  /** The latest write failed, so the text would not survive a restart. */
  hasStorageError: boolean;
}

export interface OutboxDependencies {
  api: ApiClient;
  storage: KeyValueStorage;
  createUuid: () => string;
}

/** Keys sort in the order of writing. */
function getUnsentKey({ createdAt, id }: UnsentMessage): string {
  return `${UNSENT_KEY_PREFIX}${createdAt}/${id}`;
}

/** The text stays on screen, so it must still be true once back online. */
function describeFailure(error: unknown): string {
  return classifyApiError(error) === 'offline'
    ? 'The connection was lost.'
    : getErrorMessage(error);
}

export function canSendDraft({ body }: Draft): boolean {
  return messageBodySchema.safeParse(body).success;
}

/** Counts the unsent messages and non-empty drafts stored for all channels. */
export async function countUnsentMessages(
  storage: KeyValueStorage,
): Promise<number> {
  const items = await storage.listItems(CHAT_KEY_PREFIX);
  return items.filter(
    ([, json]) => (JSON.parse(json) as Draft).body.trim() !== '',
  ).length;
}

/** The text of one channel that the server does not have. It survives a restart. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({
    draft: EMPTY_DRAFT,
    unsentMessages: [],
    hasStorageError: false,
  }));

  private readonly storage: KeyValueStorage;
  private readonly restoration: Promise<void>;
  /** Sends one message at a time, so that they are stored in the order written. */
  private sendQueue: Promise<void>;

  constructor(
    private readonly timeline: Timeline,
    private readonly dependencies: OutboxDependencies,
  ) {
    const prefix = `${CHAT_KEY_PREFIX}${getChannelKey(timeline.channel)}/`;
    this.storage = createPrefixedStorage(dependencies.storage, prefix);
    this.restoration = this.trackStorageError(this.restoreState());
    this.sendQueue = this.restoration;
    timeline.state.subscribe(() => this.removeDeliveredMessages());
  }

  updateDraft(fields: Partial<Draft>): void {
    const draft = { ...this.state.getState().draft, ...fields };
    this.state.setState({ draft });
    this.writeItems([[DRAFT_KEY, JSON.stringify(draft)]]);
  }

  /** Adds suggested text without replacing what the member has typed. */
  async appendToDraft(text: string): Promise<void> {
    await this.restoration;
    const { body } = this.state.getState().draft;
    if (!body.includes(text)) {
      this.updateDraft({ body: `${body}\n${text}`.trimStart() });
    }
  }

  /** Resolves when the attempt has ended. Does nothing for an invalid draft. */
  async sendDraft(): Promise<void> {
    const { draft, unsentMessages } = this.state.getState();
    if (!canSendDraft(draft)) {
      return;
    }
    const message: UnsentMessage = {
      id: this.dependencies.createUuid(),
      body: draft.body.trim(),
      spoilerLevel: draft.spoilerLevel,
      createdAt: new Date().toISOString(),
      failure: null,
    };
    this.state.setState({
      draft: EMPTY_DRAFT,
      unsentMessages: [...unsentMessages, message],
    });
    this.writeItems([
      [DRAFT_KEY, null],
      [getUnsentKey(message), JSON.stringify(message)],
    ]);
    await this.sendMessage(message);
  }

  /** Sends or retries `message`. Its id stays the same, so it is stored once. */
  sendMessage(message: UnsentMessage): Promise<void> {
    this.setFailure(message.id, null);
    this.sendQueue = this.sendQueue.then(() => this.postMessage(message));
    return this.sendQueue;
  }

  removeMessage(message: UnsentMessage): void {
    this.state.setState(({ unsentMessages }) => ({
      unsentMessages: unsentMessages.filter(({ id }) => id !== message.id),
    }));
    this.writeItems([[getUnsentKey(message), null]]);
  }

  private async postMessage(message: UnsentMessage): Promise<void> {
    const { id, body, spoilerLevel } = message;
    const input = { id, channel: this.timeline.channel, body, spoilerLevel };
    try {
      const stored = await this.dependencies.api.chat.sendMessage.mutate(input);
      this.removeMessage(message);
      if (stored) {
        this.timeline.addSentMessage(stored);
      }
    } catch (error) {
      this.setFailure(id, describeFailure(error));
    }
  }

  private setFailure(messageId: string, failure: string | null): void {
    this.state.setState(({ unsentMessages }) => ({
      unsentMessages: unsentMessages.map((message) =>
        message.id === messageId ? { ...message, failure } : message,
      ),
    }));
  }

  /** A message whose response was lost still arrives by the socket or a page. */
  private removeDeliveredMessages(): void {
    const { history } = this.timeline.state.getState();
    for (const message of this.state.getState().unsentMessages) {
      if (history?.messages.some(({ id }) => id === message.id)) {
        this.removeMessage(message);
      }
    }
  }

  private async restoreState(): Promise<void> {
    const [draftJson, unsentItems] = await Promise.all([
      this.storage.getItem(DRAFT_KEY),
      this.storage.listItems(UNSENT_KEY_PREFIX),
    ]);
    const restoredMessages = unsentItems.map(([, json]) => ({
      ...(JSON.parse(json) as UnsentMessage),
      failure: 'The app closed before it was sent.',
    }));
    this.state.setState(({ draft, unsentMessages }) => ({
      draft:
        draftJson && draft === EMPTY_DRAFT
          ? (JSON.parse(draftJson) as Draft)
          : draft,
      unsentMessages: [...restoredMessages, ...unsentMessages],
    }));
    this.removeDeliveredMessages();
  }

  private writeItems(items: [key: string, value: string | null][]): void {
    void this.trackStorageError(this.storage.writeItems(items));
  }

  private trackStorageError(operation: Promise<void>): Promise<void> {
    return operation.then(
      () => this.state.setState({ hasStorageError: false }),
      () => this.state.setState({ hasStorageError: true }),
    );
  }
}
