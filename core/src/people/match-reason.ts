import type { SharedBook } from './match';

const MAX_RARE_READER_COUNT = 10;

/** Words the reason on a People row. The book's title completes the sentence. */
export function formatReasonPrefix({
  readerCount,
}: Pick<SharedBook, 'readerCount'>): string {
  if (readerCount <= 2) {
    return 'Only you two have read';
  }
  if (readerCount <= MAX_RARE_READER_COUNT) {
    return `You're two of only ${readerCount} readers of`;
  }
  return "You've both read";
}
