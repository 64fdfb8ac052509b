import { getChannelKey, type Channel } from '@book-lovers/core/chat/channel';
import type { MessagePreview } from '@book-lovers/core/chat/message';
import type {
  Inbox,
  ServerFrame,
} from '@book-lovers/core/chat/socket-protocol';
import { createStore } from 'zustand/vanilla';
import { ChatSocket, type SocketConfig } from './chat-socket';
import { Outbox, type OutboxDependencies } from './outbox';
import { OutboxSender, type SenderDependencies } from './outbox-sender';
import { Timeline } from './timeline';

interface ChatOptions
  extends SocketConfig, OutboxDependencies, SenderDependencies {
  memberId: string;
}

interface InboxState {
  /** Null until the server has first reported it. */
  unreadCount: number | null;
  /** The id of the newest direct message that is unread now. */
  latestUnreadId: string | null;
  /** The newest direct message seen unread. Only a newer one replaces it. */
  newestMessage: MessagePreview | null;
}

/** One member's chat: the socket, the inbox, the outbox, and each channel's timeline. */
export class ChatClient {
  readonly socket: ChatSocket;
  readonly outbox: Outbox;
  readonly sender: OutboxSender;
  /** Notifies its subscribers whenever a conversation or a block changes. */
  readonly inbox = createStore<InboxState>(() => ({
    unreadCount: null,
    latestUnreadId: null,
    newestMessage: null,
  }));

  private readonly timelines = new Map<string, Timeline>();

  constructor(private readonly options: ChatOptions) {
    this.socket = new ChatSocket(options, (frame) => this.handleFrame(frame));
    this.outbox = new Outbox(options);
    this.sender = new OutboxSender(this.outbox, options, (channel, message) =>
      this.getTimeline(channel).receiveMessage(message),
    );
  }

  getTimeline(channel: Channel): Timeline {
    return (
      this.timelines.get(getChannelKey(channel)) ?? this.createTimeline(channel)
    );
  }

  /** Skips what was already unread at start. Returns the unsubscribe function. */
  addDirectMessageListener(
    listener: (message: MessagePreview) => void,
  ): () => void {
    return this.inbox.subscribe(({ newestMessage }, previous) => {
      const isFirstReport = previous.unreadCount === null;
      if (
        newestMessage &&
        newestMessage !== previous.newestMessage &&
        !isFirstReport
      ) {
        listener(newestMessage);
      }
    });
  }

  private createTimeline(channel: Channel): Timeline {
    const timeline = new Timeline(channel, {
      ...this.options,
      socket: this.socket,
    });
    this.timelines.set(getChannelKey(channel), timeline);
    // A message whose response was lost still arrives by the socket or a page.
    timeline.state.subscribe(({ history }) => {
      for (const { id } of this.outbox.state.getState().unsentMessages) {
        if (history?.messages.some((message) => message.id === id)) {
          this.sender.confirmDelivery(id);
        }
      }
    });
    return timeline;
  }

  private updateInbox({ unreadCount, latestUnread }: Inbox): void {
    const { newestMessage } = this.inbox.getState();
    const isNewer =
      latestUnread && latestUnread.createdAt > (newestMessage?.createdAt ?? '');
    this.inbox.setState({
      unreadCount,
      latestUnreadId: latestUnread?.id ?? null,
      newestMessage: isNewer ? latestUnread : newestMessage,
    });
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        for (const timeline of this.timelines.values()) {
          timeline.resumeSubscription();
        }
        void this.sender.flushOutbox();
        break;
      case 'inbox':
        this.updateInbox(frame);
        break;
      case 'changes':
        this.getTimeline(frame.channel).receiveChanges(frame);
        break;
      case 'reset':
        void this.getTimeline(frame.channel).reloadHistory();
        break;
      case 'invalidate':
        for (const timeline of this.timelines.values()) {
          timeline.invalidateHistory();
        }
        break;
      case 'heartbeat':
        break;
    }
  }
}
