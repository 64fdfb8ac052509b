import {
  getChannelKey,
  isSameChannel,
  type Channel,
} from '@book-lovers/core/chat/channel';
import type { Message } from '@book-lovers/core/chat/message';
import type { AppRouter } from '@book-lovers/server/router';
import { isTRPCClientError } from '@trpc/client';
import { millisecondsInDay } from 'date-fns/constants';
import type { ApiClient } from '../api/api-client';
import {
  classifyApiError,
  getErrorMessage,
  isTransientError,
} from '../api/api-error';
import { getRetryDelayMs } from '../api/backoff';
import type { Outbox } from './outbox';
import type { UnsentMessage } from './outbox-storage';

export interface SenderDependencies {
  api: ApiClient;
  /** A room may refuse a message only because a wheel change has yet to sync. */
  hasPendingWheelChanges: () => boolean;
}

/** Whether sending the same message again by itself would be wrong or useless. */
function isRefusal(error: unknown): boolean {
  const kind = classifyApiError(error);
  const isOverLimit =
    isTRPCClientError<AppRouter>(error) &&
    error.data?.code === 'TOO_MANY_REQUESTS';
  return kind === 'rejected' || kind === 'bug' || isOverLimit;
}

function describeDelay(error: unknown): string {
  switch (classifyApiError(error)) {
    case 'offline':
      return 'Waiting for a connection.';
    case 'updateRequired':
      return 'Waiting for the app to be updated.';
    default:
      return 'Waiting for the server.';
  }
}

/** Sends the outbox's queued messages, one at a time in each channel. */
export class OutboxSender {
  /** The latest flush of each channel, which the next one waits for. */
  private readonly flushes = new Map<string, Promise<void>>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isRunning = false;

  constructor(
    private readonly outbox: Outbox,
    private readonly dependencies: SenderDependencies,
    private readonly onSent: (channel: Channel, message: Message) => void,
  ) {}

  /** Sends what the device has stored. Returns a function that stops all sending. */
  startSending(): () => void {
    this.isRunning = true;
    void this.flushOutbox();
    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
    };
  }

  async flushOutbox(): Promise<void> {
    await this.outbox.restoration;
    const { unsentMessages } = this.outbox.state.getState();
    const channels = new Map(
      unsentMessages.map(({ channel }) => [getChannelKey(channel), channel]),
    );
    await Promise.all(
      Array.from(channels.values(), (channel) => this.flushChannel(channel)),
    );
  }

  /** Resolves when the attempt has ended. */
  sendDraft(channel: Channel, defaultSpoilerPercent = 0): Promise<void> {
    this.outbox.queueDraft(channel, defaultSpoilerPercent);
    return this.flushChannel(channel);
  }

  /** The message keeps its id, so the server stores it once. */
  retryMessage({ id, channel }: UnsentMessage): Promise<void> {
    const retriedAt = new Date().toISOString();
    this.outbox.updateMessage(id, {
      status: 'queued',
      failure: null,
      retriedAt,
    });
    return this.flushChannel(channel);
  }

  /**
   * Deletes an unsent message on the server too, since a reply may have been lost.
   * Returns false if the server could not be told, in which case that is retried.
   */
  discardMessage(message: UnsentMessage): Promise<boolean> {
    this.outbox.updateMessage(message.id, {
      status: 'discarded',
      body: '',
      book: null,
    });
    return this.postDiscard(message);
  }

  /** Drops the copy of a message that the server is known to have. */
  confirmDelivery(messageId: string): void {
    const message = this.outbox.findMessage(messageId);
    if (message && message.status !== 'discarded') {
      this.outbox.removeMessage(message);
    }
  }

  private flushChannel(channel: Channel): Promise<void> {
    const channelKey = getChannelKey(channel);
    const previous = this.flushes.get(channelKey) ?? this.outbox.restoration;
    const flush = previous.then(() => this.postInOrder(channel));
    this.flushes.set(channelKey, flush);
    return flush;
  }

  private async postInOrder(channel: Channel): Promise<void> {
    let canContinue = true;
    while (canContinue && this.isRunning) {
      const next = this.outbox.state
        .getState()
        .unsentMessages.find(
          (message) =>
            message.status !== 'held' &&
            isSameChannel(message.channel, channel),
        );
      if (!next) {
        return;
      }
      canContinue = await (next.status === 'discarded'
        ? this.postDiscard(next)
        : this.postMessage(next));
    }
  }

  /** Returns false if `message` is still queued, so that later ones must wait. */
  private async postMessage(message: UnsentMessage): Promise<boolean> {
    const { id, channel, body, spoilerPercent, replyToId, book } = message;
    const queuedAt = Date.parse(message.retriedAt ?? message.createdAt);
    if (Date.now() - queuedAt > millisecondsInDay) {
      this.recordFailure(id, 'held', 'You wrote this over a day ago.');
      return true;
    }
    const { api, hasPendingWheelChanges } = this.dependencies;
    const isAccessPending = channel.kind === 'room' && hasPendingWheelChanges();
    try {
      const stored = await api.chat.sendMessage.mutate({
        id,
        channel,
        body,
        spoilerPercent,
        replyToId: replyToId ?? undefined,
        bookId: book?.id,
      });
      this.retryCount = 0;
      this.confirmDelivery(id);
      if (stored) {
        this.onSent(channel, stored);
      }
      return true;
    } catch (error) {
      if (isRefusal(error) && !isAccessPending) {
        this.recordFailure(id, 'held', getErrorMessage(error));
        return true;
      }
      this.recordFailure(id, 'queued', describeDelay(error));
      if (isTransientError(error) || isAccessPending) {
        this.scheduleRetry();
      }
      return false;
    }
  }

  private async postDiscard(message: UnsentMessage): Promise<boolean> {
    try {
      const messageId = message.id;
      await this.dependencies.api.chat.discardMessage.mutate({ messageId });
      this.outbox.removeMessage(message);
      return true;
    } catch (error) {
      if (isTransientError(error)) {
        this.scheduleRetry();
      }
      return false;
    }
  }

  private recordFailure(
    messageId: string,
    status: 'queued' | 'held',
    failure: string,
  ): void {
    // After a sign-out, a write would put the text back on a wiped device.
    if (
      this.isRunning &&
      this.outbox.findMessage(messageId)?.status === 'queued'
    ) {
      this.outbox.updateMessage(messageId, { status, failure });
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.isRunning) {
      const delayMs = getRetryDelayMs(this.retryCount);
      this.retryTimer = setTimeout(() => void this.flushOutbox(), delayMs);
      this.retryCount += 1;
    }
  }
}
