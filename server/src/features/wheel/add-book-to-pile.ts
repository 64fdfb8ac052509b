import { randomUUID } from 'node:crypto';
import { bookJson } from '../books/book-columns';
import { commitServerChange } from './commit-changes';
import { createRefusalError, type WheelScope } from './wheel-write';

/** Adds a public book, in its shared wording, to the end of the pile. */
export async function addBookToPile(
  scope: WheelScope,
  bookId: string,
): Promise<void> {
  const { book } = await scope.transaction
    .selectFrom('book')
    .select(bookJson.as('book'))
    .where('id', '=', bookId)
    .executeTakeFirstOrThrow();
  const refusal = await commitServerChange(scope, {
    type: 'addBook',
    entryId: randomUUID(),
    book,
    state: 'pile',
  });
  if (refusal) {
    throw createRefusalError(refusal);
  }
}
