import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from './startup-error';

export const PORTS = { API: 3000, worker: 3001, mailbox: 8025, Expo: 8081 };

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];

async function isPortInUse(port: number, host: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  }
}

export async function assertPortsFree(
  ports: Record<string, number>,
): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    for (const host of LOOPBACK_ADDRESSES) {
      if (await isPortInUse(port, host)) {
        throw new StartupError(
          `The ${serviceName} port ${port} is in use: stop the program that "lsof -i :${port}" lists.`,
        );
      }
    }
  }
}
