import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../limits';
import { countCodePoints, createTextSchema } from '../text/text-schema';

/** Shown as the author of a deleted member's room messages. */
export const FORMER_MEMBER_NAME = 'former member';

const CONTROL_CHARACTER = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/u;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** U+2800, the blank Braille pattern, renders as a space. */
const WHITESPACE_RUNS = /[\s\u2800]+/g;

/** JavaScript has no case folding; this round trip also folds ß, ẞ and ς. */
function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase();
}

/** Two display names conflict when their keys are equal. */
export function toNameKey(displayName: string): string {
  return foldCase(displayName.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .replace(WHITESPACE_RUNS, ' ')
    .trim();
}

export const displayNameSchema = createTextSchema({
  label: 'Your name',
  minLength: MIN_DISPLAY_NAME_LENGTH,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
})
  .refine(
    (name) => !CONTROL_CHARACTER.test(name),
    "Your name has a hidden character that can't be used. Try typing it again.",
  )
  .refine(
    (name) => countCodePoints(toNameKey(name)) >= MIN_DISPLAY_NAME_LENGTH,
    `Your name needs at least ${MIN_DISPLAY_NAME_LENGTH} visible characters.`,
  )
  .refine(
    (name) => toNameKey(name) !== FORMER_MEMBER_NAME,
    'That name is reserved. Please choose another.',
  );
