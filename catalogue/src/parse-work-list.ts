import { bookReferenceSchema } from '@book-lovers/core/books/book';
import { isbnSchema } from '@book-lovers/core/books/book-query';
import { z } from 'zod';

const listSchema = z
  .string()
  .transform((text) => (text === '' ? [] : splitAndTrim(text, ';')));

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
});

const COLUMN_NAMES = Object.keys(listedWorkSchema.shape);

export type ListedWork = z.infer<typeof listedWorkSchema>;

/** Parses a file of catalogue/works. docs/catalogue.md describes the format. */
export function parseWorkList(text: string, fileName: string): ListedWork[] {
  return splitAndTrim(text, '\n').flatMap((line, index) =>
    line === '' || line.startsWith('#')
      ? []
      : parseLine(line, `${fileName}:${index + 1}`),
  );
}

function parseLine(line: string, location: string): ListedWork {
  const cells = splitAndTrim(line, '|');
  if (cells.length > COLUMN_NAMES.length) {
    throw new Error(
      `${location}: expected at most ${COLUMN_NAMES.length} columns, found ${cells.length}`,
    );
  }
  const result = listedWorkSchema.safeParse(
    Object.fromEntries(COLUMN_NAMES.map((name, index) => [name, cells[index]])),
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
