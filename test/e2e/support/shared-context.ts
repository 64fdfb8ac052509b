import { isDeepStrictEqual } from 'node:util';
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Page,
} from '@playwright/test';

interface OpenContext {
  context: BrowserContext;
  options: BrowserContextOptions;
  /** Keeps the renderer process, and the code that it has compiled, alive. */
  idlePage: Page;
}

/**
 * Playwright cannot uninstall a context's fake clock, and a closing page can
 * write to storage after it was cleared.
 */
function hasLeftoverState(page: Page) {
  return page.evaluate(
    async () =>
      !String(Date.now).includes('[native code]') ||
      (await indexedDB.databases()).length > 0 ||
      localStorage.length > 0,
  );
}

async function clearOriginData(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes:
      'cache_storage,cookies,file_systems,indexeddb,local_storage,service_workers',
  });
  await session.detach();
}

/**
 * Reuses one browser context for all of a worker's journeys, so that Chromium
 * downloads and compiles the app once. Each gets new pages and empty storage.
 */
export function createSharedContext(browser: Browser) {
  let current: OpenContext | undefined;

  async function closeContext() {
    // Playwright describes a failure by the context's first open page.
    await current?.idlePage.close();
    await current?.context.close();
    current = undefined;
  }

  return {
    closeContext,

    async acquireContext(options: BrowserContextOptions) {
      if (
        !isDeepStrictEqual(options, current?.options) ||
        (await hasLeftoverState(current.idlePage))
      ) {
        await closeContext();
        const context = await browser.newContext({ ...options });
        const idlePage = await context.newPage();
        await idlePage.goto('/manifest.json');
        current = { context, options, idlePage };
      } else if (options.permissions) {
        await current.context.grantPermissions(options.permissions);
      }
      return current.context;
    },

    async releaseContext() {
      const { context, idlePage } = current;
      const usedPages = context.pages().filter((page) => page !== idlePage);
      await Promise.all(usedPages.map((page) => page.close()));
      await context.setOffline(false);
      await context.clearPermissions();
      await clearOriginData(idlePage);
    },
  };
}
