import { IdTable } from './id-table';
import { PackedLists } from './packed-lists';
import { hasValue, subtractValues } from './sorted-array';

interface BookRarity {
  bookId: string;
  readerCount: number;
}

/** Parallel arrays with an element for every member. */
interface Overlaps {
  memberIds: readonly string[];
  bookCounts: readonly number[];
  /** Zero for the viewer. */
  sharedCounts: Uint32Array;
}

/** An in-memory copy of `shareable_entry`: each member's books and each book's readers. */
export class LibraryIndex {
  private readonly members = new IdTable();
  private readonly books = new IdTable();
  /** Each list is ascending. */
  private readonly booksByMember = new PackedLists();
  /** Built on the first read, when the length of each list is known. */
  private readersByBook: PackedLists | undefined;

  setLibrary(memberId: string, bookIds: string[]): void {
    const memberIndex = this.members.getIndex(memberId);
    const newBooks = new Int32Array(
      bookIds.map((bookId) => this.books.getIndex(bookId)),
    ).sort();

    if (this.readersByBook) {
      const oldBooks = this.booksByMember.getValues(memberIndex);
      for (const bookIndex of subtractValues(oldBooks, newBooks)) {
        this.readersByBook.removeValue(bookIndex, memberIndex);
      }
      for (const bookIndex of subtractValues(newBooks, oldBooks)) {
        this.readersByBook.addValue(bookIndex, memberIndex);
      }
    }
    this.booksByMember.setValues(memberIndex, newBooks);
  }

  /** Empties the library of every member who is not in `memberIds`. */
  retainMembers(memberIds: ReadonlySet<string>): void {
    for (const memberId of this.members.ids) {
      if (!memberIds.has(memberId)) {
        this.setLibrary(memberId, []);
      }
    }
  }

  countBooks(memberId: string): number {
    return this.getLibrary(memberId).length;
  }

  countOverlaps(viewerId: string): Overlaps {
    const viewerIndex = this.members.getIndex(viewerId);
    const sharedCounts = new Uint32Array(this.members.ids.length);
    for (const bookIndex of this.getLibrary(viewerId)) {
      incrementCounts(sharedCounts, this.getReaderLists().getValues(bookIndex));
    }
    sharedCounts[viewerIndex] = 0;
    return {
      memberIds: this.members.ids,
      bookCounts: this.booksByMember.getLengths(),
      sharedCounts,
    };
  }

  /** For each of `memberIds`, lists the shared books that have the fewest readers. */
  listRarestSharedBooks(
    viewerId: string,
    memberIds: string[],
    limit: number,
  ): Map<string, BookRarity[]> {
    const booksByRarity = Array.from(
      this.getLibrary(viewerId),
      (bookIndex) => ({
        bookIndex,
        bookId: this.books.getId(bookIndex),
        readerCount: this.getReaderLists().getLength(bookIndex),
      }),
    ).sort(compareRarity);

    return new Map(
      memberIds.map((memberId) => [
        memberId,
        takeBooksInLibrary(booksByRarity, this.getLibrary(memberId), limit),
      ]),
    );
  }

  private getLibrary(memberId: string): Int32Array {
    return this.booksByMember.getValues(this.members.getIndex(memberId));
  }

  private getReaderLists(): PackedLists {
    return (this.readersByBook ??= this.buildReaderLists());
  }

  private buildReaderLists(): PackedLists {
    const readerCounts = new Uint32Array(this.books.ids.length);
    for (const memberIndex of this.members.ids.keys()) {
      incrementCounts(readerCounts, this.booksByMember.getValues(memberIndex));
    }
    const readersByBook = new PackedLists(Array.from(readerCounts));
    for (const memberIndex of this.members.ids.keys()) {
      for (const bookIndex of this.booksByMember.getValues(memberIndex)) {
        readersByBook.addValue(bookIndex, memberIndex);
      }
    }
    return readersByBook;
  }
}

function incrementCounts(counts: Uint32Array, indexes: Int32Array): void {
  for (let offset = 0; offset < indexes.length; offset += 1) {
    const index = indexes[offset] ?? 0;
    counts[index] = (counts[index] ?? 0) + 1;
  }
}

function compareRarity(first: BookRarity, second: BookRarity): number {
  return (
    first.readerCount - second.readerCount ||
    (first.bookId < second.bookId ? -1 : 1)
  );
}

function takeBooksInLibrary(
  books: (BookRarity & { bookIndex: number })[],
  library: Int32Array,
  limit: number,
): BookRarity[] {
  const foundBooks: BookRarity[] = [];
  for (const book of books) {
    if (foundBooks.length === limit) {
      break;
    }
    if (hasValue(library, book.bookIndex)) {
      foundBooks.push(book);
    }
  }
  return foundBooks;
}
