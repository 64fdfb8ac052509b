import { formatCount } from '@book-lovers/core/text/format-count';
import type pg from 'pg';
import { DEV_DATABASE_NAME } from '../database/database-url';
import { runWithClient } from '../database/maintenance-query';
import { StartupError } from './startup-error';

/** Marks `email` as an address that signs in through the dev mailbox. */
export function recordDevAddress(
  databaseUrl: string,
  email: string,
): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    await client.query(
      'insert into dev_address values ($1) on conflict do nothing',
      [email],
    );
  });
}

/** Counts the members whom neither the demo nor the dev mailbox created. */
async function countRealMembers(client: pg.Client): Promise<number> {
  const memberTable = await client.query(
    "select where to_regclass('member') is not null",
  );
  if (memberTable.rowCount === 0 || client.database === DEV_DATABASE_NAME) {
    return 0;
  }
  const { rows } = await client.query<{ count: number }>(`
    select count(*)::int from member
    where email not like '%@demo.example'
      and email not in (select email from dev_address)
  `);
  return rows[0]?.count ?? 0;
}

/**
 * The dev environment migrates its database and sends its digests nowhere.
 * A refused database is left unchanged, because the transaction never commits.
 */
export function assertNoRealMembers(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    await client.query('begin');
    await client.query(
      'create table if not exists dev_address (email text primary key)',
    );
    const memberCount = await countRealMembers(client);
    if (memberCount > 0) {
      throw new StartupError(
        `The database "${client.database}" has ${formatCount(memberCount, 'real member')}, so "npm run dev" will not use it: unset DATABASE_URL, or name the database ${DEV_DATABASE_NAME} in it.`,
      );
    }
    await client.query('commit');
  });
}
