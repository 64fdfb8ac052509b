import { formatCount } from '@book-lovers/core/text/format-count';

const MAX_RARE_READER_COUNT = 10;

export function formatSharedCount(sharedCount: number): string {
  return sharedCount === 0
    ? 'No shared books yet'
    : formatCount(sharedCount, 'shared book');
}

/** The start of a People row's reason. The rarest book's title completes it. */
export function formatReasonPrefix(readerCount: number): string {
  if (readerCount <= 2) {
    return 'Only you two have read';
  }
  if (readerCount <= MAX_RARE_READER_COUNT) {
    return `You're two of only ${readerCount} readers of`;
  }
  return "You've both read";
}
