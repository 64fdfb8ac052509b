// Forgiveness is for search only. A book's identity never uses edit distance.
import {
  createSearchQuery,
  listPrefixes,
  WORD_END,
  type Clause,
  type SearchQuery,
} from './search-query';
import {
  convertNumbers,
  isStopWord,
  toTitleKey,
  toWords,
} from './search-words';
import { listSpellings, listSplits } from './spellings';

/** In a shorter query, one slip changes too much. */
const MIN_QUERY_LENGTH = 4;
/** A query of only such short words has too many corrections to be worth trying. */
const MAX_SHORT_WORD_LENGTH = 2;
/** From this length on, the last word may be both mistyped and unfinished. */
const MIN_UNFINISHED_WORD_LENGTH = 5;
/** A query with more unknown words is about a book that the source lacks. */
const MAX_UNKNOWN_WORD_COUNT = 2;
/** Bounds the combinations of two words' corrections that are tried as whole titles. */
const MAX_KEY_COUNT = 100;

/** Separates a title from its subtitle, series or author. */
const PART_SEPARATOR = /[:([]| [-–—] | by /i;

/** Maps a prefix to the first indexed token that starts with it, if there is one. */
export type Completions = ReadonlyMap<string, string>;

export interface NearQueryPlan {
  /** The strings to look up in the source's index. */
  candidates: string[];
  /** Returns the queries to try, in order, until one has a match. */
  createQueries: (completions: Completions) => SearchQuery[];
}

/** Replaces `wordCount` words of a query, from `index`. */
interface Respacing {
  index: number;
  wordCount: number;
  words: string[];
}

/**
 * Plans a query for what `text` may have meant. `typedCompletions` covers
 * `listPrefixes(query.words)`. Words that the index lacks are the suspects. If it
 * has them all, as in "Jane Austin", each is a suspect in turn.
 */
export function planNearQuery(
  text: string,
  { words }: SearchQuery,
  typedCompletions: Completions,
): NearQueryPlan {
  const prefixes = listPrefixes(words);
  const unknownWords = prefixes.filter((word) => !typedCompletions.has(word));
  const isForgivable =
    words.join('').length >= MIN_QUERY_LENGTH &&
    prefixes.some((word) => word.length > MAX_SHORT_WORD_LENGTH) &&
    unknownWords.length <= MAX_UNKNOWN_WORD_COUNT;
  const suspectGroups = isForgivable
    ? groupSuspects(prefixes, unknownWords)
    : [];
  const respacings = isForgivable ? listRespacings(words, unknownWords) : [];
  const spellings = new Map(
    suspectGroups.flat().map((word) => [word, listSpellings(word)]),
  );

  function createQueries(completions: Completions): SearchQuery[] {
    const isWord = (word: string): boolean =>
      isStopWord(word) || completions.get(word) === word;
    const listCorrections = (word: string): string[] => {
      const isUnfinished =
        word === words[words.length - 1] &&
        word.length >= MIN_UNFINISHED_WORD_LENGTH;
      const candidates = spellings.get(word) ?? [];
      const corrections = isUnfinished
        ? candidates.filter((prefix) => completions.has(prefix))
        : candidates.filter(isWord).map((correction) => correction + WORD_END);
      return [...new Set(corrections)];
    };
    const queries = [
      ...suspectGroups.map((suspects) =>
        correctWords(
          words,
          new Map(suspects.map((word) => [word, listCorrections(word)])),
        ),
      ),
      ...respacings
        .filter((respacing) => respacing.words.every(isWord))
        .map((respacing) => applyRespacing(words, respacing)),
    ];
    const correctedQuery = {
      words,
      keys: [...new Set(queries.flatMap((query) => query.keys))],
      clauses: queries.flatMap((query) => query.clauses),
    };
    const partQuery = { words, keys: listPartKeys(text), clauses: [] };
    return [correctedQuery, partQuery].filter(({ keys }) => keys.length > 0);
  }

  return {
    candidates: respacings
      .flatMap((respacing) => respacing.words)
      .concat(...spellings.values()),
    createQueries,
  };
}

/** The words of one group are corrected together. */
function groupSuspects(prefixes: string[], unknownWords: string[]): string[][] {
  return unknownWords.length > 0
    ? [unknownWords]
    : prefixes.map((word) => [word]);
}

/** An added space can leave two known words. A missing or misplaced one rarely does. */
function listRespacings(words: string[], unknownWords: string[]): Respacing[] {
  return words.flatMap((word, index) => {
    const splits = unknownWords.includes(word) ? listSplits(word) : [];
    const respacings = splits.map((pair) => ({
      index,
      wordCount: 1,
      words: pair,
    }));
    const nextWord = words[index + 1];
    if (nextWord === undefined) {
      return respacings;
    }
    const [firstLetter = '', ...otherLetters] = nextWord;
    const letters = [...word];
    const lastLetter = letters.pop();
    const pairs = [
      [word + nextWord],
      [word + firstLetter, otherLetters.join('')],
      [letters.join(''), lastLetter + nextWord],
    ].filter((pair) => !pair.includes(''));
    return [
      ...respacings,
      ...pairs.map((pair) => ({ index, wordCount: 2, words: pair })),
    ];
  });
}

function applyRespacing(
  words: string[],
  { index, wordCount, words: newWords }: Respacing,
): SearchQuery {
  return createSearchQuery([
    ...words.slice(0, index),
    ...newWords,
    ...words.slice(index + wordCount),
  ]);
}

function correctWords(
  words: string[],
  correctionsByWord: Map<string, string[]>,
): SearchQuery {
  let wordLists = [words];
  for (const [suspect, corrections] of correctionsByWord) {
    wordLists = wordLists
      .flatMap((list) =>
        corrections.map((correction) =>
          list.map((word) => (word === suspect ? correction.trimEnd() : word)),
        ),
      )
      .slice(0, MAX_KEY_COUNT);
  }
  // The terms that are cheapest to test go first.
  const clause: Clause = listPrefixes(words)
    .map((prefix) => correctionsByWord.get(prefix) ?? [prefix])
    .sort((a, b) => a.length - b.length);
  return {
    words,
    keys: wordLists.map((list) => toTitleKey(convertNumbers(list))),
    clauses: wordLists.length > 0 ? [clause] : [],
  };
}

/** "Sapiens: A Brief History of Humankind" also means the title "Sapiens". */
function listPartKeys(text: string): string[] {
  const parts = text.split(PART_SEPARATOR);
  return parts.length === 1
    ? []
    : parts.map((part) => toTitleKey(convertNumbers(toWords(part))));
}
