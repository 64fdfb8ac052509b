import type { Channel } from '@book-lovers/core/chat/channel';
import type { MessagePage } from '@book-lovers/core/chat/message';
import type { ApiClient } from '../api/api-client';

/** The sequences of the messages that are on screen. */
export interface VisibleRange {
  oldestSequence: number;
  newestSequence: number;
  /** The channel has no later message. */
  isAtNewest: boolean;
}

/**
 * Moves a channel's read marker as messages come on screen. A jump to a later
 * message leaves it where it is, until the member scrolls back or reaches the end.
 */
export class ReadTracker {
  private readSequence = 0;
  private reportedSequence = 0;
  private hasSkippedMessages = false;
  private report: Promise<void> = Promise.resolve();

  constructor(
    private readonly channel: Channel,
    private readonly api: ApiClient,
  ) {}

  /** Takes the server's marker, which a merge or a restore may have lowered. */
  resetMarker({ firstUnreadSequence, lastSequence }: MessagePage): void {
    this.readSequence = firstUnreadSequence
      ? firstUnreadSequence - 1
      : lastSequence;
    this.reportedSequence = this.readSequence;
  }

  setSkipping(hasSkippedMessages: boolean): void {
    this.hasSkippedMessages = hasSkippedMessages;
  }

  recordVisibleRange(range: VisibleRange): void {
    if (range.isAtNewest || range.oldestSequence <= this.readSequence + 1) {
      this.hasSkippedMessages = false;
    }
    if (!this.hasSkippedMessages) {
      this.readSequence = Math.max(this.readSequence, range.newestSequence);
    }
  }

  /** Tells the server of the marker, unless it knows already. */
  reportMarker(): Promise<void> {
    const { channel, readSequence: sequence } = this;
    if (sequence > this.reportedSequence) {
      this.reportedSequence = sequence;
      this.report = this.api.chat.markChannelRead
        .mutate({ channel, sequence })
        .catch(() => {
          // The next call reports it again.
          this.reportedSequence = 0;
        });
    }
    return this.report;
  }
}
