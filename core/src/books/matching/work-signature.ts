import {
  type AuthorName,
  hasCommonAuthor,
  isVaguerThan,
  parseAuthorNames,
} from './author-names';
import {
  getFullKey,
  getTitleKeys,
  isOtherVolume,
  isPlainTitle,
  isSameTitle,
  isSeriesFormOf,
} from './compare-titles';
import { type ParsedTitle, parseTitle } from './parse-title';
import { GENERIC_TITLE_WORDS } from './title-vocabulary';
import { joinTitle, type TitleParts } from './title-wording';

export interface TitleAndAuthors extends Partial<TitleParts> {
  title: string;
  authors: readonly string[];
}

/** A title and its authors, parsed once for repeated comparison. */
export interface WorkSignature {
  title: ParsedTitle;
  authors: AuthorName[];
  /** Two signatures of the same work share at least one of these keys. */
  titleKeys: string[];
  /** The unparsed title and authors; see `toExactKey`. */
  exactKey: string;
}

export function toExactKey(book: TitleAndAuthors): string {
  return JSON.stringify([joinTitle(book), book.authors]);
}

export function createWorkSignature(book: TitleAndAuthors): WorkSignature {
  const title = parseTitle(joinTitle(book));
  return {
    title,
    authors: parseAuthorNames(book.authors),
    titleKeys: getTitleKeys(title),
    exactKey: toExactKey(book),
  };
}

/** Symmetric, and false when in doubt: a wrong match cannot be undone. */
export function isSameWork(left: WorkSignature, right: WorkSignature): boolean {
  const areBothAnonymous =
    left.authors.length === 0 && right.authors.length === 0;
  const isSameOrigin = areBothAnonymous
    ? getFullKey(left.title) === getFullKey(right.title)
    : hasCommonAuthor(left.authors, right.authors);
  return (
    isSameOrigin &&
    isSameTitle(left.title, right.title) &&
    !isTooVagueFor(left, right) &&
    !isTooVagueFor(right, left)
  );
}

/** "Selected Poems" by "Thomas" does not identify any one poet's book. */
function isTooVagueFor(
  signature: WorkSignature,
  other: WorkSignature,
): boolean {
  const { words } = signature.title.main;
  return (
    words.length > 0 &&
    words.every((word) => GENERIC_TITLE_WORDS.has(word)) &&
    isVaguerThan(signature.authors, other.authors)
  );
}

/** Whether `vague` fits the different authors of both `left` and `right`. */
export function isAmbiguousBetween(
  vague: WorkSignature,
  left: WorkSignature,
  right: WorkSignature,
): boolean {
  return (
    isVaguerThan(vague.authors, left.authors) &&
    isVaguerThan(vague.authors, right.authors) &&
    !hasCommonAuthor(left.authors, right.authors)
  );
}

/**
 * Whether `reference` must be compared with `alternative` instead of `book`, when
 * both are titles of one book. "1Q84" alone would match "1Q84 (1Q84, #1)", which
 * the alternative "1Q84 (1Q84, #1-3)" shows to be only a part.
 */
export function isSupersededBy(
  reference: WorkSignature,
  book: WorkSignature,
  alternative: WorkSignature,
): boolean {
  return (
    !isPlainTitle(reference.title) &&
    isSeriesFormOf(alternative.title, book.title) &&
    hasCommonAuthor(alternative.authors, book.authors)
  );
}

/**
 * Whether a reference may resolve to the book that has its ISBN. Sets share one
 * ISBN between volumes, and an unverified ISBN can belong to an unrelated book.
 */
export function canMatchByIsbn(
  reference: WorkSignature,
  book: WorkSignature,
  isIsbnVerified: boolean,
): boolean {
  if (isOtherVolume(reference.title, book.title)) {
    return false;
  }
  return isIsbnVerified || reference.title.main.key === book.title.main.key;
}
