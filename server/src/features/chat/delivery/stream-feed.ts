import type { Channel } from '@book-lovers/core/chat/channel';
import type { ServerContext } from '../../../platform/context';
import {
  listChannelViewers,
  type ChannelViewer,
} from '../../access/room-access';
import type { Stream } from '../messages/stream';
import {
  canCatchUp,
  getViewKey,
  readBatch,
  selectChanges,
  type Batch,
} from './batch';
import {
  encodeFrame,
  sendEncodedFrame,
  sendFrame,
  type Connection,
} from './connection';
import { NotifiedSequence } from './notified-sequence';
import { ThrottledTask } from './throttled-task';
import { verifySessions } from './verify-sessions';

export interface SubscriptionRequest {
  channel: Channel;
  afterSequence: number;
  epoch?: string;
}

interface Subscription {
  connection: Connection;
  channel: Channel;
  /** The sequence up to which the client has every change. */
  cursor: number;
  epoch: string | undefined;
  /** The result of the latest access check. Undefined for no access. */
  viewer: ChannelViewer | undefined;
  isViewerStale: boolean;
}

/**
 * Delivers one stream to its subscribers in this process. Catch-up and live
 * delivery are one operation: send each subscriber what follows its cursor.
 *
 * Access is cached. PostgreSQL delivers notifications in commit order, so once a
 * sequence's notification has arrived, so has that of every earlier revocation.
 * A batch whose notification does not arrive is checked against the database.
 */
export class StreamFeed {
  readonly delivery: ThrottledTask;
  private readonly subscriptions = new Map<Connection, Subscription>();
  private readonly notifiedSequence = new NotifiedSequence();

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

  addSubscription(
    connection: Connection,
    { channel, afterSequence, epoch }: SubscriptionRequest,
  ): void {
    this.subscriptions.set(connection, {
      connection,
      channel,
      cursor: afterSequence,
      epoch,
      viewer: undefined,
      isViewerStale: true,
    });
    this.delivery.requestRun();
  }

  removeSubscription(connection: Connection): void {
    if (this.subscriptions.delete(connection)) {
      this.onUnsubscribe(connection);
    }
  }

  /** `sequence` is undefined when notifications may have been lost. */
  handleNotification(sequence: number | undefined): void {
    this.notifiedSequence.setSequence(sequence);
    this.delivery.requestRun();
  }

  invalidateAccess(connection: Connection): void {
    const subscription = this.subscriptions.get(connection);
    if (subscription) {
      subscription.isViewerStale = true;
      this.delivery.requestRun();
    }
  }

  private async checkAccess(subscriptions: Subscription[]): Promise<void> {
    const [first] = subscriptions;
    if (!first) {
      return;
    }
    const { database } = this.context;
    const connections = subscriptions.map(({ connection }) => connection);
    const memberIds = connections.map(({ memberId }) => memberId);
    // Cleared first, so that an invalidation during the queries is kept.
    for (const subscription of subscriptions) {
      subscription.isViewerStale = false;
      subscription.viewer = undefined;
    }
    const [viewers] = await Promise.all([
      listChannelViewers(database, first.channel, memberIds),
      verifySessions(database, connections),
    ]);
    const viewersById = new Map(
      viewers.map((viewer) => [viewer.memberId, viewer]),
    );
    for (const subscription of subscriptions) {
      subscription.viewer = viewersById.get(subscription.connection.memberId);
    }
  }

  private async deliverBatch(): Promise<void> {
    if (this.isEmpty) {
      return;
    }
    const subscriptions = [...this.subscriptions.values()];
    const oldestCursor = subscriptions.reduce(
      (oldest, { cursor }) => Math.min(oldest, cursor),
      Infinity,
    );
    const { database } = this.context;
    const batch = await readBatch(database, this.stream, oldestCursor);
    const isNotified = await this.notifiedSequence.waitForSequence(
      batch.lastSequence,
    );
    // After the batch, so that it reflects any block that precedes a message.
    await this.checkAccess(
      subscriptions.filter(
        ({ viewer, isViewerStale, cursor }) =>
          !viewer ||
          isViewerStale ||
          (!isNotified && cursor !== batch.lastSequence),
      ),
    );
    this.sendBatch(batch, subscriptions);
  }

  private sendBatch(batch: Batch, subscriptions: Subscription[]): void {
    // Most subscribers need the same frame, which is then encoded once.
    const encodedFrames = new Map<string, Buffer>();
    for (const subscription of subscriptions) {
      const { connection, channel, cursor, viewer } = subscription;
      if (this.subscriptions.get(connection) !== subscription) {
        continue;
      }
      if (
        !viewer ||
        viewer.epoch !== (subscription.epoch ?? viewer.epoch) ||
        !canCatchUp(batch, cursor, viewer.level)
      ) {
        this.removeSubscription(connection);
        sendFrame(connection, { type: 'reset', channel });
      } else if (cursor !== batch.lastSequence) {
        const frameKey = `${channel.id} ${cursor} ${getViewKey(batch, viewer)}`;
        let frame = encodedFrames.get(frameKey);
        if (!frame) {
          const changes = selectChanges(batch, cursor, viewer);
          frame = encodeFrame({ type: 'changes', channel, ...changes });
          encodedFrames.set(frameKey, frame);
        }
        sendEncodedFrame(connection, frame);
        subscription.cursor = batch.lastSequence;
      }
    }
  }
}
