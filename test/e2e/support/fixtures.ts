import type { IncomingMessage } from 'node:http';
import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import getPort from 'get-port';
import type { MemberClient } from '../../../dev/member-client';
import {
  startScratchServer,
  type ScratchServer,
  type ScratchServerOptions,
} from '../../../dev/scratch-server';
import { WEB_APP_DIRECTORY } from '../../../dev/web-build';
import { createBrowserMonitor } from './browser-monitor';
import { openAsMember } from './session';
import { createSharedContext } from './shared-context';

/** Below the ephemeral range, so that no `listen(0)` takes it between journeys. */
const PREFERRED_PORT = 20_000 + (process.pid % 10_000);

interface Fixtures {
  serverOptions: ScratchServerOptions;
  /** The real server with the web app, on a database for this test alone. */
  server: ScratchServer;
  browserMonitor: ReturnType<typeof createBrowserMonitor>;
  /** Opens the app in a separate browser profile, signed in if `member` is given. */
  openSecondBrowser: (member?: MemberClient, path?: string) => Promise<Page>;
  setOffline: (page: Page, isOffline: boolean) => Promise<void>;
}

interface WorkerFixtures {
  /** The same for a worker's journeys, because Chromium caches code by URL. */
  serverPort: number;
  sharedContext: ReturnType<typeof createSharedContext>;
}

/** Chromium caches the encoded bytes, so it would decompress 10 MB at every start. */
function disableBinaryCompression(request: IncomingMessage) {
  if (/\.(db|wasm)$/.test(request.url)) {
    delete request.headers['accept-encoding'];
  }
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverPort: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) =>
      use(await getPort({ host: '127.0.0.1', port: PREFERRED_PORT })),
    { scope: 'worker' },
  ],

  sharedContext: [
    async ({ browser }, use) => {
      const sharedContext = createSharedContext(browser);
      await use(sharedContext);
      await sharedContext.closeContext();
    },
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions, serverPort }, use) => {
    const server = await startScratchServer({
      templateName: process.env.TEST_TEMPLATE_DATABASE,
      webAppDirectory: WEB_APP_DIRECTORY,
      port: serverPort,
      ...serverOptions,
    });
    server.app.server.prependListener('request', disableBinaryCompression);
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  // Set any other option inside `contextOptions`, or later journeys may inherit it.
  context: async (
    {
      sharedContext,
      contextOptions,
      hasTouch,
      permissions,
      serviceWorkers,
      viewport,
    },
    use,
    testInfo,
  ) => {
    const options = {
      ...contextOptions,
      hasTouch,
      permissions,
      serviceWorkers,
      viewport,
    };
    await use(await sharedContext.acquireContext(options));
    if (testInfo.status === testInfo.expectedStatus) {
      await sharedContext.releaseContext();
    } else {
      await sharedContext.closeContext();
    }
  },

  browserMonitor: [
    async ({ context }, use) => {
      const monitor = createBrowserMonitor();
      monitor.watchContext(context);
      await use(monitor);
      monitor.unwatchContext(context);
      expect(monitor.listProblems()).toEqual([]);
    },
    { auto: true },
  ],

  openSecondBrowser: async ({ browser, browserMonitor }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (member, path = '/') => {
      const context = await browser.newContext();
      contexts.push(context);
      browserMonitor.watchContext(context);
      const page = await context.newPage();
      await (member ? openAsMember(page, member, path) : page.goto(path));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  setOffline: ({ browserMonitor }, use) =>
    use((page, isOffline) => {
      browserMonitor.allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
      return page.context().setOffline(isOffline);
    }),
});

export { expect };
