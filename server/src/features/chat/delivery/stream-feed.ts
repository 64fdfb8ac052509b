import type { Channel } from '@book-lovers/core/chat/channel';
import type { ServerContext } from '../../../platform/context';
import type { Stream } from '../messages/stream';
import { canCatchUp, listAuthorIds, readBatch, selectChanges } from './batch';
import {
  encodeFrame,
  sendEncodedFrame,
  sendFrame,
  type Connection,
} from './connection';
import { listSubscriberAccess } from './subscriber-access';
import { ThrottledTask } from './throttled-task';

interface Subscription {
  connection: Connection;
  channel: Channel;
  /** The sequence up to which the client has every change. */
  cursor: number;
}

/**
 * Delivers one stream to its subscribers in this process. Catch-up and live
 * delivery are one operation: send each subscriber what follows its cursor.
 */
export class StreamFeed {
  readonly delivery: ThrottledTask;
  private readonly subscriptions = new Map<Connection, Subscription>();

  constructor(
    private readonly context: ServerContext,
    private readonly stream: Stream,
    private readonly onUnsubscribe: (connection: Connection) => void,
  ) {
    this.delivery = new ThrottledTask(
      () => this.deliverBatch(),
      context.logger,
    );
  }

  get isEmpty(): boolean {
    return this.subscriptions.size === 0;
  }

  addSubscription(subscription: Subscription): void {
    this.subscriptions.set(subscription.connection, subscription);
    this.delivery.requestRun();
  }

  removeSubscription(connection: Connection): void {
    if (this.subscriptions.delete(connection)) {
      this.onUnsubscribe(connection);
    }
  }

  /** Ends a subscription and tells its client to reload the channel. */
  private resetSubscription({ connection, channel }: Subscription): void {
    this.removeSubscription(connection);
    sendFrame(connection, { type: 'reset', channel });
  }

  private async deliverBatch(): Promise<void> {
    if (this.isEmpty) {
      return;
    }
    const { database } = this.context;
    const subscriptions = [...this.subscriptions.values()];
    const oldestCursor = subscriptions.reduce(
      (oldest, { cursor }) => Math.min(oldest, cursor),
      Infinity,
    );
    const batch = await readBatch(database, this.stream, oldestCursor);
    const outdated = subscriptions.filter(
      ({ cursor }) => cursor !== batch.lastSequence,
    );
    if (outdated.length === 0) {
      return;
    }
    // Read after the batch, so that it reflects any block that precedes a message.
    const accessBySessionId = await listSubscriberAccess(
      database,
      this.stream,
      {
        connections: outdated.map(({ connection }) => connection),
        authorIds: listAuthorIds(batch),
      },
    );

    // Most subscribers need the same frame, which is then encoded once.
    const encodedFrames = new Map<string, Buffer>();
    for (const subscription of outdated) {
      const { connection, channel, cursor } = subscription;
      if (this.subscriptions.get(connection) !== subscription) {
        continue;
      }
      const access = accessBySessionId.get(connection.sessionId);
      if (!access || !canCatchUp(batch, cursor, access.level)) {
        this.resetSubscription(subscription);
        continue;
      }
      const frameKey = `${channel.id} ${cursor} ${access.hiddenAuthorIds.join()}`;
      let frame = encodedFrames.get(frameKey);
      if (!frame) {
        const changes = selectChanges(batch, cursor, access.hiddenAuthorIds);
        frame = encodeFrame({ type: 'changes', channel, ...changes });
        encodedFrames.set(frameKey, frame);
      }
      sendEncodedFrame(connection, frame);
      subscription.cursor = batch.lastSequence;
    }
  }
}
