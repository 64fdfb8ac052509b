import type { PartialDate } from '@book-lovers/core/dates/calendar-date';

/** The states in which a book can be added. */
export const ADD_TARGETS = ['pile', 'reading', 'shelf'] as const;

type AddTarget = (typeof ADD_TARGETS)[number];

/** What the member chooses for a book before adding it. */
export interface EntryOptions {
  state: AddTarget;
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
} satisfies Record<AddTarget, object>;

export function createEntryOptions(state: AddTarget): EntryOptions {
  return { state, finishedOn: null, isPrivate: false };
}
