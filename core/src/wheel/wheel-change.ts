import { z } from 'zod';
import {
  bookFactsSchema,
  bookReferenceSchema,
  pageCountSchema,
} from '../books/book';
import { calendarDateSchema, partialDateSchema } from '../dates/calendar-date';
import { idSchema } from '../id-schema';
import {
  entryFieldsSchema,
  fiveSlotSchema,
  MAX_READ_COUNT,
  pageSchema,
  readSchema,
  storedNoteSchema,
  storedReviewSchema,
  timestampSchema,
} from './entry-schemas';

const MAX_COVER_URL_LENGTH = 500;
const MAX_GENRE_LENGTH = 100;

const fields = entryFieldsSchema.shape;
const readingDateSchema = partialDateSchema.nullable();

/** The two additions are displayed while the change is pending. The server ignores them. */
const bookSchema = bookReferenceSchema.extend({
  coverUrl: z.string().max(MAX_COVER_URL_LENGTH).nullish(),
  genre: z.string().max(MAX_GENRE_LENGTH).nullish(),
});

const metadataSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  /** The member's calendar date at `createdAt`. */
  localDate: calendarDateSchema,
});
const entryChangeSchema = metadataSchema.extend({ entryId: idSchema });

const lifecycleChangeSchemas = [
  entryChangeSchema.extend({
    type: z.literal('addBook'),
    book: bookSchema,
    state: fields.state,
    finishedOn: readingDateSchema.default(null),
    isPrivate: fields.isPrivate.default(false),
    /** Makes a book of its own, even if the facts match another. */
    isSeparate: z.boolean().default(false),
  }),
  entryChangeSchema.extend({
    type: z.literal('removeEntry'),
    /** The entry as the member saw it when removing it. */
    expected: z.object({
      state: fields.state,
      note: fields.note,
      review: fields.review.default(null),
      isPrivate: fields.isPrivate,
    }),
  }),
  entryChangeSchema.extend({
    type: z.literal('restoreEntry'),
    book: bookSchema,
    fields: entryFieldsSchema,
  }),
] as const;

const bookChangeSchemas = [
  entryChangeSchema.extend({
    type: z.literal('editBook'),
    book: bookFactsSchema,
  }),
  entryChangeSchema.extend({ type: z.literal('chooseBook'), book: bookSchema }),
  entryChangeSchema.extend({ type: z.literal('separateBook') }),
  entryChangeSchema.extend({
    type: z.literal('combineEntries'),
    /** The entry that remains, with its book. */
    otherEntryId: idSchema,
  }),
  entryChangeSchema.extend({ type: z.literal('dismissMergeNotice') }),
] as const;

const stateChangeSchemas = [
  entryChangeSchema.extend({ type: z.literal('startReading') }),
  entryChangeSchema.extend({ type: z.literal('readAgain') }),
  entryChangeSchema.extend({
    type: z.literal('markRead'),
    finishedOn: readingDateSchema,
  }),
  entryChangeSchema.extend({ type: z.literal('stopReading') }),
  entryChangeSchema.extend({ type: z.literal('moveToPile') }),
  entryChangeSchema.extend({
    type: z.literal('undoMove'),
    undoneChangeId: idSchema.optional(),
    /** The state that the move produced. */
    expectedState: fields.state,
    previous: entryFieldsSchema.pick({
      state: true,
      pilePosition: true,
      fiveSlot: true,
      progress: true,
      progressPage: true,
      movedAt: true,
      lastPromptedAt: true,
    }),
    /** The reads that the move changed or dropped, as they were before it. */
    previousReads: fields.reads,
    addedReadIds: z.array(idSchema).max(MAX_READ_COUNT),
  }),
] as const;

const readChangeSchemas = [
  entryChangeSchema.extend({
    type: z.literal('setDates'),
    startedOn: readingDateSchema.optional(),
    finishedOn: readingDateSchema.optional(),
  }),
  entryChangeSchema.extend({ type: z.literal('saveRead'), read: readSchema }),
  entryChangeSchema.extend({ type: z.literal('removeRead'), readId: idSchema }),
  entryChangeSchema.extend({
    type: z.literal('setProgress'),
    progress: fields.progress,
  }),
  entryChangeSchema.extend({
    type: z.literal('setPage'),
    page: pageSchema,
    pageCount: pageCountSchema.nullish(),
  }),
] as const;

const fieldChangeSchemas = [
  entryChangeSchema.extend({
    type: z.literal('setNote'),
    note: storedNoteSchema,
    isNoteShared: fields.isNoteShared,
    /** The note that the member saw before editing. */
    expectedNote: fields.note,
    /** Whether that note was shown to other members. */
    wasShared: z.boolean().default(false),
  }),
  entryChangeSchema.extend({
    type: z.literal('setReview'),
    review: storedReviewSchema,
    isReviewShared: fields.isReviewShared,
    isReviewSpoiler: fields.isReviewSpoiler.default(false),
    expectedReview: fields.review,
    wasShared: z.boolean().default(false),
  }),
  entryChangeSchema.extend({
    type: z.literal('setRating'),
    rating: fields.rating,
  }),
  entryChangeSchema.extend({
    type: z.literal('setTags'),
    added: fields.tags.default([]),
    removed: fields.tags.default([]),
  }),
  entryChangeSchema.extend({
    type: z.literal('setPrivacy'),
    undoneChangeId: idSchema.optional(),
    isPrivate: fields.isPrivate,
    /** For an Undo: the slot that making the book private emptied. */
    previousFiveSlot: fields.fiveSlot.default(null),
  }),
] as const;

const orderChangeSchemas = [
  entryChangeSchema.extend({
    type: z.literal('reorderPile'),
    direction: z.enum(['front', 'earlier', 'later']),
  }),
  entryChangeSchema.extend({ type: z.literal('keepOnPile') }),
  metadataSchema.extend({ type: z.literal('keepAllOnPile') }),
  entryChangeSchema.extend({
    type: z.literal('addToFive'),
    preferredSlot: fiveSlotSchema.optional(),
    replacedEntryId: idSchema.optional(),
  }),
  entryChangeSchema.extend({
    type: z.literal('moveInFive'),
    slot: fiveSlotSchema,
  }),
  entryChangeSchema.extend({ type: z.literal('removeFromFive') }),
] as const;

export const wheelChangeSchema = z.discriminatedUnion('type', [
  ...lifecycleChangeSchemas,
  ...bookChangeSchemas,
  ...stateChangeSchemas,
  ...readChangeSchemas,
  ...fieldChangeSchemas,
  ...orderChangeSchemas,
]);

export type WheelChange = z.infer<typeof wheelChangeSchema>;

export type ChangeOfType<Type extends WheelChange['type']> = Extract<
  WheelChange,
  { type: Type }
>;

export type ChangeMetadata = z.infer<typeof metadataSchema>;

type OmitMetadata<Change> = Change extends unknown
  ? Omit<Change, keyof ChangeMetadata>
  : never;

/** A change before it has been given its id and dates. */
export type ChangeInput = OmitMetadata<z.input<typeof wheelChangeSchema>>;

const NON_EDIT_TYPES = [
  'addBook',
  'removeEntry',
  'restoreEntry',
  'keepAllOnPile',
] as const;

/** A change to an entry that must already be on the wheel. */
export type EntryEdit = Exclude<
  WheelChange,
  { type: (typeof NON_EDIT_TYPES)[number] }
>;

export function isEntryEdit(change: WheelChange): change is EntryEdit {
  return NON_EDIT_TYPES.every((type) => type !== change.type);
}
