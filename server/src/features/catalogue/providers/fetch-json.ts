import type { ServerContext } from '../../../platform/context';
import type { ExternalCatalogue } from './external-catalogue';
import { startBackoff } from './rate-limit';
import { readResponseBody } from './response-body';

/** A batch of classics lists thousands of ISBNs for each. */
const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;

/** Returns null for status 404, and throws on any other failure. Reserve a slot first. */
export async function fetchJson(
  context: ServerContext,
  catalogue: ExternalCatalogue,
  request: Request,
  timeoutMs: number,
): Promise<unknown> {
  const response = await fetch(request, {
    signal: AbortSignal.timeout(timeoutMs),
    redirect: 'error',
  });
  const body = await readResponseBody(response, MAX_RESPONSE_BYTES);
  if (response.status === 404) {
    return null;
  }
  if (response.status === 429) {
    await startBackoff(context, catalogue);
  }
  if (!response.ok) {
    throw new Error(`${catalogue.source} answered ${response.status}`);
  }
  if (!body) {
    throw new Error(`Response body exceeds ${MAX_RESPONSE_BYTES} bytes`);
  }
  return JSON.parse(body.toString());
}
