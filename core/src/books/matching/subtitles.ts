import { splitWords } from '../search-tokens';
import { hasDifferentNumbers } from './numbers';
import { containsWords, type Phrase, toPhrase } from './phrase';
import { DESCRIPTIVE_SUBTITLE, EXPLANATORY_SUBTITLE } from './title-vocabulary';

export interface Subtitle extends Phrase {
  /**
   * An `explanation` ("How Habits Work") varies between editions. A short `name`
   * ("The Return of the King") identifies another book. A `description` is often
   * omitted, but two different ones may be two books.
   */
  kind: 'explanation' | 'description' | 'name';
}

/** In characters. Most real subtitles are this long, and few titles of sequels are. */
const MIN_DESCRIPTION_LENGTH = 28;
const MIN_SHARED_WORD_COUNT = 3;
/** The contents of an omnibus: "clouds / wasps / birds". */
const TITLE_LIST = /[a-z] ?\/ ?[a-z]/;

export function parseSubtitle(text: string): Subtitle | null {
  const words = splitWords(text);
  if (words.length === 0) {
    return null;
  }
  const kind = TITLE_LIST.test(text) ? 'name' : classifySubtitle(words);
  return { ...toPhrase(text), kind };
}

/** Whether two editions of one work could carry these subtitles. */
export function isSubtitleVariant(left: Subtitle, right: Subtitle): boolean {
  if (hasDifferentNumbers(left.key, right.key)) {
    return false;
  }
  const kinds = [left.kind, right.kind];
  return (
    (kinds.includes('explanation') && !kinds.includes('name')) ||
    isExtensionOf(left, right) ||
    isExtensionOf(right, left)
  );
}

function classifySubtitle(words: string[]): Subtitle['kind'] {
  const text = words.join(' ');
  if (EXPLANATORY_SUBTITLE.test(text)) {
    return 'explanation';
  }
  const isLong = text.length >= MIN_DESCRIPTION_LENGTH;
  return isLong || DESCRIPTIVE_SUBTITLE.test(text) ? 'description' : 'name';
}

function isExtensionOf(longer: Subtitle, shorter: Subtitle): boolean {
  return (
    longer.kind !== 'name' &&
    shorter.words.length >= MIN_SHARED_WORD_COUNT &&
    containsWords(longer, shorter)
  );
}
