import { NetworkError } from './api-error';
import type { Connectivity } from './connectivity';

const DEFAULT_TIMEOUT_MS = 8000;

export interface Transport {
  connectivity: Connectivity;
  /** Defaults to the global `fetch`. */
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

function setOnline(connectivity: Connectivity, isOnline: boolean): void {
  if (connectivity.getState().isOnline !== isOnline) {
    connectivity.setState({ isOnline });
  }
}

/** Fetches a whole response, and records in `connectivity` whether it arrived. */
export async function fetchWithTimeout(
  { connectivity, fetch = globalThis.fetch }: Transport,
  url: string,
  {
    timeoutMs = DEFAULT_TIMEOUT_MS,
    ...init
  }: RequestInit & { timeoutMs?: number } = {},
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    // The body is read here so that the timeout covers a stalled download.
    const body = await response.text();
    setOnline(connectivity, true);
    return new Response(body, { status: response.status });
  } catch (cause) {
    setOnline(connectivity, false);
    throw new NetworkError(`No response within ${timeoutMs} ms`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
