import PQueue from 'p-queue';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import { ConnectionQuota } from './database/connection-quota';
import { createDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import {
  BULK_LIMITS,
  createPool,
  INTERACTIVE_LIMITS,
  MAINTENANCE_LIMITS,
} from './database/pool';
import { trackInteractivePool } from './interactive-priority';
import type { Mailer } from './mail/mailer';

const BULK_JOB_CONCURRENCY = 2;

/** What an entry point chooses: the real parts in production, fakes elsewhere. */
export interface ServerDependencies {
  config: ServerConfig;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  /** The interactive pool. In a procedure, the caller's quota of it. */
  database: Database;
  connectionQuota: ConnectionQuota;
  /** A separate pool with longer timeouts, for bulk and background jobs. */
  bulkDatabase: Database;
  /** Add to it through `runBulkJob`. */
  bulkQueue: PQueue;
}

/** For work that grows with the whole database: migrations and loads at start. */
export async function runWithoutTimeouts<Result>(
  { config, logger }: Pick<ServerDependencies, 'config' | 'logger'>,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(
    createPool(config.databaseUrl, MAINTENANCE_LIMITS, logger),
  );
  try {
    return await task(database);
  } finally {
    await database.destroy();
  }
}

/** Migrates and connects. The caller ends with `closeContext`. */
export async function openContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const { config, logger } = dependencies;
  await runWithoutTimeouts(dependencies, migrateDatabase);

  const pool = createPool(config.databaseUrl, INTERACTIVE_LIMITS, logger);
  trackInteractivePool(pool);
  const database = createDatabase(pool);
  // Kysely's `destroy` ends the pool only after a first query through it.
  await database.selectNoFrom((eb) => eb.lit(1).as('one')).execute();
  return {
    ...dependencies,
    database,
    connectionQuota: new ConnectionQuota(pool),
    bulkDatabase: createDatabase(
      createPool(config.databaseUrl, BULK_LIMITS, logger),
    ),
    bulkQueue: new PQueue({ concurrency: BULK_JOB_CONCURRENCY }),
  };
}

export async function closeContext({
  database,
  bulkDatabase,
}: ServerContext): Promise<void> {
  await Promise.all([database.destroy(), bulkDatabase.destroy()]);
}
