import PQueue from 'p-queue';
import type { ServerContext } from '../../platform/context';
import { coalesceCalls } from './index/coalesce-calls';
import { LibraryIndex } from './index/library-index';
import {
  readBooks,
  readChanges,
  readLibraries,
  readMemberIds,
  type Checkpoint,
} from './index/read-changes';

/** Bounds the backlog that a request has to wait for. */
const REFRESH_INTERVAL_MS = 2000;
/** Each batch is one short statement, and blocks the event loop for milliseconds. */
const MEMBERS_PER_BATCH = 200;
const BOOKS_PER_BATCH = 1000;
/** PostgreSQL reads the next batches while this process indexes one. */
const BATCH_CONCURRENCY = 3;

export interface PeopleIndex {
  /** Resolves once the index holds every write committed before this call. */
  getFreshIndex(): Promise<LibraryIndex>;
  /** False during a full load. */
  isReady(): boolean;
  close(): Promise<void>;
}

/** Loads the index in the background and keeps it equal to the database. */
export function startPeopleIndex({
  database,
  logger,
}: ServerContext): PeopleIndex {
  let index = new LibraryIndex();
  let loadedBookCount = 0;
  let checkpoint: Checkpoint | undefined;
  const shutdown = new AbortController();

  async function loadInBatches(
    ids: string[],
    batchSize: number,
    loadBatch: (batch: string[]) => Promise<void>,
  ): Promise<void> {
    const tasks = [];
    for (let start = 0; start < ids.length; start += batchSize) {
      tasks.push(() => {
        shutdown.signal.throwIfAborted();
        return loadBatch(ids.slice(start, start + batchSize));
      });
    }
    const queue = new PQueue({ concurrency: BATCH_CONCURRENCY });
    try {
      await queue.addAll(tasks);
    } finally {
      // After a failure, a batch still running could overwrite the next refresh.
      queue.clear();
      await queue.onIdle();
    }
  }

  function loadBooks(bookIds: string[]): Promise<void> {
    return loadInBatches(bookIds, BOOKS_PER_BATCH, async (batch) => {
      index.setBooks(await readBooks(database, batch));
    });
  }

  async function loadLibraries(memberIds: string[]): Promise<void> {
    await loadInBatches(memberIds, MEMBERS_PER_BATCH, async (batch) => {
      const libraries = await readLibraries(database, batch);
      libraries.forEach((library) => index.setLibrary(library));
    });
    const newBookIds = index.books.bookIds.ids.slice(loadedBookCount);
    await loadBooks(newBookIds);
    loadedBookCount += newBookIds.length;
  }

  // A batch may read writes later than the new checkpoint. The next refresh
  // reads those rows again, which is harmless.
  async function refreshIndex(): Promise<LibraryIndex> {
    shutdown.signal.throwIfAborted();
    const changes = await readChanges(database, checkpoint?.snapshot ?? null);

    if (changes.storageId === checkpoint?.storageId) {
      await loadBooks(changes.changedBookIds.filter((id) => index.hasBook(id)));
      await loadLibraries(changes.changedMemberIds);
    } else {
      checkpoint = undefined;
      index = new LibraryIndex();
      loadedBookCount = 0;
      await loadLibraries(await readMemberIds(database));
      await index.finishLoad();
    }
    if (changes.hasDeletedMembers) {
      index.retainMembers(new Set(await readMemberIds(database)));
    }
    checkpoint = { snapshot: changes.snapshot, storageId: changes.storageId };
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
    isReady: () => checkpoint !== undefined,
    async close() {
      clearInterval(timer);
      shutdown.abort();
      // Settles after the refresh in progress, if any, has stopped.
      await Promise.allSettled([getFreshIndex()]);
    },
  };
}
