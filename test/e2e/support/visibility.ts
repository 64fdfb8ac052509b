import type { Page } from '@playwright/test';

/** Playwright keeps every page visible, so this fakes leaving and returning. */
export async function setPageVisibility(
  page: Page,
  visibility: 'visible' | 'hidden',
) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}
