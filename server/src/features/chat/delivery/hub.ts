import type { Channel } from '@book-lovers/core/chat/channel';
import { CLOSE_CODES } from '@book-lovers/core/chat/socket-protocol';
import type { ServerContext } from '../../../platform/context';
import {
  startNotificationListener,
  type NotificationListener,
} from '../../../platform/database/notifications';
import { SESSION_ENDED_CHANNEL } from '../../auth/sessions';
import { getStreamKey, toStream, type Stream } from '../messages/stream';
import { INBOX_CHANGED_CHANNEL } from '../messages/unread-messages';
import { sendFrame, type Connection } from './connection';
import { InboxFeed } from './inbox-feed';
import { Multimap } from './multimap';
import { StreamFeed, type SubscriptionRequest } from './stream-feed';
import { closeEndedSession } from './verify-sessions';

/** In each process. A further socket replaces the member's oldest. */
const MAX_SOCKETS_PER_MEMBER = 10;

/** The payload is a stream's key, a space, and its counter's new value. */
const STREAM_CHANGED_CHANNEL = 'chat_stream';

/** The payload is the id of a member whose wheel or groups have changed. */
const ACCESS_CHANGED_CHANNEL = 'chat_access';

/** The payload is the id of a member who must reload every open channel. */
const VISIBILITY_CHANGED_CHANNEL = 'chat_visibility';

/** Routes PostgreSQL notifications to the connections of this process. */
export class Hub {
  private readonly connectionsByMemberId = new Multimap<string, Connection>();
  private readonly connectionsBySessionId = new Multimap<string, Connection>();
  private readonly streamFeeds = new Map<string, StreamFeed>();
  private readonly inboxFeed: InboxFeed;
  private isListening = true;

  constructor(private readonly context: ServerContext) {
    this.inboxFeed = new InboxFeed(context);
  }

  startListener(): Promise<NotificationListener> {
    return startNotificationListener({
      databaseUrl: this.context.config.databaseUrl,
      logger: this.context.logger,
      handlers: {
        [STREAM_CHANGED_CHANNEL]: (payload) => this.notifyFeed(payload),
        [ACCESS_CHANGED_CHANNEL]: (memberId) =>
          this.invalidateAccess(this.connectionsByMemberId.get(memberId)),
        [INBOX_CHANGED_CHANNEL]: (memberId) => this.refreshInboxes(memberId),
        [VISIBILITY_CHANGED_CHANNEL]: (memberId) =>
          this.invalidateHistories(memberId),
        [SESSION_ENDED_CHANNEL]: (sessionId) =>
          this.connectionsBySessionId.get(sessionId).forEach(closeEndedSession),
      },
      onDisconnect: () => {
        this.isListening = false;
      },
      onReconnect: () => this.refreshAllFeeds(),
    });
  }

  addConnection(connection: Connection): void {
    this.connectionsByMemberId.add(connection.memberId, connection);
    this.connectionsBySessionId.add(connection.sessionId, connection);
    this.inboxFeed.refreshInbox(connection);

    const connections = this.connectionsByMemberId.get(connection.memberId);
    for (const oldest of connections.slice(0, -MAX_SOCKETS_PER_MEMBER)) {
      this.removeConnection(oldest);
      oldest.socket.close(
        CLOSE_CODES.tooManySockets,
        `More than ${MAX_SOCKETS_PER_MEMBER} sockets for one member`,
      );
    }
  }

  removeConnection(connection: Connection): void {
    this.connectionsByMemberId.delete(connection.memberId, connection);
    this.connectionsBySessionId.delete(connection.sessionId, connection);
    for (const streamKey of connection.streamKeys) {
      this.streamFeeds.get(streamKey)?.removeSubscription(connection);
    }
  }

  subscribe(connection: Connection, request: SubscriptionRequest): void {
    const stream = toStream(connection.memberId, request.channel);
    const streamKey = getStreamKey(stream);
    const feed = this.streamFeeds.get(streamKey) ?? this.createFeed(stream);
    connection.streamKeys.add(streamKey);
    feed.addSubscription(connection, request);
  }

  unsubscribe(connection: Connection, channel: Channel): void {
    const streamKey = getStreamKey(toStream(connection.memberId, channel));
    this.streamFeeds.get(streamKey)?.removeSubscription(connection);
  }

  async drainDeliveries(): Promise<void> {
    const feeds = [this.inboxFeed, ...this.streamFeeds.values()];
    await Promise.all(feeds.map((feed) => feed.delivery.stop()));
  }

  private createFeed(stream: Stream): StreamFeed {
    const streamKey = getStreamKey(stream);
    const feed: StreamFeed = new StreamFeed(
      this.context,
      stream,
      (connection) => {
        connection.streamKeys.delete(streamKey);
        if (feed.isEmpty) {
          this.streamFeeds.delete(streamKey);
        }
      },
    );
    this.streamFeeds.set(streamKey, feed);
    return feed;
  }

  private notifyFeed(payload: string): void {
    const [streamKey = '', sequence] = payload.split(' ');
    this.streamFeeds
      .get(streamKey)
      ?.handleNotification(this.isListening ? Number(sequence) : undefined);
  }

  private invalidateAccess(connections: Connection[]): void {
    for (const connection of connections) {
      for (const streamKey of connection.streamKeys) {
        this.streamFeeds.get(streamKey)?.invalidateAccess(connection);
      }
    }
  }

  private refreshInboxes(memberId: string): void {
    for (const connection of this.connectionsByMemberId.get(memberId)) {
      this.inboxFeed.refreshInbox(connection);
    }
  }

  private invalidateHistories(memberId: string): void {
    const connections = this.connectionsByMemberId.get(memberId);
    for (const connection of connections) {
      sendFrame(connection, { type: 'invalidate' });
    }
    this.invalidateAccess(connections);
    this.refreshInboxes(memberId);
  }

  /** Makes up for lost notifications. An inbox delivery also checks the session. */
  private refreshAllFeeds(): void {
    this.isListening = true;
    const connections = this.connectionsByMemberId.values();
    for (const connection of connections) {
      this.inboxFeed.refreshInbox(connection);
    }
    this.invalidateAccess(connections);
    for (const feed of this.streamFeeds.values()) {
      feed.handleNotification(undefined);
    }
  }
}
