import type { Channel } from '@book-lovers/core/chat/channel';
import type {
  Message,
  PageRequest,
  ReactionKind,
} from '@book-lovers/core/chat/message';
import type { ChannelChanges } from '@book-lovers/core/chat/socket-protocol';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { classifyApiError, isTransientError } from '../api/api-error';
import { getRetryDelayMs } from '../api/backoff';
import type { ChatSocket } from './chat-socket';
import {
  addPage,
  applyFrame,
  mergeMessages,
  removeMessages,
  replaceHistory,
  trimHistory,
  type History,
} from './history';
import { ReadTracker, type VisibleRange } from './read-tracker';

export type Position =
  { kind: 'newest' | 'firstUnread' } | { kind: 'message'; messageId: string };

export type PageDirection = 'older' | 'newer';
type PageStatus = 'idle' | 'loading' | 'failed';

interface TimelineState {
  /** Null until a page has loaded, and after access is refused. */
  history: History | null;
  /** Why the history failed to load, or null. */
  error: unknown;
  /** The list scrolls here whenever this is a new object. */
  scrollTarget: Position;
  olderPageStatus: PageStatus;
  newerPageStatus: PageStatus;
}

interface TimelineDependencies {
  memberId: string;
  api: ApiClient;
  socket: ChatSocket;
}

function toPageCentre(position: Position): PageRequest['around'] {
  if (position.kind === 'message') {
    return position.messageId;
  }
  return position.kind === 'firstUnread' ? 'firstUnread' : undefined;
}

/** The stored messages of one channel, kept current while a screen shows them. */
export class Timeline {
  readonly state = createStore<TimelineState>(() => ({
    history: null,
    error: null,
    scrollTarget: { kind: 'newest' },
    olderPageStatus: 'idle',
    newerPageStatus: 'idle',
  }));
  readonly readTracker: ReadTracker;

  private viewerCount = 0;
  /** Identifies the latest reload, so that an earlier one's response is ignored. */
  private reloadCount = 0;
  private isReloadNeeded = true;
  /** The next frame has what was missed while the socket was down. */
  private isCatchingUp = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private position: Position = { kind: 'firstUnread' };
  /** Undefined until the list has shown `position`. */
  private visibleRange: VisibleRange | undefined;

  constructor(
    readonly channel: Channel,
    private readonly dependencies: TimelineDependencies,
  ) {
    this.readTracker = new ReadTracker(channel, dependencies.api);
  }

  /** Loads the page at `position` and subscribes. Returns a function that ends this. */
  addViewer(position: Position): () => void {
    this.viewerCount += 1;
    this.cancelReload();
    void this.showPosition(position);
    return () => {
      this.viewerCount -= 1;
      if (this.viewerCount === 0) {
        this.cancelReload();
        const { channel, dependencies } = this;
        dependencies.socket.sendFrame({ type: 'unsubscribe', channel });
      }
    };
  }

  /** Scrolls to `position`, after loading its page if that is needed. */
  async showPosition(position: Position): Promise<void> {
    this.position = position;
    this.visibleRange = undefined;
    this.readTracker.setSkipping(position.kind === 'message');
    const { history } = this.state.getState();
    const isLoaded =
      position.kind === 'message'
        ? history?.messages.some(({ id }) => id === position.messageId)
        : history?.newerCursor === null;
    if (isLoaded) {
      this.state.setState({ scrollTarget: { ...position } });
    }
    if (!isLoaded || this.isReloadNeeded) {
      await this.reloadHistory();
    }
  }

  /** Keeps the place of a member who has scrolled back. */
  async reloadHistory(retryCount = 0): Promise<void> {
    this.cancelReload();
    if (this.viewerCount === 0) {
      return;
    }
    const { channel, reloadCount, position, visibleRange } = this;
    const isScrolledBack = visibleRange?.isAtNewest === false;
    try {
      await this.readTracker.reportMarker();
      const page = await this.dependencies.api.chat.listMessages.query({
        channel,
        around: isScrolledBack
          ? visibleRange.newestSequence
          : toPageCentre(position),
      });
      if (reloadCount === this.reloadCount) {
        this.isReloadNeeded = false;
        this.readTracker.resetMarker(page);
        this.state.setState(({ history, scrollTarget }) => ({
          history: replaceHistory(history, page),
          scrollTarget: isScrolledBack ? scrollTarget : { ...position },
          error: null,
        }));
        this.subscribeToChanges();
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

  /** Asks a new socket for every change after the loaded history. */
  resumeSubscription(): void {
    if (this.isReloadNeeded) {
      void this.reloadHistory();
    } else {
      this.isCatchingUp = true;
      this.subscribeToChanges();
    }
  }

  async loadPage(direction: PageDirection): Promise<void> {
    const cursorName = `${direction}Cursor` as const;
    const statusName = `${direction}PageStatus` as const;
    const state = this.state.getState();
    const cursor = state.history?.[cursorName];
    if (!cursor || state[statusName] === 'loading') {
      return;
    }
    const { channel, reloadCount } = this;
    this.state.setState({ [statusName]: 'loading' });
    try {
      const page = await this.dependencies.api.chat.listMessages.query({
        channel,
        [direction === 'older' ? 'beforeSequence' : 'afterSequence']: cursor,
      });
      if (reloadCount === this.reloadCount && !this.isReloadNeeded) {
        this.updateHistory((history) =>
          history[cursorName] === cursor
            ? addPage(history, cursorName, page)
            : history,
        );
        this.subscribeToChanges();
      }
      this.state.setState({ [statusName]: 'idle' });
    } catch {
      this.state.setState({ [statusName]: 'failed' });
    }
  }

  recordVisibleRange(range: VisibleRange): void {
    if (this.isReloadNeeded) {
      return;
    }
    this.visibleRange = range;
    this.position = { kind: 'firstUnread' };
    this.readTracker.recordVisibleRange(range);
    const replies = this.state.getState().history?.unreadReplies ?? [];
    const unreadReplies = replies.filter(
      ({ sequence }) => sequence > range.newestSequence,
    );
    if (unreadReplies.length < replies.length) {
      this.updateHistory((history) => ({ ...history, unreadReplies }));
    }
  }

  receiveChanges(changes: ChannelChanges): void {
    const { memberId } = this.dependencies;
    const { afterSequence, messages } = changes;
    const newMessages = messages.filter(
      ({ sequence }) => sequence > afterSequence,
    );
    const hasBacklog = this.isCatchingUp && newMessages.length > 1;
    this.isCatchingUp = false;
    // Following the newest message would scroll past what was missed.
    if (hasBacklog && this.visibleRange?.isAtNewest) {
      const firstUnreadSequence = afterSequence + 1;
      this.updateHistory((history) => ({ ...history, firstUnreadSequence }));
      this.state.setState({ scrollTarget: { kind: 'firstUnread' } });
    }
    this.updateHistory((history) => applyFrame(history, changes, memberId));
  }

  /** Shows the response to a send or a reaction, unless a frame has overtaken it. */
  receiveMessage(message: Message): void {
    this.updateHistory((history) =>
      message.revision > history.lastSequence
        ? mergeMessages(history, [message])
        : history,
    );
  }

  async deleteMessage(messageId: string): Promise<void> {
    await this.dependencies.api.chat.deleteMessage.mutate({ messageId });
    this.updateHistory((history) => removeMessages(history, [messageId]));
  }

  async setReaction(
    messageId: string,
    kind: ReactionKind | null,
  ): Promise<void> {
    const { setReaction } = this.dependencies.api.chat;
    this.receiveMessage(await setReaction.mutate({ messageId, kind }));
  }

  private subscribeToChanges(): void {
    const { history } = this.state.getState();
    if (history) {
      this.dependencies.socket.sendFrame({
        type: 'subscribe',
        channel: this.channel,
        afterSequence: history.lastSequence,
        epoch: history.epoch,
      });
    }
  }

  private cancelReload(): void {
    clearTimeout(this.retryTimer);
    this.reloadCount += 1;
    this.isReloadNeeded = true;
  }

  private handleReloadFailure(error: unknown, retryCount: number): void {
    const kind = classifyApiError(error);
    const isRefused = kind === 'rejected' || kind === 'unauthorized';
    this.state.setState(isRefused ? { history: null, error } : { error });
    if (isTransientError(error)) {
      this.retryTimer = setTimeout(
        () => void this.reloadHistory(retryCount + 1),
        getRetryDelayMs(retryCount),
      );
    }
  }

  private updateHistory(update: (history: History) => History): void {
    const visibleSequence = this.visibleRange?.newestSequence ?? Infinity;
    this.state.setState(({ history }) => ({
      history: history && trimHistory(update(history), visibleSequence),
    }));
  }
}
