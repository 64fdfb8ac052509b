import { MAX_NOTE_LENGTH } from '../limits';
import { formatNumber } from '../text/format-count';
import {
  MAX_READ_COUNT,
  MAX_REVIEW_LENGTH,
  MAX_TAG_COUNT,
} from './entry-schemas';
import { MAX_ENTRY_COUNT, MAX_WHEEL_TEXT_MEGABYTES } from './wheel-limits';

/** The change took effect, but privately, because two devices disagreed. */
const PRIVACY_OVERRIDE_MESSAGES = {
  entryMadePrivate:
    'This book was already on your wheel, so that copy is now private.',
  noteKeptHidden:
    'Your note was saved. It stays hidden, because you hid it on another device.',
  reviewKeptHidden:
    'Your review was saved. It stays hidden, because you hid it on another device.',
};

/** The codes are stored in receipts and on devices, so never rename one. */
export const REFUSAL_MESSAGES = {
  alreadyOnWheel: 'Already on your wheel',
  duplicateBook: 'That book is already on your wheel. You can combine the two.',
  entryMissing: 'This book is no longer on your wheel.',
  entryChanged: 'This book was changed on another device.',
  noteChanged: 'This book has a different note from another device.',
  reviewChanged: 'This book has a different review from another device.',
  noteTooLong: `Your note can have at most ${formatNumber(MAX_NOTE_LENGTH)} characters.`,
  reviewTooLong: `Your review can have at most ${formatNumber(MAX_REVIEW_LENGTH)} characters.`,
  futureDate: "That date hasn't come yet.",
  finishBeforeStart: "The finish can't be before the start.",
  pagePastEnd: "That's past the book's last page.",
  readRequired:
    'This read is why the book is here. Move the book to your pile first.',
  tooManyReads: `A book can have at most ${MAX_READ_COUNT} reads.`,
  tooManyTags: `A book can have at most ${MAX_TAG_COUNT} tags.`,
  tooLargeToCombine:
    'Together these two have more text, tags or reads than one book can hold. Shorten one first.',
  fiveFull: 'Your five is already full.',
  fiveIneligible:
    "Your five can't hold a private book, one that's still on your pile, or one you didn't finish.",
  wheelFull: `A wheel holds up to ${formatNumber(MAX_ENTRY_COUNT)} books. Remove some to make room.`,
  wheelTextFull: `A wheel holds up to ${MAX_WHEEL_TEXT_MEGABYTES} MB of titles, notes and reviews. Shorten or remove some to make room.`,
  invalidChange: "This change couldn't be saved.",
  storageFailed: "That couldn't be saved on this device. Is its storage full?",
  internalError:
    "That couldn't be saved, because of a fault in the app. Please tell us about it from Profile.",
  ...PRIVACY_OVERRIDE_MESSAGES,
};

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

export interface Refusal {
  code: RefusalCode;
  message: string;
  /** For `duplicateBook`, the entry that already has the book. */
  duplicateEntryId: string | null;
}

export function createRefusal(
  code: RefusalCode,
  duplicateEntryId: string | null = null,
): Refusal {
  return { code, message: REFUSAL_MESSAGES[code], duplicateEntryId };
}

/** A newer server may send a code that this version of the app does not know. */
export function toKnownCode(code: string): RefusalCode {
  return code in REFUSAL_MESSAGES ? (code as RefusalCode) : 'invalidChange';
}

export function isPrivacyOverride(code: RefusalCode): boolean {
  return code in PRIVACY_OVERRIDE_MESSAGES;
}
