import { findIsbn13 } from '../books/isbn';
import { SERIES_MARK, TITLE_MARK } from './search-document';
import {
  convertNumbers,
  joinInitials,
  removeStopWords,
  toTerms,
  toTitleKey,
  toWords,
} from './search-words';

const MAX_WORD_COUNT = 30;
const MAX_TERM_COUNT = 12;

/** One interpretation of the text of a search field. */
export interface SearchQuery {
  /** The folded words, in order. */
  words: string[];
  /** The title key of `words`. */
  key: string;
  /** A document matches if each term of one list starts one of its tokens. */
  termLists: string[][];
}

/** Returns null if `text` has no letter or digit. */
export function parseSearchQuery(text: string): SearchQuery | null {
  const isbn13 = findIsbn13(text);
  const words = isbn13 === null ? toWords(text) : [isbn13];
  return words.length === 0
    ? null
    : createSearchQuery(words.slice(0, MAX_WORD_COUNT));
}

export function createSearchQuery(words: string[]): SearchQuery {
  const terms = listTerms(words);
  const numericTerms = listTerms(convertNumbers(words));
  return {
    words,
    key: toTitleKey(words),
    termLists:
      terms.join() === numericTerms.join() ? [terms] : [terms, numericTerms],
  };
}

/** The tokens of the documents whose whole title or series is `query`. */
export function listExactTokens({ key }: SearchQuery): string[] {
  return [TITLE_MARK + key, SERIES_MARK + key];
}

function listTerms(words: string[]): string[] {
  const terms = toTerms(removeStopWords(joinInitials(words)));
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}
