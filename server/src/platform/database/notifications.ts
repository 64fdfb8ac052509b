import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database';
import { createConnectionOptions } from './pool';

const RECONNECT_DELAY_MS = 500;

export interface NotificationListenerOptions {
  databaseUrl: string;
  logger: Logger;
  /** One handler for each channel name. */
  handlers: Record<string, (payload: string) => void>;
  /** Notifications sent while disconnected are lost, so reread state here. */
  onReconnect: () => void;
}

export interface NotificationListener {
  close(): Promise<void>;
}

/** In a transaction, the notification is sent on commit. Send ids only. */
export async function publishNotification(
  database: Database,
  channel: string,
  payload: string,
): Promise<void> {
  await sql`select pg_notify(${channel}, ${payload})`.execute(database);
}

/** Holds one LISTEN connection, and replaces it whenever it is lost. */
export async function startNotificationListener({
  databaseUrl,
  logger,
  handlers,
  onReconnect,
}: NotificationListenerOptions): Promise<NotificationListener> {
  let isClosed = false;
  let currentClient: pg.Client | undefined;

  async function connectClient(): Promise<void> {
    const client = new pg.Client(createConnectionOptions(databaseUrl));
    currentClient = client;
    client.on('error', (err) => logger.warn({ err }, 'LISTEN connection lost'));
    client.on('notification', ({ channel, payload = '' }) => {
      handlers[channel]?.(payload);
    });
    try {
      await client.connect();
      for (const channel of Object.keys(handlers)) {
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      }
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => void reconnectClient());
  }

  async function reconnectClient(): Promise<void> {
    while (!isClosed) {
      try {
        await connectClient();
        onReconnect();
        return;
      } catch (err) {
        logger.warn({ err }, 'LISTEN reconnection failed');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  await connectClient();
  return {
    async close() {
      isClosed = true;
      await currentClient?.end();
    },
  };
}
