import { expect, test } from 'vitest';
import { sendMessage as storeMessage } from '../../server/src/features/chat/messages/send-message';
import { toRoomChannel } from '../support/chat-helpers';
import { openSocket } from '../support/chat-socket';
import { addBook } from '../support/wheel-helpers';
import { startCluster } from './support/cluster';
import { startDatabaseProxy } from './support/database-proxy';
import { runWorkload } from './support/workload';

async function startOutage(database) {
  await database.setAllowsConnections(false);
  await database.terminateConnections();
}

test('terminating every database connection during writes loses and repeats nothing', async () => {
  const cluster = await startCluster();
  const processes = [...cluster.servers, await cluster.startWorker()];

  const workload = await runWorkload(
    cluster,
    cluster.database.terminateConnections,
  );

  await workload.expectEveryWriteOnceInOrder();
  expect(processes.map((child) => child.isRunning())).toEqual([
    true,
    true,
    true,
  ]);
});

test('/health follows the database through an outage', async () => {
  const { database, servers } = await startCluster();
  const getStatus = async () =>
    (await fetch(`${servers[0].url}/health`)).status;

  await startOutage(database);
  await expect.poll(getStatus).toBe(503);

  await database.setAllowsConnections(true);
  await expect.poll(getStatus).toBe(200);
});

test('a message stored while the LISTEN connection is down still reaches an open socket', async () => {
  const { context, createMember, database, servers } = await startCluster();
  const member = await createMember();
  const channel = toRoomChannel((await addBook(member, 'Emma')).bookId);
  const socket = await openSocket(member.serverUrl, member);
  await socket.subscribe(channel);
  await startOutage(database);
  await expect
    .poll(() => servers[0].logMessages)
    .toContain('LISTEN reconnection failed');

  await storeMessage(context, member.id, {
    id: crypto.randomUUID(),
    channel,
    body: 'Missed',
    spoilerPercent: 0,
  });
  await database.setAllowsConnections(true);

  await expect.poll(socket.listBodies).toEqual(['Missed']);
});

test('with PostgreSQL paused, /health and requests fail instead of hanging', async () => {
  const { context, createClient, createMember, startServer } =
    await startCluster();
  const proxy = await startDatabaseProxy(context.config.databaseUrl);
  const server = await startServer({ DATABASE_URL: proxy.url });
  const { getCurrentMember } = createClient(await createMember(), server).api
    .members;
  const getStatus = async () => (await fetch(`${server.url}/health`)).status;
  await expect.poll(getStatus).toBe(200);

  proxy.pauseTraffic();

  await expect(getCurrentMember.query()).rejects.toThrow(
    'Something went wrong on our side.',
  );
  expect(await getStatus()).toBe(503);
  proxy.resumeTraffic();
  await expect.poll(getStatus).toBe(200);
});

test('a pooler that drops notifications stops the start with the cause', async () => {
  const { context, startServer } = await startCluster();
  const proxy = await startDatabaseProxy(context.config.databaseUrl, {
    dropsNotifications: true,
  });

  await expect(startServer({ DATABASE_URL: proxy.url })).rejects.toThrow(
    'main exited with code 1: The database at DATABASE_URL cannot be used: LISTEN receives no notifications.',
  );
});
