import { hasFinishedBefore } from '@book-lovers/core/wheel/reads';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { truncateText } from '@book-lovers/core/text/truncate-text';

/** Keeps the end of the message within a toast's three lines. */
const MAX_TITLE_LENGTH = 40;

export type ConfirmedChange = Extract<
  ChangeInput,
  {
    type:
      | 'startReading'
      | 'readAgain'
      | 'markRead'
      | 'stopReading'
      | 'moveToPile'
      | 'reorderPile'
      | 'setPrivacy'
      | 'removeEntry';
  }
>;

/** Says what `input` does to `entry`, and whether that empties its slot of the five. */
export function formatConfirmation(
  input: ConfirmedChange,
  entry: WheelEntry,
): string {
  const title = truncateText(entry.book.title, MAX_TITLE_LENGTH);
  const fiveSuffix = entry.fiveSlot === null ? '' : '. It left your five.';
  switch (input.type) {
    case 'startReading':
      return `Started ${title}`;
    case 'readAgain':
      return `Started ${title} again`;
    case 'markRead':
      return `${title} is on your shelf`;
    case 'stopReading':
      return hasFinishedBefore(entry)
        ? `${title} is back on your shelf`
        : `${title} is in your list, under Didn't finish${fiveSuffix}`;
    case 'moveToPile':
      return `${title} is on your pile${fiveSuffix}`;
    case 'reorderPile':
      return `${title} is next on your pile`;
    case 'setPrivacy':
      return input.isPrivate
        ? `${title} is private${fiveSuffix}`
        : `${title} is visible to members`;
    case 'removeEntry':
      return `Removed ${title}${fiveSuffix}`;
  }
}
