import pg from 'pg';
import { createConnectionOptions } from '../../server/src/platform/database/pool';
import { getSiblingDatabaseUrl } from './database-url';

/** Runs one statement on its own connection, by default to `postgres`. */
export async function runMaintenanceQuery(
  statement: string,
  databaseUrl = getSiblingDatabaseUrl('postgres'),
): Promise<void> {
  const client = new pg.Client(createConnectionOptions(databaseUrl));
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
