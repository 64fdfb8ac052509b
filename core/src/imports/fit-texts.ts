import { MAX_NOTE_LENGTH } from '../limits';
import { countCodePoints } from '../text/text-schema';
import { truncateText } from '../text/truncate-text';
import {
  COMBINED_TEXT_SEPARATOR,
  MAX_REVIEW_LENGTH,
} from '../wheel/entry-schemas';
import type { EntryDetails } from './read-details';

/** An entry stores up to two full texts, so that two entries can be combined. */
const MAX_STORED_NOTE_LENGTH =
  2 * MAX_NOTE_LENGTH + COMBINED_TEXT_SEPARATOR.length;
const MAX_STORED_REVIEW_LENGTH =
  2 * MAX_REVIEW_LENGTH + COMBINED_TEXT_SEPARATOR.length;

type Details = Partial<EntryDetails>;

function isLongerThan(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

export function hasLongNote({ note }: Details): boolean {
  return isLongerThan(note ?? '', MAX_STORED_NOTE_LENGTH);
}

function joinReviewAndLongNote(details: Details): string {
  return [details.review, hasLongNote(details) && details.note]
    .filter(Boolean)
    .join(COMBINED_TEXT_SEPARATOR);
}

export function hasLongReview(details: Details): boolean {
  return isLongerThan(joinReviewAndLongNote(details), MAX_STORED_REVIEW_LENGTH);
}

/** Moves a long note to the end of the review, made private, and cuts a long review. */
export function fitTexts(details: Details): Details {
  if (!hasLongNote(details) && !hasLongReview(details)) {
    return details;
  }
  return {
    ...details,
    review: truncateText(
      joinReviewAndLongNote(details),
      MAX_STORED_REVIEW_LENGTH,
    ),
    ...(hasLongNote(details) && { note: null, isReviewShared: false }),
  };
}
