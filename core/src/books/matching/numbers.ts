const CARDINALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';
const TENS = 'ten twenty thirty forty fifty sixty seventy eighty ninety';
const ROMAN_NUMERALS =
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx';

function enumerateWords(words: string, step = 1): [string, number][] {
  return words.split(' ').map((word, index) => [word, (index + 1) * step]);
}

const NUMBER_WORD_VALUES = new Map([
  ...enumerateWords(CARDINALS),
  ...enumerateWords(ORDINALS),
  ...enumerateWords(TENS, 10),
]);
const ROMAN_NUMERAL_VALUES = new Map(enumerateWords(ROMAN_NUMERALS));

const NUMERAL = '(?:\\d{1,3}(?:\\.\\d+)?|[ivx]{1,5})\\b';
/** The pattern of a volume number or range: "4", "iv", "1.5", "1-3", "1 and 2". */
export const NUMBERING = `${NUMERAL}(?: ?(?:[-–&+]|and|to) ?#?${NUMERAL})*`;
/** The pattern of the optional total in "1 of 2" and "1/2". */
export const NUMBERING_TOTAL = '(?:(?: of |/)\\d+)?';

const LATIN_WORD = /[a-z]+(?:'[a-z]+)?/g;
const COMPOUND_NUMBER = /\b([a-z]+ty)[ -]([a-z]+)\b/g;
/** "4 thousand", "a hundred". Applies once the multiplier is in digits. */
const LARGE_NUMBER = /\b(?:(\d+)[ -]|a )?(hundred|thousand)\b/g;
const THOUSANDS_SEPARATOR = /(\d),(?=\d{3}\b)/g;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/g;
const NUMERALS = /\d+(?:\.\d+)?|\b[ivx]+\b/g;

/** Rewrites English numbers as digits: "eighty-four" as "84", "20th" as "20". */
export function replaceNumberWords(foldedText: string): string {
  return foldedText
    .replace(COMPOUND_NUMBER, replaceCompoundNumber)
    .replace(LATIN_WORD, (word) => String(NUMBER_WORD_VALUES.get(word) ?? word))
    .replace(LARGE_NUMBER, replaceLargeNumber)
    .replace(THOUSANDS_SEPARATOR, '$1')
    .replace(ORDINAL_SUFFIX, '$1');
}

/** Normalizes a number or a range: "03" to "3", "i & ii" to "1-2". */
export function normalizeNumbering(numbering: string): string {
  return (numbering.match(NUMERALS) ?? [])
    .map(
      (numeral) =>
        ROMAN_NUMERAL_VALUES.get(numeral) ?? numeral.replace(/^0+(?=\d)/, ''),
    )
    .join('-');
}

/** Whether the output of `normalizeNumbering` spans several volumes. */
export function isRange(numbering: string): boolean {
  return numbering.includes('-');
}

/** Whether both texts have digits, and not the same ones: "1931-34" and "1934-39". */
export function hasDifferentNumbers(left: string, right: string): boolean {
  const leftDigits = left.replace(/\D/g, '');
  const rightDigits = right.replace(/\D/g, '');
  return leftDigits !== '' && rightDigits !== '' && leftDigits !== rightDigits;
}

function replaceLargeNumber(
  _text: string,
  multiplier: string | undefined,
  unit: string,
): string {
  return (multiplier ?? '1') + (unit === 'hundred' ? '00' : '000');
}

function replaceCompoundNumber(
  text: string,
  tensWord: string,
  unitsWord: string,
): string {
  const tens = NUMBER_WORD_VALUES.get(tensWord);
  const units = NUMBER_WORD_VALUES.get(unitsWord);
  return tens && units && units < 10 ? String(tens + units) : text;
}
