import type { AppRouter } from '@book-lovers/server/router';
import { isTRPCClientError } from '@trpc/client';

/** No complete response arrived from our server before the timeout. */
export class NetworkError extends Error {}

/** A read or write of the device's storage failed. */
export class StorageError extends Error {}

export type ApiErrorKind =
  | 'offline'
  /** A server failure or a rate limit. */
  | 'unavailable'
  | 'storage'
  | 'updateRequired'
  | 'unauthorized'
  /** The server refused this request, and gave the reason. */
  | 'rejected'
  /** The app's own code threw. */
  | 'bug';

const MESSAGES: Partial<Record<ApiErrorKind, string>> = {
  offline: "You're offline. Try again when you're back online.",
  unavailable: 'Our server is having trouble. Please try again in a moment.',
  storage: "That couldn't be saved on this device. Is its storage full?",
  bug: 'Something went wrong in the app. If it happens again, please send us feedback.',
};

export function classifyApiError(error: unknown): ApiErrorKind {
  if (error instanceof StorageError) {
    return 'storage';
  }
  if (!isTRPCClientError<AppRouter>(error)) {
    return error instanceof NetworkError ? 'offline' : 'bug';
  }
  if (error.cause instanceof NetworkError) {
    return 'offline';
  }
  if (error.data?.isUpdateRequired) {
    return 'updateRequired';
  }
  // `data` is absent when a proxy or the rate limiter answered instead of tRPC.
  const status = error.data?.httpStatus;
  if (status === undefined || status === 429 || status >= 500) {
    return 'unavailable';
  }
  return status === 401 ? 'unauthorized' : 'rejected';
}

/** Whether the same operation can succeed later with no action by the member. */
export function isTransientError(error: unknown): boolean {
  const kind = classifyApiError(error);
  return kind === 'offline' || kind === 'unavailable' || kind === 'storage';
}

/** Returns a sentence for the member about any failed operation. */
export function getErrorMessage(error: unknown): string {
  if (isTRPCClientError<AppRouter>(error) && error.data) {
    return error.message;
  }
  return (
    MESSAGES[classifyApiError(error)] ??
    "That didn't work. Please try again in a moment."
  );
}
