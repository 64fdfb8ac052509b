import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database';
import { createConnectionOptions } from './pool';

const RECONNECT_DELAY_MS = 500;
const PROBE_TIMEOUT_MS = 10_000;

export interface NotificationListenerOptions {
  databaseUrl: string;
  logger: Logger;
  /** One handler for each channel name. */
  handlers: Record<string, (payload: string) => void>;
  /** Notifications sent while disconnected are lost, so reread state here. */
  onReconnect: () => void;
  /** Called as soon as the connection has ended. */
  onDisconnect?: () => void;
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
  onDisconnect,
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
    client.once('end', () => {
      onDisconnect?.();
      void reconnectClient();
    });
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

/** A transaction pooler accepts LISTEN, and then delivers nothing. */
export async function assertNotificationsArrive(
  databaseUrl: string,
): Promise<void> {
  const listener = new pg.Client(createConnectionOptions(databaseUrl));
  const sender = new pg.Client(createConnectionOptions(databaseUrl));
  const channel = pg.escapeIdentifier(randomUUID());
  try {
    await listener.connect();
    await sender.connect();
    const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
    await Promise.all([
      once(listener, 'notification', { signal }),
      listener
        .query(`listen ${channel}`)
        .then(() => sender.query(`notify ${channel}`)),
    ]).catch((cause: unknown) => {
      throw new Error(
        'LISTEN receives no notifications. Connect to the primary PostgreSQL server directly, not through a pooler.',
        { cause },
      );
    });
  } finally {
    await Promise.all([listener.end(), sender.end()]);
  }
}
