import type { ServerContext } from '../../platform/context';
import { coalesceCalls } from './index/coalesce-calls';
import { LibraryIndex } from './index/library-index';
import {
  readChanges,
  readLibraries,
  readMemberIds,
  type Checkpoint,
} from './index/read-changes';

/** Bounds the backlog that a request has to wait for. */
const REFRESH_INTERVAL_MS = 2000;
/** About a megabyte of JSON, which blocks the event loop for a few milliseconds. */
const MEMBERS_PER_BATCH = 200;

export interface PeopleIndex {
  /** Resolves once the index holds every write committed before this call. */
  getFreshIndex(): Promise<LibraryIndex>;
  close(): Promise<void>;
}

/** Loads the index in the background and keeps it equal to the database. */
export function startPeopleIndex({
  database,
  logger,
}: ServerContext): PeopleIndex {
  let index = new LibraryIndex();
  let checkpoint: Checkpoint | undefined;
  const shutdown = new AbortController();

  async function loadLibraries(memberIds: string[]): Promise<void> {
    for (let start = 0; start < memberIds.length; start += MEMBERS_PER_BATCH) {
      shutdown.signal.throwIfAborted();
      const batch = memberIds.slice(start, start + MEMBERS_PER_BATCH);
      for (const library of await readLibraries(database, batch)) {
        index.setLibrary(library.memberId, library.bookIds);
      }
    }
  }

  // A batch may read writes later than the new checkpoint. The next refresh
  // reads those members again, which is harmless.
  async function refreshIndex(): Promise<LibraryIndex> {
    shutdown.signal.throwIfAborted();
    const { changedMemberIds, hasDeletedMembers, ...nextCheckpoint } =
      await readChanges(database, checkpoint?.snapshot ?? null);

    if (nextCheckpoint.storageId === checkpoint?.storageId) {
      await loadLibraries(changedMemberIds);
    } else {
      checkpoint = undefined;
      index = new LibraryIndex();
      await loadLibraries(await readMemberIds(database));
    }
    if (hasDeletedMembers) {
      index.retainMembers(new Set(await readMemberIds(database)));
    }
    checkpoint = nextCheckpoint;
    return index;
  }

  const getFreshIndex = coalesceCalls(refreshIndex);

  function refreshInBackground(): void {
    getFreshIndex().catch((err: unknown) => {
      if (!shutdown.signal.aborted) {
        logger.warn({ err }, 'People index refresh failed');
      }
    });
  }

  refreshInBackground();
  const timer = setInterval(refreshInBackground, REFRESH_INTERVAL_MS).unref();
  return {
    getFreshIndex,
    async close() {
      clearInterval(timer);
      shutdown.abort();
      // Settles after the refresh in progress, if any, has stopped.
      await Promise.allSettled([getFreshIndex()]);
    },
  };
}
