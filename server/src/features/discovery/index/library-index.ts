import { setImmediate } from 'node:timers/promises';
import type { MemberSummary } from '@book-lovers/core/people/member-summary';
import { BookTable, type IndexedBook } from './book-table';
import { IdTable } from './id-table';
import { JsonColumn } from './json-column';
import { summarizeLibrary, type LibrarySummary } from './library-summary';
import { getIndex, packEntry, replaceIndex } from './packed-entry';
import { PackedLists } from './packed-lists';

const MEMBERS_PER_TICK = 500;

export interface Library {
  memberId: string;
  /** Null for a member who is hidden from everyone. */
  displayName: string | null;
  bookIds: string[];
  /** Parallel to `bookIds`. Null where a rating is missing or hidden. */
  ratings: (number | null)[];
  readingBookIds: string[];
  fiveBookIds: string[];
}

function subtractEntries(entries: Int32Array, others: Int32Array): Int32Array {
  const otherSet = new Set(others);
  return entries.filter((entry) => !otherSet.has(entry));
}

/**
 * An in-memory copy of the entries that count as shared: each member's books and
 * each book's readers. It holds only what every member may see.
 */
export class LibraryIndex {
  readonly members = new IdTable();
  readonly books = new BookTable();
  /** A column for each field, by member index: a scan of objects misses the cache. */
  readonly summaries: Record<keyof LibrarySummary, number[]> = {
    sizeFactor: [],
    meanRating: [],
    meanSquareRating: [],
  };
  private nonEmptyLibraryCount = 0;
  private readonly displayNames = new JsonColumn<string | null>();
  private readonly libraries = new PackedLists();
  /** Built by `finishLoad`, when the length of each list is known. */
  private readerLists: PackedLists | undefined;

  hasBook(bookId: string): boolean {
    return this.books.bookIds.findIndex(bookId) !== undefined;
  }

  setBooks(books: IndexedBook[]): void {
    const readerIndexes = new Set<number>();
    for (const book of books) {
      const bookIndex = this.books.bookIds.getIndex(book.id);
      const oldSeriesIndex = this.books.getSeriesIndex(bookIndex);
      this.books.setBook(book);
      if (this.books.getSeriesIndex(bookIndex) !== oldSeriesIndex) {
        for (const reader of this.getReaders(bookIndex)) {
          readerIndexes.add(getIndex(reader));
        }
      }
    }
    readerIndexes.forEach((memberIndex) => this.updateSummary(memberIndex));
  }

  /** A new book has no author, series or cover until it is passed to `setBooks`. */
  setLibrary(library: Library): void {
    const readingBookIds = new Set(library.readingBookIds);
    const fiveBookIds = new Set(library.fiveBookIds);
    const entries = library.bookIds.map((bookId, offset) =>
      packEntry(this.books.bookIds.getIndex(bookId), {
        rating: library.ratings[offset] ?? null,
        isReading: readingBookIds.has(bookId),
        isInFive: fiveBookIds.has(bookId),
      }),
    );
    const memberIndex = this.members.getIndex(library.memberId);
    this.displayNames.setValue(memberIndex, library.displayName);
    this.setEntries(memberIndex, new Int32Array(entries).sort());
  }

  /** Drops the name and library of every member who is not in `memberIds`. */
  retainMembers(memberIds: ReadonlySet<string>): void {
    this.members.ids.forEach((memberId, memberIndex) => {
      if (!memberIds.has(memberId)) {
        this.displayNames.setValue(memberIndex, null);
        this.setEntries(memberIndex, new Int32Array(0));
      }
    });
  }

  /** Builds the reader lists and the summaries. No write may overlap this. */
  async finishLoad(): Promise<void> {
    const readerCounts = this.books.bookIds.ids.map(() => 0);
    await this.visitMembers((memberIndex) => {
      for (const entry of this.getLibrary(memberIndex)) {
        const bookIndex = getIndex(entry);
        readerCounts[bookIndex] = (readerCounts[bookIndex] ?? 0) + 1;
      }
    });
    const readerLists = new PackedLists(readerCounts);
    await this.visitMembers((memberIndex) => {
      for (const entry of this.getLibrary(memberIndex)) {
        readerLists.addValue(getIndex(entry), replaceIndex(entry, memberIndex));
      }
      this.updateSummary(memberIndex);
    });
    this.readerLists = readerLists;
  }

  /** The number of members who have at least one book in the index. */
  countLibraries(): number {
    return this.nonEmptyLibraryCount;
  }

  /** Every member whose library is not empty has one. */
  getMemberSummary(memberIndex: number): MemberSummary {
    const displayName = this.displayNames.findValue(memberIndex);
    if (!displayName) {
      throw new RangeError(`No display name has memberIndex ${memberIndex}`);
    }
    return { id: this.members.getId(memberIndex), displayName };
  }

  /** Packed entries by ascending book index. The next write invalidates the view. */
  getLibrary(memberIndex: number): Int32Array {
    return this.libraries.getValues(memberIndex);
  }

  /** Packed entries in no order. The next write invalidates the view. */
  getReaders(bookIndex: number): Int32Array {
    return this.readerLists?.getValues(bookIndex) ?? new Int32Array(0);
  }

  countReaders(bookIndex: number): number {
    return this.readerLists?.getLength(bookIndex) ?? 0;
  }

  /** Returns `countReaders` of every book, by book index. */
  copyReaderCounts(): Int32Array {
    const bookCount = this.books.bookIds.ids.length;
    const counts = this.readerLists?.getLengths(bookCount);
    return counts?.slice() ?? new Int32Array(bookCount);
  }

  private async visitMembers(
    visitMember: (memberIndex: number) => void,
  ): Promise<void> {
    for (const memberIndex of this.members.ids.keys()) {
      if (memberIndex % MEMBERS_PER_TICK === 0) {
        await setImmediate();
      }
      visitMember(memberIndex);
    }
  }

  private setEntries(memberIndex: number, entries: Int32Array): void {
    const { readerLists } = this;
    const oldEntries = this.getLibrary(memberIndex);
    if (readerLists) {
      for (const entry of subtractEntries(oldEntries, entries)) {
        const reader = replaceIndex(entry, memberIndex);
        readerLists.removeValue(getIndex(entry), reader);
      }
      for (const entry of subtractEntries(entries, oldEntries)) {
        readerLists.addValue(getIndex(entry), replaceIndex(entry, memberIndex));
      }
    }
    this.nonEmptyLibraryCount +=
      Number(entries.length > 0) - Number(oldEntries.length > 0);
    this.libraries.setValues(memberIndex, entries);
    if (readerLists) {
      this.updateSummary(memberIndex);
    }
  }

  private updateSummary(memberIndex: number): void {
    const summary = summarizeLibrary(this.books, this.getLibrary(memberIndex));
    this.summaries.sizeFactor[memberIndex] = summary.sizeFactor;
    this.summaries.meanRating[memberIndex] = summary.meanRating;
    this.summaries.meanSquareRating[memberIndex] = summary.meanSquareRating;
  }
}
