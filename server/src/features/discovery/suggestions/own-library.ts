import type { Database } from '../../../platform/database/database';
import { NO_GROUP } from '../index/book-table';
import type { Viewer } from '../index/viewer';
import { getOwnAffinity } from './affinity';
import { listOwnBookGroups, listOwnBooks } from './own-books';
import type { SparseRow } from './ridge-regression';

/** The viewer's own books, located in the index. */
export interface OwnLibrary {
  bookIndexes: number[];
  pileIndexes: number[];
  /** Authors that the index may lack: of unshared or new books, and of pinned entries. */
  unindexedAuthors: string[][];
  /** By book index. */
  affinities: SparseRow;
}

export async function loadOwnLibrary(
  database: Database,
  viewer: Viewer,
): Promise<OwnLibrary> {
  const { books } = viewer.index;
  const unindexedBookIds: string[] = [];
  const entries: { index: number; affinity: number; isOnPile: boolean }[] = [];
  for (const group of await listOwnBookGroups(database, viewer.id)) {
    const affinity = getOwnAffinity(group);
    for (const bookId of group.bookIds) {
      const index = books.bookIds.findIndex(bookId);
      if (index !== undefined) {
        entries.push({ index, affinity, isOnPile: group.state === 'pile' });
      }
      if (
        index === undefined ||
        group.isPinned ||
        books.getAuthorIndex(index) === NO_GROUP
      ) {
        unindexedBookIds.push(bookId);
      }
    }
  }

  const unindexedBooks =
    unindexedBookIds.length > 0
      ? await listOwnBooks(database, viewer.id, unindexedBookIds)
      : [];
  const pileEntries = entries.filter(({ isOnPile }) => isOnPile);
  const weightedEntries = entries.filter(({ affinity }) => affinity !== 0);
  return {
    bookIndexes: entries.map(({ index }) => index),
    pileIndexes: pileEntries.map(({ index }) => index),
    unindexedAuthors: unindexedBooks.map(({ authors }) => authors),
    affinities: {
      columns: new Int32Array(weightedEntries.map(({ index }) => index)),
      values: new Float32Array(weightedEntries.map(({ affinity }) => affinity)),
    },
  };
}
