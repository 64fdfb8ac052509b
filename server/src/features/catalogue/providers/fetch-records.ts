import { setTimeout as sleep } from 'node:timers/promises';
import type { BookQuery } from '@book-lovers/core/books/book-query';
import type { ServerContext } from '../../../platform/context';
import type { CatalogueRecord } from '../../books/store-catalogue-works';
import type { ExternalCatalogue } from './external-catalogue';
import { reserveRequestSlot, startBackoff } from './rate-limit';
import { readResponseBody } from './response-body';

/** Includes the rate-limit delay. Two catalogues fit in the client's 8-second timeout. */
const TIMEOUT_MS = 3500;
const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Queries one catalogue within its rate limit. Throws on any failure. */
export async function fetchRecords(
  context: ServerContext,
  catalogue: ExternalCatalogue,
  query: BookQuery,
): Promise<CatalogueRecord[]> {
  const request = catalogue.createRequest(query);
  if (!request) {
    return [];
  }
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const delayMs = await reserveRequestSlot(context, catalogue);
  if (delayMs === null) {
    throw new Error('No request slot is free within the rate limit');
  }
  await sleep(delayMs);

  const response = await fetch(request, { signal, redirect: 'error' });
  const body = await readResponseBody(response, MAX_RESPONSE_BYTES);
  if (response.status === 404) {
    return [];
  }
  if (response.status === 429) {
    await startBackoff(context, catalogue);
  }
  if (!response.ok) {
    throw new Error(`Unexpected HTTP status ${response.status}`);
  }
  if (!body) {
    throw new Error(`Response body exceeds ${MAX_RESPONSE_BYTES} bytes`);
  }
  return catalogue.parseResponse(JSON.parse(body.toString()), query);
}
