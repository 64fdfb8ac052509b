import { bookReferenceSchema } from '@book-lovers/core/books/book';
import { isbnSchema } from '@book-lovers/core/books/book-query';
import { z } from 'zod';

const listSchema = z
  .string()
  .transform((text) => (text === '' ? [] : splitAndTrim(text, ';')));

const optionalCellSchema = z
  .string()
  .prefault('')
  .transform((text) => (text === '' ? null : text));

// The order of the properties is the order of the columns.
const listedWorkSchema = z.object({
  workKey: z
    .string()
    .regex(
      /^[a-z0-9-]{1,120}$/,
      'expected lowercase letters, digits and hyphens',
    ),
  tier: z.enum(['1', '2', '3', '4', '5']).transform(Number),
  year: z
    .string()
    .regex(/^-?\d{1,4}$/, 'expected an integer')
    .transform(Number),
  title: bookReferenceSchema.shape.title,
  authors: listSchema.pipe(bookReferenceSchema.shape.authors.min(1)),
  alternativeTitles: listSchema.prefault(''),
  isbns: listSchema.pipe(z.array(isbnSchema)).prefault(''),
  series: optionalCellSchema.pipe(bookReferenceSchema.shape.title.nullable()),
  seriesNumber: optionalCellSchema.pipe(
    z
      .string()
      .regex(/^\d{1,4}(\.\d+)?$/, 'expected a number')
      .transform(Number)
      .nullable(),
  ),
});

const listedAuthorSchema = z.object({
  name: bookReferenceSchema.shape.authors.element,
  otherNames: listSchema.pipe(
    z.array(bookReferenceSchema.shape.authors.element).min(1),
  ),
});

export type ListedWork = z.infer<typeof listedWorkSchema>;

/** Parses a file of catalogue/works. docs/catalogue.md describes the format. */
export function parseWorkList(text: string, fileName: string): ListedWork[] {
  const schema = listedWorkSchema.refine(
    (work) => work.seriesNumber === null || work.series !== null,
    { path: ['series'], error: 'required when seriesNumber is given' },
  );
  return parseTable(text, fileName, schema);
}

/** Parses catalogue/authors.txt into the other names of each of `listedNames`. */
export function parseAuthorList(
  text: string,
  fileName: string,
  listedNames: Set<string>,
): Map<string, string[]> {
  const schema = listedAuthorSchema.refine(
    ({ name }) => listedNames.has(name),
    { path: ['name'], error: 'no work has this author' },
  );
  const otherNamesByName = new Map<string, string[]>();
  for (const { name, otherNames } of parseTable(text, fileName, schema)) {
    const earlierNames = otherNamesByName.get(name) ?? [];
    otherNamesByName.set(name, [...earlierNames, ...otherNames]);
  }
  return otherNamesByName;
}

function parseTable<Schema extends z.ZodObject>(
  text: string,
  fileName: string,
  schema: Schema,
): z.output<Schema>[] {
  return splitAndTrim(text, '\n').flatMap((line, index) =>
    line === '' || line.startsWith('#')
      ? []
      : [parseLine(line, `${fileName}:${index + 1}`, schema)],
  );
}

function parseLine<Schema extends z.ZodObject>(
  line: string,
  location: string,
  schema: Schema,
): z.output<Schema> {
  const columnNames = Object.keys(schema.shape);
  const cells = splitAndTrim(line, '|');
  if (cells.length > columnNames.length) {
    throw new Error(
      `${location}: expected at most ${columnNames.length} columns, found ${cells.length}`,
    );
  }
  const result = schema.safeParse(
    Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])),
  );
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(`${location}: ${messages.join('; ')}`);
  }
  return result.data;
}

function splitAndTrim(text: string, separator: string): string[] {
  return text.split(separator).map((part) => part.trim());
}
