import { toBook } from '@book-lovers/core/books/book-wording';
import {
  createEntryFields,
  type EntryFields,
  type NewEntryFields,
} from '@book-lovers/core/wheel/create-entry';
import { parseChange } from '@book-lovers/core/wheel/parse-change';
import type { RefusalCode } from '@book-lovers/core/wheel/refusals';
import type { WheelChange } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { QueuedChange } from './queued-change';

// Format 1 had one pair of dates, progress in quarters, and refusals as sentences.

const PERCENT_PER_QUARTER = 25;

const REFUSAL_CODES: Record<string, RefusalCode> = {
  'Already on your wheel': 'alreadyOnWheel',
  'This book is no longer on your wheel.': 'entryMissing',
  'This book was changed on another device.': 'entryChanged',
  'This book has a different note from another device.': 'noteChanged',
  "That date hasn't come yet.": 'futureDate',
  "The finish can't be before the start.": 'finishBeforeStart',
  'Your five is already full.': 'fiveFull',
  "Your five can't hold a private book or one that's still on your pile.":
    'fiveIneligible',
};

function upgradeFields(
  fields: NewEntryFields & Pick<EntryFields, 'progress' | 'addedAt'>,
): EntryFields {
  return createEntryFields(
    { ...fields, progress: fields.progress * PERCENT_PER_QUARTER },
    fields.addedAt,
    fields.pilePosition ?? 0,
  );
}

export function upgradeFormat1Entry(entry: WheelEntry): WheelEntry {
  return { id: entry.id, book: toBook(entry.book), ...upgradeFields(entry) };
}

function upgradeChange(change: WheelChange): WheelChange {
  switch (change.type) {
    case 'setProgress':
      return { ...change, progress: change.progress * PERCENT_PER_QUARTER };
    case 'restoreEntry':
      return { ...change, fields: upgradeFields(change.fields) };
    case 'setNote':
      // A correction is assumed not to have touched the switch, so private wins.
      return {
        ...change,
        wasShared: ![null, change.note].includes(change.expectedNote),
      };
    default:
      return change;
  }
}

/** Refuses, instead of discarding, a change that no longer fits the schema. */
export function reparseChange(queued: QueuedChange): QueuedChange {
  const { change } = parseChange(queued.change);
  return change
    ? { ...queued, change }
    : { ...queued, refusal: 'invalidChange' };
}

export function upgradeFormat1Change(queued: QueuedChange): QueuedChange {
  const { change, refusal } = queued;
  return reparseChange({
    ...queued,
    change: upgradeChange(change),
    refusal: refusal && (REFUSAL_CODES[refusal] ?? 'invalidChange'),
  });
}
