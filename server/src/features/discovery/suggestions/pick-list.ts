import type { Viewer } from '../index/viewer';
import { findEndorsers, type Endorsers, type Neighbor } from './find-endorsers';

export interface BookPick extends Endorsers {
  bookId: string;
}

/** Collects books with their reasons, which vary along the list. */
export class PickList {
  readonly items: BookPick[] = [];

  constructor(
    private readonly viewer: Viewer,
    private readonly neighbors: Neighbor[],
    private readonly limit: number,
  ) {}

  get isFull(): boolean {
    return this.items.length === this.limit;
  }

  /** Returns false if the list is full or no neighbor endorses the book. */
  tryAddBook(bookIndex: number): boolean {
    if (this.isFull) {
      return false;
    }
    const { viewer, neighbors, items } = this;
    const citedBookIds = items.flatMap((pick) => pick.sharedBookId ?? []);
    const endorsers = findEndorsers(viewer, neighbors, bookIndex, citedBookIds);
    if (endorsers) {
      const bookId = viewer.index.books.bookIds.getId(bookIndex);
      items.push({ bookId, ...endorsers });
    }
    return endorsers !== null;
  }
}
