import { z } from 'zod';
import { MAX_PAGE_COUNT } from '../books/book';
import { partialDateSchema } from '../dates/calendar-date';
import { idSchema } from '../id-schema';
import { FIVE_SLOT_COUNT, MAX_NOTE_LENGTH } from '../limits';
import { countCodePoints, createTextSchema } from '../text/text-schema';
import { ENTRY_STATES, MAX_PROGRESS, READ_OUTCOMES } from './wheel-entry';

export const MAX_REVIEW_LENGTH = 20_000;
export const MAX_TAG_COUNT = 100;
export const MAX_TAG_LENGTH = 100;
export const MAX_READ_COUNT = 500;

/** Joins the notes, or the reviews, of two entries that are combined. */
export const COMBINED_TEXT_SEPARATOR = '\n\n';

/** Leaves a 32-bit column room to grow at both ends of the pile. */
const MAX_PILE_POSITION = 1_000_000_000;

/** A stored text can be two full ones, from entries that were combined. */
export const storedNoteSchema = createTextSchema({
  label: 'Your note',
  maxLength: 2 * MAX_NOTE_LENGTH + COMBINED_TEXT_SEPARATOR.length,
});
export const storedReviewSchema = createTextSchema({
  label: 'Your review',
  maxLength: 2 * MAX_REVIEW_LENGTH + COMBINED_TEXT_SEPARATOR.length,
});

/** A combined text that exceeds `limit` can still be edited, but cannot grow. */
export function getMaxTextLength(
  limit: number,
  currentText: string | null,
): number {
  return Math.max(limit, countCodePoints(currentText ?? ''));
}

export interface NoteForm {
  note: string;
  isNoteShared: boolean;
}

export function createNoteFormSchema(
  currentNote: string | null,
): z.ZodType<NoteForm, NoteForm> {
  const maxLength = getMaxTextLength(MAX_NOTE_LENGTH, currentNote);
  return z.object({
    note: createTextSchema({ label: 'Your note', maxLength }),
    isNoteShared: z.boolean(),
  });
}

export interface ReviewForm {
  review: string;
  isReviewShared: boolean;
  isReviewSpoiler: boolean;
}

export function createReviewFormSchema(
  currentReview: string | null,
): z.ZodType<ReviewForm, ReviewForm> {
  const maxLength = getMaxTextLength(MAX_REVIEW_LENGTH, currentReview);
  return z.object({
    review: createTextSchema({ label: 'Your review', maxLength }),
    isReviewShared: z.boolean(),
    isReviewSpoiler: z.boolean(),
  });
}

export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => timestamp >= '1970', "Check your device's date.");

export const fiveSlotSchema = z.int().min(1).max(FIVE_SLOT_COUNT);
export const pageSchema = z.int().min(0).max(MAX_PAGE_COUNT);
const ratingSchema = z.number().min(0.25).max(5).multipleOf(0.25);

export const tagsSchema = z
  .array(
    createTextSchema({
      label: 'A tag',
      minLength: 1,
      maxLength: MAX_TAG_LENGTH,
    }),
  )
  .max(MAX_TAG_COUNT);

export const readSchema = z.object({
  id: idSchema,
  startedOn: partialDateSchema.nullable(),
  endedOn: partialDateSchema.nullable(),
  outcome: z.enum(READ_OUTCOMES).nullable(),
});

/** An entry's own fields, as an Undo sends them back. */
export const entryFieldsSchema = z.object({
  state: z.enum(ENTRY_STATES),
  pilePosition: z
    .int()
    .min(-MAX_PILE_POSITION)
    .max(MAX_PILE_POSITION)
    .nullable(),
  reads: z.array(readSchema).max(MAX_READ_COUNT),
  fiveSlot: fiveSlotSchema.nullable(),
  note: storedNoteSchema.nullable(),
  isNoteShared: z.boolean(),
  rating: ratingSchema.nullable(),
  review: storedReviewSchema.nullable(),
  isReviewShared: z.boolean(),
  isReviewSpoiler: z.boolean(),
  tags: tagsSchema,
  isPrivate: z.boolean(),
  isBookPinned: z.boolean(),
  progress: z.int().min(0).max(MAX_PROGRESS),
  progressPage: pageSchema.nullable(),
  addedAt: timestampSchema,
  movedAt: timestampSchema,
  lastPromptedAt: timestampSchema.nullable(),
});
