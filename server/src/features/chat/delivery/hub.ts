import type { Channel } from '@book-lovers/core/chat/channel';
import type { ServerContext } from '../../../platform/context';
import {
  startNotificationListener,
  type NotificationListener,
} from '../../../platform/database/notifications';
import { SESSION_ENDED_CHANNEL } from '../../auth/sessions';
import {
  INBOX_CHANGED_CHANNEL,
  VISIBILITY_CHANGED_CHANNEL,
  STREAM_CHANGED_CHANNEL,
} from './notifications';
import { getStreamKey, toStream, type Stream } from '../messages/stream';
import { sendFrame, type Connection } from './connection';
import { InboxFeed } from './inbox-feed';
import { Multimap } from './multimap';
import { StreamFeed } from './stream-feed';
import { closeEndedSession } from './subscriber-access';

/** Routes PostgreSQL notifications to the connections of this process. */
export class Hub {
  private readonly connectionsByMemberId = new Multimap<string, Connection>();
  private readonly connectionsBySessionId = new Multimap<string, Connection>();
  private readonly streamFeeds = new Map<string, StreamFeed>();
  private readonly inboxFeed: InboxFeed;

  constructor(private readonly context: ServerContext) {
    this.inboxFeed = new InboxFeed(context);
  }

  startListener(): Promise<NotificationListener> {
    return startNotificationListener({
      databaseUrl: this.context.config.databaseUrl,
      logger: this.context.logger,
      handlers: {
        [STREAM_CHANGED_CHANNEL]: (streamKey) =>
          this.streamFeeds.get(streamKey)?.delivery.requestRun(),
        [INBOX_CHANGED_CHANNEL]: (memberId) => this.refreshInboxes(memberId),
        [VISIBILITY_CHANGED_CHANNEL]: (memberId) =>
          this.invalidateHistories(memberId),
        [SESSION_ENDED_CHANNEL]: (sessionId) =>
          this.connectionsBySessionId.get(sessionId).forEach(closeEndedSession),
      },
      onReconnect: () => this.refreshAllFeeds(),
    });
  }

  addConnection(connection: Connection): void {
    this.connectionsByMemberId.add(connection.memberId, connection);
    this.connectionsBySessionId.add(connection.sessionId, connection);
    this.inboxFeed.refreshInbox(connection);
  }

  removeConnection(connection: Connection): void {
    this.connectionsByMemberId.delete(connection.memberId, connection);
    this.connectionsBySessionId.delete(connection.sessionId, connection);
    for (const streamKey of connection.streamKeys) {
      this.streamFeeds.get(streamKey)?.removeSubscription(connection);
    }
  }

  subscribe(connection: Connection, channel: Channel, cursor: number): void {
    const stream = toStream(connection.memberId, channel);
    const streamKey = getStreamKey(stream);
    const feed = this.streamFeeds.get(streamKey) ?? this.createFeed(stream);
    connection.streamKeys.add(streamKey);
    feed.addSubscription({ connection, channel, cursor });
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

  private refreshInboxes(memberId: string): void {
    for (const connection of this.connectionsByMemberId.get(memberId)) {
      this.inboxFeed.refreshInbox(connection);
    }
  }

  private invalidateHistories(memberId: string): void {
    for (const connection of this.connectionsByMemberId.get(memberId)) {
      sendFrame(connection, { type: 'invalidate' });
    }
    this.refreshInboxes(memberId);
  }

  /** Makes up for lost notifications. An inbox delivery also checks the session. */
  private refreshAllFeeds(): void {
    for (const connection of this.connectionsByMemberId.values()) {
      this.inboxFeed.refreshInbox(connection);
    }
    for (const feed of this.streamFeeds.values()) {
      feed.delivery.requestRun();
    }
  }
}
