import type { ImportEntry } from '@book-lovers/core/imports/import-protocol';
import { isPreferred } from '@book-lovers/core/wheel/merge-entries';

export interface ResolvedEntry extends Omit<ImportEntry, 'book'> {
  bookId: string;
}

/**
 * Keeps one entry for each book, at the index of its first occurrence. The
 * entry is private if any of its duplicates is.
 */
export function mergeDuplicates(entries: ResolvedEntry[]): ResolvedEntry[] {
  const entriesByBookId = new Map<string, ResolvedEntry>();
  for (const entry of entries) {
    const previous = entriesByBookId.get(entry.bookId) ?? entry;
    entriesByBookId.set(entry.bookId, {
      ...(isPreferred(previous, entry) ? previous : entry),
      isPrivate: entry.isPrivate || previous.isPrivate,
    });
  }
  return [...entriesByBookId.values()];
}
