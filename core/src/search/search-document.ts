import { foldText } from '../books/search-tokens';
import {
  convertNumbers,
  isUnspaced,
  joinInitials,
  toTitleKey,
  toTokens,
  toWords,
} from './search-words';

/** Marks a token that is a whole title. No word starts with a mark. */
export const TITLE_MARK = '=';
/** Marks a token that is a whole series name. */
export const SERIES_MARK = '#';

/** The rest of a word after an elision, such as "etranger" in "l'etranger". */
const WORD_AFTER_ELISION = /(?<=\b[a-z]')[a-z]+/g;
/** The longest surname particle, such as "le" or "van". */
const MAX_PARTICLE_LENGTH = 3;

/** Any `Book`, or a catalogue's work. */
export interface SearchableBook {
  title: string;
  authors: string[];
  series?: string | null;
  seriesNumber?: number | null;
  alternativeTitles?: string[];
  /** The authors' names in other scripts and spellings. */
  alternativeAuthors?: string[];
}

/** What search knows of a book. SQLite, PostgreSQL and memory hold the same tokens. */
export interface SearchDocument {
  tokens: readonly string[];
  /** Orders a series, and breaks ties between exact titles. */
  book?: SearchableBook;
}

export interface BookDocument<
  Book extends SearchableBook,
> extends SearchDocument {
  book: Book;
}

/** Returns the distinct words of `book`, and a marked key for each title and the series. */
export function listSearchTokens(book: SearchableBook): string[] {
  const tokens: string[] = [];
  for (const title of [book.title, ...(book.alternativeTitles ?? [])]) {
    tokens.push(...listTitleTokens(TITLE_MARK, title));
  }
  for (const name of [...book.authors, ...(book.alternativeAuthors ?? [])]) {
    const words = toWords(name);
    tokens.push(...listWordTokens(name, words, joinSurname(words)));
  }
  if (book.series) {
    tokens.push(...listTitleTokens(SERIES_MARK, book.series));
    tokens.push(...toWords(String(book.seriesNumber ?? '')));
  }
  return [...new Set(tokens)];
}

function listTitleTokens(mark: string, title: string): string[] {
  const words = toWords(title);
  const numericWords = convertNumbers(words);
  return words.length === 0
    ? []
    : [
        mark + toTitleKey(numericWords),
        ...listWordTokens(title, words, numericWords),
      ];
}

function listWordTokens(
  text: string,
  words: string[],
  otherForms: string[],
): string[] {
  const elidedWords = foldText(text).match(WORD_AFTER_ELISION) ?? [];
  // The last character of an unspaced word starts no pair.
  const lastCharacters = words.filter(isUnspaced).map((word) => word.slice(-1));
  return toTokens([
    ...new Set(words.concat(joinInitials(words), otherForms, elidedWords)),
    ...lastCharacters.filter(isUnspaced),
  ]);
}

/** "Ursula K. Le Guin" is also typed as "leguin". */
function joinSurname(words: string[]): string[] {
  const [particle = '', surname = ''] = words.slice(1).slice(-2);
  const isParticle =
    particle.length > 1 && particle.length <= MAX_PARTICLE_LENGTH;
  return isParticle ? [particle + surname] : [];
}
