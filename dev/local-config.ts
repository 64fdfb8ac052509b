import { randomBytes } from 'node:crypto';
import type { ServerConfig } from '../server/src/platform/config';

/** The config of a server on loopback for tests and tools. */
export function createLocalConfig(databaseUrl: string): ServerConfig {
  return {
    databaseUrl,
    publicUrl: 'https://books.example',
    allowedOrigins: [],
    secret: randomBytes(32).toString('hex'),
    contactEmail: 'hello@books.example',
    operatorName: 'The Example Reading Society',
    pagesDirectory: null,
    appleAppId: null,
    androidApp: null,
    signUpMode: 'open',
    trustedProxies: [],
    maxRequestsPerMinute: 1_000_000,
    openLibrary: null,
    isbndb: null,
  };
}
