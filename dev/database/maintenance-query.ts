import pg from 'pg';
import { createConnectionOptions } from '../../server/src/platform/database/pool';
import { getSiblingDatabaseUrl } from './database-url';

/** Runs `task` on a connection of its own. */
export async function runWithClient<Result>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createConnectionOptions(databaseUrl));
  try {
    await client.connect();
    return await task(client);
  } finally {
    await client.end();
  }
}

/** Runs one statement on its own connection, by default to `postgres`. */
export async function runMaintenanceQuery(
  statement: string,
  databaseUrl = getSiblingDatabaseUrl('postgres'),
): Promise<void> {
  await runWithClient(databaseUrl, (client) => client.query(statement));
}
