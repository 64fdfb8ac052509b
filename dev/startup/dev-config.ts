import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import type { ServerConfig } from '../../server/src/platform/config';
import { parseServerConfig } from '../../server/src/platform/environment';
import { getDevDatabaseUrl } from '../database/database-url';
import { PORTS } from './ports';
import { StartupError } from './startup-error';

const SECRET_FILE = new URL('../.secret', import.meta.url);

/** Random for each clone, and kept so that sessions survive a restart. */
function readOrCreateSecret(): string {
  if (!existsSync(SECRET_FILE)) {
    writeFileSync(SECRET_FILE, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFileSync(SECRET_FILE, 'utf8');
}

export function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const lanAddress = process.env.LAN_ADDRESS ?? address;
  if (!lanAddress) {
    throw new StartupError(
      'This computer has no LAN address: join a network, or set LAN_ADDRESS.',
    );
  }
  return lanAddress;
}

export function createDevConfig(hostname: string): ServerConfig {
  const allowedOrigins = [hostname, 'localhost', '127.0.0.1'].map(
    (name) => `http://${name}:${PORTS.Expo}`,
  );
  try {
    const config = parseServerConfig({
      CONTACT_EMAIL: 'hello@demo.example',
      ...process.env,
      DATABASE_URL: getDevDatabaseUrl(),
      PUBLIC_URL: `http://${hostname}:${PORTS.API}`,
      SECRET: readOrCreateSecret(),
    });
    return { ...config, allowedOrigins };
  } catch (error) {
    throw new StartupError((error as Error).message);
  }
}
