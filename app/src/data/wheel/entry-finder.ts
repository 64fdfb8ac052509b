import {
  BookIndex,
  type IndexableBook,
} from '@book-lovers/core/books/book-index';
import type {
  EntriesById,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';

/**
 * Finds the entry for any edition of a book. Parsing thousands of titles is
 * slow on a phone, so the index is built on first use and then only extended.
 */
export class EntryFinder {
  private index = new BookIndex<string>();
  private readonly indexedBookIds = new Map<string, string | null>();
  private indexedEntries: EntriesById | null = null;

  findEntry(entries: EntriesById, book: IndexableBook): WheelEntry | undefined {
    this.extendIndex(entries);
    const entryId = this.index.find(book);
    if (entryId === undefined) {
      return undefined;
    }
    if (entries.has(entryId)) {
      return entries.get(entryId);
    }
    // A removed entry would hide a later entry for the same book.
    this.clearIndex();
    return this.findEntry(entries, book);
  }

  private extendIndex(entries: EntriesById): void {
    if (entries === this.indexedEntries) {
      return;
    }
    for (const { id, book } of entries.values()) {
      if (this.indexedBookIds.get(id) !== book.id) {
        this.index.add(book, id);
        this.indexedBookIds.set(id, book.id);
      }
    }
    this.indexedEntries = entries;
  }

  private clearIndex(): void {
    this.index = new BookIndex();
    this.indexedBookIds.clear();
    this.indexedEntries = null;
  }
}
