import type { Book } from '@book-lovers/core/books/book';
import {
  BookIndex,
  type IndexableBook,
} from '@book-lovers/core/books/book-index';
import { hasSameIdentity, toBook } from '@book-lovers/core/books/book-wording';
import { createRefusal, type Refusal } from '@book-lovers/core/wheel/refusals';
import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import type {
  EntriesById,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';

/**
 * Finds the entry for any edition of a book. Parsing thousands of titles is
 * slow on a phone, so the index is built on first use and then only extended.
 */
export class EntryFinder {
  private index = new BookIndex<WheelEntry>();
  private readonly indexedBooks = new Map<string, Book>();
  private indexedEntries: EntriesById | null = null;

  findEntry(entries: EntriesById, book: IndexableBook): WheelEntry | undefined {
    this.extendIndex(entries);
    const indexedEntry = this.index.find(book);
    if (!indexedEntry) {
      return undefined;
    }
    const entry = entries.get(indexedEntry.id);
    if (entry && isStillIndexedBy(entry.book, indexedEntry.book)) {
      return entry;
    }
    // A removed or corrected entry would hide a later entry for the same book.
    this.clearIndex();
    return this.findEntry(entries, book);
  }

  /** `applyChange` compares book ids, which the server has yet to derive. */
  findDuplicateRefusal(
    entries: EntriesById,
    change: WheelChange,
  ): Refusal | null {
    if (!('book' in change)) {
      return null;
    }
    const entry = entries.get(change.entryId);
    if (change.type === 'addBook' || change.type === 'restoreEntry') {
      const isPinned =
        change.type === 'addBook'
          ? change.isSeparate
          : change.fields.isBookPinned;
      const isDuplicate =
        !entry && !isPinned && this.findEntry(entries, change.book);
      return isDuplicate ? createRefusal('alreadyOnWheel') : null;
    }
    const book = toBook(change.book);
    const isBookKept =
      change.type === 'editBook' &&
      (!entry || entry.isBookPinned || hasSameIdentity(entry.book, book));
    if (isBookKept) {
      return null;
    }
    const otherEntries = new Map(entries);
    otherEntries.delete(change.entryId);
    const duplicate = new EntryFinder().findEntry(otherEntries, book);
    const isOtherBook =
      book.id && duplicate?.book.id && duplicate.book.id !== book.id;
    return duplicate && !isOtherBook
      ? createRefusal('duplicateBook', duplicate.id)
      : null;
  }

  private extendIndex(entries: EntriesById): void {
    if (entries === this.indexedEntries) {
      return;
    }
    for (const entry of entries.values()) {
      const { id, book } = entry;
      const indexedBook = this.indexedBooks.get(id);
      if (indexedBook?.id !== book.id || !isStillIndexedBy(book, indexedBook)) {
        this.index.add(book, entry);
      }
      this.indexedBooks.set(id, book);
    }
    this.indexedEntries = entries;
  }

  private clearIndex(): void {
    this.index = new BookIndex();
    this.indexedBooks.clear();
    this.indexedEntries = null;
  }
}

function isStillIndexedBy(book: Book, indexedBook: Book): boolean {
  return (
    book === indexedBook ||
    ((indexedBook.id ?? book.id) === book.id &&
      hasSameIdentity(book, indexedBook))
  );
}
