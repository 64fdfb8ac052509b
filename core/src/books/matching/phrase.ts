import { splitWords } from '../search-tokens';
import {
  ABBREVIATIONS,
  IGNORED_WORDS,
  LEADING_ARTICLES,
  SERIES_WORDS,
} from './title-vocabulary';

export interface Phrase {
  /** Significant words, in order. */
  words: string[];
  /** `words` joined, so that spacing and hyphens do not matter. */
  key: string;
}

export function toPhrase(text: string): Phrase {
  const words = splitWords(text)
    .filter((word, index) => index > 0 || !LEADING_ARTICLES.has(word))
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word);
  // A title such as "?" or "The" has no significant word.
  return { words, key: words.join('') || text.trim() };
}

/** Drops the words in which spellings of a series differ, such as "trilogy". */
export function toSeriesName(phrase: Phrase): Phrase {
  const words = phrase.words.filter((word) => !SERIES_WORDS.has(word));
  return { words, key: words.join('') };
}

export function containsWords(phrase: Phrase, part: Phrase): boolean {
  return part.words.every((word) => phrase.words.includes(word));
}
