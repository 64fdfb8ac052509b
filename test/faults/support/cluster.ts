import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../../dev/database/scratch-database';
import { createLocalConfig } from '../../../dev/local-config';
import {
  createHttpClient,
  createMemberClient,
} from '../../../dev/member-client';
import { systemClock } from '../../../server/src/platform/clock';
import {
  closeContext,
  openContext,
} from '../../../server/src/platform/context';
import { createDatabase } from '../../../server/src/platform/database/database';
import {
  createPool,
  MAINTENANCE_LIMITS,
} from '../../../server/src/platform/database/pool';
import { createLogger } from '../../../server/src/platform/logger';
import { startSmtpServer } from '../../support/smtp-server';
import {
  createDatabaseFaults,
  PRODUCT_APPLICATION_NAME,
} from './database-faults';
import { startLoadBalancer } from './load-balancer';
import { startProductProcess } from './product-process';

/** Starts two production servers at once on one empty database, so both migrate it. */
export async function startCluster() {
  const scratchDatabase = await createScratchDatabase();
  onTestFinished(() => scratchDatabase.drop());
  const smtp = await startSmtpServer();
  onTestFinished(() => smtp.close());

  const config = createLocalConfig(scratchDatabase.url);
  const env = {
    DATABASE_URL: config.databaseUrl,
    PUBLIC_URL: config.publicUrl,
    SECRET: config.secret,
    CONTACT_EMAIL: config.contactEmail,
    SMTP_URL: smtp.url,
    PORT: '0',
    WORKER_PORT: '0',
    MAX_REQUESTS_PER_MINUTE: String(config.maxRequestsPerMinute),
    PGAPPNAME: PRODUCT_APPLICATION_NAME,
    PGPASSWORD: process.env.PGPASSWORD,
    PGPORT: process.env.PGPORT,
  };
  const servers = await Promise.all([
    startProductProcess('main', env),
    startProductProcess('main', env),
  ]);
  const balancerUrls = [
    await startLoadBalancer(servers),
    await startLoadBalancer(servers.toReversed()),
  ];

  const context = await openContext({
    config,
    clock: systemClock,
    mailer: smtp.mailer,
    logger: createLogger('silent'),
  });
  onTestFinished(() => closeContext(context));

  // A test holds its locks for longer than the product's timeouts allow.
  const faultDatabase = createDatabase(
    createPool(config.databaseUrl, MAINTENANCE_LIMITS, context.logger),
  );
  onTestFinished(() => faultDatabase.destroy());

  return {
    /** The first balancer also uses any server that a test appends. */
    servers,
    smtp,
    context,
    database: createDatabaseFaults(faultDatabase, scratchDatabase.name),
    startServer: (overrides) =>
      startProductProcess('main', { ...env, ...overrides }),
    startWorker: () => startProductProcess('worker', env),

    /** The same member and session, connected directly to `server`. */
    createClient: (member, server) => ({
      ...member,
      api: createHttpClient(server.url, member.token),
    }),

    /** The member uses `servers[serverIndex]` while it runs, and then the other. */
    async createMember(serverIndex = 0) {
      const displayName = randomUUID().slice(0, 8);
      const email = `${displayName}@books.example`;
      const serverUrl = balancerUrls[serverIndex];
      return {
        ...(await createMemberClient(context, serverUrl, {
          displayName,
          email,
        })),
        serverUrl,
      };
    },
  };
}
