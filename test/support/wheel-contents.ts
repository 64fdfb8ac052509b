import { arrangeWheel } from '@book-lovers/core/wheel/arrange-wheel';
import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import type {
  DisplayedEntry,
  WheelContents,
} from '../../app/src/features/wheel/view/wheel-contents';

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
    book: {
      id: title,
      title,
      authors,
      workKey: null,
      isbn13: null,
      year: null,
      coverUrl: null,
    },
    state,
    pilePosition: null,
    finishedOn: null,
    fiveSlot: null,
    note: null,
    ...fields,
  };
}

export function createContents(entries: DisplayedEntry[]): WheelContents {
  return { ...arrangeWheel(entries), daysPerBook: 21 };
}
