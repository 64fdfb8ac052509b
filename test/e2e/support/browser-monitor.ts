import type {
  BrowserContext,
  ConsoleMessage,
  Request,
  WebError,
} from '@playwright/test';

const EXTERNAL_URL = /^(http|ws)s?:\/\/(?!127\.0\.0\.1[:/])/;

/** Records unexpected console errors and requests that leave loopback. */
export function createBrowserMonitor() {
  const externalUrls: string[] = [];
  const errorMessages: string[] = [];
  const allowedPatterns: RegExp[] = [];

  function recordRequest(request: Request) {
    if (EXTERNAL_URL.test(request.url())) {
      externalUrls.push(request.url());
    }
  }

  function recordPageError(event: WebError) {
    errorMessages.push(event.error().stack);
  }

  function recordConsoleMessage(message: ConsoleMessage) {
    if (message.type() === 'error') {
      errorMessages.push(`${message.text()} at ${message.location().url}`);
    }
  }

  return {
    watchContext(context: BrowserContext) {
      context.on('request', recordRequest);
      context.on('weberror', recordPageError);
      context.on('console', recordConsoleMessage);
    },

    unwatchContext(context: BrowserContext) {
      context.off('request', recordRequest);
      context.off('weberror', recordPageError);
      context.off('console', recordConsoleMessage);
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
