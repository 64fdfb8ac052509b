import { findIsbn13 } from '../books/isbn';
import { SERIES_MARK, TITLE_MARK } from './search-document';
import {
  convertNumbers,
  joinInitials,
  removeStopWords,
  toTitleKey,
  toTokens,
  toWords,
} from './search-words';

const MAX_WORD_COUNT = 30;
const MAX_TERM_COUNT = 12;
const VOLUME_LABELS = new Set(['book', 'no', 'part', 'vol', 'volume']);

/** Ends a prefix that must be a whole token. */
export const WORD_END = ' ';

/** Matches a document if any of these prefixes starts one of its tokens. */
export type Term = string[];
/** Matches a document if all of its terms do. */
export type Clause = Term[];

/** Matches a document if any key is its whole title or series, or any clause matches. */
export interface SearchQuery {
  /** The folded words as typed, in order. */
  words: string[];
  keys: string[];
  clauses: Clause[];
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
  const numericWords = convertNumbers(words);
  const plainWords = removeVolumeLabels(numericWords);
  const wordLists =
    plainWords.join() === words.join() ? [words] : [words, plainWords];
  return {
    words,
    keys: [toTitleKey(numericWords)],
    clauses: wordLists.map((list) =>
      listPrefixes(list).map((prefix) => [prefix]),
    ),
  };
}

/** "discworld book 5" becomes "discworld 5". */
function removeVolumeLabels(words: string[]): string[] {
  return words.filter(
    (word, index) =>
      !VOLUME_LABELS.has(word) ||
      index === 0 ||
      !/^\d/.test(words[index + 1] ?? ''),
  );
}

/** The prefixes that a document's tokens must have to match `words`. */
export function listPrefixes(words: string[]): string[] {
  const tokens = toTokens(removeStopWords(joinInitials(words)));
  return [...new Set(tokens)].slice(0, MAX_TERM_COUNT);
}

export function listKeyTokens({ keys }: SearchQuery): string[] {
  return keys.flatMap((key) => [TITLE_MARK + key, SERIES_MARK + key]);
}

function hasPrefix(token: string, prefix: string): boolean {
  // The first comparison rejects most tokens cheaply.
  return token[0] === prefix[0] && (token + WORD_END).startsWith(prefix);
}

export function matchesClause(
  clause: Clause,
  tokens: readonly string[],
): boolean {
  return clause.every((term) =>
    term.some((prefix) => tokens.some((token) => hasPrefix(token, prefix))),
  );
}

/** Returns a test of whether a document with these tokens matches `query`. */
export function createMatcher(
  query: SearchQuery,
): (tokens: readonly string[]) => boolean {
  const keyTokens = new Set(listKeyTokens(query));
  return (tokens) =>
    query.clauses.some((clause) => matchesClause(clause, tokens)) ||
    tokens.some((token) => keyTokens.has(token));
}
