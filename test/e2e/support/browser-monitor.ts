import type { BrowserContext } from '@playwright/test';

const EXTERNAL_URL = /^(http|ws)s?:\/\/(?!127\.0\.0\.1[:/])/;

/** Records unexpected console errors and requests that leave loopback. */
export function createBrowserMonitor() {
  const externalUrls: string[] = [];
  const errorMessages: string[] = [];
  const allowedPatterns: RegExp[] = [];

  return {
    async watchContext(context: BrowserContext) {
      await context.route(EXTERNAL_URL, (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      });
      context.on('weberror', (event) =>
        errorMessages.push(event.error().stack),
      );
      context.on('console', (message) => {
        if (message.type() === 'error') {
          errorMessages.push(`${message.text()} at ${message.location().url}`);
        }
      });
    },

    /** Chromium logs every 4xx response, so a test of a refusal allows it. */
    allowConsoleError(pattern: RegExp) {
      allowedPatterns.push(pattern);
    },

    listProblems() {
      const unexpectedErrors = errorMessages.filter(
        (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
      );
      return [...externalUrls, ...unexpectedErrors];
    },
  };
}
