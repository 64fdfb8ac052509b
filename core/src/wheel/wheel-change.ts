import { z } from 'zod';
import { bookReferenceSchema } from '../books/book';
import { calendarDateSchema, partialDateSchema } from '../dates/calendar-date';
import { idSchema } from '../id-schema';
import { FIVE_SLOT_COUNT, MAX_NOTE_LENGTH } from '../limits';
import { createTextSchema } from '../text/text-schema';
import { MAX_MERGED_NOTE_LENGTH } from './merge-entries';
import { ENTRY_STATES, MAX_PROGRESS } from './wheel-entry';

/** Leaves a 32-bit column room to grow at both ends of the pile. */
const MAX_PILE_POSITION = 1_000_000_000;
const MAX_COVER_URL_LENGTH = 500;

export const noteFormSchema = z.object({
  note: createTextSchema({ label: 'Your note', maxLength: MAX_NOTE_LENGTH }),
  isNoteShared: z.boolean(),
});
export type NoteForm = z.infer<typeof noteFormSchema>;

const storedNoteSchema = createTextSchema({
  label: 'Your note',
  maxLength: MAX_MERGED_NOTE_LENGTH,
});

const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => timestamp >= '1970', "Check your device's date.");
const fiveSlotSchema = z.int().min(1).max(FIVE_SLOT_COUNT);

/** `coverUrl` is displayed while the change is pending. The server ignores it. */
const bookSchema = bookReferenceSchema.extend({
  coverUrl: z.string().max(MAX_COVER_URL_LENGTH).nullish(),
});

const entryFieldsSchema = z.object({
  state: z.enum(ENTRY_STATES),
  pilePosition: z
    .int()
    .min(-MAX_PILE_POSITION)
    .max(MAX_PILE_POSITION)
    .nullable(),
  startedOn: partialDateSchema.nullable(),
  finishedOn: partialDateSchema.nullable(),
  fiveSlot: fiveSlotSchema.nullable(),
  note: storedNoteSchema.nullable(),
  isNoteShared: z.boolean(),
  isPrivate: z.boolean(),
  progress: z.int().min(0).max(MAX_PROGRESS),
  addedAt: timestampSchema,
  movedAt: timestampSchema,
  lastPromptedAt: timestampSchema.nullable(),
});
const fields = entryFieldsSchema.shape;

const metadataSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  /** The member's calendar date at `createdAt`. */
  localDate: calendarDateSchema,
});
const entryChangeSchema = metadataSchema.extend({ entryId: idSchema });

export const wheelChangeSchema = z.discriminatedUnion('type', [
  entryChangeSchema.extend({
    type: z.literal('addBook'),
    book: bookSchema,
    state: fields.state,
    finishedOn: fields.finishedOn.default(null),
    isPrivate: fields.isPrivate.default(false),
  }),
  entryChangeSchema.extend({ type: z.literal('startReading') }),
  entryChangeSchema.extend({ type: z.literal('readAgain') }),
  entryChangeSchema.extend({
    type: z.literal('markRead'),
    finishedOn: fields.finishedOn,
  }),
  entryChangeSchema.extend({ type: z.literal('moveToPile') }),
  entryChangeSchema.extend({
    type: z.literal('setNote'),
    ...noteFormSchema.shape,
    /** The note that the member saw before editing. */
    expectedNote: fields.note,
  }),
  entryChangeSchema.extend({
    type: z.literal('setDates'),
    startedOn: fields.startedOn.optional(),
    finishedOn: fields.finishedOn.optional(),
  }),
  entryChangeSchema.extend({
    type: z.literal('setPrivacy'),
    isPrivate: fields.isPrivate,
  }),
  entryChangeSchema.extend({
    type: z.literal('setProgress'),
    progress: fields.progress,
  }),
  entryChangeSchema.extend({
    type: z.literal('reorderPile'),
    direction: z.enum(['front', 'earlier', 'later']),
  }),
  entryChangeSchema.extend({ type: z.literal('keepOnPile') }),
  metadataSchema.extend({ type: z.literal('keepAllOnPile') }),
  entryChangeSchema.extend({
    type: z.literal('removeEntry'),
    /** The entry as the member saw it when removing it. */
    expected: entryFieldsSchema.pick({
      state: true,
      note: true,
      isPrivate: true,
    }),
  }),
  entryChangeSchema.extend({
    type: z.literal('restoreEntry'),
    book: bookSchema,
    fields: entryFieldsSchema,
  }),
  entryChangeSchema.extend({
    type: z.literal('addToFive'),
    preferredSlot: fiveSlotSchema.optional(),
    replacedEntryId: idSchema.optional(),
  }),
  entryChangeSchema.extend({ type: z.literal('removeFromFive') }),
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

/** A change to one entry that exists both before and after it. */
export type EntryEdit = Exclude<
  WheelChange,
  { type: (typeof NON_EDIT_TYPES)[number] }
>;

export function isEntryEdit(change: WheelChange): change is EntryEdit {
  return NON_EDIT_TYPES.every((type) => type !== change.type);
}

export type PileDirection = ChangeOfType<'reorderPile'>['direction'];
