import type { Inbox } from '@book-lovers/core/chat/socket-protocol';
import type { ServerContext } from '../../../platform/context';
import { listInboxes } from '../conversations/inbox';
import { sendFrame, type Connection } from './connection';
import { verifySessions } from './verify-sessions';
import { ThrottledTask } from './throttled-task';

const EMPTY_INBOX: Inbox = { unreadCount: 0, latestUnread: null };

/** Sends whole inbox states, so a lost notification needs no catch-up. */
export class InboxFeed {
  readonly delivery: ThrottledTask;
  private readonly staleConnections = new Set<Connection>();

  constructor(private readonly context: ServerContext) {
    this.delivery = new ThrottledTask(
      () => this.deliverInboxes(),
      context.logger,
    );
  }

  refreshInbox(connection: Connection): void {
    this.staleConnections.add(connection);
    this.delivery.requestRun();
  }

  private async deliverInboxes(): Promise<void> {
    const { database } = this.context;
    const connections = [...this.staleConnections].filter(
      ({ socket }) => socket.readyState === socket.OPEN,
    );
    this.staleConnections.clear();
    try {
      const memberIds = connections.map(({ memberId }) => memberId);
      const inboxes = await listInboxes(database, memberIds);
      await verifySessions(database, connections);
      for (const connection of connections) {
        const inbox = inboxes.get(connection.memberId) ?? EMPTY_INBOX;
        sendFrame(connection, { type: 'inbox', ...inbox });
      }
    } catch (error) {
      connections.forEach((connection) =>
        this.staleConnections.add(connection),
      );
      throw error;
    }
  }
}
