// Captures the screenshots of the README from the demo community.
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import { openAsMember } from '../browser-session';
import { getChromiumLaunchOptions } from '../chromium';
import {
  seedDemoCommunity,
  type DemoCommunity,
} from '../demo/seed-demo-community';
import { startScratchServer } from '../scratch-server';
import { ensureWebBuild, WEB_APP_DIRECTORY } from '../web-build';

const OUTPUT_DIRECTORY = new URL('../../docs/images/', import.meta.url);
/** Long enough for an animation to end and a toast to close. */
const SETTLE_DELAY_MS = 4000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY)),
  });
}

async function captureScreens(
  page: Page,
  { getMember }: DemoCommunity,
): Promise<void> {
  await openAsMember(page, getMember('ada'));
  await page.getByRole('button', { name: 'Keep', exact: true }).click();
  await page.getByRole('button', { name: /^Now/ }).click();
  await saveScreenshot(page, 'wheel');

  await page
    .getByRole('button', { name: /^Piranesi by/ })
    .first()
    .click();
  await saveScreenshot(page, 'back-of-a-book');

  await page.goto('/people');
  await saveScreenshot(page, 'people');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/rooms');
  await page
    .getByRole('button', { name: /Middlemarch/ })
    .first()
    .click();
  await saveScreenshot(page, 'group');
}

await ensureWebBuild();
const server = await startScratchServer({ webAppDirectory: WEB_APP_DIRECTORY });
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  await captureScreens(page, await seedDemoCommunity(server));
} finally {
  await browser.close();
  await server.close();
}
