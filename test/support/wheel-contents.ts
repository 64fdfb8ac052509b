import type { Book } from '@book-lovers/core/books/book';
import { toBook } from '@book-lovers/core/books/book-wording';
import { arrangeWheel } from '@book-lovers/core/wheel/arrange-wheel';
import { createEntryFields } from '@book-lovers/core/wheel/create-entry';
import type {
  EntryState,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';
import type {
  DisplayedEntry,
  WheelContents,
} from '../../app/src/features/wheel/view/wheel-contents';

export function createTestBook(fields: Partial<Book> = {}): Book {
  return toBook({ title: 'Test Book', authors: [], ...fields });
}

/** A shelved entry by default. Its reads follow from its state and dates, unless given. */
export function createTestEntry({
  book = createTestBook(),
  id = book.title,
  ...fields
}: Partial<WheelEntry> = {}): WheelEntry {
  return {
    id,
    book,
    ...createEntryFields(
      { state: 'shelf', isPrivate: false, ...fields },
      '2024-01-01T00:00:00.000Z',
      fields.pilePosition ?? 1,
    ),
  };
}

/** The title doubles as the id of the entry and of its book. */
export function createDisplayedEntry(
  title: string,
  state: EntryState,
  {
    authors = [],
    ...fields
  }: Partial<DisplayedEntry> & { authors?: string[] } = {},
): DisplayedEntry {
  return {
    id: title,
    book: createTestBook({ id: title, title, authors }),
    state,
    pilePosition: null,
    finishedOn: null,
    fiveSlot: null,
    note: null,
    rating: null,
    review: null,
    isReviewSpoiler: false,
    ...fields,
  };
}

export function createContents(entries: DisplayedEntry[]): WheelContents {
  return { ...arrangeWheel(entries), daysPerBook: 21 };
}
