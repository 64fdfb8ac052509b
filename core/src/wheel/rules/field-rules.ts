import { MAX_NOTE_LENGTH } from '../../limits';
import { countCodePoints } from '../../text/text-schema';
import { refuseChange, saveEntries, type ChangeResult } from '../change-result';
import {
  getMaxTextLength,
  MAX_REVIEW_LENGTH,
  MAX_TAG_COUNT,
} from '../entry-schemas';
import type { ChangeOfType } from '../wheel-change';
import type { EntriesById, WheelEntry } from '../wheel-entry';
import { reclaimFiveSlot } from './five-rules';

const TEXT_RULES = {
  note: {
    sharedField: 'isNoteShared',
    maxLength: MAX_NOTE_LENGTH,
    tooLong: 'noteTooLong',
    changed: 'noteChanged',
    keptHidden: 'noteKeptHidden',
  },
  review: {
    sharedField: 'isReviewShared',
    maxLength: MAX_REVIEW_LENGTH,
    tooLong: 'reviewTooLong',
    changed: 'reviewChanged',
    keptHidden: 'reviewKeptHidden',
  },
} as const;

interface TextEdit {
  /** Empty to delete the text. */
  text: string;
  isShared: boolean;
  expectedText: string | null;
  wasShared: boolean;
}

/** Never overwrites an unseen text, nor shows one that another device has hidden. */
function setText(
  entry: WheelEntry,
  field: keyof typeof TEXT_RULES,
  { text, isShared, expectedText, wasShared }: TextEdit,
): ChangeResult {
  const rules = TEXT_RULES[field];
  const currentText = entry[field];
  if (![null, expectedText, text].includes(currentText)) {
    return refuseChange(rules.changed);
  }
  if (countCodePoints(text) > getMaxTextLength(rules.maxLength, currentText)) {
    return refuseChange(rules.tooLong);
  }
  const isSharingRequested = isShared && text !== '';
  const isKeptHidden =
    isSharingRequested && wasShared && !entry[rules.sharedField];
  const savedEntry = { ...entry };
  savedEntry[field] = text === '' ? null : text;
  savedEntry[rules.sharedField] = isSharingRequested && !isKeptHidden;
  const refusal = isKeptHidden ? rules.keptHidden : null;
  return { ...saveEntries([savedEntry]), refusal };
}

export function setNote(
  entry: WheelEntry,
  change: ChangeOfType<'setNote'>,
): ChangeResult {
  return setText(entry, 'note', {
    text: change.note,
    isShared: change.isNoteShared,
    expectedText: change.expectedNote,
    wasShared: change.wasShared,
  });
}

export function setReview(
  entry: WheelEntry,
  change: ChangeOfType<'setReview'>,
): ChangeResult {
  const isReviewSpoiler = change.isReviewSpoiler && change.review !== '';
  return setText({ ...entry, isReviewSpoiler }, 'review', {
    text: change.review,
    isShared: change.isReviewShared,
    expectedText: change.expectedReview,
    wasShared: change.wasShared,
  });
}

/** Takes a difference, so that the tags from two devices are both kept. */
export function setTags(
  entry: WheelEntry,
  { added, removed }: ChangeOfType<'setTags'>,
): ChangeResult {
  const keptTags = entry.tags.filter((tag) => !removed.includes(tag));
  const tags = [...new Set([...keptTags, ...added])];
  return tags.length > MAX_TAG_COUNT
    ? refuseChange('tooManyTags')
    : saveEntries([{ ...entry, tags }]);
}

export function setPrivacy(
  entries: EntriesById,
  entry: WheelEntry,
  { isPrivate, previousFiveSlot }: ChangeOfType<'setPrivacy'>,
): ChangeResult {
  const savedEntry = { ...entry, isPrivate };
  const fiveSlot = reclaimFiveSlot(entries, savedEntry, previousFiveSlot);
  return saveEntries([{ ...savedEntry, fiveSlot }]);
}
