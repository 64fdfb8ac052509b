import pg from 'pg';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 8000;

const PLANNER_OPTIONS = [
  // JIT compilation takes longer than any of these queries takes to run.
  '-c jit=off',
  // The default of 4 assumes a hard disk, and scans every book for one large wheel.
  '-c random_page_cost=1.1',
];

/** A timeout of 0 means none, as in PostgreSQL. */
export interface PoolLimits {
  /** This many stay open when idle, with their prepared statements. */
  minConnectionCount: number;
  maxConnectionCount: number;
  lockTimeoutMs: number;
  statementTimeoutMs: number;
  idleTransactionTimeoutMs: number;
  /** How long one transaction, or one query outside any, may hold a connection. */
  checkoutTimeoutMs: number;
}

export const INTERACTIVE_LIMITS: PoolLimits = {
  minConnectionCount: 3,
  maxConnectionCount: 10,
  lockTimeoutMs: 4000,
  statementTimeoutMs: 15_000,
  idleTransactionTimeoutMs: 10_000,
  checkoutTimeoutMs: 20_000,
};

export const BULK_LIMITS: PoolLimits = {
  minConnectionCount: 0,
  maxConnectionCount: 4,
  lockTimeoutMs: 30_000,
  statementTimeoutMs: 60_000,
  idleTransactionTimeoutMs: 20_000,
  checkoutTimeoutMs: 120_000,
};

export const MAINTENANCE_LIMITS: PoolLimits = {
  minConnectionCount: 0,
  maxConnectionCount: 4,
  lockTimeoutMs: 0,
  statementTimeoutMs: 0,
  idleTransactionTimeoutMs: 0,
  checkoutTimeoutMs: 0,
};

function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  // The default parser shifts a calendar date by the process's time zone.
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

export function createConnectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

/**
 * PostgreSQL has no transaction timeout before version 17, and a paused
 * database enforces none of its timeouts. Closing the connection covers both.
 */
function enforceCheckoutTimeout(
  pool: pg.Pool,
  timeoutMs: number,
  logger: Logger,
): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const timer = setTimeout(() => {
      logger.error({ timeoutMs }, 'Connection checkout timed out');
      void client.end();
    }, timeoutMs);
    timers.set(client, timer.unref());
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function createPool(
  databaseUrl: string,
  limits: PoolLimits,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    ...createConnectionOptions(databaseUrl),
    min: limits.minConnectionCount,
    max: limits.maxConnectionCount,
    lock_timeout: limits.lockTimeoutMs,
    statement_timeout: limits.statementTimeoutMs,
    idle_in_transaction_session_timeout: limits.idleTransactionTimeoutMs,
    allowExitOnIdle: true,
    types: createTypeParsers(),
    options: PLANNER_OPTIONS.join(' '),
  });

  // Without both listeners, a lost connection is an uncaught exception.
  pool.on('error', (err) => logger.debug({ err }, 'Idle connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (err) =>
      logger.warn({ err }, 'Database connection lost'),
    );
  });
  if (limits.checkoutTimeoutMs > 0) {
    enforceCheckoutTimeout(pool, limits.checkoutTimeoutMs, logger);
  }
  return pool;
}
