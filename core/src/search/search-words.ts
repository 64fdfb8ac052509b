import { replaceNumberWords } from '../books/matching/numbers';
import { foldText, splitWords, truncateKey } from '../books/search-tokens';

/** Members add and omit these freely: "Dune by Frank Herbert", "and" for "&". */
const STOP_WORDS = new Set(['a', 'an', 'and', 'by', 'of', 'the']);

/** Thai, Lao, Burmese, Khmer, kana and Han are written without spaces. */
const UNSPACED_RUN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff]+)/;
const SINGLE_LETTER = /^\p{L}$/u;
const DIGITS = /^\d+$/;

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function toWords(text: string): string[] {
  return splitWords(foldText(text));
}

/** Returns `words` unchanged if all are stop words. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !isStopWord(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** "j r r tolkien" becomes "jrr tolkien". */
export function joinInitials(words: string[]): string[] {
  return joinRuns(words, SINGLE_LETTER);
}

/** "seven" becomes "7", and "nineteen eighty four" becomes "1984". */
export function convertNumbers(words: string[]): string[] {
  const text = words.join(' ');
  const convertedText = replaceNumberWords(text);
  return joinRuns(
    convertedText === text ? words : convertedText.split(' '),
    DIGITS,
  );
}

/** A title's identity for search, without spacing, stop words or spelt-out numbers. */
export function toTitleKey(words: string[]): string {
  return truncateKey(removeStopWords(convertNumbers(words)).join(''));
}

/** Cuts unspaced scripts into overlapping character pairs, so that any part matches. */
export function toTerms(words: string[]): string[] {
  return words.flatMap((word) =>
    UNSPACED_RUN.test(word) ? splitUnspacedWord(word) : truncateKey(word),
  );
}

export function isUnspaced(word: string): boolean {
  return UNSPACED_RUN.test(word);
}

function splitUnspacedWord(word: string): string[] {
  return word
    .split(UNSPACED_RUN)
    .filter((part) => part !== '')
    .flatMap((part) =>
      isUnspaced(part) ? listBigrams(part) : truncateKey(part),
    );
}

function listBigrams(text: string): string[] {
  return Array.from({ length: Math.max(text.length - 1, 1) }, (_, index) =>
    text.slice(index, index + 2),
  );
}

function joinRuns(words: string[], pattern: RegExp): string[] {
  const joinedWords: string[] = [];
  let isInRun = false;
  for (const word of words) {
    const isMatch = pattern.test(word);
    joinedWords.push(isInRun && isMatch ? `${joinedWords.pop()}${word}` : word);
    isInRun = isMatch;
  }
  return joinedWords;
}
