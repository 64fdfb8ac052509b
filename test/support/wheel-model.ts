import { randomUUID } from 'node:crypto';
import { applyChange } from '@book-lovers/core/wheel/apply-change';
import { arrangeOwnWheel } from '@book-lovers/core/wheel/arrange-wheel';
import { updateEntries } from '@book-lovers/core/wheel/change-result';
import { addChangeMetadata } from '@book-lovers/core/wheel/parse-change';
import type {
  ChangeInput,
  WheelChange,
} from '@book-lovers/core/wheel/wheel-change';
import type {
  EntryState,
  WheelEntry,
} from '@book-lovers/core/wheel/wheel-entry';

/** What parsing would fill in. The model's ids are not UUIDs, so it cannot parse. */
const CHANGE_DEFAULTS = {
  previousFiveSlot: null,
  wasShared: false,
  isReviewSpoiler: false,
  added: [],
  removed: [],
};

/** An in-memory wheel for testing the rules. An entry's id is its title. */
export function createWheelModel() {
  const entries = new Map<string, WheelEntry>();

  /** Returns the refusal, or null. */
  function applyInput(input: ChangeInput, localDate = '2024-06-15') {
    const change = addChangeMetadata(
      { ...CHANGE_DEFAULTS, ...input },
      randomUUID(),
      new Date(`${localDate}T12:00`),
    );
    const result = applyChange(entries, change as WheelChange);
    updateEntries(entries, result);
    return result.refusal;
  }

  function addBooks(state: EntryState, titles: string[], localDate?: string) {
    for (const title of titles) {
      const book = { id: title, title, authors: [] };
      const defaults = { finishedOn: null, isPrivate: false };
      applyInput(
        { type: 'addBook', entryId: title, book, state, ...defaults },
        localDate,
      );
    }
  }

  function listIds(section: EntryState | 'five') {
    const wheel = arrangeOwnWheel(entries.values());
    return wheel[section].map((entry) => entry?.id ?? null);
  }

  return { entries, applyInput, addBooks, listIds };
}
