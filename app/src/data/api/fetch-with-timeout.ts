import { NetworkError } from './api-error';
import { updateConnectivity, type Connectivity } from './connectivity';

const DEFAULT_TIMEOUT_MS = 8000;

export interface Transport {
  connectivity: Connectivity;
  /** Defaults to the global `fetch`. */
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

/** The part of a `Response` that tRPC reads. */
interface JsonResponse {
  ok: boolean;
  json: () => Promise<unknown>;
}

/**
 * Throws for a body that was cut off, which expo/fetch resolves on Android, and
 * for a captive portal's page. A proxy's error page is an answer, with no body.
 */
async function readJsonBody(response: Response): Promise<unknown> {
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return response.ok || isJson ? JSON.parse(text) : null;
}

function recordResponse(
  connectivity: Connectivity,
  url: string,
  status: number,
): void {
  let { failingUrl } = connectivity.getState();
  if (status >= 500) {
    failingUrl ??= url;
  } else if (failingUrl === url) {
    failingUrl = null;
  }
  updateConnectivity(connectivity, { isOnline: true, failingUrl });
}

/** Fetches a whole JSON response, and records the outcome in `connectivity`. */
export async function fetchWithTimeout(
  { connectivity, fetch = globalThis.fetch }: Transport,
  url: string,
  {
    timeoutMs = DEFAULT_TIMEOUT_MS,
    ...init
  }: RequestInit & { timeoutMs?: number } = {},
): Promise<JsonResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let response: Response;
  let body: unknown;
  try {
    response = await fetch(url, { ...init, signal: controller.signal });
    // The body is read here so that the timeout covers a stalled download.
    body = await readJsonBody(response);
  } catch (cause) {
    updateConnectivity(connectivity, { isOnline: false });
    throw new NetworkError(`No complete response within ${timeoutMs} ms`, {
      cause,
    });
  } finally {
    clearTimeout(timer);
  }
  recordResponse(connectivity, url, response.status);
  return { ok: response.ok, json: () => Promise.resolve(body) };
}
