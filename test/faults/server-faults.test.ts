import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { createImportRequest } from '../support/imports-helpers';
import { startCluster } from './support/cluster';
import { runWorkload } from './support/workload';

test('killing a server during writes and imports loses and repeats nothing', async () => {
  const cluster = await startCluster();

  const workload = await runWorkload(cluster, () =>
    cluster.servers[0].sendSignal('SIGKILL'),
  );

  await workload.expectEveryWriteOnceInOrder();
  expect(cluster.servers.map((server) => server.isRunning())).toEqual([
    false,
    true,
  ]);
});

test('on SIGTERM a server answers the request in progress and then exits cleanly', async () => {
  const { createMember, database, servers } = await startCluster();
  const member = await createMember();
  const resumeWrites = await database.stallWrites();
  const importResult = member.api.imports.importBooks.mutate(
    createImportRequest(['Emma'], { state: 'shelf' }),
  );
  await expect.poll(database.countStalledWrites).toBe(1);

  const exitCode = servers[0].sendSignal('SIGTERM');
  await expect.poll(() => servers[0].logMessages).toContain('Shutting down');
  await resumeWrites();

  expect(await importResult).toMatchObject({ addedCount: 1 });
  expect(await exitCode).toBe(0);
});

test('on SIGTERM a server with an unused connection exits cleanly', async () => {
  const [server] = (await startCluster()).servers;
  const { hostname, port } = new URL(server.url);
  await once(connect(Number(port), hostname), 'connect');
  // Connections are accepted in order, so the server now has the unused one.
  await fetch(`${server.url}/health`);

  expect(await server.sendSignal('SIGTERM')).toBe(0);
});

test('on SIGTERM a worker exits cleanly', async () => {
  const worker = await (await startCluster()).startWorker();

  expect(await worker.sendSignal('SIGTERM')).toBe(0);
});
