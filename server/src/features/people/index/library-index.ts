import { IntegerList } from './integer-list';
import { RecordTable, type IndexedRecord } from './record-table';
import { hasValue } from './sorted-array';

interface IndexedMember extends IndexedRecord {
  /** Ascending. */
  bookIndexes: Int32Array;
}

interface IndexedBook extends IndexedRecord {
  readerIndexes: IntegerList;
}

export interface BookRarity {
  bookId: string;
  readerCount: number;
}

type OverlapVisitor = (
  memberId: string,
  sharedCount: number,
  bookCount: number,
) => void;

const NO_BOOKS = new Int32Array(0);

/** An in-memory copy of `shareable_entry`: each member's books and each book's readers. */
export class LibraryIndex {
  private readonly members = new RecordTable<IndexedMember>((id, index) => ({
    id,
    index,
    bookIndexes: NO_BOOKS,
  }));
  private readonly books = new RecordTable<IndexedBook>((id, index) => ({
    id,
    index,
    readerIndexes: new IntegerList(),
  }));

  setLibrary(memberId: string, bookIds: string[]): void {
    const member = this.members.getOrCreate(memberId);
    const oldIndexes = member.bookIndexes;
    const newIndexes = new Int32Array(
      bookIds.map((bookId) => this.books.getOrCreate(bookId).index),
    ).sort();

    for (const index of oldIndexes) {
      if (!hasValue(newIndexes, index)) {
        this.books.getByIndex(index).readerIndexes.removeValue(member.index);
      }
    }
    for (const index of newIndexes) {
      if (!hasValue(oldIndexes, index)) {
        this.books.getByIndex(index).readerIndexes.addValue(member.index);
      }
    }
    member.bookIndexes = newIndexes;
  }

  /** Empties the library of every member who is not in `memberIds`. */
  retainMembers(memberIds: ReadonlySet<string>): void {
    for (const { id } of this.members.records) {
      if (!memberIds.has(id)) {
        this.setLibrary(id, []);
      }
    }
  }

  countBooks(memberId: string): number {
    return this.getBookIndexes(memberId).length;
  }

  /** Calls `visit` once for each other member who shares a book with the viewer. */
  forEachOverlap(viewerId: string, visit: OverlapVisitor): void {
    const viewer = this.members.findById(viewerId);
    const sharedCounts = new Uint32Array(this.members.records.length);
    for (const book of this.listBooks(viewerId)) {
      incrementCounts(sharedCounts, book.readerIndexes.getValues());
    }
    for (const member of this.members.records) {
      const sharedCount = sharedCounts[member.index];
      if (sharedCount && member !== viewer) {
        visit(member.id, sharedCount, member.bookIndexes.length);
      }
    }
  }

  /** For each of `memberIds`, lists the books shared with the viewer that have the fewest readers. */
  listRarestSharedBooks(
    viewerId: string,
    memberIds: string[],
    limit: number,
  ): Map<string, BookRarity[]> {
    const booksByRarity = this.listBooks(viewerId).sort(compareRarity);
    return new Map(
      memberIds.map((memberId) => [
        memberId,
        takeBooksInLibrary(booksByRarity, this.getBookIndexes(memberId), limit),
      ]),
    );
  }

  private getBookIndexes(memberId: string): Int32Array {
    return this.members.findById(memberId)?.bookIndexes ?? NO_BOOKS;
  }

  private listBooks(memberId: string): IndexedBook[] {
    return Array.from(this.getBookIndexes(memberId), (index) =>
      this.books.getByIndex(index),
    );
  }
}

function incrementCounts(counts: Uint32Array, indexes: Int32Array): void {
  for (const index of indexes) {
    counts[index] = (counts[index] ?? 0) + 1;
  }
}

function compareRarity(first: IndexedBook, second: IndexedBook): number {
  return (
    first.readerIndexes.length - second.readerIndexes.length ||
    (first.id < second.id ? -1 : 1)
  );
}

function takeBooksInLibrary(
  books: IndexedBook[],
  libraryIndexes: Int32Array,
  limit: number,
): BookRarity[] {
  const rarities: BookRarity[] = [];
  for (const { id, index, readerIndexes } of books) {
    if (rarities.length === limit) {
      break;
    }
    if (hasValue(libraryIndexes, index)) {
      rarities.push({ bookId: id, readerCount: readerIndexes.length });
    }
  }
  return rarities;
}
