import { z } from 'zod';
import { formatNumber } from './format-count';

/** PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

export interface TextConstraints {
  /** The subject of the validation messages, such as "Your note". */
  label: string;
  minLength?: number;
  maxLength: number;
}

/** The unit of every length limit, on the client and on the server. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

/** Builds the schema of a member-typed string: trimmed, bounded, storable. */
export function createTextSchema({
  label,
  minLength = 0,
  maxLength,
}: TextConstraints): z.ZodString {
  const tooShortMessage =
    minLength === 1
      ? `${label} can't be empty.`
      : `${label} needs at least ${minLength} characters.`;
  const tooLongMessage = `${label} can have at most ${formatNumber(maxLength)} characters.`;

  return z
    .string()
    .overwrite((text) => (isBlank(text) ? '' : text.trim()))
    .refine((text) => countCodePoints(text) >= minLength, tooShortMessage)
    .refine((text) => countCodePoints(text) <= maxLength, tooLongMessage)
    .refine(isStorableText, `${label} has a character that can't be saved.`);
}
