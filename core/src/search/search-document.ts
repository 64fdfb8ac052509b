import { foldText } from '../books/search-tokens';
import {
  convertNumbers,
  isUnspaced,
  joinInitials,
  toTerms,
  toTitleKey,
  toWords,
} from './search-words';

/** Marks a token that is a whole title or an ISBN. No word starts with a mark. */
export const TITLE_MARK = '=';
/** Marks a token that is a whole series name. */
export const SERIES_MARK = '#';

const SUBTITLE = /[:(].*/s;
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
  isbn13?: string | null;
  alternativeTitles?: string[];
  /** The authors' names in other scripts and spellings. */
  alternativeAuthors?: string[];
}

/** What search knows of a book. SQLite, PostgreSQL and memory hold the same tokens. */
export interface SearchDocument {
  tokens: readonly string[];
  seriesNumber?: number | null;
}

/** Returns the distinct words of `book`, and a marked key for each title and the series. */
export function listSearchTokens(book: SearchableBook): string[] {
  const titles = [book.title, ...(book.alternativeTitles ?? [])];
  const names = [...book.authors, ...(book.alternativeAuthors ?? [])];
  const series = book.series ? [book.series] : [];
  const mainTitles = titles.map((title) => title.replace(SUBTITLE, ''));
  return [
    ...new Set([
      ...listKeyTokens(TITLE_MARK, [...titles, ...mainTitles]),
      ...listKeyTokens(SERIES_MARK, series),
      ...[...titles, ...series].flatMap((text) =>
        listWordTokens(text, convertNumbers),
      ),
      ...names.flatMap((name) => listWordTokens(name, joinSurname)),
    ]),
  ];
}

function listKeyTokens(mark: string, texts: string[]): string[] {
  return [...new Set(texts)]
    .map((text) => toTitleKey(toWords(text)))
    .filter((key) => key !== '')
    .map((key) => mark + key);
}

function listWordTokens(
  text: string,
  listOtherForms: (words: string[]) => string[],
): string[] {
  const words = toWords(text);
  const terms = toTerms([
    ...new Set([
      ...words,
      ...joinInitials(words),
      ...listOtherForms(words),
      ...(foldText(text).match(WORD_AFTER_ELISION) ?? []),
    ]),
  ]);
  // The last character of an unspaced word starts no pair.
  const lastCharacters = words.map((word) => word.slice(-1)).filter(isUnspaced);
  return [...terms, ...lastCharacters];
}

/** "Ursula K. Le Guin" is also typed as "leguin". */
function joinSurname(words: string[]): string[] {
  const [particle = '', surname = ''] = words.slice(1).slice(-2);
  const isParticle =
    particle.length > 1 && particle.length <= MAX_PARTICLE_LENGTH;
  return isParticle ? [particle + surname] : [];
}
