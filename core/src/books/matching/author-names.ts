import { foldText, splitWords } from '../search-tokens';

export interface AuthorName {
  words: string[];
  /** All words joined, so that "De Landa" equals "DeLanda". */
  compactName: string;
  firstName: string;
  middleNames: string[];
  surnameKey: string;
}

/** Comparing two books is quadratic in both counts, which a client controls. */
const MAX_COMPARED_NAME_COUNT = 8;
const MAX_COMPARED_WORD_COUNT = 8;
/** Tim abbreviates Timothy, but Paul and Daniel are not Paula and Danielle. */
const MIN_OMITTED_LETTER_COUNT = 3;
const LIST_SEPARATOR = /[,;/&]| and /;
const BRACKETED_TEXT = /\([^()]*\)/g;
const CONTRIBUTOR_ROLE = /\((?:transl|narrat|illustr|introd|foreword|preface)/;
const ANONYMOUS_NAME = /^(?:anon\.?|unknown|author unknown|unknown author)$/;
const IGNORED_WORDS = new Set('the sir dr jr sr ii iii phd md'.split(' '));

/** Parses the writers among `authors`. One string may hold a list of names. */
export function parseAuthorNames(authors: readonly string[]): AuthorName[] {
  const names = authors
    .map((author) => foldText(author).replace(ANONYMOUS_NAME, 'anonymous'))
    .flatMap(splitNameList);
  const writerNames = names.filter((name) => !CONTRIBUTOR_ROLE.test(name));
  return (writerNames.length > 0 ? writerNames : names)
    .slice(0, MAX_COMPARED_NAME_COUNT)
    .map(parseName);
}

export function hasCommonAuthor(
  left: readonly AuthorName[],
  right: readonly AuthorName[],
): boolean {
  return left.some((name) => right.some((other) => isSamePerson(name, other)));
}

/** Splits "Ann Lee, Bo Park" in two, and reorders "Lee, Ann". */
function splitNameList(text: string): string[] {
  const parts = text
    .split(LIST_SEPARATOR)
    .filter((part) => toNameWords(part).length > 0);
  const [surname = '', givenNames = ''] = parts;
  const isSurnameFirst =
    parts.length === 2 &&
    text.includes(',') &&
    toNameWords(surname).length === 1 &&
    !CONTRIBUTOR_ROLE.test(text);
  if (isSurnameFirst) {
    return [`${givenNames} ${surname}`];
  }
  return parts.length > 0 ? parts : [text];
}

function toNameWords(name: string): string[] {
  return splitWords(name.replace(BRACKETED_TEXT, ' '))
    .filter((word) => !IGNORED_WORDS.has(word))
    .slice(0, MAX_COMPARED_WORD_COUNT);
}

function parseName(name: string): AuthorName {
  const [firstName = name, ...otherWords] = toNameWords(name);
  const words = [firstName, ...otherWords];
  return {
    words,
    compactName: words.join(''),
    firstName,
    middleNames: otherWords.slice(0, -1),
    surnameKey: normalizeSpelling(words[words.length - 1] ?? ''),
  };
}

/**
 * Unifies the letters that transliterations disagree on: Tsu and Tzu,
 * Dostoyevsky and Dostoevskij, Alexander and Aleksandr.
 */
function normalizeSpelling(word: string): string {
  return word
    .replace(/[jy]/g, 'i')
    .replace(/\Bi(?=[ei])/g, '')
    .replace(/er$/, 'r')
    .replaceAll('c', 'k')
    .replaceAll('x', 'ks')
    .replaceAll('w', 'v')
    .replaceAll('z', 's');
}

function isSamePerson(left: AuthorName, right: AuthorName): boolean {
  return (
    left.compactName === right.compactName ||
    isShortFormOf(left, right) ||
    isShortFormOf(right, left) ||
    (left.surnameKey === right.surnameKey &&
      isSameGivenName(left.firstName, right.firstName) &&
      hasCompatibleMiddleNames(left.middleNames, right.middleNames))
  );
}

/** Ignores word order: "Liu Cixin" is "Cixin Liu", and "Seneca" is "Lucius Seneca". */
function isShortFormOf(shortName: AuthorName, fullName: AuthorName): boolean {
  return shortName.words.every((word) => fullName.words.includes(word));
}

function hasCompatibleMiddleNames(left: string[], right: string[]): boolean {
  return (
    left.length === 0 ||
    right.length === 0 ||
    left.some((name) => right.some((other) => isSameGivenName(name, other)))
  );
}

function isSameGivenName(left: string, right: string): boolean {
  return (
    normalizeSpelling(left) === normalizeSpelling(right) ||
    isAbbreviationOf(left, right) ||
    isAbbreviationOf(right, left)
  );
}

function isAbbreviationOf(abbreviation: string, name: string): boolean {
  return (
    name.startsWith(abbreviation) &&
    (abbreviation.length === 1 ||
      name.length - abbreviation.length >= MIN_OMITTED_LETTER_COUNT)
  );
}
