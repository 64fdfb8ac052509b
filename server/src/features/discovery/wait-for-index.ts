import { TRPCError } from '@trpc/server';
import type { LibraryIndex } from './index/library-index';
import type { PeopleIndex } from './people-index';

/** Below the app's 8-second timeout, after which it would report being offline. */
const TIMEOUT_MS = 6000;

function createLoadingError(): TRPCError {
  return new TRPCError({
    code: 'SERVICE_UNAVAILABLE',
    message: "We're still comparing shelves. Try again in a few seconds.",
  });
}

/** Bounds a request's wait for a large index to load. The load continues. */
export function waitForIndex(
  peopleIndex: Pick<PeopleIndex, 'getFreshIndex'>,
): Promise<LibraryIndex> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createLoadingError()), TIMEOUT_MS);
    peopleIndex
      .getFreshIndex()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
