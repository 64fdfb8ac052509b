import { z } from 'zod';

/** A comma before one or two digits is a decimal mark, as many keypads type it. */
const DECIMAL_NUMBER = /^-?\d+(?:[.,]\d{1,2})?$/;

/** Parses a text field into a number that `numberSchema` accepts, or null if it is blank. */
export function createNumberFieldSchema(
  numberSchema: z.ZodType,
  message: string,
): z.ZodType<number | null, string> {
  return z.string().transform((input, context) => {
    const text = input.normalize('NFKC').trim();
    if (text === '') {
      return null;
    }
    const value = Number(text.replace(',', '.'));
    if (!DECIMAL_NUMBER.test(text) || !numberSchema.safeParse(value).success) {
      context.addIssue(message);
      return z.NEVER;
    }
    return value;
  });
}
