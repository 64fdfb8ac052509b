import { randomUUID } from 'node:crypto';
import type { BookReference } from '@book-lovers/core/books/book';
import { arrangeOwnWheel } from '@book-lovers/core/wheel/arrange-wheel';
import { addChangeMetadata } from '@book-lovers/core/wheel/parse-change';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import {
  sendChanges,
  sendSyncRequest,
  type WheelOwner,
} from '../../dev/wheel-client';

/** A string is the title of a book by "Test Author". */
type TestBook = string | BookReference;

interface EntryOptions {
  startedOn?: string;
  finishedOn?: string;
  note?: string;
  isNoteShared?: boolean;
  isPrivate?: boolean;
  isInFive?: boolean;
  rating?: number;
  review?: string;
  isReviewShared?: boolean;
  isReviewSpoiler?: boolean;
  tags?: string[];
  progress?: number;
  addedAt?: Date;
}

export function toBookReference(book: TestBook): BookReference {
  return typeof book === 'string'
    ? { title: book, authors: ['Test Author'] }
    : book;
}

function listSetupChanges(
  entryId: string,
  book: BookReference,
  state: EntryState,
  options: EntryOptions,
) {
  const { startedOn, finishedOn, note, isPrivate } = options;
  const { rating, review, isReviewSpoiler, tags, progress } = options;
  const { isNoteShared = false, isReviewShared = false } = options;
  const changes: ChangeInput[] = [
    { type: 'addBook', entryId, book, state, finishedOn, isPrivate },
  ];
  if (startedOn) {
    changes.push({ type: 'setDates', entryId, startedOn });
  }
  if (note) {
    changes.push({
      type: 'setNote',
      entryId,
      note,
      isNoteShared,
      expectedNote: null,
    });
  }
  if (rating) {
    changes.push({ type: 'setRating', entryId, rating });
  }
  if (review) {
    changes.push({
      type: 'setReview',
      entryId,
      review,
      isReviewShared,
      isReviewSpoiler,
      expectedReview: null,
    });
  }
  if (tags) {
    changes.push({ type: 'setTags', entryId, added: tags });
  }
  if (progress) {
    changes.push({ type: 'setProgress', entryId, progress });
  }
  if (options.isInFive) {
    changes.push({ type: 'addToFive', entryId });
  }
  return changes;
}

/** Adds the books through the API, and returns their ids in the same order. */
export async function addBooks(
  member: WheelOwner,
  books: TestBook[],
  state: EntryState = 'shelf',
  options: EntryOptions = {},
) {
  const additions = books.map((book) => ({ entryId: randomUUID(), book }));
  const changes = additions.flatMap(({ entryId, book }) =>
    listSetupChanges(entryId, toBookReference(book), state, options),
  );
  await sendChanges(member, changes, options.addedAt);

  const { entries } = await sendSyncRequest(member);
  const bookIds = new Map(entries.map((entry) => [entry.id, entry.book.id]));
  return additions.map(({ entryId }) => ({
    entryId,
    bookId: bookIds.get(entryId) as string,
  }));
}

export async function addBook(
  member: WheelOwner,
  book: TestBook,
  state?: EntryState,
  options?: EntryOptions,
) {
  const [ids] = await addBooks(member, [book], state, options);
  return ids as NonNullable<typeof ids>;
}

export async function getEntry(member: WheelOwner, entryId: string) {
  const { entries } = await sendSyncRequest(member);
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) {
    throw new Error(`No entry has the id ${entryId}`);
  }
  return entry;
}

export async function removeEntry(member: WheelOwner, entryId: string) {
  const expected = await getEntry(member, entryId);
  await sendChanges(member, [{ type: 'removeEntry', entryId, expected }]);
}

/** Returns the wheel as the server has it. */
export async function fetchWheel(member: WheelOwner) {
  const { entries, daysPerBook } = await sendSyncRequest(member);
  return { ...arrangeOwnWheel(entries), daysPerBook };
}

export function listTitles(entries: ({ book: { title: string } } | null)[]) {
  return entries.map((entry) => entry?.book.title ?? null);
}

export function createChange(input: ChangeInput, createdAt = new Date()) {
  return addChangeMetadata(input, randomUUID(), createdAt);
}

export function createAddInput(book: TestBook, state: EntryState = 'pile') {
  const entryId: string = randomUUID();
  return {
    type: 'addBook' as const,
    entryId,
    book: toBookReference(book),
    state,
  };
}

/** Sends `inputs` in one request. Returns each one's refusal, or null. */
export async function tryChanges(member: WheelOwner, inputs: ChangeInput[]) {
  const changes = inputs.map((input) => createChange(input));
  const { receipts } = await sendSyncRequest(member, { changes });
  return receipts.map((receipt) => receipt.refusal);
}
