import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import {
  runMaintenanceQuery,
  runWithClient,
} from '../../dev/database/maintenance-query';
import { createScratchDatabase } from '../../dev/database/scratch-database';
import { startChatDevice } from '../support/chat-device';
import { sendMessage, toRoomChannel } from '../support/chat-helpers';
import { startDevice } from '../support/wheel-device';
import { addBook, createAddInput, listTitles } from '../support/wheel-helpers';
import { startCluster } from './support/cluster';

const runProgram = promisify(execFile);
const RETRY_OPTIONS = { timeout: 60_000 };

// The options of both programs are those in docs/running-a-server.md.

async function dumpDatabase({ context }) {
  const directory = await mkdtemp(join(tmpdir(), 'book-lovers-dump-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = join(directory, 'backup.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    context.config.databaseUrl,
  ]);
  return dumpPath;
}

function restoreDump(dumpPath, databaseUrl, ...extraOptions) {
  return runProgram('pg_restore', [
    ...extraOptions,
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dumpPath,
  ]);
}

/** Stops both servers, and returns the settings of one on the restored dump. */
async function stopAndRestore({ servers }, dumpPath) {
  await Promise.all(servers.map((server) => server.sendSignal('SIGTERM')));
  const restored = await createScratchDatabase();
  onTestFinished(() => restored.drop());
  await restoreDump(dumpPath, restored.url);
  return { DATABASE_URL: restored.url };
}

test("after a restore, a device shows the dump's wheel and its own pending change", async () => {
  const cluster = await startCluster();
  const member = await cluster.createMember();
  await addBook(member, 'Emma', 'pile');
  const dumpPath = await dumpDatabase(cluster);
  await addBook(member, 'Kim', 'pile');
  const device = await startDevice(member.serverUrl, member.token);
  const settings = await stopAndRestore(cluster, dumpPath);
  await device.store.submitChange(createAddInput('Dune', 'pile'));

  cluster.servers.push(await cluster.startServer(settings));

  await expect.poll(device.getPendingCount, RETRY_OPTIONS).toBe(0);
  expect(listTitles(device.getWheel().pile)).toEqual(['Emma', 'Dune']);
});

test('after a restore, a room that has passed its old sequence is reloaded', async () => {
  const cluster = await startCluster();
  const member = await cluster.createMember();
  const room = toRoomChannel((await addBook(member, 'Emma')).bookId);
  await sendMessage(member, room, 'Kept');
  const dumpPath = await dumpDatabase(cluster);
  await sendMessage(member, room, 'Lost');
  const channel = await startChatDevice(member.serverUrl, member).openChannel(
    room,
  );
  const server = await cluster.startServer(
    await stopAndRestore(cluster, dumpPath),
  );
  for (const body of ['First', 'Second']) {
    await sendMessage(cluster.createClient(member, server), room, body);
  }

  cluster.servers.push(server);

  await expect
    .poll(channel.listBodies, RETRY_OPTIONS)
    .toEqual(['Kept', 'First', 'Second']);
});

test("a superuser's restore leaves every table to the app's role", async ({
  skip,
}) => {
  const cluster = await startCluster();
  const selectRows = (url, text) =>
    runWithClient(url, async (client) => (await client.query(text)).rows);
  const [{ is_superuser }] = await selectRows(
    cluster.context.config.databaseUrl,
    'show is_superuser',
  );
  skip(is_superuser === 'off', 'Creating a role needs a superuser.');
  const restored = await createScratchDatabase();
  const role = `${restored.name}_owner`;
  await runMaintenanceQuery(
    `create role ${role}; alter database ${restored.name} owner to ${role}`,
  );
  onTestFinished(async () => {
    await restored.drop();
    await runMaintenanceQuery(`drop role ${role}`);
  });

  await restoreDump(
    await dumpDatabase(cluster),
    restored.url,
    `--role=${role}`,
  );

  expect(
    await selectRows(
      restored.url,
      "select distinct tableowner from pg_tables where schemaname = 'public'",
    ),
  ).toEqual([{ tableowner: role }]);
});
