import type { PartialDate } from '@book-lovers/core/dates/calendar-date';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';

/** What the member chooses for a book before adding it. */
export interface EntryOptions {
  state: EntryState;
  finishedOn: PartialDate | null;
  isPrivate: boolean;
}

export const TARGET_LABELS = {
  pile: {
    hint: 'You want to read it. It joins the end of your pile.',
    action: 'Add to my pile',
    result: 'Added to your pile',
  },
  reading: {
    hint: "You're reading it now.",
    action: 'Add to reading',
    result: 'Added. Happy reading!',
  },
  shelf: {
    hint: "You've read it, lately or long ago.",
    action: 'Add to my shelf',
    result: 'Added to your shelf',
  },
} satisfies Record<EntryState, object>;

export function createEntryOptions(state: EntryState): EntryOptions {
  return { state, finishedOn: null, isPrivate: false };
}
