import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';

/**
 * Whole words in obscenity's pattern syntax, spelled as they are after repeated
 * letters collapse. Its English preset also matches swearing and parts of
 * words, and so flags Moby-Dick, Fagin and Dr Thorndyke.
 */
const SLUR_PATTERNS = [
  'africoon[s]',
  'beaner[s]',
  'ching[ ]chong[s]',
  'chink[s]',
  'dyke[s]',
  'fag[s]',
  'gook[s]',
  'jig[g]aboo[s]',
  'kike[s]',
  'nigga[h][s][z]',
  'paki[s]',
  'porch[ ]monkey[s]',
  'raghead[s]',
  'retard[s]',
  'retarded',
  'shemale[s]',
  'spic[s]',
  'towelhead[s]',
  'tranies',
  'trany',
  'wetback[s]',
  'wog[s]',
];

/** These count inside a longer word too, as in a name without spaces. */
const SLUR_STEMS = ['faggot', 'nigger'];

/** Idioms, names and published titles that contain one of the words. */
const ALLOWED_PHRASES = [
  'chink in',
  'chink of',
  'chinks in',
  'chinks of',
  'dykes to watch out for',
  'fag end',
  'faggot of',
  'faggots of',
  "nigger of the 'narcissus",
  'nigger of the narcissus',
  "offa's dyke",
  'snigger',
  'spic and span',
  'spic-and-span',
  'van dyke',
];

/** These stay double, which separates a slur from Niger, for example. */
const MAX_REPEATS_BY_LETTER = new Map([
  ['g', 2],
  ['o', 2],
]);

const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const QUOTATION_MARKS = /["‘’“”]/g;

function createMatcher({
  resolvesLeetSpeak,
}: {
  resolvesLeetSpeak: boolean;
}): RegExpMatcher {
  return new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(
      [...SLUR_PATTERNS.map((word) => `|${word}|`), ...SLUR_STEMS].map(
        (pattern) => parseRawPattern(pattern),
      ),
    ),
    whitelistedTerms: ALLOWED_PHRASES,
    blacklistMatcherTransformers: [
      resolveConfusablesTransformer(),
      ...(resolvesLeetSpeak ? [resolveLeetSpeakTransformer()] : []),
      toAsciiLowerCaseTransformer(),
      collapseDuplicatesTransformer({
        customThresholds: MAX_REPEATS_BY_LETTER,
      }),
    ],
  });
}

/** Leetspeak reads "!" and "(" as letters, which would hide a word beside one. */
const MATCHERS = [
  createMatcher({ resolvesLeetSpeak: false }),
  createMatcher({ resolvesLeetSpeak: true }),
];

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(QUOTATION_MARKS, "'")
    .replace(/_/g, ' ');
}

/** Ignores mentions of `bookTitle`, the title of the book that `text` is about. */
export function containsSlur(text: string, bookTitle?: string): boolean {
  const normalizedText = normalizeText(text);
  const ownWords = bookTitle
    ? removeTitle(normalizedText, bookTitle)
    : normalizedText;
  return MATCHERS.some((matcher) => matcher.hasMatch(ownWords));
}

/** A harmless title stays, because removing "It" or "G" would split other words. */
function removeTitle(normalizedText: string, bookTitle: string): string {
  return containsSlur(bookTitle)
    ? normalizedText.split(normalizeText(bookTitle)).join(' ')
    : normalizedText;
}
