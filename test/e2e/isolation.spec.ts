import { createBrowserMonitor } from './support/browser-monitor';
import { expect, test } from './support/fixtures';
import { openAsMember } from './support/session';
import { createSharedContext } from './support/shared-context';

/** Passes a page to `runJourney`, and returns the page that the next journey would get. */
const isolationTest = test.extend({
  openNextPage: async ({ browser }, use) => {
    const sharedContext = createSharedContext(browser);
    const openPage = async () =>
      (await sharedContext.acquireContext({})).newPage();
    await use(async (runJourney) => {
      await runJourney(await openPage());
      await sharedContext.releaseContext();
      const nextPage = await openPage();
      await nextPage.goto('/manifest.json');
      return nextPage;
    });
    await sharedContext.closeContext();
  },
});

isolationTest(
  'the next journey starts with empty storage',
  async ({ server, openNextPage }) => {
    const nextPage = await openNextPage(async (page) => {
      await openAsMember(page, await server.createMember());
      await expect(page.getByText('Your wheel is empty')).toBeVisible();
    });

    expect(await nextPage.evaluate(() => localStorage.length)).toBe(0);
    expect(await nextPage.evaluate(() => indexedDB.databases())).toEqual([]);
  },
);

isolationTest(
  'the next journey has the real clock',
  async ({ openNextPage }) => {
    const nextPage = await openNextPage((page) =>
      page.clock.setFixedTime('2001-06-01'),
    );

    expect(await nextPage.evaluate(() => new Date().getFullYear())).not.toBe(
      2001,
    );
  },
);

isolationTest('the next journey is online', async ({ openNextPage }) => {
  const nextPage = await openNextPage((page) =>
    page.context().setOffline(true),
  );

  expect(await nextPage.evaluate(() => navigator.onLine)).toBe(true);
});

test('a write after a journey has ended does not reach the next', async ({
  browser,
}) => {
  const sharedContext = createSharedContext(browser);
  const [idlePage] = (await sharedContext.acquireContext({})).pages();
  await sharedContext.releaseContext();
  await idlePage.evaluate(() => localStorage.setItem('session', 'late'));

  const nextContext = await sharedContext.acquireContext({});

  expect((await nextContext.storageState()).origins).toEqual([]);
  await sharedContext.closeContext();
});

test('a request to another host name is blocked and reported', async ({
  browser,
  server,
}) => {
  const page = await browser.newPage();
  const monitor = createBrowserMonitor();
  monitor.watchContext(page.context());
  const url = `${server.url.replace('127.0.0.1', 'localhost')}/health`;

  await expect(page.goto(url)).rejects.toThrow('ERR_NAME_NOT_RESOLVED');

  expect(monitor.listProblems()).toEqual([url]);
  await page.close();
});
