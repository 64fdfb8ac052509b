import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startIsolatedServer } from '../../test/support/test-server';
import { runMaintenanceQuery } from '../database/maintenance-query';
import { createScratchDatabase } from '../database/scratch-database';
import { createMemberClient } from '../member-client';
import { ensureDatabase } from './ensure-database';
import { assertPortsFree } from './ports';
import { assertNoRealMembers, recordDevAddress } from './real-members';

async function listenOnFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return { server, port: server.address().port };
}

test('a port in use is named with its service', async () => {
  const { port } = await listenOnFreePort();

  await expect(assertPortsFree({ API: port })).rejects.toThrow(
    `The API port ${port} is in use`,
  );
});

test('an unreachable database server is named with the fix', async () => {
  const { server, port } = await listenOnFreePort();
  await once(server.close(), 'close');

  await expect(
    ensureDatabase(`postgresql://127.0.0.1:${port}/books`),
  ).rejects.toThrow(
    `PostgreSQL is not reachable at 127.0.0.1, port ${port} (ECONNREFUSED): start it`,
  );
});

test('a missing database is created', async () => {
  const database = await createScratchDatabase();
  await database.drop();

  await ensureDatabase(database.url);
  onTestFinished(() => database.drop());

  await expect(
    runMaintenanceQuery('select 1', database.url),
  ).resolves.toBeUndefined();
});

test('a database with a real member is refused and left unchanged', async () => {
  const { context, createMember } = await startIsolatedServer();
  await createMember();
  const listTables = () => context.database.introspection.getTables();
  const tablesBefore = await listTables();

  await expect(assertNoRealMembers(context.config.databaseUrl)).rejects.toThrow(
    'has 1 real member',
  );

  expect(await listTables()).toEqual(tablesBefore);
});

test('demo members and those from the dev mailbox are not real members', async () => {
  const { context, createMember, url } = await startIsolatedServer();
  const { databaseUrl } = context.config;
  await assertNoRealMembers(databaseUrl);

  await createMemberClient(context, url, {
    displayName: 'Ada',
    email: 'ada@demo.example',
  });
  await recordDevAddress(databaseUrl, (await createMember()).email);

  await expect(assertNoRealMembers(databaseUrl)).resolves.toBeUndefined();
});
