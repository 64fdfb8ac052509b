import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Forwards each TCP connection to the first running server. Returns its URL. */
export async function startLoadBalancer(
  servers: { url: string; isRunning(): boolean }[],
) {
  const balancer = createServer((client) => {
    const server = servers.find(({ isRunning }) => isRunning());
    if (!server) {
      client.destroy();
      return;
    }
    const upstream = connect(Number(new URL(server.url).port), '127.0.0.1');
    pipeline(client, upstream, client, () => upstream.destroy());
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => balancer.close());
  return `http://127.0.0.1:${balancer.address().port}`;
}
