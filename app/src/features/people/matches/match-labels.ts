import {
  MAX_RARE_READER_COUNT,
  type MatchReason,
} from '@book-lovers/core/people/match';
import { formatCount } from '@book-lovers/core/text/format-count';

export function formatSharedCount(sharedCount: number): string {
  return sharedCount === 0
    ? 'No shared books yet'
    : formatCount(sharedCount, 'shared book');
}

function describeRarity(readerCount: number): string {
  if (readerCount <= 2) {
    return 'Only you two have read';
  }
  if (readerCount <= MAX_RARE_READER_COUNT) {
    return `You're two of only ${readerCount} readers of`;
  }
  return "You've both read";
}

/** The start of a People row's reason. The book's title completes it. */
export function formatReasonPrefix({ kind, readerCount }: MatchReason): string {
  switch (kind) {
    case 'bothFives':
      return 'Both your fives hold';
    case 'bothLoved':
      return 'You both loved';
    case 'bothReading':
      return 'You are both reading';
    case 'viewerReading':
      return "They've read what you are reading:";
    case 'memberReading':
      return "They are reading one you've read:";
    case 'bothRead':
      return describeRarity(readerCount);
  }
}
