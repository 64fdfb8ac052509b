import { getChannelKey, type Channel } from '@book-lovers/core/chat/channel';
import type { MessagePreview } from '@book-lovers/core/chat/message';
import type {
  Inbox,
  ServerFrame,
} from '@book-lovers/core/chat/socket-protocol';
import { createStore } from 'zustand/vanilla';
import { ChatSocket, type SocketConfig } from './chat-socket';
import { Outbox, type OutboxDependencies } from './outbox';
import { Timeline } from './timeline';

export interface ChannelStores {
  timeline: Timeline;
  outbox: Outbox;
}

interface InboxState {
  /** Null until the server has first reported it. */
  unreadCount: number | null;
  /** The newest direct message seen unread. Only a newer one replaces it. */
  newestMessage: MessagePreview | null;
}

/** One member's chat: the socket, the inbox, and the stores of each channel. */
export class ChatClient {
  readonly socket: ChatSocket;
  /** Notifies its subscribers whenever any of the member's threads changes. */
  readonly inbox = createStore<InboxState>(() => ({
    unreadCount: null,
    newestMessage: null,
  }));

  private readonly storesByChannelKey = new Map<string, ChannelStores>();

  constructor(private readonly options: SocketConfig & OutboxDependencies) {
    this.socket = new ChatSocket(options, (frame) => this.handleFrame(frame));
  }

  getChannelStores(channel: Channel): ChannelStores {
    const channelKey = getChannelKey(channel);
    let stores = this.storesByChannelKey.get(channelKey);
    if (!stores) {
      const timeline = new Timeline(channel, this.options.api, this.socket);
      stores = { timeline, outbox: new Outbox(timeline, this.options) };
      this.storesByChannelKey.set(channelKey, stores);
    }
    return stores;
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

  private updateInbox({ unreadCount, latestUnread }: Inbox): void {
    const { newestMessage } = this.inbox.getState();
    const isNewer =
      latestUnread && latestUnread.createdAt > (newestMessage?.createdAt ?? '');
    this.inbox.setState({
      unreadCount,
      newestMessage: isNewer ? latestUnread : newestMessage,
    });
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        for (const { timeline } of this.storesByChannelKey.values()) {
          timeline.resumeSubscription();
        }
        break;
      case 'inbox':
        this.updateInbox(frame);
        break;
      case 'changes':
        this.getChannelStores(frame.channel).timeline.receiveChanges(frame);
        break;
      case 'reset':
        void this.getChannelStores(frame.channel).timeline.reloadHistory();
        break;
      case 'invalidate':
        for (const { timeline } of this.storesByChannelKey.values()) {
          timeline.invalidateHistory();
        }
        break;
      case 'heartbeat':
        break;
    }
  }
}
