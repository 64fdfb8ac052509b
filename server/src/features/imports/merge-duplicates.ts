import type { ImportEntry } from '@book-lovers/core/imports/import-protocol';
import { STATE_PRECEDENCE } from '@book-lovers/core/imports/read-target';

export interface ResolvedEntry extends Omit<ImportEntry, 'book'> {
  bookId: string;
}

function isPreferred(entry: ResolvedEntry, other: ResolvedEntry): boolean {
  if (entry.state !== other.state) {
    return (
      STATE_PRECEDENCE.indexOf(entry.state) <
      STATE_PRECEDENCE.indexOf(other.state)
    );
  }
  return (
    entry.state === 'shelf' &&
    (entry.finishedOn ?? '') > (other.finishedOn ?? '')
  );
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
      ...(isPreferred(entry, previous) ? entry : previous),
      isPrivate: entry.isPrivate || previous.isPrivate,
    });
  }
  return [...entriesByBookId.values()];
}
