import type { OpenLibraryConfig } from '../../../platform/config';
import { createOpenLibraryHeaders } from '../providers/open-library';
import { readResponseBody } from '../providers/response-body';

const TIMEOUT_MS = 10_000;
const MAX_COVER_BYTES = 512 * 1024;
const MAX_REDIRECT_COUNT = 3;
const ARCHIVE_ORIGIN = /^https:\/\/(?:[\w-]+\.)*archive\.org$/;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/**
 * Downloads a JPEG from Open Library. Returns null if the cover is missing or
 * too large, and throws on a failure that a later attempt may not have.
 */
export async function downloadCover(
  config: OpenLibraryConfig,
  coverId: number,
): Promise<Buffer | null> {
  const url = new URL(
    `${config.coversBaseUrl}/b/id/${coverId}-M.jpg?default=false`,
  );
  const response = await fetchWithRedirects(url, {
    headers: createOpenLibraryHeaders(config),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await readResponseBody(response, MAX_COVER_BYTES);
  if (response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`Unexpected HTTP status ${response.status}`);
  }
  if (body && body.indexOf(JPEG_SIGNATURE) !== 0) {
    throw new Error('Response body is not a JPEG image');
  }
  return body;
}

/** Open Library serves older covers from archive.org and its subdomains. */
export function isAllowedRedirect(requestUrl: URL, targetUrl: URL): boolean {
  return (
    targetUrl.origin === requestUrl.origin ||
    ARCHIVE_ORIGIN.test(targetUrl.origin)
  );
}

async function fetchWithRedirects(
  url: URL,
  options: RequestInit,
  redirectCount = 0,
): Promise<Response> {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  const location = response.headers.get('location');
  if (response.ok || location === null) {
    return response;
  }
  await response.body?.cancel();
  const targetUrl = new URL(location, url);
  if (
    redirectCount >= MAX_REDIRECT_COUNT ||
    !isAllowedRedirect(url, targetUrl)
  ) {
    throw new Error(
      `Refused redirect ${redirectCount + 1} to ${targetUrl.origin}`,
    );
  }
  return fetchWithRedirects(targetUrl, options, redirectCount + 1);
}
