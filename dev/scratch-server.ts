import { ensureStarterCatalogue } from '@book-lovers/catalogue/starter-catalogue';
import type { FastifyInstance } from 'fastify';
import { createServer } from '../server/src/create-server';
import type { ServerConfig } from '../server/src/platform/config';
import {
  closeContext,
  openContext,
  type ServerContext,
  type ServerDependencies,
} from '../server/src/platform/context';
import { registerWebApp } from '../server/src/platform/http/web-app';
import { createConsoleLogger } from './console-logger';
import { createScratchDatabase } from './database/scratch-database';
import { createFakeClock, type FakeClock } from './fakes/fake-clock';
import { createFakeMailer, type FakeMailer } from './fakes/fake-mailer';
import { createLocalConfig } from './local-config';
import {
  createHttpClient,
  createMemberClient,
  type MemberClient,
} from './member-client';

export interface ScratchServerOptions extends Partial<
  Pick<ServerDependencies, 'mailer' | 'logger'>
> {
  config?: Partial<ServerConfig>;
  /** By default, any free one. */
  port?: number;
  /** A migrated database to clone. */
  templateName?: string;
  /** An exported web app to serve. */
  webAppDirectory?: string;
}

export interface ScratchServer {
  url: string;
  app: FastifyInstance;
  context: ServerContext;
  clock: FakeClock;
  /** Receives the mail, unless the options supply another mailer. */
  mailer: FakeMailer;
  /** A client with no session. */
  publicApi: MemberClient['api'];
  createMember(displayName?: string): Promise<MemberClient>;
  close(): Promise<void>;
}

/** Starts the real server in this process, on a scratch database. */
export async function startScratchServer(
  options: ScratchServerOptions = {},
): Promise<ScratchServer> {
  // Whoever made the template has built the catalogue.
  if (!options.templateName) {
    await ensureStarterCatalogue();
  }
  const scratchDatabase = await createScratchDatabase(options.templateName);
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const context = await openContext({
    config: { ...createLocalConfig(scratchDatabase.url), ...options.config },
    clock,
    mailer: options.mailer ?? mailer,
    logger: options.logger ?? createConsoleLogger(),
  });

  const app = await createServer(context);
  if (options.webAppDirectory) {
    await registerWebApp(app, options.webAppDirectory);
  }
  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });

  let memberCount = 0;
  return {
    url,
    app,
    context,
    clock,
    mailer,
    publicApi: createHttpClient(url),
    createMember(displayName) {
      memberCount += 1;
      return createMemberClient(context, url, {
        displayName: displayName ?? `Member ${memberCount}`,
        email: `member${memberCount}@books.example`,
      });
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await closeContext(context);
      await scratchDatabase.drop();
    },
  };
}
