import type { AppRouter } from '@book-lovers/server/router';
import { isTRPCClientError } from '@trpc/client';

/** No response arrived before the timeout. */
export class NetworkError extends Error {}

/** Only `rejected` is final: the same request can succeed after the others. */
export type ApiErrorKind =
  'offline' | 'unavailable' | 'unauthorized' | 'rejected';

export function classifyApiError(error: unknown): ApiErrorKind {
  if (!isTRPCClientError<AppRouter>(error)) {
    return 'unavailable';
  }
  if (error.cause instanceof NetworkError) {
    return 'offline';
  }
  // `data` is absent when a proxy or the rate limiter answered instead of tRPC.
  const status = error.data?.httpStatus;
  if (status === undefined || status === 429 || status >= 500) {
    return 'unavailable';
  }
  return status === 401 ? 'unauthorized' : 'rejected';
}

/** Returns a sentence for the member about any failed operation. */
export function getErrorMessage(error: unknown): string {
  if (classifyApiError(error) === 'offline') {
    return "You're offline. Try again when you're back online.";
  }
  if (isTRPCClientError<AppRouter>(error) && error.data) {
    return error.message;
  }
  return "That didn't work. Please try again in a moment.";
}
