import { randomUUID } from 'node:crypto';

export function createBooksExamples({ bookId }) {
  return {
    'books.listBookSummaries': { bookIds: [bookId] },
    'books.listDuplicatePairs': undefined,
    'books.dismissDuplicatePair': { bookIds: [bookId, randomUUID()] },
  };
}
