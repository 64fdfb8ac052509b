import type { Channel } from '@book-lovers/core/chat/channel';
import type { Message } from '@book-lovers/core/chat/message';
import type { ChannelChanges } from '@book-lovers/core/chat/socket-protocol';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { classifyApiError } from '../api/api-error';
import { getRetryDelayMs } from '../api/backoff';
import type { ChatSocket } from './chat-socket';
import {
  addMessages,
  addOlderPage,
  applyChanges,
  removeMessages,
  replaceHistory,
  type History,
} from './history';

interface TimelineState {
  /** Null until the latest page has loaded, and after access is refused. */
  history: History | null;
  /** Why the latest page failed to load, or null. */
  error: unknown;
  olderPageStatus: 'idle' | 'loading' | 'failed';
}

/** The stored messages of one channel, kept current while a screen shows them. */
export class Timeline {
  readonly state = createStore<TimelineState>(() => ({
    history: null,
    error: null,
    olderPageStatus: 'idle',
  }));

  private viewerCount = 0;
  /** Identifies the latest reload, so that an earlier one's response is ignored. */
  private reloadCount = 0;
  private isReloadNeeded = true;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readSequence = 0;
  private readReport: Promise<void> = Promise.resolve();

  constructor(
    readonly channel: Channel,
    private readonly api: ApiClient,
    private readonly socket: ChatSocket,
  ) {}

  /** Loads the latest page and subscribes. Returns a function that ends this. */
  addViewer(): () => void {
    this.viewerCount += 1;
    void this.reloadHistory();
    return () => {
      this.viewerCount -= 1;
      if (this.viewerCount === 0) {
        this.cancelReload();
        this.socket.sendFrame({ type: 'unsubscribe', channel: this.channel });
      }
    };
  }

  async reloadHistory(retryCount = 0): Promise<void> {
    this.cancelReload();
    if (this.viewerCount === 0) {
      return;
    }
    const { channel, reloadCount } = this;
    try {
      const page = await this.api.chat.listMessages.query({ channel });
      if (reloadCount === this.reloadCount) {
        this.isReloadNeeded = false;
        this.state.setState(({ history }) => ({
          history: replaceHistory(history, page),
          error: null,
        }));
        this.resumeSubscription();
      }
    } catch (error) {
      if (reloadCount === this.reloadCount) {
        this.handleReloadFailure(error, retryCount);
      }
    }
  }

  /** Reloads a history that is on screen, and discards one that is only cached. */
  invalidateHistory(): void {
    if (this.viewerCount > 0) {
      void this.reloadHistory();
    } else {
      this.state.setState({ history: null });
    }
  }

  /** Asks the server for every change after the loaded history. */
  resumeSubscription(): void {
    const { history } = this.state.getState();
    if (this.isReloadNeeded || !history) {
      void this.reloadHistory();
      return;
    }
    this.socket.sendFrame({
      type: 'subscribe',
      channel: this.channel,
      afterSequence: history.lastSequence,
    });
  }

  async loadOlderPage(): Promise<void> {
    const { history, olderPageStatus } = this.state.getState();
    const beforeSequence = history?.olderCursor;
    if (!beforeSequence || olderPageStatus === 'loading') {
      return;
    }
    const { channel, reloadCount } = this;
    this.state.setState({ olderPageStatus: 'loading' });
    try {
      const page = await this.api.chat.listMessages.query({
        channel,
        beforeSequence,
      });
      this.updateHistory((current) =>
        reloadCount === this.reloadCount &&
        current.olderCursor === beforeSequence
          ? addOlderPage(current, page)
          : current,
      );
      this.state.setState({ olderPageStatus: 'idle' });
    } catch {
      this.state.setState({ olderPageStatus: 'failed' });
    }
  }

  receiveChanges(changes: ChannelChanges): void {
    this.updateHistory((history) => applyChanges(history, changes));
  }

  addSentMessage(message: Message): void {
    this.updateHistory((history) => addMessages(history, [message]));
  }

  async deleteMessage(messageId: string): Promise<void> {
    await this.api.chat.deleteMessage.mutate({ messageId });
    this.updateHistory((history) => removeMessages(history, [messageId]));
  }

  /** Reports the loaded history as read, unless it has been reported already. */
  markRead(): Promise<void> {
    const sequence = this.state.getState().history?.lastSequence;
    if (sequence && sequence !== this.readSequence) {
      this.readSequence = sequence;
      this.readReport = this.api.chat.markRead
        .mutate({ channel: this.channel, sequence })
        .catch(() => {
          // The next call reports it again.
          this.readSequence = 0;
        });
    }
    return this.readReport;
  }

  private cancelReload(): void {
    clearTimeout(this.retryTimer);
    this.reloadCount += 1;
    this.isReloadNeeded = true;
  }

  private handleReloadFailure(error: unknown, retryCount: number): void {
    const errorKind = classifyApiError(error);
    if (errorKind === 'rejected' || errorKind === 'unauthorized') {
      this.state.setState({ history: null, error });
      return;
    }
    this.state.setState({ error });
    this.retryTimer = setTimeout(
      () => void this.reloadHistory(retryCount + 1),
      getRetryDelayMs(retryCount),
    );
  }

  private updateHistory(update: (history: History) => History): void {
    this.state.setState(({ history }) => ({
      history: history && update(history),
    }));
  }
}
