import { Converter } from 'opencc-js/t2cn';
import { replaceNumberWords } from '../books/matching/numbers';
import { foldText, splitWords, truncateKey } from '../books/search-tokens';

/** Members add and omit these freely: "Dune by Frank Herbert", "and" for "&". */
const STOP_WORDS = new Set(['a', 'an', 'and', 'by', 'of', 'the']);

/** Thai, Lao, Burmese, Khmer, kana and Han are written without spaces. */
const UNSPACED_RUN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff]+)/;
const SINGLE_LETTER = /^[a-zα-ωа-я]$/;
const DIGITS = /^\d+$/;

// Created on first use, because it builds a dictionary.
let simplifyChinese: ((text: string) => string) | undefined;

/** Splits `text` into words, folding case, accents and traditional Chinese characters. */
export function toWords(text: string): string[] {
  const foldedText = foldText(text);
  if (!isUnspaced(foldedText)) {
    return splitWords(foldedText);
  }
  simplifyChinese ??= Converter({ from: 't', to: 'cn' });
  return splitWords(simplifyChinese(foldedText));
}

export function isUnspaced(text: string): boolean {
  return UNSPACED_RUN.test(text);
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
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

/** A title without its spacing and stop words. Takes the output of `convertNumbers`. */
export function toTitleKey(words: string[]): string {
  return truncateKey(removeStopWords(words).join(''));
}

/** Cuts unspaced scripts into overlapping character pairs, so that any part matches. */
export function toTokens(words: string[]): string[] {
  const tokens = words.some(isUnspaced)
    ? words.flatMap(splitUnspacedWord)
    : words;
  return tokens.map(truncateKey);
}

function splitUnspacedWord(word: string): string[] {
  return word
    .split(UNSPACED_RUN)
    .filter((part) => part !== '')
    .flatMap((part) => (isUnspaced(part) ? listBigrams(part) : part));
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
