import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { MemberClient } from '../../../dev/member-client';
import {
  startScratchServer,
  type ScratchServer,
  type ScratchServerOptions,
} from '../../../dev/scratch-server';
import { WEB_APP_DIRECTORY } from '../../../dev/web-build';
import { createBrowserMonitor } from './browser-monitor';
import { openAsMember } from './session';

interface Fixtures {
  serverOptions: ScratchServerOptions;
  /** The real server with the web app, on a database for this test alone. */
  server: ScratchServer;
  browserMonitor: ReturnType<typeof createBrowserMonitor>;
  /** Opens the app in a separate browser profile, signed in if `member` is given. */
  openSecondBrowser: (member?: MemberClient, path?: string) => Promise<Page>;
  setOffline: (page: Page, isOffline: boolean) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startScratchServer({
      templateName: process.env.TEST_TEMPLATE_DATABASE,
      webAppDirectory: WEB_APP_DIRECTORY,
      ...serverOptions,
    });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  browserMonitor: [
    async ({ context }, use) => {
      const monitor = createBrowserMonitor();
      await monitor.watchContext(context);
      await use(monitor);
      expect(monitor.listProblems()).toEqual([]);
    },
    { auto: true },
  ],

  openSecondBrowser: async ({ browser, browserMonitor }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (member, path = '/') => {
      const context = await browser.newContext();
      contexts.push(context);
      await browserMonitor.watchContext(context);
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
