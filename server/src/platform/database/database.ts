import { Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Schema } from './schema';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 8000;
const PLANNER_OPTIONS = [
  // JIT compilation takes longer than any of these queries takes to run.
  '-c jit=off',
  // The default of 4 assumes a hard disk, and scans every book for one large wheel.
  '-c random_page_cost=1.1',
];

/** A pool or a transaction. */
export type Database = Kysely<Schema>;
export type DatabaseTransaction = Transaction<Schema>;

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

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    ...createConnectionOptions(databaseUrl),
    max: MAX_CONNECTION_COUNT,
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

  return new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    error.constraint === constraint
  );
}
