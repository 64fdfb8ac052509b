import { bookReferenceSchema } from '@book-lovers/core/books/book';
import { toIsbn13 } from '@book-lovers/core/books/isbn';
import { z } from 'zod';

const KEY_PATTERNS = {
  author: /\/authors\/OL(\d+)A/,
  work: /\/works\/OL(\d+)W/,
};
const PLAUSIBLE_YEAR = /(?<!\d)(1[4-9]|20)\d\d(?!\d)/;

export type RecordType = keyof typeof KEY_PATTERNS;

/**
 * Returns the number of the first key of that type in `text`. Ids are numbers
 * because a retained substring would keep its whole chunk of the dump in memory.
 */
export function findRecordId(type: RecordType, text: string): number | null {
  const match = KEY_PATTERNS[type].exec(text);
  return match && Number(match[1]);
}

/** A record line has the columns type, key, revision, last change and JSON. */
export function splitRecordLine(line: string): { key: string; json: string } {
  const [, key, , , json] = line.split('\t');
  if (key === undefined || json === undefined) {
    throw new Error('expected 5 tab-separated columns');
  }
  return { key, json };
}

// Anyone can edit a record, so an invalid field or list item is dropped on its own.
function createListSchema<Item>(
  itemSchema: z.ZodType<Item | null>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema.catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}

function createReferenceSchema(type: RecordType): z.ZodType<number | null> {
  return z
    .object({ key: z.string() })
    .transform(({ key }) => findRecordId(type, key));
}

const titleSchema = bookReferenceSchema.shape.title.nullable().catch(null);
const isbnsSchema = createListSchema(z.string().transform(toIsbn13));
/** The first usable id. -1 marks a deleted cover. */
const coverIdSchema = createListSchema(
  z.int32().positive().nullable(),
).transform((ids) => ids[0] ?? null);
const yearSchema = z
  .string()
  .transform((text) => {
    const match = PLAUSIBLE_YEAR.exec(text);
    return match && Number(match[0]);
  })
  .catch(null);

export const redirectRecordSchema = z.object({
  location: z.string().catch(''),
});

export const authorRecordSchema = z.object({
  name: bookReferenceSchema.shape.authors.element.nullable().catch(null),
});

export const workRecordSchema = z
  .object({
    title: titleSchema,
    first_publish_date: yearSchema,
    covers: coverIdSchema,
    authors: createListSchema(
      z
        .object({ author: createReferenceSchema('author') })
        .transform((role) => role.author),
    ),
  })
  .transform((record) => ({
    title: record.title,
    year: record.first_publish_date,
    coverId: record.covers,
    authorIds: record.authors,
  }));

export const editionRecordSchema = z
  .object({
    title: titleSchema,
    publish_date: yearSchema,
    covers: coverIdSchema,
    isbn_10: isbnsSchema,
    isbn_13: isbnsSchema,
    languages: createListSchema(z.object({ key: z.string() })),
  })
  .transform((record) => ({
    title: record.title,
    year: record.publish_date,
    coverId: record.covers,
    isbns: [...record.isbn_13, ...record.isbn_10],
    isEnglish: record.languages.some(({ key }) => key === '/languages/eng'),
  }));

export type EditionRecord = z.infer<typeof editionRecordSchema>;
