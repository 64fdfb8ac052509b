import { splitWords } from '../search-tokens';
import {
  ABBREVIATIONS,
  IGNORED_WORDS,
  LEADING_ARTICLES,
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

export function containsWords(phrase: Phrase, part: Phrase): boolean {
  return part.words.every((word) => phrase.words.includes(word));
}
