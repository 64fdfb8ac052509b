import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import { createDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { Mailer } from './mail/mailer';

/** What an entry point chooses: the real parts in production, fakes elsewhere. */
export interface ServerDependencies {
  config: ServerConfig;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
}

/** Connects and migrates. The caller ends with `context.database.destroy()`. */
export async function openContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const { config, logger } = dependencies;
  const database = createDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);
  return { ...dependencies, database };
}
